from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from jualan.auth.dependencies import CurrentMember
from jualan.errors import NotFoundError
from jualan.media.storage import get_media_directory

router = APIRouter(tags=["media"])


@router.get("/media/{file_name}", response_class=FileResponse)
def get_media(
    member: CurrentMember, file_name: Annotated[str, Path(pattern=r"^[0-9a-f]{32}\.(jpg|png)$")]
) -> FileResponse:
    path = get_media_directory(member.business_id) / file_name
    if not path.is_file():
        raise NotFoundError(f"Media file {file_name} does not exist.")
    return FileResponse(path)
