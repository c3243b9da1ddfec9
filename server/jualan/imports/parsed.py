"""What a file says, in one shape for every format. None means that the file gives no value."""

import unicodedata
from dataclasses import dataclass, field
from uuid import UUID

from jualan.imports.rows import Row
from jualan.money import Currency


@dataclass(slots=True)
class ParsedVariation:
    row: Row
    # Empty for the only row of a product without options.
    label: str
    sku: str | None
    barcode: str | None
    price: int | None
    stock: int | None
    id: UUID | None = None


@dataclass(slots=True)
class ParsedProduct:
    row: Row
    name: str
    # The same in every export of the source system, so it survives a change of name and SKU.
    id: UUID | None = None
    sku: str | None = None
    barcode: str | None = None
    base_price: int | None = None
    currency: Currency | None = None
    low_stock_threshold: int | None = None
    active: bool | None = None
    variations: list[ParsedVariation] = field(default_factory=list)

    @property
    def has_options(self) -> bool:
        return any(variation.label for variation in self.variations)


def build_variation(row: Row, label: str, price: int | None, stock: int | None) -> ParsedVariation:
    return ParsedVariation(row, label, row.read_code("sku"), row.read_code("barcode"), price, stock)


def normalize_key(text: str | None) -> str:
    """Return the form in which names, labels and SKUs are compared."""
    return " ".join(unicodedata.normalize("NFKC", text or "").casefold().split())
