"""The change feed: products and orders in the order of (revision, kind, id)."""

from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlmodel import Session, col

from jualan.businesses.models import Business
from jualan.businesses.schemas import BusinessPublic
from jualan.cursors import Cursor
from jualan.errors import ApiError, NotFoundError
from jualan.orders.models import Order
from jualan.orders.queries import fetch_orders, select_orders
from jualan.orders.schemas import OrderPublic
from jualan.periods import get_current_time
from jualan.products.models import Product
from jualan.products.queries import fetch_products, select_products
from jualan.products.schemas import ProductPublic
from jualan.schemas import Schema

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


class Changes(Schema):
    business: BusinessPublic
    orders: list[OrderPublic]
    products: list[ProductPublic]
    next_cursor: str
    has_more: bool
    server_time: datetime = Field(description="Phones measure their clock offset from it.")


def load_business(session: Session, business_id: UUID) -> Business:
    business = session.get(Business, business_id)
    if business is None:
        raise NotFoundError(f"Business {business_id} does not exist.")
    return business


def limit_to_changes(
    statement: Select[Any], kind: RowKind, cursor: ChangeCursor, max_revision: int
) -> Select[Any]:
    model = Order if kind == "order" else Product
    revision, row_id = col(model.revision), col(model.id)
    if kind == cursor.kind:
        is_after_cursor = tuple_(revision, row_id) > (cursor.revision, cursor.id)
    elif kind > cursor.kind:
        is_after_cursor = revision >= cursor.revision
    else:
        is_after_cursor = revision > cursor.revision
    return (
        statement.where(is_after_cursor, revision <= max_revision)
        .order_by(revision, row_id)
        .limit(PAGE_SIZE + 1)
    )


def get_position(row: OrderPublic | ProductPublic) -> tuple[int, RowKind, UUID]:
    return row.revision, "order" if isinstance(row, OrderPublic) else "product", row.id


def fetch_changed_rows(
    session: Session, business: Business, cursor: ChangeCursor
) -> list[OrderPublic | ProductPublic]:
    if cursor.epoch != business.sync_epoch or cursor.revision > business.revision:
        raise CursorExpiredError("cursor predates a database restore; load the lists again.")
    orders = limit_to_changes(select_orders(business.id), "order", cursor, business.revision)
    products = limit_to_changes(select_products(business.id), "product", cursor, business.revision)
    rows: list[OrderPublic | ProductPublic]
    rows = [*fetch_orders(session, orders), *fetch_products(session, products)]
    return sorted(rows, key=get_position)


def get_changes(session: Session, business_id: UUID, cursor: str | None) -> Changes:
    # The revision is read first and bounds both queries, so a later commit is never skipped.
    business = load_business(session, business_id)
    rows = fetch_changed_rows(session, business, ChangeCursor.decode(cursor)) if cursor else []
    page = rows[:PAGE_SIZE]
    has_more = len(rows) > PAGE_SIZE

    next_cursor = ChangeCursor(epoch=business.sync_epoch, revision=business.revision)
    if has_more:
        next_cursor.revision, next_cursor.kind, next_cursor.id = get_position(page[-1])
    return Changes(
        business=BusinessPublic.model_validate(business),
        orders=[row for row in page if isinstance(row, OrderPublic)],
        products=[row for row in page if isinstance(row, ProductPublic)],
        next_cursor=next_cursor.encode(),
        has_more=has_more,
        server_time=get_current_time(),
    )
