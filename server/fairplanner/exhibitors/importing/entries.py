"""Turns one row of an exhibitor list into an entry."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial

from pydantic.alias_generators import to_snake

from fairplanner.catalog.categories import ExhibitorType
from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing import values as parsers
from fairplanner.exhibitors.importing.exhibitor_types import find_exhibitor_type
from fairplanner.exhibitors.importing.grades import parse_grade_levels
from fairplanner.exhibitors.importing.identity import Identity, get_identity
from fairplanner.exhibitors.importing.quantities import (
    is_estimate,
    parse_open_positions,
    parse_salary,
)
from fairplanner.exhibitors.importing.schemas import FieldValue
from fairplanner.exhibitors.importing.warning_log import WarningLog
from fairplanner.floor_plans.labels import parse_labels
from fairplanner.spreadsheets.cells import normalize_code
from fairplanner.spreadsheets.records import Record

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
ATTRIBUTES_BY_FIELD = {
    "type": "type",
    "booth": "booth_label",
    **{field_name: to_snake(field_name) for field_name in _CELL_PARSERS},
}
_QUANTITY_FIELDS = ("openPositions", "startingSalary")


@dataclass
class ListEntry:
    row_number: int
    external_id: str | None
    values: dict[str, FieldValue]
    """Values by attribute. None is an empty cell; an invalid cell or absent column has no item."""
    merged_row_numbers: list[int] = field(default_factory=list)
    """Later rows that repeat this exhibitor."""

    @property
    def name(self) -> str:
        return str(self.values["name"])

    @property
    def identity(self) -> Identity:
        return get_identity(self.values)


def parse_entry(record: Record, warnings: WarningLog) -> ListEntry:
    """Raise for an invalid name or id, and only warn about any other invalid cell."""
    name = record.parse_cell("name", parsers.parse_short_text)
    if name is None:
        raise record.build_error("name", "Every row needs a name.")
    values: dict[str, FieldValue] = {"name": name}
    cell_parsers: dict[str, Callable[[str], FieldValue]] = {
        **_CELL_PARSERS,
        "type": partial(_parse_type, record, warnings),
        "booth": partial(_parse_booth, record, warnings),
    }
    for field_name, parse in cell_parsers.items():
        if field_name in record.cells:
            try:
                values[ATTRIBUTES_BY_FIELD[field_name]] = record.parse_cell(field_name, parse)
            except InvalidInputError as error:
                cause = f'invalid cells under "{record.headers[field_name]}"'
                warnings.add(cause, f"{error.detail} The cell is not imported.")
    for field_name in _QUANTITY_FIELDS:
        value = values.get(ATTRIBUTES_BY_FIELD[field_name])
        if value is not None and is_estimate(record.cells[field_name]):
            message = f"The app shows one number: {value} is used."
            warnings.add("estimates", record.build_warning(field_name, message))
    return ListEntry(record.row_number, record.parse_cell("id", _parse_id), values)


def normalize_id(text: str) -> str:
    return normalize_code(text).removesuffix(".0")


def _parse_id(text: str) -> str:
    return parsers.parse_short_text(normalize_id(text))


def _parse_type(record: Record, warnings: WarningLog, text: str) -> ExhibitorType:
    if exhibitor_type := find_exhibitor_type(text):
        return exhibitor_type
    message = 'This type is not known. Rows that have it get the type "other".'
    warnings.add("unknown types", record.build_warning("type", message), text.casefold())
    return ExhibitorType.OTHER


def _parse_booth(record: Record, warnings: WarningLog, text: str) -> str:
    label, *other_labels = parse_labels(text)
    if other_labels:
        message = f"An exhibitor has one booth: {label} is used, {', '.join(other_labels)} is not."
        warnings.add("rows with several booths", record.build_warning("booth", message))
    return label
