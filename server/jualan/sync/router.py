from fastapi import APIRouter, WebSocket

from jualan.auth.dependencies import CurrentMember
from jualan.database import open_read_session
from jualan.sync import changes
from jualan.sync.sockets import serve_socket

router = APIRouter(tags=["sync"])


@router.get("/changes")
def get_changes(member: CurrentMember, cursor: str | None = None) -> changes.Changes:
    """Return the rows changed after `cursor`; without `cursor`, only the current cursor."""
    with open_read_session() as session:
        return changes.get_changes(session, member.business_id, cursor)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket) -> None:
    await serve_socket(websocket)
