import hmac
from typing import Any

from fastapi import APIRouter, Request

from .state import CREDENTIALS, Stage, State

ACCOUNT = CREDENTIALS["spx"]
# SPX's own code for refused credentials is not public.
AUTHENTICATION_ERROR = {"ret_code": 1, "message": "authentication failed"}
NOT_FOUND_CODE = 13251
STATUSES: dict[Stage, tuple[str, str]] = {
    "picked_up": ("2001", "In Transit"),
    "in_transit": ("2001", "In Transit"),
    "out_for_delivery": ("2006", "Delivering"),
    "delivered": ("4001", "Delivered"),
    "returning": ("6001", "Returning"),
    "returned": ("6003", "Returned"),
    "exception": ("3001", "On Hold"),
}

router = APIRouter(prefix="/spx")


@router.post("/open/api/v1/order/batch_search_order")
async def search_orders(state: State, request: Request) -> dict[str, Any]:
    parts = [request.headers.get(name, "") for name in ("app-id", "timestamp", "random-num")]
    message = "_".join([*parts, (await request.body()).decode()])
    signature = hmac.digest(ACCOUNT["appSecret"].encode(), message.encode(), "sha256").hex()
    if parts[0] != ACCOUNT["appId"] or request.headers.get("check-sign") != signature:
        return AUTHENTICATION_ERROR
    query = await request.json()
    if (query["user_id"], query["user_secret"]) != (int(ACCOUNT["userId"]), ACCOUNT["userSecret"]):
        return AUTHENTICATION_ERROR

    orders, failures = [], []
    for tracking_number in query["tracking_no_list"]:
        routes = [
            {
                "status_code": STATUSES[event.stage][0],
                "status": STATUSES[event.stage][1],
                "message": event.get_description(),
                "timestamp": int(event.at.timestamp()),
            }
            for event in reversed(state.get_events(tracking_number))
        ]
        if routes:
            orders.append({"tracking_no": tracking_number, "routes": routes})
        else:
            failures.append({"tracking_no": tracking_number, "ret_code": NOT_FOUND_CODE})
    return {"ret_code": 0, "message": "success", "data": {"orders": orders, "fail_list": failures}}
