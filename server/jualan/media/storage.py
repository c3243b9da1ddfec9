"""Immutable media files, one directory per business, addressed as `/media/<file name>`."""

import os
from pathlib import Path, PurePosixPath
from typing import NamedTuple
from uuid import UUID, uuid4

from PIL import Image

from jualan.config import get_settings
from jualan.media.images import encode_photo, encode_thumbnail


class StoredPhoto(NamedTuple):
    url: str
    thumbnail_url: str


def get_media_directory(business_id: UUID) -> Path:
    return get_settings().media_directory / str(business_id)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def store_media(business_id: UUID, content: bytes, extension: str) -> str:
    """Write `content` to disk and return its address. Call it before committing the address."""
    path = get_media_directory(business_id) / f"{uuid4().hex}.{extension}"
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        # The phone deletes its copy after the response, so the file must survive a power failure.
        os.fsync(file.fileno())
    sync_directory(path.parent)
    return f"/media/{path.name}"


def store_photo(business_id: UUID, image: Image.Image) -> StoredPhoto:
    return StoredPhoto(
        store_media(business_id, encode_photo(image), "jpg"),
        store_media(business_id, encode_thumbnail(image), "jpg"),
    )


def delete_media(business_id: UUID, *urls: str | None) -> None:
    for url in filter(None, urls):
        (get_media_directory(business_id) / PurePosixPath(url).name).unlink(missing_ok=True)
