"""Parses the order object that Shopify's `orders/*` webhooks carry."""

import re
from decimal import Decimal

from pydantic import BaseModel, Field

from jualan.money import convert_to_minor_units
from jualan.orders.channel_import import ChannelOrder
from jualan.orders.models import OrderStatus
from jualan.orders.schemas import MAX_LINE_COUNT, MAX_QUANTITY
from jualan.schemas import MAX_CODE_LENGTH
from jualan.shipments.schemas import ShipmentWrite
from jualan.website.payloads import (
    MajorUnits,
    OrderTotal,
    ParsedOrder,
    PlatformId,
    PlatformText,
    PlatformTime,
    build_contact,
    build_line,
    choose_country,
    convert_non_negative_amount,
    decode_json,
    is_deletion_notice,
    join_text,
    require_currency,
    require_lines,
    validate_payload,
)

REF_PREFIX = "shopify:"
PAID_STATUSES = ("paid", "partially_refunded", "refunded")
# `tracking_company` is free text. The first pattern that matches it gives the courier code.
COURIER_PATTERNS = {
    "jnt": r"j ?[&n] ?t\b",
    "ninja_van": r"ninja ?van",
    "spx_sg": r"(spx|shopee).*(sg|singapore)",
    "spx": r"spx|shopee",
    "dhl_ecommerce": r"dhl e-?commerce",
    "dhl_express": r"dhl",
    "pos_laju": r"pos ?laju|pos malaysia|malaysia post",
    "city_link": r"city.?link",
    "gdex": r"gd ?ex",
    "flash": r"flash",
    "skynet": r"skynet",
    "abx": r"abx|kex",
    "best": r"best",
    "singpost": r"sing(apore )?post",
    "pos_brunei": r"brunei",
}


class Address(BaseModel):
    name: PlatformText = ""
    phone: PlatformText = ""
    address1: PlatformText = ""
    address2: PlatformText = ""
    city: PlatformText = ""
    province: PlatformText = ""
    zip: PlatformText = ""
    country_code: PlatformText = ""

    def format_address(self) -> str:
        locality = join_text(" ", self.zip, self.city)
        return join_text(", ", self.address1, self.address2, locality, self.province)


class Customer(BaseModel):
    first_name: PlatformText = ""
    last_name: PlatformText = ""
    phone: PlatformText = ""


class LineItem(BaseModel):
    name: PlatformText = ""
    sku: PlatformText = ""
    quantity: int = Field(ge=0, le=MAX_QUANTITY)
    # Per unit, before discounts.
    price: MajorUnits


class ShippingLine(BaseModel):
    price: MajorUnits


class Fulfillment(BaseModel):
    status: PlatformText = ""
    shipment_status: PlatformText = ""
    tracking_company: PlatformText = ""
    tracking_number: PlatformText = ""


class ShopifyReference(BaseModel):
    id: PlatformId
    order_number: PlatformId


class ShopifyOrder(BaseModel):
    test: bool = False
    currency: PlatformText
    created_at: PlatformTime
    updated_at: PlatformTime
    cancelled_at: PlatformTime | None = None
    financial_status: PlatformText = ""
    fulfillment_status: PlatformText = ""
    note: PlatformText = ""
    phone: PlatformText = ""
    customer: Customer | None = None
    shipping_address: Address | None = None
    billing_address: Address | None = None
    line_items: list[LineItem] = Field(max_length=MAX_LINE_COUNT)
    shipping_lines: list[ShippingLine] = []
    fulfillments: list[Fulfillment] = []
    total_discounts: MajorUnits = Decimal(0)
    total_price: OrderTotal


def find_tracked_fulfillment(order: ShopifyOrder) -> Fulfillment | None:
    for fulfillment in reversed(order.fulfillments):
        if fulfillment.status == "success" and fulfillment.tracking_number:
            return fulfillment
    return None


def convert_fulfillment(fulfillment: Fulfillment) -> ShipmentWrite:
    company = fulfillment.tracking_company[:MAX_CODE_LENGTH].lower()
    couriers = (code for code, pattern in COURIER_PATTERNS.items() if re.search(pattern, company))
    return ShipmentWrite(
        courier=next(couriers, "other"),
        tracking_number=fulfillment.tracking_number[:MAX_CODE_LENGTH],
    )


def map_status(order: ShopifyOrder, fulfillment: Fulfillment | None) -> OrderStatus:
    is_fulfilled = order.fulfillment_status == "fulfilled"
    if order.cancelled_at or order.financial_status == "voided":
        return "cancelled"
    if order.financial_status == "refunded":
        return "returned" if is_fulfilled else "cancelled"
    if not is_fulfilled:
        return "new"
    is_in_transit = fulfillment is not None and fulfillment.shipment_status != "delivered"
    return "in_transit" if is_in_transit else "completed"


def parse_order(body: bytes) -> ParsedOrder | None:
    """Return the order, or None if the body reports no sale."""
    payload = decode_json(body)
    if is_deletion_notice(payload):
        return None
    reference = validate_payload(ShopifyReference, payload)
    # `id` is unique across shops; `order_number` is what the seller searches for.
    external_ref = f"{REF_PREFIX}{reference.id}:{reference.order_number}"
    order = validate_payload(ShopifyOrder, payload, external_ref)
    if order.test:
        return None

    currency = require_currency(order.currency, external_ref)
    lines = [
        build_line(item.name, item.sku, item.price, item.quantity)
        for item in order.line_items
        if item.quantity
    ]
    recipient = order.shipping_address or order.billing_address or Address()
    customer = order.customer or Customer()
    fulfillment = find_tracked_fulfillment(order)
    shipping_fee = sum((line.price for line in order.shipping_lines), Decimal(0))
    channel_order = ChannelOrder(
        source="website",
        external_ref=external_ref,
        country=choose_country(recipient.country_code, currency),
        currency=currency,
        status=map_status(order, fulfillment),
        created_at=order.created_at,
        updated_at=order.updated_at,
        lines=require_lines(lines, external_ref),
        discount=convert_non_negative_amount(order.total_discounts),
        shipping_fee=convert_non_negative_amount(shipping_fee),
        total=convert_to_minor_units(order.total_price),
        contact=build_contact(
            recipient.name or join_text(" ", customer.first_name, customer.last_name),
            recipient.phone or order.phone or customer.phone,
            recipient.format_address(),
            order.note,
        ),
        payment_method="online" if order.financial_status in PAID_STATUSES else None,
        shipment=convert_fulfillment(fulfillment) if fulfillment else None,
    )
    return ParsedOrder(channel_order)
