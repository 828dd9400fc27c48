"""Domain exceptions. `error_handlers` turns them into HTTP responses."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from fairplanner.core.fields import PATTERN_MESSAGES


class ApiError(Exception):
    """`error_code` is a stable identifier; `detail` is a sentence that the app can show."""

    status_code: ClassVar[HTTPStatus]

    def __init__(self, error_code: str, detail: str, fields: dict[str, str] | None = None) -> None:
        # Passing both keeps the exception picklable, for errors raised in a worker process.
        super().__init__(error_code, detail)
        self.error_code = error_code
        self.detail = detail
        self.fields = fields

    @property
    def headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    @property
    def headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class TooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, detail: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limit_exceeded", detail)
        self.retry_after_seconds = retry_after_seconds

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


def build_field_error(field_name: str, message: str) -> InvalidInputError:
    return InvalidInputError("validation_failed", message, {field_name: message})


def _get_validation_message(error: Mapping[str, Any]) -> str:
    message: str = error["msg"]
    if error["type"] == "string_pattern_mismatch":
        return PATTERN_MESSAGES.get(error["ctx"]["pattern"], message)
    if error["type"] == "model_type":
        return "Input should be a JSON object"
    return message.removeprefix("Value error, ").removesuffix(".")


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> InvalidInputError:
    """Convert pydantic's `errors` to one message per field, omitting the rejected input."""
    fields: dict[str, str] = {}
    for error in errors:
        path = ".".join(str(segment) for segment in error["loc"])
        fields.setdefault(path, _get_validation_message(error))
    detail = " ".join(
        f"{path}: {message}." if path else f"{message}." for path, message in fields.items()
    )
    fields.pop("", None)
    return InvalidInputError("validation_failed", detail, fields or None)
