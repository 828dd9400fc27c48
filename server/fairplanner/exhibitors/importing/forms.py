from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError

from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing.schemas import Answer
from fairplanner.spreadsheets.forms import SpreadsheetUpload

_ANSWERS_ADAPTER = TypeAdapter(dict[int, Answer])


class ExhibitorImportForm(SpreadsheetUpload):
    dry_run: Annotated[bool, Field(description="Show the report and change nothing.")] = False
    remove_missing: Annotated[
        bool, Field(description="Remove the exhibitors that the file does not list.")
    ] = False
    accepted_statuses: Annotated[
        list[str],
        Field(default=[], description="The `status` of skipped rows that are to be imported."),
    ]
    answers: Annotated[
        str,
        Field(
            description="For the `questions` of a dry run: JSON from row number to a candidate's "
            'id or "new", such as `{"3": "new"}`.'
        ),
    ] = ""

    def parse_answers(self) -> dict[int, Answer]:
        try:
            return _ANSWERS_ADAPTER.validate_json(self.answers.strip() or "{}")
        except ValidationError as error:
            raise InvalidInputError(
                "invalid_answers",
                'answers must be JSON from row number to an exhibitor\'s id or "new".',
            ) from error
