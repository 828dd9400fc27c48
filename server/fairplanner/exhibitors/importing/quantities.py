"""Parsers for counts and salaries, which exhibitors type into free-text fields."""

import re
from collections.abc import Callable
from decimal import Decimal

from fairplanner.exhibitors.fields import OpenPositions, StartingSalary
from fairplanner.exhibitors.importing.values import build_validator
from fairplanner.spreadsheets.cells import normalize_code, parse_quantity, reject_date

_QUANTITY = re.compile(
    r"""
    (?P<prefix> ~ | approx(\.|imately)? | about | around | at\sleast | from | start(ing|s)\sat)? \s?
    (usd|us\$|\$)? \s? (?P<amount>[\d.,]+ (\s\d{3})* (\.\d+)? (e\+?\d+)?) \s? (?P<thousands>k)? \s?
    (?P<upper_bound> \+ | (-|to) \s? \$? \s? [\d.,]+ \s? (?P<upper_thousands>k)? \+?)? \s?
    (usd|\$|positions?|openings?)? \s?
    (annual(ly)? | (/|per|a) \s? (year|yr|annum))?
    """,
    re.I | re.VERBOSE,
)
_THOUSANDS_POINT = re.compile(r"(?<![\d,.])([1-9]\d{0,2})\.(\d{3})(?:,\d\d)?(?![\d,.]|\s?k)", re.I)
_MIN_YEARLY_SALARY = 1000

_validate_open_positions: Callable[[int], int] = build_validator(OpenPositions)
_validate_salary: Callable[[int], int] = build_validator(StartingSalary)


def is_estimate(text: str) -> bool:
    """Whether `text` is a range or an approximation, of which only the first number is read."""
    match = _QUANTITY.fullmatch(normalize_code(text))
    return bool(match and (match["prefix"] or match["upper_bound"]))


def _parse_first_number(text: str, example: str) -> Decimal:
    reject_date(text)
    match = _QUANTITY.fullmatch(normalize_code(text))
    if match is None:
        raise ValueError(f"Expected {example}, or an empty cell.")
    amount = parse_quantity(match["amount"])
    # In "48-62k", the unit belongs to both numbers.
    is_in_thousands = match["thousands"] or (match["upper_thousands"] and amount < 1000)
    return amount * 1000 if is_in_thousands else amount


def parse_open_positions(text: str) -> int:
    count = _parse_first_number(text, "a count, such as 12")
    if count != int(count):
        raise ValueError("Expected a whole number.")
    return _validate_open_positions(int(count))


def parse_salary(text: str) -> int | None:
    example = "a yearly amount in dollars, such as 54000"
    # Nobody earns 54 dollars a year, so the point in "54.000" separates thousands.
    salary = round(_parse_first_number(_THOUSANDS_POINT.sub(r"\1\2", text), example))
    # Registration forms export an unanswered amount as 0.
    if salary == 0:
        return None
    if salary < _MIN_YEARLY_SALARY:
        raise ValueError(f"Expected {example}.")
    return _validate_salary(salary)
