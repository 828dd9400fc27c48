"""Turns an exhibitor list into one entry per exhibitor, without the database."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field

from pydantic.alias_generators import to_snake

from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing import values as parsers
from fairplanner.exhibitors.importing.columns import EXHIBITOR_TABLE_FORMAT
from fairplanner.exhibitors.importing.grades import parse_grade_levels
from fairplanner.exhibitors.importing.schemas import FieldValue, SkippedRow
from fairplanner.exhibitors.models import ExhibitorType, sort_grade_levels
from fairplanner.floor_plans.labels import parse_labels
from fairplanner.spreadsheets.cells import collapse_whitespace, normalize_code, normalize_keyword
from fairplanner.spreadsheets.table import Record, read_table

_CELL_PARSERS: dict[str, Callable[[str], FieldValue]] = {
    "city": parsers.parse_short_text,
    "state": parsers.parse_state,
    "gradeLevels": parse_grade_levels,
    "subjects": parsers.parse_list,
    "regions": parsers.parse_list,
    "openPositions": parsers.parse_open_positions,
    "startingSalary": parsers.parse_salary,
    "incentives": parsers.parse_incentives,
    "website": parsers.parse_url,
    "applicationUrl": parsers.parse_url,
    "contactEmail": parsers.parse_email,
    "description": parsers.parse_description,
}
_ATTRIBUTES_BY_FIELD = {name: to_snake(name) for name in _CELL_PARSERS}


@dataclass
class ListEntry:
    row_number: int
    external_id: str | None
    name: str
    values: dict[str, FieldValue]
    """Values by attribute, for the file's columns only. None stands for an empty cell."""

    @property
    def identity(self) -> tuple[str, str]:
        return get_identity(self.name, self.values.get("city"))


@dataclass
class ExhibitorList:
    column_mapping: dict[str, str]
    ignored_columns: list[str]
    entries: list[ListEntry] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    warnings: dict[str, str] = field(default_factory=dict)
    """Messages by a key, so that a cause that many rows share is reported once."""


def get_identity(name: str, city: FieldValue) -> tuple[str, str]:
    """Return the key by which an exhibitor with no id is recognized."""
    return normalize_keyword(name), normalize_keyword(str(city or ""))


def parse_exhibitor_list(
    content: bytes, column_mapping: Mapping[str, str | None], sheet_name: str
) -> ExhibitorList:
    table = read_table(content, EXHIBITOR_TABLE_FORMAT, column_mapping, sheet_name)
    _reject_registrant_columns(table.column_mapping)
    result = ExhibitorList(table.column_mapping, table.ignored_columns)
    entries_by_id: dict[str, ListEntry] = {}
    entries_by_identity: dict[tuple[str, str], ListEntry] = {}
    for record in table.records:
        if reason := record.skip_reason or _check_status(record, result.warnings):
            name = collapse_whitespace(record.cells["name"])
            result.skipped_rows.append(SkippedRow(row=record.row_number, name=name, reason=reason))
            continue
        entry = _parse_entry(record, result.warnings)
        # Rows are one exhibitor if they share an id, or a name and city and no differing ids.
        namesake = entries_by_identity.setdefault(entry.identity, entry)
        first_entry = namesake
        if entry.external_id is not None:
            is_distinct = namesake.external_id not in (None, entry.external_id)
            first_entry = entries_by_id.setdefault(
                entry.external_id, entry if is_distinct else namesake
            )
        if first_entry is not entry:
            _merge_entry(first_entry, entry, record, result.warnings)
            continue
        result.entries.append(entry)
        if namesake is not entry:
            result.warnings[f"namesake {entry.row_number}"] = record.build_warning(
                "name", f"Row {namesake.row_number} has this name and another id. Both are listed."
            )
    return result


def _reject_registrant_columns(column_mapping: Mapping[str, str]) -> None:
    for field_name, header in column_mapping.items():
        if "registrant" in header.casefold() and field_name not in ("id", "status"):
            raise InvalidInputError(
                "invalid_column_mapping",
                f'"{header}" describes the person who registered, and {field_name} is shown to '
                "every job seeker. Map a column that is meant to be public.",
            )


def _check_status(record: Record, warnings: dict[str, str]) -> str | None:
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


def _parse_entry(record: Record, warnings: dict[str, str]) -> ListEntry:
    name = record.parse_cell("name", parsers.parse_short_text)
    if name is None:
        raise record.build_error("name", "Every row needs a name.")
    values: dict[str, FieldValue] = {"name": name}
    if "type" in record.cells:
        values["type"] = _parse_type(record, warnings)
    if "booth" in record.cells:
        values["booth_label"] = _parse_booth(record, warnings)
    for field_name, parse in _CELL_PARSERS.items():
        if field_name in record.cells:
            values[_ATTRIBUTES_BY_FIELD[field_name]] = record.parse_cell(field_name, parse)
    return ListEntry(record.row_number, record.parse_cell("id", _parse_id), name, values)


def _parse_id(text: str) -> str:
    return parsers.parse_short_text(normalize_code(text).removesuffix(".0"))


def _parse_type(record: Record, warnings: dict[str, str]) -> ExhibitorType | None:
    text = record.parse_cell("type", collapse_whitespace)
    if text is None:
        return None
    if exhibitor_type := parsers.find_exhibitor_type(text):
        return exhibitor_type
    message = 'This type is not known. Rows that have it get the type "other".'
    warnings.setdefault(f"type {text.casefold()}", record.build_warning("type", message))
    return ExhibitorType.OTHER


def _parse_booth(record: Record, warnings: dict[str, str]) -> str | None:
    labels = record.parse_cell("booth", parse_labels)
    if labels is None:
        return None
    if len(labels) > 1:
        warnings[f"booth {record.row_number}"] = record.build_warning(
            "booth",
            f"An exhibitor has one booth: {labels[0]} is used, {', '.join(labels[1:])} is not.",
        )
    return labels[0]


def _merge_entry(
    first: ListEntry, repeated: ListEntry, record: Record, warnings: dict[str, str]
) -> None:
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
