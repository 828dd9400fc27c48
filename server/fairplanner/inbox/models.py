from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from fairplanner.core.clock import get_current_time
from fairplanner.core.models import Entity


class Feedback(Entity, table=True):
    """A message in the organizer's inbox: one from Contact Us, or a bounce notice."""

    user_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="CASCADE", index=True
    )
    message: str
    reply_email: str | None = None
    is_bounce_notice: bool = False
    is_handled: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
