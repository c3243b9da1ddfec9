"""The change feed: products and orders in the order of (revision, kind, id)."""

from datetime import datetime
from typing import Annotated, Any, Literal, NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import BigInteger, Select, bindparam, tuple_
from sqlmodel import col

from jualan.businesses.queries import fetch_business
from jualan.businesses.schemas import BusinessPublic
from jualan.cursors import Cursor
from jualan.errors import ApiError
from jualan.orders.models import Order
from jualan.orders.queries import SELECT_ORDERS
from jualan.orders.schemas import OrderPublic
from jualan.periods import get_current_time
from jualan.products.models import Product
from jualan.products.queries import SELECT_PRODUCTS
from jualan.products.schemas import ProductPublic
from jualan.reads import read_pool
from jualan.responses import encode_object
from jualan.schemas import Schema
from jualan.statements import UNPREPARED

PAGE_SIZE = 200
MAX_UUID = UUID(int=2**128 - 1)

RowKind = Literal["order", "product"]


class CursorExpiredError(ApiError):
    status_code = 410
    code = "cursor_expired"


class ChangeCursor(Cursor):
    """The last row delivered. The defaults point past every row of `revision`."""

    epoch: UUID
    revision: Annotated[int, Field(ge=0)]
    kind: RowKind = "product"
    id: UUID = MAX_UUID


class ChangedRow(NamedTuple):
    revision: int
    kind: RowKind
    id: UUID
    document: str


class Changes(Schema):
    business: BusinessPublic
    orders: list[OrderPublic]
    products: list[ProductPublic]
    next_cursor: str
    has_more: bool
    server_time: datetime = Field(description="Phones measure their clock offset from it.")


def select_changes(statement: Select[Any], model: type[Order | Product]) -> Select[Any]:
    revision, row_id = col(model.revision), col(model.id)
    after = tuple_(bindparam("after_revision", type_=BigInteger), bindparam("after_id"))
    return (
        statement.add_columns(revision, row_id)
        .where(tuple_(revision, row_id) > after, revision <= bindparam("max_revision"))
        .order_by(revision, row_id)
        .limit(bindparam("limit"))
        .execution_options(**UNPREPARED)
    )


SELECT_CHANGES: dict[RowKind, Select[Any]] = {
    "order": select_changes(SELECT_ORDERS, Order),
    "product": select_changes(SELECT_PRODUCTS, Product),
}


def get_lower_bound(kind: RowKind, cursor: ChangeCursor) -> tuple[int, UUID]:
    """Return the (revision, id) up to which rows of `kind` have been delivered."""
    if kind == cursor.kind:
        return cursor.revision, cursor.id
    return (cursor.revision - 1 if kind > cursor.kind else cursor.revision), MAX_UUID


async def fetch_changed_rows(
    business_id: UUID, kind: RowKind, cursor: ChangeCursor, max_revision: int
) -> list[ChangedRow]:
    after_revision, after_id = get_lower_bound(kind, cursor)
    parameters = {
        "business_id": business_id,
        "after_revision": after_revision,
        "after_id": after_id,
        "max_revision": max_revision,
        "limit": PAGE_SIZE + 1,
    }
    rows = await read_pool.fetch_rows(SELECT_CHANGES[kind], parameters)
    return [ChangedRow(row.revision, kind, row.id, row.document) for row in rows]


async def fetch_changes(business_id: UUID, encoded_cursor: str | None) -> str:
    """Return the JSON of `Changes`."""
    # The revision is read first and bounds both queries, so a later commit is never skipped.
    business = await fetch_business(business_id)
    next_cursor = ChangeCursor(epoch=business.sync_epoch, revision=business.revision)
    cursor = ChangeCursor.decode(encoded_cursor) if encoded_cursor else next_cursor
    if cursor.epoch != business.sync_epoch or cursor.revision > business.revision:
        raise CursorExpiredError("cursor predates a database restore; load the lists again.")

    rows: list[ChangedRow] = []
    if cursor != next_cursor:
        for kind in SELECT_CHANGES:
            rows += await fetch_changed_rows(business_id, kind, cursor, business.revision)
    page = sorted(rows)[:PAGE_SIZE]
    has_more = len(rows) > PAGE_SIZE
    if has_more:
        next_cursor.revision, next_cursor.kind, next_cursor.id, _ = page[-1]
    return encode_object(
        {
            "orders": (row.document for row in page if row.kind == "order"),
            "products": (row.document for row in page if row.kind == "product"),
        },
        business=BusinessPublic.model_validate(business),
        nextCursor=next_cursor.encode(),
        hasMore=has_more,
        serverTime=get_current_time(),
    )
