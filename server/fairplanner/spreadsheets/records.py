"""The data rows of a table, with their cells by field."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar

from fairplanner.core.errors import InvalidInputError
from fairplanner.spreadsheets.cells import is_placeholder, reject_formula_error
from fairplanner.spreadsheets.errors import build_cell_error, describe_cell
from fairplanner.spreadsheets.sheets import Row

ValueT = TypeVar("ValueT")

# "Total: 12 exhibitors" is a total, and "Total Education Solutions" is a name.
_TOTAL_ROW_LABEL = re.compile(r"(grand ?|sub[ -]?)?totals?( exhibitors)?(\W*|\W+\d.*)", re.I)
_ADDRESS = re.compile(r"\S+\.\S+")


@dataclass(frozen=True)
class Record:
    row: Row
    cells: Mapping[str, str]
    """The text of the mapped columns by field."""
    headers: Mapping[str, str]
    """Column header by field."""
    skip_reason: str | None
    """Why the row is not data, if it is not."""

    @property
    def row_number(self) -> int:
        return self.row.number

    def parse_cell(self, field: str, parse: Callable[[str], ValueT]) -> ValueT | None:
        """Return `parse` applied to the cell of `field`, or None if it is absent or empty."""
        text = self.cells.get(field, "")
        if is_placeholder(text):
            return None
        try:
            reject_formula_error(text)
            return parse(text)
        except ValueError as error:
            raise self.build_error(field, str(error)) from error

    def build_error(self, field: str, problem: str) -> InvalidInputError:
        return build_cell_error(self.row_number, self.headers[field], self.cells[field], problem)

    def build_warning(self, field: str, message: str) -> str:
        return describe_cell(self.row_number, self.headers[field], self.cells[field], message)


def _read_cell(row: Row, index: int, is_link: bool) -> str:
    text = row.get_cell(index)
    # A typed address wins, because editing a cell's text leaves its old hyperlink behind.
    if is_link and text and not _ADDRESS.fullmatch(text):
        return row.link_targets.get(index, text)
    return text


def build_record(
    row: Row,
    column_indexes: Mapping[str, int],
    headers: dict[str, str],
    key_field: str,
    link_fields: Sequence[str],
) -> Record:
    cells = {
        field: _read_cell(row, index, is_link=field in link_fields)
        for field, index in column_indexes.items()
    }
    skip_reason = None
    if not any(cells.values()):
        skip_reason = "The row has no value in an imported column."
    elif row.is_hidden:
        skip_reason = "The row is hidden or filtered out."
    elif column_indexes[key_field] in row.strikethrough_indexes:
        skip_reason = "The row is crossed out."
    elif cells == headers:
        skip_reason = "The row repeats the headers."
    elif _TOTAL_ROW_LABEL.fullmatch(next(filter(None, row.cells))):
        skip_reason = "The row holds totals."
    return Record(row, cells, headers, skip_reason)
