"""Rollups, which keep counts and analytics independent of the number of orders."""

from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, Text
from sqlmodel import Field

from jualan.money import Currency
from jualan.orders.models import OrderSource, OrderStatus
from jualan.periods import Period
from jualan.tables import BusinessRow


class OrderCounter(BusinessRow, table=True):
    __tablename__ = "order_counter"

    status: OrderStatus = Field(sa_type=Text, primary_key=True)
    source: OrderSource = Field(sa_type=Text, primary_key=True)
    is_unpaid: bool = Field(primary_key=True)
    order_count: int = Field(sa_type=BigInteger)


class DailySales(BusinessRow, table=True):
    __tablename__ = "daily_sales"

    day: date = Field(primary_key=True)
    currency: Currency = Field(sa_type=Text, primary_key=True)
    source: OrderSource = Field(sa_type=Text, primary_key=True)
    revenue: int = Field(sa_type=BigInteger)
    order_count: int = Field(sa_type=BigInteger)
    unpaid_amount: int = Field(sa_type=BigInteger)


class ProductSales(BusinessRow, table=True):
    """One row per variation and calendar period, so that top products read one period's rows."""

    __tablename__ = "product_sales"

    period: Period = Field(sa_type=Text, primary_key=True)
    period_start: date = Field(primary_key=True)
    product_id: UUID = Field(primary_key=True)
    variation_id: UUID = Field(primary_key=True)
    currency: Currency = Field(sa_type=Text, primary_key=True)
    unit_count: int = Field(sa_type=BigInteger)
    revenue: int = Field(sa_type=BigInteger)
