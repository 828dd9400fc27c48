"""Decides which rows of one list are the same exhibitor."""

from collections import defaultdict
from collections.abc import Sequence

from fairplanner.catalog.categories import sort_grade_levels
from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.warning_log import WarningLog
from fairplanner.spreadsheets.records import Record

ParsedRow = tuple[Record, ListEntry]


def merge_repeated_rows(rows: Sequence[ParsedRow], warnings: WarningLog) -> list[ListEntry]:
    """Rows are one exhibitor if they share an id, or name, city and state with no differing ids."""
    entries = []
    entries_by_id: dict[str | None, ListEntry] = {}
    entries_by_name_and_city: dict[tuple[str, str], list[ListEntry]] = defaultdict(list)
    for record, entry in rows:
        identity = entry.identity
        candidates = entries_by_name_and_city[identity.name, identity.city]
        first_entry = entries_by_id.get(entry.external_id) or _find_same_entry(entry, candidates)
        if first_entry:
            _merge_entry(first_entry, entry, record, warnings)
        else:
            entries.append(entry)
            candidates.append(entry)
        if entry.external_id:
            entries_by_id[entry.external_id] = first_entry or entry
    return entries


def _find_same_entry(entry: ListEntry, candidates: Sequence[ListEntry]) -> ListEntry | None:
    matches = [
        candidate
        for candidate in candidates
        if not (candidate.external_id and entry.external_id)
        and candidate.identity.has_compatible_state(entry.identity)
    ]
    exact_matches = [match for match in matches if match.identity == entry.identity]
    if exact_matches:
        return exact_matches[0]
    return matches[0] if len(matches) == 1 else None


def _merge_entry(
    first: ListEntry, repeated: ListEntry, record: Record, warnings: WarningLog
) -> None:
    """Unite the lists of `repeated` with those of `first`, and fill the empty cells of `first`."""
    if first.identity.name != repeated.identity.name:
        raise record.build_error("id", f"Row {first.row_number} has this id and another name.")
    if not first.identity.has_compatible_state(repeated.identity):
        raise record.build_error("id", f"Row {first.row_number} has this id and another state.")
    first.external_id = first.external_id or repeated.external_id
    first.merged_row_numbers.append(repeated.row_number)
    for attribute, value in repeated.values.items():
        first_value = first.values.get(attribute)
        if first_value is None:
            first.values[attribute] = value
        elif isinstance(first_value, list) and isinstance(value, list):
            items = list(dict.fromkeys([*first_value, *value]))
            is_ordered = attribute == "grade_levels"
            first.values[attribute] = sort_grade_levels(items) if is_ordered else items
        elif value is not None and str(value).casefold() != str(first_value).casefold():
            warnings.add(
                "differences between repeated rows",
                f'Rows {first.row_number} and {repeated.row_number} are both "{first.name}" and '
                f'differ in {attribute.replace("_", " ")}: "{first_value}" is used, not "{value}".',
                (first.row_number, attribute),
            )
