"""Parses the REST v3 order object that WooCommerce's order webhooks carry."""

import html
import re
from decimal import Decimal

from pydantic import BaseModel, Field

from jualan.money import convert_to_minor_units
from jualan.orders.channel_import import ChannelLine, ChannelOrder
from jualan.orders.models import OrderStatus, PaymentMethod
from jualan.orders.schemas import MAX_LINE_COUNT, MAX_QUANTITY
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

REF_PREFIX = "woocommerce:"
PING_BODY = re.compile(rb"webhook_id=\d+")
SITE_HOST = re.compile(r"https?://(?:www\.)?([a-z0-9.-]{1,253})")
ABANDONED_STATUSES = ("pending", "failed", "checkout-draft", "auto-draft", "draft")
# Cash on delivery, bank transfer and cheque: an order is a sale before it is paid.
OFFLINE_PAYMENT_METHODS = ("cod", "bacs", "cheque")
MALAYSIAN_STATE_NAMES = {
    "JHR": "Johor",
    "KDH": "Kedah",
    "KTN": "Kelantan",
    "KUL": "Kuala Lumpur",
    "LBN": "Labuan",
    "MLK": "Melaka",
    "NSN": "Negeri Sembilan",
    "PHG": "Pahang",
    "PJY": "Putrajaya",
    "PLS": "Perlis",
    "PNG": "Pulau Pinang",
    "PRK": "Perak",
    "SBH": "Sabah",
    "SGR": "Selangor",
    "SWK": "Sarawak",
    "TRG": "Terengganu",
}


class Address(BaseModel):
    first_name: PlatformText = ""
    last_name: PlatformText = ""
    address_1: PlatformText = ""
    address_2: PlatformText = ""
    city: PlatformText = ""
    state: PlatformText = ""
    postcode: PlatformText = ""
    country: PlatformText = ""
    phone: PlatformText = ""

    def format_name(self) -> str:
        return join_text(" ", self.first_name, self.last_name)

    def format_address(self) -> str:
        locality = join_text(" ", self.postcode, self.city)
        state = MALAYSIAN_STATE_NAMES.get(self.state, self.state)
        return join_text(", ", self.address_1, self.address_2, locality, state)


class LineItem(BaseModel):
    name: PlatformText = ""
    sku: PlatformText = ""
    quantity: Decimal = Field(ge=0, le=MAX_QUANTITY)
    # The line total before coupons. `price` is already net of them.
    subtotal: MajorUnits


class WooCommerceReference(BaseModel):
    id: PlatformId


class WooCommerceOrder(BaseModel):
    status: PlatformText
    currency: PlatformText
    date_created_gmt: PlatformTime
    date_modified_gmt: PlatformTime | None = None
    date_paid_gmt: PlatformTime | None = None
    date_completed_gmt: PlatformTime | None = None
    payment_method: PlatformText = ""
    customer_note: PlatformText = ""
    billing: Address = Address()
    shipping: Address = Address()
    line_items: list[LineItem] = Field(max_length=MAX_LINE_COUNT)
    discount_total: MajorUnits = Decimal(0)
    shipping_total: MajorUnits = Decimal(0)
    total: OrderTotal


def is_ping(body: bytes) -> bool:
    return PING_BODY.fullmatch(body) is not None


def get_site_host(site_url: str) -> str:
    match = SITE_HOST.match(site_url.lower())
    return match[1] if match else ""


def convert_line(item: LineItem) -> ChannelLine:
    name = html.unescape(item.name)
    if item.quantity != int(item.quantity):
        # Quantities and stock are integers, so this becomes one unit that matches no product.
        return build_line(f"{name} × {item.quantity}", "", item.subtotal, 1)
    return build_line(name, item.sku, item.subtotal / item.quantity, int(item.quantity))


def map_status(order: WooCommerceOrder) -> OrderStatus:
    match order.status:
        case "completed":
            return "completed"
        case "refunded" if order.date_completed_gmt:
            return "returned"
        case "cancelled" | "refunded" | "trash":
            return "cancelled"
        case _:
            # Includes statuses added by plugins: `new` never moves an existing order back.
            return "new"


def map_payment_method(order: WooCommerceOrder) -> PaymentMethod | None:
    if order.payment_method == "cod":
        return "cash" if order.date_completed_gmt else None
    return "online" if order.date_paid_gmt else None


def parse_order(body: bytes, site_host: str) -> ParsedOrder | None:
    """Return the order, or None if the body reports no sale."""
    payload = decode_json(body)
    if is_deletion_notice(payload):
        return None
    reference = validate_payload(WooCommerceReference, payload)
    external_ref = REF_PREFIX + join_text(":", site_host, str(reference.id))
    order = validate_payload(WooCommerceOrder, payload, external_ref)
    if order.status in ABANDONED_STATUSES:
        return None

    currency = require_currency(order.currency, external_ref)
    lines = [convert_line(item) for item in order.line_items if item.quantity]
    recipient = order.shipping if order.shipping.address_1 else order.billing
    channel_order = ChannelOrder(
        source="website",
        external_ref=external_ref,
        country=choose_country(recipient.country, currency),
        currency=currency,
        status=map_status(order),
        created_at=order.date_created_gmt,
        updated_at=order.date_modified_gmt or order.date_created_gmt,
        lines=require_lines(lines, external_ref),
        discount=convert_non_negative_amount(order.discount_total),
        shipping_fee=convert_non_negative_amount(order.shipping_total),
        total=convert_to_minor_units(order.total),
        contact=build_contact(
            recipient.format_name() or order.billing.format_name(),
            recipient.phone or order.billing.phone,
            recipient.format_address(),
            order.customer_note,
        ),
        payment_method=map_payment_method(order),
        paid_at=order.date_paid_gmt,
    )
    # WooCommerce cancels an abandoned checkout by itself, which must not add an order.
    was_placed = order.date_paid_gmt is not None or order.payment_method in OFFLINE_PAYMENT_METHODS
    return ParsedOrder(channel_order, can_create=was_placed or channel_order.status != "cancelled")
