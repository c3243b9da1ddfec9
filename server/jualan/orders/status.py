from dataclasses import replace
from datetime import datetime
from uuid import UUID

from jualan.businesses.transaction import Actor, BusinessTransaction
from jualan.errors import ApiError
from jualan.orders.models import Order, OrderBase, OrderStatus, StatusEvent, StatusEventBase
from jualan.orders.records import (
    OrderRecord,
    find_change,
    load_order,
    record_change,
    track_order_update,
)
from jualan.orders.schemas import StatusChange
from jualan.orders.transitions import FORWARD_STATUSES, VOID_STATUSES, is_move_allowed
from jualan.periods import clamp_client_time
from jualan.products.stock import restore_stock
from jualan.shipments.service import replace_shipment
from jualan.writes import build_insert, execute_writes

COURIER_ACTOR = Actor("courier")
# An order only moves forward through this sequence, so the index orders its history.
STATUS_SEQUENCE = FORWARD_STATUSES + VOID_STATUSES


class StatusMoveNotAllowedError(ApiError):
    status_code = 409
    code = "status_move_not_allowed"


class TrackingNumberRequiredError(ApiError):
    status_code = 422
    code = "tracking_number_required"


def build_status_event(
    transaction: BusinessTransaction, order: OrderBase, from_status: OrderStatus | None
) -> StatusEventBase:
    return StatusEventBase(
        business_id=order.business_id,
        order_id=order.id,
        from_status=from_status,
        to_status=order.status,
        actor_kind=transaction.actor.kind,
        by_user_id=transaction.actor.user_id,
        by_name=transaction.actor.name,
        at=order.status_changed_at,
        position=STATUS_SEQUENCE.index(order.status),
    )


def change_status(
    transaction: BusinessTransaction,
    record: OrderRecord,
    to_status: OrderStatus,
    changed_at: datetime,
    *,
    should_restore_stock: bool = True,
) -> None:
    """Move an order, for a member, a channel or a courier. Call it inside `track_order_update`.

    `should_restore_stock` is False when the goods do not come back, as with a lost parcel.
    """
    order = record.order
    from_status = order.status
    order.status = to_status
    order.status_changed_at = clamp_client_time(changed_at, transaction.now)
    event = build_status_event(transaction, order, from_status)
    execute_writes(transaction.session, [build_insert(StatusEvent, [event])])
    if to_status in VOID_STATUSES:
        order.flag = None
        if should_restore_stock:
            restore_stock(transaction, order.id, order.status_changed_at)


def complete_delivered_order(transaction: BusinessTransaction, record: OrderRecord) -> None:
    """Complete an in_transit order whose parcel has been delivered, as the courier's change."""
    shipment = record.shipment
    if shipment and shipment.status == "delivered" and record.order.status == "in_transit":
        with track_order_update(transaction, record):
            courier_transaction = replace(transaction, actor=COURIER_ACTOR)
            change_status(courier_transaction, record, "completed", transaction.now)


def validate_status_change(record: OrderRecord, change: StatusChange) -> None:
    if not is_move_allowed(change.from_status, change.to_status):
        raise StatusMoveNotAllowedError(
            f"An order cannot move from {change.from_status} to {change.to_status}."
        )
    if change.to_status == "in_transit" and not (change.shipment or record.shipment):
        raise TrackingNumberRequiredError("A move to in_transit requires shipment.trackingNumber.")


def should_apply_change(order: Order, change: StatusChange, now: datetime) -> bool:
    if order.status == change.from_status:
        return True
    is_later = min(change.updated_at, now) > order.status_changed_at
    return is_later and is_move_allowed(order.status, change.to_status)


def request_status_change(
    transaction: BusinessTransaction, order_id: UUID, change: StatusChange
) -> bool:
    """Decide a member's status change; return False if it lost a conflict with another change."""
    if earlier_change := find_change(transaction, order_id, change.id):
        return earlier_change.is_applied

    record = load_order(transaction, order_id)
    validate_status_change(record, change)
    if should_apply_change(record.order, change, transaction.now):
        with track_order_update(transaction, record):
            if change.shipment:
                record.shipment = replace_shipment(
                    transaction, record.order, record.shipment, change.shipment
                )
            change_status(transaction, record, change.to_status, change.updated_at)
    is_applied = record.order.status == change.to_status
    record_change(transaction, order_id, change.id, is_applied=is_applied)
    # The parcel may have been delivered before anyone marked its order in_transit.
    complete_delivered_order(transaction, record)
    return is_applied
