import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from fairplanner.notifications.service import send_due_notifications
from tests.support.factories import ONE_HOUR
from tests.support.recruiting_calls import post_notification


@pytest.fixture
def poll_notifications(client, seeker, fair):
    async def get_delta(**params):
        params["fairId"] = str(fair.id)
        return (await client.get("/notifications", params=params, headers=seeker.headers)).json()

    return get_delta


@pytest.fixture
async def scheduled_url(admin_client, fair):
    """The admin URL of a notification that is due in one hour."""
    send_at = datetime.now(UTC) + ONE_HOUR
    response = await post_notification(admin_client, fair, sendAt=send_at.isoformat())
    return f"/admin/notifications/{response.json()['id']}"


@pytest.fixture
async def sent_id(admin_client, fair):
    return (await post_notification(admin_client, fair)).json()["id"]


async def run_notification_job(database):
    async with database.create_session() as session:
        await send_due_notifications(session)


def list_titles(delta):
    return [notification["title"] for notification in delta["items"]]


async def test_notification_carries_its_target(admin_client, poll_notifications, fair, exhibitor):
    target = {"targetType": "exhibitor", "targetId": str(exhibitor.id)}
    await post_notification(admin_client, fair, **target)

    [notification] = (await poll_notifications())["items"]

    assert notification.items() >= target.items()


async def test_poll_returns_only_notifications_after_the_cursor(
    admin_client, poll_notifications, fair, sent_id
):
    cursor = (await poll_notifications())["cursor"]
    await post_notification(admin_client, fair, title="Lunch")

    assert list_titles(await poll_notifications(since=cursor)) == ["Lunch"]


async def test_poll_omits_other_fairs(admin_client, factory, poll_notifications):
    await post_notification(admin_client, await factory.create_fair())

    assert list_titles(await poll_notifications()) == []


async def test_poll_of_an_unpublished_fair_is_not_found(admin_client, poll_notifications, fair):
    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"published": False})

    assert (await poll_notifications())["errorCode"] == "fair_not_found"


async def test_fair_revision_changes_with_fair_content(factory, poll_notifications, fair):
    fair_revision = (await poll_notifications())["fairRevision"]

    await factory.create_exhibitor(fair)

    assert (await poll_notifications())["fairRevision"] != fair_revision


async def test_notification_leaves_the_fair_revision(admin_client, poll_notifications, fair):
    fair_revision = (await poll_notifications())["fairRevision"]

    await post_notification(admin_client, fair)

    assert (await poll_notifications())["fairRevision"] == fair_revision


@pytest.mark.parametrize(
    "target",
    [
        {"targetType": "exhibitor"},
        {"targetType": "tip", "targetId": str(uuid4())},
        {"targetType": "none", "targetId": str(uuid4())},
    ],
    ids=lambda target: target["targetType"],
)
async def test_invalid_target_is_refused(admin_client, fair, target):
    response = await post_notification(admin_client, fair, **target)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["targetId"])


async def test_target_at_another_fair_is_refused(admin_client, factory, exhibitor):
    target = {"targetType": "exhibitor", "targetId": str(exhibitor.id)}

    response = await post_notification(admin_client, await factory.create_fair(), **target)

    assert response.status_code == 422


async def test_scheduled_notification_is_not_sent_early(
    database, poll_notifications, scheduled_url
):
    await run_notification_job(database)

    assert list_titles(await poll_notifications()) == []


async def test_organizer_lists_a_scheduled_notification(admin_client, fair, scheduled_url):
    [notification] = (await admin_client.get(f"/admin/fairs/{fair.id}/notifications")).json()

    assert (notification["title"], notification["sentAt"]) == ("Doors open", None)


async def test_concurrent_jobs_send_a_due_notification_once(
    database, advance_time, poll_notifications, scheduled_url
):
    cursor = (await poll_notifications())["cursor"]
    advance_time(2 * ONE_HOUR)

    await asyncio.gather(*(run_notification_job(database) for _ in range(4)))

    delta = await poll_notifications(since=cursor)
    assert list_titles(delta) == ["Doors open"]
    assert delta["cursor"].endswith(".1"), "Each send increments the revision"


async def test_cancelled_notification_is_never_sent(
    admin_client, database, advance_time, poll_notifications, scheduled_url
):
    await admin_client.delete(scheduled_url)
    advance_time(2 * ONE_HOUR)

    await run_notification_job(database)

    assert list_titles(await poll_notifications()) == []


async def test_rescheduling_to_now_sends_the_edited_notification(
    admin_client, poll_notifications, scheduled_url
):
    changes = {"title": "Doors open early", "sendAt": datetime.now(UTC).isoformat()}

    await admin_client.patch(scheduled_url, json=changes)

    assert list_titles(await poll_notifications()) == ["Doors open early"]


async def test_sent_notification_cannot_be_edited(admin_client, sent_id):
    response = await admin_client.patch(f"/admin/notifications/{sent_id}", json={"title": "New"})

    assert (response.status_code, response.json()["errorCode"]) == (409, "notification_sent")


async def test_deleted_notification_is_a_tombstone(admin_client, poll_notifications, sent_id):
    cursor = (await poll_notifications())["cursor"]

    await admin_client.delete(f"/admin/notifications/{sent_id}")

    assert (await poll_notifications(since=cursor))["deletedIds"] == [sent_id]
