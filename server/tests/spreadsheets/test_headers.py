"""How the header row is found and its columns are mapped to fields."""

import pytest

from fairplanner.spreadsheets.table import read_table
from tests.spreadsheets.table_reading import TABLE_FORMAT, read_cells, read_error
from tests.support.files import build_csv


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
