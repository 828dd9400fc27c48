import asyncio
from datetime import UTC, datetime, timedelta

from sqlmodel import select

from fairplanner.http.models import RateLimitWindow
from fairplanner.mail.models import QueuedMail
from fairplanner.scheduler.jobs import purge_expired_rows, run_scheduler
from tests.faults.polling import TIMEOUT_SECONDS
from tests.support.api_calls import request_code
from tests.support.factories import ONE_HOUR
from tests.support.recruiting_calls import post_notification


async def count_expiring_rows(session):
    tables = (QueuedMail, RateLimitWindow)
    return [len((await session.exec(select(table))).all()) for table in tables]


async def test_scheduler_sends_a_notification_at_its_time(admin_client, database, fair):
    send_at = datetime.now(UTC) + timedelta(seconds=1)
    notification = (await post_notification(admin_client, fair, sendAt=send_at.isoformat())).json()

    async with run_scheduler(database), asyncio.timeout(TIMEOUT_SECONDS):
        while notification["sentAt"] is None:
            await asyncio.sleep(0.1)
            response = await admin_client.get(f"/admin/fairs/{fair.id}/notifications")
            [notification] = response.json()

    assert datetime.fromisoformat(notification["sentAt"]) >= send_at


async def test_purge_deletes_expired_rows(client, session, mail_sink, advance_time):
    await request_code(client, "maya@example.org")
    advance_time(2 * ONE_HOUR)

    await purge_expired_rows(session)

    assert await count_expiring_rows(session) == [0, 0]


async def test_purge_keeps_unexpired_rows(client, session, mail_sink):
    await request_code(client, "maya@example.org")

    await purge_expired_rows(session)

    assert await count_expiring_rows(session) == [1, 2]
