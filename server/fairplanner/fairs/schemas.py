from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict

from fairplanner.core.fields import Boolean, Name, Timestamp, TimeZoneName
from fairplanner.core.schemas import AdminRequest, ApiSchema


class FairPublic(ApiSchema):
    id: UUID
    name: str
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    venue: str
    city: str
    floor_plan_id: UUID | None
    published: bool
    has_recruiter_access: bool


class FairCreate(AdminRequest):
    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {
                    "name": "Spring Teacher Hiring Fair",
                    "startsAt": "2030-04-12T09:00:00-05:00",
                    "endsAt": "2030-04-12T15:00:00-05:00",
                    "timeZone": "America/Chicago",
                    "venue": "Convention Center, Hall B",
                    "city": "Austin",
                }
            ]
        }
    )

    name: Name
    starts_at: Timestamp
    ends_at: Timestamp
    time_zone: TimeZoneName
    venue: Name
    city: Name
    published: Boolean = False
    has_recruiter_access: Boolean = True


class FairUpdate(AdminRequest):
    """An omitted or null field keeps its value."""

    model_config = ConfigDict(json_schema_extra={"examples": [{"published": True}]})

    name: Name | None = None
    starts_at: Timestamp | None = None
    ends_at: Timestamp | None = None
    time_zone: TimeZoneName | None = None
    venue: Name | None = None
    city: Name | None = None
    published: Boolean | None = None
    has_recruiter_access: Boolean | None = None
