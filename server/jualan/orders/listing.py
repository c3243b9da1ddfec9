from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field
from sqlalchemy import ColumnElement, FromClause
from sqlmodel import Session

from jualan.cursors import Cursor
from jualan.orders.filters import build_parameters, fetch_matches
from jualan.orders.queries import get_order, select_order_document
from jualan.orders.schemas import OrderListQuery
from jualan.responses import encode_page


class OrderCursor(Cursor):
    created_at: AwareDatetime
    number: Annotated[int, Field(ge=0, lt=2**63)]


def select_list_columns(orders: FromClause) -> list[ColumnElement[Any]]:
    return [select_order_document(orders).label("document"), orders.c.created_at, orders.c.number]


def list_orders(
    session: Session, business_id: UUID, query: OrderListQuery, phone_e164: str | None = None
) -> str:
    """Return the JSON of an `OrderPage`, limited to one customer if `phone_e164` is given."""
    parameters = build_parameters(business_id, query, statuses=query.status, phone_e164=phone_e164)
    upper_bounds = []
    if query.cursor:
        cursor = OrderCursor.decode(query.cursor)
        upper_bounds.append((cursor.created_at, cursor.number))
    if query.starting_after:
        order = get_order(session, business_id, query.starting_after)
        upper_bounds.append((order.created_at, int(order.number)))
    if upper_bounds:
        parameters["before_time"], parameters["before_number"] = min(upper_bounds)

    rows = fetch_matches(session, select_list_columns, parameters, query.limit + 1)
    page = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = OrderCursor(created_at=page[-1].created_at, number=page[-1].number).encode()
    return encode_page((row.document for row in page), nextCursor=next_cursor)
