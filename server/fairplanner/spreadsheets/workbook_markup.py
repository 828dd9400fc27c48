"""Reads from a workbook's XML what calamine does not report, and bounds what it has to load."""

import io
import re
import zipfile
from dataclasses import dataclass, field
from pathlib import PurePosixPath
from xml.etree import ElementTree

from openpyxl.utils.cell import coordinate_to_tuple

# A cell from column KO (301) or from row 20,000, which leaves room for empty rows in a table.
_OUT_OF_RANGE_CELL = re.compile(
    rb"""<(?:\w+:)?c\s[^>]*?\br=["']
    ( (?:K[O-Z]|[L-Z][A-Z]|[A-Z]{3})\d+ | [A-Z]+(?:[2-9]\d{4}|\d{6,}) )
    ["'][^>]*(?<!/)> (.*?) </(?:\w+:)?c>""",
    re.DOTALL | re.VERBOSE,
)
_CELL_VALUE = re.compile(rb"<(?:\w+:)?[vt](?:\s[^>]*)?(?<!/)>[^<]")
_HIDDEN_ROW = re.compile(
    rb"""<(?:\w+:)?row(?=[^>]*\s(?:hidden=["'](?:1|true)|ht=["']0)["'])[^>]*\sr=["'](\d+)"""
)
_STYLED_CELL = re.compile(rb"""<(?:\w+:)?c(?=[^>]*\sr=["']([A-Z]+\d+))[^>]*\ss=["'](\d+)""")


@dataclass(frozen=True)
class SheetMarkup:
    hidden_row_numbers: set[int] = field(default_factory=set)
    """Rows that are hidden by hand or by a filter."""
    strikethrough_cells: list[tuple[int, int]] = field(default_factory=list)
    """One-based row and column numbers."""
    out_of_range_cell: str | None = None


def scan_workbook(archive: zipfile.ZipFile) -> tuple[bytes, dict[str, SheetMarkup]]:
    """Return the workbook without its out-of-range cells, and the markup by sheet name.

    calamine allocates the whole rectangle up to the last value, so one stray value in a small
    file would take gigabytes.
    """
    sheet_names = _get_sheet_names_by_file_name(archive)
    strikethrough_styles = _find_strikethrough_styles(archive)
    markups = {}
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as bounded_archive:
        for path in set(archive.namelist()):
            content = archive.read(path)
            if sheet_name := sheet_names.get(PurePosixPath(path).name):
                markups[sheet_name] = _scan_sheet(content, strikethrough_styles)
                content = _OUT_OF_RANGE_CELL.sub(b"", content)
            bounded_archive.writestr(path, content)
    return output.getvalue(), markups


def _find_elements(archive: zipfile.ZipFile, path: str, query: str) -> list[ElementTree.Element]:
    if path not in archive.namelist():
        return []
    return ElementTree.fromstring(archive.read(path)).findall(query)


def _get_sheet_names_by_file_name(archive: zipfile.ZipFile) -> dict[str, str]:
    file_names = {
        relationship.get("Id"): PurePosixPath(relationship.get("Target", "")).name
        for relationship in _find_elements(archive, "xl/_rels/workbook.xml.rels", "*")
    }
    # The namespace of the id attribute differs between strict and transitional workbooks.
    return {
        file_names.get(value, ""): sheet.get("name", "")
        for sheet in _find_elements(archive, "xl/workbook.xml", "{*}sheets/*")
        for attribute, value in sheet.items()
        if attribute.endswith("}id")
    }


def _find_strikethrough_styles(archive: zipfile.ZipFile) -> set[int]:
    font_ids = {
        str(index)
        for index, font in enumerate(_find_elements(archive, "xl/styles.xml", "{*}fonts/*"))
        if any(strike.get("val") not in ("0", "false") for strike in font.findall("{*}strike"))
    }
    styles = _find_elements(archive, "xl/styles.xml", "{*}cellXfs/*")
    return {index for index, style in enumerate(styles) if style.get("fontId") in font_ids}


def _scan_sheet(content: bytes, strikethrough_styles: set[int]) -> SheetMarkup:
    styled_cells = _STYLED_CELL.findall(content) if strikethrough_styles else []
    out_of_range_cells = (
        match[1].decode()
        for match in _OUT_OF_RANGE_CELL.finditer(content)
        if _CELL_VALUE.search(match[2])
    )
    return SheetMarkup(
        hidden_row_numbers=set(map(int, _HIDDEN_ROW.findall(content))),
        strikethrough_cells=[
            coordinate_to_tuple(reference.decode())
            for reference, style in styled_cells
            if int(style) in strikethrough_styles
        ],
        out_of_range_cell=next(out_of_range_cells, None),
    )
