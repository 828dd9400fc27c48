from uuid import UUID, uuid4

from pydantic import Field

from fairplanner.accounts.schemas import CONFIRMATION_DESCRIPTION, UserPublic
from fairplanner.core.fields import Boolean, Email, ShortText
from fairplanner.core.schemas import ApiSchema
from fairplanner.fairs.schemas import FairPublic
from fairplanner.mail.models import MailStatus


class CodeRequest(ApiSchema):
    email: Email


class CodeDelivery(ApiSchema):
    id: UUID
    status: MailStatus


class CodeVerification(ApiSchema):
    id: UUID = Field(
        default_factory=uuid4,
        description="Random. With the same id, a request whose response was lost can be repeated.",
    )
    email: Email
    code: ShortText
    invite_code: ShortText | None = None
    is_confirmed: Boolean = Field(default=False, description=CONFIRMATION_DESCRIPTION)


class SignInResponse(ApiSchema):
    token: str
    user: UserPublic
    invited_fair: FairPublic | None = Field(
        default=None, description="The published fair of an invite that this request redeemed."
    )
