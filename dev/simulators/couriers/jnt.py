import hashlib
import json
from base64 import b64encode
from datetime import timedelta, timezone
from typing import Annotated, Any

from fastapi import APIRouter, Form, Request

from .state import CREDENTIALS, Stage, State

ACCOUNT = CREDENTIALS["jnt"]
TIME_ZONE = timezone(timedelta(hours=8))
MISSING_HEADER_CODES = {"apiAccount": "145003051", "digest": "145003052", "timestamp": "145003053"}
SCAN_CODES: dict[Stage, str] = {
    "picked_up": "10",
    "in_transit": "30",
    "out_for_delivery": "94",
    "delivered": "100",
    "returning": "172",
    "returned": "173",
    "exception": "110",
}

router = APIRouter(prefix="/jnt")


@router.post("/api/logistics/trace")
async def trace_parcel(
    state: State, request: Request, content: Annotated[str, Form(alias="bizContent")]
) -> dict[str, Any]:
    for header_name, code in MISSING_HEADER_CODES.items():
        if header_name not in request.headers:
            return {"code": code, "msg": f"{header_name} is empty"}
    if request.headers["apiAccount"] != ACCOUNT["apiAccount"]:
        return {"code": "145003010", "msg": "API account does not exist"}
    digest = b64encode(hashlib.md5((content + ACCOUNT["privateKey"]).encode()).digest())
    if request.headers["digest"] != digest.decode():
        return {"code": "145003030", "msg": "Signature verification failed"}
    query = json.loads(content)
    if any(query.get(name) != ACCOUNT[name] for name in ("customerCode", "password")):
        return {"code": "145003012", "msg": "No permission"}

    details = [
        {
            "scanTime": f"{event.at.astimezone(TIME_ZONE):%Y-%m-%d %H:%M:%S}",
            "desc": event.get_description(),
            "scanTypeCode": SCAN_CODES[event.stage],
            "scanNetworkName": event.location,
            "timeZone": "GMT+08:00",
        }
        for event in state.get_events(query["billCode"])
    ]
    if not details:
        return {"code": "999001030", "msg": "Data cannot be found"}
    parcel = {"billCode": query["billCode"], "details": details}
    return {"code": "1", "msg": "success", "data": [parcel]}
