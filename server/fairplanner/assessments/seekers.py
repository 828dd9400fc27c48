"""Finding seekers by profile code."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.schemas import SeekerDetails, SeekerPublic
from fairplanner.core.errors import NotFoundError
from fairplanner.http.rate_limits import FAILED_CODE_ATTEMPTS, RateLimiter
from fairplanner.users.models import DeletedAccount, SeekerProfile, User

_has_code = col(SeekerProfile.profile_code) == any_(bindparam("codes"))
_SELECT_PROFILES_AND_USERS = select(SeekerProfile, User).join(User).where(_has_code)
_LOCK_PROFILES = select(SeekerProfile.user_id).where(_has_code).with_for_update(read=True)


class SeekerNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("seeker_not_found", "Code not found. Check it, or enter the name instead.")


def build_seeker_details(profile: SeekerProfile, user: User) -> SeekerDetails:
    return SeekerDetails(**profile.model_dump(), display_name=user.display_name, email=user.email)


async def look_up_seeker(
    session: AsyncSession, limiter: RateLimiter, recruiter: User, profile_code: str
) -> SeekerPublic:
    """Return the owner of `profile_code`. An unknown code is a failed attempt of `recruiter`."""
    await limiter.require_remaining_attempt(FAILED_CODE_ATTEMPTS, recruiter.email)
    result = await session.exec(_SELECT_PROFILES_AND_USERS, params={"codes": [profile_code]})
    row = result.first()
    if row is None:
        await limiter.count_distinct_attempt(FAILED_CODE_ATTEMPTS, recruiter.email, profile_code)
        raise SeekerNotFoundError
    return SeekerPublic(**dict(build_seeker_details(*row)), profile_code=profile_code)


async def lock_profiles(session: AsyncSession, profile_codes: Collection[str]) -> None:
    """Share-lock the seekers' profiles until the transaction ends.

    The lock makes a concurrent profile edit or account deletion wait, so that it sees and revises
    the rows that this transaction adds. Read the seekers in a later statement: this one would not
    see a name that changed while it waited.
    """
    await session.exec(_LOCK_PROFILES, params={"codes": list(profile_codes)})


async def lock_seekers(
    session: AsyncSession, profile_codes: Collection[str]
) -> dict[str, SeekerDetails]:
    """Return the seekers by code, with their profiles locked."""
    await lock_profiles(session, profile_codes)
    result = await session.exec(_SELECT_PROFILES_AND_USERS, params={"codes": list(profile_codes)})
    return {profile.profile_code: build_seeker_details(profile, user) for profile, user in result}


async def find_deletion_times(
    session: AsyncSession, profile_codes: Collection[str]
) -> dict[str | None, datetime]:
    """Return when each retired one of `profile_codes` lost its account."""
    if not profile_codes:
        return {}
    result = await session.exec(
        select(DeletedAccount.profile_code, DeletedAccount.deleted_at).where(
            col(DeletedAccount.profile_code).in_(profile_codes)
        )
    )
    return dict(result.all())
