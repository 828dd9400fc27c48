"""Finds the table in a spreadsheet and maps its columns to fields."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from fairplanner.core.errors import InvalidInputError
from fairplanner.spreadsheets.cells import normalize_keyword
from fairplanner.spreadsheets.errors import quote_names
from fairplanner.spreadsheets.reader import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    Row,
    Sheet,
    read_sheets,
)
from fairplanner.spreadsheets.records import Record, build_record


@dataclass(frozen=True)
class TableFormat:
    header_spellings: Mapping[str, Sequence[str]]
    """Known headers by field."""
    required_fields: Sequence[str]
    link_fields: Sequence[str] = ()
    """Fields in which a hyperlink with a caption, such as "Apply here", maps to its address."""


@dataclass(frozen=True)
class Table:
    column_mapping: dict[str, str]
    """Column header by field."""
    ignored_columns: list[str]
    records: list[Record]


def read_table(
    content: bytes,
    table_format: TableFormat,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
) -> Table:
    """Read the only table of `table_format` in the file.

    `column_mapping` gives headers by field and overrides the known spellings; None unmaps a field.
    """
    fields_by_header = _index_headers(table_format, column_mapping)
    sheets = read_sheets(content, sheet_name)
    header, rows = _locate_table(sheets, fields_by_header, table_format.required_fields[0])
    _check_row_count(rows)
    _reject_shifted_rows(header, rows)
    column_indexes = _map_columns(header, fields_by_header)
    for field in [*table_format.required_fields, *filter(column_mapping.get, column_mapping)]:
        if field not in column_indexes:
            raise _build_missing_column_error(field, header)

    headers = {field: header.cells[index] for field, index in column_indexes.items()}
    return Table(
        column_mapping=headers,
        ignored_columns=[
            name
            for index, name in enumerate(header.cells)
            if name and index not in column_indexes.values()
        ],
        records=[
            build_record(row, column_indexes, headers, table_format.link_fields) for row in rows
        ],
    )


def _index_headers(
    table_format: TableFormat, column_mapping: Mapping[str, str | None]
) -> dict[str, list[str]]:
    """Return the fields that each normalized header maps to."""
    known_fields = table_format.header_spellings
    if unknown_fields := [field for field in column_mapping if field not in known_fields]:
        raise InvalidInputError(
            "invalid_column_mapping",
            f"columnMapping has unknown fields: {quote_names(unknown_fields)}. "
            f"The fields are {quote_names(known_fields)}.",
        )
    mapped_headers: dict[str, list[str]] = {}
    for field, header in column_mapping.items():
        if header:
            mapped_headers.setdefault(_get_header_key(header), []).append(field)
    known_headers = {
        _get_header_key(spelling): [field]
        for field, spellings in known_fields.items()
        if field not in column_mapping
        for spelling in spellings
    }
    return known_headers | mapped_headers


def _get_header_key(header: str) -> str:
    # A header of punctuation alone, such as "#", must not equal an empty one.
    return normalize_keyword(header) or header


def _get_fields(row: Row, fields_by_header: Mapping[str, list[str]]) -> set[str]:
    return {
        field for cell in row.cells for field in fields_by_header.get(_get_header_key(cell), [])
    }


def _find_header_index(
    sheet: Sheet, fields_by_header: Mapping[str, list[str]], key_field: str
) -> int | None:
    """Return the index of the leading row that names `key_field` and the most other fields."""
    field_counts: dict[int, int] = {}
    is_below_table_row = False
    for index, row in enumerate(sheet.rows[:HEADER_SEARCH_ROW_COUNT]):
        fields = _get_fields(row, fields_by_header)
        # One match below other multi-cell rows is a data value, such as the type "District".
        if key_field in fields and (len(fields) > 1 or not is_below_table_row):
            field_counts[index] = len(fields)
        is_below_table_row |= sum(map(bool, row.cells)) > 1
    return max(field_counts, key=field_counts.__getitem__, default=None)


def _locate_table(
    sheets: list[Sheet], fields_by_header: Mapping[str, list[str]], key_field: str
) -> tuple[Row, list[Row]]:
    """Return the header row and the data rows of the only sheet with a `key_field` column."""
    leading_rows = [row for sheet in sheets for row in sheet.rows[:HEADER_SEARCH_ROW_COUNT]]
    if not leading_rows:
        raise InvalidInputError("empty_file", "The file has no rows.")
    candidates = [
        (sheet, index)
        for sheet in sheets
        if (index := _find_header_index(sheet, fields_by_header, key_field)) is not None
    ]
    if not candidates:
        widest_row = max(leading_rows, key=lambda row: sum(map(bool, row.cells)))
        raise _build_missing_column_error(key_field, widest_row)
    if len(candidates) > 1:
        sheet_names = quote_names(str(sheet.name) for sheet, _ in candidates)
        raise InvalidInputError(
            "ambiguous_sheet",
            f"Several sheets have a {key_field} column: {sheet_names}. Choose one with sheetName.",
        )
    sheet, index = candidates[0]
    return sheet.rows[index], sheet.rows[index + 1 :]


def _check_row_count(rows: list[Row]) -> None:
    if not rows:
        raise InvalidInputError("empty_file", "The file has column headers but no rows.")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError("too_many_rows", f"The table exceeds {MAX_ROW_COUNT:,} rows.")


def _reject_shifted_rows(header: Row, rows: list[Row]) -> None:
    """An unquoted separator inside a value moves the row's later values one column right."""
    # Some exports end every data row with a separator.
    expected_cell_count = max(len(header.cells), min(len(row.cells) for row in rows))
    for row in rows:
        if len(row.cells) > expected_cell_count or any(row.cells[len(header.cells) :]):
            raise InvalidInputError(
                "invalid_row",
                f"Row {row.number} has {len(row.cells)} cells, and the header has "
                f"{len(header.cells)}. Put quotation marks around a value that contains the "
                "separator.",
            )


def _map_columns(header: Row, fields_by_header: Mapping[str, list[str]]) -> dict[str, int]:
    candidates: dict[str, list[int]] = {}
    for index, name in enumerate(header.cells):
        for field in fields_by_header.get(_get_header_key(name), []):
            candidates.setdefault(field, []).append(index)
    conflicts = [
        f"{field} could be any of {quote_names(header.cells[index] for index in indexes)}"
        for field, indexes in candidates.items()
        if len(indexes) > 1
    ]
    if conflicts:
        raise InvalidInputError(
            "ambiguous_columns",
            f"Several columns fit one field: {'; '.join(conflicts)}. "
            "Choose with columnMapping, or rename a column.",
        )
    return {field: indexes[0] for field, indexes in candidates.items()}


def _build_missing_column_error(field: str, header: Row) -> InvalidInputError:
    names = [name[:40] for name in header.cells if name]
    return InvalidInputError(
        "column_not_found",
        f"No column was found for {field}. Row {header.number} has {quote_names(names)}. "
        f'Name the column in columnMapping, as in {{"{field}": "Its header"}}.',
    )
