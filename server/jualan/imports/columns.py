"""The columns of each format, and detection of the format from a header row."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from jualan.imports.schemas import FileFormat
from jualan.text import clean_text, fold_text

MAX_OPTION_COUNT = 10
OPTION_FIELDS = [f"option_{number}" for number in range(1, MAX_OPTION_COUNT + 1)]
# "Price [Main Street]" in Loyverse, or "Price (RM)".
QUALIFIED_TITLE = re.compile(r"([^\[(]+)[\[(](.+)[\])]")


def list_option_titles(template: str) -> dict[str, list[str]]:
    return {name: [template.format(number)] for number, name in enumerate(OPTION_FIELDS, 1)}


TITLES_BY_FORMAT: dict[FileFormat, dict[str, list[str]]] = {
    "shopify": {
        "handle": ["Handle", "URL handle"],
        "name": ["Title"],
        "sku": ["Variant SKU", "SKU"],
        "barcode": ["Variant Barcode", "Barcode"],
        "price": ["Variant Price", "Price"],
        "stock": ["Variant Inventory Qty", "Inventory quantity"],
        "tracker": ["Variant Inventory Tracker", "Inventory tracker"],
        "active": ["Published"],
        "status": ["Status"],
        **list_option_titles("Option{} Value"),
    },
    "woocommerce": {
        "id": ["ID"],
        "type": ["Type"],
        "parent": ["Parent"],
        "name": ["Name"],
        "sku": ["SKU"],
        "barcode": ["GTIN, UPC, EAN, or ISBN"],
        "price": ["Regular price"],
        "sale_price": ["Sale price"],
        "sale_start": ["Date sale price starts"],
        "sale_end": ["Date sale price ends"],
        "stock": ["Stock"],
        "low_stock": ["Low stock amount"],
        "active": ["Published"],
        **list_option_titles("Attribute {} value(s)"),
    },
    "loyverse": {
        "handle": ["Handle"],
        "name": ["Name"],
        "sku": ["SKU"],
        "barcode": ["Barcode"],
        "price": ["Price"],
        "default_price": ["Default price"],
        "stock": ["In stock"],
        "low_stock": ["Low stock"],
        "tracker": ["Track stock"],
        "active": ["Available for sale"],
        **list_option_titles("Option {} value"),
    },
    "jualan": {
        "name": ["Name", "Product name", "Product", "Item name", "Item", "Nama", "Nama produk"],
        "label": ["Variation", "Variant", "Variasi"],
        "sku": ["SKU"],
        "barcode": ["Barcode", "Kod bar"],
        "price": ["Price", "Selling price", "Unit price", "Harga"],
        "currency": ["Currency", "Mata wang"],
        "stock": ["Stock", "Quantity", "Qty", "Stok", "Kuantiti"],
        "low_stock": ["Low stock", "Stok rendah"],
        "active": ["Visible", "Active", "Aktif"],
        "base_price": ["Base price"],
        "product_sku": ["Product SKU"],
        "product_barcode": ["Product barcode"],
        "product_id": ["Product ID"],
        "variation_id": ["Variation ID"],
    },
}
# In order of detection: the other formats also have the columns that Jualan's requires.
REQUIRED_FIELDS: list[tuple[FileFormat, set[str]]] = [
    ("shopify", {"handle", "name", "price"}),
    ("woocommerce", {"type", "name", "price"}),
    ("loyverse", {"handle", "name", "price"}),
    ("loyverse", {"handle", "name", "default_price"}),
    ("jualan", {"name", "price"}),
]


@dataclass(frozen=True)
class Column:
    index: int
    title: str
    field_name: str
    qualifier: str | None


def normalize_title(title: str) -> str:
    return re.sub(r"[\W_]", "", fold_text(title))


FIELDS_BY_FORMAT = {
    file_format: {
        normalize_title(title): field_name
        for field_name, titles in titles_by_field.items()
        for title in titles
    }
    for file_format, titles_by_field in TITLES_BY_FORMAT.items()
}


def list_columns(file_format: FileFormat, header: Sequence[str]) -> list[Column]:
    fields_by_title = FIELDS_BY_FORMAT[file_format]
    columns = []
    for index, title in enumerate(map(clean_text, header)):
        if field_name := title and fields_by_title.get(normalize_title(title)):
            columns.append(Column(index, title, field_name, None))
        elif (
            file_format in ("loyverse", "jualan")
            and (match := QUALIFIED_TITLE.fullmatch(title))
            and (field_name := fields_by_title.get(normalize_title(match[1])))
        ):
            columns.append(Column(index, title, field_name, match[2].strip()))
    return columns


def detect_format(header: Sequence[str]) -> FileFormat | None:
    for file_format, required_fields in REQUIRED_FIELDS:
        if required_fields <= {column.field_name for column in list_columns(file_format, header)}:
            return file_format
    return None
