from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr

from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import UnauthorizedError
from fairplanner.core.settings import Settings
from fairplanner.users.models import User

TOKEN_LIFETIME = timedelta(days=30)
SIGN_IN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("token_invalid", "Please sign in again.")


@dataclass(frozen=True)
class SignIn:
    """What a token shares with all the tokens that refreshing it gives."""

    id: UUID = field(default_factory=uuid4)
    started_at: datetime = field(default_factory=get_current_time)

    @property
    def expires_at(self) -> datetime:
        return self.started_at + SIGN_IN_LIFETIME


@dataclass(frozen=True)
class TokenClaims:
    """Identity only: role and memberships are always read from the database."""

    user_id: UUID
    email: str
    sign_in: SignIn
    expires_at: datetime

    @property
    def is_expired(self) -> bool:
        return get_current_time() >= min(self.expires_at, self.sign_in.expires_at)


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)


def create_token(settings: Settings, user: User, sign_in: SignIn | None = None) -> str:
    """`sign_in` defaults to a new one."""
    sign_in = sign_in or SignIn()
    payload = {
        "sub": str(user.id),
        "email": user.email,
        "sid": str(sign_in.id),
        "auth_time": int(sign_in.started_at.timestamp()),
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_key(settings.jwt_secret))


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Verify the signature only. The caller checks `is_expired`."""
    return _decode_claims(settings.jwt_secret, token)


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def _decode_claims(secret: SecretStr, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            options={"require": ["sub", "email", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    # A token of release 0.1.0 names no sign-in, and counts as expired.
    sign_in = SignIn(
        UUID(payload.get("sid", payload["sub"])),
        datetime.fromtimestamp(payload.get("auth_time", 0), UTC),
    )
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), payload["email"], sign_in, expires_at)
