from datetime import datetime

from jualan.businesses.transaction import BusinessTransaction
from jualan.orders.models import OrderBase
from jualan.shipments.models import Shipment
from jualan.shipments.schemas import SELF_DELIVERY_COURIERS, ShipmentWrite


def build_shipment(order: OrderBase, request: ShipmentWrite, now: datetime) -> Shipment:
    # Shopee reports its own orders' timelines.
    is_polled = order.source != "shopee" and request.courier not in SELF_DELIVERY_COURIERS
    return Shipment(
        business_id=order.business_id,
        order_id=order.id,
        courier=request.courier,
        tracking_number=request.tracking_number or order.short_reference,
        next_check_at=now if is_polled else None,
    )


def replace_shipment(
    transaction: BusinessTransaction,
    order: OrderBase,
    current: Shipment | None,
    request: ShipmentWrite | None,
) -> Shipment | None:
    """Return the order's shipment after `request`. The same parcel keeps its timeline."""
    session = transaction.session
    shipment = build_shipment(order, request, transaction.now) if request else None
    if current and shipment and get_parcel_key(current) == get_parcel_key(shipment):
        return current
    if current:
        session.delete(current)
        session.flush()
    if shipment:
        session.add(shipment)
    return shipment


def get_parcel_key(shipment: Shipment) -> tuple[str, str]:
    return shipment.courier, shipment.tracking_number
