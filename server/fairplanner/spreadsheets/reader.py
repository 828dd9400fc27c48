"""Reads CSV, TSV and XLSX files into rows of text."""

import csv
import fnmatch
import io
import re
import zipfile
import zlib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

import charset_normalizer
import clevercsv
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from fairplanner.core.errors import InvalidInputError, TooLargeError
from fairplanner.spreadsheets.cells import clean_text
from fairplanner.spreadsheets.errors import quote_names

MAX_SPREADSHEET_BYTES = 10 * 2**20
MAX_UNCOMPRESSED_BYTES = 100 * 2**20
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 300
HEADER_SEARCH_ROW_COUNT = 25

_ZIP_SIGNATURE = b"PK\x03\x04"
# Office stores both encrypted workbooks and the legacy XLS format in an OLE container.
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Without this restriction, short Windows-1252 files are often decoded as another code page.
_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "cp1252"]
_DELIMITER_SAMPLE_LENGTH = 16_384
# calamine allocates the whole rectangle up to the last value, so one stray value can take
# gigabytes. This matches a non-empty cell from column LA (313) or from row 100,000.
_DISTANT_CELL = re.compile(rb'<c r="((?:[L-Z][A-Z]|[A-Z]{3})\d+|[A-Z]+\d{6,})"[^>]*(?<!/)>')


@dataclass(frozen=True)
class Row:
    number: int
    """One-based, as a spreadsheet program displays it."""
    cells: list[str]
    link_targets: dict[int, str]
    """The addresses of a workbook's hyperlinks by column index."""


@dataclass(frozen=True)
class Sheet:
    name: str | None
    """None for a CSV or TSV file."""
    rows: list[Row]
    """Non-empty rows. Reading stops shortly after MAX_ROW_COUNT is exceeded."""


def read_sheets(content: bytes, sheet_name: str) -> list[Sheet]:
    """Return the sheet called `sheet_name`, or all visible sheets when it is empty."""
    if content.startswith(_OLE_SIGNATURE):
        raise InvalidInputError(
            "unreadable_file",
            "The file is password-protected or in an old Office format. "
            "Save it as XLSX or CSV without a password.",
        )
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook(content, sheet_name)
    return [_read_delimited_text(content)]


def _read_delimited_text(content: bytes) -> Sheet:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS).best()
    if decoded is None:
        raise InvalidInputError(
            "unreadable_file",
            "The file is not a CSV, TSV or XLSX spreadsheet in UTF-8, UTF-16 or Windows-1252.",
        )
    text = str(decoded).replace("\0", "")
    dialect = clevercsv.Detector().detect(
        text[:_DELIMITER_SAMPLE_LENGTH], delimiters=[",", ";", "\t"]
    )
    if dialect is None:
        raise InvalidInputError(
            "unreadable_file",
            "No comma, semicolon or tab was found to separate the columns. Save the file as XLSX.",
        )
    # A file with a single column has no delimiter, and the csv module requires one.
    records = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=dialect.delimiter or "\t",
        skipinitialspace=True,
        strict=True,
    )
    try:
        return Sheet(name=None, rows=_collect_rows(records))
    except csv.Error as error:
        raise InvalidInputError(
            "unreadable_file",
            f"The file is not valid CSV at line {records.line_num} ({error}). "
            "Look for an unclosed quotation mark at or above it, or save the file as XLSX.",
        ) from error


def _read_workbook(content: bytes, sheet_name: str) -> list[Sheet]:
    try:
        _check_workbook_size(content)
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            return [
                _read_worksheet(
                    workbook.get_sheet_by_name(name, load_merged_cells=True, load_hyperlinks=True)
                )
                for name in _select_sheet_names(workbook, sheet_name)
            ]
    # zipfile reports an encrypted member or an unknown compression as RuntimeError.
    except (zipfile.BadZipFile, zlib.error, RuntimeError, CalamineError) as error:
        raise InvalidInputError(
            "unreadable_file", "The file is damaged or is not an XLSX workbook."
        ) from error


def _check_workbook_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise TooLargeError(
                "file_too_large",
                f"The workbook exceeds {MAX_UNCOMPRESSED_BYTES // 2**20} MiB when uncompressed.",
            )
        for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
            if match := _DISTANT_CELL.search(archive.read(name)):
                raise InvalidInputError(
                    "sheet_too_large",
                    f"A sheet has a value in cell {match[1].decode()}. The limit is "
                    f"{MAX_ROW_COUNT:,} rows and {MAX_COLUMN_COUNT} columns.",
                )


def _select_sheet_names(workbook: CalamineWorkbook, sheet_name: str) -> list[str]:
    worksheets = [item for item in workbook.sheets_metadata if item.typ == SheetTypeEnum.WorkSheet]
    if not sheet_name:
        return [item.name for item in worksheets if item.visible == SheetVisibleEnum.Visible]
    names = [item.name for item in worksheets]
    matches = [name for name in names if name.strip().casefold() == sheet_name.strip().casefold()]
    if not matches:
        raise InvalidInputError(
            "sheet_not_found",
            f'The workbook has no sheet "{sheet_name}". Its sheets are {quote_names(names)}.',
        )
    return matches


def _read_worksheet(worksheet: CalamineSheet) -> Sheet:
    grid: list[list[Any]] = worksheet.to_python(skip_empty_area=False, preserve_errors=True)
    # A cell merged over several rows applies to each of them but is stored in the first only.
    for (top, left), (bottom, _) in worksheet.merged_cell_ranges:
        for values in grid[top + 1 : bottom + 1]:
            if left < len(values):
                values[left] = grid[top][left]
    rows_by_index = {row.number - 1: row for row in _collect_rows(grid)}
    for hyperlink in worksheet.hyperlinks:
        (top, left), _ = hyperlink.range
        if hyperlink.target and top in rows_by_index:
            rows_by_index[top].link_targets[left] = hyperlink.target
    return Sheet(name=worksheet.name, rows=list(rows_by_index.values()))


def _format_cell(value: object) -> str:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return clean_text(str(value)) if value != "" else ""


def _collect_rows(records: Iterable[Sequence[object]]) -> list[Row]:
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
            rows.append(Row(number, cells, link_targets={}))
        if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            break
    return rows
