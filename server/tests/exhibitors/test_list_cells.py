"""How the cells of an exhibitor list are read."""

import csv
import io

import pytest

from fairplanner.exhibitors.importing.parsing import parse_exhibitor_list
from tests.exhibitors.list_parsing import parse_lines
from tests.support.files import build_workbook, save_workbook


def parse_column(header, text):
    output = io.StringIO()
    csv.writer(output).writerows([["Name", header], ["Alder", text]])
    return parse_lines(output.getvalue())


def parse_cell(header, text):
    [entry] = parse_column(header, text).entries
    _, value = entry.values.values()
    return value


@pytest.mark.parametrize(
    ("text", "expected_levels"),
    [
        ("K-12", ["Elementary", "Middle", "High school"]),
        ("PK-5", ["Early childhood", "Elementary"]),
        ("Pre-K through 2nd grade", ["Early childhood", "Elementary"]),
        ("'06-08", ["Middle"]),
        ("9th\N{EN DASH}12th", ["High school"]),
        ("EE KG-05", ["Early childhood", "Elementary"]),
        ("09-AE", ["High school"]),
        ("K-2, 9-12", ["Elementary", "High school"]),
        ("high school & Elementary (K-5)", ["Elementary", "High school"]),
        ("VPK-Fifth", ["Early childhood", "Elementary"]),
        ("Birth-Kinder", ["Early childhood", "Elementary"]),
        ("Jr/Sr High", ["Middle", "High school"]),
        ('["Elementary Education","Gr. 9-12+"]', ["Elementary", "High school"]),
        ("Early childhood; Secondary", ["Early childhood", "Middle", "High school"]),
    ],
)
def test_grade_span_becomes_grade_levels(text, expected_levels):
    assert parse_cell("Grades", text) == expected_levels


@pytest.mark.parametrize(
    ("header", "text", "expected_value"),
    [
        ("Type", "Charter School", "charter"),
        ("Type", "INDEPENDENT", "other"),
        ("Org Type", "Public School District", "district"),
        ("Org Type", "Charter District", "charter"),
        ("Type", "Non-public school", "private"),
        ("Type", "Public university", "other"),
        ("Type", "Public or private", "other"),
        ("Grade", "K,01,02", ["Elementary"]),
        ("State", "or.", "OR"),
        ("Booth", "104.0", "104"),
        ("Booth", "Table #7", "7"),
        ("Booth", "L15*", "L15"),
        ("Booth", "1E2", "1E2"),
        ("Booth", "TBD", None),
        ("Booth", "No. 12", "12"),
        ("Booth", "A12 (corner, power)", "A12"),
        ("Openings", "1,200", 1200),
        ("Openings", "0", 0),
        ("Openings", "N/A", None),
        ("Salary", "$54,000.00", 54_000),
        ("Salary", "54.5k", 54_500),
        ("Salary", "54.000", 54_000),
        ("Salary", "54.000,00", 54_000),
        ("Salary", "54\N{NO-BREAK SPACE}000 USD", 54_000),
        ("Salary", "$54,000/year", 54_000),
        ("Salary", "$52,000 annually", 52_000),
        ("Salary", "$ -", None),
        ("Openings", "15 positions", 15),
        ("Openings", "Varies", None),
        ("Subjects", "Math, Science, and Music.", ["Math", "Science", "Music"]),
        ("Subjects", "• Math\n- Phys. Ed.\netc.", ["Math", "Phys. Ed."]),
        ("Subjects", '["Math","Art, Visual"]', ["Math", "Art, Visual"]),
        ("Subjects", "Math;Art , Music", ["Math", "Art", "Music"]),
        ("Subjects", "Science (Biology, Physics), Art", ["Science (Biology, Physics)", "Art"]),
        ("Incentives", "$5,000 bonus, Housing", ["$5,000 bonus", "Housing"]),
        ("Incentives", "Health, dental; Housing", ["Health, dental", "Housing"]),
        ("Website", "www.example.org/jobs", "https://www.example.org/jobs"),
        ("Website", "http://example.org", "http://example.org"),
        ("Public Email", "Jobs@Example.org", "jobs@example.org"),
        ("Description", "One\N{NO-BREAK SPACE}team.\r\n<b>=1+1</b>", "One team.\n<b>=1+1</b>"),
        ("Description", "null", None),
    ],
)
def test_cell_is_read_as_people_write_it(header, text, expected_value):
    assert parse_cell(header, text) == expected_value


@pytest.mark.parametrize(
    ("header", "text"),
    [
        ("Grades", "Seniors"),
        ("Grades", "12-9"),
        ("Grades", "8-Jun"),
        ("Booth", "2027-01-12"),
        ("Booth", "#N/A"),
        ("Openings", "many"),
        ("Openings", "10-May"),
        ("Openings", "2.5"),
        ("Openings", "-1"),
        ("Openings", "1.000"),
        ("Openings", "9999999999"),
        ("Salary", "25.50"),
        ("Salary", "$25/hr"),
        ("Website", "javascript:alert(1)"),
        ("Website", "jobs@example.org"),
        ("Website", "see brochure"),
        ("Website", "http://n/a"),
        ("Website", "http://www/example.org"),
        ("Public Email", "jobs@"),
    ],
)
def test_invalid_optional_cell_is_left_out_with_a_warning(header, text):
    result = parse_column(header, text)

    assert result.entries[0].values == {"name": "Alder"}
    assert result.warnings[0].startswith(f'Row 2, column "{header}", value "{text}": ')


@pytest.mark.parametrize(
    ("header", "text", "expected_value"),
    [
        ("Openings", "5-10", 5),
        ("Openings", "10+", 10),
        ("Openings", "approx. 15", 15),
        ("Salary", "$48,000 \N{EN DASH} $62,000", 48_000),
        ("Salary", "48-62k", 48_000),
        ("Salary", "Starting at $52,000", 52_000),
    ],
)
def test_estimate_is_read_as_its_first_number_with_a_warning(header, text, expected_value):
    result = parse_lines(f"Name,{header}", f'Alder,"{text}"')

    [warning] = result.warnings
    assert warning.endswith(f" {expected_value} is used.")


def test_warnings_count_the_invalid_cells_that_they_omit():
    result = parse_lines("Name,Openings", *["Alder,many"] * 30)

    assert result.warnings[-1] == 'Not listed: 5 more invalid cells under "Openings".'


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [("Apply here", "https://example.org/jobs"), ("example.com", "https://example.com")],
)
def test_hyperlink_is_read_unless_the_cell_shows_an_address(text, expected_url):
    workbook = build_workbook(List=[["Name", "Application Link"], ["Alder", text]])
    for cell in workbook["List"][2]:
        cell.hyperlink = "https://example.org/jobs"

    [entry] = parse_exhibitor_list(save_workbook(workbook), {}, "").entries

    assert entry.values == {"name": "Alder", "application_url": expected_url}


def test_unknown_type_gets_one_warning_per_distinct_value():
    result = parse_lines("Name,Type", "Alder,1", "Birch,1", "Cedar,7")

    assert len(result.warnings) == 2


def test_second_booth_is_reported():
    result = parse_lines("Name,Booth", 'Alder,"D1-B-13, D1-B-14"')

    [warning] = result.warnings
    assert "D1-B-13 is used, D1-B-14 is not" in warning
