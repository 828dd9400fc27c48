from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from fairplanner.catalog.categories import GradeLevel
from fairplanner.core.fields import Boolean, ShortText, WebUrl
from fairplanner.core.schemas import ApiSchema
from fairplanner.fairs.schemas import FairPublic
from fairplanner.sync.field_merge import FieldTimestamps
from fairplanner.users.models import UserRole

CONFIRMATION_DESCRIPTION = (
    "If false, an invite that would make a job seeker a recruiter, or replace a membership, gets "
    "409 `invite_confirmation_required`, whose `detail` says what would change."
)


class ProfilePublic(ApiSchema):
    profile_code: str
    cert_area: str
    grade_prefs: list[GradeLevel]
    resume_url: str | None
    phone: str
    university: str


class MembershipPublic(ApiSchema):
    id: UUID
    fair_id: UUID
    fair_name: str
    fair_time_zone: str
    fair_ends_at: datetime
    is_fair_published: bool
    exhibitor_id: UUID
    exhibitor_name: str


class UserPublic(ApiSchema):
    id: UUID
    auth_subject: str = Field(description="The `sub` claim of the user's tokens.")
    role: UserRole
    display_name: str
    email: str
    created_at: datetime
    profile: ProfilePublic | None
    memberships: list[MembershipPublic]
    field_updated_at: FieldTimestamps
    revision: int = Field(description="The value of `account` in the poll's `revisions`.")


class ProfileUpdate(ApiSchema):
    """An omitted field keeps its value. A null `resumeUrl` removes the link."""

    cert_area: ShortText = ""
    grade_prefs: list[GradeLevel] = Field(default_factory=list, max_length=len(GradeLevel))
    resume_url: WebUrl | None = None
    phone: ShortText = ""
    university: ShortText = ""


class UserUpdate(ApiSchema):
    """`fieldUpdatedAt` covers `displayName` and the profile's fields, and defaults to now."""

    display_name: ShortText | None = None
    role: Literal["seeker"] | None = None
    profile: ProfileUpdate | None = None
    field_updated_at: FieldTimestamps = Field(default_factory=dict)


class OpenInvite(ApiSchema):
    id: UUID
    fair_id: UUID
    fair_name: str
    exhibitor_name: str


class MembershipCreate(ApiSchema):
    invite_code: ShortText = ""
    invite_id: UUID | None = Field(
        default=None, description="From `GET /me/invites`, in place of `inviteCode`."
    )
    is_confirmed: Boolean = Field(default=True, description=CONFIRMATION_DESCRIPTION)


class JoinedUser(UserPublic):
    invited_fair: FairPublic | None = Field(description="Null while the fair is unpublished.")


class AccountRecovery(ApiSchema):
    profile_code: ShortText | None = Field(
        default=None, description="A seeker's previous code, which is kept if it is still free."
    )
