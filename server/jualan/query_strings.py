"""Validates a query string with one Pydantic call, for the most frequent requests.

FastAPI's `Query()` inspects each field's annotation on every request, which takes a quarter of the
time of an order list.
"""

from typing import Any, TypeVar, get_origin

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from jualan.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


def parse_query(schema: type[SchemaT], request: Request) -> SchemaT:
    values: dict[str, Any] = dict(request.query_params)
    for name, field in schema.model_fields.items():
        alias = field.alias or name
        if alias in values and get_origin(field.annotation) is list:
            values[alias] = request.query_params.getlist(alias)
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        details = [detail | {"loc": ("query", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


def describe_query(schema: type[Schema]) -> dict[str, Any]:
    """Return the route's `openapi_extra`. Every field of `schema` must be optional."""
    properties = schema.model_json_schema()["properties"]
    return {
        "parameters": [
            {"name": name, "in": "query", "required": False, "schema": field_schema}
            | (
                {"description": field_schema["description"]}
                if "description" in field_schema
                else {}
            )
            for name, field_schema in properties.items()
        ]
    }
