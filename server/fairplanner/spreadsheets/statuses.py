"""Finds the rows of a registration list that are canceled or not approved."""

import re
from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass

from fairplanner.spreadsheets import status_words
from fairplanner.spreadsheets.cells import collapse_whitespace, normalize_keyword
from fairplanner.spreadsheets.headers import split_headers
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.status_columns import (
    ColumnKind,
    StatusColumn,
    find_status_columns,
    is_date,
    is_unrelated_header,
)
from fairplanner.spreadsheets.table import Table

_COUNT = re.compile(r"[1-9]\d?")
_ATTENDANCE_TITLE = re.compile(r"attend|coming|going|rsvp|participat|exhibiting", re.I)
_MAX_REMARK_LENGTH = 200


@dataclass(frozen=True)
class Exclusion:
    reason: str
    status: str
    """The value that imports such rows when it is among the accepted statuses."""
    is_cancellation: bool = False
    """The row certainly does not attend, unlike one that is pending or has an unknown status."""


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
        self._columns = find_status_columns(table) if self._is_enabled else []
        self._section_exclusions = _find_section_exclusions(table) if self._is_enabled else {}
        self._unrelated_headers = {
            header
            for header, parts in zip(table.headers, split_headers(table.headers), strict=True)
            if is_unrelated_header(*parts)
        }

    @property
    def headers(self) -> list[str]:
        return [column.header for column in self._columns]

    def find_exclusion(self, record: Record) -> Exclusion | None:
        exclusions = [
            *(_check_status_cell(column, record) for column in self._columns),
            *self._find_cancellation_cells(record),
            self._section_exclusions.get(record.row_number),
        ]
        for exclusion in filter(None, exclusions):
            if normalize_keyword(exclusion.status) not in self._accepted_keys:
                return exclusion
        return None

    def find_cancellation_remark(self, record: Record) -> tuple[str, str] | None:
        """Return the header and text of an ignored cell that mentions a cancellation."""
        for header, text in self._get_other_cells(record):
            if header not in record.headers.values() and status_words.find_cancellation(text):
                return header, text
        return None

    def _find_cancellation_cells(self, record: Record) -> Iterator[Exclusion]:
        """Organizers also type "Canceled" over a booth, after a name or in any spare column."""
        label_texts = (record.cells.get("name"), record.cells.get("booth"))
        for header, text in self._get_other_cells(record):
            if text in label_texts:
                status = status_words.find_cancellation(text)
            else:
                status = status_words.find_leading_cancellation(text)
            if header not in self._unrelated_headers:
                status = status or status_words.find_refusal(text)
            if status:
                is_related = header not in self._unrelated_headers
                is_definite = status_words.is_definite_cancellation(status) and "?" not in text
                yield Exclusion(f'{header} is "{text}".', status, is_related and is_definite)

    def _get_other_cells(self, record: Record) -> list[tuple[str, str]]:
        if not self._is_enabled:
            return []
        status_headers = self.headers
        return [
            (header or "A cell", text)
            for header, text in zip(self._table.headers, record.row.cells, strict=False)
            if 0 < len(text) <= _MAX_REMARK_LENGTH and header not in status_headers
        ]


def _find_section_exclusions(table: Table) -> dict[int, Exclusion]:
    """Return by row number the rows below a heading such as "Canceled", and the headings."""
    exclusions = {}
    section_exclusion = None
    for record in table.records:
        text = "".join(record.row.cells) if record.row.value_count == 1 else ""
        is_excluded_heading = status_words.is_excluded_heading(text)
        if is_excluded_heading or status_words.is_admission(text):
            exclusions[record.row_number] = Exclusion("The row is a heading.", f"Heading: {text}")
            reason = f'The row is under the heading "{text}".'
            exclusion = Exclusion(reason, text, status_words.is_definite_cancellation(text))
            section_exclusion = exclusion if is_excluded_heading else None
        elif section_exclusion:
            exclusions[record.row_number] = section_exclusion
    return exclusions


def _check_status_cell(column: StatusColumn, record: Record) -> Exclusion | None:
    text = collapse_whitespace(record.row.get_cell(column.index))
    title = column.title
    reason = f'{title} is "{text}".' if text else f"{title} is empty."
    is_cancellation = _is_cancellation(column, text)
    flag_exclusion = Exclusion(reason, f"{title}: {text or 'empty'}", is_cancellation)
    is_empty = status_words.is_empty_status(text)
    match column.kind:
        case ColumnKind.NEGATIVE_FLAG:
            return None if is_empty or _is_negated(text, title) else flag_exclusion
        case ColumnKind.POSITIVE_FLAG:
            if column.is_cross_ambiguous and status_words.is_cross(text):
                return flag_exclusion
            is_date_or_count = is_date(text) or _COUNT.fullmatch(text)
            is_positive = status_words.is_approved(text) or is_date_or_count
            return None if is_positive and not status_words.is_excluded(text) else flag_exclusion
        case ColumnKind.STATUS:
            if is_empty or (status_words.is_approved(text) and not status_words.is_code(text)):
                return None
            if status_words.is_excluded(text):
                return Exclusion(reason, text, is_cancellation)
            return Exclusion(f'{title} is "{text}", which is not known to mean approved.', text)


def _is_cancellation(column: StatusColumn, text: str) -> bool:
    is_yes = status_words.is_approved(text) or is_date(text)
    if column.kind is ColumnKind.NEGATIVE_FLAG and is_yes:
        return status_words.is_definite_cancellation(column.title.rstrip("?"))
    if column.kind is not ColumnKind.NEGATIVE_FLAG and status_words.is_no(text):
        return bool(_ATTENDANCE_TITLE.search(column.title))
    return status_words.is_definite_cancellation(text)


def _is_negated(text: str, title: str) -> bool:
    """Whether `text` denies what the negative column `title` says."""
    denials = ("active", "notcanceled", "notcancelled", f"not{normalize_keyword(title)}")
    return status_words.is_no(text) or normalize_keyword(text) in denials
