from typing import Annotated, Any
from uuid import UUID

import phonenumbers
from pydantic import AwareDatetime, Field
from sqlalchemy import ColumnElement, func, or_, tuple_
from sqlmodel import Session, col, select

from jualan.businesses.models import Business
from jualan.cursors import Cursor
from jualan.customers.models import (
    CURRENCIES,
    ORDER_COUNT_COLUMNS,
    SPEND_COLUMNS,
    Customer,
    CustomerCounter,
    list_spend_sort_columns,
)
from jualan.customers.schemas import (
    CustomerContact,
    CustomerListQuery,
    CustomerPage,
    CustomerPublic,
    CustomerSort,
    CustomerTotals,
)
from jualan.errors import NotFoundError
from jualan.money import CURRENCY_BY_COUNTRY, Currency, calculate_average
from jualan.orders.counts import MAX_SEARCH_COUNT
from jualan.phones import get_phone_query_digits
from jualan.schemas import LongText
from jualan.statements import UNPREPARED
from jualan.tables import get_table
from jualan.text import fold_text

SUGGESTION_COUNT = 8

Spend = Annotated[int, Field(ge=0, lt=2**63)]


class RecentCursor(Cursor):
    id: UUID
    last_order_at: AwareDatetime


class SpendCursor(Cursor):
    id: UUID
    myr_spend: Spend
    sgd_spend: Spend
    bnd_spend: Spend


class NameCursor(Cursor):
    id: UUID
    is_name_missing: bool
    folded_name: LongText


def get_sort_key(sort: CustomerSort, currency: Currency) -> tuple[type[Cursor], list[str]]:
    """Return the cursor type and the column names of a sort order."""
    match sort:
        case "recent":
            return RecentCursor, ["last_order_at", "id"]
        case "spend":
            return SpendCursor, [*list_spend_sort_columns(currency), "id"]
        case "name":
            return NameCursor, ["is_name_missing", "folded_name", "id"]


def get_business_currency(session: Session, business_id: UUID) -> Currency:
    return CURRENCY_BY_COUNTRY[session.get_one(Business, business_id).default_country]


def build_contact(customer: Customer) -> CustomerContact:
    number = phonenumbers.parse(customer.phone_e164)
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
    return CustomerContact(phone=phone, **customer.model_dump())


def build_customer(customer: Customer, business_currency: Currency) -> CustomerPublic:
    totals = []
    for currency in sorted(CURRENCIES, key=lambda currency: currency != business_currency):
        spend = getattr(customer, SPEND_COLUMNS[currency])
        if order_count := getattr(customer, ORDER_COUNT_COLUMNS[currency]):
            totals.append(
                CustomerTotals(
                    currency=currency,
                    spend=spend,
                    order_count=order_count,
                    average_order_value=calculate_average(spend, order_count),
                )
            )
    return CustomerPublic(
        **dict(build_contact(customer)),
        first_order_at=customer.first_order_at,
        last_order_at=customer.last_order_at,
        order_count=customer.order_count,
        totals=totals,
    )


def build_conditions(business_id: UUID, query: str | None) -> list[ColumnElement[bool]]:
    conditions = [col(Customer.business_id) == business_id]
    if query:
        matches = [col(Customer.folded_name).contains(fold_text(query), autoescape=True)]
        if digits := get_phone_query_digits(query):
            matches.append(col(Customer.phone_digits).contains(digits))
        conditions.append(or_(*matches))
    return conditions


def count_customers(session: Session, business_id: UUID, query: str | None) -> int:
    """Return the number of matches. A search counts no further than `MAX_SEARCH_COUNT` + 1."""
    if not query:
        counter = session.get(CustomerCounter, business_id)
        return counter.customer_count if counter else 0
    matches = select(Customer.id).where(*build_conditions(business_id, query))
    statement = select(func.count()).select_from(matches.limit(MAX_SEARCH_COUNT + 1).subquery())
    return session.exec(statement, execution_options=UNPREPARED).one()


def list_customers(session: Session, business_id: UUID, query: CustomerListQuery) -> CustomerPage:
    currency = get_business_currency(session, business_id)
    cursor_type, column_names = get_sort_key(query.sort, currency)
    columns = [get_table(Customer).columns[name] for name in column_names]
    is_ascending = query.sort == "name"
    conditions = build_conditions(business_id, query.q)
    if query.cursor:
        cursor = cursor_type.decode(query.cursor)
        values: Any = tuple(getattr(cursor, name) for name in column_names)
        conditions.append(tuple_(*columns) > values if is_ascending else tuple_(*columns) < values)

    ordering = [column.asc() if is_ascending else column.desc() for column in columns]
    statement = select(Customer).where(*conditions).order_by(*ordering).limit(query.limit + 1)
    customers = session.exec(statement, execution_options=UNPREPARED).all()
    page = customers[: query.limit]
    has_more = len(customers) > query.limit
    is_only_page = not has_more and not query.cursor
    match_count = len(page) if is_only_page else count_customers(session, business_id, query.q)
    is_capped = bool(query.q) and match_count > MAX_SEARCH_COUNT
    return CustomerPage(
        items=[build_customer(customer, currency) for customer in page],
        next_cursor=cursor_type(**page[-1].model_dump()).encode() if has_more else None,
        total_count=MAX_SEARCH_COUNT if is_capped else match_count,
        is_capped=is_capped,
    )


def get_customer(session: Session, business_id: UUID, customer_id: UUID) -> CustomerPublic:
    customer = session.get(Customer, (business_id, customer_id))
    if customer is None:
        raise NotFoundError(f"Customer {customer_id} does not exist.")
    return build_customer(customer, get_business_currency(session, business_id))


def suggest_customers(
    session: Session, business_id: UUID, query: str | None
) -> list[CustomerContact]:
    customers = session.exec(
        select(Customer)
        .where(*build_conditions(business_id, query))
        .order_by(col(Customer.last_order_at).desc())
        .limit(SUGGESTION_COUNT),
        execution_options=UNPREPARED,
    )
    return [build_contact(customer) for customer in customers]
