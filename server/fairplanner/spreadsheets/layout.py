"""Describes a spreadsheet's columns, also when it cannot be imported as it is."""

from collections.abc import Mapping
from typing import Annotated

from pydantic import Field

from fairplanner.core.schemas import ApiSchema
from fairplanner.spreadsheets.headers import HeaderMatcher
from fairplanner.spreadsheets.reader import TextEncoding, read_sheets
from fairplanner.spreadsheets.table import TableFormat, find_header_index, find_widest_row

_MAX_EXAMPLE_LENGTH = 80


class TableColumn(ApiSchema):
    header: str
    example: Annotated[str, Field(description="The column's first value.")]


class TableLayout(ApiSchema):
    sheet_names: Annotated[list[str], Field(description="Empty for a CSV or TSV file.")]
    sheet_name: Annotated[str | None, Field(description="Null if several sheets fit.")]
    has_assumed_encoding: Annotated[bool, Field(description="The file is not Unicode.")]
    columns: list[TableColumn]
    matching_headers: Annotated[
        dict[str, list[str]],
        Field(description="By field. The import needs `columnMapping` where there are several."),
    ]


def read_table_layout(
    content: bytes,
    table_format: TableFormat,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
    encoding: TextEncoding,
) -> TableLayout:
    """Return what `read_table` finds with the same arguments."""
    matcher = HeaderMatcher(table_format.header_spellings, column_mapping)
    visible_sheets = read_sheets(content, "", encoding)
    sheets = read_sheets(content, sheet_name, encoding) if sheet_name else visible_sheets
    candidates = [
        (sheet, index)
        for sheet in sheets
        if (index := find_header_index(sheet, matcher, table_format.required_fields[0])) is not None
    ]
    sheet, header_index = candidates[0] if candidates else find_widest_row(sheets)
    headers, rows = sheet.rows[header_index].cells, sheet.rows[header_index + 1 :]

    def find_example(index: int) -> str:
        return next(filter(None, (row.get_cell(index) for row in rows)), "")[:_MAX_EXAMPLE_LENGTH]

    return TableLayout(
        sheet_names=[item.name for item in visible_sheets if item.name and item.rows],
        sheet_name=sheet.name if len(candidates) < 2 else None,
        has_assumed_encoding=sheet.has_assumed_encoding,
        columns=[
            TableColumn(header=header, example=find_example(index))
            for index, header in enumerate(headers)
            if header and index == headers.index(header)
        ],
        matching_headers={
            field: [headers[index] for index in indexes]
            for field, indexes in matcher.find_columns(headers).items()
        },
    )
