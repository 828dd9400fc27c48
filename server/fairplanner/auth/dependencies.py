import secrets
from typing import Annotated, NoReturn

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fairplanner.auth.sign_ins import (
    filter_signed_in,
    get_signed_in_user,
    lock_signed_in_user,
    raise_token_error,
)
from fairplanner.auth.tokens import InvalidTokenError, TokenClaims, decode_token
from fairplanner.core.database import ReadSession, WriteSession, get_database
from fairplanner.core.errors import UnauthorizedError
from fairplanner.core.settings import SettingsDep, get_settings
from fairplanner.users.models import User

user_bearer = HTTPBearer(
    scheme_name="UserToken", description="The `token` from `POST /auth/verify`.", auto_error=False
)
admin_bearer = HTTPBearer(
    scheme_name="AdminToken", description="The server's `ADMIN_TOKEN`.", auto_error=False
)
UserCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(user_bearer)]
AdminCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(admin_bearer)]


async def decode_credentials(request: Request, credentials: UserCredentials) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(await get_settings(request), credentials.credentials)


PossiblyExpiredClaims = Annotated[TokenClaims, Depends(decode_credentials)]


async def _reject_token(request: Request, claims: TokenClaims) -> NoReturn:
    database = await get_database(request)
    async with database.create_read_session() as session:
        await raise_token_error(session, claims)


async def get_token_claims(request: Request, credentials: UserCredentials) -> TokenClaims:
    claims = await decode_credentials(request, credentials)
    if claims.is_expired:
        await _reject_token(request, claims)
    return claims


# The sign-in may have ended. Pass these claims to a lookup of `sign_ins`.
TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


class SignedInUserBearer(HTTPBearer):
    """The scheme and the check as one dependency, because every cached request resolves it."""

    async def __call__(self, request: Request) -> TokenClaims:  # type: ignore[override]
        claims = await get_token_claims(request, await super().__call__(request))
        if not await filter_signed_in(await get_database(request), [claims]):
            await _reject_token(request, claims)
        return claims


signed_in_user_bearer = SignedInUserBearer(
    scheme_name=user_bearer.scheme_name, description=user_bearer.model.description, auto_error=False
)


async def get_current_user(claims: TokenClaimsDep, session: ReadSession) -> User:
    return await get_signed_in_user(session, claims)


async def lock_current_user(claims: TokenClaimsDep, session: WriteSession) -> User:
    return await lock_signed_in_user(session, claims)


async def lock_optional_user(
    request: Request, credentials: UserCredentials, session: WriteSession
) -> User | None:
    """Treat a missing or unusable token as anonymous."""
    try:
        claims = await decode_credentials(request, credentials)
        return None if claims.is_expired else await lock_signed_in_user(session, claims)
    except UnauthorizedError:
        return None


async def require_admin(credentials: AdminCredentials, settings: SettingsDep) -> None:
    token = credentials.credentials if credentials else ""
    if not secrets.compare_digest(token.encode(), settings.admin_token.get_secret_value().encode()):
        raise UnauthorizedError("admin_token_invalid", "This call needs the admin token.")


# For routes that answer from a cache. It holds no connection afterwards.
SignedInClaims = Annotated[TokenClaims, Depends(signed_in_user_bearer)]
# CurrentUser belongs to the request's ReadSession, the other two to its WriteSession.
CurrentUser = Annotated[User, Depends(get_current_user)]
LockedUser = Annotated[User, Depends(lock_current_user)]
OptionalUser = Annotated[User | None, Depends(lock_optional_user)]
