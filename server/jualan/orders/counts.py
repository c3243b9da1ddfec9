from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, bindparam, select
from sqlmodel import Session, col

from jualan.analytics.models import OrderCounter
from jualan.businesses.models import Business
from jualan.errors import NotFoundError
from jualan.orders.filters import build_parameters, fetch_matches, match_unpaid
from jualan.orders.schemas import OrderCountBreakdown, OrderCounts, OrderFilter, OrderGroupCount
from jualan.tables import get_table

MAX_SEARCH_COUNT = 1000

IS_OWN_BUSINESS = col(Business.id) == bindparam("business_id")
SELECT_REVISION = select(col(Business.revision)).where(IS_OWN_BUSINESS)
# One statement reads the revision and the counts, so both come from one snapshot.
SELECT_STORED_COUNTS = SELECT_REVISION.add_columns(
    col(OrderCounter.status),
    col(OrderCounter.source),
    col(OrderCounter.is_unpaid),
    col(OrderCounter.order_count),
).select_from(get_table(Business).outerjoin(get_table(OrderCounter)))


def fetch_stored_counts(
    session: Session, business_id: UUID, order_filter: OrderFilter
) -> OrderCountBreakdown:
    rows = session.connection().execute(SELECT_STORED_COUNTS, {"business_id": business_id}).all()
    if not rows:
        raise NotFoundError(f"Business {business_id} does not exist.")
    groups = [
        OrderGroupCount(status=status, source=source, is_unpaid=is_unpaid, order_count=order_count)
        for _, status, source, is_unpaid, order_count in rows
        if order_count
        and (source in order_filter.source or not order_filter.source)
        and (is_unpaid or not order_filter.is_unpaid)
    ]
    return OrderCountBreakdown(revision=rows[0].revision, groups=groups)


def select_group_columns(orders: FromClause) -> list[ColumnElement[Any]]:
    revision = SELECT_REVISION.scalar_subquery().label("revision")
    return [revision, orders.c.status, orders.c.source, match_unpaid(orders)]


def fetch_search_counts(
    session: Session, business_id: UUID, order_filter: OrderFilter
) -> OrderCountBreakdown:
    parameters = build_parameters(business_id, order_filter)
    # A match carries the revision of its own snapshot. Without a match, this earlier one stands.
    revision = session.connection().scalar(SELECT_REVISION, {"business_id": business_id})
    if revision is None:
        raise NotFoundError(f"Business {business_id} does not exist.")
    rows = fetch_matches(session, select_group_columns, parameters, MAX_SEARCH_COUNT + 1)
    groups = [
        OrderGroupCount(status=status, source=source, is_unpaid=is_unpaid, order_count=order_count)
        for (_, status, source, is_unpaid), order_count in Counter(map(tuple, rows)).items()
    ]
    return OrderCountBreakdown(revision=rows[0].revision if rows else revision, groups=groups)


def count_orders(session: Session, business_id: UUID, order_filter: OrderFilter) -> OrderCounts:
    fetch_counts = fetch_search_counts if order_filter.q else fetch_stored_counts
    breakdown = fetch_counts(session, business_id, order_filter)
    counts: Counter[str] = Counter()
    for group in breakdown.groups:
        counts[group.status] += group.order_count
    return OrderCounts(
        all=counts.total(),
        is_capped=bool(order_filter.q) and counts.total() > MAX_SEARCH_COUNT,
        breakdown=breakdown if order_filter.with_breakdown else None,
        **counts,
    )
