"""Decides which stored exhibitor each entry of a list maps to."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing.entries import ListEntry, get_identity
from fairplanner.exhibitors.importing.parsing import ExhibitorList
from fairplanner.exhibitors.importing.schemas import FieldValue
from fairplanner.spreadsheets.errors import build_cell_error


@dataclass(frozen=True)
class StoredExhibitor:
    id: UUID
    external_id: str | None
    is_deleted: bool
    name: str
    values: dict[str, FieldValue]

    @cached_property
    def identity(self) -> tuple[str, str]:
        return get_identity(self.name, self.values["city"])


def match_entries(
    exhibitor_list: ExhibitorList, exhibitors: Sequence[StoredExhibitor]
) -> dict[int, StoredExhibitor]:
    """Return exhibitors by row number: by id, else by name and city, else by name alone.

    The name alone counts only where the file or the exhibitor has no city.
    """
    matches = _match_by_id(exhibitor_list, exhibitors)
    matched_ids = {exhibitor.id for exhibitor in matches.values()}
    candidates_by_name: dict[str, list[StoredExhibitor]] = defaultdict(list)
    for exhibitor in sorted(exhibitors, key=lambda exhibitor: exhibitor.is_deleted):
        if exhibitor.id not in matched_ids:
            candidates_by_name[exhibitor.identity[0]].append(exhibitor)

    def assign_match(entry: ListEntry, exhibitor: StoredExhibitor) -> None:
        matches[entry.row_number] = exhibitor
        candidates_by_name[exhibitor.identity[0]].remove(exhibitor)

    for entry in exhibitor_list.entries:
        if entry.row_number not in matches:
            namesakes = candidates_by_name[entry.identity[0]]
            if match := next((item for item in namesakes if item.identity == entry.identity), None):
                assign_match(entry, match)

    unmatched = [entry for entry in exhibitor_list.entries if entry.row_number not in matches]
    entry_counts = Counter(entry.identity[0] for entry in unmatched)
    for entry in unmatched:
        name, city = entry.identity
        namesakes = [item for item in candidates_by_name[name] if not (city and item.identity[1])]
        namesakes = [item for item in namesakes if not item.is_deleted] or namesakes
        if len(namesakes) > 1 or (namesakes and entry_counts[name] > 1):
            raise _build_ambiguous_name_error(exhibitor_list, entry)
        if namesakes:
            assign_match(entry, namesakes[0])
    return matches


def _match_by_id(
    exhibitor_list: ExhibitorList, exhibitors: Sequence[StoredExhibitor]
) -> dict[int, StoredExhibitor]:
    exhibitors_by_id = {
        exhibitor.external_id: exhibitor
        for exhibitor in sorted(exhibitors, key=lambda exhibitor: not exhibitor.is_deleted)
    }
    stored_names = {exhibitor.identity[0] for exhibitor in exhibitors if not exhibitor.is_deleted}
    matches: dict[int, StoredExhibitor] = {}
    for entry in exhibitor_list.entries:
        if entry.external_id is None or entry.external_id not in exhibitors_by_id:
            continue
        exhibitor = exhibitors_by_id[entry.external_id]
        # Following renumbered ids would reassign one exhibitor's notes and assessments.
        if entry.identity[0] != exhibitor.identity[0] and entry.identity[0] in stored_names:
            raise build_cell_error(
                entry.row_number,
                exhibitor_list.column_mapping["id"],
                entry.external_id,
                f'This id belongs to "{exhibitor.name}", and "{entry.name}" is another exhibitor. '
                'If the ids were renumbered, import with the columnMapping {"id": null}.',
            )
        matches[entry.row_number] = exhibitor
    return matches


def _build_ambiguous_name_error(
    exhibitor_list: ExhibitorList, entry: ListEntry
) -> InvalidInputError:
    return build_cell_error(
        entry.row_number,
        exhibitor_list.column_mapping["name"],
        entry.name,
        "Several exhibitors have this name. Give each its city, in the file and in the fair.",
    )
