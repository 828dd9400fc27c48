from sqlmodel import select

from fairplanner.http.models import RateLimitWindow
from fairplanner.http.rate_limits import (
    ONE_DAY,
    ONE_HOUR,
    RateLimit,
    RateLimiter,
    purge_expired_rate_limits,
)


async def test_purge_deletes_only_expired_windows(database, session, advance_time):
    daily_limit = RateLimit("attempts", 1, ONE_DAY)
    await RateLimiter(database).count_attempt(daily_limit, "subject")
    await RateLimiter(database).count_attempt(RateLimit("attempts", 1, ONE_HOUR), "subject")
    advance_time(ONE_HOUR)

    await purge_expired_rate_limits(session)

    keys = (await session.exec(select(RateLimitWindow.key))).all()
    assert keys == [daily_limit.build_key("subject")]
