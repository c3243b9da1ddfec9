"""Selects the newest orders that match a filter, for the list and for the counts of a search.

Building a statement costs more than running it, so one is built per combination of conditions.
"""

from collections.abc import Callable, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, FromClause, Select, bindparam, select, tuple_
from sqlmodel import col

from jualan.orders.models import Order
from jualan.orders.schemas import OrderCriteria
from jualan.orders.search_conditions import build_search_parameters, match_search
from jualan.orders.transitions import VOID_STATUSES
from jualan.reads import read_pool
from jualan.statements import UNPREPARED
from jualan.tables import get_table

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


def build_parameters(
    business_id: UUID, criteria: OrderCriteria, **condition_values: Any
) -> Parameters:
    """Return the parameters of the conditions that apply. Empty values apply none."""
    parameters = {
        "business_id": business_id,
        "sources": criteria.source,
        "is_unpaid": criteria.is_unpaid,
        **condition_values,
    }
    if criteria.q:
        parameters |= build_search_parameters(criteria.q)
    return {name: value for name, value in parameters.items() if value}


def limit_to_newest(statement: Select[Any], orders: FromClause, limit_name: str) -> Select[Any]:
    newest_first = (orders.c.created_at.desc(), orders.c.number.desc())
    return statement.order_by(*newest_first).limit(bindparam(limit_name))


@cache
def select_matches(select_columns: ColumnSelector, parameter_names: frozenset[str]) -> Select[Any]:
    orders: FromClause = get_table(Order)
    conditions = [condition for name, condition in CONDITIONS.items() if name in parameter_names]
    is_scan = "scan_limit" in parameter_names
    if is_scan:
        orders = limit_to_newest(select(orders).where(*conditions), orders, "scan_limit").subquery()
        conditions = []
    conditions += match_search(orders, parameter_names, is_indexed=not is_scan)
    statement = select(*select_columns(orders)).select_from(orders).where(*conditions)
    return limit_to_newest(statement, orders, "limit").execution_options(**UNPREPARED)


async def execute_matches(select_columns: ColumnSelector, parameters: Parameters) -> list[Any]:
    statement = select_matches(select_columns, frozenset(parameters))
    return await read_pool.fetch_rows(statement, parameters)


async def fetch_matches(
    select_columns: ColumnSelector,
    business_id: UUID,
    criteria: OrderCriteria,
    limit: int,
    **condition_values: Any,
) -> list[Any]:
    """Return the newest `limit` matches of `criteria` and of the named `CONDITIONS`.

    A search index returns every match of a term, unordered. A common term instead fills `limit`
    from the newest orders, whatever the history's size.
    """
    parameters = build_parameters(business_id, criteria, limit=limit, **condition_values)
    if criteria.q and sum(map(str.isdigit, criteria.q)) < MIN_IDENTIFIER_DIGIT_COUNT:
        scan_limit = min(limit * SCANNED_ORDERS_PER_ROW, MAX_SCANNED_ORDER_COUNT)
        rows = await execute_matches(select_columns, parameters | {"scan_limit": scan_limit})
        if len(rows) == limit:
            return rows
    return await execute_matches(select_columns, parameters)
