from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field, HttpUrl, RootModel

from fairplanner.catalog.models import DEFAULT_INTERVIEW_SLOT_MINUTES
from fairplanner.core.fields import Boolean, Integer, LocalTimestamp, Name, Text, TimeZoneName
from fairplanner.core.safe_writes import PreviousValues, RepeatableId
from fairplanner.core.schemas import AdminRequest, ApiSchema

AboutText = Annotated[
    Text, Field(max_length=10_000, description="Markdown: parking, check-in, timetable.")
]
SlotMinutes = Annotated[Integer, Field(ge=5, le=240)]


class FairPublic(ApiSchema):
    id: UUID
    name: str
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    venue: str
    city: str
    about: str
    floor_plan_id: UUID | None
    published: bool
    has_recruiter_access: bool
    has_interviews: bool
    interviews_start_at: datetime
    interviews_end_at: datetime
    interview_slot_minutes: int


FairList = RootModel[list[FairPublic]]


class FairUpdateResult(FairPublic):
    warnings: list[str] = Field(description="Scheduled notifications that a move left behind.")


class Poster(ApiSchema):
    app_download_url: HttpUrl | None = Field(description="The server's `APP_DOWNLOAD_URL`.")


class FairCreate(AdminRequest):
    """A time with no offset is local to `timeZone`."""

    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {
                    "name": "Spring Teacher Hiring Fair",
                    "startsAt": "2030-04-12T09:00",
                    "endsAt": "2030-04-12T15:00",
                    "timeZone": "America/Chicago",
                    "venue": "Convention Center, Hall B",
                    "city": "Austin",
                }
            ]
        }
    )

    id: RepeatableId = Field(default_factory=uuid4)
    name: Name
    starts_at: LocalTimestamp
    ends_at: LocalTimestamp
    time_zone: TimeZoneName
    venue: Name
    city: Name
    about: AboutText = ""
    published: Boolean = False
    has_recruiter_access: Boolean = True
    has_interviews: Boolean = True
    interviews_start_at: LocalTimestamp | None = Field(
        default=None, description="Defaults to `startsAt`, and then follows it."
    )
    interviews_end_at: LocalTimestamp | None = Field(
        default=None, description="Defaults to `endsAt`, and then follows it."
    )
    interview_slot_minutes: SlotMinutes = DEFAULT_INTERVIEW_SLOT_MINUTES


class FairUpdate(AdminRequest):
    """An omitted or null field keeps its value. A time with no offset is local to `timeZone`.

    An interview time that equals the fair's own follows it. Any other moves with the fair's date.
    """

    model_config = ConfigDict(json_schema_extra={"examples": [{"published": True}]})

    name: Name | None = None
    starts_at: LocalTimestamp | None = None
    ends_at: LocalTimestamp | None = None
    time_zone: TimeZoneName | None = None
    venue: Name | None = None
    city: Name | None = None
    about: AboutText | None = None
    published: Boolean | None = None
    has_recruiter_access: Boolean | None = None
    has_interviews: Boolean | None = None
    interviews_start_at: LocalTimestamp | None = None
    interviews_end_at: LocalTimestamp | None = None
    interview_slot_minutes: SlotMinutes | None = None
    cancels_interviews: Boolean = Field(
        default=False,
        description="Cancel every booked interview if the grid changes, instead of a 409.",
    )
    moves_notifications: Boolean = Field(
        default=False, description="Move the scheduled notifications by as much as `startsAt`."
    )
    previous_values: PreviousValues
