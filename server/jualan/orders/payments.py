from datetime import datetime
from uuid import UUID

from jualan.businesses.transaction import BusinessTransaction
from jualan.orders.models import OrderBase, PaymentMethod
from jualan.orders.records import load_order, track_order_update
from jualan.orders.schemas import PaymentCreate
from jualan.periods import clamp_client_time


def set_tender(order: OrderBase, amount_tendered: int | None = None) -> None:
    """Set a paid order's cash received and change. Without `amount_tendered`, cash was exact."""
    received = amount_tendered or order.total
    is_cash = order.payment_method == "cash"
    order.amount_tendered = received if is_cash else None
    order.change_due = received - order.total if is_cash else 0


def set_payment(
    transaction: BusinessTransaction,
    order: OrderBase,
    payment_method: PaymentMethod,
    paid_at: datetime,
    amount_tendered: int | None = None,
) -> None:
    order.payment_method = payment_method
    order.paid_at = paid_at
    order.paid_by_user_id = transaction.actor.user_id
    order.paid_by_name = transaction.actor.name
    set_tender(order, amount_tendered)


def mark_paid(transaction: BusinessTransaction, order_id: UUID, payment: PaymentCreate) -> None:
    """Record the payment. An order is paid once, so a second payment changes nothing."""
    record = load_order(transaction, order_id)
    if record.order.paid_at is None:
        with track_order_update(transaction, record):
            paid_at = clamp_client_time(payment.paid_at, transaction.now)
            set_payment(transaction, record.order, payment.payment_method, paid_at)
