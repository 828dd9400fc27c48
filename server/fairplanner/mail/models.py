from datetime import datetime

from sqlmodel import Field

from fairplanner.core.clock import get_current_time
from fairplanner.core.models import Entity


class QueuedMail(Entity, table=True):
    __tablename__ = "queued_mail"

    recipient: str
    subject: str
    body: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time, index=True)
    created_at: datetime = Field(default_factory=get_current_time)
