from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field

from fairplanner.core.fields import Email, Name, ShortText
from fairplanner.core.safe_writes import RepeatableId
from fairplanner.core.schemas import AdminRequest, ApiSchema
from fairplanner.invites.models import InviteRequestStatus
from fairplanner.sync.batches import MAX_BATCH_SIZE


class InviteRequestCreate(ApiSchema):
    id: RepeatableId = Field(default_factory=uuid4)
    name: Name
    email: Email
    organization: Name
    fair_id: UUID


class InviteRequestReceipt(ApiSchema):
    """What anyone who knows the request's id may read."""

    id: UUID
    status: InviteRequestStatus


class OwnInviteRequest(InviteRequestReceipt):
    email: str
    organization: str
    fair_name: str


class InviteRequestDetail(InviteRequestReceipt):
    name: str
    email: str
    organization: str
    fair_id: UUID
    invite_code: str | None = None
    created_at: datetime


class InviteRequestApproval(AdminRequest):
    exhibitor_id: UUID = Field(description="The exhibitor that the recruiter works for.")


class InviteRecipient(AdminRequest):
    email: Email
    name: ShortText = ""


class InviteCodesCreate(AdminRequest):
    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {
                    "recipients": [
                        {"email": "dana.ortiz@example.org", "name": "Dana Ortiz"},
                        {"email": "sam.lee@example.org", "name": "Sam Lee"},
                    ]
                }
            ]
        }
    )

    recipients: Annotated[list[InviteRecipient], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class InviteCodePublic(ApiSchema):
    id: UUID
    invite_code: str = Field(validation_alias="code")
    exhibitor_id: UUID
    email: str
    name: str
    created_at: datetime
    redeemed_at: datetime | None
    revoked_at: datetime | None
