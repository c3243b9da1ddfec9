"""Jualan's template and product export: one row per variation, grouped by Product ID or Name."""

from uuid import NAMESPACE_URL, UUID, uuid5

from jualan.imports.parsed import ParsedProduct, build_variation, normalize_key
from jualan.imports.rows import Row, iterate_rows
from jualan.imports.table import Table


def read_id(row: Row, field_name: str) -> UUID | None:
    """Return the cell's UUID, or one derived from another system's identifier."""
    if not (text := row.get_text(field_name)):
        return None
    try:
        return UUID(text)
    except ValueError:
        return uuid5(NAMESPACE_URL, f"{field_name}:{text}")


def read_product(row: Row, name: str, product_id: UUID | None) -> ParsedProduct:
    return ParsedProduct(
        row,
        name,
        id=product_id,
        sku=row.read_code("product_sku"),
        barcode=row.read_code("product_barcode"),
        base_price=row.read_amount("base_price"),
        low_stock_threshold=row.read_quantity("low_stock", minimum=0),
        active=row.read_flag("active"),
    )


def read_products(table: Table) -> list[ParsedProduct]:
    products: list[ParsedProduct] = []
    products_by_key: dict[UUID | tuple[str, str], ParsedProduct] = {}
    name = ""
    for row in iterate_rows(table):
        label = row.read_name("label")
        # Merged cells leave the name on a product's first row only.
        name = row.read_name("name") or (name if label else "")
        if not name:
            row.add_error("name_missing", "name")
            continue
        row.read_currency("currency")
        variation = build_variation(
            row, label, row.read_amount("price"), row.read_quantity("stock")
        )
        variation.id = read_id(row, "variation_id")

        # Products without options may share a name if their SKUs differ.
        name_key = (normalize_key(name), "" if label else normalize_key(variation.sku))
        product_id = read_id(row, "product_id")
        product = products_by_key.get(product_id or name_key)
        if product is None:
            product = read_product(row, name, product_id)
            products.append(product)
            products_by_key[name_key] = products_by_key[product_id or name_key] = product
        elif normalize_key(product.name) != name_key[0]:
            row.add_error("name_mismatch", "name", otherRow=product.row.number)
            continue
        product.variations.append(variation)
    return products
