import secrets
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import JSONResponse

from .state import CREDENTIALS, Stage, State, get_current_time

EXPECTED_GRANT = {
    "client_id": CREDENTIALS["ninja_van"]["clientId"],
    "client_secret": CREDENTIALS["ninja_van"]["clientSecret"],
    "grant_type": "client_credentials",
}
TOKEN_LIFETIME = timedelta(hours=1)
STATUSES: dict[Stage, str] = {
    "picked_up": "Successful Pickup",
    "in_transit": "Arrived at Origin Hub",
    "out_for_delivery": "On Vehicle for Delivery",
    "delivered": "Delivered",
    "returning": "Return to Sender Triggered",
    # Only `is_parcel_on_rts_leg` tells this from a delivery to the buyer.
    "returned": "Delivered",
    "exception": "Delivery Exception",
}

router = APIRouter(prefix="/ninja-van")


def build_error(status: HTTPStatus) -> JSONResponse:
    return JSONResponse({"error": {"title": status.phrase, "message": status.description}}, status)


@router.post("/{country}/2.0/oauth/access_token")
async def issue_token(state: State, grant: dict[str, str]) -> JSONResponse:
    if grant != EXPECTED_GRANT:
        return build_error(HTTPStatus.UNAUTHORIZED)
    token, expires_at = secrets.token_hex(16), get_current_time() + TOKEN_LIFETIME
    state.token_expiry_times[token] = expires_at
    return JSONResponse(
        {
            "access_token": token,
            "expires": int(expires_at.timestamp()),
            "expires_in": int(TOKEN_LIFETIME.total_seconds()),
        }
    )


@router.get("/{country}/1.0/orders/tracking-events/{tracking_number}")
async def list_events(
    state: State, tracking_number: str, authorization: Annotated[str, Header()] = ""
) -> JSONResponse:
    expires_at = state.token_expiry_times.get(authorization.removeprefix("Bearer "))
    if expires_at is None or expires_at <= get_current_time():
        return build_error(HTTPStatus.UNAUTHORIZED)
    events = [
        {
            "timestamp": event.at.isoformat(),
            "status": STATUSES[event.stage],
            "is_parcel_on_rts_leg": event.stage in ("returning", "returned"),
            "arrived_at_origin_hub_information": {"country": "MY", "hub": event.location},
        }
        for event in state.get_events(tracking_number)
    ]
    if not events:
        return build_error(HTTPStatus.NOT_FOUND)
    return JSONResponse(
        {"tracking_number": tracking_number, "is_full_history_available": True, "events": events}
    )
