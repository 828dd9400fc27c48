"""Compares an exhibitor list with a fair and returns the writes that would reconcile them."""

from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel

from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.matching import StoredExhibitor, match_entries
from fairplanner.exhibitors.importing.parsing import ExhibitorList
from fairplanner.exhibitors.importing.schemas import ExhibitorChange, FieldChange, FieldValue
from fairplanner.exhibitors.schemas import ExhibitorCreate
from fairplanner.exhibitors.spellings import FILTER_ATTRIBUTES, SpellingIndex
from fairplanner.floor_plans.labels import get_label_key
from fairplanner.spreadsheets.errors import quote_names

EMPTY_VALUES: dict[str, FieldValue] = {
    attribute: None if definition.is_required() else definition.default
    for attribute, definition in ExhibitorCreate.model_fields.items()
}
_JSON_NAMES = {attribute: to_camel(attribute) for attribute in EMPTY_VALUES}


@dataclass(frozen=True)
class FairState:
    exhibitors: Sequence[StoredExhibitor]
    booth_labels: Sequence[str]
    protected_ids: Set[UUID]
    """Exhibitors that have notes, members or assessments."""


@dataclass(frozen=True)
class ExhibitorWrite:
    id: UUID
    external_id: str | None
    values: dict[str, FieldValue]


@dataclass
class ImportPlan:
    writes: list[ExhibitorWrite] = field(default_factory=list)
    new_external_ids: dict[UUID, str] = field(default_factory=dict)
    """For exhibitors that are otherwise unchanged, which phones need not download again."""
    removed_ids: list[UUID] = field(default_factory=list)
    vacated_labels: set[str] = field(default_factory=set)
    changes: list[ExhibitorChange] = field(default_factory=list)
    unchanged_count: int = 0
    warnings: list[str] = field(default_factory=list)


def plan_import(
    exhibitor_list: ExhibitorList, state: FairState, remove_missing: bool
) -> ImportPlan:
    plan = ImportPlan()
    matches = match_entries(exhibitor_list, state.exhibitors)
    matched_ids = {exhibitor.id for exhibitor in matches.values()}
    missing_exhibitors = [
        exhibitor
        for exhibitor in state.exhibitors
        if not exhibitor.is_deleted and exhibitor.id not in matched_ids
    ]
    remaining_exhibitors = _plan_removals(
        plan, missing_exhibitors, state.protected_ids, remove_missing
    )
    _unify_spellings(exhibitor_list.entries, remaining_exhibitors)
    _unify_booth_labels(exhibitor_list.entries, state.booth_labels)
    for entry in exhibitor_list.entries:
        _plan_entry(plan, entry, matches.get(entry.row_number))
    return plan


def _plan_removals(
    plan: ImportPlan,
    missing_exhibitors: list[StoredExhibitor],
    protected_ids: Set[UUID],
    remove_missing: bool,
) -> list[StoredExhibitor]:
    """Add the removals to `plan`, and return the missing exhibitors that remain."""
    if not remove_missing:
        if missing_exhibitors:
            names = quote_names(exhibitor.name for exhibitor in missing_exhibitors)
            plan.warnings.append(
                "These exhibitors are missing from the file or skipped in it, and stay unless "
                f"you set removeMissing: {names}."
            )
        return missing_exhibitors
    for exhibitor in missing_exhibitors:
        if exhibitor.id in protected_ids:
            plan.warnings.append(
                f'"{exhibitor.name}" is not listed in the file, but has notes, members or '
                f"assessments, so it stays. If its name was corrected, rename exhibitor "
                f"{exhibitor.id} before importing; if it withdrew, delete it."
            )
            continue
        plan.removed_ids.append(exhibitor.id)
        plan.changes.append(
            ExhibitorChange(
                action="removed",
                name=exhibitor.name,
                row=None,
                exhibitor_id=exhibitor.id,
                fields={},
            )
        )
    return [exhibitor for exhibitor in missing_exhibitors if exhibitor.id in protected_ids]


def _collect_items(values: Iterable[FieldValue]) -> list[str]:
    return [item for value in values if isinstance(value, list) for item in value]


def _unify_spellings(entries: list[ListEntry], other_exhibitors: list[StoredExhibitor]) -> None:
    for attribute in FILTER_ATTRIBUTES:
        index = SpellingIndex(
            _collect_items(exhibitor.values[attribute] for exhibitor in other_exhibitors),
            _collect_items(entry.values.get(attribute) for entry in entries),
        )
        for entry in entries:
            if isinstance(items := entry.values.get(attribute), list):
                entry.values[attribute] = index.unify_spellings(items)


def _unify_booth_labels(entries: list[ListEntry], stored_labels: Sequence[str]) -> None:
    labels_by_key = {get_label_key(label): label for label in stored_labels}
    for entry in entries:
        if isinstance(label := entry.values.get("booth_label"), str):
            entry.values["booth_label"] = labels_by_key.setdefault(get_label_key(label), label)


def _plan_entry(plan: ImportPlan, entry: ListEntry, stored: StoredExhibitor | None) -> None:
    old_values = stored.values if stored else EMPTY_VALUES
    new_values = old_values | {
        attribute: EMPTY_VALUES[attribute] if value is None else value
        for attribute, value in entry.values.items()
    }
    field_changes = {
        _JSON_NAMES[attribute]: FieldChange(old=old_values[attribute] if stored else None, new=new)
        for attribute, new in new_values.items()
        if new != old_values[attribute]
    }
    if stored and not stored.is_deleted and not field_changes:
        plan.unchanged_count += 1
        if entry.external_id and entry.external_id != stored.external_id:
            plan.new_external_ids[stored.id] = entry.external_id
        return
    if "boothLabel" in field_changes and isinstance(label := old_values["booth_label"], str):
        plan.vacated_labels.add(label)
    plan.writes.append(
        ExhibitorWrite(stored.id, entry.external_id or stored.external_id, new_values)
        if stored
        else ExhibitorWrite(uuid4(), entry.external_id, new_values)
    )
    plan.changes.append(
        ExhibitorChange(
            action="created" if not stored else "restored" if stored.is_deleted else "updated",
            name=entry.name,
            row=entry.row_number,
            exhibitor_id=stored.id if stored else None,
            fields=field_changes,
        )
    )
