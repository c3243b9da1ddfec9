"""Selects the newest orders that match a filter, for the list and for the counts of a search.

Building a statement costs more than running it, so one is built per combination of conditions.
"""

from collections.abc import Callable, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    FromClause,
    Row,
    Select,
    bindparam,
    or_,
    select,
    tuple_,
)
from sqlmodel import Session, col

from jualan.orders.models import Order
from jualan.orders.schemas import OrderCriteria
from jualan.orders.transitions import VOID_STATUSES
from jualan.phones import get_phone_query_digits
from jualan.statements import UNPREPARED
from jualan.tables import get_table
from jualan.text import fold_text

# A search first scans this many of the newest orders per requested row, up to the maximum.
SCANNED_ORDERS_PER_ROW = 100
MAX_SCANNED_ORDER_COUNT = 50_000
# A term with this many digits names a phone, a parcel or an order, and so has few matches.
MIN_IDENTIFIER_DIGIT_COUNT = 5

Parameters = dict[str, Any]
# Returns the columns to select from the order table or from a subquery of it.
ColumnSelector = Callable[[FromClause], Sequence[ColumnElement[Any]]]


def match_unpaid(orders: FromClause) -> ColumnElement[bool]:
    return orders.c.paid_at.is_(None) & orders.c.status.not_in(VOID_STATUSES)


# A condition applies if the parameter that is its key is present.
CONDITIONS: dict[str, ColumnElement[bool]] = {
    "business_id": col(Order.business_id) == bindparam("business_id"),
    "statuses": col(Order.status).in_(bindparam("statuses", expanding=True)),
    "sources": col(Order.source).in_(bindparam("sources", expanding=True)),
    "is_unpaid": match_unpaid(get_table(Order)),
    "phone_e164": col(Order.customer_phone_e164) == bindparam("phone_e164"),
    "before_time": tuple_(col(Order.created_at), col(Order.number))
    < tuple_(bindparam("before_time"), bindparam("before_number", type_=BigInteger)),
}
SEARCH_COLUMN_NAMES = {"text_pattern": "search_text", "phone_pattern": "phone_digits"}


def build_substring_pattern(text: str) -> str:
    escaped_text = text.replace("\\", r"\\").replace("%", r"\%").replace("_", r"\_")
    return f"%{escaped_text}%"


def build_parameters(business_id: UUID, criteria: OrderCriteria, **others: Any) -> Parameters:
    """Return the parameters of the conditions that apply. Empty values apply none."""
    parameters = {
        "business_id": business_id,
        "sources": criteria.source,
        "is_unpaid": criteria.is_unpaid,
        **others,
    }
    if criteria.q:
        parameters["text_pattern"] = build_substring_pattern(fold_text(criteria.q))
        if digits := get_phone_query_digits(criteria.q):
            parameters["phone_pattern"] = build_substring_pattern(digits)
    return {name: value for name, value in parameters.items() if value}


def limit_to_newest(statement: Select[Any], orders: FromClause, limit_name: str) -> Select[Any]:
    newest_first = (orders.c.created_at.desc(), orders.c.number.desc())
    return statement.order_by(*newest_first).limit(bindparam(limit_name))


@cache
def select_matches(select_columns: ColumnSelector, parameter_names: frozenset[str]) -> Select[Any]:
    orders: FromClause = get_table(Order)
    conditions = [condition for name, condition in CONDITIONS.items() if name in parameter_names]
    if "scan_limit" in parameter_names:
        orders = limit_to_newest(select(orders).where(*conditions), orders, "scan_limit").subquery()
        conditions = []
    search_conditions = [
        orders.c[column_name].like(bindparam(name))
        for name, column_name in SEARCH_COLUMN_NAMES.items()
        if name in parameter_names
    ]
    if search_conditions:
        conditions.append(or_(*search_conditions))
    statement = select(*select_columns(orders)).select_from(orders).where(*conditions)
    return limit_to_newest(statement, orders, "limit").execution_options(**UNPREPARED)


def execute_matches(
    session: Session, select_columns: ColumnSelector, parameters: Parameters
) -> Sequence[Row[Any]]:
    statement = select_matches(select_columns, frozenset(parameters))
    return session.connection().execute(statement, parameters).all()


def fetch_matches(
    session: Session, select_columns: ColumnSelector, parameters: Parameters, limit: int
) -> Sequence[Row[Any]]:
    """Return the newest `limit` matches.

    The trigram index returns every match of a term, unordered, and cannot serve a term under three
    characters. A common term fills `limit` from the newest orders, whatever the history's size.
    """
    parameters = parameters | {"limit": limit}
    pattern = parameters.get("text_pattern")
    if pattern and sum(map(str.isdigit, pattern)) < MIN_IDENTIFIER_DIGIT_COUNT:
        scan_limit = min(limit * SCANNED_ORDERS_PER_ROW, MAX_SCANNED_ORDER_COUNT)
        rows = execute_matches(session, select_columns, parameters | {"scan_limit": scan_limit})
        if len(rows) == limit:
            return rows
    return execute_matches(session, select_columns, parameters)
