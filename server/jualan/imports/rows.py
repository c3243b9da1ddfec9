"""Typed access to a row's cells. Reading continues after an invalid cell is recorded."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from jualan.exports.spreadsheet import unescape_text
from jualan.imports.columns import OPTION_FIELDS
from jualan.imports.numbers import parse_amount, parse_number, split_currency
from jualan.imports.problems import InvalidCellError, ProblemCode
from jualan.imports.table import Table
from jualan.money import Currency
from jualan.products.schemas import MAX_STOCK
from jualan.schemas import MAX_CODE_LENGTH, MAX_NAME_LENGTH

# What Excel saves in place of a long barcode. The lost digits cannot be recovered.
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)
FLAG_VALUES = {
    **dict.fromkeys(["yes", "y", "ya", "true", "1", "active", "unlisted"], True),
    **dict.fromkeys(["no", "n", "tidak", "false", "0", "draft", "archived"], False),
    # WooCommerce's draft and pending states.
    **dict.fromkeys(["-1", "2"], False),
}


@dataclass(slots=True)
class Row:
    table: Table
    number: int
    cells: dict[str, str]
    # The currency that the cells read so far have named.
    currency: Currency | None = None
    # A price written with a bare "$", which fits SGD and BND only.
    dollar_field_name: str | None = None

    def add_error(self, code: ProblemCode, field_name: str, **parameters: str | int) -> None:
        parameters = {"value": self.get_text(field_name), **parameters}
        self.table.errors.add(code, self.number, self.table.get_title(field_name), **parameters)

    def add_warning(self, code: ProblemCode, field_name: str, **parameters: str | int) -> None:
        parameters = {"value": self.get_text(field_name), **parameters}
        self.table.warnings.add(code, self.number, self.table.get_title(field_name), **parameters)

    def get_text(self, field_name: str) -> str:
        return unescape_text(self.cells.get(field_name, ""))

    def read_name(self, field_name: str, max_length: int = MAX_NAME_LENGTH) -> str:
        text = self.get_text(field_name)
        if len(text) > max_length:
            self.add_error("text_too_long", field_name, max=max_length)
        return text[:max_length]

    def read_code(self, field_name: str) -> str | None:
        if SCIENTIFIC_NOTATION.fullmatch(self.cells.get(field_name, "")):
            self.add_error("scientific_notation", field_name)
            return None
        return self.read_name(field_name, MAX_CODE_LENGTH) or None

    def read_option_label(self) -> str:
        label = " / ".join(self.get_text(name) for name in OPTION_FIELDS if name in self.cells)
        if len(label) > MAX_NAME_LENGTH:
            self.add_error("text_too_long", OPTION_FIELDS[0], value=label, max=MAX_NAME_LENGTH)
        return label[:MAX_NAME_LENGTH]

    def read_flag(self, field_name: str) -> bool | None:
        text = self.get_text(field_name).lower().removesuffix(".0")
        if text and text not in FLAG_VALUES:
            self.add_error("invalid_flag", field_name)
        return FLAG_VALUES.get(text)

    def set_currency(self, field_name: str, currency: Currency | None) -> None:
        if currency and self.currency and currency != self.currency:
            self.add_error("currency_mismatch", field_name, actual=currency, expected=self.currency)
        self.currency = self.currency or currency

    def read_currency(self, field_name: str) -> None:
        remainder, currency = split_currency(self.get_text(field_name))
        if field_name in self.cells and (remainder or not currency):
            self.add_error("invalid_currency", field_name)
        self.set_currency(field_name, currency)

    def get_decimal_separator(self, field_name: str) -> str | None:
        # A spreadsheet that delimits cells with commas also groups thousands with them.
        is_grouped = self.table.delimiter == "," and "," in self.cells[field_name]
        return self.table.decimal_separators.get(field_name, "." if is_grouped else None)

    def read_amount(self, field_name: str) -> int | None:
        if not (text := self.get_text(field_name)):
            return None
        try:
            amount, currency = parse_amount(text, self.get_decimal_separator(field_name))
        except InvalidCellError as error:
            self.add_error(error.code, field_name, **error.parameters)
            # Not None, which would report the same cell again as a missing price.
            return 0
        self.set_currency(field_name, currency)
        if text.startswith("$"):
            self.dollar_field_name = field_name
        if qualifier := self.table.format == "jualan" and self.table.columns[field_name].qualifier:
            self.set_currency(field_name, split_currency(qualifier)[1])
        return amount

    def read_quantity(self, field_name: str, minimum: int = -MAX_STOCK) -> int | None:
        if not (text := self.get_text(field_name)):
            return None
        try:
            quantity = parse_number(text, self.get_decimal_separator(field_name))
        except InvalidCellError as error:
            self.add_error(error.code, field_name)
            return None
        if not minimum <= quantity <= MAX_STOCK:
            self.add_error("number_out_of_range", field_name, min=minimum, max=MAX_STOCK)
            return None
        if quantity != int(quantity):
            self.add_warning("fractional_stock", field_name)
            return None
        return int(quantity)


def iterate_rows(table: Table) -> Iterator[Row]:
    return (Row(table, number, cells) for number, cells in table.rows.items())
