"""Named errors and their one mapping to `{code, message, fields?}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import ClassVar

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from jualan.schemas import Schema

logger = logging.getLogger(__name__)

# A body can hold many thousands of invalid values, and the response must not grow with them.
MAX_REPORTED_FIELD_COUNT = 50


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """Base of every error that a client sees. The app translates `code`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        message: str,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "invalid_request"

    def __init__(self, field_name: str, reason: str) -> None:
        super().__init__(f"{field_name}: {reason}", {field_name: reason})


def build_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def build_http_error_response(error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    # The name of 413 differs between Python versions.
    code = "body_too_large" if status == 413 else status.name.lower()
    body = ErrorResponse(code=code, message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        message = "; ".join(f"{field_name}: {reason}" for field_name, reason in fields.items())
        body = ErrorResponse(code=InvalidFieldError.code, message=message, fields=fields)
        return build_error_response(InvalidFieldError.status_code, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return build_http_error_response(error)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(psycopg.OperationalError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        body = ErrorResponse(code="service_unavailable", message="The database is unavailable.")
        return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)

    # Starlette raises the error again after this response, so uvicorn still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="The server failed unexpectedly.")
        return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
