"""Turns an exhibitor list into one entry per exhibitor, without the database."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass

from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing.columns import EXHIBITOR_TABLE_FORMAT
from fairplanner.exhibitors.importing.divisions import Divisions, find_divisions
from fairplanner.exhibitors.importing.entries import ListEntry, normalize_id, parse_entry
from fairplanner.exhibitors.importing.exclusions import SkippedEntry
from fairplanner.exhibitors.importing.identity import get_identity
from fairplanner.exhibitors.importing.merging import ParsedRow, merge_repeated_rows
from fairplanner.exhibitors.importing.schemas import SkippedRow
from fairplanner.exhibitors.importing.warning_log import WarningLog
from fairplanner.spreadsheets.cells import collapse_whitespace, is_placeholder, normalize_keyword
from fairplanner.spreadsheets.errors import combine_cell_errors, describe_cell
from fairplanner.spreadsheets.reader import TextEncoding
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.status_words import remove_cancellation
from fairplanner.spreadsheets.statuses import Exclusion, StatusFilter
from fairplanner.spreadsheets.table import Table, read_table


@dataclass(frozen=True)
class ExhibitorList:
    column_mapping: dict[str, str]
    status_columns: list[str]
    ignored_columns: list[str]
    entries: list[ListEntry]
    skipped_rows: list[SkippedRow]
    skipped_entries: list[SkippedEntry]
    """Which exhibitor each of `skipped_rows` names."""
    warnings: list[str]


def parse_exhibitor_list(
    content: bytes,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
    encoding: TextEncoding = "",
    accepted_statuses: Collection[str] = (),
) -> ExhibitorList:
    table = read_table(content, EXHIBITOR_TABLE_FORMAT, column_mapping, sheet_name, encoding)
    _reject_registrant_columns(table.column_mapping)
    warnings = WarningLog()
    if "name" not in column_mapping:
        _check_name_column(table, warnings)
    status_filter = StatusFilter(table, column_mapping, accepted_statuses)
    rows, skipped_records = _parse_rows(table, status_filter, warnings)
    _check_name_only_rows([record for record, _ in rows], warnings)

    divisions = find_divisions(table, "name")
    for record, entry in rows:
        entry.values["name"] = divisions.build_name(entry.name, record.row_number)
    used_headers = [*status_filter.headers, *divisions.headers]
    skipped_rows = [_build_skipped_row(*item, divisions) for item in skipped_records]
    entries = merge_repeated_rows(rows, warnings)
    _check_contradictory_rows(entries, skipped_rows, warnings)
    first_status_column = {"status": status_filter.headers[0]} if status_filter.headers else {}
    return ExhibitorList(
        column_mapping=first_status_column | table.column_mapping,
        status_columns=status_filter.headers,
        ignored_columns=[name for name in table.ignored_columns if name not in used_headers],
        entries=entries,
        skipped_rows=skipped_rows,
        skipped_entries=[_build_skipped_entry(*item, divisions) for item in skipped_records],
        warnings=[*table.warnings, *warnings.get_messages()],
    )


def _reject_registrant_columns(column_mapping: Mapping[str, str]) -> None:
    for field_name, header in column_mapping.items():
        if "registrant" in header.casefold() and field_name not in ("id", "status"):
            raise InvalidInputError(
                "invalid_column_mapping",
                f'"{header}" describes the person who registered, and {field_name} is shown to '
                "every job seeker. Map a column that is meant to be public.",
            )


def _check_name_column(table: Table, warnings: WarningLog) -> None:
    header = table.column_mapping["name"]
    has_email_column = any("email" in normalize_keyword(name) for name in table.ignored_columns)
    if normalize_keyword(header) == "name" and has_email_column:
        warnings.add(
            "name columns",
            f'Job seekers will see "{header}" as the exhibitor. If it names the person who '
            "registered, map the name to the organization's column.",
        )


def _parse_rows(
    table: Table, status_filter: StatusFilter, warnings: WarningLog
) -> tuple[list[ParsedRow], list[tuple[Record, Exclusion | None]]]:
    """Raise one error that names every invalid name and id."""
    rows = []
    skipped_records = []
    errors = []
    for record in table.records:
        exclusion = None if record.skip_reason else status_filter.find_exclusion(record)
        if record.skip_reason or exclusion:
            skipped_records.append((record, exclusion))
            continue
        if remark := status_filter.find_cancellation_remark(record):
            message = f'"{record.cells["name"]}" is imported. Check that it still attends.'
            warnings.add(
                "possible cancellations", describe_cell(record.row_number, *remark, message)
            )
        try:
            rows.append((record, parse_entry(record, warnings)))
        except InvalidInputError as error:
            errors.append(error)
    if errors:
        raise combine_cell_errors(errors)
    return rows, skipped_records


def _build_skipped_row(
    record: Record, exclusion: Exclusion | None, divisions: Divisions
) -> SkippedRow:
    return SkippedRow(
        row=record.row_number,
        name=divisions.build_name(collapse_whitespace(record.cells["name"]), record.row_number),
        reason=exclusion.reason if exclusion else str(record.skip_reason),
        status=exclusion.status if exclusion else None,
    )


def _build_skipped_entry(
    record: Record, exclusion: Exclusion | None, divisions: Divisions
) -> SkippedEntry:
    cells = {field: text for field, text in record.cells.items() if not is_placeholder(text)}
    name = divisions.build_name(remove_cancellation(record.cells["name"]), record.row_number)
    external_id = normalize_id(cells.get("id", "")) or None
    return SkippedEntry(external_id, get_identity(cells | {"name": name}), exclusion)


def _check_name_only_rows(records: list[Record], warnings: WarningLog) -> None:
    """A name with no other value, among fuller rows, is often a section heading or a footer."""
    sparse_records = [record for record in records if record.row.value_count == 1]
    if len(sparse_records) <= len(records) / 2:
        message = "The row has only a name. If it is a heading or a remark, delete it."
        for record in sparse_records:
            warnings.add("rows with only a name", record.build_warning("name", message))


def _check_contradictory_rows(
    entries: list[ListEntry], skipped_rows: list[SkippedRow], warnings: WarningLog
) -> None:
    """A canceled row beside an approved one may cancel one registrant or the whole exhibitor."""
    entries_by_name = {entry.identity.name: entry for entry in entries}
    for row in skipped_rows:
        if row.status and (entry := entries_by_name.get(normalize_keyword(row.name))):
            warnings.add(
                "possible cancellations",
                f'"{entry.name}" is imported from row {entry.row_number}, but row {row.row} is '
                f"skipped: {row.reason} Check that it still attends.",
            )
