"""Finding seekers by profile code."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.schemas import SeekerPublic
from fairplanner.core.errors import NotFoundError, RateLimitError
from fairplanner.http.rate_limits import FAILED_CODE_ATTEMPTS, RateLimiter
from fairplanner.users.models import DeletedAccount, SeekerProfile, User


class SeekerNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("seeker_not_found", "Code not found. Check it, or enter the name instead.")


@dataclass(frozen=True)
class CodeMatches:
    active_codes: set[str]
    retired_codes: set[str]

    def is_unknown(self, profile_code: str) -> bool:
        return profile_code not in self.active_codes and profile_code not in self.retired_codes


async def get_seeker_by_code(session: AsyncSession, profile_code: str) -> SeekerPublic:
    result = await session.exec(
        select(SeekerProfile, User.display_name, User.email)
        .join(User)
        .where(SeekerProfile.profile_code == profile_code)
    )
    row = result.first()
    if row is None:
        raise SeekerNotFoundError
    profile, display_name, email = row
    return SeekerPublic(**profile.model_dump(), display_name=display_name, email=email)


async def match_codes(session: AsyncSession, profile_codes: Collection[str]) -> CodeMatches:
    """Classify `profile_codes`, and share-lock the profiles until the transaction ends.

    The lock makes a concurrent profile edit or account deletion wait, so that it sees and revises
    the assessments that this transaction adds.
    """
    active_codes = await session.exec(
        select(SeekerProfile.profile_code)
        .where(col(SeekerProfile.profile_code).in_(profile_codes))
        .with_for_update(read=True)
    )
    retired_codes = await session.exec(
        select(DeletedAccount.profile_code).where(
            col(DeletedAccount.profile_code).in_(profile_codes)
        )
    )
    return CodeMatches(set(active_codes), {code for code in retired_codes if code})


async def count_code_attempts(
    limiter: RateLimiter, email: str, new_codes: Sequence[str], matches: CodeMatches
) -> dict[str, RateLimitError]:
    """Count each unknown one of `new_codes` as a failed attempt, and return the refused codes.

    Every code after the limit is refused, known or not, because the answer would tell them apart.
    """
    # As in a single lookup, an attempt is counted first. A known code passes it on to the next.
    has_unused_attempt = False
    for index, code in enumerate(new_codes):
        if not has_unused_attempt:
            try:
                await limiter.count_attempt(FAILED_CODE_ATTEMPTS, email)
            except RateLimitError as error:
                return dict.fromkeys(new_codes[index:], error)
        has_unused_attempt = not matches.is_unknown(code)
    if has_unused_attempt:
        await limiter.uncount_attempt(FAILED_CODE_ATTEMPTS, email)
    return {}
