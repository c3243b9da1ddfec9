"""The state shared by all shops, and the checks that Shopee applies to every call."""

import asyncio
import hashlib
import hmac
import secrets
from dataclasses import dataclass, field
from typing import Annotated, Any

from fastapi import Depends, Request

from dev.simulators.shopee.shop import HOUR, Shop, get_timestamp

PARTNER_ID = 1000001
PARTNER_KEY = "simulator-partner-key"
PUSH_KEY = "simulator-push-key"
SIGNATURE_LIFETIME = 300
ACCESS_TOKEN_LIFETIME = 4 * HOUR
REPLACED_TOKEN_LIFETIME = 300
CODE_LIFETIME = 600
# Longer than the server's HTTP timeout.
TIMEOUT_DELAY = 15

ERROR_BY_FAILURE_KIND = {
    "rate_limit": ("error_rate_limit", 429),
    "server_error": ("error_server", 200),
    "permission": ("error_api_permission", 403),
    "timeout": ("error_network", 504),
}


class PlatformError(Exception):
    def __init__(self, name: str, status_code: int = 200) -> None:
        super().__init__(name)
        self.name = name
        self.status_code = status_code


@dataclass
class Platform:
    shops: dict[int, Shop] = field(default_factory=dict)
    # The shop id and expiry time of each unused authorisation code.
    codes: dict[str, tuple[int, int]] = field(default_factory=dict)

    def create_shop(self, push_url: str) -> Shop:
        # Random, because the server remembers shop ids across a restart of the simulator.
        shop = Shop(10**9 + secrets.randbelow(10**9), push_url)
        self.shops[shop.id] = shop
        return shop

    def issue_code(self, shop: Shop) -> str:
        code = secrets.token_hex(16)
        self.codes[code] = (shop.id, get_timestamp() + CODE_LIFETIME)
        return code


async def get_platform(request: Request) -> Platform:
    return request.app.state.platform


CurrentPlatform = Annotated[Platform, Depends(get_platform)]


def sign_text(key: str, text: str) -> str:
    return hmac.new(key.encode(), text.encode(), hashlib.sha256).hexdigest()


def issue_tokens(shop: Shop) -> dict[str, Any]:
    now, access_token = get_timestamp(), secrets.token_hex(16)
    for token, expiry_time in shop.access_tokens.items():
        shop.access_tokens[token] = min(expiry_time, now + REPLACED_TOKEN_LIFETIME)
    shop.access_tokens[access_token] = now + ACCESS_TOKEN_LIFETIME
    shop.refresh_token = secrets.token_hex(16)
    return {
        "access_token": access_token,
        "refresh_token": shop.refresh_token,
        "expire_in": ACCESS_TOKEN_LIFETIME,
    }


def get_api_path(request: Request) -> str:
    """Return the path without the prefix under which the simulator is mounted."""
    return request.url.path[request.url.path.index("/api/v2/") :]


async def verify_signature(request: Request, partner_id: int, timestamp: int, sign: str) -> None:
    shop_parts = "".join(request.query_params.get(name, "") for name in ("access_token", "shop_id"))
    base_string = f"{partner_id}{get_api_path(request)}{timestamp}{shop_parts}"
    if partner_id != PARTNER_ID or abs(get_timestamp() - timestamp) > SIGNATURE_LIFETIME:
        raise PlatformError("error_param")
    if sign != sign_text(PARTNER_KEY, base_string):
        raise PlatformError("error_sign", 403)


async def raise_injected_failure(request: Request, shop: Shop) -> None:
    for failure in shop.failures:
        if failure.remaining_count and failure.path in get_api_path(request):
            failure.remaining_count -= 1
            if failure.kind == "timeout":
                await asyncio.sleep(TIMEOUT_DELAY)
            raise PlatformError(*ERROR_BY_FAILURE_KIND[failure.kind])


async def authenticate_shop(
    request: Request, platform: CurrentPlatform, shop_id: int, access_token: str
) -> Shop:
    shop = platform.shops.get(shop_id)
    if (
        shop is None
        or shop.is_revoked
        or shop.access_tokens.get(access_token, 0) <= get_timestamp()
    ):
        raise PlatformError("invalid_acceess_token", 403)
    await raise_injected_failure(request, shop)
    return shop


AuthenticatedShop = Annotated[Shop, Depends(authenticate_shop)]
