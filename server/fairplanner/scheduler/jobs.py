"""Background jobs. Every worker runs them all, so a job claims its rows or is idempotent."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.auth.sign_ins import purge_expired_sign_ins
from fairplanner.core.database import Database
from fairplanner.http.error_handlers import DATABASE_OUTAGE_ERRORS
from fairplanner.http.rate_limits import purge_expired_rate_limits
from fairplanner.mail.queue import purge_finished_mail
from fairplanner.notifications.service import send_due_notifications

logger = logging.getLogger(__name__)

DELIVERY_INTERVAL_SECONDS = 2
PURGE_INTERVAL_SECONDS = 600

Job = Callable[[AsyncSession], Awaitable[None]]


async def purge_expired_rows(session: AsyncSession) -> None:
    await purge_finished_mail(session)
    await purge_expired_sign_ins(session)
    await purge_expired_rate_limits(session)


async def _run_job(database: Database, name: str, job: Job) -> None:
    try:
        async with database.create_session() as session:
            await job(session)
            await session.commit()
    except DATABASE_OUTAGE_ERRORS as error:
        logger.warning("Job %s could not use the database: %s", name, type(error).__name__)


@asynccontextmanager
async def run_scheduler(database: Database) -> AsyncIterator[None]:
    jobs: list[tuple[str, Job, int]] = [
        ("notifications", send_due_notifications, DELIVERY_INTERVAL_SECONDS),
        ("purge", purge_expired_rows, PURGE_INTERVAL_SECONDS),
    ]
    # By default, a run that a busy event loop delays by more than a second is skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, job, interval_seconds in jobs:
        scheduler.add_job(
            _run_job, "interval", [database, name, job], name=name, seconds=interval_seconds
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
