"""Request field types that accept only what PostgreSQL can store, without coercion.

Narrow one with `Annotated[Text, Field(max_length=2000)]`.
"""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    HttpUrl,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
)

INT32_MAX = 2**31 - 1
MIN_YEAR = 1970
MAX_YEAR = 2999

TEXT_PATTERN = r"^[^\u0000]*$"
SINGLE_LINE_PATTERN = r"^[^\u0000-\u001f\u007f-\u009f\u2028\u2029]*$"
PATTERN_MESSAGES = {
    TEXT_PATTERN: "Text must not contain a NUL character",
    SINGLE_LINE_PATTERN: "Text must not contain line breaks or control characters",
}

# pydantic rejects lone surrogates in any string that has a constraint.
Text = Annotated[str, StringConstraints(strict=True, pattern=TEXT_PATTERN)]
SingleLine = Annotated[
    str, StringConstraints(strict=True, strip_whitespace=True, pattern=SINGLE_LINE_PATTERN)
]
ShortText = Annotated[SingleLine, Field(max_length=200)]
Name = Annotated[ShortText, Field(min_length=1)]

Boolean = Annotated[bool, Field(strict=True)]
Integer = Annotated[int, Field(strict=True, ge=-INT32_MAX, le=INT32_MAX)]
Count = Annotated[Integer, Field(ge=0)]
Fraction = Annotated[float, Field(strict=True, allow_inf_nan=False, ge=0, le=1)]


def _parse_local_timestamp(value: object) -> datetime:
    try:
        # fromisoformat would read a date alone as midnight.
        is_text_with_time = isinstance(value, str) and len(value) > len("2030-04-12")
        timestamp = datetime.fromisoformat(str(value)) if is_text_with_time else value
    except ValueError:
        timestamp = None
    if not isinstance(timestamp, datetime):
        raise ValueError("Time must be ISO 8601, such as 2030-04-12T09:00:00-05:00")
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"Year must be from {MIN_YEAR} to {MAX_YEAR}")
    return timestamp


def _parse_timestamp(value: object) -> datetime:
    timestamp = _parse_local_timestamp(value)
    if timestamp.tzinfo is None:
        raise ValueError("Time must be ISO 8601 with an offset, such as 2030-04-12T09:00:00-05:00")
    return timestamp.astimezone(UTC)


def _normalize_email(value: str) -> str:
    message = "Enter a valid e-mail address"
    # The email package would decode an RFC 2047 encoded word into a different address.
    if "=?" in value:
        raise ValueError(message)
    try:
        # Not every mail server supports SMTPUTF8, so the local part must be ASCII.
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError(message) from None
    return (address.ascii_email or address.normalized).lower()


def _check_web_url(value: str) -> str:
    message = "Enter a link that starts with http:// or https://"
    try:
        HttpUrl(value)
    except ValidationError:
        raise ValueError(message) from None
    if not value.lower().startswith(("http://", "https://")):
        raise ValueError(message)
    return value


_get_time_zone_names = cache(available_timezones)


def _check_time_zone(value: str) -> str:
    # Some systems list "localtime" and "Factory", which the app's Intl rejects.
    if value not in _get_time_zone_names() or value in ("localtime", "Factory"):
        raise ValueError("Time zone must be an IANA name, such as America/Chicago")
    return value


Timestamp = Annotated[AwareDatetime, BeforeValidator(_parse_timestamp)]
# The offset is optional; see `resolve_local_time`.
LocalTimestamp = Annotated[datetime, BeforeValidator(_parse_local_timestamp)]
Email = Annotated[
    SingleLine,
    Field(max_length=254),
    AfterValidator(_normalize_email),
    WithJsonSchema({"type": "string", "format": "email", "maxLength": 254}),
]
WebUrl = Annotated[SingleLine, Field(max_length=2000), AfterValidator(_check_web_url)]
TimeZoneName = Annotated[Name, AfterValidator(_check_time_zone)]
