"""A ceiling on each client's request rate, counted in this worker's memory.

It stops a runaway client at no cost per request. Guessing is limited in `rate_limits`.
"""

import time
from collections import Counter
from math import ceil

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from jualan.config import get_settings
from jualan.errors import ErrorResponse, build_error_response
from jualan.rate_limits.service import RateLimitedError

WINDOW_SECONDS = 60
# Credentials are not verified here, so a client could otherwise invent one for each request.
MAX_CREDENTIALS_PER_ADDRESS = 10_000


def get_client_keys(scope: Scope) -> tuple[int, int]:
    """Return hashes of the client (its credential, or else its address) and of its address."""
    headers = Headers(scope=scope)
    credential = headers.get("authorization") or headers.get("x-business-key")
    address, _ = scope.get("client") or (None, None)
    return hash(("credential", credential) if credential else address), hash(address)


class RequestRateMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.window_end = 0.0
        self.request_counts: Counter[int] = Counter()
        self.credential_counts: Counter[int] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan" and not self.admit_request(*get_client_keys(scope)):
            error = RateLimitedError(ceil(self.window_end - time.monotonic()))
            body = ErrorResponse(code=error.code, message=error.message)
            await build_error_response(error.status_code, body, error.headers)(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    def admit_request(self, client_key: int, address_key: int) -> bool:
        now = time.monotonic()
        if now >= self.window_end:
            self.window_end = now + WINDOW_SECONDS
            self.request_counts.clear()
            self.credential_counts.clear()
        if client_key not in self.request_counts:
            if self.credential_counts[address_key] >= MAX_CREDENTIALS_PER_ADDRESS:
                return False
            self.credential_counts[address_key] += 1
        self.request_counts[client_key] += 1
        return self.request_counts[client_key] <= get_settings().max_requests_per_minute
