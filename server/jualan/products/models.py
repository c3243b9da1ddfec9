from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Identity, Index, Text, text
from sqlmodel import Column, Field

from jualan.money import Currency
from jualan.tables import BusinessRow, build_parent_constraint

MovementReason = Literal[
    "opening", "sale", "edit", "restore", "adjustment", "count", "already_counted", "untrack"
]


class Product(BusinessRow, table=True):
    __table_args__ = (
        CheckConstraint("base_price >= 0", name="product_base_price_check"),
        Index("ix_product_revision", "business_id", "revision", "id"),
        Index("ix_product_sku", "business_id", text("lower(sku)")),
    )

    id: UUID = Field(primary_key=True)
    name: str
    sku: str | None = None
    barcode: str | None = None
    base_price: int = Field(sa_type=BigInteger)
    currency: Currency = Field(sa_type=Text)
    image_url: str | None = None
    thumbnail_url: str | None = None
    low_stock_threshold: int
    active: bool = True
    # A deleted product stays as a tombstone for the change feed.
    is_deleted: bool = False
    updated_at: datetime
    revision: int = Field(sa_type=BigInteger)


class Variation(BusinessRow, table=True):
    """A product without options has one default variation, whose `id` equals `product_id`."""

    __table_args__ = (
        build_parent_constraint("product_id", "product"),
        Index("ix_variation_product", "business_id", "product_id"),
        Index("ix_variation_sku", "business_id", text("lower(sku)")),
    )

    id: UUID = Field(primary_key=True)
    product_id: UUID
    position: int = 0
    label: str = ""
    price: int | None = Field(default=None, sa_type=BigInteger)
    sku: str | None = None
    barcode: str | None = None
    # The sum of the variation's stock movements, or None if stock is not tracked.
    stock: int | None = Field(default=None, sa_type=BigInteger)
    counted_at: datetime | None = None
    is_deleted: bool = False


class StockMovementBase(BusinessRow):
    """One entry of the append-only stock ledger."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    variation_id: UUID
    order_id: UUID | None = None
    reason: MovementReason = Field(sa_type=Text)
    quantity: int = Field(sa_type=BigInteger)
    stock_after: int = Field(sa_type=BigInteger)
    by_name: str | None
    at: datetime


class StockMovement(StockMovementBase, table=True):
    __tablename__ = "stock_movement"
    __table_args__ = (
        build_parent_constraint("variation_id", "variation"),
        Index("ix_stock_movement_variation", "business_id", "variation_id", "sequence_number"),
        Index("ix_stock_movement_order", "business_id", "order_id"),
    )

    sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
