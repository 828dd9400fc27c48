"""Sheets, cells and formatting of XLSX files."""

import io
import zipfile

import pytest
from openpyxl.styles import Font

from fairplanner.core.errors import ApiError
from fairplanner.spreadsheets.table import read_table
from tests.spreadsheets.table_reading import TABLE_FORMAT, read_cells, read_error
from tests.support.files import build_workbook, build_xlsx, save_workbook


def test_workbook_is_read_from_the_only_sheet_with_the_key_column():
    content = build_xlsx(Budget=[["Item"], ["Tables"]], List=[["Name", "Booth"], ["Alder", 104]])

    assert read_cells(content) == [{"name": "Alder", "booth": "104"}]


def test_two_fitting_sheets_are_both_named():
    content = build_xlsx(Spring=[["Name"], ["Alder"]], Fall=[["Name"], ["Birch"]])

    assert '"Spring", "Fall"' in read_error(content).detail


def test_sheet_name_selects_a_sheet():
    content = build_xlsx(Spring=[["Name"], ["Alder"]], Fall=[["Name"], ["Birch"]])

    assert read_cells(content, sheet_name="fall") == [{"name": "Birch"}]


def test_unknown_sheet_name_lists_the_sheets():
    content = build_xlsx(Spring=[["Name"], ["Alder"]])

    assert 'Its sheets are "Spring"' in read_error(content, sheet_name="Fall").detail


def test_hidden_sheet_is_not_a_candidate():
    workbook = build_workbook(Spring=[["Name"], ["Alder"]], Old=[["Name"], ["Birch"]])
    workbook["Old"].sheet_state = "hidden"

    assert read_cells(save_workbook(workbook)) == [{"name": "Alder"}]


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook(List=[["Name", "Booth"], ["Alder", 104], ["Birch"]])
    workbook["List"].merge_cells("B2:B3")

    assert read_cells(save_workbook(workbook))[1] == {"name": "Birch", "booth": "104"}


def test_formula_error_in_a_workbook_is_not_read_as_empty():
    content = build_xlsx(List=[["Name", "Booth"], ["Alder", "#REF!"]])
    [record] = read_table(content, TABLE_FORMAT, {}, "").records

    with pytest.raises(ApiError, match="formula error"):
        record.parse_cell("booth", str)


def test_workbook_past_the_uncompressed_limit_is_rejected():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(100 * 2**20 + 1))

    assert "100 MiB" in read_error(output.getvalue()).detail


@pytest.mark.parametrize("coordinate", ["XFD100", "C1000000", "KZ99999", "KO3", "C20000"])
def test_stray_value_far_outside_the_table_is_named(coordinate):
    workbook = build_workbook(List=[["Name"], ["Alder"]])
    workbook["List"][coordinate] = "x"

    assert f'"List" has a value in cell {coordinate}' in read_error(save_workbook(workbook)).detail


def test_formatted_empty_cell_far_outside_the_table_is_ignored():
    workbook = build_workbook(List=[["Name"], ["Alder"]])
    workbook["List"]["XFD1048576"].number_format = "0.00"

    assert read_cells(save_workbook(workbook)) == [{"name": "Alder"}]


def test_stray_value_on_a_sheet_that_is_not_imported_is_ignored():
    workbook = build_workbook(Notes=[["Item"], ["Tables"]], List=[["Name"], ["Alder"]])
    workbook["Notes"]["XFD1048576"] = "x"

    assert read_cells(save_workbook(workbook)) == [{"name": "Alder"}]


def read_skip_reasons(workbook):
    table = read_table(save_workbook(workbook), TABLE_FORMAT, {}, "")
    return [record.skip_reason for record in table.records]


def test_hidden_row_is_skipped():
    workbook = build_workbook(Notes=[["Item"]], List=[["Name"], ["Alder"], ["Birch"]])
    workbook["Notes"].row_dimensions[2].hidden = True
    workbook["List"].row_dimensions[3].hidden = True

    assert read_skip_reasons(workbook) == [None, "The row is hidden or filtered out."]


def test_row_is_skipped_if_its_key_cell_is_crossed_out():
    workbook = build_workbook(List=[["Name", "Booth"], ["Alder", 1], ["Birch", 2]])
    workbook["List"]["B2"].font = workbook["List"]["A3"].font = Font(strike=True)

    assert read_skip_reasons(workbook) == [None, "The row is crossed out."]
