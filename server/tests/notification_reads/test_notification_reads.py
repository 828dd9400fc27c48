from uuid import uuid4

import pytest

from fairplanner.notifications.models import Notification
from tests.support.api_calls import get_delta, put_batch
from tests.support.factories import BASE_TIMESTAMP

PATH = "/notification-reads"


@pytest.fixture
async def read_item(factory, fair):
    notification = Notification(
        fair_id=fair.id, title="Lunch", body="At noon", send_at=BASE_TIMESTAMP
    )
    await factory.save(notification)
    return {"notificationId": str(notification.id)}


async def test_repeated_read_is_stored_once(client, seeker, read_item):
    await put_batch(client, seeker, PATH, read_item)

    await put_batch(client, seeker, PATH, read_item, read_item)

    assert (await get_delta(client, seeker, PATH))["items"] == [read_item]


async def test_unknown_notification_rejects_only_its_item(client, seeker, read_item):
    results = await put_batch(client, seeker, PATH, {"notificationId": str(uuid4())}, read_item)

    assert [result["errorCode"] for result in results] == ["notification_not_found", None]


async def test_reads_are_private(client, seeker, recruiter, read_item):
    await put_batch(client, seeker, PATH, read_item)

    assert (await get_delta(client, recruiter, PATH))["items"] == []
