"""Shopify's and Loyverse's exports, which group rows by a handle and name only one of them."""

from collections import defaultdict
from collections.abc import Iterator
from uuid import NAMESPACE_URL, uuid5

from jualan.imports.parsed import ParsedProduct, build_variation, normalize_key
from jualan.imports.rows import Row, iterate_rows
from jualan.imports.table import Table

SHOPIFY_DEFAULT_LABEL = "Default Title"
LOYVERSE_OPEN_PRICE = "variable"


def group_rows(table: Table) -> Iterator[tuple[ParsedProduct, list[Row]]]:
    rows_by_key: dict[str | int, list[Row]] = defaultdict(list)
    for row in iterate_rows(table):
        rows_by_key[normalize_key(row.get_text("handle")) or row.number].append(row)
    for key, rows in rows_by_key.items():
        named_row = next((row for row in rows if "name" in row.cells), None)
        if named_row is None:
            rows[0].add_error("name_missing", "name")
            continue
        product_id = uuid5(NAMESPACE_URL, f"{table.format}:{key}") if isinstance(key, str) else None
        yield ParsedProduct(named_row, named_row.read_name("name"), product_id), rows


def read_shopify_products(table: Table) -> list[ParsedProduct]:
    products = []
    for product, rows in group_rows(table):
        # Published covers only the online store, so Status decides where the file has it.
        product.active = product.row.read_flag(
            "status" if "status" in product.row.cells else "active"
        )
        # The other rows hold only a further image.
        variant_rows = [row for row in rows if row.cells.keys() & {"option_1", "sku", "price"}]
        for row in variant_rows or [product.row]:
            label = row.read_option_label()
            is_default = label.lower() == SHOPIFY_DEFAULT_LABEL.lower() and len(variant_rows) == 1
            is_tracked = "tracker" in row.cells or "tracker" not in table.columns
            stock = row.read_quantity("stock") if is_tracked else None
            product.variations.append(
                build_variation(row, "" if is_default else label, row.read_amount("price"), stock)
            )
        products.append(product)
    return products


def read_loyverse_price(row: Row) -> int | None:
    field_name = "price" if "price" in row.cells else "default_price"
    is_open = row.get_text(field_name).lower() == LOYVERSE_OPEN_PRICE
    return None if is_open else row.read_amount(field_name)


def read_loyverse_products(table: Table) -> list[ParsedProduct]:
    products = []
    for product, rows in group_rows(table):
        # The other rows list the components of a composite item.
        variant_rows = [row for row in rows if row.cells.keys() & {"option_1", "sku", "name"}]
        is_tracked = product.row.read_flag("tracker") is not False
        flags = {row.read_flag("active") for row in variant_rows} - {None}
        product.active = any(flags) if flags else None
        product.low_stock_threshold = product.row.read_quantity("low_stock", minimum=0)
        for row in variant_rows:
            stock = row.read_quantity("stock") if is_tracked else None
            product.variations.append(
                build_variation(row, row.read_option_label(), read_loyverse_price(row), stock)
            )
        products.append(product)
    return products
