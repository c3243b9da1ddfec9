"""Amounts and quantities as spreadsheets write them, parsed without floats."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

from jualan.imports.problems import InvalidCellError
from jualan.money import MAX_AMOUNT, Currency, convert_to_minor_units

MAX_NUMBER_LENGTH = 40
# A spreadsheet formula can save 19.9 as 19.899999999999999.
FLOAT_TOLERANCE = Decimal("0.000001")
CURRENCY_BY_SYMBOL: dict[str, Currency] = {
    "RM": "MYR",
    "MYR": "MYR",
    "S$": "SGD",
    "SGD": "SGD",
    "B$": "BND",
    "BND": "BND",
}
CURRENCY_SYMBOL = re.compile("|".join(map(re.escape, CURRENCY_BY_SYMBOL)))
ACCOUNTING_NEGATIVE = re.compile(r"\((.+)\)|(.+)-")
NUMBER_PATTERNS = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?", re.ASCII),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?", re.ASCII),
}


def split_currency(text: str) -> tuple[str, Currency | None]:
    """Return `text` without a leading or trailing currency symbol, and the symbol's currency.

    A bare `$` names no currency.
    """
    text = unicodedata.normalize("NFKC", text).upper()
    match = CURRENCY_SYMBOL.search(text)
    if match and (match.start() == 0 or match.end() == len(text)):
        return text.replace(match[0], "", 1).strip(), CURRENCY_BY_SYMBOL[match[0]]
    return text.removeprefix("$").strip(), None


def list_interpretations(text: str) -> dict[str, Decimal]:
    """Return the value of `text` under each decimal separator with which it is well formed."""
    if len(text) > MAX_NUMBER_LENGTH:
        return {}
    text = unicodedata.normalize("NFKC", text).replace("−", "-").replace("’", "'")
    if match := ACCOUNTING_NEGATIVE.fullmatch(text):
        text = f"-{match[1] or match[2]}"
    sign = "-" if text.startswith("-") else ""
    unsigned_text = text[1:] if text.startswith(("-", "+")) else text
    values = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        match = pattern.fullmatch(unsigned_text)
        if match and (match[1] or match[2]):
            integer_digits = "".join(filter(str.isdigit, match[1]))
            values[separator] = Decimal(f"{sign}{integer_digits or 0}.{match[2] or 0}")
    return values


def find_decimal_separators(texts: Iterable[str]) -> set[str]:
    """Return the decimal separators that the unambiguous numbers among `texts` prove."""
    interpretations = (list_interpretations(split_currency(text)[0]) for text in set(texts))
    return {separator for values in interpretations if len(values) == 1 for separator in values}


def parse_number(text: str, decimal_separator: str | None) -> Decimal:
    """Parse `text`. Only a form such as `1,250` or `1.250` needs `decimal_separator`."""
    values = list_interpretations(text)
    if not values:
        raise InvalidCellError("invalid_number")
    if len(set(values.values())) == 1:
        return next(iter(values.values()))
    if decimal_separator is None:
        raise InvalidCellError("ambiguous_number")
    return values[decimal_separator]


def parse_amount(text: str, decimal_separator: str | None) -> tuple[int, Currency | None]:
    number_text, currency = split_currency(text)
    major_units = parse_number(number_text, decimal_separator)
    amount = convert_to_minor_units(major_units)
    if major_units < 0 or amount > MAX_AMOUNT:
        raise InvalidCellError("number_out_of_range", min=0, max=MAX_AMOUNT // 100)
    if abs(major_units - Decimal(amount) / 100) > FLOAT_TOLERANCE:
        raise InvalidCellError("too_many_decimals")
    return amount, currency
