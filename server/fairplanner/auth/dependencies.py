import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, exists, select
from sqlmodel import col

from fairplanner.auth.tokens import InvalidTokenError, TokenClaims, decode_token
from fairplanner.core.database import DatabaseDep, ReadSession, WriteSession
from fairplanner.core.errors import UnauthorizedError
from fairplanner.core.settings import SettingsDep
from fairplanner.users.lookup import get_user, lock_user
from fairplanner.users.models import User

_SELECT_IS_AUTHENTICATED = select(exists().where(col(User.id) == bindparam("user_id")))

user_bearer = HTTPBearer(
    scheme_name="UserToken", description="The `token` from `POST /auth/verify`.", auto_error=False
)
admin_bearer = HTTPBearer(
    scheme_name="AdminToken", description="The server's `ADMIN_TOKEN`.", auto_error=False
)
UserCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(user_bearer)]
AdminCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(admin_bearer)]


async def get_token_claims(credentials: UserCredentials, settings: SettingsDep) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(settings, credentials.credentials)


TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user_id(claims: TokenClaimsDep, database: DatabaseDep) -> UUID:
    result = await database.execute_autocommit(
        _SELECT_IS_AUTHENTICATED, {"user_id": claims.user_id}
    )
    if not result.scalar_one():
        # The full lookup raises the error that names the cause.
        async with database.create_read_session() as session:
            await get_current_user(claims, session)
    return claims.user_id


async def get_current_user(claims: TokenClaimsDep, session: ReadSession) -> User:
    return await get_user(session, claims.user_id)


async def lock_current_user(claims: TokenClaimsDep, session: WriteSession) -> User:
    return await lock_user(session, claims.user_id)


async def lock_optional_user(
    credentials: UserCredentials, settings: SettingsDep, session: WriteSession
) -> User | None:
    """Treat a missing or unusable token as anonymous."""
    try:
        return await lock_current_user(await get_token_claims(credentials, settings), session)
    except UnauthorizedError:
        return None


async def require_admin(credentials: AdminCredentials, settings: SettingsDep) -> None:
    token = credentials.credentials if credentials else ""
    if not secrets.compare_digest(token.encode(), settings.admin_token.get_secret_value().encode()):
        raise UnauthorizedError("admin_token_invalid", "This call needs the admin token.")


# For routes that answer from a cache. It holds no connection afterwards.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
# CurrentUser belongs to the request's ReadSession, the other two to its WriteSession.
CurrentUser = Annotated[User, Depends(get_current_user)]
LockedUser = Annotated[User, Depends(lock_current_user)]
OptionalUser = Annotated[User | None, Depends(lock_optional_user)]
