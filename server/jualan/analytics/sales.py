"""Reads sales in one shape, from the daily rollup or, within one day, from the orders."""

from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Date, cast, func, select
from sqlmodel import Session, col

from jualan.analytics.models import DailySales
from jualan.money import Currency
from jualan.orders.models import Order, OrderSource
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import get_day_start_time
from jualan.statements import UNPREPARED


class SalesRow(NamedTuple):
    start_at: datetime
    currency: Currency
    source: OrderSource
    revenue: int
    order_count: int
    unpaid_amount: int


def fetch_rollup_sales(
    session: Session, business_id: UUID, start_date: date, end_date: date, *, is_monthly: bool
) -> list[SalesRow]:
    """Return sales by day or by month from `start_date` up to, but not including, `end_date`."""
    day = col(DailySales.day)
    bucket = cast(func.date_trunc("month", day), Date) if is_monthly else day
    keys = (bucket, col(DailySales.currency), col(DailySales.source))
    rows = session.connection().execute(
        select(
            *keys,
            cast(func.sum(DailySales.revenue), BigInteger),
            cast(func.sum(DailySales.order_count), BigInteger),
            cast(func.sum(DailySales.unpaid_amount), BigInteger),
        )
        .where(col(DailySales.business_id) == business_id, day >= start_date, day < end_date)
        .group_by(*keys)
    )
    return [SalesRow(get_day_start_time(bucket_date), *values) for bucket_date, *values in rows]


def fetch_hourly_sales(
    session: Session, business_id: UUID, start_at: datetime, end_at: datetime
) -> list[SalesRow]:
    """Return sales by hour from `start_at` up to, but not including, `end_at`."""
    created_at = col(Order.created_at)
    keys = (func.date_trunc("hour", created_at), col(Order.currency), col(Order.source))
    unpaid_amount = func.sum(Order.total).filter(col(Order.paid_at).is_(None))
    rows = session.connection().execute(
        select(
            *keys,
            cast(func.sum(Order.total), BigInteger),
            func.count(),
            cast(func.coalesce(unpaid_amount, 0), BigInteger),
        )
        .where(
            col(Order.business_id) == business_id,
            created_at >= start_at,
            created_at < end_at,
            col(Order.status).not_in(VOID_STATUSES),
        )
        .group_by(*keys),
        execution_options=UNPREPARED,
    )
    return [SalesRow(*row) for row in rows]
