from datetime import datetime
from enum import StrEnum
from uuid import UUID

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
