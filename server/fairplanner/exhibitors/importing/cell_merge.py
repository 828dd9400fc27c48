"""Merges a row into an exhibitor, so that a manual edit stays until its cell changes."""

from dataclasses import dataclass

from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.schemas import FieldValue
from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.exhibitors.schemas import ExhibitorFields
from fairplanner.exhibitors.spellings import get_spelling_key
from fairplanner.floor_plans.labels import get_label_key

EMPTY_VALUES: dict[str, FieldValue] = {"name": None} | {
    attribute: definition.default for attribute, definition in ExhibitorFields.model_fields.items()
}


@dataclass(frozen=True)
class MergedValues:
    values: dict[str, FieldValue]
    imported_values: dict[str, FieldValue]
    kept_attributes: list[str]
    """Those in which a manual edit differs from the file and stays."""


def merge_values(entry: ListEntry, stored: StoredExhibitor | None) -> MergedValues:
    file_values = {
        attribute: EMPTY_VALUES[attribute] if value is None else value
        for attribute, value in entry.values.items()
    }
    if stored is None:
        return MergedValues(EMPTY_VALUES | file_values, file_values, [])
    base_values = {**EMPTY_VALUES, **stored.imported_values}
    kept_values = {
        attribute: stored.values[attribute]
        for attribute, value in file_values.items()
        if stored.values[attribute] not in (base_values[attribute], value)
        and _get_key(attribute, value) == _get_key(attribute, base_values[attribute])
    }
    return MergedValues(
        values=stored.values | file_values | kept_values,
        imported_values={**stored.imported_values, **file_values},
        kept_attributes=list(kept_values),
    )


def _get_key(attribute: str, value: FieldValue) -> object:
    """Booths and list items take the fair's spelling, which can change between two imports."""
    if isinstance(value, list):
        return set(map(get_spelling_key, value))
    return get_label_key(value) if attribute == "booth_label" and isinstance(value, str) else value
