from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from fairplanner.catalog.categories import ExhibitorType, GradeLevel
from fairplanner.core.fields import Count, Email, Name, ShortText, Text, WebUrl
from fairplanner.core.schemas import AdminRequest, ApiSchema
from fairplanner.floor_plans.schemas import BoothLabel

Description = Annotated[Text, Field(max_length=10_000)]
ValueList = Annotated[list[Name], Field(max_length=500)]
OpenPositions = Annotated[Count, Field(le=100_000)]
StartingSalary = Annotated[Count, Field(le=1_000_000, description="Dollars per year.")]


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


class ExhibitorFields(AdminRequest):
    """The defaults are also the values that an empty spreadsheet cell maps to."""

    type: ExhibitorType = ExhibitorType.OTHER
    city: ShortText = ""
    state: ShortText = ""
    booth_label: BoothLabel | None = None
    grade_levels: list[GradeLevel] = Field(default=[])
    subjects: ValueList = Field(default=[])
    regions: ValueList = Field(default=[])
    incentives: ValueList = Field(default=[])
    open_positions: OpenPositions | None = None
    starting_salary: StartingSalary | None = None
    website: WebUrl | None = None
    application_url: WebUrl | None = None
    contact_email: Email | None = None
    description: Description = ""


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

    name: Name


class ExhibitorUpdate(ExhibitorFields):
    """An omitted field keeps its value. Null clears a booth, a number, a link or an address."""

    model_config = ConfigDict(json_schema_extra={"examples": [{"boothLabel": "212"}]})

    name: Name | None = None
