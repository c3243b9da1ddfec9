"""Responses whose JSON is already encoded. The route's `response_model` documents their shape."""

import json
from collections.abc import Iterable

from fastapi import Response


def encode_page(item_documents: Iterable[str], **fields: str | None) -> str:
    """Return a JSON object with `fields`, and with the encoded documents as its `items`."""
    members = [f'"items":[{",".join(item_documents)}]']
    members += [f'"{name}":{json.dumps(value)}' for name, value in fields.items()]
    return f"{{{','.join(members)}}}"


def build_json_response(document: str) -> Response:
    return Response(document, media_type="application/json")
