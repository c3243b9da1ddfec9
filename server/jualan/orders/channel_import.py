"""The one way in for orders from Shopee and websites, however often each is delivered."""

from dataclasses import asdict, dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field
from sqlmodel import select

from jualan.businesses.transaction import Actor, BusinessTransaction
from jualan.money import Country
from jualan.orders.creation import ChannelFacts, create_order
from jualan.orders.editing import replace_items
from jualan.orders.models import Order, PaymentMethod
from jualan.orders.payments import set_payment, set_tender
from jualan.orders.records import OrderRecord, load_order, track_order_update
from jualan.orders.schemas import OrderContact, OrderCreate, OrderItemWrite
from jualan.orders.status import change_status
from jualan.orders.totals import reconcile_channel_totals
from jualan.orders.transitions import follow_channel_status
from jualan.periods import clamp_client_time
from jualan.shipments.schemas import ShipmentWrite
from jualan.shipments.service import replace_shipment

CHANNEL_ACTOR = Actor("channel")
LINE_FIELDS = set(OrderItemWrite.model_fields) - {"id"}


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
    return transaction.session.exec(
        select(Order.id).where(
            Order.business_id == transaction.business.id,
            Order.source == source,
            Order.external_ref == external_ref,
        )
    ).first()


def import_channel_order(transaction: BusinessTransaction, channel_order: ChannelOrder) -> UUID:
    """Create or update the order and return its id. An update older than the last is ignored."""
    order_id = find_channel_order_id(transaction, channel_order.source, channel_order.external_ref)
    if order_id is None:
        request = build_order_request(uuid4(), channel_order)
        create_order(transaction, request, channel_order)
        return request.id

    record = load_order(transaction, order_id)
    # An equal time is applied, because channels report times in whole seconds.
    last_updated_at = record.order.channel_updated_at
    if last_updated_at is None or channel_order.updated_at >= last_updated_at:
        with track_order_update(transaction, record):
            apply_channel_amounts(transaction, record, channel_order)
            apply_channel_progress(transaction, record, channel_order)
    return order_id


def apply_channel_amounts(
    transaction: BusinessTransaction, record: OrderRecord, channel_order: ChannelOrder
) -> None:
    order = record.order
    request = build_order_request(order.id, channel_order)
    order.sqlmodel_update(asdict(reconcile_channel_totals(request, channel_order.total)))
    if order.paid_at:
        set_tender(order)
    elif channel_order.payment_method:
        paid_at = clamp_client_time(channel_order.paid_at, transaction.now)
        set_payment(transaction, order, channel_order.payment_method, paid_at)

    stored_items = sorted(record.items, key=lambda item: item.position)
    stored_lines = [item.model_dump(include=LINE_FIELDS) for item in stored_items]
    if stored_lines != [line.model_dump(include=LINE_FIELDS) for line in channel_order.lines]:
        replace_items(transaction, record, channel_order.lines)


def apply_channel_progress(
    transaction: BusinessTransaction, record: OrderRecord, channel_order: ChannelOrder
) -> None:
    order = record.order
    order.channel_updated_at = channel_order.updated_at
    order.ship_by_at = channel_order.ship_by_at or order.ship_by_at
    order.flag = channel_order.flag
    for field_name, value in channel_order.contact.model_dump(exclude_none=True).items():
        # After a member has edited the order, the channel only fills in what is missing.
        if order.last_edit_id is None or getattr(order, field_name) is None:
            setattr(order, field_name, value)
    if channel_order.shipment:
        record.shipment = replace_shipment(
            transaction, order, record.shipment, channel_order.shipment
        )

    to_status = follow_channel_status(order.status, channel_order.status)
    if to_status != order.status:
        change_status(
            transaction,
            record,
            to_status,
            channel_order.updated_at,
            should_restore_stock=channel_order.should_restore_stock,
        )
