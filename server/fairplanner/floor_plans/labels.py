"""Booth labels: how they are read, compared and ordered."""

import re
from decimal import Decimal

from fairplanner.spreadsheets.cells import normalize_code, reject_date

MAX_LABEL_LENGTH = 40
ENTRANCE_KEYS = ("mainentrance", "entrance")
"""In order of preference."""

_ENTRANCE = re.compile(
    r"((?P<main>main|front|attendee|candidate|student|public|visitor|guest|job seeker) )?"
    r"((north|south|east|west|hall|gym|lobby|fair|event|ballroom)( \w)? )?"
    r"(entrance|entry|entryway|enter|way in|(?<=main )doors?)"
    r"( (here|only|doors?|(and )?exit|\w|(from )?(the )?(lobby|foyer|parking( lot)?)))?"
)
_LABEL_PREFIX = re.compile(r"^((booth|table|stand)s?(?![a-z]))?\s*(no\.)?[\s#:]*", re.I)
# A remark after a label, as in "A12 (corner)".
_LABEL_REMARK = re.compile(r"(?<=\d) \([^()\d]{3,}\)")
_LABEL_SEPARATOR = re.compile(r"[,;&\n]|\s/\s|\band\b", re.I)
# A whole number that a program wrote as a float: 104.0 or 1.04E+02.
_FLOAT_NOTATION = re.compile(r"\d{1,9}\.0+|\d(\.\d+)?e[+-]\d\d?|\d\.\d+e\d", re.I)
# The hyphen in "1-12" stays, because it distinguishes that label from "11-2".
_INSIGNIFICANT_SEPARATOR = re.compile(r"(?<!\d)[\s-]|[\s-](?!\d)")
# A spreadsheet program stores 007 as 7.
_LEADING_ZEROS = re.compile(r"(?<![\d.])0+(?=\d)")


def clean_label(text: str) -> str:
    """Return the label without decoration: "Booth #104*" and "104.0" both become "104"."""
    label = _LABEL_PREFIX.sub("", normalize_code(text)).rstrip("* ")
    if _FLOAT_NOTATION.fullmatch(label):
        return f"{Decimal(label).normalize():f}"
    return label


def parse_label(text: str) -> str:
    reject_date(text)
    label = clean_label(text)
    if not any(map(str.isalnum, label)) or len(label) > MAX_LABEL_LENGTH:
        raise ValueError(f"Expected a booth label of at most {MAX_LABEL_LENGTH} characters.")
    return label


def parse_labels(text: str) -> list[str]:
    """Parse a cell that lists one or more booths."""
    parts = _LABEL_SEPARATOR.split(_LABEL_REMARK.sub("", text))
    parts = [part.strip() for part in parts if part.strip()]
    return [parse_label(part) for part in parts or [text]]


def get_label_key(label: str) -> str:
    """Return the key under which "A-12", "a 12" and "A012" are the same booth."""
    return _LEADING_ZEROS.sub("", _INSIGNIFICANT_SEPARATOR.sub("", label.casefold()))


def find_entrance_key(text: str) -> str | None:
    """Return one of `ENTRANCE_KEYS` if `text` marks the visitors' entrance, as "ENTRY" does."""
    match = _ENTRANCE.fullmatch(" ".join(re.findall(r"\w+", text.casefold())))
    if match is None:
        return None
    return ENTRANCE_KEYS[0] if match["main"] else ENTRANCE_KEYS[1]


def get_label_sort_key(label: str) -> list[str]:
    """Return a key for natural order, in which A2 precedes A10."""
    parts = re.split(r"(\d+)", get_label_key(label))
    return [part.zfill(MAX_LABEL_LENGTH) if part.isdigit() else part for part in parts]
