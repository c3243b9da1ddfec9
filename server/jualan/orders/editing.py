from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import ApiError
from jualan.money import CURRENCY_BY_COUNTRY
from jualan.orders.models import OrderItem
from jualan.orders.payments import set_tender
from jualan.orders.records import (
    OrderRecord,
    build_items,
    count_quantities,
    find_change,
    load_order,
    record_change,
    track_order_update,
)
from jualan.orders.schemas import OrderContact, OrderEdit, OrderItemWrite, OrderPricing
from jualan.orders.status import TrackingNumberRequiredError
from jualan.orders.totals import calculate_totals
from jualan.orders.transitions import LINE_EDITABLE_STATUSES, VOID_STATUSES
from jualan.products.stock import move_stock_for_edit
from jualan.shipments.service import replace_shipment


class StaleEditError(ApiError):
    status_code = 409
    code = "stale_edit"


class OrderLinesLockedError(ApiError):
    status_code = 409
    code = "order_lines_locked"


def replace_items(
    transaction: BusinessTransaction, record: OrderRecord, items: Sequence[OrderItemWrite]
) -> None:
    """Replace the lines and move stock by the difference. Call it inside `track_order_update`."""
    session, order = transaction.session, record.order
    previous_quantities = count_quantities(record.items)
    for item in record.items:
        session.delete(item)
    session.flush()
    record.items = [OrderItem.model_validate(item) for item in build_items(order, items)]
    session.add_all(record.items)

    if order.status not in VOID_STATUSES and not order.is_history_import:
        quantity_changes = count_quantities(record.items)
        quantity_changes.subtract(previous_quantities)
        move_stock_for_edit(transaction, order.id, quantity_changes)


def apply_pricing(
    transaction: BusinessTransaction, record: OrderRecord, pricing: OrderPricing
) -> None:
    order = record.order
    if order.external_ref:
        raise OrderLinesLockedError("The lines of a channel order are changed in its channel.")
    if order.status not in LINE_EDITABLE_STATUSES:
        raise OrderLinesLockedError(f"Lines cannot change while the status is {order.status}.")
    previous_total = order.total
    order.sqlmodel_update(asdict(calculate_totals(pricing)))
    order.country = pricing.country
    order.currency = CURRENCY_BY_COUNTRY[pricing.country]
    if order.paid_at and order.total != previous_total:
        set_tender(order)
    replace_items(transaction, record, pricing.items)


def edit_order(transaction: BusinessTransaction, order_id: UUID, edit: OrderEdit) -> None:
    if find_change(transaction, order_id, edit.id):
        return
    record = load_order(transaction, order_id)
    order = record.order
    if edit.base_edit_id != order.last_edit_id:
        raise StaleEditError(
            f"baseEditId is {edit.base_edit_id}, but the last edit is {order.last_edit_id}."
        )

    with track_order_update(transaction, record):
        contact = edit.model_dump(include=set(OrderContact.model_fields), exclude_unset=True)
        order.sqlmodel_update(contact)
        if edit.pricing:
            apply_pricing(transaction, record, edit.pricing)
        if "shipment" in edit.model_fields_set:
            if edit.shipment is None and order.status == "in_transit":
                raise TrackingNumberRequiredError("An in_transit order requires a shipment.")
            record.shipment = replace_shipment(transaction, order, record.shipment, edit.shipment)
        order.last_edit_id = edit.id
    record_change(transaction, order_id, edit.id)
