"""Turns an uploaded file into a header and rows."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass, field
from io import StringIO
from itertools import islice

from jualan.imports.columns import Column, detect_format, list_columns
from jualan.imports.errors import (
    FileNotUtf8Error,
    HeaderNotFoundError,
    NoProductsError,
    TooManyRowsError,
)
from jualan.imports.numbers import find_decimal_separators
from jualan.imports.problems import ProblemList
from jualan.imports.schemas import FileFormat
from jualan.text import clean_text

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 20_000
# A spreadsheet's own limit, which bounds the time spent on blank rows.
MAX_ROW_NUMBER = 1_048_576
MAX_ROW_DELIMITER_COUNT = 100_000
MAX_HEADER_ROW_NUMBER = 20
MAX_HEADER_OFFSET = 32 * 1024
# Above every field's limit, so truncation bounds the work per cell and hides no error.
MAX_CELL_LENGTH = 500
DELIMITERS = ",;\t|"
TOTAL_ROW_LABELS = {"total", "grand total", "jumlah", "jumlah besar"}
NUMBER_FIELDS = ("price", "base_price", "default_price", "sale_price", "stock", "low_stock")

# A product description in HTML can exceed the default limit of 128 KiB.
csv.field_size_limit(MAX_FILE_BYTES)


@dataclass
class Table:
    format: FileFormat
    delimiter: str
    header: list[str]
    header_row_number: int
    stores: list[str] = field(default_factory=list)
    columns: dict[str, Column] = field(default_factory=dict)
    # Cleaned, non-empty cells by field name, under the row number that a spreadsheet shows.
    rows: dict[int, dict[str, str]] = field(default_factory=dict)
    decimal_separators: dict[str, str] = field(default_factory=dict)
    errors: ProblemList = field(default_factory=ProblemList)
    warnings: ProblemList = field(default_factory=ProblemList)

    def get_title(self, field_name: str) -> str | None:
        column = self.columns.get(field_name)
        return column.title if column else None

    def list_ignored_titles(self) -> list[str]:
        indexes = {column.index for column in self.columns.values()}
        return [title for index, title in enumerate(self.header) if title and index not in indexes]


def clean_cell(text: str) -> str:
    return clean_text(text)[:MAX_CELL_LENGTH]


def decode_file(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise FileNotUtf8Error(
            'file is not UTF-8 text. In Excel, choose File > Save As > "CSV UTF-8".'
        ) from error


def find_header(text: str) -> Table:
    for delimiter in DELIMITERS:
        lines = StringIO(text[:MAX_HEADER_OFFSET], newline="")
        records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        for row_number, cells in enumerate(islice(records, MAX_HEADER_ROW_NUMBER), 1):
            if file_format := detect_format(cells):
                return Table(file_format, delimiter, list(map(clean_cell, cells)), row_number)
    raise HeaderNotFoundError(
        f"file has no header with Name and Price columns in its first {MAX_HEADER_ROW_NUMBER} "
        'rows. Start from the template and save it as "CSV UTF-8".'
    )


def select_columns(table: Table, store: str | None) -> None:
    columns = list_columns(table.format, table.header)
    if table.format == "loyverse":
        table.stores = list(dict.fromkeys(filter(None, (column.qualifier for column in columns))))
    if table.stores:
        if store not in table.stores:
            if len(table.stores) > 1:
                table.errors.add("store_required", table.header_row_number, None)
            store = table.stores[0]
        columns = [column for column in columns if column.qualifier in (None, store)]
    for column in columns:
        first_column = table.columns.setdefault(column.field_name, column)
        if first_column is not column:
            table.errors.add(
                "duplicate_column", table.header_row_number, column.title, other=first_column.title
            )


def add_row(table: Table, row_number: int, cells: list[str]) -> None:
    # An unquoted delimiter, as in 1,250.00, shifts every later cell into the wrong column.
    if any(map(str.strip, cells[len(table.header) :])):
        table.errors.add("extra_cells", row_number, None, delimiter=table.delimiter)
        return
    row = {
        field_name: text
        for field_name, column in table.columns.items()
        if column.index < len(cells) and (text := clean_cell(cells[column.index]))
    }
    is_repeated_header = all(row.get(name) == table.get_title(name) for name in table.columns)
    if row and not is_repeated_header:
        table.rows[row_number] = row


def iterate_records(text: str, delimiter: str) -> Iterator[list[str]]:
    """Yield each row's cells. A row with too many cells is an error before it is split."""
    delimiter_count = 0

    def iterate_lines() -> Iterator[str]:
        nonlocal delimiter_count
        for line in StringIO(text, newline=""):
            delimiter_count += line.count(delimiter)
            if delimiter_count > MAX_ROW_DELIMITER_COUNT:
                raise csv.Error(f"row exceeds {MAX_ROW_DELIMITER_COUNT} delimiters")
            yield line

    for cells in csv.reader(
        iterate_lines(), delimiter=delimiter, skipinitialspace=True, strict=True
    ):
        delimiter_count = 0
        yield cells


def read_rows(table: Table, text: str) -> None:
    records = iterate_records(text, table.delimiter)
    row_number = row_count = 0
    try:
        for row_number, cells in enumerate(records, 1):
            if row_number > table.header_row_number and any(map(str.strip, cells)):
                row_count += 1
                add_row(table, row_number, cells)
            if row_count > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
                raise TooManyRowsError(f"file exceeds {MAX_ROW_COUNT} rows.")
    except csv.Error:
        table.errors.add("malformed_row", row_number + 1, None)


def remove_total_row(table: Table) -> None:
    row_number, row = next(reversed(table.rows.items()), (0, {}))
    field_name, label = next(iter(row.items()), ("", ""))
    # An exported product may itself be named "Total".
    is_product = "product_id" in row or (field_name != "name" and "name" in row)
    if label.lower().rstrip(":") in TOTAL_ROW_LABELS and not is_product:
        table.warnings.add("row_skipped", row_number, table.get_title(field_name), value=label)
        del table.rows[row_number]


def infer_decimal_separators(table: Table) -> None:
    """Decide what `1,250` means in each column from its other numbers, or else from the file's."""
    separators_by_field = {
        name: find_decimal_separators(row[name] for row in table.rows.values() if name in row)
        for name in NUMBER_FIELDS
    }
    file_separators = set().union(*separators_by_field.values())
    for field_name, column_separators in separators_by_field.items():
        separators = column_separators or file_separators
        if len(separators) == 1:
            [table.decimal_separators[field_name]] = separators


def read_table(content: bytes, store: str | None) -> Table:
    text = decode_file(content)
    table = find_header(text)
    select_columns(table, store)
    read_rows(table, text)
    remove_total_row(table)
    if not table.rows and not table.errors.count:
        raise NoProductsError("file has a header and no product rows.")
    infer_decimal_separators(table)
    return table
