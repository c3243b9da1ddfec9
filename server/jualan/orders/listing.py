from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field
from sqlalchemy import ColumnElement, FromClause

from jualan.cursors import Cursor
from jualan.orders.counts import count_orders
from jualan.orders.documents import select_stored_document
from jualan.orders.matches import fetch_matches
from jualan.orders.queries import fetch_order_document, fetch_order_documents
from jualan.orders.schemas import OrderListQuery, OrderPublic
from jualan.responses import encode_object


class OrderCursor(Cursor):
    created_at: AwareDatetime
    number: Annotated[int, Field(ge=1, lt=2**63)]


def select_list_columns(orders: FromClause) -> list[ColumnElement[Any]]:
    document = select_stored_document(orders).label("document")
    return [document, orders.c.id, orders.c.created_at, orders.c.number]


async def fetch_upper_bound(business_id: UUID, query: OrderListQuery) -> dict[str, Any]:
    """Return the parameters that start the page after `cursor` and after `starting_after`."""
    positions = []
    if query.cursor:
        cursor = OrderCursor.decode(query.cursor)
        positions.append((cursor.created_at, cursor.number))
    if query.starting_after:
        document = await fetch_order_document(business_id, query.starting_after)
        order = OrderPublic.model_validate_json(document)
        positions.append((order.created_at, int(order.number)))
    if not positions:
        return {}
    before_time, before_number = min(positions)
    return {"before_time": before_time, "before_number": before_number}


async def list_orders(
    business_id: UUID, query: OrderListQuery, phone_e164: str | None = None
) -> str:
    """Return the JSON of an `OrderPage`, limited to one customer if `phone_e164` is given."""
    rows = await fetch_matches(
        select_list_columns,
        business_id,
        query,
        query.limit + 1,
        statuses=query.status,
        phone_e164=phone_e164,
        **await fetch_upper_bound(business_id, query),
    )
    page = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = OrderCursor(created_at=page[-1].created_at, number=page[-1].number).encode()
    documents = [row.document for row in page]
    if None in documents:
        # A separate statement, because planning the encoding takes longer than the whole list.
        documents = await fetch_order_documents(business_id, [row.id for row in page])
    counts = await count_orders(business_id, query) if query.with_counts else None
    return encode_object({"items": documents}, nextCursor=next_cursor, counts=counts)
