from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field

from fairplanner.catalog.categories import ExhibitorType, GradeLevel
from fairplanner.core.fields import Email, Name, ShortText, WebUrl
from fairplanner.core.safe_writes import PreviousValues
from fairplanner.core.schemas import AdminRequest, ApiSchema
from fairplanner.exhibitors.fields import Description, OpenPositions, StartingSalary, ValueList
from fairplanner.exhibitors.importing import values as parsers
from fairplanner.exhibitors.importing.quantities import parse_open_positions, parse_salary
from fairplanner.floor_plans.labels import parse_label
from fairplanner.spreadsheets.cells import clean_text, is_placeholder

OccupiedBoothAction = Literal["share", "swap", "refuse"]


def _read_as_cell(
    parse: Callable[[str], object], empty_value: object = None, input_type: Any = str | None
) -> BeforeValidator:
    """Return a validator that reads text as the import reads a cell, in which "TBD" is empty."""

    def parse_value(value: object) -> object:
        if not isinstance(value, str):
            return value
        text = clean_text(value)
        return empty_value if is_placeholder(text) else parse(text)

    return BeforeValidator(parse_value, json_schema_input_type=input_type)


_ExhibitorName = Annotated[Name, _read_as_cell(parsers.parse_short_text, "", Name)]
_CleanList = Annotated[ValueList, AfterValidator(parsers.clean_list)]
_OptionalUrl = Annotated[WebUrl | None, _read_as_cell(parsers.parse_url)]


class ExhibitorPublic(ApiSchema):
    id: UUID
    fair_id: UUID
    name: str
    type: ExhibitorType
    description: str
    city: str
    state: str
    grade_levels: list[GradeLevel]
    subjects: list[str]
    regions: list[str]
    incentives: list[str]
    open_positions: int | None
    starting_salary: int | None
    website: str | None
    application_url: str | None
    contact_email: str | None
    logo_url: str | None
    booth_id: UUID | None
    updated_at: datetime


class ExhibitorWithBooth(ExhibitorPublic):
    booth_label: str | None = None
    is_withdrawn: bool = False


class ExhibitorFields(AdminRequest):
    """Text is cleaned as in an import. The defaults are the values of an empty cell."""

    type: ExhibitorType = ExhibitorType.OTHER
    city: Annotated[ShortText, _read_as_cell(parsers.parse_short_text, "", str)] = ""
    state: Annotated[ShortText, _read_as_cell(parsers.parse_state, "", str)] = ""
    booth_label: Annotated[Name | None, _read_as_cell(parse_label)] = None
    grade_levels: list[GradeLevel] = Field(default=[])
    subjects: _CleanList = Field(default=[])
    regions: _CleanList = Field(default=[])
    incentives: _CleanList = Field(default=[])
    open_positions: Annotated[
        OpenPositions | None, _read_as_cell(parse_open_positions, None, OpenPositions | str | None)
    ] = None
    starting_salary: Annotated[
        StartingSalary | None, _read_as_cell(parse_salary, None, StartingSalary | str | None)
    ] = None
    website: _OptionalUrl = None
    application_url: _OptionalUrl = None
    contact_email: Annotated[Email | None, _read_as_cell(parsers.parse_email)] = None
    description: Annotated[Description, _read_as_cell(parsers.parse_description, "", str)] = ""


class ExhibitorCreate(ExhibitorFields):
    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {
                    "name": "Juniper Hills School District",
                    "type": "district",
                    "city": "Eugene",
                    "state": "OR",
                    "boothLabel": "104",
                    "gradeLevels": ["Elementary", "Middle"],
                    "subjects": ["Math", "Science"],
                    "openPositions": 12,
                    "website": "https://example.org",
                }
            ]
        }
    )

    id: Annotated[
        UUID,
        Field(
            default_factory=uuid4, description="Optional. Repeating it adds no second exhibitor."
        ),
    ]
    name: _ExhibitorName


class ExhibitorUpdate(ExhibitorFields):
    """An omitted field keeps its value. Null clears a booth, a number, a link or an address."""

    model_config = ConfigDict(json_schema_extra={"examples": [{"boothLabel": "212"}]})

    name: _ExhibitorName | None = None
    previous_values: PreviousValues


class LogoMatchRequest(AdminRequest):
    file_names: Annotated[list[Annotated[str, Field(max_length=500)]], Field(max_length=10_000)]


class LogoMatch(ApiSchema):
    exhibitor_id: Annotated[UUID | None, Field(description="Null unless one exhibitor fits best.")]
