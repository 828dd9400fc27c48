from uuid import UUID

from sqlmodel import Field, SQLModel


class UsedSignInCode(SQLModel, table=True):
    """Makes a code single-use, except for repetitions of the request that used it."""

    __tablename__ = "used_sign_in_code"

    mail_id: UUID = Field(primary_key=True, foreign_key="queued_mail.id", ondelete="CASCADE")
    request_id: UUID
