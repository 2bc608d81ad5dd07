"""Turns every exception into the API's one error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ConfigDict
from pydantic_core import to_json
from sqlalchemy.exc import DataError, SQLAlchemyError
from starlette.exceptions import HTTPException

from slipway.core.database import describe_transient_error
from slipway.core.errors import ApiError
from slipway.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class FieldError(ApiModel):
    path: str
    type: str
    message: str


class ErrorResponse(ApiModel):
    model_config = ConfigDict(extra="allow", json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: list[FieldError] | None = None


def build_error_response(
    status_code: int, code: str, message: str, details: Mapping[str, Any] | None = None
) -> Response:
    content = to_json({"code": code, "message": message, **(details or {})})
    return Response(content, status_code, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        response = build_error_response(error.status_code, error.code, error.message, error.details)
        if retry_after_seconds := error.details.get("retryAfterSeconds"):
            response.headers["Retry-After"] = str(retry_after_seconds)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The rejected input is never echoed: it may contain a card number.
        fields = [
            FieldError(
                path=".".join(map(str, item["loc"][1:])), type=item["type"], message=item["msg"]
            )
            for item in error.errors()
        ]
        message = "; ".join(f"{field.path}: {field.message}" for field in fields)
        return build_error_response(422, "validation_failed", message, {"fields": fields})

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = HTTPStatus(error.status_code).name.lower()
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(DataError)
    async def handle_unstorable_value(request: Request, error: DataError) -> Response:
        message = "request contains a NUL character or a number that the database cannot store"
        return build_error_response(422, "invalid_value", message)

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(request: Request, error: SQLAlchemyError) -> Response:
        description = describe_transient_error(error)
        if description is None:
            raise error
        logger.warning("database is unavailable: %s", description)
        return build_error_response(503, "database_unavailable", "database is unavailable; retry")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        # Starlette raises `error` again afterwards, so Uvicorn logs it and closes the connection.
        response = build_error_response(500, "internal_error", "server failed; see its log")
        response.headers["Connection"] = "close"
        return response
