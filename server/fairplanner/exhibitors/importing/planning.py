"""Compares an exhibitor list with a fair and returns the writes that would reconcile them."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel

from fairplanner.exhibitors.importing.cell_merge import EMPTY_VALUES, MergedValues, merge_values
from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.exclusions import match_exclusions
from fairplanner.exhibitors.importing.matching import MatchResult, match_entries
from fairplanner.exhibitors.importing.parsing import ExhibitorList
from fairplanner.exhibitors.importing.removals import plan_removals
from fairplanner.exhibitors.importing.schemas import (
    Answer,
    ExhibitorChange,
    FieldChange,
    FieldValue,
    ImportQuestion,
    KeptEdit,
    SkippedRow,
)
from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.exhibitors.spellings import FILTER_ATTRIBUTES, SpellingIndex
from fairplanner.floor_plans.labels import get_label_key

_JSON_NAMES = {attribute: to_camel(attribute) for attribute in EMPTY_VALUES}


@dataclass(frozen=True)
class ExhibitorWrite:
    id: UUID
    external_id: str | None
    values: dict[str, FieldValue]


@dataclass
class ImportPlan:
    questions: list[ImportQuestion]
    writes: list[ExhibitorWrite] = field(default_factory=list)
    new_external_ids: dict[UUID, str | None] = field(default_factory=dict)
    """For exhibitors that are otherwise unchanged, which phones need not download again."""
    new_imported_values: dict[UUID, dict[str, FieldValue]] = field(default_factory=dict)
    removed_ids: list[UUID] = field(default_factory=list)
    previous_booth_labels: set[str] = field(default_factory=set)
    changes: list[ExhibitorChange] = field(default_factory=list)
    kept_edits: list[KeptEdit] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    unchanged_count: int = 0
    missing_count: int = 0
    warnings: list[str] = field(default_factory=list)


def plan_import(
    exhibitor_list: ExhibitorList,
    exhibitors: Sequence[StoredExhibitor],
    booth_labels: Sequence[str],
    answers: Mapping[int, Answer],
    remove_missing: bool,
) -> ImportPlan:
    """The plan leaves out the rows and the candidates of unanswered questions."""
    matches = match_entries(exhibitor_list, exhibitors, answers, remove_missing)
    plan = ImportPlan(matches.questions)
    unmatched_exhibitors = _find_unmatched_exhibitors(exhibitors, matches)
    exclusions = match_exclusions(exhibitor_list.skipped_entries, exhibitors)
    removals = plan_removals(unmatched_exhibitors, exclusions, remove_missing)
    plan.missing_count = removals.missing_count
    plan.warnings += removals.warnings
    for exhibitor in removals.exhibitors:
        _plan_removal(plan, exhibitor)

    removed_ids = set(plan.removed_ids)
    open_rows = {question.row for question in plan.questions if question.answer is None}
    entries = [entry for entry in exhibitor_list.entries if entry.row_number not in open_rows]
    _unify_spellings(entries, [item for item in unmatched_exhibitors if item.id not in removed_ids])
    _unify_booth_labels(entries, booth_labels)
    external_ids = _assign_external_ids(entries, exhibitors, matches)
    identity_counts = Counter(
        entry.identity for entry in entries if entry.row_number in matches.exhibitors_by_row
    )
    for entry in entries:
        if stored := matches.exhibitors_by_row.get(entry.row_number):
            _plan_update(plan, entry, stored, external_ids[stored.id])
        else:
            identity_counts[entry.identity] += 1
            _plan_creation(plan, entry, identity_counts[entry.identity])
    written_ids = {write.id for write in plan.writes}
    plan.new_external_ids = {
        exhibitor.id: external_ids[exhibitor.id]
        for exhibitor in exhibitors
        if exhibitor.id not in written_ids and exhibitor.external_id != external_ids[exhibitor.id]
    }
    return plan


def _find_unmatched_exhibitors(
    exhibitors: Sequence[StoredExhibitor], matches: MatchResult
) -> list[StoredExhibitor]:
    listed_ids = {exhibitor.id for exhibitor in matches.exhibitors_by_row.values()}
    for question in matches.questions:
        if question.answer is None:
            listed_ids.update(candidate.id for candidate in question.candidates)
    return [item for item in exhibitors if not item.is_deleted and item.id not in listed_ids]


def _plan_removal(plan: ImportPlan, exhibitor: StoredExhibitor) -> None:
    plan.removed_ids.append(exhibitor.id)
    plan.changes.append(
        ExhibitorChange(
            action="removed", name=exhibitor.name, row=None, exhibitor_id=exhibitor.id, fields={}
        )
    )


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


def _assign_external_ids(
    entries: list[ListEntry], exhibitors: Sequence[StoredExhibitor], matches: MatchResult
) -> dict[UUID, str | None]:
    """Return each exhibitor's external id after the import. One that another row took is lost."""
    file_ids = {entry.external_id for entry in entries}
    external_ids = {
        exhibitor.id: None if exhibitor.external_id in file_ids else exhibitor.external_id
        for exhibitor in exhibitors
    }
    for entry in entries:
        stored = matches.exhibitors_by_row.get(entry.row_number)
        if stored and entry.external_id not in (None, str(stored.id)):
            external_ids[stored.id] = entry.external_id
    return external_ids


def _compare_values(
    old_values: Mapping[str, FieldValue] | None, new_values: Mapping[str, FieldValue]
) -> dict[str, FieldChange]:
    return {
        _JSON_NAMES[attribute]: FieldChange(old=(old_values or {}).get(attribute), new=new)
        for attribute, new in new_values.items()
        if new != (old_values or EMPTY_VALUES)[attribute]
    }


def _plan_creation(plan: ImportPlan, entry: ListEntry, occurrence_number: int) -> None:
    """`occurrence_number` counts the exhibitors with this name, city and state so far."""
    merged = merge_values(entry, None)
    name = entry.name
    if occurrence_number > 1:
        name = merged.values["name"] = f"{entry.name} ({occurrence_number})"
        plan.warnings.append(
            f'Row {entry.row_number} has the name of another row and its own id. It is listed as "'
            f'{name}". Give it a name that job seekers can tell apart.'
        )
    write = ExhibitorWrite(uuid4(), entry.external_id, merged.values)
    plan.writes.append(write)
    plan.new_imported_values[write.id] = merged.imported_values
    plan.changes.append(
        ExhibitorChange(
            action="created",
            name=name,
            row=entry.row_number,
            exhibitor_id=None,
            fields=_compare_values(None, merged.values),
        )
    )


def _plan_update(
    plan: ImportPlan, entry: ListEntry, stored: StoredExhibitor, external_id: str | None
) -> None:
    if stored.is_withdrawn_by_hand:
        reason = "The exhibitor is marked as a no-show. Undo that to list it again."
        plan.skipped_rows.append(SkippedRow(row=entry.row_number, name=entry.name, reason=reason))
        return
    merged = merge_values(entry, stored)
    plan.kept_edits += _describe_kept_edits(entry, merged)
    if merged.imported_values != stored.imported_values or stored.was_removed_by_import:
        plan.new_imported_values[stored.id] = merged.imported_values
    field_changes = _compare_values(stored.values, merged.values)
    if not field_changes and not stored.is_deleted:
        plan.unchanged_count += 1
        return
    if "boothLabel" in field_changes and isinstance(label := stored.values["booth_label"], str):
        plan.previous_booth_labels.add(label)
    plan.writes.append(ExhibitorWrite(stored.id, external_id, merged.values))
    plan.changes.append(
        ExhibitorChange(
            action="restored" if stored.is_deleted else "updated",
            name=str(merged.values["name"]),
            row=entry.row_number,
            exhibitor_id=stored.id,
            fields=field_changes,
        )
    )


def _describe_kept_edits(entry: ListEntry, merged: MergedValues) -> list[KeptEdit]:
    return [
        KeptEdit(
            name=str(merged.values["name"]),
            row=entry.row_number,
            field=_JSON_NAMES[attribute],
            value=merged.values[attribute],
            file_value=merged.imported_values[attribute],
        )
        for attribute in merged.kept_attributes
    ]
