"""Currencies and amounts. Every amount is an integer in minor units."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Literal

from pydantic import Field

Country = Literal["MY", "SG", "BN"]
Currency = Literal["MYR", "SGD", "BND"]

CURRENCY_BY_COUNTRY: dict[Country, Currency] = {"MY": "MYR", "SG": "SGD", "BN": "BND"}
COUNTRY_BY_CURRENCY = {currency: country for country, currency in CURRENCY_BY_COUNTRY.items()}

MAX_AMOUNT = 9_999_999_999
Amount = Annotated[int, Field(ge=0, le=MAX_AMOUNT)]


def convert_to_minor_units(major_units: Decimal) -> int:
    return int((major_units * 100).to_integral_value(ROUND_HALF_UP))


def calculate_average(total: int, count: int) -> int:
    """Return `total / count` rounded half up, or 0 when `count` is 0."""
    return (2 * total + count) // (2 * count) if count else 0
