from fastapi import APIRouter, Response, WebSocket

from jualan.auth.dependencies import CurrentMember
from jualan.responses import build_json_response
from jualan.sync import changes
from jualan.sync.sockets import serve_socket

router = APIRouter(tags=["sync"])


@router.get("/changes", response_model=changes.Changes)
async def get_changes(member: CurrentMember, cursor: str | None = None) -> Response:
    """Return the rows changed after `cursor`; without `cursor`, only the current cursor."""
    return build_json_response(await changes.fetch_changes(member.business_id, cursor))


@router.websocket("/ws")
async def open_socket(websocket: WebSocket) -> None:
    await serve_socket(websocket)
