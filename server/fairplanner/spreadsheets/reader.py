"""Reads CSV, TSV and XLSX files into rows of text."""

import csv
import io
from typing import Literal

import charset_normalizer
import clevercsv

from fairplanner.core.errors import InvalidInputError
from fairplanner.spreadsheets.sheets import Sheet, collect_rows
from fairplanner.spreadsheets.workbooks import read_workbook

MAX_SPREADSHEET_BYTES = 10 * 2**20

TextEncoding = Literal["", "utf-8", "windows-1252", "macintosh", "cp437", "cp850"]
"""The encodings in which Excel saves CSV files. Empty means Unicode, else Windows-1252."""

_ZIP_SIGNATURE = b"PK\x03\x04"
# Office stores both encrypted workbooks and the legacy XLS format in an OLE container.
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Without this restriction, short Windows-1252 files are often decoded as another code page.
_DEFAULT_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "cp1252"]
_DELIMITER_SAMPLE_LENGTH = 16_384


def read_sheets(content: bytes, sheet_name: str, encoding: TextEncoding) -> list[Sheet]:
    """Return the sheet called `sheet_name`, or all visible sheets when it is empty."""
    if content.startswith(_OLE_SIGNATURE):
        raise InvalidInputError(
            "unreadable_file",
            "The file is password-protected or in an old Office format. "
            "Save it as XLSX or CSV without a password.",
        )
    if content.startswith(_ZIP_SIGNATURE):
        return read_workbook(content, sheet_name)
    return [_read_delimited_text(content, encoding)]


def _read_delimited_text(content: bytes, encoding: TextEncoding) -> Sheet:
    encodings: list[str] = [encoding] if encoding else _DEFAULT_ENCODINGS
    matches = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=1)
    # The library ranks valid UTF-8 below Windows-1252 when the text has symbols such as "✓".
    decoded = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    if decoded is None:
        raise InvalidInputError(
            "unknown_encoding",
            "The file is not a CSV, TSV or XLSX spreadsheet in "
            f"{encoding or 'UTF-8, UTF-16 or Windows-1252'}. "
            "If it is a CSV file, choose its encoding or save it as XLSX.",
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
        rows = collect_rows(records)
    except csv.Error as error:
        raise InvalidInputError(
            "unreadable_file",
            f"The file is not valid CSV at line {records.line_num} ({error}). "
            "Look for an unclosed quotation mark at or above it, or save the file as XLSX.",
        ) from error
    is_assumed = not encoding and decoded.encoding == "cp1252"
    return Sheet(name=None, rows=rows, has_assumed_encoding=is_assumed)
