"""What the parsers of the three payload formats share."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, ValidationError

from jualan.money import (
    COUNTRY_BY_CURRENCY,
    CURRENCY_BY_COUNTRY,
    MAX_AMOUNT,
    Country,
    Currency,
    convert_to_minor_units,
)
from jualan.orders.channel_import import ChannelLine, ChannelOrder
from jualan.orders.schemas import MAX_LINE_NAME_LENGTH, OrderContact
from jualan.schemas import MAX_CODE_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH
from jualan.text import clean_text
from jualan.website.models import DeliveryFailureReason

MAX_REPORTED_FIELD_COUNT = 10
MIN_YEAR, MAX_YEAR = 2000, 2100
MAX_MAJOR_UNITS = MAX_AMOUNT // 100

Model = TypeVar("Model", bound=BaseModel)


class PayloadError(Exception):
    """A body that cannot become an order. `detail` holds no customer data."""

    def __init__(
        self,
        reason: DeliveryFailureReason,
        detail: str,
        *,
        external_ref: str | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.reason = reason
        self.detail = detail
        self.external_ref = external_ref
        self.fields = fields or {"body": detail}


@dataclass(frozen=True)
class ParsedOrder:
    """An order whose lines carry their SKU in `channel_item_ref` and no product yet."""

    order: ChannelOrder
    can_create: bool = True
    can_update: bool = True


def convert_to_text(value: Any) -> Any:
    if value is None:
        return ""
    return clean_text(str(value)) if isinstance(value, str | int) else value


def normalize_time(time: datetime) -> datetime:
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return time.astimezone(UTC) if time.tzinfo else time.replace(tzinfo=UTC)


# Platforms send null and "" interchangeably.
PlatformText = Annotated[str, BeforeValidator(convert_to_text)]
PlatformId = Annotated[int, Field(ge=0, lt=2**64)]
MajorUnits = Annotated[Decimal, Field(ge=-MAX_MAJOR_UNITS, le=MAX_MAJOR_UNITS)]
OrderTotal = Annotated[Decimal, Field(ge=0, le=MAX_MAJOR_UNITS)]
NormalizedTime = AfterValidator(normalize_time)
# A time without an offset is UTC.
PlatformTime = Annotated[datetime, NormalizedTime]


def decode_json(body: bytes) -> Any:
    try:
        return json.loads(body, parse_float=Decimal)
    except (ValueError, ArithmeticError, RecursionError) as error:
        raise PayloadError("invalid_json", "The body is not valid JSON.") from error


def validate_payload(model: type[Model], payload: Any, external_ref: str | None = None) -> Model:
    """`external_ref` names the order in a failure, so that a corrected delivery replaces it."""
    try:
        return model.model_validate(payload)
    except ValidationError as error:
        fields = {
            ".".join(map(str, detail["loc"])) or "body": detail["msg"]
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        message = "; ".join(f"{field_name}: {reason}" for field_name, reason in fields.items())
        raise PayloadError(
            "invalid_order", message, external_ref=external_ref, fields=fields
        ) from error


def is_deletion_notice(payload: Any) -> bool:
    return isinstance(payload, dict) and payload.keys() == {"id"}


def require_currency(code: str, external_ref: str) -> Currency:
    for currency in COUNTRY_BY_CURRENCY:
        if currency == code.upper():
            return currency
    raise PayloadError(
        "unsupported_currency",
        code[:MAX_CODE_LENGTH],
        external_ref=external_ref,
        fields={"currency": "must be MYR, SGD or BND"},
    )


def require_lines(lines: list[ChannelLine], external_ref: str) -> list[ChannelLine]:
    if not lines:
        raise PayloadError("no_items", "line_items has no quantity.", external_ref=external_ref)
    return lines


def choose_country(address_country: str, currency: Currency) -> Country:
    """Return the address's country if Jualan supports it, and otherwise the currency's."""
    countries = (country for country in CURRENCY_BY_COUNTRY if country == address_country)
    return next(countries, COUNTRY_BY_CURRENCY[currency])


def convert_non_negative_amount(major_units: Decimal) -> int:
    """Return minor units. A negative amount becomes 0 and so ends up in the channel adjustment."""
    return min(max(convert_to_minor_units(major_units), 0), MAX_AMOUNT)


def build_line(name: str, sku: str, unit_price: Decimal, quantity: int) -> ChannelLine:
    return ChannelLine(
        name_snapshot=(clean_text(name) or sku or "-")[:MAX_LINE_NAME_LENGTH],
        channel_item_ref=sku[:MAX_LINE_NAME_LENGTH] or None,
        unit_price=convert_non_negative_amount(unit_price),
        qty=quantity,
    )


def join_text(separator: str, *parts: str) -> str:
    return separator.join(filter(None, parts))


def build_contact(name: str, phone: str, address: str, notes: str) -> OrderContact:
    """Truncate long text, because the buyer who typed it cannot be asked to shorten it."""
    return OrderContact(
        customer_name=name[:MAX_NAME_LENGTH],
        customer_phone=phone[:MAX_CODE_LENGTH],
        address=address[:MAX_LONG_TEXT_LENGTH],
        notes=notes[:MAX_LONG_TEXT_LENGTH],
    )
