from fairplanner.accounts.schemas import UserPublic
from fairplanner.core.fields import Email, ShortText
from fairplanner.core.schemas import ApiSchema


class CodeRequest(ApiSchema):
    email: Email


class CodeVerification(ApiSchema):
    email: Email
    code: ShortText
    invite_code: ShortText | None = None


class SignInResponse(ApiSchema):
    token: str
    user: UserPublic
