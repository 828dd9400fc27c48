"""A worker's one LISTEN connection, which reports the scopes that any worker has changed."""

import asyncio
import logging
from collections.abc import Callable
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import PostgresDsn

from fairplanner.core.database import open_listener_connection
from fairplanner.sync.revisions import CHANGE_CHANNEL, GLOBAL_SCOPE_ID

logger = logging.getLogger(__name__)

APPLICATION_NAME = "fairplanner-listener"
RETRY_SECONDS = 1

ChangeHandler = Callable[[UUID], None]


async def _forward_changes(database_url: PostgresDsn, handle_change: ChangeHandler) -> None:
    async with await open_listener_connection(database_url, APPLICATION_NAME) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANGE_CHANNEL)))
        # PostgreSQL does not replay what was sent while no connection listened.
        handle_change(GLOBAL_SCOPE_ID)
        async for notify in connection.notifies():
            handle_change(UUID(notify.payload))


async def listen_for_changes(database_url: PostgresDsn, handle_change: ChangeHandler) -> None:
    """Call `handle_change` with the id of each changed scope, until cancelled."""
    while True:
        try:
            await _forward_changes(database_url, handle_change)
        except (psycopg.Error, ValueError) as error:
            logger.warning("LISTEN failed; reconnecting in %d s: %s", RETRY_SECONDS, error)
            await asyncio.sleep(RETRY_SECONDS)
