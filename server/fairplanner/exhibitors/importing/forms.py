from typing import Annotated

from pydantic import Field

from fairplanner.spreadsheets.forms import SpreadsheetUpload


class ExhibitorImportForm(SpreadsheetUpload):
    dry_run: Annotated[bool, Field(description="Show the report and change nothing.")] = False
    remove_missing: Annotated[
        bool, Field(description="Remove the exhibitors that the file does not list.")
    ] = False
