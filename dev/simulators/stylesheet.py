"""The stylesheet of the simulators' pages."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

router = APIRouter()


@router.get("/style.css")
async def get_stylesheet() -> FileResponse:
    return FileResponse(Path(__file__).parent / "style.css")
