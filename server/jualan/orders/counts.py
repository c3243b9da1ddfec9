from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, bindparam, select
from sqlmodel import col

from jualan.analytics.models import OrderCounter
from jualan.businesses.models import Business
from jualan.businesses.queries import BusinessNotFoundError, fetch_business
from jualan.orders.matches import fetch_matches, match_unpaid
from jualan.orders.schemas import OrderCountBreakdown, OrderCounts, OrderCriteria, OrderGroupCount
from jualan.reads import read_pool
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


async def fetch_stored_counts(business_id: UUID, query: OrderCriteria) -> OrderCountBreakdown:
    rows = await read_pool.fetch_rows(SELECT_STORED_COUNTS, {"business_id": business_id})
    if not rows:
        raise BusinessNotFoundError(business_id)
    groups = [
        OrderGroupCount(status=status, source=source, is_unpaid=is_unpaid, order_count=order_count)
        for _, status, source, is_unpaid, order_count in rows
        if order_count
        and (source in query.source or not query.source)
        and (is_unpaid or not query.is_unpaid)
    ]
    return OrderCountBreakdown(revision=rows[0].revision, groups=groups)


def select_group_columns(orders: FromClause) -> list[ColumnElement[Any]]:
    revision = SELECT_REVISION.scalar_subquery().label("revision")
    return [revision, orders.c.status, orders.c.source, match_unpaid(orders).label("is_unpaid")]


async def fetch_search_counts(business_id: UUID, query: OrderCriteria) -> OrderCountBreakdown:
    # A match carries the revision of its own snapshot. Without a match, this earlier one stands.
    revision = (await fetch_business(business_id)).revision
    rows = await fetch_matches(select_group_columns, business_id, query, MAX_SEARCH_COUNT + 1)
    groups = [
        OrderGroupCount(status=status, source=source, is_unpaid=is_unpaid, order_count=order_count)
        for (_, status, source, is_unpaid), order_count in Counter(rows).items()
    ]
    return OrderCountBreakdown(revision=rows[0].revision if rows else revision, groups=groups)


async def count_orders(
    business_id: UUID, query: OrderCriteria, *, with_breakdown: bool = False
) -> OrderCounts:
    fetch_counts = fetch_search_counts if query.q else fetch_stored_counts
    breakdown = await fetch_counts(business_id, query)
    counts: Counter[str] = Counter()
    for group in breakdown.groups:
        counts[group.status] += group.order_count
    return OrderCounts(
        all=counts.total(),
        is_capped=bool(query.q) and counts.total() > MAX_SEARCH_COUNT,
        breakdown=breakdown if with_breakdown else None,
        **counts,
    )
