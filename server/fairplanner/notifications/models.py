from datetime import datetime
from enum import StrEnum
from functools import lru_cache
from uuid import UUID, uuid5

from sqlmodel import Field

from fairplanner.catalog.audience import Audience
from fairplanner.core.models import build_enum_type
from fairplanner.sync.models import FairContent


class TargetType(StrEnum):
    EXHIBITOR = "exhibitor"
    TIP = "tip"
    NONE = "none"


class Notification(FairContent, table=True):
    audience: Audience = Field(default=Audience.ALL, sa_type=build_enum_type(Audience))
    title: str
    body: str
    target_type: TargetType = Field(default=TargetType.NONE, sa_type=build_enum_type(TargetType))
    target_id: UUID | None = None
    send_at: datetime
    sent_at: datetime | None = None


@lru_cache
def get_notification_scope_id(fair_id: UUID) -> UUID:
    """Notifications have their own scope, so that one leaves the cursor of the fair's content."""
    return uuid5(fair_id, "notifications")
