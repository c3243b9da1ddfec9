"""Opaque cursors: a schema's JSON in URL-safe Base64."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Any, Self

from pydantic import BaseModel, field_validator

from jualan.errors import InvalidFieldError


class Cursor(BaseModel):
    @field_validator("*")
    @classmethod
    def require_utc(cls, value: Any) -> Any:
        """The server writes UTC, and PostgreSQL rejects an offset past 15:59."""
        if isinstance(value, datetime) and value.utcoffset():
            raise ValueError("must be in UTC")
        return value

    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "must be a nextCursor from this endpoint") from error
