"""The status graph. The app's `orderStatus.js` holds the same moves."""

from jualan.orders.models import OrderStatus

ALLOWED_MOVES: dict[OrderStatus, tuple[OrderStatus, ...]] = {
    "new": ("pending", "cancelled"),
    "pending": ("in_transit", "cancelled"),
    "in_transit": ("completed", "returned", "cancelled"),
    "completed": ("returned",),
    "returned": (),
    "cancelled": (),
}
FORWARD_STATUSES: tuple[OrderStatus, ...] = ("new", "pending", "in_transit", "completed")
# These count as no revenue and hold no stock.
VOID_STATUSES: tuple[OrderStatus, ...] = ("returned", "cancelled")
LINE_EDITABLE_STATUSES: tuple[OrderStatus, ...] = ("new", "pending")


def is_move_allowed(from_status: OrderStatus, to_status: OrderStatus) -> bool:
    return to_status in ALLOWED_MOVES[from_status]


def follow_channel_status(current: OrderStatus, channel_status: OrderStatus) -> OrderStatus:
    """Return the status after a channel reports `channel_status`. It never goes back."""
    if current in VOID_STATUSES:
        return current
    if channel_status in VOID_STATUSES:
        return "returned" if current == "completed" else channel_status
    return max(current, channel_status, key=FORWARD_STATUSES.index)
