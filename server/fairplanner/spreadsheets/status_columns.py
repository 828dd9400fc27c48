"""Finds the columns of a registration list that say whether a row attends."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from fairplanner.spreadsheets.cells import normalize_keyword
from fairplanner.spreadsheets.headers import split_headers
from fairplanner.spreadsheets.status_words import (
    NEGATIVE_WORD,
    is_admission,
    is_approved,
    is_cross,
    is_empty_status,
    is_excluded,
)
from fairplanner.spreadsheets.table import Table

# These match normalized keywords, which have no spaces or punctuation.
_NEGATIVE_HEADER = re.compile(
    rf".*{NEGATIVE_WORD}.*|(didyou|late)?(cancel|withdraw)(s|date|reason|request(ed)?)?"
    r"|(is|date)?(dropped|removed|revoked|rescinded|void(ed)?|optout)(date|on|at)?"
    r"|pending(approval)?|refund(approved|issued|requested)"
)
# Any other word changes the subject, as in "Alumni attending" or "Participating in a program".
_POSITIVE_HEADER = re.compile(
    r"approved.*|.*approv(ed|al)(yn|yesno)?"
    r"|(is|has|are|will|do|does|your?|still|be|plan(ning)?to|district|school|organization|employer"
    r"|exhibitor|registration|booth|booking|attendance)*"
    r"(confirmed|confirmation|accepted|active|enabled|registered|registrationcomplete|coming|going"
    r"|rsvp|attend(ing|ance)?|participat(e|ing|ion)|exhibiting)"
    r"(in|at|the|this|our|year|spring|fall|job|career|teacher|hiring|fair|event|person|response"
    r"|yn|yesno|\d)*"
)
_DOUBLE_NEGATIVE_HEADER = re.compile(r"(is)?not(cancell?ed|withdrawn)")
_STATUS_HEADER = re.compile(r".*status(\d*|of.+|code|internal)")
_REGISTRATION_HEADER = re.compile(
    r"^(cancell?(ed|ationnumber)|withdrawn)|(registration|fair)status"
)
# An exhibitor attends whatever its "Payment Status" or its answer to "Cancellation Policy" is.
_UNRELATED_HEADER = re.compile(
    r"policy|terms|agree|acknowledg|understand|deadline|fee|pay|invoice|billing|tax|w9|profit|visa"
    r"|sponsor|checkin|member|title|accredit|charter|schoolstatus|employment|job(?!fair)|logo|mail"
    r"|licen[cs]e|insurance|power|electric|hotel|parking|interview|breakfast|lunch|dinner|meal"
    r"|reception|session|workshop|panel|mixer|virtual|previous|before|last(year|fair)|firsttime"
    r"|future|nextyear|howmany|number|headcount|(mon|tues|wednes|thurs|fri|satur|sun)day|day\d"
    r"|background|student"
)
_FAIR_QUESTION = re.compile(r"\b(attend(ing)?|participat(e|ing))\b.*\bfair\b|attend\W*$", re.I)
_MAX_TITLE_WORD_COUNT = 6
_MIN_STATUS_FRACTION = 0.8
_DATE = re.compile(r"\d{1,4}[-/.]\d")


class ColumnKind(Enum):
    STATUS = auto()
    """Holds words such as Approved. An empty cell is no objection."""
    POSITIVE_FLAG = auto()
    """Such as "Approved", where only yes imports a row."""
    NEGATIVE_FLAG = auto()
    """Such as "Canceled", where only no or an empty cell imports a row."""


@dataclass(frozen=True)
class StatusColumn:
    index: int
    header: str
    title: str
    """The header without its prefix."""
    kind: ColumnKind
    is_cross_ambiguous: bool
    """Other cells say yes in another way, so an X may mean no."""


def find_status_columns(table: Table) -> list[StatusColumn]:
    return [
        StatusColumn(index, table.headers[index], title, kind, _is_cross_ambiguous(table, index))
        for index, (prefix, title) in enumerate(split_headers(table.headers))
        if (kind := _classify_column(table, index, prefix, title))
    ]


def is_unrelated_header(prefix: str, title: str) -> bool:
    """Whether the column is about something else than attending the fair."""
    # A prefix of one word names a subject, as in "Payment: Status". A longer one names the event.
    subject = normalize_keyword(title if " " in prefix else prefix + title)
    if _REGISTRATION_HEADER.search(subject):
        return False
    is_long = len(title.split()) > _MAX_TITLE_WORD_COUNT and not _FAIR_QUESTION.search(title)
    return is_long or bool(_UNRELATED_HEADER.search(subject))


def is_date(text: str) -> bool:
    return bool(_DATE.match(text))


def _classify_column(table: Table, index: int, prefix: str, title: str) -> ColumnKind | None:
    header = table.headers[index]
    is_mapped_status = header == table.column_mapping.get("status")
    is_other_column = header in table.column_mapping.values() or is_unrelated_header(prefix, title)
    if is_other_column and not is_mapped_status:
        return None
    keyword = normalize_keyword(title)
    cells = (record.row.get_cell(index) for record in table.records)
    texts = [text for text in cells if not is_empty_status(text)]
    if _DOUBLE_NEGATIVE_HEADER.fullmatch(keyword):
        return ColumnKind.POSITIVE_FLAG
    if _NEGATIVE_HEADER.fullmatch(keyword):
        return ColumnKind.NEGATIVE_FLAG
    if _STATUS_HEADER.fullmatch(keyword):
        return ColumnKind.STATUS
    # Under "Attending", some lists name the staff, and some have no answers yet.
    has_answers = any(is_approved(text) or is_excluded(text) for text in texts)
    has_approval_dates = keyword in ("approved", "confirmed") and any(map(is_date, texts))
    if _POSITIVE_HEADER.fullmatch(keyword) and (has_answers or has_approval_dates):
        return ColumnKind.POSITIVE_FLAG
    return ColumnKind.STATUS if is_mapped_status or _has_status_values(texts) else None


def _is_cross_ambiguous(table: Table, index: int) -> bool:
    texts = {record.row.get_cell(index) for record in table.records}
    return any(is_approved(text) and not is_cross(text) for text in texts)


def _has_status_values(texts: list[str]) -> bool:
    """Whether a column with an unknown header, such as "Stage", holds statuses and not remarks."""
    admission_count = sum(map(is_admission, texts))
    status_count = admission_count + sum(map(is_excluded, texts))
    return admission_count > 0 and status_count >= len(texts) * _MIN_STATUS_FRACTION
