"""Lets a request wait for the outcome of a message that any worker may send."""

import asyncio
import logging
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import any_, bindparam
from sqlmodel import col, select

from fairplanner.core.database import Database
from fairplanner.http.error_handlers import DATABASE_OUTAGE_ERRORS
from fairplanner.mail.models import MailStatus, QueuedMail

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.1

_SELECT_OUTCOMES = select(QueuedMail.id, QueuedMail.status).where(
    col(QueuedMail.id) == any_(bindparam("mail_ids")), QueuedMail.status != MailStatus.QUEUED
)


class OutcomeWatcher:
    """Polls with one statement for all of a worker's waiting requests, and not at all for none."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._mail_ids_by_future: dict[asyncio.Future[MailStatus], UUID] = {}
        self._has_waiters = asyncio.Event()

    async def wait_for_outcome(self, mail_id: UUID, timeout_seconds: float) -> MailStatus:
        """Return `QUEUED` if the mail has no outcome after `timeout_seconds`."""
        future: asyncio.Future[MailStatus] = asyncio.Future()
        self._mail_ids_by_future[future] = mail_id
        self._has_waiters.set()
        try:
            return await asyncio.wait_for(future, timeout_seconds)
        except TimeoutError:
            return MailStatus.QUEUED
        finally:
            del self._mail_ids_by_future[future]
            if not self._mail_ids_by_future:
                self._has_waiters.clear()

    async def poll_outcomes(self) -> None:
        while await self._has_waiters.wait():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            try:
                await self._resolve_futures()
            except DATABASE_OUTAGE_ERRORS as error:
                logger.warning("Mail outcomes could not be read: %s", type(error).__name__)

    async def _resolve_futures(self) -> None:
        parameters = {"mail_ids": list(self._mail_ids_by_future.values())}
        result = await self._database.execute_autocommit(_SELECT_OUTCOMES, parameters)
        statuses = {row.id: row.status for row in result}
        for future, mail_id in self._mail_ids_by_future.items():
            if mail_id in statuses and not future.done():
                future.set_result(statuses[mail_id])


async def get_outcome_watcher(request: Request) -> OutcomeWatcher:
    watcher: OutcomeWatcher = request.app.state.outcome_watcher
    return watcher


OutcomeWatcherDep = Annotated[OutcomeWatcher, Depends(get_outcome_watcher)]
