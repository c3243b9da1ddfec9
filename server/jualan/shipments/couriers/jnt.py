"""J&T Express Malaysia, through its open platform's trace call."""

import hashlib
import json
from base64 import b64encode

import httpx

from jualan.periods import get_current_time
from jualan.schemas import Schema
from jualan.shipments.couriers.adapter import (
    CourierAdapter,
    CourierError,
    CourierText,
    CredentialField,
    LocalTime,
    TrackingRequest,
    parse_response,
)
from jualan.shipments.couriers.scans import Scan, ScanKind
from jualan.shipments.settings import get_courier_settings

SUCCESS_CODE = "1"
# Not found; invalid waybill number.
UNKNOWN_PARCEL_CODES = ("999001030", "145003100")
# Unknown account; no permission; wrong signature.
CREDENTIAL_ERROR_CODES = ("145003010", "145003012", "145003030")
SCAN_CODES: dict[ScanKind, tuple[int, ...]] = {
    "picked_up": (10,),
    "in_transit": (20, 30, *range(400, 406), 700, 701),
    "out_for_delivery": (94,),
    "delivered": (100, 702),
    "failed": (703,),
    "returning": (172, 704),
    "terminated": (173, *range(300, 307)),
}
KIND_BY_SCAN_CODE = {str(code): kind for kind, codes in SCAN_CODES.items() for code in codes}


class Detail(Schema):
    scan_time: LocalTime
    desc: CourierText = ""
    scan_type: CourierText = ""
    scan_type_code: CourierText = ""
    scan_network_name: CourierText = ""
    scan_network_city: CourierText = ""


class Parcel(Schema):
    details: list[Detail] | None = None


class TraceResponse(Schema):
    code: CourierText
    data: list[Parcel] | None = None


def calculate_digest(content: str, private_key: str) -> str:
    return b64encode(hashlib.md5((content + private_key).encode()).digest()).decode()


class JntAdapter(CourierAdapter):
    couriers = ("jnt",)
    credential_fields = (
        CredentialField("apiAccount"),
        CredentialField("privateKey", is_secret=True),
        CredentialField("customerCode"),
        CredentialField("password", is_secret=True),
    )

    def fetch_scans(self, client: httpx.Client, request: TrackingRequest) -> list[Scan]:
        credentials = request.credentials
        content = json.dumps(
            {
                "customerCode": credentials["customerCode"],
                "password": credentials["password"],
                "billCode": request.tracking_number,
            }
        )
        response = client.post(
            f"{get_courier_settings().jnt_api_url}/api/logistics/trace",
            data={"bizContent": content},
            headers={
                "apiAccount": credentials["apiAccount"],
                "timestamp": str(int(get_current_time().timestamp() * 1000)),
                "digest": calculate_digest(content, credentials["privateKey"]),
            },
        )
        trace = parse_response(response, TraceResponse)
        if trace.code in CREDENTIAL_ERROR_CODES:
            raise CourierError("credentials_rejected")
        if trace.code not in (SUCCESS_CODE, *UNKNOWN_PARCEL_CODES):
            raise CourierError("unreachable")
        return [
            Scan(
                detail.scan_time,
                KIND_BY_SCAN_CODE.get(detail.scan_type_code),
                detail.desc or detail.scan_type,
                detail.scan_network_name or detail.scan_network_city,
            )
            for parcel in trace.data or []
            for detail in parcel.details or []
        ]
