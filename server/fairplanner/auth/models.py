from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class UsedSignInCode(SQLModel, table=True):
    """Makes a code single-use, except for repetitions of the request that used it."""

    __tablename__ = "used_sign_in_code"

    mail_id: UUID = Field(primary_key=True, foreign_key="queued_mail.id", ondelete="CASCADE")
    request_id: UUID


class EndedSignIn(SQLModel, table=True):
    """Only ended sign-ins are stored, so one that is newer than a restored backup stays valid."""

    __tablename__ = "ended_sign_in"

    id: UUID = Field(primary_key=True)
    expires_at: datetime
