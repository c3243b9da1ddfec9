"""Ninja Van, through its tracking events API."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, BaseModel, ConfigDict

from jualan.periods import get_current_time
from jualan.shipments.couriers.adapter import (
    AccessToken,
    CourierAdapter,
    CourierError,
    CourierText,
    CredentialField,
    TrackingRequest,
    parse_response,
)
from jualan.shipments.couriers.scans import Scan, ScanKind
from jualan.shipments.settings import get_courier_settings

TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
# Matched against the start of the lowercase status, in this order, because newer statuses append
# a detail, as in "Delivered, Received by Customer".
STATUS_PREFIXES: dict[ScanKind, tuple[str, ...]] = {
    "terminated": ("returned to sender", "cancelled"),
    "returning": ("return to sender triggered", "on vehicle for delivery (rts)"),
    "delivered": ("delivered", "successful delivery", "completed"),
    "out_for_delivery": ("on vehicle for delivery",),
    "in_transit": (
        "en-route to sorting hub",
        "arrived at",
        "in transit",
        "transferred to 3pl",
        "cross border transit",
        "international transit",
        "at pudo",
    ),
    "picked_up": ("successful pickup", "picked up"),
    "label_created": (
        "staging",
        "pending pickup",
        "van en-route to pickup",
        "driver dispatched for pickup",
    ),
}


class TokenResponse(BaseModel):
    access_token: str
    expires: AwareDatetime


class Event(BaseModel):
    # The location is in an object whose name depends on the status.
    model_config = ConfigDict(extra="allow")

    timestamp: datetime
    status: CourierText
    is_parcel_on_rts_leg: bool | None = None


class HubInformation(BaseModel):
    hub: CourierText = ""
    city: CourierText = ""


class TrackingResponse(BaseModel):
    events: list[Event] | None = None


def get_scan_kind(event: Event) -> ScanKind | None:
    status = event.status.lower()
    kinds = (kind for kind, prefixes in STATUS_PREFIXES.items() if status.startswith(prefixes))
    kind = next(kinds, None)
    if event.is_parcel_on_rts_leg:
        return "terminated" if kind in ("delivered", "terminated") else "returning"
    return kind


def get_location(event: Event) -> str:
    for name, value in (event.model_extra or {}).items():
        if name.endswith("_information") and isinstance(value, dict):
            information = HubInformation.model_validate(value)
            return information.hub or information.city
    return ""


def convert_event(event: Event) -> Scan:
    kind = get_scan_kind(event)
    is_delivery_to_sender = event.is_parcel_on_rts_leg and kind == "terminated"
    return Scan(
        event.timestamp.replace(tzinfo=event.timestamp.tzinfo or UTC),
        kind,
        "Returned to Sender" if is_delivery_to_sender else event.status,
        get_location(event),
    )


def get_base_url(request: TrackingRequest) -> str:
    country = "sg" if request.business_country == "SG" else "my"
    return f"{get_courier_settings().ninja_van_api_url}/{country}"


def fetch_access_token(client: httpx.Client, request: TrackingRequest) -> AccessToken:
    response = client.post(
        f"{get_base_url(request)}/2.0/oauth/access_token",
        json={
            "client_id": request.credentials["clientId"],
            "client_secret": request.credentials["clientSecret"],
            "grant_type": "client_credentials",
        },
    )
    if response.status_code == HTTPStatus.BAD_REQUEST:
        raise CourierError("credentials_rejected")
    token = parse_response(response, TokenResponse)
    return AccessToken(value=token.access_token, expires_at=token.expires)


def request_events(client: httpx.Client, request: TrackingRequest) -> httpx.Response:
    token = request.access_token
    if token is None or token.expires_at - TOKEN_RENEWAL_MARGIN <= get_current_time():
        token = request.access_token = fetch_access_token(client, request)
    tracking_number = quote(request.tracking_number, safe="")
    return client.get(
        f"{get_base_url(request)}/1.0/orders/tracking-events/{tracking_number}",
        headers={"Authorization": f"Bearer {token.value}"},
    )


class NinjaVanAdapter(CourierAdapter):
    couriers = ("ninja_van",)
    credential_fields = (
        CredentialField("clientId"),
        CredentialField("clientSecret", is_secret=True),
    )

    def fetch_scans(self, client: httpx.Client, request: TrackingRequest) -> list[Scan]:
        response = request_events(client, request)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            request.access_token = None
            response = request_events(client, request)
        if response.status_code == HTTPStatus.NOT_FOUND:
            return []
        events = parse_response(response, TrackingResponse).events or []
        return [convert_event(event) for event in events]
