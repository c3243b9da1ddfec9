"""CSV as a spreadsheet reads it. A leading apostrophe keeps a cell as text."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from io import StringIO
from itertools import chain

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
MONTH_PATTERN = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
# Formulas, numbers, dates and booleans. Leading apostrophes match too, so escaping is reversible.
CONVERTIBLE_TEXT = re.compile(
    r"'*(?:[=+\-@#＝＋－＠].*"
    r"|[(.$]?\d[\d\s.,:/%()e+\-]*"
    rf"|{MONTH_PATTERN}[ /\-]?\d+|\d+[ /\-]?{MONTH_PATTERN}(?:[ /\-]?\d+)?"
    r"|true|false)",
    re.IGNORECASE | re.DOTALL,
)
# Excel shows 12 digits or more in scientific notation.
LOSSLESS_INTEGER = re.compile(r"[1-9][0-9]{0,10}")

Cell = str | int | Decimal | None


def escape_text(text: str | None) -> str | None:
    if text and CONVERTIBLE_TEXT.fullmatch(text) and not LOSSLESS_INTEGER.fullmatch(text):
        return f"'{text}"
    return text


def unescape_text(text: str) -> str:
    """Reverse `escape_text`. Shopify and WooCommerce escape their exports the same way."""
    return text[1:] if text.startswith("'") and CONVERTIBLE_TEXT.fullmatch(text) else text


def convert_to_major_units(amount: int | None) -> Decimal | None:
    return None if amount is None else Decimal(amount).scaleb(-2)


def encode_csv(header: Sequence[str], pages: Iterable[Iterable[Sequence[Cell]]]) -> Iterator[bytes]:
    """Yield one chunk per page of rows. The caller applies `escape_text` to users' text."""
    yield BYTE_ORDER_MARK.encode()
    for rows in chain([[header]], pages):
        output = StringIO()
        csv.writer(output).writerows(rows)
        yield output.getvalue().encode()
