import csv
import io
import re

import pytest

from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing.parsing import parse_exhibitor_list
from tests.support.files import build_csv, build_workbook, save_workbook


def parse_lines(*lines, column_mapping=None):
    return parse_exhibitor_list(build_csv(*lines), column_mapping or {}, "")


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


def test_error_names_every_invalid_name():
    with pytest.raises(InvalidInputError) as raised:
        parse_lines("Name,Booth", "???,1", "Alder,2", ",3")

    assert re.findall(r"Row (\d)", raised.value.detail) == ["2", "4"]


def test_error_counts_the_invalid_cells_that_it_omits():
    with pytest.raises(InvalidInputError, match="5 more cells"):
        parse_lines("Name,Openings", *[",4"] * 30)


def test_warnings_count_the_invalid_cells_that_they_omit():
    result = parse_lines("Name,Openings", *["Alder,many"] * 30)

    assert result.warnings[-1] == 'Not listed: 5 more invalid cells under "Openings".'


def test_heading_among_full_rows_is_reported():
    result = parse_lines("Name,Booth", "CHARTER SCHOOLS,", "Alder,1", "Birch,2")

    [warning] = result.warnings
    assert warning.startswith('Row 2, column "Name", value "CHARTER SCHOOLS"')


def test_name_column_beside_an_email_column_is_reported():
    result = parse_lines("Name,Email Address,Your employer", "Dana,dana@example.org,Alder")

    [warning] = result.warnings
    assert "person who registered" in warning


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


def test_row_without_a_name_is_rejected():
    with pytest.raises(InvalidInputError, match="needs a name"):
        parse_lines("Name,Booth", ",104")


def test_unknown_type_gets_one_warning_per_distinct_value():
    result = parse_lines("Name,Type", "Alder,1", "Birch,1", "Cedar,7")

    assert len(result.warnings) == 2


def test_second_booth_is_reported():
    result = parse_lines("Name,Booth", 'Alder,"D1-B-13, D1-B-14"')

    [warning] = result.warnings
    assert "D1-B-13 is used, D1-B-14 is not" in warning


def test_lookalike_registration_columns_are_ignored():
    headers = ["Positions", "School Years", "Requested Booth Options", "Contact Email"]

    result = parse_lines(f"Employer,{','.join(headers)}", "Alder,Full-time,Senior,Premium,a@b.org")

    assert result.ignored_columns == headers


def test_registrant_column_cannot_be_mapped_to_a_public_field():
    with pytest.raises(InvalidInputError, match="person who registered"):
        parse_lines(
            "Name,Registrant Email",
            "Alder,dana@example.org",
            column_mapping={"contactEmail": "Registrant Email"},
        )


def test_repeated_rows_unite_their_lists():
    result = parse_lines("Name,Grades,Subjects", "Alder,9-12,Math", "ALDER,K-5,Art")

    assert [entry.values for entry in result.entries] == [
        {
            "name": "Alder",
            "grade_levels": ["Elementary", "High school"],
            "subjects": ["Math", "Art"],
        }
    ]


def test_repeated_rows_that_disagree_are_reported():
    result = parse_lines("Name,Openings", "Alder,4", "Alder,6")

    [warning] = result.warnings
    assert '"4" is used, not "6"' in warning


def test_same_name_in_two_cities_is_two_exhibitors():
    assert len(parse_lines("Name,City", "Alder,Salem", "Alder,Bend").entries) == 2


def test_same_name_with_two_ids_is_two_exhibitors():
    assert len(parse_lines("Id,Name", "1,Alder", "2,Alder").entries) == 2


def test_same_id_with_two_names_is_rejected():
    with pytest.raises(InvalidInputError, match="Row 2 has this id and another name"):
        parse_lines("Id,Name", "1,Alder", "1,Birch")


def get_names(*lines):
    return [entry.name for entry in parse_lines(*lines).entries]


def test_same_name_and_city_in_two_states_is_two_exhibitors():
    assert len(get_names("Name,City,State", "Alder,Springfield,MO", "Alder,Springfield,MA")) == 2


def test_repeated_row_without_a_state_is_the_same_exhibitor():
    assert len(get_names("Name,City,State", "Alder,Salem,OR", "Alder,Salem,")) == 1


@pytest.mark.parametrize("header", ["Division", "Campus Name", "Location", "Signup: Department"])
def test_divisions_of_one_employer_are_named(header):
    names = get_names(f"Employer,{header}", "Metro,North", "Metro,South", "Alder,Personnel")

    assert names == ["Metro \N{EN DASH} North", "Metro \N{EN DASH} South", "Alder"]


def test_division_keeps_its_name_when_the_other_cancels():
    names = get_names("Employer,Division,Status", "Metro,North,approved", "Metro,South,canceled")

    assert names == ["Metro \N{EN DASH} North"]


def test_rows_with_one_id_are_one_exhibitor_whatever_their_department():
    assert get_names("Id,Employer,Department", "1,Metro,Personnel", "1,Metro,Talent") == ["Metro"]


@pytest.mark.parametrize("header", ["Province", "State Code", "Mailing State", "County Name"])
def test_same_name_in_two_jurisdictions_is_two_exhibitors(header):
    entries = parse_lines(f"Name,{header}", "Alder,MO", "Alder,MA").entries

    assert [entry.name for entry in entries] == ["Alder \N{EN DASH} MO", "Alder \N{EN DASH} MA"]


def test_repeated_row_without_a_county_is_the_same_exhibitor():
    assert len(parse_lines("Name,County", "Alder,Greene", "Alder,").entries) == 1


def test_exhibitor_with_an_approved_and_a_canceled_row_is_reported():
    [warning] = parse_lines("Name,Status", "Alder,Approved", "Alder,Canceled").warnings

    assert warning.startswith('"Alder" is imported from row 2, but row 3 is skipped')


@pytest.mark.parametrize("prefix", ["[Spring Fair] ", "registration."])
def test_prefix_of_only_some_headers_is_ignored(prefix):
    lines = [f"Id,{prefix}Employer,{prefix}Status", "1,Alder,approved", "2,Birch,pending"]

    assert [entry.name for entry in parse_lines(*lines).entries] == ["Alder"]


@pytest.mark.parametrize(
    ("header", "first_text", "second_text"),
    [
        ("Address", "12 Oak St", "900 Oak St"),
        ("Street Address", "12 Oak St", "12 Elm Rd"),
        ("ZIP Code", "97301", "97701"),
    ],
)
def test_same_name_at_two_addresses_is_two_exhibitors(header, first_text, second_text):
    names = get_names(f"Name,{header}", f"Alder,{first_text}", f"Alder,{second_text}")

    assert names == [f"Alder \N{EN DASH} {first_text}", f"Alder \N{EN DASH} {second_text}"]


@pytest.mark.parametrize(
    ("header", "first_text", "second_text"),
    [
        ("Address", "12 N. Oak St", "12 Oak Street Suite 4"),
        ("Address", "12 Oak St", "PO Box 7 Salem"),
        ("Address", "12 Oak St", ""),
        ("Address", "ana1.lee@example.org", "sam2.lee@example.org"),
        ("Registrant Address", "12 Oak St", "9 Elm Rd"),
        ("Zip", "02134-1000", "2134"),
    ],
)
def test_same_name_with_no_other_address_is_one_exhibitor(header, first_text, second_text):
    assert get_names(f"Name,{header}", f"Alder,{first_text}", f"Alder,{second_text}") == ["Alder"]


def test_each_repeated_name_is_split_by_the_column_in_which_it_differs():
    names = get_names(
        "Name,Campus,Address",
        "Metro,North,1 Oak St",
        "Metro,South,2 Oak St",
        "Alder,,3 Elm Rd",
        "Alder,,4 Elm Rd",
    )

    labels = [name.partition(" \N{EN DASH} ")[2] for name in names]
    assert labels == ["North", "South", "3 Elm Rd", "4 Elm Rd"]
