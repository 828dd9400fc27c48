"""Finds the rows of a registration list that are canceled or not approved."""

import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from enum import Enum, auto

from fairplanner.spreadsheets.cells import collapse_whitespace, is_placeholder, normalize_keyword
from fairplanner.spreadsheets.headers import split_headers
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.table import Table

# These match normalized keywords, which have no spaces or punctuation.
_NEGATIVE_WORD = (
    r"(cancell?(ed|ation)|withdraw(n|al)|withdrew|declined|rejected|denied|noshow|wait(ing)?list"
    r"(ed)?|not(attending|approved|coming)|inactive|droppedout|deleted|refunded|archived)"
)
_NEGATIVE_HEADER = re.compile(
    rf"(is|has|was|registration)?{_NEGATIVE_WORD}.*|.*{_NEGATIVE_WORD}(yn|yesno)?"
    r"|cancel|withdraw|dropped|pending(approval)?"
)
_POSITIVE_HEADER = re.compile(
    r"approved.*|.*approv(ed|al)(yn|yesno)?|(is|has|registration|exhibitor|employer|booth|booking)*"
    r"(attendance)?(confirmed|accepted|active|registered|rsvp|attendance|participating"
    r"|(areyou|still)?attending|will(you)?(be)?attend(ing)?)((the|this)?(fair|event))?(yn|yesno)?"
)
_STATUS_HEADER = re.compile(r".*status(\d*|of.+)")
# An exhibitor attends whatever its "Payment Status" or its answer to "Cancellation Policy" is.
_UNRELATED_HEADER = re.compile(
    r"policy|terms|agree|acknowledg|understand|deadline|fee|pay|invoice|billing|tax|profit|visa"
    r"|sponsor|checkin|member|title|accredit|charter|schoolstatus|employment|job|logo|mail"
    r"|licen[cs]e|lunch|meal|hotel|parking|interview"
)
_YES = re.compile(r"yes|y|true|1|x|checked")
_NO = re.compile(r"no|n|false|0|unchecked")
_APPROVED = re.compile(
    r"yes|approved|confirmed|accepted|registered|attending|willattend|going|active|paid|checkedin"
    r"|completed?$"
)
_EXCLUDED = re.compile(
    r"pending|awaiting|declined|cancel|denied|rejected|withdr[ae]w|wait(ing)?list|refunded"
    r"|inactive|noshow"
)
_UNDECIDED = re.compile(r"tb[acd]|tobe\w+|unknown")

# These match the text as it is written.
_CHECK_MARKS = ("✓", "✔", "☑", "✅")
_DATE_OR_COUNT = re.compile(r"[1-9]\d?$|\d{1,4}[-/.]\d")
_NEGATION = re.compile(r"\b(no|not|never|cannot|unable)\b|n['\u2019]t\b", re.I)
_CANCELLATION = re.compile(
    r"\b(cancell?ed|withdrew|withdrawn|no[- ]?show|refunded|dropped out|wait ?list(ed)?"
    r"|(not|no longer) (attending|coming)"
    r"|(will not|won.t|cannot|can.t|unable to) (attend|come))\b",
    re.I,
)
_MAX_REMARK_LENGTH = 200
_MAX_TITLE_WORD_COUNT = 6


class _ColumnKind(Enum):
    STATUS = auto()
    """Holds words such as Approved. An empty cell is no objection."""
    POSITIVE_FLAG = auto()
    """Such as "Approved", where only yes imports a row."""
    NEGATIVE_FLAG = auto()
    """Such as "Canceled", where only no or an empty cell imports a row."""


@dataclass(frozen=True)
class _StatusColumn:
    index: int
    header: str
    title: str
    """The header without its prefix."""
    kind: _ColumnKind


@dataclass(frozen=True)
class Exclusion:
    reason: str
    status: str
    """The value that imports such rows when it is among the accepted statuses."""


class StatusFilter:
    def __init__(
        self,
        table: Table,
        column_mapping: Mapping[str, str | None],
        accepted_statuses: Collection[str],
    ) -> None:
        """Mapping the field "status" adds a status column, and mapping it to None ignores all."""
        self._table = table
        self._is_enabled = bool(column_mapping.get("status", True))
        self._accepted_keys = set(map(normalize_keyword, accepted_statuses))
        self._columns = _find_status_columns(table) if self._is_enabled else []

    @property
    def headers(self) -> list[str]:
        return [column.header for column in self._columns]

    def find_exclusion(self, record: Record) -> Exclusion | None:
        exclusions = [
            *(_check_status_cell(column, record) for column in self._columns),
            *self._find_cancellation_cells(record),
        ]
        for exclusion in filter(None, exclusions):
            if normalize_keyword(exclusion.status) not in self._accepted_keys:
                return exclusion
        return None

    def find_cancellation_remark(self, record: Record) -> tuple[str, str] | None:
        """Return the header and text of an ignored cell that mentions a cancellation."""
        for header, text in self._get_other_cells(record):
            if header not in record.headers.values() and _CANCELLATION.search(text):
                return header, text
        return None

    def _find_cancellation_cells(self, record: Record) -> list[Exclusion]:
        """Organizers also type "Canceled" over a booth, after a name or in any spare column."""
        label_texts = (record.cells.get("name"), record.cells.get("booth"))
        return [
            Exclusion(f'{header} is "{text}".', match[0])
            for header, text in self._get_other_cells(record)
            if (match := _CANCELLATION.search(text))
            and (text in label_texts or normalize_keyword(text) == normalize_keyword(match[0]))
        ]

    def _get_other_cells(self, record: Record) -> list[tuple[str, str]]:
        if not self._is_enabled:
            return []
        status_headers = self.headers
        return [
            (header or "A cell", text)
            for header, text in zip(self._table.headers, record.row.cells, strict=False)
            if 0 < len(text) <= _MAX_REMARK_LENGTH and header not in status_headers
        ]


def _find_status_columns(table: Table) -> list[_StatusColumn]:
    return [
        _StatusColumn(index, table.headers[index], title, kind)
        for index, (prefix, title) in enumerate(split_headers(table.headers))
        if (kind := _classify_column(table, index, prefix, title))
    ]


def _classify_column(table: Table, index: int, prefix: str, title: str) -> _ColumnKind | None:
    header = table.headers[index]
    is_mapped_status = header == table.column_mapping.get("status")
    if header in table.column_mapping.values() and not is_mapped_status:
        return None
    keyword = normalize_keyword(title)
    # A prefix of one word names a subject, as in "Payment: Status". A longer one names the event.
    subject = keyword if " " in prefix else normalize_keyword(header)
    is_unrelated = _UNRELATED_HEADER.search(subject) or len(title.split()) > _MAX_TITLE_WORD_COUNT
    if is_unrelated and not is_mapped_status:
        return None
    if _NEGATIVE_HEADER.fullmatch(keyword):
        return _ColumnKind.NEGATIVE_FLAG
    if _POSITIVE_HEADER.fullmatch(keyword):
        # Under "Attending", some lists name the staff, and some have no answers yet.
        texts = (record.row.get_cell(index) for record in table.records)
        if any(_is_approved(text) or _is_excluded(text) for text in texts):
            return _ColumnKind.POSITIVE_FLAG
    return _ColumnKind.STATUS if _STATUS_HEADER.fullmatch(keyword) or is_mapped_status else None


def _is_excluded(text: str) -> bool:
    keyword = normalize_keyword(text)
    return bool(_NO.fullmatch(keyword) or _EXCLUDED.search(keyword) or _CANCELLATION.search(text))


def _is_approved(text: str) -> bool:
    keyword = normalize_keyword(text)
    is_affirmative = text in _CHECK_MARKS or _YES.fullmatch(keyword) or _APPROVED.match(keyword)
    return bool(is_affirmative) and not _is_excluded(text) and not _NEGATION.search(text)


def _is_empty(text: str) -> bool:
    is_undecided = text == "?" or _UNDECIDED.fullmatch(normalize_keyword(text))
    return is_placeholder(text) and not is_undecided


def _check_status_cell(column: _StatusColumn, record: Record) -> Exclusion | None:
    text = collapse_whitespace(record.row.get_cell(column.index))
    keyword = normalize_keyword(text)
    title = column.title
    reason = f'{title} is "{text}".' if text else f"{title} is empty."
    flag_exclusion = Exclusion(reason, f"{title}: {text or 'empty'}")
    match column.kind:
        case _ColumnKind.NEGATIVE_FLAG:
            is_negated = _NO.fullmatch(keyword) or keyword in (
                "active",
                f"not{normalize_keyword(title)}",
            )
            return None if is_negated or _is_empty(text) or text == "☐" else flag_exclusion
        case _ColumnKind.POSITIVE_FLAG:
            return None if _is_approved(text) or _DATE_OR_COUNT.match(text) else flag_exclusion
        case _ColumnKind.STATUS:
            if _is_empty(text) or _is_approved(text):
                return None
            if _is_excluded(text):
                return Exclusion(reason, text)
            return Exclusion(f'{title} is "{text}", which is not known to mean approved.', text)
