from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from fairplanner.core.fields import Boolean, Email, Text
from fairplanner.core.safe_writes import RepeatableId
from fairplanner.core.schemas import AdminRequest, ApiSchema


class FeedbackCreate(ApiSchema):
    id: RepeatableId = Field(default_factory=uuid4)
    message: Annotated[
        Text, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)
    ]
    reply_email: Email | None = Field(
        default=None, description="Defaults to the address of the signed-in user."
    )


class FeedbackReceipt(ApiSchema):
    id: UUID


class FeedbackPublic(FeedbackReceipt):
    user_id: UUID | None
    message: str
    reply_email: str | None
    is_bounce_notice: bool = Field(
        description="The server wrote it, about an organizer's e-mail that was not delivered."
    )
    is_handled: bool
    created_at: datetime


class FeedbackUpdate(AdminRequest):
    is_handled: Boolean
