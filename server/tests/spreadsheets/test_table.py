import io
import zipfile

import pytest
from openpyxl.styles import Font

from fairplanner.core.errors import ApiError
from fairplanner.spreadsheets.table import TableFormat, read_table
from tests.support.files import build_csv, build_image, build_workbook, build_xlsx, save_workbook

TABLE_FORMAT = TableFormat(
    header_spellings={"name": ["Name", "District"], "booth": ["Booth", "Table #"]},
    required_fields=["name"],
)


def read_cells(content, column_mapping=None, sheet_name=""):
    table = read_table(content, TABLE_FORMAT, column_mapping or {}, sheet_name)
    return [record.cells for record in table.records if not record.skip_reason]


def read_error(content, **options):
    with pytest.raises(ApiError) as raised:
        read_cells(content, **options)
    return raised.value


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


def test_header_is_found_below_title_and_metadata_rows():
    content = build_csv("Spring fair", "District,Salem", "", "Name,Booth", "Alder,104")

    assert read_cells(content) == [{"name": "Alder", "booth": "104"}]


def test_data_value_that_spells_a_header_is_not_the_header():
    content = build_csv("Title,Kind", "Alder,district", "Birch,charter")

    assert read_error(content).error_code == "column_not_found"


def test_header_matches_without_case_spaces_and_punctuation():
    assert read_cells(build_csv(" NAME: ,table", "Alder,104"))[0]["booth"] == "104"


def test_similar_header_is_reported_as_ignored():
    table = read_table(build_csv("Name,Booth Size", "Alder,10"), TABLE_FORMAT, {}, "")

    assert table.ignored_columns == ["Booth Size"]


def test_two_candidates_for_one_field_are_both_named():
    error = read_error(build_csv("Name,District", "Alder,Salem"))

    assert '"Name", "District"' in error.detail


def test_column_mapping_chooses_between_candidates():
    content = build_csv("Name,District", "Dana,Salem")

    assert read_cells(content, {"name": "district"}) == [{"name": "Salem"}]


def test_null_in_column_mapping_ignores_the_field():
    assert read_cells(build_csv("Name,Booth", "Alder,104"), {"booth": None}) == [{"name": "Alder"}]


def test_column_mapping_with_absent_header_is_rejected():
    error = read_error(build_csv("Name", "Alder"), column_mapping={"booth": "Stand"})

    assert "No column was found for booth" in error.detail


def test_column_mapping_with_unknown_field_is_rejected():
    error = read_error(build_csv("Name", "Alder"), column_mapping={"Name": "name"})

    assert 'unknown fields: "Name"' in error.detail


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


def test_row_shifted_by_an_unquoted_separator_is_rejected():
    error = read_error(build_csv("Name,Booth", "Alder,104", "Birch, Inc.,"))

    assert error.detail.startswith("Row 3 has 3 cells")


def test_unclosed_quotation_mark_is_rejected():
    error = read_error(build_csv("Name,Booth", "Alder,103", '"Birch,104', "Cedar,105"))

    assert "unclosed quotation mark" in error.detail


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


@pytest.mark.parametrize(
    "header_line",
    [
        "Signup: Spring 2031: Name,Signup: Spring 2031: Booth",
        "Registration - Name,Registration - Booth",
        "Signup: Recruiter Day: Name,Signup: Recruiter Day: Booth",
        "Fair 2031:Name,Fair 2031:Booth",
        "registration.name,registration.booth",
        "Spring Fair Name,Spring Fair Booth",
        "Name (required),Booth (if known)",
    ],
)
def test_header_is_matched_without_its_prefix_or_instruction(header_line):
    assert read_cells(build_csv(header_line, "Alder,104")) == [{"name": "Alder", "booth": "104"}]


@pytest.mark.parametrize(
    "header_line", ["Event: Name,Booth", "Contact: Name,Contact: Phone", "Item Name,Item Cost"]
)
def test_header_whose_prefix_names_something_else_is_not_matched(header_line):
    assert read_error(build_csv(header_line, "Dana,104")).error_code == "column_not_found"


def test_long_headers_are_quoted_by_their_end():
    prefix = "Event Signup: The Annual Valley Educator Hiring Day of 2031: "

    error = read_error(build_csv(f"{prefix}Who,{prefix}Where", "Alder,104"))

    assert '2031: Who", "…' in error.detail


def test_column_mapping_chooses_between_headers_that_differ_in_punctuation():
    content = build_csv("Name,Booth,Booth #", "Alder,Corner,104")

    assert read_cells(content, {"booth": "Booth #"})[0]["booth"] == "104"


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
