from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from jualan.imports.problems import Problem
from jualan.money import Currency
from jualan.schemas import OptionalName, Schema

FileFormat = Literal["jualan", "shopify", "woocommerce", "loyverse"]
ImportAction = Literal["new", "updated", "unchanged"]


class ImportUpload(Schema):
    file: UploadFile
    currency: Currency | None = Field(
        None, description="For prices that name none. Defaults to the product's or the business's."
    )
    store: OptionalName = Field(None, description="One of the preview's `stores`.")
    update_stock: bool = Field(True, description="If false, existing variations keep their stock.")


class ImportCreate(ImportUpload):
    id: UUID


class ActionCounts(Schema):
    new: int = 0
    updated: int = 0
    unchanged: int = 0


class ImportCounts(Schema):
    products: ActionCounts
    variations: ActionCounts = Field(description="Excludes products without options.")
    stock_change_count: int = Field(description="Existing stock levels that the file replaces.")


class SampleRow(Schema):
    """A row with the values that it has after the import."""

    row: int
    action: ImportAction
    name: str
    variation_label: str | None
    sku: str | None
    price: int
    currency: Currency
    stock: int | None
    active: bool


class ImportPreview(Schema):
    format: FileFormat
    row_count: int
    stores: list[str] = Field(description="The stores of a Loyverse file.")
    ignored_columns: list[str]
    counts: ImportCounts
    sample_rows: list[SampleRow]
    error_count: int = Field(description="The file can be applied only if this is 0.")
    errors: list[Problem]
    warning_count: int
    warnings: list[Problem]


class ImportResult(Schema):
    id: UUID
    counts: ImportCounts
