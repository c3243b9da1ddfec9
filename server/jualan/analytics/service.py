from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlmodel import col

from jualan.analytics.models import OrderCounter
from jualan.analytics.sales import SalesRow, fetch_hourly_sales, fetch_rollup_sales
from jualan.analytics.schemas import (
    Analytics,
    CurrencyTotals,
    RevenueBucket,
    SourceSales,
)
from jualan.analytics.top_products import fetch_top_products
from jualan.businesses.models import Business
from jualan.businesses.queries import BusinessNotFoundError
from jualan.money import CURRENCY_BY_COUNTRY, Currency, calculate_average
from jualan.periods import (
    Period,
    get_current_time,
    get_day_start_time,
    get_local_date,
    get_next_period_start,
    get_period_start,
    get_previous_period_start,
)
from jualan.reads import read_pool

SELECT_COUNTRY_AND_HAS_ORDERS = select(
    col(Business.default_country),
    exists().where(col(OrderCounter.business_id) == Business.id).label("has_orders"),
).where(col(Business.id) == bindparam("business_id"))


def sum_totals(sales: Sequence[SalesRow], currency: Currency) -> CurrencyTotals:
    rows = [row for row in sales if row.currency == currency]
    revenue = sum(row.revenue for row in rows)
    order_count = sum(row.order_count for row in rows)
    return CurrencyTotals(
        currency=currency,
        revenue=revenue,
        order_count=order_count,
        average_order_value=calculate_average(revenue, order_count),
        unpaid_amount=sum(row.unpaid_amount for row in rows),
    )


def list_bucket_start_times(period: Period, start_date: date) -> list[datetime]:
    start_at = get_day_start_time(start_date)
    if period == "day":
        return [start_at + timedelta(hours=hour) for hour in range(24)]
    if period == "year":
        return [start_at.replace(month=month) for month in range(1, 13)]
    day_count = (get_next_period_start(period, start_date) - start_date).days
    return [start_at + timedelta(days=day_index) for day_index in range(day_count)]


def sum_buckets(sales: Sequence[SalesRow], period: Period, start_date: date) -> list[RevenueBucket]:
    buckets = {
        start_at: RevenueBucket(start_at=start_at, revenue=0, order_count=0)
        for start_at in list_bucket_start_times(period, start_date)
    }
    for row in sales:
        buckets[row.start_at].revenue += row.revenue
        buckets[row.start_at].order_count += row.order_count
    return list(buckets.values())


def sum_sources(sales: Sequence[SalesRow]) -> list[SourceSales]:
    rows_by_source = defaultdict(list)
    for row in sales:
        if row.order_count:
            rows_by_source[row.source].append(row)
    sources = [
        SourceSales(
            source=source,
            revenue=sum(row.revenue for row in rows),
            order_count=sum(row.order_count for row in rows),
        )
        for source, rows in rows_by_source.items()
    ]
    return sorted(sources, key=lambda source: (-source.revenue, source.source))


async def fetch_period_sales(business_id: UUID, period: Period, start_date: date) -> list[SalesRow]:
    end_date = get_next_period_start(period, start_date)
    if period == "day":
        return await fetch_hourly_sales(
            business_id, get_day_start_time(start_date), get_day_start_time(end_date)
        )
    return await fetch_rollup_sales(business_id, start_date, end_date, is_monthly=period == "year")


async def fetch_comparison_sales(
    business_id: UUID, period: Period, start_date: date, now: datetime
) -> list[SalesRow]:
    """Return the previous period's sales; if this one is in progress, only its elapsed part."""
    previous_start_date = get_previous_period_start(period, start_date)
    start_at = get_day_start_time(start_date)
    end_at = start_at
    if get_period_start(period, get_local_date(now)) == start_date:
        end_at = min(get_day_start_time(previous_start_date) + (now - start_at), start_at)

    last_date = get_local_date(end_at)
    last_day_start_at = get_day_start_time(last_date)
    sales = await fetch_rollup_sales(business_id, previous_start_date, last_date, is_monthly=True)
    if end_at > last_day_start_at:
        sales += await fetch_hourly_sales(business_id, last_day_start_at, end_at)
    return sales


async def fetch_analytics(
    business_id: UUID, period: Period, day: date | None, currency: Currency | None
) -> Analytics:
    now = get_current_time()
    start_date = get_period_start(period, day or get_local_date(now))
    businesses = await read_pool.fetch_rows(
        SELECT_COUNTRY_AND_HAS_ORDERS, {"business_id": business_id}
    )
    if not businesses:
        raise BusinessNotFoundError(business_id)
    [(default_country, has_orders)] = businesses
    currency = currency or CURRENCY_BY_COUNTRY[default_country]

    sales = await fetch_period_sales(business_id, period, start_date)
    headline_sales = [row for row in sales if row.currency == currency]
    other_totals = [sum_totals(sales, other) for other in get_args(Currency) if other != currency]
    comparison_sales = await fetch_comparison_sales(business_id, period, start_date, now)
    return Analytics(
        period=period,
        start_date=start_date,
        currency=currency,
        totals=[sum_totals(sales, currency), *(row for row in other_totals if row.order_count)],
        previous=sum_totals(comparison_sales, currency),
        buckets=sum_buckets(headline_sales, period, start_date),
        top_products=await fetch_top_products(business_id, period, start_date, currency),
        sources=sum_sources(headline_sales),
        has_orders=has_orders,
    )
