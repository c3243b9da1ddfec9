from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from jualan.auth.dependencies import CurrentMember
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import open_read_session
from jualan.orders import counts, creation, editing, listing, payments, queries, status
from jualan.orders.schemas import (
    OrderCounts,
    OrderCreate,
    OrderEdit,
    OrderFilter,
    OrderListQuery,
    OrderPage,
    OrderPublic,
    PaymentCreate,
    StatusChange,
    StatusChangeResult,
)
from jualan.responses import build_json_response

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("", response_model=OrderPage)
def list_orders(member: CurrentMember, query: Annotated[OrderListQuery, Query()]) -> Response:
    with open_read_session() as session:
        return build_json_response(listing.list_orders(session, member.business_id, query))


@router.get("/counts")
def count_orders(member: CurrentMember, query: Annotated[OrderFilter, Query()]) -> OrderCounts:
    with open_read_session() as session:
        return counts.count_orders(session, member.business_id, query)


@router.get("/{order_id}", response_model=OrderPublic)
def get_order(member: CurrentMember, order_id: UUID) -> Response:
    with open_read_session() as session:
        return build_json_response(
            queries.get_order_document(session, member.business_id, order_id)
        )


@router.post("", response_model=OrderPublic)
def create_order(member: CurrentMember, request: OrderCreate) -> Response:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        creation.create_order(transaction, request)
    # Read after the commit, so that the next sale does not wait for it.
    return get_order(member, request.id)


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
