"""Refuses an oversized body or socket message, either of which is read before authentication."""

from typing import Annotated

from fastapi import Depends, HTTPException, Request, status
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jualan.errors import build_http_error_response

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = MEBIBYTE
# These leave room for the form around a file, so that the endpoint can name the file's own limit.
MAX_IMAGE_FORM_BYTES = 2 * MEBIBYTE
MAX_IMPORT_FORM_BYTES = 11 * MEBIBYTE
# A client sends only its token. uvicorn buffers a message up to its own `--ws-max-size` first.
MAX_SOCKET_MESSAGE_LENGTH = 4096


class BodyTooLargeError(HTTPException):
    """An HTTPException, because FastAPI turns any other error from reading a body into a 400."""

    def __init__(self, max_byte_count: int) -> None:
        super().__init__(413, f"The body must not exceed {max_byte_count} bytes.")


def get_body_limit(path: str, headers: Headers) -> int:
    if path.startswith("/imports/"):
        return MAX_IMPORT_FORM_BYTES
    is_form = headers.get("content-type", "").startswith("multipart/form-data")
    return MAX_IMAGE_FORM_BYTES if is_form else MAX_BODY_BYTES


def limit_socket_messages(receive: Receive, send: Send) -> Receive:
    async def receive_within_limit() -> Message:
        message = await receive()
        if len(message.get("text") or message.get("bytes") or "") <= MAX_SOCKET_MESSAGE_LENGTH:
            return message
        await send({"type": "websocket.close", "code": status.WS_1009_MESSAGE_TOO_BIG})
        return {"type": "websocket.disconnect", "code": status.WS_1009_MESSAGE_TOO_BIG}

    return receive_within_limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            receive = limit_socket_messages(receive, send)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        max_byte_count = get_body_limit(scope["path"], headers)
        if int(headers.get("content-length", 0)) > max_byte_count:
            await build_http_error_response(BodyTooLargeError(max_byte_count))(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            # A chunked body has no Content-Length.
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > max_byte_count:
                raise BodyTooLargeError(max_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


async def read_body(request: Request) -> bytes:
    return await request.body()


# For webhooks, whose signatures cover the unparsed body.
RawBody = Annotated[bytes, Depends(read_body)]
