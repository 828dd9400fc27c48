from fairplanner.core.fields import Email, ShortText
from fairplanner.core.schemas import ApiSchema
from fairplanner.users.schemas import UserPublic


class CodeRequest(ApiSchema):
    email: Email


class CodeVerification(ApiSchema):
    email: Email
    code: ShortText
    invite_code: ShortText | None = None


class SignInResponse(ApiSchema):
    token: str
    user: UserPublic
