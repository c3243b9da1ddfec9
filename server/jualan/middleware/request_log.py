"""Gives each request an id, one log line and the default response headers."""

import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jualan.logs import request_id

logger = logging.getLogger("jualan.requests")

# Without no-store, iOS writes responses to its URL cache on disk, where they outlast a sign-out.
DEFAULT_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # Each request runs in its own task. The id stays set for uvicorn's log of an exception.
        current_id = uuid4().hex
        request_id.set(current_id)
        started_at = time.perf_counter()
        status = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).update(DEFAULT_HEADERS | {"X-Request-Id": current_id})
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            # The route's template, never the path or query, which can hold a name or a phone.
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "durationMs": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
