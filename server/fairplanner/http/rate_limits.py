"""Rate limits that hold across workers, counted in PostgreSQL."""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import UTCDateTime, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.core.database import Database, DatabaseDep
from fairplanner.core.errors import ApiError, RateLimitError
from fairplanner.http.models import RateLimitWindow

ONE_HOUR = timedelta(hours=1)
ONE_DAY = timedelta(days=1)
_WINDOW_NAMES = {ONE_HOUR: "hour", ONE_DAY: "day"}


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` attempts in a `window` that starts at the first attempt.

    `description` is a plural noun phrase. It identifies the limit and appears in the 429.
    """

    description: str
    max_count: int
    window: timedelta = ONE_HOUR

    def build_key(self, subject: str) -> str:
        # Hashed so that the table stores no e-mail or IP address.
        return hashlib.sha256(f"{self.description}|{self.window}|{subject}".encode()).hexdigest()


# The subject is the user's e-mail address, which is known before a first sign-in completes.
FAILED_CODE_ATTEMPTS = RateLimit("failed profile or invite code attempts", 30)

# Built once: constructing these statements costs more than executing them.
_attempt_count = col(RateLimitWindow.attempt_count)
_expires_at = col(RateLimitWindow.expires_at)
_is_new_window = (_expires_at <= bindparam("now")) | (_attempt_count == 0)
_window_end = bindparam("window_end", type_=UTCDateTime())
_COUNT_ATTEMPT = (
    insert(RateLimitWindow)
    .values(key=bindparam("window_key"), attempt_count=1, expires_at=_window_end)
    .on_conflict_do_update(
        index_elements=[RateLimitWindow.key],
        set_={
            "attempt_count": case((_is_new_window, 1), else_=_attempt_count + 1),
            "expires_at": case((_is_new_window, _window_end), else_=_expires_at),
        },
        where=_is_new_window | (_attempt_count < bindparam("max_count")),
    )
    .returning(_attempt_count)
)
_UNCOUNT_ATTEMPT = (
    update(RateLimitWindow)
    .where(col(RateLimitWindow.key) == bindparam("window_key"), _attempt_count > 0)
    .values(attempt_count=_attempt_count - 1)
)


class RateLimiter:
    """Counts on autocommit connections, so an attempt outlives its request's rollback."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def count_attempt(self, limit: RateLimit, subject: str) -> None:
        """Count one attempt by `subject`, or raise RateLimitError."""
        now = get_current_time()
        key = limit.build_key(subject)
        result = await self._database.execute_autocommit(
            _COUNT_ATTEMPT,
            {
                "window_key": key,
                "now": now,
                "window_end": now + limit.window,
                "max_count": limit.max_count,
            },
        )
        if result.first() is None:
            raise await self._build_error(limit, key)

    async def count_distinct_attempt(self, limit: RateLimit, subject: str, value: str) -> None:
        """`count_attempt`, unless `subject` has already tried `value` within a window."""
        value_limit = replace(limit, max_count=1)
        value_subject = f"{subject}|{value}"
        try:
            await self.count_attempt(value_limit, value_subject)
        except RateLimitError:
            return
        try:
            await self.count_attempt(limit, subject)
        except RateLimitError:
            await self.uncount_attempt(value_limit, value_subject)
            raise

    async def require_remaining_attempt(self, limit: RateLimit, subject: str) -> None:
        """Raise RateLimitError if `subject` has reached `limit`. Nothing is counted."""
        key = limit.build_key(subject)
        result = await self._database.execute_autocommit(
            select(RateLimitWindow.key).where(
                RateLimitWindow.key == key,
                _attempt_count >= limit.max_count,
                _expires_at > get_current_time(),
            )
        )
        if result.first() is not None:
            raise await self._build_error(limit, key)

    async def uncount_attempt(self, limit: RateLimit, subject: str) -> None:
        await self._database.execute_autocommit(
            _UNCOUNT_ATTEMPT, {"window_key": limit.build_key(subject)}
        )

    @asynccontextmanager
    async def count_failure(self, limit: RateLimit, subject: str) -> AsyncIterator[None]:
        """Count the block only if it raises a 4xx ApiError other than RateLimitError.

        The attempt is counted first and subtracted afterwards, so that concurrent guesses cannot
        exceed `limit`.
        """
        await self.count_attempt(limit, subject)
        try:
            yield
        except Exception as error:
            if not _is_failed_attempt(error):
                await self.uncount_attempt(limit, subject)
            raise
        await self.uncount_attempt(limit, subject)

    @asynccontextmanager
    async def count_success(self, limit: RateLimit, subject: str) -> AsyncIterator[None]:
        """Count the block only if it raises no exception."""
        await self.count_attempt(limit, subject)
        try:
            yield
        except Exception:
            await self.uncount_attempt(limit, subject)
            raise

    async def _build_error(self, limit: RateLimit, key: str) -> RateLimitError:
        result = await self._database.execute_autocommit(
            select(RateLimitWindow.expires_at).where(RateLimitWindow.key == key)
        )
        now = get_current_time()
        wait_seconds = max(1, math.ceil(((result.scalar() or now) - now).total_seconds()))
        return RateLimitError(
            f"You have reached the limit of {limit.max_count} {limit.description} per "
            f"{_WINDOW_NAMES[limit.window]}. Try again in {math.ceil(wait_seconds / 60)} min.",
            wait_seconds,
        )


def _is_failed_attempt(error: Exception) -> bool:
    return (
        isinstance(error, ApiError)
        and error.status_code < HTTPStatus.INTERNAL_SERVER_ERROR
        and not isinstance(error, RateLimitError)
    )


async def purge_expired_rate_limits(session: AsyncSession) -> None:
    await session.exec(
        delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= get_current_time())
    )


async def get_rate_limiter(database: DatabaseDep) -> RateLimiter:
    return RateLimiter(database)


async def get_client_ip(request: Request) -> str:
    """Behind a proxy listed in FORWARDED_ALLOW_IPS, uvicorn takes this from X-Forwarded-For."""
    return request.client.host if request.client else ""


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientIp = Annotated[str, Depends(get_client_ip)]
