import asyncio

from sqlalchemy import func
from sqlmodel import select

from fairplanner.mail.models import IS_QUEUED, QueuedMail
from fairplanner.mail.queue import MAIL_CHANNEL

TIMEOUT_SECONDS = 30


async def wait_for_empty_queue(database):
    """Wait until the sender, which the `mail_sink` fixture runs, has finished every message."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (await database.execute_autocommit(select(QueuedMail.id).where(IS_QUEUED))).first():
            await database.execute_autocommit(select(func.pg_notify(MAIL_CHANNEL, "")))
            await asyncio.sleep(0.02)
