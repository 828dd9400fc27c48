from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from fairplanner.core.fields import Name, Text, Timestamp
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

    title: Name
    body: NotificationBody
    target_type: TargetType = TargetType.NONE
    target_id: UUID | None = Field(default=None, description="The exhibitor or tip that it opens.")
    send_at: Timestamp | None = Field(default=None, description="Omit it to send now.")


class NotificationUpdate(AdminRequest):
    """An omitted or null field keeps its value. Send `targetType` and `targetId` together."""

    model_config = ConfigDict(
        json_schema_extra={"examples": [{"sendAt": "2030-04-12T14:45:00-05:00"}]}
    )

    title: Name | None = None
    body: NotificationBody | None = None
    target_type: TargetType | None = None
    target_id: UUID | None = None
    send_at: Timestamp | None = None
