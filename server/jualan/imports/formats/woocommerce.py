"""WooCommerce's export, in which a variation's row names its parent by SKU or as `id:<n>`."""

from datetime import date, datetime

from jualan.imports.parsed import ParsedProduct, ParsedVariation, build_variation, normalize_key
from jualan.imports.rows import Row, iterate_rows
from jualan.imports.table import Table
from jualan.periods import get_current_time, get_local_date


def read_types(row: Row) -> set[str]:
    return {name.strip() for name in row.get_text("type").lower().split(",")}


def is_sale_current(row: Row) -> bool:
    bounds = {"sale_start": date.min, "sale_end": date.max}
    for field_name in bounds:
        if text := row.get_text(field_name):
            try:
                bounds[field_name] = datetime.fromisoformat(text.split()[0]).date()
            except ValueError:
                row.add_warning("sale_date_unreadable", field_name)
                return False
    return bounds["sale_start"] <= get_local_date(get_current_time()) <= bounds["sale_end"]


def read_price(row: Row) -> int | None:
    if "sale_price" in row.cells and is_sale_current(row):
        row.add_warning("sale_price_used", "sale_price")
        return row.read_amount("sale_price")
    return row.read_amount("price")


def read_variation(row: Row, label: str) -> ParsedVariation:
    is_stock_shared = row.get_text("stock").lower() == "parent"
    if is_stock_shared:
        row.add_warning("shared_stock", "stock")
    stock = None if is_stock_shared else row.read_quantity("stock")
    return build_variation(row, label, read_price(row), stock)


def read_products(table: Table) -> list[ParsedProduct]:
    products = []
    products_by_reference = {}
    variation_rows = []
    for row in iterate_rows(table):
        types = read_types(row)
        if "variation" in types:
            variation_rows.append(row)
        elif "grouped" in types:
            row.add_warning("row_skipped", "name")
        elif name := row.read_name("name"):
            product = ParsedProduct(
                row,
                name,
                low_stock_threshold=row.read_quantity("low_stock", minimum=0),
                active=row.read_flag("active"),
            )
            products.append(product)
            products_by_reference[f"id:{row.get_text('id')}"] = product
            if sku := normalize_key(row.get_text("sku")):
                products_by_reference[sku] = product
        else:
            row.add_error("name_missing", "name")

    for row in variation_rows:
        if parent := products_by_reference.get(normalize_key(row.get_text("parent"))):
            label = row.read_option_label().replace("\\,", ",") or row.read_name("name")
            parent.variations.append(read_variation(row, label))
        else:
            row.add_error("parent_not_found", "parent")

    for product in products:
        if product.variations:
            product.sku = product.row.read_code("sku")
            product.barcode = product.row.read_code("barcode")
        else:
            product.variations.append(read_variation(product.row, ""))
    return products
