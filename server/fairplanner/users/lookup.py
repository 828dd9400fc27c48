from typing import NoReturn
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import UnauthorizedError
from fairplanner.users.models import DeletedAccount, User

_LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "This account has been deleted.")


class AccountMissingError(UnauthorizedError):
    """The account is newer than a restored backup. `POST /me/recovery` creates it again."""

    def __init__(self) -> None:
        super().__init__("account_missing", "Your account is being restored. Try again shortly.")


async def _raise_account_error(session: AsyncSession, user_id: UUID) -> NoReturn:
    if await session.get(DeletedAccount, user_id):
        raise AccountDeletedError
    raise AccountMissingError


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get(User, user_id) or await _raise_account_error(session, user_id)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Return the user, serialized with their other writes and the deletion of their account."""
    result = await session.exec(_LOCK_USER, params={"user_id": user_id})
    return result.first() or await _raise_account_error(session, user_id)
