"""Translates what Shopee reports about an order into a `ChannelOrder`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import cast

from pydantic import BaseModel

from jualan.money import COUNTRY_BY_CURRENCY, Currency
from jualan.orders.channel_import import ChannelLine, ChannelOrder
from jualan.orders.models import OrderFlag, OrderStatus
from jualan.orders.schemas import MAX_LINE_NAME_LENGTH, OrderContact
from jualan.orders.totals import calculate_subtotal
from jualan.schemas import MAX_CODE_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH
from jualan.shipments.schemas import ShipmentWrite
from jualan.shipments.timeline import Timeline
from jualan.shopee.listings import format_listing_id
from jualan.shopee.models import ShopeeReturn
from jualan.shopee.payloads import Escrow, OrderDetail
from jualan.shopee.tracking import get_courier_code, is_parcel_lost

# Any other status maps to `new`, which leaves an existing order's status unchanged.
STATUS_BY_ORDER_STATUS: dict[str, OrderStatus] = {
    "PROCESSED": "pending",
    "RETRY_SHIP": "pending",
    "SHIPPED": "in_transit",
    "TO_CONFIRM_RECEIVE": "in_transit",
    "TO_RETURN": "in_transit",
    "COMPLETED": "completed",
    "CANCELLED": "cancelled",
}
OPEN_RETURN_STATUSES = {"REQUESTED", "PROCESSING", "JUDGING", "SELLER_DISPUTE"}


class Checkout(BaseModel):
    """The amounts that only Shopee's escrow call reports."""

    total: int | None = None
    discount: int = 0
    shipping_fee: int = 0
    # By listing id. The order detail prices a bundle-deal line at 0.
    bundle_unit_prices: dict[str, int] = {}


@dataclass
class OrderReport:
    detail: OrderDetail
    checkout: Checkout | None = None
    tracking_number: str = ""
    timeline: Timeline | None = None


def build_checkout(escrow: Escrow) -> Checkout:
    payment = escrow.buyer_payment_info
    reductions = (payment.seller_voucher, payment.shopee_voucher, payment.shopee_coins_redeemed)
    return Checkout(
        total=payment.buyer_total_amount,
        discount=sum(map(abs, reductions)),
        shipping_fee=payment.shipping_fee,
        # The remainder of the division becomes part of the order's channel adjustment.
        bundle_unit_prices={
            format_listing_id(line.item_id, line.model_id): (
                line.discounted_price // line.quantity_purchased
            )
            for line in escrow.order_income.items
            if line.activity_type == "bundle_deal"
        },
    )


def is_abandoned(detail: OrderDetail) -> bool:
    """Return True for a checkout that awaits payment or was cancelled without one."""
    was_never_paid = not detail.cod and detail.pay_time is None
    return detail.order_status == "UNPAID" or (
        detail.order_status == "CANCELLED" and was_never_paid
    )


def drop_masked_text(text: str, max_length: int) -> str | None:
    return None if "*" in text else text[:max_length] or None


def build_contact(detail: OrderDetail) -> OrderContact:
    recipient = detail.recipient_address
    return OrderContact(
        customer_name=drop_masked_text(recipient.name, MAX_NAME_LENGTH),
        customer_phone=drop_masked_text(recipient.phone, MAX_CODE_LENGTH),
        address=drop_masked_text(recipient.full_address, MAX_LONG_TEXT_LENGTH),
        notes=detail.message_to_seller[:MAX_LONG_TEXT_LENGTH],
    )


def build_lines(detail: OrderDetail, checkout: Checkout) -> list[ChannelLine]:
    """Return the lines less cancelled units. An order with no units left keeps all its lines."""
    has_remaining_units = any(
        line.model_quantity_purchased > line.cancelled_qty for line in detail.item_list
    )
    lines = []
    for line in detail.item_list:
        listing_id = format_listing_id(line.item_id, line.model_id)
        cancelled_quantity = line.cancelled_qty if has_remaining_units else 0
        quantity = line.model_quantity_purchased - cancelled_quantity
        unit_price = line.model_discounted_price or checkout.bundle_unit_prices.get(listing_id, 0)
        if quantity > 0:
            lines.append(
                ChannelLine(
                    channel_item_ref=listing_id,
                    name_snapshot=line.item_name[:MAX_LINE_NAME_LENGTH],
                    variation_label=line.model_name[:MAX_NAME_LENGTH] if line.model_id else None,
                    unit_price=unit_price,
                    qty=quantity,
                )
            )
    return lines


def covers_whole_order(
    accepted_returns: Sequence[ShopeeReturn], lines: Sequence[ChannelLine], goods_amount: int
) -> bool:
    """Return True if every unit came back or was refunded in full."""
    unit_count = sum(request.unit_count for request in accepted_returns)
    refund_amount = sum(request.refund_amount for request in accepted_returns)
    has_refund_only = any(request.is_refund_only for request in accepted_returns)
    return unit_count >= sum(line.qty for line in lines) and (
        not has_refund_only or refund_amount >= goods_amount
    )


def get_flag(detail: OrderDetail, returns: Sequence[ShopeeReturn]) -> OrderFlag | None:
    if detail.order_status == "IN_CANCEL":
        return "cancel_requested"
    has_open_return = any(request.status in OPEN_RETURN_STATUSES for request in returns)
    if has_open_return or (detail.order_status == "TO_RETURN" and not returns):
        return "return_requested"
    return None


def build_channel_order(
    report: OrderReport, returns: Sequence[ShopeeReturn], connected_at: datetime
) -> ChannelOrder:
    detail, checkout = report.detail, report.checkout or Checkout()
    currency = cast(Currency, detail.currency)
    lines = build_lines(detail, checkout)
    goods_amount = max(calculate_subtotal(lines) - checkout.discount, 0)
    totals = (detail.total_amount, checkout.total, goods_amount + checkout.shipping_fee)
    total = next(amount for amount in totals if amount is not None)

    status = STATUS_BY_ORDER_STATUS.get(detail.order_status, "new")
    accepted_returns = [request for request in returns if request.status == "ACCEPTED"]
    has_refund_only = any(request.is_refund_only for request in accepted_returns)
    if accepted_returns and covers_whole_order(accepted_returns, lines, min(goods_amount, total)):
        status = "returned"
    # Shopee collects cash on delivery itself, so that money never reaches the seller's drawer.
    is_paid = not detail.cod or detail.pay_time is not None or detail.order_status == "COMPLETED"

    return ChannelOrder(
        source="shopee",
        external_ref=detail.order_sn,
        country=COUNTRY_BY_CURRENCY[currency],
        currency=currency,
        created_at=detail.create_time,
        updated_at=detail.update_time,
        is_history_import=detail.create_time < connected_at,
        status=status,
        flag=None if status in ("returned", "cancelled") else get_flag(detail, returns),
        should_restore_stock=not (has_refund_only or is_parcel_lost(detail)),
        lines=lines,
        discount=checkout.discount,
        shipping_fee=checkout.shipping_fee,
        total=total,
        payment_method="online" if is_paid else None,
        paid_at=detail.pay_time,
        ship_by_at=detail.ship_by_date,
        contact=build_contact(detail),
        fallback_customer_name=drop_masked_text(detail.buyer_username, MAX_NAME_LENGTH),
        shipment=(
            ShipmentWrite(courier=get_courier_code(detail), tracking_number=report.tracking_number)
            if report.tracking_number
            else None
        ),
    )
