"""Turns one row of an exhibitor list into an entry."""

from collections.abc import Callable
from dataclasses import dataclass

from pydantic.alias_generators import to_snake

from fairplanner.catalog.categories import ExhibitorType
from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing import values as parsers
from fairplanner.exhibitors.importing.grades import parse_grade_levels
from fairplanner.exhibitors.importing.quantities import (
    is_estimate,
    parse_open_positions,
    parse_salary,
)
from fairplanner.exhibitors.importing.schemas import FieldValue
from fairplanner.floor_plans.labels import parse_labels
from fairplanner.spreadsheets.cells import collapse_whitespace, normalize_code, normalize_keyword
from fairplanner.spreadsheets.records import Record

Warnings = dict[str, str]
"""Messages by a key, so that a cause that many rows share is reported once."""

_CELL_PARSERS: dict[str, Callable[[str], FieldValue]] = {
    "city": parsers.parse_short_text,
    "state": parsers.parse_state,
    "gradeLevels": parse_grade_levels,
    "subjects": parsers.parse_list,
    "regions": parsers.parse_list,
    "openPositions": parse_open_positions,
    "startingSalary": parse_salary,
    "incentives": parsers.parse_incentives,
    "website": parsers.parse_url,
    "applicationUrl": parsers.parse_url,
    "contactEmail": parsers.parse_email,
    "description": parsers.parse_description,
}
_ATTRIBUTES_BY_FIELD = {name: to_snake(name) for name in _CELL_PARSERS}
_QUANTITY_FIELDS = ("openPositions", "startingSalary")


@dataclass
class ListEntry:
    row_number: int
    external_id: str | None
    name: str
    values: dict[str, FieldValue]
    """Values by attribute, for the file's columns only. None represents an empty cell."""

    @property
    def identity(self) -> tuple[str, str]:
        return get_identity(self.name, self.values.get("city"))


def get_identity(name: str, city: FieldValue) -> tuple[str, str]:
    """Return the key by which an exhibitor with no id is recognized."""
    return normalize_keyword(name), normalize_keyword(str(city or ""))


def parse_entry(record: Record, warnings: Warnings, errors: list[InvalidInputError]) -> ListEntry:
    """Add the errors of optional fields to `errors`, and raise any other."""
    name = record.parse_cell("name", parsers.parse_short_text)
    if name is None:
        raise record.build_error("name", "Every row needs a name.")
    values: dict[str, FieldValue] = {"name": name}
    for field_name, parse in _CELL_PARSERS.items():
        if field_name in record.cells:
            try:
                values[_ATTRIBUTES_BY_FIELD[field_name]] = record.parse_cell(field_name, parse)
            except InvalidInputError as error:
                values[_ATTRIBUTES_BY_FIELD[field_name]] = None
                errors.append(error)
    if "type" in record.cells:
        values["type"] = _parse_type(record, warnings)
    if "booth" in record.cells:
        values["booth_label"] = _parse_booth(record, warnings)
    for field_name in _QUANTITY_FIELDS:
        value = values.get(_ATTRIBUTES_BY_FIELD[field_name])
        if value is not None and is_estimate(record.cells[field_name]):
            message = f"The app shows one number: {value} is used."
            warnings[f"{field_name} {record.row_number}"] = record.build_warning(
                field_name, message
            )
    return ListEntry(record.row_number, record.parse_cell("id", _parse_id), name, values)


def _parse_id(text: str) -> str:
    return parsers.parse_short_text(normalize_code(text).removesuffix(".0"))


def _parse_type(record: Record, warnings: Warnings) -> ExhibitorType | None:
    text = record.parse_cell("type", collapse_whitespace)
    if text is None:
        return None
    if exhibitor_type := parsers.find_exhibitor_type(text):
        return exhibitor_type
    message = 'This type is not known. Rows that have it get the type "other".'
    warnings.setdefault(f"type {text.casefold()}", record.build_warning("type", message))
    return ExhibitorType.OTHER


def _parse_booth(record: Record, warnings: Warnings) -> str | None:
    labels = record.parse_cell("booth", parse_labels)
    if labels is None:
        return None
    if len(labels) > 1:
        warnings[f"booth {record.row_number}"] = record.build_warning(
            "booth",
            f"An exhibitor has one booth: {labels[0]} is used, {', '.join(labels[1:])} is not.",
        )
    return labels[0]
