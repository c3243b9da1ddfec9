"""DHL Express and DHL eCommerce, through the Shipment Tracking - Unified API."""

import re
from datetime import timedelta
from http import HTTPStatus

import httpx

from jualan.schemas import Schema
from jualan.shipments.couriers.adapter import (
    CourierAdapter,
    CourierText,
    CredentialField,
    LocalTime,
    TrackingRequest,
    parse_response,
)
from jualan.shipments.couriers.scans import Scan, ScanKind
from jualan.shipments.settings import get_courier_settings

SERVICE_BY_COURIER = {"dhl_ecommerce": "ecommerce", "dhl_express": "express"}
KIND_BY_STATUS_CODE: dict[str, ScanKind] = {
    "pre-transit": "label_created",
    "transit": "in_transit",
    "delivered": "delivered",
    "failure": "failed",
}
# DHL has no status code for a return, so only the text tells it from a delivery.
RETURN_TEXT = re.compile(r"\breturn(ed|ing)? to (the )?(sender|shipper|origin|merchant)", re.I)


class Address(Schema):
    address_locality: CourierText = ""


class Location(Schema):
    address: Address | None = None


class Event(Schema):
    # Without an offset it is local to the event's location, which is taken to be in UTC+8.
    timestamp: LocalTime | None = None
    status_code: CourierText = ""
    status: CourierText = ""
    description: CourierText = ""
    location: Location | None = None


class Parcel(Schema):
    status: Event = Event()
    # Newest first.
    events: list[Event] = []


class TrackingResponse(Schema):
    shipments: list[Parcel]


def get_scan_kind(event: Event) -> ScanKind | None:
    kind = KIND_BY_STATUS_CODE.get(event.status_code)
    if RETURN_TEXT.search(f"{event.status} {event.description}"):
        return "terminated" if kind == "delivered" else "returning"
    return kind


def get_locality(event: Event) -> str:
    address = event.location.address if event.location else None
    return address.address_locality if address else ""


class DhlAdapter(CourierAdapter):
    couriers = tuple(SERVICE_BY_COURIER)
    credential_fields = (CredentialField("apiKey", is_secret=True),)
    request_interval = timedelta(seconds=5)

    def get_poll_interval(self) -> timedelta:
        return timedelta(seconds=get_courier_settings().dhl_poll_interval_seconds)

    def fetch_scans(self, client: httpx.Client, request: TrackingRequest) -> list[Scan]:
        response = client.get(
            f"{get_courier_settings().dhl_api_url}/track/shipments",
            params={
                "trackingNumber": request.tracking_number,
                "service": SERVICE_BY_COURIER[request.courier],
                "limit": 1,
            },
            headers={"DHL-API-Key": request.credentials["apiKey"]},
        )
        if response.status_code == HTTPStatus.NOT_FOUND:
            return []
        return [
            Scan(
                event.timestamp,
                get_scan_kind(event),
                event.description or event.status,
                get_locality(event),
            )
            for parcel in parse_response(response, TrackingResponse).shipments[:1]
            for event in reversed(parcel.events or [parcel.status])
            if event.timestamp
        ]
