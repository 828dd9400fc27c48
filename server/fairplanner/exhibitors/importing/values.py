"""Parsers for the cells of an exhibitor list. They raise ValueError, like those they build on."""

import re
from collections.abc import Callable, Iterable
from typing import Any

from pydantic import TypeAdapter, ValidationError

from fairplanner.core.errors import convert_validation_errors
from fairplanner.core.fields import Email, Name, WebUrl
from fairplanner.exhibitors.fields import Description, ValueList
from fairplanner.spreadsheets.cells import (
    collapse_whitespace,
    is_placeholder,
    normalize_keyword,
)

# Separators inside parentheses, as in "Science (Biology, Physics)", and in "$5,000" do not split.
_LIST_SEPARATOR = re.compile(r"[;|\n]|(?!(?<=\d),\d{3}),(?![^()]{0,200}\))")
_SENTENCE_SEPARATOR = re.compile(r"[;|\n]")
# A bullet, the "and" before a last item, "etc.", and a full stop that ends no abbreviation.
_LIST_DECORATION = re.compile(r"^([•·▪]\s?|[-*]\s|(and|&)\s|etc\.?$)|(?<=[a-z]{4})\.$")
_JSON_ARRAY = TypeAdapter(list[str])
_URL_SCHEME = re.compile(r"[a-z][a-z0-9+-]*:(?!\d)", re.I)
_HOST_AND_PATH = re.compile(r"https?://[\w-]+(\.[\w-]+)+\.?(:\d+)?([/?#]\S*)?", re.I)


def build_validator(field_type: Any) -> Callable[[object], Any]:
    """Return a function that applies the rules which the admin API has for `field_type`."""
    adapter = TypeAdapter(field_type)

    def validate_value(value: object) -> Any:
        try:
            return adapter.validate_python(value)
        except ValidationError as error:
            errors = [{**item, "loc": ()} for item in error.errors()]
            raise ValueError(convert_validation_errors(errors).detail) from error

    return validate_value


parse_description: Callable[[str], str] = build_validator(Description)
_validate_name: Callable[[str], str] = build_validator(Name)
_validate_email: Callable[[str], str] = build_validator(Email)
_validate_url: Callable[[str], str] = build_validator(WebUrl)
_validate_list: Callable[[list[str]], list[str]] = build_validator(ValueList)


def parse_short_text(text: str) -> str:
    if not any(map(str.isalnum, text)):
        raise ValueError("Expected letters or digits.")
    return _validate_name(collapse_whitespace(text))


def parse_state(text: str) -> str:
    """Return a two-letter code in capitals, and any other name as written."""
    code = normalize_keyword(text)
    return code.upper() if len(code) == 2 else parse_short_text(text)


def parse_list(text: str) -> list[str]:
    return _split_list(text, _LIST_SEPARATOR)


def parse_incentives(text: str) -> list[str]:
    """An incentive may contain commas if the cell separates its items in another way."""
    separator = _SENTENCE_SEPARATOR if _SENTENCE_SEPARATOR.search(text) else _LIST_SEPARATOR
    return _split_list(text, separator)


def _split_list(text: str, separator: re.Pattern[str]) -> list[str]:
    try:
        # Some form services export a multiple choice as ["Math","Art"].
        raw_items = _JSON_ARRAY.validate_json(text)
    except ValidationError:
        raw_items = separator.split(text)
    return clean_list(raw_items)


def clean_list(raw_items: Iterable[str]) -> list[str]:
    items = (_LIST_DECORATION.sub("", collapse_whitespace(item)) for item in raw_items)
    return _validate_list(list(dict.fromkeys(item for item in items if not is_placeholder(item))))


def parse_url(text: str) -> str:
    url = text if _URL_SCHEME.match(text) else f"https://{text}"
    if not _HOST_AND_PATH.fullmatch(url):
        raise ValueError("Expected one web address, such as https://example.org.")
    return _validate_url(url)


def parse_email(text: str) -> str:
    return _validate_email(text.removeprefix("mailto:"))
