"""Immutable media files, one directory per business, addressed as `/media/<file name>`."""

import asyncio
import os
from collections.abc import Callable
from pathlib import Path, PurePosixPath
from typing import NamedTuple
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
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


async def store_media(business_id: UUID, content: bytes, extension: str) -> str:
    """Write `content` to disk and return its address. Call it before committing the address."""
    path = get_media_directory(business_id) / f"{uuid4().hex}.{extension}"
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        # The phone deletes its copy after the response, so the file must survive a power failure.
        await asyncio.to_thread(os.fsync, file.fileno())
    await asyncio.to_thread(sync_directory, path.parent)
    return f"/media/{path.name}"


async def store_photo(business_id: UUID, image: Image.Image) -> StoredPhoto:
    async def store_jpeg(encode: Callable[[Image.Image], bytes]) -> str:
        return await store_media(business_id, await asyncio.to_thread(encode, image), "jpg")

    return StoredPhoto(
        *await asyncio.gather(store_jpeg(encode_photo), store_jpeg(encode_thumbnail))
    )


def delete_media(business_id: UUID, *urls: str | None) -> None:
    for url in filter(None, urls):
        (get_media_directory(business_id) / PurePosixPath(url).name).unlink(missing_ok=True)
