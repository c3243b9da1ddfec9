"""The catalogue as CSV, one row per variation, in the format that the import reads."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import func, literal, tuple_
from sqlmodel import col

from jualan.database import open_read_session
from jualan.exports.spreadsheet import Cell, convert_to_major_units, encode_csv, escape_text
from jualan.products.models import Product
from jualan.products.queries import fetch_products, select_products
from jualan.products.schemas import ProductPublic, VariationPublic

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


def fetch_product_pages(business_id: UUID) -> Iterator[list[ProductPublic]]:
    """Yield pages by name. No connection is held while the client reads a page."""
    sort_key = (func.lower(Product.name), col(Product.id))
    first_page = (
        select_products(business_id)
        .where(~col(Product.is_deleted))
        .order_by(*sort_key)
        .limit(PAGE_SIZE)
    )
    statement = first_page
    while True:
        with open_read_session() as session:
            products = fetch_products(session, statement)
        yield products
        if len(products) < PAGE_SIZE:
            return
        last_key = tuple_(func.lower(products[-1].name), literal(products[-1].id))
        statement = first_page.where(tuple_(*sort_key) > last_key)


def build_row(product: ProductPublic, variation: VariationPublic) -> list[Cell]:
    has_options = bool(variation.label)
    return [
        escape_text(product.name),
        escape_text(variation.label),
        escape_text(variation.sku if has_options else product.sku),
        escape_text(variation.barcode if has_options else product.barcode),
        convert_to_major_units(variation.price if has_options else product.base_price),
        product.currency,
        variation.stock,
        product.low_stock_threshold,
        "Yes" if product.active else "No",
        convert_to_major_units(product.base_price) if has_options else None,
        escape_text(product.sku) if has_options else None,
        escape_text(product.barcode) if has_options else None,
        str(product.id),
        str(variation.id) if has_options else None,
    ]


def stream_products(business_id: UUID) -> Iterator[bytes]:
    pages = (
        (build_row(product, variation) for product in products for variation in product.variations)
        for products in fetch_product_pages(business_id)
    )
    return encode_csv(HEADER, pages)
