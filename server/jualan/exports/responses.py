from collections.abc import Iterator
from typing import Any

from fastapi.responses import StreamingResponse

CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}


def build_csv_response(file_name: str, chunks: Iterator[bytes]) -> StreamingResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return StreamingResponse(chunks, headers=headers, media_type="text/csv")
