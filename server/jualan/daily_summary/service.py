"""Money in and out on one day.

A payment counts on the day it was made, whatever happens to its order later. Returning or
cancelling a paid order refunds its total, by the same payment method, on the day of that change.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple, get_args
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, and_, cast, func, or_, select
from sqlmodel import Session, col

from jualan.businesses.models import Business
from jualan.businesses.transaction import BusinessTransaction
from jualan.daily_summary.models import IS_REFUNDED, CashDrawer
from jualan.daily_summary.schemas import (
    CashDrawerPublic,
    CashDrawerUpdate,
    CurrencySummary,
    DailySummary,
    MemberTakings,
    MethodTakings,
    TakingsWithRefunds,
)
from jualan.errors import InvalidFieldError
from jualan.money import CURRENCY_BY_COUNTRY, Currency
from jualan.orders.models import Order, PaymentMethod
from jualan.periods import get_day_start_time, get_local_date
from jualan.statements import UNPREPARED


class PaymentRow(NamedTuple):
    currency: Currency
    payment_method: PaymentMethod
    user_id: UUID | None
    name: str | None
    takings: int
    sale_count: int
    refunds: int
    refund_count: int


def select_total(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(Order.total).filter(condition), 0), BigInteger)


def fetch_payments(session: Session, business_id: UUID, day: date) -> list[PaymentRow]:
    start_at, end_at = get_day_start_time(day), get_day_start_time(day + timedelta(days=1))
    paid_at, changed_at = col(Order.paid_at), col(Order.status_changed_at)
    is_paid_on_day = and_(paid_at >= start_at, paid_at < end_at)
    is_voided_on_day = and_(IS_REFUNDED, changed_at >= start_at, changed_at < end_at)
    # A payment can be recorded after the cancellation, and a refund never precedes its payment.
    refunded_at = func.greatest(paid_at, changed_at)
    is_refunded_on_day = and_(IS_REFUNDED, refunded_at >= start_at, refunded_at < end_at)
    keys = (col(Order.currency), col(Order.payment_method), col(Order.paid_by_user_id))
    rows = session.connection().execute(
        select(
            *keys,
            func.max(Order.paid_by_name),
            select_total(is_paid_on_day),
            func.count().filter(is_paid_on_day),
            select_total(is_refunded_on_day),
            func.count().filter(is_refunded_on_day),
        )
        .where(col(Order.business_id) == business_id, or_(is_paid_on_day, is_voided_on_day))
        .group_by(*keys),
        execution_options=UNPREPARED,
    )
    payments = [PaymentRow(*row) for row in rows]
    return [payment for payment in payments if payment.sale_count or payment.refund_count]


def sum_payments(payments: Sequence[PaymentRow]) -> TakingsWithRefunds:
    return TakingsWithRefunds(
        takings=sum(payment.takings for payment in payments),
        sale_count=sum(payment.sale_count for payment in payments),
        refunds=sum(payment.refunds for payment in payments),
        refund_count=sum(payment.refund_count for payment in payments),
    )


def group_by_method(payments: Sequence[PaymentRow]) -> list[MethodTakings]:
    return [
        MethodTakings(payment_method=method, **dict(sum_payments(rows)))
        for method in get_args(PaymentMethod)
        if (rows := [payment for payment in payments if payment.payment_method == method])
    ]


def group_by_member(payments: Sequence[PaymentRow]) -> list[MemberTakings]:
    payments_by_user_id = defaultdict(list)
    for payment in payments:
        if payment.sale_count:
            payments_by_user_id[payment.user_id].append(payment)
    members = [
        MemberTakings(user_id=user_id, name=rows[0].name, **dict(sum_payments(rows)))
        for user_id, rows in payments_by_user_id.items()
    ]
    return sorted(members, key=lambda member: (member.user_id is None, -member.takings))


def reconcile_drawer(drawer: CashDrawer, payments: Sequence[PaymentRow]) -> CashDrawerPublic:
    cash = sum_payments([payment for payment in payments if payment.payment_method == "cash"])
    expected_cash = drawer.opening_float + cash.takings - cash.refunds
    return CashDrawerPublic(
        cash_sales=cash.takings,
        cash_refunds=cash.refunds,
        expected_cash=expected_cash,
        difference=None if drawer.counted_cash is None else drawer.counted_cash - expected_cash,
        **drawer.model_dump(),
    )


def summarize_currency(drawer: CashDrawer, payments: Sequence[PaymentRow]) -> CurrencySummary:
    totals = sum_payments(payments)
    return CurrencySummary(
        currency=drawer.currency,
        net_takings=totals.takings - totals.refunds,
        payment_methods=group_by_method(payments),
        members=group_by_member(payments),
        cash_drawer=reconcile_drawer(drawer, payments),
        **dict(totals),
    )


def get_daily_summary(session: Session, business_id: UUID, day: date) -> DailySummary:
    business_currency = CURRENCY_BY_COUNTRY[session.get_one(Business, business_id).default_country]
    saved_drawers = session.scalars(
        select(CashDrawer).where(
            col(CashDrawer.business_id) == business_id, col(CashDrawer.day) == day
        )
    )
    drawers = {drawer.currency: drawer for drawer in saved_drawers}
    payments = fetch_payments(session, business_id, day)
    summaries = []
    for currency in dict.fromkeys((business_currency, *get_args(Currency))):
        rows = [payment for payment in payments if payment.currency == currency]
        if rows or currency in drawers or currency == business_currency:
            empty_drawer = CashDrawer(business_id=business_id, day=day, currency=currency)
            summaries.append(summarize_currency(drawers.get(currency, empty_drawer), rows))
    return DailySummary(date=day, currencies=summaries)


def update_cash_drawer(
    transaction: BusinessTransaction, day: date, currency: Currency, request: CashDrawerUpdate
) -> None:
    is_counted = request.counted_cash is not None
    if is_counted and day > get_local_date(transaction.now):
        raise InvalidFieldError("countedCash", f"cannot be saved for the future date {day}")
    business_id = transaction.business.id
    drawer = transaction.session.get(CashDrawer, (business_id, day, currency)) or CashDrawer(
        business_id=business_id, day=day, currency=currency
    )
    previous_counted_cash = drawer.counted_cash
    drawer.sqlmodel_update(request.model_dump(exclude_unset=True))
    if drawer.counted_cash != previous_counted_cash:
        drawer.counted_by_name = transaction.actor.name if is_counted else None
        drawer.counted_at = transaction.now if is_counted else None
    transaction.session.add(drawer)
