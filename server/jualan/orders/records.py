"""An order as the services change it, and the one place that keeps its derived data current."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select

from jualan.analytics.rollups import RollupChanges
from jualan.businesses.transaction import BusinessTransaction
from jualan.customers.rollups import update_customers
from jualan.orders.documents import store_changed_documents
from jualan.orders.models import Order, OrderBase, OrderChange, OrderItem, OrderItemBase
from jualan.orders.queries import OrderNotFoundError
from jualan.orders.schemas import OrderItemWrite
from jualan.phones import format_e164, get_national_digits
from jualan.shipments.models import Shipment
from jualan.text import fold_text

SELECT_ORDER_WITH_SHIPMENT = (
    select(Order, Shipment)
    .outerjoin(Shipment)
    .where(Order.business_id == bindparam("business_id"), Order.id == bindparam("order_id"))
)
SELECT_ITEMS = select(OrderItem).where(
    OrderItem.business_id == bindparam("business_id"), OrderItem.order_id == bindparam("order_id")
)


@dataclass
class OrderRecord:
    order: Order
    items: Sequence[OrderItem]
    shipment: Shipment | None


def count_quantities(items: Iterable[OrderItemBase]) -> Counter[UUID]:
    """Return the ordered quantity of each variation."""
    quantities: Counter[UUID] = Counter()
    for item in items:
        if variation_id := item.get_stock_variation_id():
            quantities[variation_id] += item.qty
    return quantities


def load_order(transaction: BusinessTransaction, order_id: UUID) -> OrderRecord:
    session = transaction.session
    key = {"business_id": transaction.business.id, "order_id": order_id}
    row = session.exec(SELECT_ORDER_WITH_SHIPMENT, params=key).first()
    if row is None:
        raise OrderNotFoundError(order_id)
    order, shipment = row
    return OrderRecord(order, session.exec(SELECT_ITEMS, params=key).all(), shipment)


def build_items(order: OrderBase, requests: Sequence[OrderItemWrite]) -> list[OrderItemBase]:
    return [
        OrderItemBase(
            business_id=order.business_id, order_id=order.id, position=index, **dict(request)
        )
        for index, request in enumerate(requests)
    ]


def update_search_columns(order: OrderBase, shipment: Shipment | None) -> None:
    texts = (
        order.customer_name,
        shipment.tracking_number if shipment else None,
        f"#{order.number}",
        order.short_reference,
        order.external_ref,
    )
    order.search_text = fold_text("\n".join(filter(None, texts)))
    phone = order.customer_phone
    order.phone_digits = get_national_digits(phone) if phone else None
    order.customer_phone_e164 = format_e164(phone, order.country) if phone else None


def stamp_order(transaction: BusinessTransaction, order: OrderBase) -> None:
    """Put the order in the change feed and store its document. Call it for every change."""
    order.revision = transaction.business.revision
    order.updated_at = transaction.now
    transaction.before_commit.add(store_changed_documents)


@contextmanager
def track_order_update(transaction: BusinessTransaction, record: OrderRecord) -> Iterator[None]:
    """Wrap a change to `record`, so that rollups, search, customers and the feed follow it."""
    order = record.order
    rollup_changes = RollupChanges(order.business_id)
    rollup_changes.subtract_order(order, record.items)
    previous_phone = order.customer_phone_e164
    yield
    update_search_columns(order, record.shipment)
    stamp_order(transaction, order)
    rollup_changes.add_order(order, record.items)
    rollup_changes.save(transaction.session)
    update_customers(transaction, {previous_phone, order.customer_phone_e164})
    transaction.add_event("order.updated", order.id)


def find_change(
    transaction: BusinessTransaction, order_id: UUID, change_id: UUID
) -> OrderChange | None:
    return transaction.session.get(OrderChange, (transaction.business.id, order_id, change_id))


def record_change(
    transaction: BusinessTransaction, order_id: UUID, change_id: UUID, *, is_applied: bool = True
) -> None:
    transaction.session.add(
        OrderChange(
            business_id=transaction.business.id,
            order_id=order_id,
            id=change_id,
            is_applied=is_applied,
        )
    )
