"""Parsers for the cells of an exhibitor list. They raise ValueError, like those they build on."""

import re
from collections.abc import Callable
from typing import Any

from pydantic import TypeAdapter, ValidationError

from fairplanner.core.errors import convert_validation_errors
from fairplanner.core.fields import Email, Name, WebUrl
from fairplanner.exhibitors.models import ExhibitorType
from fairplanner.exhibitors.schemas import Description, OpenPositions, StartingSalary, ValueList
from fairplanner.spreadsheets.cells import (
    collapse_whitespace,
    is_placeholder,
    normalize_code,
    normalize_keyword,
    parse_quantity,
)

# "Independent" is absent: it means a private school in some states and a district in Texas.
_TYPE_SPELLINGS = {
    ExhibitorType.PUBLIC: ["public", "public school", "public schools", "traditional public"],
    ExhibitorType.CHARTER: [
        "charter",
        "charter school",
        "charter network",
        "public charter",
        "public charter school",
    ],
    ExhibitorType.PRIVATE: ["private", "private school", "parochial", "parochial school"],
    ExhibitorType.DISTRICT: [
        "district",
        "school district",
        "public school district",
        "independent school district",
        "unified school district",
        "isd",
    ],
    ExhibitorType.OTHER: ["other"],
}
_TYPES_BY_KEYWORD = {
    normalize_keyword(spelling): exhibitor_type
    for exhibitor_type, spellings in _TYPE_SPELLINGS.items()
    for spelling in spellings
}
_EXCLUDED_STATUS = re.compile(
    r"^(no|n|false|0)$|pending|awaiting|declined|cancel|denied|rejected|withdrawn|wait(ing)?list"
    r"|inactive|(not|notyet|un|dis)(approved|confirmed|attending)"
)
_APPROVED_STATUS = re.compile(
    r"^(yes|y|true|1|x)$|^(approved|confirmed|accepted|registered|attending|active|paid|checkedin)"
)
# Separators inside parentheses, as in "Science (Biology, Physics)", and in "$5,000" do not split.
_LIST_SEPARATOR = re.compile(r"[;|\n]|(?!(?<=\d),\d{3}),(?![^()]{0,200}\))")
_SENTENCE_SEPARATOR = re.compile(r"[;|\n]")
_SALARY = re.compile(
    r"(usd|us\$|\$)?\s?(?P<amount>.*?)(?P<thousands>k)?\s?(usd|\$)?\s?((/|per )(year|yr))?", re.I
)
_MIN_YEARLY_SALARY = 1000
_URL_SCHEME = re.compile(r"[a-z][a-z0-9+-]*:(?!\d)", re.I)
_HOST_AND_PATH = re.compile(r"https?://[\w-]+(\.[\w-]+)+\.?(:\d+)?([/?#]\S*)?", re.I)


def _build_validator(field_type: Any) -> Callable[[object], Any]:
    """Return a function that applies the rules which the admin API has for `field_type`."""
    adapter = TypeAdapter(field_type)

    def validate_value(value: object) -> Any:
        try:
            return adapter.validate_python(value)
        except ValidationError as error:
            errors = [{**item, "loc": ()} for item in error.errors()]
            raise ValueError(convert_validation_errors(errors).detail) from error

    return validate_value


parse_description: Callable[[str], str] = _build_validator(Description)
_validate_name: Callable[[str], str] = _build_validator(Name)
_validate_email: Callable[[str], str] = _build_validator(Email)
_validate_url: Callable[[str], str] = _build_validator(WebUrl)
_validate_list: Callable[[list[str]], list[str]] = _build_validator(ValueList)
_validate_open_positions: Callable[[int], int] = _build_validator(OpenPositions)
_validate_salary: Callable[[int], int] = _build_validator(StartingSalary)


def parse_short_text(text: str) -> str:
    if not any(map(str.isalnum, text)):
        raise ValueError("Expected letters or digits.")
    return _validate_name(collapse_whitespace(text))


def parse_state(text: str) -> str:
    """Return a two-letter code in capitals, and any other name as written."""
    code = normalize_keyword(text)
    return code.upper() if len(code) == 2 else parse_short_text(text)


def find_exhibitor_type(text: str) -> ExhibitorType | None:
    return _TYPES_BY_KEYWORD.get(normalize_keyword(text))


def is_excluded_status(text: str) -> bool:
    return bool(_EXCLUDED_STATUS.search(normalize_keyword(text)))


def is_approved_status(text: str) -> bool:
    return bool(_APPROVED_STATUS.search(normalize_keyword(text)))


def parse_list(text: str) -> list[str]:
    return _split_list(text, _LIST_SEPARATOR)


def parse_incentives(text: str) -> list[str]:
    """An incentive may contain commas if the cell separates its items in another way."""
    return _split_list(
        text, _SENTENCE_SEPARATOR if _SENTENCE_SEPARATOR.search(text) else _LIST_SEPARATOR
    )


def _split_list(text: str, separator: re.Pattern[str]) -> list[str]:
    items = (collapse_whitespace(item) for item in separator.split(text))
    return _validate_list(list(dict.fromkeys(item for item in items if not is_placeholder(item))))


def parse_open_positions(text: str) -> int:
    count = parse_quantity(text)
    if count != int(count):
        raise ValueError("Expected a whole number.")
    return _validate_open_positions(int(count))


def parse_salary(text: str) -> int | None:
    match = _SALARY.fullmatch(normalize_code(text))
    assert match, "Every group of the pattern is optional."
    salary = round(parse_quantity(match["amount"]) * (1000 if match["thousands"] else 1))
    # Registration forms export an unanswered amount as 0.
    if salary == 0:
        return None
    if salary < _MIN_YEARLY_SALARY:
        raise ValueError("Expected a yearly amount in dollars, such as 54000.")
    return _validate_salary(salary)


def parse_url(text: str) -> str:
    url = text if _URL_SCHEME.match(text) else f"https://{text}"
    if not _HOST_AND_PATH.fullmatch(url):
        raise ValueError("Expected one web address, such as https://example.org.")
    return _validate_url(url)


def parse_email(text: str) -> str:
    return _validate_email(text.removeprefix("mailto:"))
