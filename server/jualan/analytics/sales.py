"""Reads sales in one shape, from the daily rollup or, within one day, from the orders."""

from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Date, Select, bindparam, cast, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from jualan.analytics.models import DailySales
from jualan.money import Currency
from jualan.orders.models import Order, OrderSource
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import get_day_start_time
from jualan.reads import read_pool
from jualan.statements import UNPREPARED


class SalesRow(NamedTuple):
    start_at: datetime
    currency: Currency
    source: OrderSource
    revenue: int
    order_count: int
    unpaid_amount: int


def select_rollup_sales(bucket: ColumnElement[Any] | Mapped[date]) -> Select[Any]:
    keys = (bucket, col(DailySales.currency), col(DailySales.source))
    return (
        select(
            *keys,
            cast(func.sum(DailySales.revenue), BigInteger),
            cast(func.sum(DailySales.order_count), BigInteger),
            cast(func.sum(DailySales.unpaid_amount), BigInteger),
        )
        .where(
            col(DailySales.business_id) == bindparam("business_id"),
            col(DailySales.day) >= bindparam("start_date"),
            col(DailySales.day) < bindparam("end_date"),
        )
        .group_by(*keys)
    )


def select_hourly_sales() -> Select[Any]:
    created_at = col(Order.created_at)
    keys = (func.date_trunc("hour", created_at), col(Order.currency), col(Order.source))
    unpaid_amount = func.sum(Order.total).filter(col(Order.paid_at).is_(None))
    return (
        select(
            *keys,
            cast(func.sum(Order.total), BigInteger),
            func.count(),
            cast(func.coalesce(unpaid_amount, 0), BigInteger),
        )
        .where(
            col(Order.business_id) == bindparam("business_id"),
            created_at >= bindparam("start_at"),
            created_at < bindparam("end_at"),
            col(Order.status).not_in(VOID_STATUSES),
        )
        .group_by(*keys)
        .execution_options(**UNPREPARED)
    )


SELECT_DAILY_SALES = select_rollup_sales(col(DailySales.day))
SELECT_MONTHLY_SALES = select_rollup_sales(cast(func.date_trunc("month", DailySales.day), Date))
SELECT_HOURLY_SALES = select_hourly_sales()


async def fetch_rollup_sales(
    business_id: UUID, start_date: date, end_date: date, *, is_monthly: bool
) -> list[SalesRow]:
    """Return sales by day or by month from `start_date` up to, but not including, `end_date`."""
    rows = await read_pool.fetch_rows(
        SELECT_MONTHLY_SALES if is_monthly else SELECT_DAILY_SALES,
        {"business_id": business_id, "start_date": start_date, "end_date": end_date},
    )
    return [SalesRow(get_day_start_time(bucket_date), *values) for bucket_date, *values in rows]


async def fetch_hourly_sales(
    business_id: UUID, start_at: datetime, end_at: datetime
) -> list[SalesRow]:
    """Return sales by hour from `start_at` up to, but not including, `end_at`."""
    parameters = {"business_id": business_id, "start_at": start_at, "end_at": end_at}
    return [SalesRow(*row) for row in await read_pool.fetch_rows(SELECT_HOURLY_SALES, parameters)]
