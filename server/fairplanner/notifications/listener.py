"""A worker's one LISTEN connection, which tells its broadcaster which fairs changed."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import PostgresDsn

from fairplanner.core.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url
from fairplanner.notifications.broadcaster import RETRY_SECONDS, FeedBroadcaster
from fairplanner.sync.revisions import FAIR_REVISION_CHANNEL

logger = logging.getLogger(__name__)

APPLICATION_NAME = "fairplanner-listener"


async def _forward_changes(database_url: PostgresDsn, broadcaster: FeedBroadcaster) -> None:
    async with await psycopg.AsyncConnection.connect(
        build_libpq_url(database_url),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # This connection only receives, so nothing else would detect a dead peer.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(FAIR_REVISION_CHANNEL)))
        # PostgreSQL does not replay what was sent while no connection listened.
        broadcaster.mark_all_stale()
        async for notify in connection.notifies():
            broadcaster.mark_stale(UUID(notify.payload))


async def _listen_with_reconnect(database_url: PostgresDsn, broadcaster: FeedBroadcaster) -> None:
    while True:
        try:
            await _forward_changes(database_url, broadcaster)
        except (psycopg.Error, ValueError) as error:
            logger.warning("LISTEN failed; reconnecting in %d s: %s", RETRY_SECONDS, error)
            await asyncio.sleep(RETRY_SECONDS)


@asynccontextmanager
async def run_listener(
    database_url: PostgresDsn, broadcaster: FeedBroadcaster
) -> AsyncIterator[None]:
    """Keep `broadcaster`'s subscriptions up to date for the duration of the block."""
    tasks = [
        asyncio.create_task(_listen_with_reconnect(database_url, broadcaster)),
        asyncio.create_task(broadcaster.refresh_stale_feeds()),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
