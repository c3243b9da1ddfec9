"""The catalogue as CSV, one row per variation, in the format that the import reads."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, cast
from sqlmodel import col

from jualan.database import open_read_session
from jualan.exports.spreadsheet import Cell, convert_to_major_units, encode_csv, escape_text
from jualan.products.models import Product, Variation
from jualan.products.queries import IS_LISTED_PRODUCT, SELECT_CATALOGUE

PAGE_SIZE = 500
TEMPLATE_HEADER = (
    "Name",
    "Variation",
    "SKU",
    "Barcode",
    "Price",
    "Currency",
    "Stock",
    "Low stock",
    "Visible",
)
HEADER = (
    *TEMPLATE_HEADER,
    "Base price",
    "Product SKU",
    "Product barcode",
    "Product ID",
    "Variation ID",
)

SELECT_PRODUCT_IDS = SELECT_CATALOGUE.with_only_columns(col(Product.id))
# The columns are in the order that `build_row` unpacks.
SELECT_VARIATIONS = (
    SELECT_CATALOGUE.with_only_columns(
        cast(Product.id, Text),
        col(Product.name),
        col(Product.sku),
        col(Product.barcode),
        col(Product.base_price),
        col(Product.currency),
        col(Product.low_stock_threshold),
        col(Product.active),
        cast(Variation.id, Text),
        col(Variation.label),
        col(Variation.sku),
        col(Variation.barcode),
        col(Variation.price),
        col(Variation.stock),
    )
    .join(Variation)
    .where(IS_LISTED_PRODUCT, ~col(Variation.is_deleted))
    .order_by(col(Variation.position))
)


def fetch_variation_pages(business_id: UUID) -> Iterator[Sequence[Row[Any]]]:
    """Yield pages by product name. No connection is held while the client reads a page."""
    parameters: dict[str, Any] = {"business_id": business_id}
    with open_read_session() as session:
        product_ids = session.connection().scalars(SELECT_PRODUCT_IDS, parameters).all()
    for index in range(0, len(product_ids), PAGE_SIZE):
        parameters["product_ids"] = product_ids[index : index + PAGE_SIZE]
        with open_read_session() as session:
            rows = session.connection().execute(SELECT_VARIATIONS, parameters).all()
        yield rows


def build_row(row: Row[Any]) -> list[Cell]:
    product_id, name, product_sku, product_barcode, base_price = row[:5]
    currency, threshold, active = row[5:8]
    variation_id, label, sku, barcode, price, stock = row[8:]
    has_options = bool(label)
    return [
        escape_text(name),
        escape_text(label),
        escape_text(sku if has_options else product_sku),
        escape_text(barcode if has_options else product_barcode),
        convert_to_major_units(price if has_options else base_price),
        currency,
        stock,
        threshold,
        "Yes" if active else "No",
        convert_to_major_units(base_price) if has_options else None,
        escape_text(product_sku) if has_options else None,
        escape_text(product_barcode) if has_options else None,
        product_id,
        variation_id if has_options else None,
    ]


def stream_products(business_id: UUID) -> Iterator[bytes]:
    return encode_csv(HEADER, (map(build_row, rows) for rows in fetch_variation_pages(business_id)))
