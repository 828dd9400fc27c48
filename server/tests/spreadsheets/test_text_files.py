"""Encodings, delimiters and quoting of CSV and TSV files."""

import pytest

from fairplanner.spreadsheets.table import read_table
from tests.spreadsheets.table_reading import TABLE_FORMAT, read_cells, read_error
from tests.support.files import build_csv


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_text_is_decoded(encoding):
    content = "Name,Booth\r\nÉcole Saint-René,104\r\n".encode(encoding)

    assert read_cells(content) == [{"name": "École Saint-René", "booth": "104"}]


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_delimiter_is_found(delimiter):
    content = build_csv(f"Name{delimiter}Booth", f'"Alder, North; East"{delimiter}104')

    assert read_cells(content) == [{"name": "Alder, North; East", "booth": "104"}]


def test_single_column_file_is_read():
    assert read_cells(build_csv("Name", "Alder School")) == [{"name": "Alder School"}]


def test_row_shifted_by_an_unquoted_separator_is_rejected():
    error = read_error(build_csv("Name,Booth", "Alder,104", "Birch, Inc.,"))

    assert error.detail.startswith("Row 3 has 3 cells")


def test_unclosed_quotation_mark_is_rejected():
    error = read_error(build_csv("Name,Booth", "Alder,103", '"Birch,104', "Cedar,105"))

    assert "unclosed quotation mark" in error.detail


def test_file_that_is_not_unicode_gets_a_warning_that_quotes_an_accented_name():
    content = "Name,Booth\nAlder,é\nSan José,104".encode("macintosh")

    [warning] = read_table(content, TABLE_FORMAT, {}, "").warnings

    assert "San JosŽ" in warning


@pytest.mark.parametrize("encoding", ["macintosh", "windows-1252", "cp850"])
def test_chosen_encoding_is_used_without_a_warning(encoding):
    table = read_table("Name\nSan José".encode(encoding), TABLE_FORMAT, {}, "", encoding)

    assert (table.records[0].cells, table.warnings) == ({"name": "San José"}, [])


def test_symbols_in_utf_8_are_decoded():
    content = build_csv("Name,Booth", "Alder,✓", "Birch,✓", "Cedar,✓")

    assert read_cells(content)[0]["booth"] == "✓"


def test_unicode_file_gets_no_encoding_warning():
    assert read_table(build_csv("Name", "San José"), TABLE_FORMAT, {}, "").warnings == []
