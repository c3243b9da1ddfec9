from collections import Counter
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field
from sqlalchemy import ColumnElement, Select, func, or_, select, true, tuple_
from sqlmodel import Session, col

from jualan.analytics.models import OrderCounter
from jualan.businesses.models import Business
from jualan.cursors import Cursor
from jualan.errors import NotFoundError
from jualan.orders.models import Order, OrderItem, StatusEvent
from jualan.orders.schemas import (
    OrderCountBreakdown,
    OrderCounts,
    OrderCriteria,
    OrderFilter,
    OrderGroupCount,
    OrderListQuery,
    OrderPage,
    OrderPublic,
)
from jualan.orders.transitions import VOID_STATUSES
from jualan.phones import get_phone_query_digits
from jualan.proofs.models import DeliveryProof
from jualan.shipments.models import Shipment
from jualan.tables import get_table, select_json_array
from jualan.text import fold_text

MAX_SEARCH_COUNT = 1000
NEWEST_FIRST = (col(Order.created_at).desc(), col(Order.number).desc())
IS_UNPAID = col(Order.paid_at).is_(None) & col(Order.status).not_in(VOID_STATUSES)


class OrderCursor(Cursor):
    created_at: AwareDatetime
    number: Annotated[int, Field(ge=0, lt=2**63)]


def match_order(
    child_model: type[OrderItem | StatusEvent | DeliveryProof | Shipment],
) -> ColumnElement[bool]:
    return (col(Order.business_id) == child_model.business_id) & (
        col(Order.id) == child_model.order_id
    )


# One statement loads an order with all its children, so it always sees a consistent order.
SELECT_ORDERS = select(
    get_table(Order),
    select_json_array(OrderItem, match_order(OrderItem), order_by=OrderItem.position).label(
        "items"
    ),
    select_json_array(StatusEvent, match_order(StatusEvent), order_by=StatusEvent.position).label(
        "status_events"
    ),
    select_json_array(
        DeliveryProof,
        match_order(DeliveryProof),
        ~col(DeliveryProof.is_deleted),
        order_by=DeliveryProof.taken_at,
    ).label("proofs"),
    select(func.to_json(get_table(Shipment).table_valued()))
    .where(match_order(Shipment))
    .scalar_subquery()
    .label("shipment"),
)


def select_orders(business_id: UUID) -> Select[Any]:
    return SELECT_ORDERS.where(col(Order.business_id) == business_id)


def fetch_orders(session: Session, statement: Select[Any]) -> list[OrderPublic]:
    session.flush()
    rows = session.connection().execute(statement)
    return [OrderPublic.model_validate(row._asdict()) for row in rows]


def get_order(session: Session, business_id: UUID, order_id: UUID) -> OrderPublic:
    orders = fetch_orders(session, select_orders(business_id).where(col(Order.id) == order_id))
    if not orders:
        raise NotFoundError(f"Order {order_id} does not exist.")
    return orders[0]


def build_search_condition(query: str) -> ColumnElement[bool]:
    matches_text = col(Order.search_text).contains(fold_text(query), autoescape=True)
    digits = get_phone_query_digits(query)
    return or_(matches_text, col(Order.phone_digits).contains(digits)) if digits else matches_text


def build_filter_conditions(order_filter: OrderCriteria) -> list[ColumnElement[bool]]:
    conditions = []
    if order_filter.q:
        conditions.append(build_search_condition(order_filter.q))
    if order_filter.source:
        conditions.append(col(Order.source).in_(order_filter.source))
    if order_filter.is_unpaid:
        conditions.append(IS_UNPAID)
    return conditions


def match_older_orders(created_at: datetime, number: int) -> ColumnElement[bool]:
    return tuple_(col(Order.created_at), col(Order.number)) < (created_at, number)


def list_orders(session: Session, business_id: UUID, query: OrderListQuery) -> OrderPage:
    conditions = build_filter_conditions(query)
    if query.status:
        conditions.append(col(Order.status).in_(query.status))
    if query.customer_phone_e164:
        conditions.append(col(Order.customer_phone_e164) == query.customer_phone_e164)
    if query.cursor:
        cursor = OrderCursor.decode(query.cursor)
        conditions.append(match_older_orders(cursor.created_at, cursor.number))
    if query.starting_after:
        order = get_order(session, business_id, query.starting_after)
        conditions.append(match_older_orders(order.created_at, int(order.number)))

    statement = select_orders(business_id).where(*conditions).order_by(*NEWEST_FIRST)
    orders = fetch_orders(session, statement.limit(query.limit + 1))
    page = orders[: query.limit]
    if len(orders) <= query.limit:
        return OrderPage(items=page, next_cursor=None)
    next_cursor = OrderCursor(created_at=page[-1].created_at, number=int(page[-1].number))
    return OrderPage(items=page, next_cursor=next_cursor.encode())


def select_search_counts(business_id: UUID, order_filter: OrderFilter) -> Select[Any]:
    matches = (
        select(col(Order.status), col(Order.source), IS_UNPAID.label("is_unpaid"))
        .where(col(Order.business_id) == business_id, *build_filter_conditions(order_filter))
        .order_by(*NEWEST_FIRST)
        .limit(MAX_SEARCH_COUNT + 1)
        .subquery()
    )
    return select(matches, func.count().label("order_count")).group_by(*matches.c)


def select_stored_counts(business_id: UUID, order_filter: OrderFilter) -> Select[Any]:
    columns = (col(OrderCounter.status), col(OrderCounter.source), col(OrderCounter.is_unpaid))
    statement = select(*columns, col(OrderCounter.order_count)).where(
        col(OrderCounter.business_id) == business_id
    )
    if order_filter.source:
        statement = statement.where(col(OrderCounter.source).in_(order_filter.source))
    if order_filter.is_unpaid:
        statement = statement.where(col(OrderCounter.is_unpaid))
    return statement


def fetch_count_breakdown(
    session: Session, business_id: UUID, order_filter: OrderFilter
) -> OrderCountBreakdown:
    select_counts = select_search_counts if order_filter.q else select_stored_counts
    counts = select_counts(business_id, order_filter).subquery()
    # One statement reads the revision and the counts, so both come from one snapshot.
    statement = (
        select(col(Business.revision), counts)
        .select_from(get_table(Business).outerjoin(counts, true()))
        .where(col(Business.id) == business_id)
    )
    rows = session.connection().execute(statement).all()
    if not rows:
        raise NotFoundError(f"Business {business_id} does not exist.")
    groups = [OrderGroupCount.model_validate(row._asdict()) for row in rows if row.order_count]
    return OrderCountBreakdown(revision=rows[0].revision, groups=groups)


def count_orders(session: Session, business_id: UUID, order_filter: OrderFilter) -> OrderCounts:
    breakdown = fetch_count_breakdown(session, business_id, order_filter)
    counts: Counter[str] = Counter()
    for group in breakdown.groups:
        counts[group.status] += group.order_count
    return OrderCounts(
        all=counts.total(),
        is_capped=bool(order_filter.q) and counts.total() > MAX_SEARCH_COUNT,
        breakdown=breakdown if order_filter.with_breakdown else None,
        **counts,
    )
