from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, TypeAdapter, ValidationError

from fairplanner.core.errors import InvalidInputError
from fairplanner.core.fields import ShortText
from fairplanner.core.schemas import AdminRequest
from fairplanner.media.uploads import read_upload
from fairplanner.media.worker_processes import run_file_parser
from fairplanner.spreadsheets.layout import TableLayout, read_table_layout
from fairplanner.spreadsheets.reader import MAX_SPREADSHEET_BYTES, TextEncoding
from fairplanner.spreadsheets.table import TableFormat

_COLUMN_MAPPING_ADAPTER = TypeAdapter(dict[str, str | None])


class SpreadsheetUpload(AdminRequest):
    file: Annotated[UploadFile, Field(description="A CSV, TSV or XLSX file.")]
    # The empty defaults keep the interactive page from prefilling the fields with "string".
    column_mapping: Annotated[
        str,
        Field(
            description="Only for headers that are not recognized: JSON from field to header, "
            'such as `{"city": "LCITY"}`. `null` in place of a header ignores the field.'
        ),
    ] = ""
    sheet_name: Annotated[
        ShortText, Field(description="Only for a workbook in which several sheets fit.")
    ] = ""
    encoding: Annotated[
        TextEncoding,
        Field(description="Only for a CSV file whose accented letters come out wrong."),
    ] = ""

    def parse_column_mapping(self) -> dict[str, str | None]:
        try:
            return _COLUMN_MAPPING_ADAPTER.validate_json(self.column_mapping.strip() or "{}")
        except ValidationError as error:
            raise InvalidInputError(
                "invalid_column_mapping",
                'columnMapping must be JSON from field to header, such as {"city": "LCITY"}.',
            ) from error

    async def read_layout(self, table_format: TableFormat) -> TableLayout:
        return await run_file_parser(
            read_table_layout,
            await read_upload(self.file, MAX_SPREADSHEET_BYTES),
            table_format,
            self.parse_column_mapping(),
            self.sheet_name,
            self.encoding,
        )
