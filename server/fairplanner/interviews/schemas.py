from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fairplanner.assessments.schemas import OptionalText, ProfileCode
from fairplanner.core.clock import get_current_time
from fairplanner.core.fields import Boolean, ShortText, Timestamp
from fairplanner.core.schemas import ApiSchema
from fairplanner.interviews.models import CancelReason, InterviewStatus
from fairplanner.sync.batches import BatchItems
from fairplanner.sync.deltas import Delta

# A device whose clock is ahead must not outrank every later edit.
PastTimestamp = Annotated[Timestamp, AfterValidator(lambda time: min(time, get_current_time()))]


class InterviewWrite(ApiSchema):
    """One of three kinds of item.

    - A recruiter's offer has `exhibitorId`, and `seekerCode` or `walkUpName`.
    - A seeker's private entry has `exhibitorId` and no candidate.
    - A seeker's answer has no `exhibitorId`.
    """

    id: UUID
    starts_at: Timestamp
    status: InterviewStatus
    updated_at: PastTimestamp
    exhibitor_id: UUID | None = None
    seeker_code: ProfileCode | None = None
    walk_up_name: OptionalText = Field(
        default=None,
        description="Beside a `seekerCode`, the fallback for an unknown code or a nameless seeker.",
    )
    assessment_id: UUID | None = Field(
        default=None, description="An assessment of the candidate. Stored only for a walk-up."
    )
    interviewer_id: UUID | None = Field(
        default=None, description="Defaults to the stored interviewer, or else the caller."
    )
    shares_interviewer_email: Boolean | None = Field(
        default=None, description="Counts only if the caller is the interviewer."
    )
    interviewer_name: ShortText = Field(default="", description="Of a private entry.")
    location: ShortText = ""
    is_resent: Boolean = Field(
        default=False,
        description="The server has confirmed this id before. If a restore has lost it, an "
        "unknown `seekerCode` counts against a limit of its own.",
    )

    @property
    def is_answer(self) -> bool:
        return self.exhibitor_id is None

    @property
    def is_offer(self) -> bool:
        return not self.is_answer and bool(self.seeker_code or self.walk_up_name)


class InterviewBatch(ApiSchema):
    items: BatchItems[InterviewWrite]


class InterviewPublic(ApiSchema):
    id: UUID
    fair_id: UUID
    exhibitor_id: UUID
    exhibitor_name: str
    is_private: bool
    seeker_code: str | None
    is_walk_up: bool = Field(description="True if no account receives the offer.")
    candidate_name: str
    assessment_id: UUID | None = Field(default=None, description="Identifies a walk-up.")
    interviewer_id: UUID | None
    interviewer_name: str
    interviewer_email: str | None = Field(description="Null unless the interviewer shares it.")
    starts_at: datetime
    ends_at: datetime
    location: str
    status: InterviewStatus
    cancel_reason: CancelReason | None
    updated_at: datetime


class Interviewer(ApiSchema):
    id: UUID
    display_name: str
    email: str


class InterviewDelta(Delta[InterviewPublic]):
    interviewers: list[Interviewer] = Field(
        description="Every current member of the recruiter's exhibitor. Empty for a seeker."
    )
