"""Reads a file into products and applies the checks that need no database."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from jualan.imports.formats import handles, jualan, woocommerce
from jualan.imports.parsed import ParsedProduct, normalize_key
from jualan.imports.schemas import FileFormat
from jualan.imports.table import Table, read_table

READERS: dict[FileFormat, Callable[[Table], list[ParsedProduct]]] = {
    "jualan": jualan.read_products,
    "shopify": handles.read_shopify_products,
    "woocommerce": woocommerce.read_products,
    "loyverse": handles.read_loyverse_products,
}


@dataclass
class ParsedFile:
    table: Table
    products: list[ParsedProduct]


def remove_invalid_variations(product: ParsedProduct) -> None:
    has_options = product.has_options
    row_numbers: dict[tuple[str, str, UUID | None] | None, int] = {}
    valid_variations = []
    for variation in product.variations:
        row = variation.row
        key = (normalize_key(variation.label), normalize_key(variation.sku), variation.id)
        first_row_number = row_numbers.setdefault(key if has_options else None, row.number)
        if has_options and not variation.label:
            row.add_error("variation_missing", "name", value=product.name)
        elif first_row_number != row.number:
            row.add_error("duplicate_row", "name", value=product.name, otherRow=first_row_number)
        else:
            valid_variations.append(variation)
    product.variations = valid_variations


def resolve_currency(product: ParsedProduct) -> None:
    for row in (variation.row for variation in product.variations):
        product.currency = product.currency or row.currency
        if row.currency and product.currency and row.currency != product.currency:
            row.add_error(
                "currency_mismatch", "price", actual=row.currency, expected=product.currency
            )


def move_default_variation_values(product: ParsedProduct) -> None:
    """A product without options holds the price and codes; its default variation, only stock."""
    [variation] = product.variations
    product.sku = variation.sku or product.sku
    product.barcode = variation.barcode or product.barcode
    if variation.price is not None:
        product.base_price = variation.price
    variation.sku = variation.barcode = variation.price = variation.id = None


def parse_file(content: bytes, store: str | None = None) -> ParsedFile:
    table = read_table(content, store)
    products = READERS[table.format](table)
    row_numbers_by_sku: dict[str, int] = {}
    for product in products:
        remove_invalid_variations(product)
        resolve_currency(product)
        for variation in product.variations:
            row, sku = variation.row, normalize_key(variation.sku)
            if sku and row_numbers_by_sku.setdefault(sku, row.number) != row.number:
                row.add_warning("duplicate_sku", "sku", otherRow=row_numbers_by_sku[sku])
        if not product.has_options:
            move_default_variation_values(product)
    return ParsedFile(table, products)
