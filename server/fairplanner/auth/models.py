from datetime import datetime

from sqlmodel import Field

from fairplanner.core.models import Entity


class SignInCode(Entity, table=True):
    __tablename__ = "sign_in_code"

    email: str = Field(index=True)
    code_hmac: str
    expires_at: datetime
