from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from fairplanner.core.clock import get_current_time
from fairplanner.core.models import Entity, build_enum_type


class MailStatus(StrEnum):
    """`bounced`: the mail server refused it permanently. `expired`: it was retried for too long."""

    QUEUED = "queued"
    SENT = "sent"
    BOUNCED = "bounced"
    EXPIRED = "expired"


# Literal SQL, because PostgreSQL does not match a partial index against bound parameters.
IS_QUEUED = text("status = 'queued'")
IS_QUEUED_CODE = text("status = 'queued' AND has_code")


class QueuedMail(Entity, table=True):
    """A message. Once it is finished, its content is erased and its outcome remains."""

    __tablename__ = "queued_mail"
    __table_args__ = (
        Index("ix_queued_mail_due", "next_attempt_at", postgresql_where=IS_QUEUED),
        Index("uq_queued_mail_code", "recipient", unique=True, postgresql_where=IS_QUEUED_CODE),
    )

    recipient: str = Field(index=True)
    subject: str
    body: str
    has_code: bool = False
    """Whether `body` has a placeholder for a one-time code. Such mail is sent first."""
    attachment_name: str | None = None
    attachment_type: str | None = None
    attachment_content: bytes | None = None
    bounce_recipient: str | None = None
    bounce_notice: str | None = None
    """Reports a failed delivery to `bounce_recipient`, or with none to the organizer's inbox."""

    status: MailStatus = Field(default=MailStatus.QUEUED, sa_type=build_enum_type(MailStatus))
    last_error: str | None = None
    """The mail server's reply to the last failed attempt."""
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time)
    created_at: datetime = Field(default_factory=get_current_time)
    finished_at: datetime | None = None


class MailOutage(SQLModel, table=True):
    """Has a row while the mail server is unreachable or refuses the configured account."""

    __tablename__ = "mail_outage"

    cause: str = Field(primary_key=True)
