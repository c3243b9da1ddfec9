"""Order arithmetic. The app's `calculateTotals` gives the same results."""

from collections.abc import Iterable
from dataclasses import dataclass

from jualan.errors import InvalidFieldError
from jualan.money import MAX_AMOUNT
from jualan.orders.schemas import OrderItemWrite, OrderPricing


@dataclass(frozen=True)
class Totals:
    subtotal: int
    discount: int
    shipping_fee: int
    total: int
    rounding_amount: int = 0
    channel_adjustment_amount: int = 0


def calculate_subtotal(items: Iterable[OrderItemWrite]) -> int:
    return sum(item.unit_price * item.qty for item in items)


def round_to_five_sen(amount: int) -> int:
    return (amount + 2) // 5 * 5


def calculate_totals(pricing: OrderPricing, *, is_cash_rounded: bool = False) -> Totals:
    subtotal = calculate_subtotal(pricing.items)
    if pricing.discount > subtotal:
        raise InvalidFieldError("discount", f"must not exceed the subtotal of {subtotal}")
    if subtotal + pricing.shipping_fee > MAX_AMOUNT:
        raise InvalidFieldError("items", f"subtotal plus shippingFee must not exceed {MAX_AMOUNT}")
    exact_total = subtotal - pricing.discount + pricing.shipping_fee
    total = round_to_five_sen(exact_total) if is_cash_rounded else exact_total
    return Totals(subtotal, pricing.discount, pricing.shipping_fee, total, total - exact_total)


def reconcile_channel_totals(pricing: OrderPricing, channel_total: int) -> Totals:
    """Keep the channel's own total; whatever the lines do not explain becomes an adjustment."""
    subtotal = calculate_subtotal(pricing.items)
    discount = min(pricing.discount, subtotal)
    adjustment = channel_total - (subtotal - discount + pricing.shipping_fee)
    return Totals(
        subtotal,
        discount,
        pricing.shipping_fee,
        channel_total,
        channel_adjustment_amount=adjustment,
    )
