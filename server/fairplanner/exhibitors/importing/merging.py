"""Decides which rows of one list are the same exhibitor."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from fairplanner.catalog.categories import sort_grade_levels
from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.identity import Identity, get_identity
from fairplanner.exhibitors.importing.warning_log import WarningLog
from fairplanner.spreadsheets.cells import collapse_whitespace, is_placeholder, normalize_keyword
from fairplanner.spreadsheets.headers import split_headers
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.table import Table

ParsedRow = tuple[Record, ListEntry]

_DIVISION_KEYWORDS = (
    *("division", "campus", "branch", "department", "dept", "program", "unit", "office"),
    *("site", "schoolsite", "location"),
)
# These tell two organizations with one name apart. An empty cell is unknown, not another value.
_JURISDICTION_KEYWORDS = (
    *("state", "statecode", "stateabbr", "stateabbreviation", "province", "country", "county"),
    *("districtid", "ncesid", "leaid"),
)
_QUALIFIERS = ("", "employer", "organization", "mailing")
_MAX_NAME_LENGTH = 200


@dataclass(frozen=True)
class DivisionColumn:
    index: int
    split_identities: set[Identity]
    """The identities that the list has with several values in this column."""


def find_division_column(table: Table) -> DivisionColumn | None:
    """Return the first ignored column, such as "Division", that differs between rows of a name."""
    titles = [
        normalize_keyword(title).removesuffix("name") for _, title in split_headers(table.headers)
    ]
    for keyword in (*_DIVISION_KEYWORDS, *_JURISDICTION_KEYWORDS):
        spellings = [qualifier + keyword for qualifier in _QUALIFIERS]
        for index, (header, title) in enumerate(zip(table.headers, titles, strict=True)):
            if title in spellings and header in table.ignored_columns:
                is_empty_distinct = keyword in _DIVISION_KEYWORDS
                if identities := _find_split_identities(table, index, is_empty_distinct):
                    return DivisionColumn(index, identities)
    return None


def append_divisions(column: DivisionColumn, rows: Sequence[ParsedRow]) -> None:
    """Append its division to each name that the list has with several divisions."""
    # Rows that share an id are one exhibitor, so they all take the first one's division.
    divisions_by_id: dict[str | None, str] = {}
    for record, entry in rows:
        division = _get_division(record, column.index)
        if entry.external_id:
            division = divisions_by_id.setdefault(entry.external_id, division)
        if division and get_identity(record.cells) in column.split_identities:
            is_full_name = normalize_keyword(division).startswith(entry.identity.name)
            name = division if is_full_name else f"{entry.name} \N{EN DASH} {division}"
            entry.values["name"] = name[:_MAX_NAME_LENGTH]


def _get_division(record: Record, index: int) -> str:
    text = collapse_whitespace(record.row.get_cell(index))
    return "" if is_placeholder(text) else text


def _find_split_identities(table: Table, index: int, is_empty_distinct: bool) -> set[Identity]:
    """Skipped rows count, so that one division's cancellation does not rename the other."""
    divisions_by_identity: dict[Identity, dict[object, str]] = defaultdict(dict)
    for record in table.records:
        division = normalize_keyword(_get_division(record, index))
        if division or is_empty_distinct:
            divisions = divisions_by_identity[get_identity(record.cells)]
            divisions.setdefault(record.cells.get("id") or record.row_number, division)
    return {
        identity
        for identity, items in divisions_by_identity.items()
        if len(set(items.values())) > 1
    }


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
