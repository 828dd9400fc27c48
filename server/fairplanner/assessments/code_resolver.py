"""Decides whom the profile code of a pushed assessment identifies."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Self

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.merging import get_code_time
from fairplanner.assessments.schemas import AssessmentWrite, SeekerDetails
from fairplanner.assessments.seekers import SeekerNotFoundError, find_deletion_times, lock_seekers
from fairplanner.catalog.service import get_fair
from fairplanner.core.errors import RateLimitError
from fairplanner.http.rate_limits import FAILED_CODE_ATTEMPTS, RateLimit, RateLimiter
from fairplanner.memberships.access_window import (
    ACCESS_PERIOD,
    AccessWindowClosedError,
    is_access_window_open,
)
from fairplanner.memberships.models import Membership


@dataclass(frozen=True)
class CodeMatch:
    seeker: SeekerDetails | None = None
    is_code_unknown: bool = False
    is_account_deleted: bool = False


class CodeAttemptCounter:
    """Counts the unknown codes of one batch against the user's limit."""

    def __init__(
        self, limiter: RateLimiter, email: str, limit: RateLimit = FAILED_CODE_ATTEMPTS
    ) -> None:
        self._limit = limit
        self._limiter = limiter
        self._email = email
        self._has_checked_limit = False
        self._limit_error: RateLimitError | None = None

    async def count_attempt(self, profile_code: str, *, is_known: bool) -> None:
        """Refuse every code after the limit, because the answer would reveal the known ones."""
        if self._limit_error:
            raise self._limit_error
        try:
            if not self._has_checked_limit:
                await self._limiter.require_remaining_attempt(self._limit, self._email)
                self._has_checked_limit = True
            if not is_known:
                await self._limiter.count_distinct_attempt(self._limit, self._email, profile_code)
                # That may have been the last attempt.
                self._has_checked_limit = False
        except RateLimitError as error:
            self._limit_error = error
            raise


@dataclass(frozen=True)
class CodeResolver:
    seekers_by_code: Mapping[str, SeekerDetails]
    deletion_times_by_code: Mapping[str | None, datetime]
    is_window_open: bool
    access_period_end: datetime
    attempt_counter: CodeAttemptCounter

    @classmethod
    async def load(
        cls,
        session: AsyncSession,
        membership: Membership,
        profile_codes: Collection[str],
        attempt_counter: CodeAttemptCounter,
    ) -> Self:
        fair = await get_fair(session, membership.fair_id)
        seekers_by_code = await lock_seekers(session, profile_codes)
        unmatched_codes = [code for code in profile_codes if code not in seekers_by_code]
        return cls(
            seekers_by_code=seekers_by_code,
            deletion_times_by_code=await find_deletion_times(session, unmatched_codes),
            is_window_open=await is_access_window_open(session, membership.exhibitor_id),
            access_period_end=fair.ends_at + ACCESS_PERIOD,
            attempt_counter=attempt_counter,
        )

    async def resolve_code(self, write: AssessmentWrite, *, is_new_row: bool) -> CodeMatch:
        """Match the code of a new row or a changed code, or raise the ApiError that rejects it."""
        code = write.seeker_code
        if code is None:
            return CodeMatch()
        if self._precedes_account_deletion(write):
            return CodeMatch(is_account_deleted=True)
        if not self.is_window_open:
            return self._accept_queued_write(write)
        seeker = self.seekers_by_code.get(code)
        if is_new_row and (write.seeker or write.is_code_unknown):
            return _adopt_earlier_match(write, seeker)
        await self.attempt_counter.count_attempt(code, is_known=seeker is not None)
        seeker = seeker or write.seeker
        if seeker is None and not write.walk_up_name:
            raise SeekerNotFoundError
        return CodeMatch(seeker, is_code_unknown=seeker is None)

    def _precedes_account_deletion(self, write: AssessmentWrite) -> bool:
        """A retired code that was entered after the deletion is just an unknown code."""
        deleted_at = self.deletion_times_by_code.get(write.seeker_code)
        if deleted_at is None or write.is_code_unknown:
            return False
        return write.seeker is not None or get_code_time(write) < deleted_at

    def _accept_queued_write(self, write: AssessmentWrite) -> CodeMatch:
        """Keep work that a phone recorded in time, but share nothing more about the seeker."""
        if get_code_time(write) > self.access_period_end:
            raise AccessWindowClosedError
        return CodeMatch(write.seeker, write.is_code_unknown)


def _adopt_earlier_match(write: AssessmentWrite, seeker: SeekerDetails | None) -> CodeMatch:
    """Use the result that the phone has from a lookup, or from before a restore.

    That is no attempt: the current profile is shared only with a caller who already has both its
    code and its e-mail address.
    """
    if write.seeker is None:
        return CodeMatch(is_code_unknown=True)
    is_same_seeker = seeker is not None and seeker.email == write.seeker.email
    return CodeMatch(seeker if is_same_seeker else write.seeker)
