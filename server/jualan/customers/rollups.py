"""The only writer of the customer tables. It runs under the business lock."""

from typing import Any

from sqlalchemy import ARRAY, BigInteger, ColumnElement, Label, Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Mapped
from sqlmodel import col

from jualan.businesses.transaction import BusinessTransaction
from jualan.customers.models import (
    CURRENCIES,
    ORDER_COUNT_COLUMNS,
    SPEND_COLUMNS,
    Customer,
    CustomerCounter,
)
from jualan.money import Currency
from jualan.orders.models import Order
from jualan.orders.transitions import VOID_STATUSES
from jualan.phones import get_national_digits
from jualan.text import fold_text

# Folding can multiply a name's length, and a B-tree entry holds about 2,700 bytes.
MAX_FOLDED_NAME_LENGTH = 240


def select_latest(column: Mapped[Any], source_column: Mapped[Any]) -> ColumnElement[Any]:
    """Return `column` of the newest order, preferring orders whose `source_column` is set."""
    ordering = (source_column.is_(None), col(Order.created_at).desc(), col(Order.number).desc())
    values = func.array_agg(aggregate_order_by(column, *ordering), type_=ARRAY(Text))
    latest_value: ColumnElement[Any] = values[1]
    return latest_value


def select_currency_totals(currency: Currency) -> tuple[Label[int], Label[int]]:
    is_counted = (col(Order.currency) == currency) & col(Order.status).not_in(VOID_STATUSES)
    spend = func.coalesce(func.sum(Order.total).filter(is_counted), 0)
    return (
        cast(spend, BigInteger).label(SPEND_COLUMNS[currency]),
        func.count().filter(is_counted).label(ORDER_COUNT_COLUMNS[currency]),
    )


SELECT_ORDER_SUMMARY = select(
    func.count().label("order_count"),
    func.min(Order.created_at).label("first_order_at"),
    func.max(Order.created_at).label("last_order_at"),
    select_latest(col(Order.customer_name), col(Order.customer_name)).label("name"),
    select_latest(col(Order.address), col(Order.address)).label("address"),
    # The country belongs with the address: a counter sale does not move a customer to Malaysia.
    select_latest(col(Order.country), col(Order.address)).label("country"),
    *(column for currency in CURRENCIES for column in select_currency_totals(currency)),
).where(
    col(Order.business_id) == bindparam("business_id"),
    col(Order.customer_phone_e164) == bindparam("phone_e164"),
)
SELECT_CUSTOMER = select(Customer).where(
    col(Customer.business_id) == bindparam("business_id"),
    col(Customer.phone_e164) == bindparam("phone_e164"),
)


def add_to_customer_count(transaction: BusinessTransaction, increment: int) -> None:
    session, business_id = transaction.session, transaction.business.id
    counter = session.get(CustomerCounter, business_id) or CustomerCounter(business_id=business_id)
    counter.customer_count += increment
    session.add(counter)


def update_customer(transaction: BusinessTransaction, phone_e164: str) -> None:
    session = transaction.session
    key: dict[str, Any] = {"business_id": transaction.business.id, "phone_e164": phone_e164}
    session.flush()
    customer = session.scalar(SELECT_CUSTOMER, key)
    summary = session.connection().execute(SELECT_ORDER_SUMMARY, key).one()
    if summary.order_count == 0:
        if customer:
            session.delete(customer)
            add_to_customer_count(transaction, -1)
        return

    values: dict[str, Any] = summary._asdict() | {
        "is_name_missing": summary.name is None,
        "folded_name": fold_text(summary.name or "")[:MAX_FOLDED_NAME_LENGTH].strip(),
    }
    if customer:
        customer.sqlmodel_update(values)
    else:
        add_to_customer_count(transaction, 1)
        session.add(Customer(**key, **values, phone_digits=get_national_digits(phone_e164)))


def update_customers(transaction: BusinessTransaction, phones: set[str | None]) -> None:
    """Bring the customers with these E.164 numbers up to date with their orders."""
    for phone_e164 in filter(None, phones):
        update_customer(transaction, phone_e164)
