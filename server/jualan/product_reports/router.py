from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jualan.auth.dependencies import CurrentMember, CurrentOwner
from jualan.database import open_read_session
from jualan.product_reports import movements, sales
from jualan.product_reports.schemas import ProductSalesReport, StockMovementPage, StockMovementQuery

router = APIRouter(prefix="/products/{product_id}", tags=["product_reports"])


@router.get("/variations/{variation_id}/stock-movements")
def list_stock_movements(
    member: CurrentMember,
    product_id: UUID,
    variation_id: UUID,
    query: Annotated[StockMovementQuery, Query()],
) -> StockMovementPage:
    """Return the variation's stock ledger, newest first."""
    with open_read_session() as session:
        return movements.list_stock_movements(
            session, member.business_id, product_id, variation_id, query
        )


@router.get("/sales")
def get_product_sales(owner: CurrentOwner, product_id: UUID) -> ProductSalesReport:
    with open_read_session() as session:
        return sales.get_product_sales(session, owner.business_id, product_id)
