"""Reads a table with a name and a booth column."""

import pytest

from fairplanner.core.errors import ApiError
from fairplanner.spreadsheets.table import TableFormat, read_table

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
