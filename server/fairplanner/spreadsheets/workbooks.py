"""Reads XLSX workbooks."""

import io
import zipfile
import zlib
from typing import Any
from xml.etree.ElementTree import ParseError

from python_calamine import CalamineError, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

from fairplanner.core.errors import InvalidInputError, TooLargeError
from fairplanner.spreadsheets.errors import quote_names
from fairplanner.spreadsheets.sheets import Sheet, collect_rows
from fairplanner.spreadsheets.workbook_markup import SheetMarkup, scan_workbook

MAX_UNCOMPRESSED_BYTES = 100 * 2**20


def read_workbook(content: bytes, sheet_name: str) -> list[Sheet]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            _check_uncompressed_size(archive)
            bounded_content, markups = scan_workbook(archive)
        with CalamineWorkbook.from_filelike(io.BytesIO(bounded_content)) as workbook:
            return [
                _read_worksheet(workbook, name, markups.get(name, SheetMarkup()))
                for name in _select_sheet_names(workbook, sheet_name)
            ]
    # zipfile reports an encrypted member or an unknown compression as RuntimeError.
    except (zipfile.BadZipFile, zlib.error, RuntimeError, ParseError, CalamineError) as error:
        raise InvalidInputError(
            "unreadable_file", "The file is damaged or is not an XLSX workbook."
        ) from error


def _check_uncompressed_size(archive: zipfile.ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise TooLargeError(
            "file_too_large",
            f"The workbook exceeds {MAX_UNCOMPRESSED_BYTES // 2**20} MiB when uncompressed.",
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


def _read_worksheet(workbook: CalamineWorkbook, name: str, markup: SheetMarkup) -> Sheet:
    worksheet = workbook.get_sheet_by_name(name, load_merged_cells=True, load_hyperlinks=True)
    grid: list[list[Any]] = worksheet.to_python(skip_empty_area=False, preserve_errors=True)
    # A cell merged over several rows applies to each of them but is stored in the first only.
    for (top, left), (bottom, _) in worksheet.merged_cell_ranges:
        for values in grid[top + 1 : bottom + 1]:
            if left < len(values):
                values[left] = grid[top][left]
    rows_by_number = {row.number: row for row in collect_rows(grid)}
    for hyperlink in worksheet.hyperlinks:
        (top, left), _ = hyperlink.range
        if hyperlink.target and top + 1 in rows_by_number:
            rows_by_number[top + 1].link_targets[left] = hyperlink.target
    for row_number in markup.hidden_row_numbers & rows_by_number.keys():
        rows_by_number[row_number].is_hidden = True
    for row_number, column_number in markup.strikethrough_cells:
        if row_number in rows_by_number:
            rows_by_number[row_number].strikethrough_indexes.add(column_number - 1)
    return Sheet(name, list(rows_by_number.values()), markup.out_of_range_cell)
