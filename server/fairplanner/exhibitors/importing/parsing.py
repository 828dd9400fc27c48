"""Turns an exhibitor list into one entry per exhibitor, without the database."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from fairplanner.catalog.categories import sort_grade_levels
from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing import values as parsers
from fairplanner.exhibitors.importing.columns import EXHIBITOR_TABLE_FORMAT
from fairplanner.exhibitors.importing.entries import ListEntry, Warnings, parse_entry
from fairplanner.exhibitors.importing.schemas import SkippedRow
from fairplanner.spreadsheets.cells import collapse_whitespace, normalize_keyword
from fairplanner.spreadsheets.errors import combine_cell_errors, quote_names
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.table import Table, read_table

ParsedRow = tuple[Record, ListEntry]


@dataclass
class ExhibitorList:
    column_mapping: dict[str, str]
    ignored_columns: list[str]
    entries: list[ListEntry] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    warnings: Warnings = field(default_factory=dict)


def parse_exhibitor_list(
    content: bytes, column_mapping: Mapping[str, str | None], sheet_name: str
) -> ExhibitorList:
    table = read_table(content, EXHIBITOR_TABLE_FORMAT, column_mapping, sheet_name)
    _reject_registrant_columns(table.column_mapping)
    result = ExhibitorList(table.column_mapping, table.ignored_columns)
    result.warnings |= _check_ignored_columns(table, column_mapping)
    rows = _parse_rows(table, result)
    result.warnings |= _check_name_only_rows([record for record, _ in rows])
    result.entries = _merge_repeated_rows(rows, result.warnings)
    return result


def _reject_registrant_columns(column_mapping: Mapping[str, str]) -> None:
    for field_name, header in column_mapping.items():
        if "registrant" in header.casefold() and field_name not in ("id", "status"):
            raise InvalidInputError(
                "invalid_column_mapping",
                f'"{header}" describes the person who registered, and {field_name} is shown to '
                "every job seeker. Map a column that is meant to be public.",
            )


def _check_ignored_columns(table: Table, column_mapping: Mapping[str, str | None]) -> Warnings:
    """Warn where an ignored column suggests that the import would publish the wrong rows."""

    def find_columns(keyword: str) -> list[str]:
        return [name for name in table.ignored_columns if keyword in normalize_keyword(name)]

    warnings = {}
    name_header = table.column_mapping["name"]
    has_generic_name = "name" not in column_mapping and normalize_keyword(name_header) == "name"
    if has_generic_name and find_columns("email"):
        warnings["name column"] = (
            f'Job seekers will see "{name_header}" as the exhibitor. If it names the person who '
            "registered, choose the organization's column in columnMapping."
        )
    has_status = "status" in column_mapping or "status" in table.column_mapping
    if not has_status and (status_columns := find_columns("status")):
        warnings["status column"] = (
            f"Rows are imported whatever they have under {quote_names(status_columns)}. To skip "
            'pending and canceled rows, map "status" in columnMapping.'
        )
    return warnings


def _parse_rows(table: Table, result: ExhibitorList) -> list[ParsedRow]:
    """Return the rows to import, or raise one error that names every invalid cell."""
    rows = []
    errors: list[InvalidInputError] = []
    for record in table.records:
        try:
            if reason := record.skip_reason or _check_status(record, result.warnings):
                name = collapse_whitespace(record.cells["name"])
                result.skipped_rows.append(
                    SkippedRow(row=record.row_number, name=name, reason=reason)
                )
            else:
                rows.append((record, parse_entry(record, result.warnings, errors)))
        except InvalidInputError as error:
            errors.append(error)
    if errors:
        raise combine_cell_errors(errors)
    return rows


def _check_status(record: Record, warnings: Warnings) -> str | None:
    """Return the reason to skip `record`, if its status excludes it."""
    status = record.parse_cell("status", collapse_whitespace)
    if status is None:
        return None
    if parsers.is_excluded_status(status):
        return f'{record.headers["status"]} is "{status}".'
    if not parsers.is_approved_status(status):
        message = "This status is not known. Rows that have it are imported."
        warnings.setdefault(f"status {status}", record.build_warning("status", message))
    return None


def _check_name_only_rows(records: list[Record]) -> Warnings:
    """A name with no other value, among fuller rows, is often a section heading or a footer."""
    sparse_records = [record for record in records if sum(map(bool, record.cells.values())) == 1]
    if len(sparse_records) > len(records) / 2:
        return {}
    message = "The row has only a name. If it is a heading or a remark, delete it from the file."
    return {
        f"name only {record.row_number}": record.build_warning("name", message)
        for record in sparse_records
    }


def _merge_repeated_rows(rows: list[ParsedRow], warnings: Warnings) -> list[ListEntry]:
    """Rows are one exhibitor if they share an id, or a name and city and no differing ids."""
    entries = []
    entries_by_id: dict[str, ListEntry] = {}
    entries_by_identity: dict[tuple[str, str], ListEntry] = {}
    for record, entry in rows:
        namesake = entries_by_identity.setdefault(entry.identity, entry)
        first_entry = namesake
        if entry.external_id is not None:
            is_distinct = namesake.external_id not in (None, entry.external_id)
            first_entry = entries_by_id.setdefault(
                entry.external_id, entry if is_distinct else namesake
            )
        if first_entry is not entry:
            _merge_entry(first_entry, entry, record, warnings)
            continue
        entries.append(entry)
        if namesake is not entry:
            warnings[f"namesake {entry.row_number}"] = record.build_warning(
                "name", f"Row {namesake.row_number} has this name and another id. Both are listed."
            )
    return entries


def _merge_entry(first: ListEntry, repeated: ListEntry, record: Record, warnings: Warnings) -> None:
    """Unite the lists of `repeated` with those of `first`, and fill the empty cells of `first`."""
    if first.identity[0] != repeated.identity[0]:
        raise record.build_error("id", f"Row {first.row_number} has this id and another name.")
    first.external_id = first.external_id or repeated.external_id
    for attribute, value in repeated.values.items():
        first_value = first.values[attribute]
        if first_value is None:
            first.values[attribute] = value
        elif isinstance(first_value, list) and isinstance(value, list):
            united = list(dict.fromkeys([*first_value, *value]))
            is_ordered = attribute == "grade_levels"
            first.values[attribute] = sort_grade_levels(united) if is_ordered else united
        elif value not in (None, first_value) and attribute not in ("name", "city"):
            warnings.setdefault(
                f"conflict {first.row_number} {attribute}",
                f'Rows {first.row_number} and {repeated.row_number} are both "{first.name}" and '
                f'differ in {attribute.replace("_", " ")}: "{first_value}" is used, not "{value}".',
            )
