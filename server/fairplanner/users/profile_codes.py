import secrets
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.users.models import DeletedAccount, SeekerProfile

# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
PROFILE_CODE_LENGTH = 6


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


async def create_profile_if_missing(session: AsyncSession, user_id: UUID) -> None:
    """Give the user a profile code that no account has or had."""
    while await session.get(SeekerProfile, user_id) is None:
        profile_code = generate_code(PROFILE_CODE_LENGTH)
        retired_accounts = await session.exec(
            select(DeletedAccount).where(DeletedAccount.profile_code == profile_code)
        )
        if retired_accounts.first() is None:
            await session.exec(
                insert(SeekerProfile)
                .values(user_id=user_id, profile_code=profile_code)
                .on_conflict_do_nothing()
            )
