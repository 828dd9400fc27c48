"""Finds the table in a spreadsheet and maps its columns to fields."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from fairplanner.core.errors import InvalidInputError
from fairplanner.spreadsheets.errors import quote_names
from fairplanner.spreadsheets.headers import HeaderMatcher
from fairplanner.spreadsheets.reader import TextEncoding, read_sheets
from fairplanner.spreadsheets.records import Record, build_record
from fairplanner.spreadsheets.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    Row,
    Sheet,
)

_MAX_QUOTED_HEADER_LENGTH = 60


@dataclass(frozen=True)
class TableFormat:
    header_spellings: Mapping[str, Sequence[str]]
    """Known headers by field."""
    required_fields: Sequence[str]
    """The first is the key field, by which the table is found."""
    link_fields: Sequence[str] = ()
    """Fields in which a hyperlink with a caption, such as "Apply here", maps to its address."""


@dataclass(frozen=True)
class Table:
    headers: list[str]
    column_mapping: dict[str, str]
    """Column header by field."""
    ignored_columns: list[str]
    records: list[Record]
    warnings: list[str]


def read_table(
    content: bytes,
    table_format: TableFormat,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
    encoding: TextEncoding = "",
) -> Table:
    """Read the only table of `table_format` in the file.

    `column_mapping` gives headers by field and overrides the known spellings; None unmaps a field.
    """
    matcher = HeaderMatcher(table_format.header_spellings, column_mapping)
    key_field = table_format.required_fields[0]
    sheets = read_sheets(content, sheet_name, encoding)
    sheet, header_index = _locate_table(sheets, matcher, key_field)
    header, rows = sheet.rows[header_index], sheet.rows[header_index + 1 :]
    _check_size(sheet, rows)
    _reject_shifted_rows(header, rows)
    column_indexes = _map_columns(header, matcher)
    for field in [*table_format.required_fields, *filter(column_mapping.get, column_mapping)]:
        if field not in column_indexes:
            raise _build_missing_column_error(field, header)

    headers = {field: header.cells[index] for field, index in column_indexes.items()}
    records = [
        build_record(row, column_indexes, headers, key_field, table_format.link_fields)
        for row in rows
    ]
    return Table(
        headers=header.cells,
        column_mapping=headers,
        ignored_columns=[
            name
            for index, name in enumerate(header.cells)
            if name and index not in column_indexes.values()
        ],
        records=records,
        warnings=_describe_encoding(records, key_field) if sheet.has_assumed_encoding else [],
    )


def find_header_index(sheet: Sheet, matcher: HeaderMatcher, key_field: str) -> int | None:
    """Return the index of the leading row that names `key_field` and the most other fields."""
    field_counts: dict[int, int] = {}
    is_below_table_row = False
    for index, row in enumerate(sheet.rows[:HEADER_SEARCH_ROW_COUNT]):
        fields = matcher.find_columns(row.cells)
        # One match below other multi-cell rows is a data value, such as the type "District".
        if key_field in fields and (len(fields) > 1 or not is_below_table_row):
            field_counts[index] = len(fields)
        is_below_table_row |= row.value_count > 1
    return max(field_counts, key=field_counts.__getitem__, default=None)


def find_widest_row(sheets: Sequence[Sheet]) -> tuple[Sheet, int]:
    """Return the sheet and index of the likeliest header row, for when no header is recognized."""
    leading_rows = [
        (sheet, index)
        for sheet in sheets
        for index in range(min(len(sheet.rows), HEADER_SEARCH_ROW_COUNT))
    ]
    if not leading_rows:
        raise InvalidInputError("empty_file", "The file has no rows.")
    return max(leading_rows, key=lambda item: item[0].rows[item[1]].value_count)


def _locate_table(sheets: list[Sheet], matcher: HeaderMatcher, key_field: str) -> tuple[Sheet, int]:
    """Return the only sheet with a `key_field` column, and the index of its header row."""
    candidates = [
        (sheet, index)
        for sheet in sheets
        if (index := find_header_index(sheet, matcher, key_field)) is not None
    ]
    if not candidates:
        sheet, index = find_widest_row(sheets)
        raise _build_missing_column_error(key_field, sheet.rows[index])
    if len(candidates) > 1:
        sheet_names = quote_names(str(sheet.name) for sheet, _ in candidates)
        raise InvalidInputError(
            "ambiguous_sheet",
            f"Several sheets have a {key_field} column: {sheet_names}. Choose one with sheetName.",
        )
    return candidates[0]


def _check_size(sheet: Sheet, rows: list[Row]) -> None:
    if sheet.out_of_range_cell:
        raise InvalidInputError(
            "sheet_too_large",
            f'Sheet "{sheet.name}" has a value in cell {sheet.out_of_range_cell}. The limit is '
            f"{MAX_ROW_COUNT:,} rows and {MAX_COLUMN_COUNT} columns.",
        )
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


def _map_columns(header: Row, matcher: HeaderMatcher) -> dict[str, int]:
    candidates = matcher.find_columns(header.cells)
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


def _describe_encoding(records: list[Record], key_field: str) -> list[str]:
    """Quote a value that the encoding affects: the bytes cannot tell which one is right."""
    cells = [
        (record, field)
        for record in records
        for field, text in record.cells.items()
        if not text.isascii()
    ]
    if not cells:
        return []
    record, field = min(cells, key=lambda cell: cell[1] != key_field)
    word = next(word for word in record.cells[field].split(" ") if not word.isascii())
    message = (
        f'The file is not Unicode and was read as Windows-1252. If "{word}" is misspelled, '
        "choose another encoding, such as macintosh."
    )
    return [record.build_warning(field, message)]


def _build_missing_column_error(field: str, header: Row) -> InvalidInputError:
    # Long headers tend to share their beginning.
    names = [
        name if len(name) <= _MAX_QUOTED_HEADER_LENGTH else f"…{name[-_MAX_QUOTED_HEADER_LENGTH:]}"
        for name in header.cells
        if name
    ]
    return InvalidInputError(
        "column_not_found",
        f"No column was found for {field}. Row {header.number} has {quote_names(names)}. "
        f'Name the column in columnMapping, as in {{"{field}": "Its header"}}.',
    )
