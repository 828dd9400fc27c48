from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from fairplanner.core.models import Entity, build_enum_type
from fairplanner.sync.models import FieldTimestamped, Revisioned

DELETED_ACCOUNT_NAME = "Deleted account"
ANONYMOUS_VALUES = {
    "walk_up_name": DELETED_ACCOUNT_NAME,
    "walk_up_contact": None,
    "seeker_details": None,
}
_NULLABLE_JSONB = JSONB(none_as_null=True)


class FollowUp(StrEnum):
    NONE = "none"
    INTERVIEW = "interview"
    MAYBE = "maybe"


class Assessment(Entity, Revisioned, FieldTimestamped, table=True):
    """A row in its exhibitor's revision scope."""

    recruiter_id: UUID | None = Field(
        foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    exhibitor_id: UUID = Field(foreign_key="exhibitor.id", index=True)
    fair_id: UUID = Field(foreign_key="fair.id", index=True)
    seeker_code: str | None = Field(default=None, index=True)
    is_code_unknown: bool = False
    # A copy of `SeekerDetails`, which follows the profile only during the access window.
    seeker_details: dict[str, Any] | None = Field(default=None, sa_type=_NULLABLE_JSONB)
    walk_up_name: str | None = None
    walk_up_contact: str | None = None
    communication: int | None = None
    knowledge: int | None = None
    professionalism: int | None = None
    overall: int
    comment: str = ""
    follow_up: FollowUp = Field(default=FollowUp.NONE, sa_type=build_enum_type(FollowUp))
    created_at: datetime
    updated_at: datetime
    deleted: bool = False

    @property
    def is_anonymous(self) -> bool:
        """Whether the assessed seeker has deleted their account."""
        has_code_only = self.seeker_code is not None and self.seeker_details is None
        return has_code_only and self.walk_up_name == DELETED_ACCOUNT_NAME
