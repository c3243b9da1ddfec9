from dataclasses import dataclass, field
from functools import cache

from pydantic import SecretStr

from jualan.config import EnvironmentSettings, get_settings
from jualan.errors import ApiError

CALLBACK_PATH = "/channels/shopee/callback"
PUSH_PATH = "/webhooks/shopee"


class ShopeeNotConfiguredError(ApiError):
    status_code = 409
    code = "shopee_not_configured"


class ShopeeSettings(EnvironmentSettings):
    shopee_partner_id: int | None = None
    shopee_partner_key: SecretStr | None = None
    # Defaults to the partner key.
    shopee_push_key: SecretStr | None = None
    shopee_api_url: str = "https://partner.shopeemobile.com"
    shopee_authorization_url: str = "https://open.shopee.com/auth"


@dataclass(frozen=True)
class Partner:
    """This server's Shopee Open Platform app."""

    id: int
    key: str = field(repr=False)
    push_key: str = field(repr=False)
    api_url: str
    authorization_url: str
    callback_url: str
    push_url: str


@cache
def find_partner() -> Partner | None:
    settings = ShopeeSettings()
    public_url = get_settings().public_url
    if not (settings.shopee_partner_id and settings.shopee_partner_key and public_url):
        return None
    return Partner(
        id=settings.shopee_partner_id,
        key=settings.shopee_partner_key.get_secret_value(),
        push_key=(settings.shopee_push_key or settings.shopee_partner_key).get_secret_value(),
        api_url=settings.shopee_api_url.rstrip("/"),
        authorization_url=settings.shopee_authorization_url,
        callback_url=public_url + CALLBACK_PATH,
        push_url=public_url + PUSH_PATH,
    )


def get_partner() -> Partner:
    partner = find_partner()
    if partner is None:
        raise ShopeeNotConfiguredError(
            "Shopee requires SHOPEE_PARTNER_ID, SHOPEE_PARTNER_KEY and PUBLIC_URL on the server."
        )
    return partner
