"""Parses Jualan's own order format, which a website posts with the business key."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AwareDatetime, BeforeValidator, Field, Strict, ValidationError, field_validator

from jualan.errors import InvalidFieldError
from jualan.money import CURRENCY_BY_COUNTRY, Amount, Country
from jualan.orders.channel_import import ChannelLine, ChannelOrder
from jualan.orders.models import OrderStatus, PaymentMethod
from jualan.orders.schemas import MAX_LINE_COUNT, LineName, OrderContact, OrderPricing, Quantity
from jualan.orders.totals import calculate_totals
from jualan.schemas import Code, OptionalCode, OptionalName, Schema
from jualan.shipments.schemas import ShipmentWrite
from jualan.website import shopify, woocommerce
from jualan.website.payloads import (
    MIN_YEAR,
    NormalizedTime,
    ParsedOrder,
    PayloadError,
    convert_to_text,
    decode_json,
    require_currency,
    validate_payload,
)

RESERVED_REF_PREFIXES = (woocommerce.REF_PREFIX, shopify.REF_PREFIX)
# Stands in for a missing `updatedAt`, so that any later update is applied.
EARLIEST_TIME = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)

# Strict, so that a price sent in ringgit (25.00) is refused instead of read as 25 sen.
MinorUnits = Annotated[Amount, Strict()]
Time = Annotated[AwareDatetime, NormalizedTime]


class WebsiteOrderItem(Schema):
    sku: Annotated[OptionalName, BeforeValidator(convert_to_text)] = None
    name: LineName
    unit_price: MinorUnits
    qty: Quantity


class WebsiteOrderReference(Schema):
    external_ref: Annotated[Code, BeforeValidator(convert_to_text)]

    @field_validator("external_ref")
    @classmethod
    def refuse_reserved_prefix(cls, external_ref: str) -> str:
        if external_ref.startswith(RESERVED_REF_PREFIXES):
            raise ValueError(f"must not start with {' or '.join(RESERVED_REF_PREFIXES)}")
        return external_ref


class WebsiteOrder(WebsiteOrderReference, OrderContact):
    country: Country
    items: list[WebsiteOrderItem] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    discount: MinorUnits = 0
    shipping_fee: MinorUnits = 0
    total: MinorUnits | None = Field(None, description="Defaults to the calculated total.")
    currency: OptionalCode = Field(None, description="Defaults to the currency of `country`.")
    status: OrderStatus = "new"
    payment_method: PaymentMethod | None = Field(None, description="Null for an unpaid order.")
    shipment: ShipmentWrite | None = None
    created_at: Time | None = None
    updated_at: Time | None = Field(None, description="Required to change an existing order.")


def build_request_schema() -> Any:
    """Return the JSON Schema of `WebsiteOrder` with its references inlined, for OpenAPI."""
    schema = WebsiteOrder.model_json_schema(ref_template="{model}")
    definitions = schema.pop("$defs")

    def inline_references(node: Any) -> Any:
        if isinstance(node, list):
            return [inline_references(child) for child in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"]])
        return {key: inline_references(child) for key, child in node.items()}

    return inline_references(schema)


def get_total(order: WebsiteOrder, lines: list[ChannelLine]) -> int:
    if order.total is not None:
        return order.total
    pricing = OrderPricing(
        country=order.country,
        items=list(lines),
        discount=order.discount,
        shipping_fee=order.shipping_fee,
    )
    try:
        return calculate_totals(pricing).total
    except InvalidFieldError as error:
        raise PayloadError(
            "invalid_order", error.message, external_ref=order.external_ref, fields=error.fields
        ) from error


def find_external_ref(payload: Any) -> str | None:
    try:
        return WebsiteOrderReference.model_validate(payload).external_ref
    except ValidationError:
        return None


def parse_order(body: bytes, received_at: datetime) -> ParsedOrder:
    payload = decode_json(body)
    order = validate_payload(WebsiteOrder, payload, find_external_ref(payload))
    lines = [
        ChannelLine(
            name_snapshot=item.name,
            channel_item_ref=item.sku,
            unit_price=item.unit_price,
            qty=item.qty,
        )
        for item in order.items
    ]
    currency_code = order.currency or CURRENCY_BY_COUNTRY[order.country]
    channel_order = ChannelOrder(
        source="website",
        external_ref=order.external_ref,
        country=order.country,
        currency=require_currency(currency_code, order.external_ref),
        status=order.status,
        created_at=order.created_at or received_at,
        updated_at=order.updated_at or EARLIEST_TIME,
        lines=lines,
        discount=order.discount,
        shipping_fee=order.shipping_fee,
        total=get_total(order, lines),
        contact=OrderContact.model_validate(order.model_dump()),
        payment_method=order.payment_method,
        shipment=order.shipment,
    )
    # Without `updatedAt`, a repeat cannot be told from a stale copy.
    return ParsedOrder(channel_order, can_update=order.updated_at is not None)
