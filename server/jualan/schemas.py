"""Base class and field types shared by every request and response schema."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from jualan.text import clean_text

MAX_CODE_LENGTH = 64
MAX_NAME_LENGTH = 120
MAX_LONG_TEXT_LENGTH = 2000


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class Identified(Schema):
    id: UUID


def clean_text_input(value: Any) -> Any:
    return clean_text(value) if isinstance(value, str) else value


def clean_optional_text_input(value: Any) -> Any:
    return (clean_text(value) or None) if isinstance(value, str) else value


def require_unique_ids(rows: list[Identified]) -> list[Identified]:
    if len({row.id for row in rows}) < len(rows):
        raise ValueError("each id must be unique")
    return rows


UniqueIds = AfterValidator(require_unique_ids)
CleanText = BeforeValidator(clean_text_input)
# Turns blank text into None.
CleanOptionalText = BeforeValidator(clean_optional_text_input)

Code = Annotated[str, StringConstraints(min_length=1, max_length=MAX_CODE_LENGTH), CleanText]
Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), CleanText]
LongText = Annotated[str, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH), CleanText]
OptionalCode = Annotated[Code | None, CleanOptionalText]
OptionalName = Annotated[Name | None, CleanOptionalText]
OptionalLongText = Annotated[LongText | None, CleanOptionalText]
