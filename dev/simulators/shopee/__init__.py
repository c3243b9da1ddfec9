"""A simulator of the Shopee Open Platform v2. Its shops live in memory."""

from fastapi import FastAPI

from dev.simulators.shopee import api, authorization, control
from dev.simulators.shopee.platform import (
    PARTNER_ID,
    PARTNER_KEY,
    PUSH_KEY,
    Platform,
    PlatformError,
)


def create_app() -> FastAPI:
    app = FastAPI(title="Shopee simulator", openapi_url=None)
    app.state.platform = Platform()
    app.add_exception_handler(PlatformError, api.handle_platform_error)
    for router in (api.router, authorization.router, control.router):
        app.include_router(router)
    return app


def get_environment(simulator_url: str) -> dict[str, str]:
    """Return the server's settings. Pushes go to the server named by each `redirect_uri`."""
    return {
        "SHOPEE_PARTNER_ID": str(PARTNER_ID),
        "SHOPEE_PARTNER_KEY": PARTNER_KEY,
        "SHOPEE_PUSH_KEY": PUSH_KEY,
        "SHOPEE_API_URL": simulator_url,
        "SHOPEE_AUTHORIZATION_URL": f"{simulator_url}/auth",
    }
