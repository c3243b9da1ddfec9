"""Signed HTTP calls to the Shopee Open Platform, and the classification of their errors."""

import logging
from decimal import Decimal
from functools import cache
from http import HTTPStatus
from typing import Any, NamedTuple, TypeVar

import httpx
from pydantic import ValidationError

from jualan.periods import get_current_time
from jualan.shopee.models import SyncErrorCode
from jualan.shopee.payloads import Payload
from jualan.shopee.settings import get_partner
from jualan.shopee.signatures import sign_request

# At INFO level httpx logs every URL, and Shopee requires the access token in the query.
logging.getLogger("httpx").setLevel(logging.WARNING)

TIMEOUT_SECONDS = 10
RATE_LIMIT_ERRORS = {"error_rate_limit", "error_limit"}
SERVER_ERRORS = {"error_server", "error_network"}
# The first spelling is Shopee's own.
ACCESS_TOKEN_ERRORS = {"invalid_acceess_token", "invalid_access_token", "error_auth"}
AUTHORIZATION_ERRORS = {
    "refresh_token_expired",
    "error_shop_refresh_token",
    "shop_access_expired",
    "shop_no_linked",
    "partner_shop_no_link",
    "shop_banned",
}

PayloadT = TypeVar("PayloadT", bound=Payload)


class ShopeeError(Exception):
    """A failed call. `detail` is Shopee's error code or the transport failure, never a URL."""

    def __init__(self, code: SyncErrorCode, detail: str) -> None:
        super().__init__(f"{code}: {detail}")
        self.code = code
        self.detail = detail

    @property
    def is_transient(self) -> bool:
        return self.code in ("shopee_unavailable", "shopee_rate_limited")


class ShopAccess(NamedTuple):
    access_token: str
    shop_id: int


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=TIMEOUT_SECONDS)


def classify_error(status_code: int, error_name: str) -> SyncErrorCode:
    if status_code == HTTPStatus.TOO_MANY_REQUESTS or error_name in RATE_LIMIT_ERRORS:
        return "shopee_rate_limited"
    if error_name in AUTHORIZATION_ERRORS:
        return "shopee_authorization_ended"
    if httpx.codes.is_server_error(status_code) or error_name in SERVER_ERRORS or not error_name:
        return "shopee_unavailable"
    return "shopee_refused"


def parse_response(response: httpx.Response, payload_type: type[PayloadT]) -> PayloadT:
    """Decide on the body's `error`, because Shopee sends errors with 200 as well as with 4xx."""
    try:
        body = response.json(parse_float=Decimal)
    except ValueError:
        body = None
    # Some codes have a module prefix, as in `logistics.error_param`.
    error_name = str(body.get("error") or "").split(".")[-1] if isinstance(body, dict) else ""
    if error_name or not response.is_success or not isinstance(body, dict):
        code = classify_error(response.status_code, error_name)
        raise ShopeeError(code, error_name or f"HTTP {response.status_code}")
    try:
        # Token and shop calls have no `response` wrapper, and `warning` is always outside it.
        return payload_type.model_validate(body | (body.get("response") or {}))
    except ValidationError:
        raise ShopeeError("shopee_refused", f"invalid {payload_type.__name__} response") from None


def call_api(
    path: str,
    payload_type: type[PayloadT],
    *,
    access: ShopAccess | None = None,
    parameters: dict[str, Any] | None = None,
    body: dict[str, Any] | None = None,
) -> PayloadT:
    """Send a GET, or with `body` a POST, to `path`, which is relative to `/api/v2/`."""
    partner = get_partner()
    api_path = f"/api/v2/{path}"
    timestamp = int(get_current_time().timestamp())
    query = {
        "partner_id": partner.id,
        "timestamp": timestamp,
        "sign": sign_request(partner.key, partner.id, api_path, timestamp, *(access or ())),
        **(access._asdict() if access else {}),
        **(parameters or {}),
    }
    try:
        response = get_http_client().request(
            "POST" if body else "GET", partner.api_url + api_path, params=query, json=body
        )
    except httpx.RequestError as error:
        raise ShopeeError("shopee_unavailable", type(error).__name__) from None
    return parse_response(response, payload_type)
