"""Maps every failure to the `{errorCode, detail, fields}` body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fairplanner.core.errors import (
    ApiError,
    ConflictError,
    UnavailableError,
    convert_validation_errors,
)
from fairplanner.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error)
    return build_error_response(error.status_code, body, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The first segment of a location is "body", "query" or "path". After "body", a JSON syntax
    # error has a character offset instead of a field.
    errors = [
        {**item, "loc": () if item["type"] == "json_invalid" else item["loc"][1:]}
        for item in error.errors()
    ]
    return await handle_api_error(request, convert_validation_errors(errors))


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        raise error  # BodyLimitMiddleware knows the limit and answers.
    body = ErrorResponse(error_code=HTTPStatus(error.status_code).name.lower(), detail=error.detail)
    return build_error_response(error.status_code, body, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", getattr(error, "orig", error))
    detail = "The service is temporarily unavailable. Try again in a moment."
    return await handle_api_error(request, UnavailableError("database_unavailable", detail))


async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
    """Answer 409 when a concurrent request deleted a row that this one refers to."""
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    logger.warning("Foreign key violation: %s", error.orig.diag.constraint_name)
    detail = "Something that this change refers to no longer exists."
    return await handle_api_error(request, ConflictError("reference_deleted", detail))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    body = ErrorResponse(error_code="internal_error", detail="Something went wrong on our side.")
    return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
