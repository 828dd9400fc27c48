import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.factories import ONE_HOUR
from tests.support.recruiting_calls import post_notification


@pytest.fixture
async def scheduled_url(admin_client, fair):
    response = await post_notification(admin_client, fair, sendAt="2090-04-12T09:00")
    return f"/admin/notifications/{response.json()['id']}"


async def list_notifications(admin_client, fair):
    return (await admin_client.get(f"/admin/fairs/{fair.id}/notifications")).json()


async def test_concurrent_requests_with_one_id_send_one_notification(admin_client, fair):
    notification_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_notification(admin_client, fair, id=notification_id) for _ in range(3))
    )

    [notification] = await list_notifications(admin_client, fair)
    assert [response.json() for response in responses] == [notification] * 3


async def test_repeated_id_does_not_restore_a_deleted_notification(admin_client, fair):
    notification_id = (await post_notification(admin_client, fair)).json()["id"]
    await admin_client.delete(f"/admin/notifications/{notification_id}")

    await post_notification(admin_client, fair, id=notification_id)

    assert await list_notifications(admin_client, fair) == []


async def test_id_of_another_fairs_notification_is_refused(admin_client, factory, fair):
    notification_id = (await post_notification(admin_client, fair)).json()["id"]

    response = await post_notification(
        admin_client, await factory.create_fair(), id=notification_id
    )

    assert response.status_code == 409


@pytest.mark.parametrize(("age", "expected_status"), [(ONE_HOUR / 2, 201), (2 * ONE_HOUR, 422)])
async def test_send_time_may_be_at_most_an_hour_past(admin_client, fair, age, expected_status):
    send_at = (datetime.now(UTC) - age).isoformat()

    response = await post_notification(admin_client, fair, sendAt=send_at)

    assert response.status_code == expected_status


async def test_rescheduling_into_the_past_is_refused(admin_client, scheduled_url):
    response = await admin_client.patch(scheduled_url, json={"sendAt": "2020-04-12T09:00"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["sendAt"])


async def test_sending_now_can_be_repeated(admin_client, scheduled_url):
    changes = {"title": "Doors open early", "sendsNow": True}
    sent_notification = (await admin_client.patch(scheduled_url, json=changes)).json()

    response = await admin_client.patch(scheduled_url, json=changes)

    assert sent_notification["sentAt"]
    assert response.json() == sent_notification


async def test_edit_from_a_stale_page_is_a_conflict(admin_client, scheduled_url):
    await admin_client.patch(scheduled_url, json={"title": "Lunch"})

    changes = {"title": "Dinner", "previousValues": {"title": "Doors open"}}
    response = await admin_client.patch(scheduled_url, json=changes)

    assert (response.status_code, response.json()["errorCode"]) == (409, "edit_conflict")


async def test_deletion_can_be_repeated(admin_client, scheduled_url):
    await admin_client.delete(scheduled_url)

    assert (await admin_client.delete(scheduled_url)).status_code == 204
