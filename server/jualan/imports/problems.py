"""Errors and warnings about one row or cell. The app translates `code` with `parameters`."""

from dataclasses import dataclass, field
from typing import Literal

from jualan.schemas import Schema

MAX_LISTED_PROBLEM_COUNT = 100
MAX_PARAMETER_LENGTH = 120

ProblemCode = Literal[
    "ambiguous_currency",
    "ambiguous_number",
    "currency_mismatch",
    "duplicate_column",
    "duplicate_row",
    "extra_cells",
    "invalid_currency",
    "invalid_flag",
    "invalid_number",
    "malformed_row",
    "name_mismatch",
    "name_missing",
    "number_out_of_range",
    "parent_not_found",
    "price_missing",
    "scientific_notation",
    "store_required",
    "text_too_long",
    "too_many_decimals",
    "too_many_variations",
    "variation_missing",
    # Warnings.
    "base_price_used",
    "duplicate_sku",
    "fractional_stock",
    "hidden_without_price",
    "row_skipped",
    "sale_date_unreadable",
    "sale_price_used",
    "same_name",
    "shared_stock",
    "variations_added",
]


class Problem(Schema):
    code: ProblemCode
    row: int
    column: str | None
    parameters: dict[str, str | int]


class InvalidCellError(Exception):
    def __init__(self, code: ProblemCode, **parameters: str | int) -> None:
        super().__init__(code)
        self.code = code
        self.parameters = parameters


@dataclass
class ProblemList:
    """Counts every problem and keeps the first `MAX_LISTED_PROBLEM_COUNT`."""

    count: int = 0
    items: list[Problem] = field(default_factory=list)

    def add(
        self, code: ProblemCode, row_number: int, column: str | None, /, **parameters: str | int
    ) -> None:
        self.count += 1
        if len(self.items) < MAX_LISTED_PROBLEM_COUNT:
            truncated_parameters = {
                name: value[:MAX_PARAMETER_LENGTH] if isinstance(value, str) else value
                for name, value in parameters.items()
            }
            self.items.append(
                Problem(code=code, row=row_number, column=column, parameters=truncated_parameters)
            )

    def sort_by_row(self) -> list[Problem]:
        return sorted(self.items, key=lambda problem: problem.row)
