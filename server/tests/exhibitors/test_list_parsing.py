"""Which columns and rows of an exhibitor list are read."""

import re

import pytest

from fairplanner.core.errors import InvalidInputError
from tests.exhibitors.list_parsing import parse_lines


def test_error_names_every_invalid_name():
    with pytest.raises(InvalidInputError) as raised:
        parse_lines("Name,Booth", "???,1", "Alder,2", ",3")

    assert re.findall(r"Row (\d)", raised.value.detail) == ["2", "4"]


def test_error_counts_the_invalid_cells_that_it_omits():
    with pytest.raises(InvalidInputError, match="5 more cells"):
        parse_lines("Name,Openings", *[",4"] * 30)


def test_heading_among_full_rows_is_reported():
    result = parse_lines("Name,Booth", "CHARTER SCHOOLS,", "Alder,1", "Birch,2")

    [warning] = result.warnings
    assert warning.startswith('Row 2, column "Name", value "CHARTER SCHOOLS"')


def test_name_column_beside_an_email_column_is_reported():
    result = parse_lines("Name,Email Address,Your employer", "Dana,dana@example.org,Alder")

    [warning] = result.warnings
    assert "person who registered" in warning


def test_row_without_a_name_is_rejected():
    with pytest.raises(InvalidInputError, match="needs a name"):
        parse_lines("Name,Booth", ",104")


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


@pytest.mark.parametrize("prefix", ["[Spring Fair] ", "registration."])
def test_prefix_of_only_some_headers_is_ignored(prefix):
    lines = [f"Id,{prefix}Employer,{prefix}Status", "1,Alder,approved", "2,Birch,pending"]

    assert [entry.name for entry in parse_lines(*lines).entries] == ["Alder"]
