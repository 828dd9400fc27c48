"""Recreates an account that is newer than a restored backup, so that its phones can resend."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.accounts.revisions import revise_account
from fairplanner.auth.sign_ins import AccountMissingError, lock_signed_in_user
from fairplanner.auth.tokens import InvalidTokenError, TokenClaims
from fairplanner.users.models import User, UserRole
from fairplanner.users.profile_codes import create_profile_if_missing


async def _lock_or_insert_user(session: AsyncSession, claims: TokenClaims) -> User:
    try:
        return await lock_signed_in_user(session, claims)
    except AccountMissingError:
        await session.exec(
            insert(User).values(id=claims.user_id, email=claims.email).on_conflict_do_nothing()
        )
    try:
        return await lock_signed_in_user(session, claims)
    except AccountMissingError:
        # The address has signed up again since the restore, under another id.
        raise InvalidTokenError from None


async def recover_account(
    session: AsyncSession, claims: TokenClaims, profile_code: str | None
) -> User:
    """Return the token's user. With a `profile_code`, one with no role becomes a seeker again."""
    user = await _lock_or_insert_user(session, claims)
    if profile_code and user.role == UserRole.NONE:
        user.role = UserRole.SEEKER
        await create_profile_if_missing(session, user.id, preferred_code=profile_code)
        await revise_account(session, user)
    return user
