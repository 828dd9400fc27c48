from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from fairplanner.core.models import Entity, build_enum_type
from fairplanner.sync.models import Revisioned

DELETED_ACCOUNT_NAME = "Deleted account"


class FollowUp(StrEnum):
    NONE = "none"
    INTERVIEW = "interview"
    MAYBE = "maybe"


class Assessment(Entity, Revisioned, table=True):
    """A row in its exhibitor's revision scope."""

    recruiter_id: UUID | None = Field(
        foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    exhibitor_id: UUID = Field(foreign_key="exhibitor.id", index=True)
    fair_id: UUID = Field(foreign_key="fair.id", index=True)
    seeker_code: str | None = Field(default=None, index=True)
    is_code_unknown: bool = False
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
