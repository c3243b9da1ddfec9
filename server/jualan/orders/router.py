from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jualan.auth.dependencies import CurrentMember
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import open_read_session
from jualan.orders import creation, editing, payments, queries, status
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

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("")
def list_orders(member: CurrentMember, query: Annotated[OrderListQuery, Query()]) -> OrderPage:
    with open_read_session() as session:
        return queries.list_orders(session, member.business_id, query)


@router.get("/counts")
def count_orders(member: CurrentMember, query: Annotated[OrderFilter, Query()]) -> OrderCounts:
    with open_read_session() as session:
        return queries.count_orders(session, member.business_id, query)


@router.get("/{order_id}")
def get_order(member: CurrentMember, order_id: UUID) -> OrderPublic:
    with open_read_session() as session:
        return queries.get_order(session, member.business_id, order_id)


@router.post("")
def create_order(member: CurrentMember, request: OrderCreate) -> OrderPublic:
    with begin_business_transaction(member.business_id, member.actor) as transaction:
        creation.create_order(transaction, request)
        return queries.get_order(transaction.session, member.business_id, request.id)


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
