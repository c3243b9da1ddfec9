"""Loads orders as JSON. One statement loads a whole order, so it always sees a consistent one."""

from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Text, Uuid, bindparam, cast, func, select
from sqlmodel import Session, col

from jualan.errors import NotFoundError
from jualan.orders.documents import ENCODED_DOCUMENT, select_stored_document
from jualan.orders.models import Order
from jualan.orders.schemas import OrderPublic
from jualan.reads import read_pool
from jualan.tables import get_table

DOCUMENT = func.coalesce(select_stored_document(get_table(Order)), ENCODED_DOCUMENT)
SELECT_ORDERS = (
    select(DOCUMENT.label("document"))
    .select_from(Order)
    .where(col(Order.business_id) == bindparam("business_id"))
)
SELECT_ORDER = SELECT_ORDERS.where(col(Order.id) == bindparam("order_id"))
# PostgreSQL cannot count the ids in a JSON array, so it keeps one plan for any number of them.
ORDER_IDS = (
    func.json_array_elements_text(cast(bindparam("order_ids", type_=Text), JSON))
    .table_valued("value", with_ordinality="position")
    .render_derived("listed_id")
)
SELECT_LISTED_ORDER = SELECT_ORDERS.where(col(Order.id) == cast(ORDER_IDS.c.value, Uuid))
SELECT_LISTED_ORDERS = (
    select(SELECT_LISTED_ORDER.label("document"))
    .select_from(ORDER_IDS)
    .order_by(ORDER_IDS.c.position)
)


class OrderNotFoundError(NotFoundError):
    def __init__(self, order_id: UUID) -> None:
        super().__init__(f"Order {order_id} does not exist.")


async def fetch_order_documents(business_id: UUID, order_ids: Sequence[UUID]) -> list[str]:
    """Return the JSON of the orders that exist, in the order of `order_ids`."""
    if not order_ids:
        return []
    parameters = {"business_id": business_id, "order_ids": to_json(order_ids).decode()}
    rows = await read_pool.fetch_rows(SELECT_LISTED_ORDERS, parameters)
    return [row.document for row in rows if row.document]


async def fetch_order_document(business_id: UUID, order_id: UUID) -> str:
    documents = await fetch_order_documents(business_id, [order_id])
    if not documents:
        raise OrderNotFoundError(order_id)
    return documents[0]


def get_order(session: Session, business_id: UUID, order_id: UUID) -> OrderPublic:
    """Return the order as `session` sees it, with its uncommitted changes."""
    session.flush()
    parameters = {"business_id": business_id, "order_id": order_id}
    document: str | None = session.connection().scalar(SELECT_ORDER, parameters)
    if document is None:
        raise OrderNotFoundError(order_id)
    return OrderPublic.model_validate_json(document)
