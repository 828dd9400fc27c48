from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field

from fairplanner.catalog.categories import ExhibitorType
from fairplanner.core.clock import get_current_time
from fairplanner.core.models import STRING_ARRAY, Entity, build_enum_type
from fairplanner.sync.models import FairContent, Revisioned

DEFAULT_INTERVIEW_SLOT_MINUTES = 30


@dataclass(frozen=True)
class InterviewGrid:
    starts_at: datetime
    ends_at: datetime
    slot_minutes: int


class Fair(Entity, Revisioned, table=True):
    name: str
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    venue: str
    city: str
    published: bool = False
    has_recruiter_access: bool = True
    about: str = ""
    has_interviews: bool = True
    # Null means the fair's own start or end; read `interview_grid`.
    interviews_start_at: datetime | None = None
    interviews_end_at: datetime | None = None
    interview_slot_minutes: int = DEFAULT_INTERVIEW_SLOT_MINUTES

    @property
    def interview_grid(self) -> InterviewGrid:
        return InterviewGrid(
            self.interviews_start_at or self.starts_at,
            self.interviews_end_at or self.ends_at,
            self.interview_slot_minutes,
        )


class Exhibitor(FairContent, table=True):
    # The value of the imported file's id column.
    external_id: str | None = None
    name: str
    type: ExhibitorType = Field(default=ExhibitorType.OTHER, sa_type=build_enum_type(ExhibitorType))
    description: str = ""
    city: str = ""
    state: str = ""
    grade_levels: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    subjects: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    regions: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    incentives: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    open_positions: int | None = None
    starting_salary: int | None = None
    website: str | None = None
    application_url: str | None = None
    contact_email: str | None = None
    logo_url: str | None = None
    # The fair's revision at the last write of `logo_url`.
    logo_revision: int = Field(default=0, sa_type=BigInteger)
    booth_id: UUID | None = Field(default=None, foreign_key="booth.id")
    updated_at: datetime = Field(default_factory=get_current_time)
