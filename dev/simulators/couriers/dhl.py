from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Query
from fastapi.responses import JSONResponse

from .state import CREDENTIALS, Stage, State

STATUS_CODES: dict[Stage, str] = {
    "picked_up": "transit",
    "in_transit": "transit",
    "out_for_delivery": "transit",
    "delivered": "delivered",
    "returning": "transit",
    "returned": "delivered",
    "exception": "unknown",
}

router = APIRouter(prefix="/dhl")


def build_problem(status: HTTPStatus) -> JSONResponse:
    problem = {"title": status.phrase, "detail": status.description, "status": status}
    return JSONResponse(problem, status, media_type="application/problem+json")


@router.get("/track/shipments")
async def track_shipment(
    state: State,
    tracking_number: Annotated[str, Query(alias="trackingNumber")],
    service: str = "express",
    api_key: Annotated[str, Header(alias="DHL-API-Key")] = "",
) -> JSONResponse:
    if api_key != CREDENTIALS["dhl"]["apiKey"]:
        return build_problem(HTTPStatus.UNAUTHORIZED)
    events = [
        {
            "timestamp": event.at.isoformat(),
            "statusCode": STATUS_CODES[event.stage],
            "description": event.get_description(),
            "location": {"address": {"addressLocality": event.location, "countryCode": "MY"}},
        }
        for event in reversed(state.get_events(tracking_number))
    ]
    if not events:
        return build_problem(HTTPStatus.NOT_FOUND)
    shipment = {"id": tracking_number, "service": service, "status": events[0], "events": events}
    return JSONResponse({"shipments": [shipment]})
