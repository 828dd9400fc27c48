from uuid import UUID

from sqlmodel import Field

from fairplanner.sync.models import Revisioned


class NotificationRead(Revisioned, table=True):
    """A notification that the user has read, in the user's revision scope."""

    __tablename__ = "notification_read"

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    notification_id: UUID = Field(
        primary_key=True, foreign_key="notification.id", ondelete="CASCADE", index=True
    )
