from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from jualan.money import Currency
from jualan.orders.models import OrderSource
from jualan.periods import Period
from jualan.schemas import Schema


class CurrencyTotals(Schema):
    currency: Currency
    revenue: int
    order_count: int
    average_order_value: int
    unpaid_amount: int


class RevenueBucket(Schema):
    start_at: datetime
    revenue: int
    order_count: int


class TopProduct(Schema):
    product_id: UUID
    name: str
    unit_count: int = Field(description="Units sold in all currencies.")
    revenue: int = Field(description="Line totals in the report's currency, before discounts.")


class SourceSales(Schema):
    source: OrderSource
    revenue: int
    order_count: int


class Analytics(Schema):
    period: Period
    start_date: date
    currency: Currency = Field(description="The currency of every amount outside `totals`.")
    totals: list[CurrencyTotals] = Field(description="`currency` first, then others with sales.")
    previous: CurrencyTotals = Field(
        description="The previous period; for a period in progress, the same elapsed part of it."
    )
    buckets: list[RevenueBucket]
    top_products: list[TopProduct]
    sources: list[SourceSales]
    has_orders: bool = Field(description="Whether the business has any order, in any period.")
