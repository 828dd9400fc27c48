from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field

from fairplanner.catalog.audience import Audience
from fairplanner.core.fields import Boolean, LocalTimestamp, Name, Text
from fairplanner.core.safe_writes import PreviousValues, RepeatableId
from fairplanner.core.schemas import AdminRequest, ApiSchema
from fairplanner.notifications.models import TargetType

NotificationBody = Annotated[Text, Field(min_length=1, max_length=1000)]


class NotificationBase(ApiSchema):
    id: UUID
    fair_id: UUID
    title: str
    body: str
    target_type: TargetType
    target_id: UUID | None


class NotificationPublic(NotificationBase):
    sent_at: datetime


class NotificationDetail(NotificationBase):
    audience: Audience
    send_at: datetime
    sent_at: datetime | None = Field(description="Null while the notification is scheduled.")


class NotificationCreate(AdminRequest):
    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {
                    "title": "Doors close at 3:00",
                    "body": "You have 30 minutes left to visit your favorites.",
                    "targetType": "none",
                    "sendAt": "2030-04-12T14:30:00-05:00",
                }
            ]
        }
    )

    id: RepeatableId = Field(default_factory=uuid4)
    audience: Audience = Audience.ALL
    title: Name
    body: NotificationBody
    target_type: TargetType = TargetType.NONE
    target_id: UUID | None = Field(default=None, description="The exhibitor or tip that it opens.")
    send_at: LocalTimestamp | None = Field(
        default=None,
        description="Omit it to send now. With no offset, it is the fair's local time.",
    )


class NotificationUpdate(AdminRequest):
    """An omitted or null field keeps its value. Send `targetType` and `targetId` together."""

    model_config = ConfigDict(
        json_schema_extra={"examples": [{"sendAt": "2030-04-12T14:45:00-05:00"}]}
    )

    audience: Audience | None = None
    title: Name | None = None
    body: NotificationBody | None = None
    target_type: TargetType | None = None
    target_id: UUID | None = None
    send_at: LocalTimestamp | None = None
    sends_now: Boolean = Field(default=False, description="Send it now, whatever `sendAt` is.")
    previous_values: PreviousValues
