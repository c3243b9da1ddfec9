from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import Text, cast, select
from sqlmodel import Session, col

from jualan.cursors import Cursor
from jualan.errors import NotFoundError
from jualan.orders.models import Order
from jualan.product_reports.schemas import (
    StockMovementPage,
    StockMovementPublic,
    StockMovementQuery,
)
from jualan.products.models import StockMovement, Variation
from jualan.tables import get_table

SELECT_ORDER_NUMBER = select(cast(Order.number, Text)).where(
    col(Order.business_id) == StockMovement.business_id, col(Order.id) == StockMovement.order_id
)
SELECT_MOVEMENTS = select(
    get_table(StockMovement), SELECT_ORDER_NUMBER.scalar_subquery().label("order_number")
).order_by(col(StockMovement.sequence_number).desc())


class MovementCursor(Cursor):
    sequence_number: Annotated[int, Field(ge=0, lt=2**63)]


def list_stock_movements(
    session: Session,
    business_id: UUID,
    product_id: UUID,
    variation_id: UUID,
    query: StockMovementQuery,
) -> StockMovementPage:
    variation = session.get(Variation, (business_id, variation_id))
    if variation is None or variation.product_id != product_id:
        raise NotFoundError(f"Product {product_id} has no variation {variation_id}.")

    statement = SELECT_MOVEMENTS.where(
        col(StockMovement.business_id) == business_id,
        col(StockMovement.variation_id) == variation_id,
    )
    if query.cursor:
        cursor = MovementCursor.decode(query.cursor)
        statement = statement.where(col(StockMovement.sequence_number) < cursor.sequence_number)
    rows = session.connection().execute(statement.limit(query.limit + 1)).all()
    page = rows[: query.limit]
    items = [StockMovementPublic.model_validate(row._asdict()) for row in page]
    if len(rows) <= query.limit:
        return StockMovementPage(items=items, next_cursor=None)
    next_cursor = MovementCursor(sequence_number=page[-1].sequence_number)
    return StockMovementPage(items=items, next_cursor=next_cursor.encode())
