"""Which rows with one name are one exhibitor."""

import pytest

from fairplanner.core.errors import InvalidInputError
from tests.exhibitors.list_parsing import parse_lines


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
