"""Rate limits that hold across workers, counted in PostgreSQL."""

import hashlib
import math
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import (
    ARRAY,
    Integer,
    String,
    any_,
    bindparam,
    case,
    delete,
    func,
    literal,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import UTCDateTime, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.core.database import Database, get_database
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
_key = col(RateLimitWindow.key)
_attempt_count = col(RateLimitWindow.attempt_count)
_expires_at = col(RateLimitWindow.expires_at)
_is_new_window = (_expires_at <= bindparam("now")) | (_attempt_count == 0)
_keys = bindparam("window_keys", type_=ARRAY(String))
_max_counts = select(bindparam("max_counts", type_=ARRAY(Integer))).scalar_subquery()
_new_windows = insert(RateLimitWindow).from_select(
    ["key", "expires_at", "attempt_count"],
    select(
        func.unnest(_keys),
        func.unnest(bindparam("window_ends", type_=ARRAY(UTCDateTime))),
        literal(1),
    ),
)
# Returns the keys that were below their limit.
_COUNT_ATTEMPTS = _new_windows.on_conflict_do_update(
    index_elements=[RateLimitWindow.key],
    set_={
        "attempt_count": case((_is_new_window, 1), else_=_attempt_count + 1),
        "expires_at": case((_is_new_window, _new_windows.excluded.expires_at), else_=_expires_at),
    },
    where=_is_new_window | (_attempt_count < _max_counts[func.array_position(_keys, _key)]),
).returning(_key)
_LOCK_WINDOWS = select(_key).where(_key == any_(_keys)).order_by(_key).with_for_update()
_DECREMENT_ATTEMPTS = (
    update(RateLimitWindow)
    .where(_key.in_(_LOCK_WINDOWS), _attempt_count > 0)
    .values(attempt_count=_attempt_count - 1)
)
_SELECT_OPEN_WINDOWS = select(_key, _attempt_count).where(
    _key == any_(_keys), _expires_at > bindparam("now")
)

SubjectsByLimit = Mapping[RateLimit, str]


class RateLimiter:
    """Counts on autocommit connections, so an attempt outlives its request's rollback."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def count_attempt(self, limit: RateLimit, subject: str) -> None:
        """Count one attempt by `subject`, or raise RateLimitError."""
        await self._count_attempts({limit: subject})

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
            await self._decrement_attempts([value_limit.build_key(value_subject)])
            raise

    async def require_remaining_attempt(self, limit: RateLimit, subject: str) -> None:
        """Raise RateLimitError if `subject` has reached `limit`. Nothing is counted."""
        await self._require_remaining_attempts({limit: subject})

    @asynccontextmanager
    async def count_failure(self, subjects: SubjectsByLimit) -> AsyncIterator[None]:
        """Run the block if no limit is reached, and count it if it raises an ApiError.

        The caller must hold a lock on what is guessed, or concurrent guesses could exceed a limit.
        """
        await self._require_remaining_attempts(subjects)
        try:
            yield
        except ApiError:
            await self._count_attempts(subjects)
            raise

    @asynccontextmanager
    async def count_success(self, subjects: SubjectsByLimit) -> AsyncIterator[None]:
        """Count the block only if it raises no exception."""
        keys = await self._count_attempts(subjects)
        try:
            yield
        except Exception:
            await self._decrement_attempts(keys)
            raise

    async def _require_remaining_attempts(self, subjects: SubjectsByLimit) -> None:
        limits = _index_limits_by_key(subjects)
        parameters = {"window_keys": list(limits), "now": get_current_time()}
        result = await self._database.execute_autocommit(_SELECT_OPEN_WINDOWS, parameters)
        attempt_counts = {row.key: row.attempt_count for row in result}
        for key, limit in limits.items():
            if attempt_counts.get(key, 0) >= limit.max_count:
                raise await self._build_error(limit, key)

    async def _count_attempts(self, subjects: SubjectsByLimit) -> list[str]:
        """Count against every limit and return their keys, or against none and raise."""
        now = get_current_time()
        limits = _index_limits_by_key(subjects)
        # Every statement locks windows in the order of their keys, which prevents a deadlock.
        keys = sorted(limits)
        parameters = {
            "window_keys": keys,
            "window_ends": [now + limits[key].window for key in keys],
            "max_counts": [limits[key].max_count for key in keys],
            "now": now,
        }
        result = await self._database.execute_autocommit(_COUNT_ATTEMPTS, parameters)
        counted_keys = list(result.scalars())
        for key, limit in limits.items():
            if key not in counted_keys:
                await self._decrement_attempts(counted_keys)
                raise await self._build_error(limit, key)
        return keys

    async def _decrement_attempts(self, keys: list[str]) -> None:
        await self._database.execute_autocommit(_DECREMENT_ATTEMPTS, {"window_keys": keys})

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


def _index_limits_by_key(subjects: SubjectsByLimit) -> dict[str, RateLimit]:
    return {limit.build_key(subject): limit for limit, subject in subjects.items()}


async def purge_expired_rate_limits(session: AsyncSession) -> None:
    await session.exec(
        delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= get_current_time())
    )


async def get_rate_limiter(request: Request) -> RateLimiter:
    return RateLimiter(await get_database(request))


async def get_client_ip(request: Request) -> str:
    """Behind a proxy listed in FORWARDED_ALLOW_IPS, uvicorn takes this from X-Forwarded-For."""
    return request.client.host if request.client else ""


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientIp = Annotated[str, Depends(get_client_ip)]
