"""Responses whose JSON is already encoded. The route's `response_model` documents their shape."""

from collections.abc import Iterable, Mapping
from typing import Any

from fastapi import Response
from pydantic_core import to_json


def encode_object(document_lists: Mapping[str, Iterable[str]], **fields: Any) -> str:
    """Return a JSON object with an array for each list of encoded documents, and with `fields`."""
    members = [f'"{name}":[{",".join(documents)}]' for name, documents in document_lists.items()]
    members += [f'"{name}":{to_json(value).decode()}' for name, value in fields.items()]
    return f"{{{','.join(members)}}}"


def build_json_response(document: str) -> Response:
    return Response(document, media_type="application/json")
