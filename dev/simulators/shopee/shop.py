"""A simulated shop and the life cycle of its orders."""

import secrets
import string
import time
from dataclasses import dataclass, field
from datetime import datetime, timedelta, timezone
from random import Random
from typing import Literal

from dev.simulators.shopee.catalogue import BUYERS, CARRIERS, LISTINGS, Buyer, Listing

HOUR = 3600
DAY = 24 * HOUR
LOCAL_TIME_ZONE = timezone(timedelta(hours=8))

OrderStatus = Literal[
    "UNPAID",
    "READY_TO_SHIP",
    "PROCESSED",
    "SHIPPED",
    "TO_CONFIRM_RECEIVE",
    "COMPLETED",
    "IN_CANCEL",
    "CANCELLED",
    "TO_RETURN",
]
FORWARD_STATUSES: tuple[OrderStatus, ...] = (
    "UNPAID",
    "READY_TO_SHIP",
    "PROCESSED",
    "SHIPPED",
    "TO_CONFIRM_RECEIVE",
    "COMPLETED",
)
# The package status, event status and event description that an order status brings.
LOGISTICS_BY_STATUS = {
    "PROCESSED": ("LOGISTICS_REQUEST_CREATED", "ORDER_CREATED", "Sender is preparing the parcel"),
    "SHIPPED": ("LOGISTICS_PICKUP_DONE", "PICKED_UP", "Parcel has been picked up by the courier"),
    "TO_CONFIRM_RECEIVE": ("LOGISTICS_DELIVERY_DONE", "DELIVERED", "Parcel has been delivered"),
}


def get_timestamp() -> int:
    return int(time.time())


@dataclass
class Line:
    listing: Listing
    quantity: int
    # The bundle-deal price of the whole line, or None outside a bundle.
    bundle_total: int | None = None

    @property
    def total(self) -> int:
        return self.bundle_total or self.listing.price * self.quantity


@dataclass
class Order:
    order_sn: str
    buyer: Buyer
    lines: list[Line]
    carrier: tuple[str, str]
    create_time: int
    update_time: int
    status: OrderStatus = "UNPAID"
    currency: str = "MYR"
    is_cod: bool = False
    is_masked: bool = False
    voucher: int = 0
    pay_time: int | None = None
    tracking_number: str = ""
    logistics_status: str = "LOGISTICS_NOT_START"
    events: list[dict[str, str | int]] = field(default_factory=list)

    @property
    def subtotal(self) -> int:
        return sum(line.total for line in self.lines)

    @property
    def total(self) -> int:
        return self.subtotal - self.voucher + self.buyer.shipping_fee

    def add_event(self, event_status: str, description: str, at: int) -> None:
        event = {"update_time": at, "description": description, "logistics_status": event_status}
        self.events.append(event)

    def set_status(self, status: OrderStatus, at: int) -> None:
        self.status, self.update_time = status, at
        if status == ("TO_CONFIRM_RECEIVE" if self.is_cod else "READY_TO_SHIP"):
            self.pay_time = self.pay_time or at
        if status in LOGISTICS_BY_STATUS:
            self.logistics_status, event_status, description = LOGISTICS_BY_STATUS[status]
            self.add_event(event_status, description, at)
            serial_number = f"{secrets.randbelow(10**10):010}"
            self.tracking_number = self.tracking_number or self.carrier[1] + serial_number

    def advance_status(self, at: int) -> None:
        """Move one step forward. An order outside the forward sequence stays unchanged."""
        if self.status in FORWARD_STATUSES[:-1]:
            self.set_status(FORWARD_STATUSES[FORWARD_STATUSES.index(self.status) + 1], at)


@dataclass
class ReturnRequest:
    order: Order
    status: str
    is_refund_only: bool
    unit_count: int
    refund_amount: int
    update_time: int


@dataclass
class Failure:
    path: str
    kind: str
    remaining_count: int


@dataclass
class Shop:
    id: int
    push_url: str
    orders: dict[str, Order] = field(default_factory=dict)
    returns: dict[str, ReturnRequest] = field(default_factory=dict)
    listings: list[Listing] = field(default_factory=lambda: list(LISTINGS))
    # The expiry time of each access token.
    access_tokens: dict[str, int] = field(default_factory=dict)
    refresh_token: str = ""
    is_revoked: bool = False
    failures: list[Failure] = field(default_factory=list)

    def get_stock(self, listing: Listing) -> int:
        sold_count = sum(
            line.quantity
            for order in self.orders.values()
            for line in order.lines
            if line.listing == listing and order.status != "CANCELLED"
        )
        return max(listing.opening_stock - sold_count, 0)

    def place_order(self, lines: list[Line], at: int) -> Order:
        date_prefix = datetime.fromtimestamp(at, LOCAL_TIME_ZONE).strftime("%y%m%d")
        index = len(self.orders)
        suffix = "".join(secrets.choice(string.ascii_uppercase + string.digits) for _ in range(5))
        buyer, carrier = BUYERS[index % len(BUYERS)], CARRIERS[index % len(CARRIERS)]
        order = Order(f"{date_prefix}{index:03}{suffix}", buyer, lines, carrier, at, at)
        self.orders[order.order_sn] = order
        return order

    def add_history(self) -> None:
        """Add 30 days of orders, with the same lines and statuses in every shop."""
        random, now = Random(1), get_timestamp()
        for index, age in enumerate(range(29 * DAY, HOUR, -17 * HOUR)):
            listings = random.sample(LISTINGS, random.choice((1, 1, 2, 3)))
            lines = [Line(listing, random.choice((1, 1, 2))) for listing in listings]
            order = self.place_order(lines, now - age)
            order.is_cod = index % 5 == 0
            order.is_masked = index % 3 == 0
            order.voucher = 300 if index % 4 == 0 else 0
            order.advance_status(order.create_time + 60)
            if index % 13 == 6:
                order.set_status("CANCELLED", order.create_time + HOUR)
            for delay in (20 * HOUR, 40 * HOUR, 4 * DAY, 5 * DAY):
                if delay < age:
                    order.advance_status(order.create_time + delay)
