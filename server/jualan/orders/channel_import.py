"""The one way in for orders from Shopee and websites, however often each is delivered."""

from collections import Counter
from dataclasses import asdict, dataclass, field
from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import bindparam
from sqlmodel import col, select

from jualan.businesses.transaction import Actor, BusinessTransaction
from jualan.money import Country
from jualan.orders.creation import ChannelFacts, create_order
from jualan.orders.editing import replace_items
from jualan.orders.models import Order, OrderItem, PaymentMethod
from jualan.orders.payments import set_payment, set_tender
from jualan.orders.records import OrderRecord, count_quantities, load_order, track_order_update
from jualan.orders.schemas import OrderContact, OrderCreate, OrderItemWrite
from jualan.orders.status import change_status
from jualan.orders.totals import reconcile_channel_totals
from jualan.orders.transitions import VOID_STATUSES, follow_channel_status
from jualan.periods import clamp_client_time
from jualan.products.models import Variation
from jualan.products.stock import take_stock
from jualan.shipments.schemas import ShipmentWrite
from jualan.shipments.service import build_shipment, get_parcel_key, replace_shipment

CHANNEL_ACTOR = Actor("channel")
LINE_FIELDS = set(OrderItemWrite.model_fields) - {"id"}
SELECT_CHANNEL_ORDER_ID = select(Order.id).where(
    Order.business_id == bindparam("business_id"),
    Order.source == bindparam("source"),
    Order.external_ref == bindparam("external_ref"),
)


class ChannelLine(OrderItemWrite):
    id: UUID = Field(default_factory=uuid4)
    channel_item_ref: str | None = None


@dataclass(frozen=True, kw_only=True)
class ChannelOrder(ChannelFacts):
    source: Literal["shopee", "website"]
    country: Country
    created_at: datetime
    lines: list[ChannelLine]
    discount: int = 0
    shipping_fee: int = 0
    # A masked or missing detail is None, and never overwrites a stored one.
    contact: OrderContact = field(default_factory=OrderContact)
    # Used only while the order has no customer name, as with a masked buyer's username.
    fallback_customer_name: str | None = None
    # None while the order is unpaid, as with cash on delivery and bank transfer.
    payment_method: PaymentMethod | None = None
    shipment: ShipmentWrite | None = None
    should_restore_stock: bool = True


def build_order_request(order_id: UUID, channel_order: ChannelOrder) -> OrderCreate:
    return OrderCreate(
        id=order_id,
        source=channel_order.source,
        country=channel_order.country,
        created_at=channel_order.created_at,
        items=list(channel_order.lines),
        discount=channel_order.discount,
        shipping_fee=channel_order.shipping_fee,
        payment_method=channel_order.payment_method,
        shipment=channel_order.shipment,
        **dict(channel_order.contact),
    )


def find_channel_order_id(
    transaction: BusinessTransaction, source: str, external_ref: str
) -> UUID | None:
    key = {"business_id": transaction.business.id, "source": source, "external_ref": external_ref}
    return transaction.session.exec(SELECT_CHANNEL_ORDER_ID, params=key).first()


def import_channel_order(transaction: BusinessTransaction, channel_order: ChannelOrder) -> UUID:
    """Create or update the order and return its id. An update older than the last is ignored."""
    order_id = find_channel_order_id(transaction, channel_order.source, channel_order.external_ref)
    if order_id is None:
        return create_channel_order(transaction, channel_order)

    record = load_order(transaction, order_id)
    # An equal time is applied, because channels report times in whole seconds.
    last_updated_at = record.order.channel_updated_at
    if last_updated_at is None or channel_order.updated_at >= last_updated_at:
        record.order.channel_updated_at = channel_order.updated_at
        update_channel_order(transaction, record, channel_order)
    return order_id


def create_channel_order(transaction: BusinessTransaction, channel_order: ChannelOrder) -> UUID:
    request = build_order_request(uuid4(), channel_order)
    request.customer_name = request.customer_name or channel_order.fallback_customer_name
    create_order(transaction, request, channel_order)
    is_stock_lost = channel_order.status in VOID_STATUSES and not channel_order.should_restore_stock
    if is_stock_lost and not channel_order.is_history_import:
        # The stock must end the same as if the order's earlier statuses had been delivered.
        record = load_order(transaction, request.id)
        take_stock(transaction, request.id, count_quantities(record.items), record.order.created_at)
    return request.id


def find_changed_fields(order: Order, channel_order: ChannelOrder) -> dict[str, Any]:
    request = build_order_request(order.id, channel_order)
    values = asdict(reconcile_channel_totals(request, channel_order.total))
    values["ship_by_at"] = channel_order.ship_by_at or order.ship_by_at
    values["flag"] = None if order.status in VOID_STATUSES else channel_order.flag
    values["customer_name"] = order.customer_name or channel_order.fallback_customer_name
    for field_name, value in channel_order.contact.model_dump(exclude_none=True).items():
        # After a member has edited the order, the channel only fills in what is missing.
        if order.last_edit_id is None or getattr(order, field_name) is None:
            values[field_name] = value
    return {name: value for name, value in values.items() if value != getattr(order, name)}


def find_changed_lines(record: OrderRecord, channel_order: ChannelOrder) -> list[ChannelLine]:
    """Return the lines if they differ from the stored ones. A matched line keeps its product."""
    links = {
        item.channel_item_ref: item.model_dump(include={"product_id", "variation_id"})
        for item in record.items
        if item.channel_item_ref and item.product_id
    }
    lines = [
        line.model_copy(update=links.get(line.channel_item_ref or ""))
        for line in channel_order.lines
    ]
    stored_items = sorted(record.items, key=lambda item: item.position)
    stored_values = [item.model_dump(include=LINE_FIELDS) for item in stored_items]
    is_unchanged = stored_values == [line.model_dump(include=LINE_FIELDS) for line in lines]
    return [] if is_unchanged else lines


def has_new_parcel(record: OrderRecord, channel_order: ChannelOrder) -> bool:
    if channel_order.shipment is None:
        return False
    reported = build_shipment(record.order, channel_order.shipment, channel_order.updated_at)
    return record.shipment is None or get_parcel_key(record.shipment) != get_parcel_key(reported)


def update_channel_order(
    transaction: BusinessTransaction, record: OrderRecord, channel_order: ChannelOrder
) -> None:
    """Apply what differs. An unchanged order keeps its revision and raises no event."""
    order = record.order
    changed_fields = find_changed_fields(order, channel_order)
    changed_lines = find_changed_lines(record, channel_order)
    new_payment_method = None if order.paid_at else channel_order.payment_method
    is_parcel_new = has_new_parcel(record, channel_order)
    to_status = follow_channel_status(order.status, channel_order.status)
    is_moved = to_status != order.status
    if not (changed_fields or changed_lines or new_payment_method or is_parcel_new or is_moved):
        return

    with track_order_update(transaction, record):
        order.sqlmodel_update(changed_fields)
        if new_payment_method:
            paid_at = clamp_client_time(channel_order.paid_at, transaction.now)
            set_payment(transaction, order, new_payment_method, paid_at)
        elif order.paid_at and "total" in changed_fields:
            set_tender(order)
        if changed_lines:
            replace_items(transaction, record, changed_lines)
        if is_parcel_new:
            record.shipment = replace_shipment(
                transaction, order, record.shipment, channel_order.shipment
            )
        if is_moved:
            change_status(
                transaction,
                record,
                to_status,
                channel_order.updated_at,
                should_restore_stock=channel_order.should_restore_stock,
            )


def link_channel_lines(
    transaction: BusinessTransaction, channel_item_ref: str, variation: Variation
) -> None:
    """Give `variation` to the listing's lines that have no product, and take their stock once."""
    order_ids = transaction.session.exec(
        select(OrderItem.order_id)
        .where(
            OrderItem.business_id == transaction.business.id,
            OrderItem.channel_item_ref == channel_item_ref,
            col(OrderItem.product_id).is_(None),
        )
        .distinct()
    ).all()
    for order_id in order_ids:
        record = load_order(transaction, order_id)
        order = record.order
        with track_order_update(transaction, record):
            quantities: Counter[UUID] = Counter()
            for item in record.items:
                if item.channel_item_ref == channel_item_ref and item.product_id is None:
                    item.product_id, item.variation_id = variation.product_id, variation.id
                    quantities[variation.id] += item.qty
            if order.status not in VOID_STATUSES and not order.is_history_import:
                take_stock(transaction, order_id, quantities, order.created_at)
