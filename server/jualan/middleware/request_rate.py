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


def get_client_key(scope: Scope) -> int:
    """Identify a client by its credential, or else by its address, without keeping either."""
    headers = Headers(scope=scope)
    credential = headers.get("authorization") or headers.get("x-business-key")
    address, _ = scope.get("client") or (None, None)
    return hash(credential or address)


class RequestRateMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.window_end = 0.0
        self.request_counts: Counter[int] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and not self.admit_request(get_client_key(scope)):
            error = RateLimitedError(ceil(self.window_end - time.monotonic()))
            body = ErrorResponse(code=error.code, message=error.message)
            await build_error_response(error.status_code, body, error.headers)(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    def admit_request(self, client_key: int) -> bool:
        now = time.monotonic()
        if now >= self.window_end:
            self.window_end = now + WINDOW_SECONDS
            self.request_counts.clear()
        self.request_counts[client_key] += 1
        return self.request_counts[client_key] <= get_settings().max_requests_per_minute
