"""One client's WebSocket: authentication, events and heartbeats."""

import asyncio
from contextlib import suppress

import anyio
import psycopg
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import BaseModel, ValidationError

from jualan.auth.dependencies import MemberCaller, authenticate_member
from jualan.businesses.queries import fetch_business
from jualan.errors import ApiError, UnauthorizedError
from jualan.sync.hub import EventQueue, event_hub

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(BaseModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    """Return the bearer header's token or, as a browser cannot set it, the first message's."""
    _, token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    if token:
        return token
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def forward_events(websocket: WebSocket, queue: EventQueue, member: MemberCaller) -> None:
    """Forward events, and return when the next heartbeat is due."""
    with suppress(TimeoutError):
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            while event := await queue.get():
                if event.type != "access.changed":
                    await websocket.send_text(event.model_dump_json(include={"type", "id"}))
                elif event.id == member.user_id:
                    return


async def send_messages(websocket: WebSocket, token: str) -> None:
    # A disconnect cancels this task, and cancelling a statement would cost its pooled connection.
    with anyio.CancelScope(shield=True):
        member = await authenticate_member(token)
    with event_hub.subscribe(member.business_id) as queue:
        while True:
            with anyio.CancelScope(shield=True):
                business = await fetch_business(member.business_id)
            await websocket.send_json({"type": "heartbeat", "revision": business.revision})
            await forward_events(websocket, queue, member)
            with anyio.CancelScope(shield=True):
                current_member = await authenticate_member(token)
            if current_member.business_id != member.business_id:
                raise UnauthorizedError("The user has moved to another business.")


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = None
    try:
        token = await receive_token(websocket)
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(send_messages, websocket, token)
            tasks.start_soon(wait_for_disconnect, websocket)
    except* (ApiError, ValidationError):
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (psycopg.OperationalError, TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
