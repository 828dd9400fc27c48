"""Writes XLSX workbooks."""

import io
from collections.abc import Mapping, Sequence

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

CellValue = str | int | None


def write_workbook(
    sheet_name: str, column_widths: Mapping[str, int], rows: Sequence[Sequence[CellValue]]
) -> bytes:
    """Return a workbook with one table. `column_widths` is in characters, by header."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(sheet_name)
    sheet.freeze_panes = "B2"
    for number, width in enumerate(column_widths.values(), start=1):
        sheet.column_dimensions[get_column_letter(number)].width = width

    def build_text_cell(text: str) -> Cell:
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", text))
        # openpyxl would store "=1+1" as a formula. The format keeps it text after an edit too.
        cell.data_type = "s"
        cell.number_format = FORMAT_TEXT
        return cell

    header_cells = [build_text_cell(header) for header in column_widths]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append([build_text_cell(value) if isinstance(value, str) else value for value in row])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
