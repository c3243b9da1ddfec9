"""SPX Express Malaysia, through its open API's order search."""

import hmac
import json
import secrets

import httpx
from pydantic import AwareDatetime, BaseModel

from jualan.periods import get_current_time
from jualan.shipments.couriers.adapter import (
    CourierAdapter,
    CourierError,
    CourierText,
    CredentialField,
    TrackingRequest,
    parse_response,
)
from jualan.shipments.couriers.scans import Scan, ScanKind
from jualan.shipments.settings import get_courier_settings

SUCCESS_CODE = 0
KIND_BY_STATUS_CODE: dict[str, ScanKind] = {
    "1001": "label_created",
    "2001": "in_transit",
    "2006": "out_for_delivery",
    "4001": "delivered",
    "5001": "failed",
    "5002": "terminated",
    "5003": "terminated",
    "6001": "returning",
    "6002": "returning",
    "6003": "terminated",
    "7001": "terminated",
}


class Route(BaseModel):
    timestamp: AwareDatetime
    status: CourierText = ""
    status_code: CourierText = ""
    message: CourierText = ""


class Parcel(BaseModel):
    # Newest first.
    routes: list[Route] | None = None


class SearchResult(BaseModel):
    orders: list[Parcel] | None = None


class SearchResponse(BaseModel):
    ret_code: int
    data: SearchResult | None = None


def calculate_signature(app_id: str, app_secret: str, timestamp: str, nonce: str, body: str) -> str:
    message = f"{app_id}_{timestamp}_{nonce}_{body}"
    return hmac.digest(app_secret.encode(), message.encode(), "sha256").hex()


class SpxAdapter(CourierAdapter):
    couriers = ("spx",)
    credential_fields = (
        CredentialField("appId", is_numeric=True),
        CredentialField("appSecret", is_secret=True),
        CredentialField("userId", is_numeric=True),
        CredentialField("userSecret", is_secret=True),
    )

    def fetch_scans(self, client: httpx.Client, request: TrackingRequest) -> list[Scan]:
        credentials = request.credentials
        body = json.dumps(
            {
                "user_id": int(credentials["userId"]),
                "user_secret": credentials["userSecret"],
                "tracking_no_list": [request.tracking_number],
            }
        )
        timestamp, nonce = str(int(get_current_time().timestamp())), str(secrets.randbits(63))
        response = client.post(
            f"{get_courier_settings().spx_api_url}/open/api/v1/order/batch_search_order",
            content=body,
            headers={
                "Content-Type": "application/json",
                "app-id": credentials["appId"],
                "timestamp": timestamp,
                "random-num": nonce,
                "check-sign": calculate_signature(
                    credentials["appId"], credentials["appSecret"], timestamp, nonce, body
                ),
            },
        )
        search = parse_response(response, SearchResponse)
        # SPX publishes no list of error codes. A parcel's own errors go in `fail_list`, so a
        # top-level error concerns the account.
        if search.ret_code != SUCCESS_CODE:
            raise CourierError("credentials_rejected")
        return [
            Scan(
                route.timestamp,
                KIND_BY_STATUS_CODE.get(route.status_code),
                route.message or route.status,
            )
            for parcel in (search.data or SearchResult()).orders or []
            for route in reversed(parcel.routes or [])
        ]
