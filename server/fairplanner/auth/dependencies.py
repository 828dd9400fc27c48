import secrets
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.auth.tokens import InvalidTokenError, TokenClaims, decode_token
from fairplanner.core.database import SessionDep
from fairplanner.core.errors import UnauthorizedError
from fairplanner.core.settings import SettingsDep
from fairplanner.users.locking import AccountDeletedError
from fairplanner.users.models import DeletedAccount, User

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


async def load_user(session: AsyncSession, claims: TokenClaims) -> User:
    """Return the user of a verified token.

    An account that is neither stored nor deleted is newer than a restored backup. It is created
    again under the same id, so that its phones can send back their data.
    """
    if user := await session.get(User, claims.user_id):
        return user
    if await session.get(DeletedAccount, claims.user_id):
        raise AccountDeletedError
    await session.exec(
        insert(User).values(id=claims.user_id, email=claims.email).on_conflict_do_nothing()
    )
    await session.commit()
    if user := await session.get(User, claims.user_id):
        return user
    raise InvalidTokenError


async def get_current_user(claims: TokenClaimsDep, session: SessionDep) -> User:
    return await load_user(session, claims)


async def get_optional_user(
    credentials: UserCredentials, settings: SettingsDep, session: SessionDep
) -> User | None:
    """Treat a missing or unusable token as anonymous."""
    try:
        return await load_user(session, await get_token_claims(credentials, settings))
    except UnauthorizedError:
        return None


async def require_admin(credentials: AdminCredentials, settings: SettingsDep) -> None:
    token = credentials.credentials if credentials else ""
    if not secrets.compare_digest(token.encode(), settings.admin_token.get_secret_value().encode()):
        raise UnauthorizedError("admin_token_invalid", "This call needs the admin token.")


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
