"""Stores what a courier or Shopee reports about a parcel."""

from dataclasses import dataclass

from jualan.businesses.transaction import BusinessTransaction
from jualan.orders.documents import store_documents
from jualan.orders.records import OrderRecord, stamp_order
from jualan.shipments.models import Shipment, ShipmentStatus
from jualan.shipments.schemas import TrackingEvent


@dataclass(frozen=True)
class Timeline:
    # None when the report does not determine a status.
    status: ShipmentStatus | None
    events: list[TrackingEvent]


def load_events(shipment: Shipment) -> list[TrackingEvent]:
    return [TrackingEvent.model_validate(event) for event in shipment.events]


def save_timeline(
    transaction: BusinessTransaction, record: OrderRecord, timeline: Timeline
) -> None:
    """Merge `timeline` into the order's shipment. Events that are already stored stay once."""
    shipment = record.shipment
    if shipment is None:
        return
    stored_events = load_events(shipment)
    events = {(event.at, event.description): event for event in timeline.events + stored_events}
    newest_first = sorted(events.values(), key=lambda event: event.at, reverse=True)
    shipment.events = [event.model_dump(mode="json") for event in newest_first]
    shipment.status = timeline.status or shipment.status
    shipment.last_checked_at = transaction.now
    stamp_order(transaction, record.order)
    transaction.add_event("shipment.updated", record.order.id)


def save_changed_timeline(
    transaction: BusinessTransaction, record: OrderRecord, timeline: Timeline
) -> None:
    """Like `save_timeline`, but stamps the order and publishes an event only after a change."""
    shipment = record.shipment
    if shipment is None:
        return
    stored_events = load_events(shipment)
    has_new_event = any(event not in stored_events for event in timeline.events)
    if has_new_event or timeline.status not in (None, shipment.status):
        save_timeline(transaction, record, timeline)
    else:
        shipment.last_checked_at = transaction.now
        # The order keeps its revision, so its stored document would otherwise count as current.
        store_documents(transaction.session, transaction.business.id, record.order.revision)
