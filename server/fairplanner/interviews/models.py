from datetime import datetime
from enum import StrEnum
from typing import Any, Self
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field

from fairplanner.core.models import Entity, build_enum_type

SEEKER_SLOT_INDEX = "uq_interview_seeker_slot"
INTERVIEWER_SLOT_INDEX = "uq_interview_interviewer_slot"
SEEKER_EXHIBITOR_INDEX = "uq_interview_seeker_exhibitor"

# Literal SQL, because PostgreSQL does not match a partial index against bound parameters.
HOLDS_SLOT = text("status IN ('offered', 'accepted')")


class InterviewStatus(StrEnum):
    OFFERED = "offered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELED = "canceled"

    @property
    def holds_slot(self) -> bool:
        return self in (InterviewStatus.OFFERED, InterviewStatus.ACCEPTED)


class CancelReason(StrEnum):
    """`replaced`: the exhibitor's offer took the slot of the seeker's private entry."""

    BY_RECRUITER = "by_recruiter"
    BY_SEEKER = "by_seeker"
    REPLACED = "replaced"
    EXHIBITOR_WITHDRAWN = "exhibitor_withdrawn"
    INTERVIEWER_REMOVED = "interviewer_removed"
    SEEKER_DELETED = "seeker_deleted"
    SCHEDULE_CHANGED = "schedule_changed"


def _build_unique_index(name: str, *column_names: str) -> Index:
    return Index(name, *column_names, unique=True, postgresql_where=HOLDS_SLOT)


class Interview(Entity, table=True):
    """A row in its seeker's revision scope and, unless it is private, in its exhibitor's."""

    __table_args__ = (
        _build_unique_index(SEEKER_SLOT_INDEX, "seeker_id", "starts_at"),
        _build_unique_index(INTERVIEWER_SLOT_INDEX, "interviewer_id", "starts_at"),
        # A private entry must not block, and so reveal itself to, that exhibitor.
        _build_unique_index(SEEKER_EXHIBITOR_INDEX, "seeker_id", "exhibitor_id", "is_private"),
    )

    fair_id: UUID = Field(foreign_key="fair.id", index=True)
    exhibitor_id: UUID = Field(foreign_key="exhibitor.id", index=True)
    is_private: bool = False
    """Entered by the seeker, who agreed on it outside the app."""

    seeker_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    seeker_code: str | None = None
    candidate_name: str = ""
    assessment_id: UUID | None = None
    """Identifies a walk-up. It has no foreign key, since the assessment may still be a draft."""

    interviewer_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    interviewer_name: str = ""
    interviewer_email: str | None = None
    """Set only by the interviewer's own choice."""

    starts_at: datetime
    ends_at: datetime
    location: str = ""
    status: InterviewStatus = Field(sa_type=build_enum_type(InterviewStatus))
    cancel_reason: CancelReason | None = Field(default=None, sa_type=build_enum_type(CancelReason))

    edited_at: datetime
    """Orders the writes of its author's side. The seeker's answers have `answered_at`."""
    answered_at: datetime | None = None
    calendar_sequence: int = 0
    exhibitor_revision: int = Field(default=0, sa_type=BigInteger)
    seeker_revision: int = Field(default=0, sa_type=BigInteger)

    def copy_with(self, **changes: Any) -> Self:
        """Return a copy that belongs to no session."""
        return type(self)(**self.model_dump() | changes)
