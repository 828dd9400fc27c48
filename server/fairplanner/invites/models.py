from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from fairplanner.core.clock import get_current_time
from fairplanner.core.models import Entity, build_enum_type


class InviteRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class InviteRequest(Entity, table=True):
    __tablename__ = "invite_request"
    __table_args__ = (
        Index(
            "uq_invite_request_pending",
            "email",
            "fair_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    name: str
    email: str
    organization: str
    fair_id: UUID = Field(foreign_key="fair.id", index=True)
    status: InviteRequestStatus = Field(
        default=InviteRequestStatus.PENDING, sa_type=build_enum_type(InviteRequestStatus)
    )
    created_at: datetime = Field(default_factory=get_current_time)


class RepeatedInviteRequest(Entity, table=True):
    """The id of a request that was sent while its address had a pending one for the fair."""

    __tablename__ = "repeated_invite_request"

    invite_request_id: UUID = Field(foreign_key="invite_request.id", ondelete="CASCADE", index=True)


class InviteCode(Entity, table=True):
    __tablename__ = "invite_code"

    code: str = Field(unique=True)
    exhibitor_id: UUID = Field(foreign_key="exhibitor.id", index=True)
    email: str = Field(index=True)
    name: str = ""
    mail_id: UUID | None = Field(
        default=None, foreign_key="queued_mail.id", ondelete="SET NULL", index=True
    )
    invite_request_id: UUID | None = Field(
        default=None, foreign_key="invite_request.id", ondelete="SET NULL", index=True
    )
    redeemed_by_user_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    redeemed_at: datetime | None = None
    revoked_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
