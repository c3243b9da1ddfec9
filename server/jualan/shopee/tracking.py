"""Translates Shopee's logistics data into a courier code and a timeline."""

from jualan.shipments.models import ShipmentStatus
from jualan.shipments.schemas import TrackingEvent
from jualan.shipments.timeline import Timeline
from jualan.shopee.payloads import OrderDetail, TrackingInfo

# The first keyword that occurs in the carrier's name, lowercased and without punctuation, decides.
COURIER_BY_KEYWORD = {
    "spx": "spx",
    "shopeexpress": "spx",
    "shopeeexpress": "spx",
    "j&t": "jnt",
    "poslaju": "pos_laju",
    "posmalaysia": "pos_laju",
    "ninja": "ninja_van",
    "dhlexpress": "dhl_express",
    "dhl": "dhl_ecommerce",
    "citylink": "city_link",
    "gdex": "gdex",
    "flash": "flash",
    "skynet": "skynet",
    "abx": "abx",
    "best": "best",
    "singpost": "singpost",
}

ARRANGED_ORDER_STATUSES = {
    "PROCESSED",
    "RETRY_SHIP",
    "SHIPPED",
    "TO_CONFIRM_RECEIVE",
    "COMPLETED",
    "TO_RETURN",
}
STATUS_BY_PACKAGE_STATUS: dict[str, ShipmentStatus] = {
    "LOGISTICS_REQUEST_CREATED": "label_created",
    "LOGISTICS_PICKUP_RETRY": "label_created",
    "LOGISTICS_PICKUP_DONE": "in_transit",
    "LOGISTICS_DELIVERY_DONE": "delivered",
    "LOGISTICS_PICKUP_FAILED": "failed",
    "LOGISTICS_DELIVERY_FAILED": "failed",
    "LOGISTICS_LOST": "failed",
    "LOGISTICS_INVALID": "failed",
    "LOGISTICS_REQUEST_CANCELED": "failed",
    "LOGISTICS_COD_REJECTED": "failed",
}
# The latest event refines LOGISTICS_PICKUP_DONE, which lasts from pickup until the outcome.
STATUS_BY_EVENT_STATUS: dict[str, ShipmentStatus] = {
    "PICKED_UP": "picked_up",
    "DELIVERED": "delivered",
    "FAILED_DELIVERED": "failed",
    "LOST": "failed",
    "RETURN_INITIATED": "failed",
    "RETURN_STARTED": "failed",
    "RETURN_PENDING": "failed",
    "RETURNED": "failed",
}


def has_parcel(detail: OrderDetail) -> bool:
    return detail.order_status in ARRANGED_ORDER_STATUSES or any(
        package.logistics_status in STATUS_BY_PACKAGE_STATUS for package in detail.package_list
    )


def is_parcel_lost(detail: OrderDetail) -> bool:
    return any(package.logistics_status == "LOGISTICS_LOST" for package in detail.package_list)


def get_courier_code(detail: OrderDetail) -> str:
    """Try the order's carrier after the package's, which may be only a service level."""
    names = [package.shipping_carrier for package in detail.package_list[:1]]
    for name in [*names, detail.shipping_carrier]:
        compact_name = name.lower().replace(" ", "").replace("-", "")
        for keyword, code in COURIER_BY_KEYWORD.items():
            if keyword in compact_name:
                return "spx_sg" if code == "spx" and detail.currency == "SGD" else code
    return "other"


def build_timeline(info: TrackingInfo) -> Timeline:
    entries = sorted(info.tracking_info, key=lambda entry: entry.update_time)[::-1]
    status = STATUS_BY_PACKAGE_STATUS.get(info.logistics_status)
    if status == "in_transit" and entries:
        status = STATUS_BY_EVENT_STATUS.get(entries[0].logistics_status, status)
    events = [
        TrackingEvent(at=entry.update_time, description=entry.description)
        for entry in entries
        if entry.description
    ]
    return Timeline(status, events)
