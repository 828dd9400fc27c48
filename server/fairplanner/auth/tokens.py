from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import UnauthorizedError
from fairplanner.core.settings import Settings
from fairplanner.users.models import User

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("token_invalid", "Please sign in again.")


@dataclass(frozen=True)
class TokenClaims:
    """Identity only: role and memberships are always read from the database."""

    user_id: UUID
    email: str


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_token(settings: Settings, user: User) -> str:
    payload = {"sub": str(user.id), "email": user.email, "exp": get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(payload, _load_key(settings))


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(settings),
            options={"require": ["sub", "email", "exp"]},
        )
    except jwt.ExpiredSignatureError:
        detail = "Your sign-in has expired. Please sign in again."
        raise UnauthorizedError("token_expired", detail) from None
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    return TokenClaims(UUID(payload["sub"]), payload["email"])
