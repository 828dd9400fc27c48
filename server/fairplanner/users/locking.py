from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import UnauthorizedError
from fairplanner.sync.revisions import increment_revision
from fairplanner.users.models import User

_LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "This account has been deleted.")


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize with the user's other writes, and reload the session's `User` object."""
    result = await session.exec(_LOCK_USER, params={"user_id": user_id})
    if result.first() is None:
        raise AccountDeletedError


async def increment_user_revision(session: AsyncSession, user_id: UUID) -> int:
    """`increment_revision` that cannot interleave with the deletion of the account."""
    await lock_user(session, user_id)
    return await increment_revision(session, user_id)
