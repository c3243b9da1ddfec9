"""Opaque cursors: a schema's JSON in URL-safe Base64."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Self

from pydantic import BaseModel

from jualan.errors import InvalidFieldError


class Cursor(BaseModel):
    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "must be a nextCursor from this endpoint") from error
