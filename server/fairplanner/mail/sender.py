"""Delivers the queue.

Only the worker that holds an advisory lock sends, which caps the connections of all workers. The
others take over within `LOCK_RETRY_SECONDS` when it stops.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from psycopg import AsyncConnection

from fairplanner.core.database import Database, open_listener_connection
from fairplanner.core.settings import Settings
from fairplanner.http.error_handlers import DATABASE_OUTAGE_ERRORS
from fairplanner.mail.attempts import Attempt, find_due_mail, record_attempts, record_outage
from fairplanner.mail.outcomes import OutcomeWatcher
from fairplanner.mail.pool import SmtpPool
from fairplanner.mail.queue import MAIL_CHANNEL

logger = logging.getLogger(__name__)

APPLICATION_NAME = "fairplanner-mail"
LOCK_RETRY_SECONDS = 1
POLL_INTERVAL_SECONDS = 1
# Under load, one transaction then records and fetches several messages.
MIN_POLL_INTERVAL_SECONDS = 0.1
SHUTDOWN_TIMEOUT_SECONDS = 5
# Read ahead, so that no connection waits for the database between two messages.
PREFETCH_COUNT = 50


async def _wait_for_lock(connection: AsyncConnection) -> None:
    # Without keepalives, PostgreSQL would keep the lock of a host that lost power for two hours.
    await connection.execute(
        "SET tcp_keepalives_idle=15; SET tcp_keepalives_interval=5; SET tcp_keepalives_count=3"
    )
    # A blocking pg_advisory_lock would hold a snapshot for days, which stops VACUUM.
    statement = "SELECT 1 WHERE pg_try_advisory_lock(hashtext(%s))"
    while not (await connection.execute(statement, [APPLICATION_NAME])).rowcount:  # noqa: ASYNC110
        await asyncio.sleep(LOCK_RETRY_SECONDS)


class MailSender:
    """Feeds the pool from the queue, and writes the pool's results back."""

    def __init__(self, settings: Settings, database: Database) -> None:
        self._settings = settings
        self._database = database
        self._pool = SmtpPool(settings, self._add_attempt, self._add_outage_change)
        self._unrecorded_attempts: list[Attempt] = []
        self._unrecorded_outage_causes: list[str | None] = []
        self._has_work = asyncio.Event()
        self._is_stopping = False

    async def run_election(self) -> None:
        while True:
            try:
                await self._send_while_locked()
            except* Exception as errors:
                logger.warning("The mail sender restarts after %r", errors.exceptions)
            await asyncio.sleep(LOCK_RETRY_SECONDS)

    async def finish_deliveries(self) -> None:
        """Let the messages in flight finish and record them, so that none is sent twice."""
        self._is_stopping = True
        self._pool.replace_due_mail([])
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await self._pool.wait_until_idle()
                while self._unrecorded_attempts:  # noqa: ASYNC110
                    await asyncio.sleep(0.01)

    async def _send_while_locked(self) -> None:
        """Losing the database connection releases the lock, and cancels the tasks."""
        url = self._settings.database_url
        async with await open_listener_connection(url, APPLICATION_NAME) as connection:
            await _wait_for_lock(connection)
            await connection.execute(f"LISTEN {MAIL_CHANNEL}")
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._pool.run_connections())
                tasks.create_task(self._poll_queue())
                async for _ in connection.notifies():
                    self._has_work.set()

    async def _poll_queue(self) -> None:
        while True:
            self._has_work.clear()
            try:
                await self._synchronize_queue()
            except DATABASE_OUTAGE_ERRORS as error:
                logger.warning("The mail sender could not use the database: %r", type(error))
            await asyncio.sleep(MIN_POLL_INTERVAL_SECONDS)
            with suppress(TimeoutError):
                async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                    await self._has_work.wait()

    async def _synchronize_queue(self) -> None:
        # The pool appends to both lists while this waits for the database.
        attempts = list(self._unrecorded_attempts)
        outage_causes = list(self._unrecorded_outage_causes)
        async with self._database.create_session() as session:
            await record_attempts(session, attempts)
            if outage_causes:
                await record_outage(session, outage_causes[-1])
            max_count = self._settings.smtp_max_connections + PREFETCH_COUNT
            due_mail = await find_due_mail(session, max_count)
            await session.commit()
        del self._unrecorded_attempts[: len(attempts)]
        del self._unrecorded_outage_causes[: len(outage_causes)]
        if not self._is_stopping:
            attempted_ids = {attempt.mail.id for attempt in self._unrecorded_attempts}
            self._pool.replace_due_mail(mail for mail in due_mail if mail.id not in attempted_ids)

    def _add_attempt(self, attempt: Attempt) -> None:
        self._unrecorded_attempts.append(attempt)
        self._has_work.set()

    def _add_outage_change(self, cause: str | None) -> None:
        self._unrecorded_outage_causes.append(cause)
        self._has_work.set()


@asynccontextmanager
async def run_mail_delivery(settings: Settings, watcher: OutcomeWatcher) -> AsyncIterator[None]:
    # A pool of its own, so that mail never waits behind requests for a database connection.
    database = Database(settings.database_url)
    sender = MailSender(settings, database)
    tasks = [
        asyncio.create_task(sender.run_election()),
        asyncio.create_task(watcher.poll_outcomes()),
    ]
    try:
        yield
    finally:
        await sender.finish_deliveries()
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await database.close()
