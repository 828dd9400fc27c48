from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from fairplanner.core.clock import get_current_time
from fairplanner.core.models import STRING_ARRAY, Entity, build_enum_type
from fairplanner.sync.models import FieldTimestamped, Revisioned


class UserRole(StrEnum):
    SEEKER = "seeker"
    RECRUITER = "recruiter"
    NONE = "none"


class User(Entity, Revisioned, FieldTimestamped, table=True):
    __tablename__ = "user_account"

    email: str = Field(unique=True)
    role: UserRole = Field(default=UserRole.NONE, sa_type=build_enum_type(UserRole))
    display_name: str = ""
    created_at: datetime = Field(default_factory=get_current_time)


class SeekerProfile(SQLModel, table=True):
    __tablename__ = "seeker_profile"

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    profile_code: str = Field(unique=True)
    cert_area: str = ""
    grade_prefs: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    resume_url: str | None = None
    phone: str = ""
    university: str = ""


class DeletedAccount(SQLModel, table=True):
    """Tells a deleted account from one that a backup lacks, and retires its profile code."""

    __tablename__ = "deleted_account"

    user_id: UUID = Field(primary_key=True)
    profile_code: str | None = Field(default=None, unique=True)
    deleted_at: datetime = Field(default_factory=get_current_time)
