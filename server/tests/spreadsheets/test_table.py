"""Which rows of a table are data, and which files are rejected."""

import pytest

from fairplanner.spreadsheets.table import read_table
from tests.spreadsheets.table_reading import TABLE_FORMAT, read_cells, read_error
from tests.support.files import build_csv, build_image, build_xlsx


@pytest.mark.parametrize(
    "line",
    [
        "Total,2,",
        "Total: 2 exhibitors,,",
        "Grand total (2),,",
        "Name,Booth,Remark",
        ",,call back",
        ",,",
    ],
)
def test_row_that_is_not_data_is_skipped(line):
    content = build_csv("Name,Booth,Remark", "Alder,104,", line)

    assert read_cells(content) == [{"name": "Alder", "booth": "104"}]


def test_name_that_starts_with_total_is_data():
    assert read_cells(build_csv("Name", "Total Education")) == [{"name": "Total Education"}]


def test_row_numbers_count_empty_rows_but_not_line_breaks_in_cells():
    content = build_csv("Name,Booth", '"Alder\nSchool",104', "", "Birch,105")

    table = read_table(content, TABLE_FORMAT, {}, "")

    assert [record.row_number for record in table.records] == [2, 4]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(b" \n\n", "no rows", id="blank"),
        pytest.param(b"Name,Booth\n", "headers but no rows", id="header only"),
        pytest.param(build_image(), "not a CSV, TSV or XLSX", id="image"),
        pytest.param(build_xlsx(List=[["Name"]])[:500], "damaged", id="truncated workbook"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "password-protected", id="encrypted"),
        pytest.param(b"Name\n" + b"Alder\n" * 10_001, "10,000 rows", id="rows"),
        pytest.param(b"Name" + b",Other" * 300 + b"\nAlder", "300 columns", id="columns"),
    ],
)
def test_unusable_file_is_rejected_with_its_cause(content, expected_cause):
    assert expected_cause in read_error(content).detail


def test_table_at_the_row_limit_is_read():
    assert len(read_cells(b"Name\n" + b"Alder\n" * 10_000)) == 10_000
