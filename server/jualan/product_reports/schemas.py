from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from jualan.money import Currency
from jualan.products.models import MovementReason
from jualan.schemas import Schema

MAX_PAGE_SIZE = 200


class StockMovementQuery(Schema):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 50


class StockMovementPublic(Schema):
    id: UUID
    reason: MovementReason
    quantity: int = Field(description="The signed change in stock.")
    stock_after: int
    order_id: UUID | None
    order_number: str | None
    by_name: str | None = Field(description="Null for a change that a sales channel made.")
    at: datetime


class StockMovementPage(Schema):
    items: list[StockMovementPublic]
    next_cursor: str | None


class UnitSales(Schema):
    unit_count: int = Field(description="Units sold in all currencies.")
    revenue: int = Field(description="Line totals in the report's currency, before discounts.")


class VariationSales(UnitSales):
    variation_id: UUID


class DaySales(UnitSales):
    date: date


class CurrencyRevenue(Schema):
    currency: Currency
    revenue: int


class ProductSalesReport(UnitSales):
    """Every figure covers the last 14 days, today included."""

    currency: Currency = Field(description="The product's currency.")
    other_currencies: list[CurrencyRevenue]
    variations: list[VariationSales] = Field(description="The product's current variations.")
    days: list[DaySales] = Field(description="Oldest first, including days without sales.")
