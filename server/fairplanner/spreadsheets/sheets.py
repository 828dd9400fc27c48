"""Rows of text, whichever file format they came from."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from python_calamine import CellError

from fairplanner.core.errors import InvalidInputError
from fairplanner.spreadsheets.cells import clean_text

MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 300
HEADER_SEARCH_ROW_COUNT = 25


@dataclass
class Row:
    number: int
    """One-based, as a spreadsheet program displays it."""
    cells: list[str]
    is_hidden: bool = False
    link_targets: dict[int, str] = field(default_factory=dict)
    """The addresses of a workbook's hyperlinks by column index."""
    strikethrough_indexes: set[int] = field(default_factory=set)

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""

    @property
    def value_count(self) -> int:
        return sum(map(bool, self.cells))


@dataclass(frozen=True)
class Sheet:
    name: str | None
    """None for a CSV or TSV file."""
    rows: list[Row]
    """Non-empty rows. Reading stops shortly after MAX_ROW_COUNT is exceeded."""
    out_of_range_cell: str | None = None
    """The reference of a value far outside the limits, which `rows` omits."""
    has_assumed_encoding: bool = False
    """The file is not Unicode and the caller named no encoding."""


def _format_cell(value: object) -> str:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return clean_text(str(value)) if value != "" else ""


def collect_rows(records: Iterable[Sequence[object]]) -> list[Row]:
    rows: list[Row] = []
    for number, record in enumerate(records, start=1):
        if record.count("") == len(record):
            continue
        if any(record[MAX_COLUMN_COUNT:]):
            raise InvalidInputError(
                "too_many_columns", f"Row {number} exceeds {MAX_COLUMN_COUNT} columns."
            )
        cells = [_format_cell(value) for value in record]
        if any(cells):
            rows.append(Row(number, cells))
        if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            break
    return rows
