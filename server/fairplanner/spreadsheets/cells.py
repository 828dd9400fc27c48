"""Parsers for cell text. They raise ValueError with a sentence that says how to fix the cell."""

import re
import unicodedata
from decimal import Decimal

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\ufeff]")
_LINE_BREAKS = re.compile(r"\r\n|[\r\x0b\x0c\u2028\u2029]")
_DASHES = re.compile(r"[\u2010-\u2015\u2212]")
_PLACEHOLDERS = {
    "",
    "-",
    "$-",
    "$ -",
    "--",
    "?",
    "n/a",
    "na",
    "nan",
    "none",
    "null",
    "tba",
    "tbc",
    "tbd",
    "to be announced",
    "to be determined",
    "unassigned",
    "unknown",
    "varies",
}
_FORMULA_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|SPILL!|CALC!)")
_MONTHS = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
_DATE = re.compile(rf"\d{{4}}-\d\d-\d\d.*|\d\d?-({_MONTHS})(-\d+)?|\d\d?/\d\d?/\d{{4}}", re.I)
_GROUPED_THOUSANDS = re.compile(r"[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?")
_DECIMAL_NUMBER = re.compile(r"(\d{1,20}(\.\d*)?|\.\d+)(e[+-]?\d\d?)?", re.I)
_AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}\.\d{3}")


def clean_text(text: str) -> str:
    """Remove what a cell does not display: control characters and surrounding whitespace."""
    visible_text = _CONTROL_CHARACTERS.sub("", _LINE_BREAKS.sub("\n", text))
    return unicodedata.normalize("NFC", visible_text).replace("\N{NO-BREAK SPACE}", " ").strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_code(text: str) -> str:
    """Normalize a short code or number: one form of digit, dash and space.

    A leading apostrophe is how exports keep a spreadsheet program from converting a value.
    """
    compatible_text = _DASHES.sub("-", unicodedata.normalize("NFKC", text))
    return collapse_whitespace(compatible_text).removeprefix("'")


def normalize_keyword(text: str) -> str:
    """Return the key under which spellings that differ in case, spaces or punctuation match."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


def is_placeholder(text: str) -> bool:
    """Whether `text` is empty or a typed substitute for an empty cell, such as N/A."""
    return len(text) <= 20 and normalize_code(text).casefold().rstrip(".") in _PLACEHOLDERS


def reject_formula_error(text: str) -> None:
    if _FORMULA_ERROR.fullmatch(text):
        raise ValueError("The cell holds a formula error. Correct or clear it.")


def reject_date(text: str) -> None:
    if _DATE.fullmatch(text):
        raise ValueError(
            "The spreadsheet program turned this cell into a date. "
            "Format the column as text and type the value again."
        )


def parse_number(text: str) -> Decimal:
    """Parse a non-negative number with a decimal point and optional thousands separators."""
    number = normalize_code(text)
    if _GROUPED_THOUSANDS.fullmatch(number):
        number = re.sub("[, ]", "", number)
    if not _DECIMAL_NUMBER.fullmatch(number):
        raise ValueError("Expected one number that is not negative.")
    return Decimal(number)


def parse_quantity(text: str) -> Decimal:
    """Parse a count or an amount, for which "54.000" may mean 54 or 54,000."""
    if _AMBIGUOUS_NUMBER.fullmatch(normalize_code(text)):
        raise ValueError("The point may separate thousands or decimals. Write digits only.")
    return parse_number(text)
