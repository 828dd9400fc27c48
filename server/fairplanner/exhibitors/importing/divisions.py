"""Tells rows with one name apart by a column such as "Division", "County" or "Address"."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field

from fairplanner.exhibitors.importing.identity import Identity, get_identity
from fairplanner.spreadsheets.cells import collapse_whitespace, is_placeholder, normalize_keyword
from fairplanner.spreadsheets.headers import split_headers
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.table import Table

_SEPARATOR = " \N{EN DASH} "
_MAX_NAME_LENGTH = 200
_QUALIFIERS = ("", "employer", "organization", "company", "district", "mailing", "physical")
_STREET_ADDRESS = re.compile(r"(\d+)\w?\W+(?:(?:[nsew]{1,2}|north|south|east|west)\W+)?(\w{1,3})")
_POST_OFFICE_BOX = re.compile(r"\bbox\W*\d+")
_ZIP_CODE_LENGTH = 5


def _get_address_key(text: str) -> str:
    """Return house number and street, so that "12 N. Oak St" equals "12 Oak Street, Suite 4"."""
    match = _STREET_ADDRESS.search(_POST_OFFICE_BOX.sub("", text.casefold()))
    return " ".join(match.groups()) if match and "@" not in text else ""


def _get_postal_code_key(text: str) -> str:
    """Ignore the ZIP+4 suffix, and the leading zeros that spreadsheet programs drop."""
    return normalize_keyword(text.partition("-")[0])[:_ZIP_CODE_LENGTH].lstrip("0")


@dataclass(frozen=True)
class _ColumnRule:
    keywords: tuple[str, ...]
    get_key: Callable[[str], str] = normalize_keyword
    is_empty_distinct: bool = False
    """Whether an empty cell is a value of its own, and not merely unknown."""


_RULES = (
    _ColumnRule(
        (
            *("division", "campus", "branch", "department", "dept", "program", "unit", "office"),
            *("site", "schoolsite", "location"),
        ),
        is_empty_distinct=True,
    ),
    _ColumnRule(
        (
            *("state", "statecode", "stateabbr", "stateabbreviation", "province", "country"),
            *("county", "districtid", "ncesid", "leaid"),
        )
    ),
    _ColumnRule(
        ("address", "address1", "addressline1", "street", "streetaddress"), _get_address_key
    ),
    _ColumnRule(("zip", "zipcode", "postalcode", "zippostalcode"), _get_postal_code_key),
)


@dataclass
class Divisions:
    labels_by_row: dict[int, str] = field(default_factory=dict)
    headers: list[str] = field(default_factory=list)
    """The columns that the labels come from."""

    def build_name(self, name: str, row_number: int) -> str:
        """Return `name` with the row's label appended, if the row has one."""
        label = self.labels_by_row.get(row_number)
        if not label:
            return name
        is_full_name = normalize_keyword(label).startswith(normalize_keyword(name))
        return (label if is_full_name else f"{name}{_SEPARATOR}{label}")[:_MAX_NAME_LENGTH]


def find_divisions(table: Table, name_field: str) -> Divisions:
    """Label the rows that share name, city and state, by each column in which they differ.

    Skipped rows count, so that one division's cancellation does not rename the other.
    """
    records_by_identity: dict[Identity, list[Record]] = defaultdict(list)
    for record in table.records:
        identity = get_identity({**record.cells, "name": record.cells[name_field]})
        records_by_identity[identity].append(record)
    groups = [records for records in records_by_identity.values() if len(records) > 1]
    divisions = Divisions()
    for index, rule in _find_columns(table):
        subgroups: list[list[Record]] = []
        for records in groups:
            records_by_label = _split_group(records, index, rule)
            subgroups += records_by_label.values()
            if len(records_by_label) > 1:
                _add_labels(divisions, table.headers[index], records_by_label)
        groups = subgroups
    return divisions


def _find_columns(table: Table) -> Iterator[tuple[int, _ColumnRule]]:
    headers = {*table.ignored_columns, table.column_mapping.get("division")}
    indexes_by_title = defaultdict(list)
    for index, (_, title) in enumerate(split_headers(table.headers)):
        if table.headers[index] in headers:
            indexes_by_title[normalize_keyword(title).removesuffix("name")].append(index)
    for rule in _RULES:
        for title in (prefix + keyword for keyword in rule.keywords for prefix in _QUALIFIERS):
            yield from ((index, rule) for index in indexes_by_title[title])


def _split_group(records: list[Record], index: int, rule: _ColumnRule) -> dict[str, list[Record]]:
    """Group `records` by the first spelling of their value in the column at `index`."""
    # Rows that share an id are one exhibitor, so they all take the first one's value.
    texts_by_id: dict[object, str] = {}
    labels_by_key = {"": ""}
    records_by_label = defaultdict(list)
    for record in records:
        text = collapse_whitespace(record.row.get_cell(index))
        text = texts_by_id.setdefault(record.cells.get("id") or record.row_number, text)
        key = "" if is_placeholder(text) else rule.get_key(text)
        records_by_label[labels_by_key.setdefault(key, text)].append(record)
    has_several_values = len(records_by_label.keys() - {""}) > 1
    return records_by_label if has_several_values or rule.is_empty_distinct else {"": records}


def _add_labels(
    divisions: Divisions, header: str, records_by_label: dict[str, list[Record]]
) -> None:
    if header not in divisions.headers:
        divisions.headers.append(header)
    for label, records in records_by_label.items():
        for record in records:
            labels = (divisions.labels_by_row.get(record.row_number), label)
            divisions.labels_by_row[record.row_number] = _SEPARATOR.join(filter(None, labels))
