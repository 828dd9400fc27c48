"""Reads the people in a registration export or a list of recruiters, without the database."""

import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass

from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing.columns import EXHIBITOR_TABLE_FORMAT
from fairplanner.exhibitors.importing.divisions import find_divisions
from fairplanner.exhibitors.importing.entries import normalize_id
from fairplanner.exhibitors.importing.schemas import SkippedRow
from fairplanner.exhibitors.importing.values import parse_email, parse_short_text
from fairplanner.invites.schemas import InviteRecipient
from fairplanner.spreadsheets.cells import collapse_whitespace, normalize_code
from fairplanner.spreadsheets.reader import TextEncoding
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.statuses import StatusFilter
from fairplanner.spreadsheets.table import Table, TableFormat, read_table

_PERSON_WORDS = [
    *("Registrant", "Recruiter", "Contact", "Primary Contact", "Representative", "Rep"),
    *("Attendee", "Representative 1", "Rep 1", "Recruiter 1"),
]
_EXHIBITOR_SPELLINGS = EXHIBITOR_TABLE_FORMAT.header_spellings


def _expand_titles(*titles: str) -> list[str]:
    """Return each title alone and as in "Registrant Email"."""
    return [f"{word} {title}" for title in titles for word in ("", *_PERSON_WORDS)]


RECRUITER_TABLE_FORMAT = TableFormat(
    required_fields=["email", "exhibitor"],
    link_fields=["email"],
    header_spellings={
        "email": _expand_titles(
            "Email", "Emails", "Email Address", "Email Addresses", "Work Email"
        ),
        "exhibitor": [spelling for spelling in _EXHIBITOR_SPELLINGS["name"] if spelling != "Name"],
        "name": [*_expand_titles("Name", "Full Name"), *_PERSON_WORDS],
        "firstName": _expand_titles("First Name"),
        "lastName": _expand_titles("Last Name"),
        # These four only tell exhibitors with one name apart.
        "id": _EXHIBITOR_SPELLINGS["id"],
        "division": ["Division", "Division Name", "Campus", "Branch"],
        "city": _EXHIBITOR_SPELLINGS["city"],
        "state": _EXHIBITOR_SPELLINGS["state"],
        "status": [],
    },
)

_BRACKETED_ADDRESS = re.compile(r"<([^<>]*)>")
_ADDRESS_SEPARATOR = re.compile(r"[\s,;/|]+(?:(?:and|&)\s+)?")
_ADDRESS = re.compile(r"[^\s@/]+@[^\s@]+\.\w+")


@dataclass(frozen=True)
class Employer:
    """How a row names its exhibitor. Only `name` is never empty."""

    name: str
    external_id: str = ""
    division: str = ""
    city: str = ""
    state: str = ""

    @property
    def label(self) -> str:
        return ", ".join(filter(None, (self.name, self.division, self.city, self.state)))


@dataclass(frozen=True)
class Invitee:
    row_number: int
    employer: Employer
    recipient: InviteRecipient


@dataclass(frozen=True)
class RecruiterList:
    invitees: list[Invitee]
    skipped_rows: list[SkippedRow]
    warnings: list[str]
    column_mapping: dict[str, str]
    ignored_columns: list[str]


def parse_recruiter_list(
    content: bytes,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
    encoding: TextEncoding,
    accepted_statuses: Collection[str],
) -> RecruiterList:
    """A row that cannot be read is skipped with its reason, and does not stop the others."""
    table = read_table(content, RECRUITER_TABLE_FORMAT, column_mapping, sheet_name, encoding)
    status_filter = StatusFilter(table, column_mapping, accepted_statuses)
    divisions = find_divisions(table, "exhibitor").labels_by_row
    invitees = []
    skipped_rows = []
    for record in table.records:
        reason, status = record.skip_reason, None
        if not reason and (exclusion := status_filter.find_exclusion(record)):
            reason, status = exclusion.reason, exclusion.status
        if not reason:
            try:
                invitees += _parse_invitees(record, divisions.get(record.row_number))
            except InvalidInputError as error:
                reason = error.detail
        if reason:
            name = collapse_whitespace(record.cells["email"] or record.cells["exhibitor"])
            skipped_rows.append(
                SkippedRow(row=record.row_number, name=name, reason=reason, status=status)
            )
    return RecruiterList(
        invitees=invitees,
        skipped_rows=skipped_rows,
        warnings=[*table.warnings, *_describe_ignored_addresses(table)],
        column_mapping=table.column_mapping,
        ignored_columns=[
            header for header in table.ignored_columns if header not in status_filter.headers
        ],
    )


def _parse_addresses(text: str) -> list[str]:
    """Every part must be an address: "dana ortiz@example.org" must not invite "ortiz@"."""
    parts = _BRACKETED_ADDRESS.findall(text)
    if not parts or len(parts) != text.count("@"):
        parts = _ADDRESS_SEPARATOR.split(normalize_code(text).strip(",;."))
    try:
        return [parse_email(part) for part in parts]
    except ValueError:
        raise ValueError("Expected one or more e-mail addresses.") from None


def _get_text(record: Record, field: str) -> str:
    """Return the text of an optional cell, or "" if it cannot be read."""
    try:
        return record.parse_cell(field, parse_short_text) or ""
    except InvalidInputError:
        return ""


def _parse_invitees(record: Record, division: str | None) -> list[Invitee]:
    """`division` is the label that the exhibitor import would append to the row's name."""
    emails = record.parse_cell("email", _parse_addresses)
    if emails is None:
        raise InvalidInputError("invalid_cell", "The row has no e-mail address.")
    employer_name = record.parse_cell("exhibitor", parse_short_text)
    if employer_name is None:
        raise InvalidInputError("invalid_cell", "The row names no exhibitor.")
    employer = Employer(
        name=employer_name,
        external_id=normalize_id(_get_text(record, "id")),
        division=division or _get_text(record, "division"),
        city=_get_text(record, "city"),
        state=_get_text(record, "state"),
    )
    name_parts = f"{_get_text(record, 'firstName')} {_get_text(record, 'lastName')}"
    # With several addresses, the row does not say whose name it has.
    name = (name_parts.strip()[:200] or _get_text(record, "name")) if len(emails) == 1 else ""
    return [
        Invitee(record.row_number, employer, InviteRecipient(email=email, name=name))
        for email in emails
    ]


def _describe_ignored_addresses(table: Table) -> list[str]:
    return [
        f'Column "{header}" also has e-mail addresses, which are not invited. To invite them, '
        "import the file again with that column as the e-mail address."
        for index, header in enumerate(table.headers)
        if header in table.ignored_columns
        and any(_ADDRESS.fullmatch(record.row.get_cell(index)) for record in table.records)
    ]
