from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from jualan.auth.dependencies import CurrentMember, MemberCaller
from jualan.businesses.transaction import begin_business_transaction
from jualan.orders import counts, creation, editing, listing, payments, queries, status
from jualan.orders.schemas import (
    OrderCountQuery,
    OrderCounts,
    OrderCreate,
    OrderEdit,
    OrderListQuery,
    OrderPage,
    OrderPublic,
    PaymentCreate,
    StatusChange,
    StatusChangeResult,
)
from jualan.query_strings import describe_query, parse_query
from jualan.responses import build_json_response

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("", response_model=OrderPage, openapi_extra=describe_query(OrderListQuery))
async def list_orders(member: CurrentMember, request: Request) -> Response:
    query = parse_query(OrderListQuery, request)
    return build_json_response(await listing.list_orders(member.business_id, query))


@router.get("/counts", openapi_extra=describe_query(OrderCountQuery))
async def count_orders(member: CurrentMember, request: Request) -> OrderCounts:
    query = parse_query(OrderCountQuery, request)
    return await counts.count_orders(member.business_id, query, with_breakdown=query.with_breakdown)


@router.get("/{order_id}", response_model=OrderPublic)
async def get_order(member: CurrentMember, order_id: UUID) -> Response:
    return build_json_response(await queries.fetch_order_document(member.business_id, order_id))


def commit_order(member: MemberCaller, request: OrderCreate) -> None:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        creation.create_order(transaction, request)


@router.post("", response_model=OrderPublic)
async def create_order(member: CurrentMember, request: OrderCreate) -> Response:
    await run_in_threadpool(commit_order, member, request)
    # Read after the commit, so that the next sale does not wait for it.
    return await get_order(member, request.id)


@router.post("/{order_id}/status")
def change_status(
    member: CurrentMember, order_id: UUID, request: StatusChange
) -> StatusChangeResult:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        is_applied = status.request_status_change(transaction, order_id, request)
        order = queries.get_order(transaction.session, member.business_id, order_id)
    return StatusChangeResult(applied=is_applied, order=order)


@router.post("/{order_id}/edits")
def edit_order(member: CurrentMember, order_id: UUID, request: OrderEdit) -> OrderPublic:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        editing.edit_order(transaction, order_id, request)
        return queries.get_order(transaction.session, member.business_id, order_id)


@router.post("/{order_id}/payments")
def mark_paid(member: CurrentMember, order_id: UUID, request: PaymentCreate) -> OrderPublic:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        payments.mark_paid(transaction, order_id, request)
        return queries.get_order(transaction.session, member.business_id, order_id)
