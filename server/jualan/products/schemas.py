from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from jualan.money import Amount, Currency
from jualan.schemas import Identified, Name, OptionalCode, Schema, UniqueIds

MAX_VARIATION_COUNT = 250
MAX_STOCK = 9_999_999
DEFAULT_LOW_STOCK_THRESHOLD = 3

Stock = Annotated[int, Field(ge=-MAX_STOCK, le=MAX_STOCK)]


class VariationWrite(Identified):
    label: Name
    price: Amount | None = None
    sku: OptionalCode = None
    barcode: OptionalCode = None
    stock: Stock | None = Field(None, description="Opening stock; ignored if the variation exists.")


class ProductWrite(Schema):
    name: Name
    sku: OptionalCode = None
    barcode: OptionalCode = None
    base_price: Amount
    currency: Currency | None = Field(
        None, description="Defaults to the product's currency, or for a new one the business's."
    )
    low_stock_threshold: Annotated[int, Field(ge=0, le=MAX_STOCK)] = DEFAULT_LOW_STOCK_THRESHOLD
    active: bool = True
    stock: Stock | None = Field(None, description="Opening stock of a product without variations.")
    variations: Annotated[
        list[VariationWrite], Field(max_length=MAX_VARIATION_COUNT), UniqueIds
    ] = []


class ProductCreate(ProductWrite):
    id: UUID


class StockAdjustment(Schema):
    """`add` moves stock by `quantity`, `count` sets it to `quantity`, `untrack` stops tracking."""

    id: UUID
    variation_id: UUID
    kind: Literal["add", "count", "untrack"]
    quantity: Stock = 0

    @model_validator(mode="after")
    def require_quantity(self) -> Self:
        if self.kind != "untrack" and "quantity" not in self.model_fields_set:
            raise ValueError("quantity is required unless kind is untrack")
        return self


class VariationPublic(Schema):
    id: UUID
    label: str = Field(description="Empty for the default variation of a product without options.")
    price: int | None
    sku: str | None
    barcode: str | None
    stock: int | None


class ProductPublic(Schema):
    id: UUID
    name: str
    sku: str | None
    barcode: str | None
    base_price: int
    currency: Currency
    image_url: str | None
    thumbnail_url: str | None
    low_stock_threshold: int
    active: bool
    is_deleted: bool
    updated_at: datetime
    revision: int
    variations: list[VariationPublic]


class ProductList(Schema):
    items: list[ProductPublic]
