from datetime import UTC, datetime

import pytest

from tests.support.recruiting_calls import post_notification

# Chicago's clocks go forward on 2030-03-10, between these two dates.
NEW_DATE = {"startsAt": "2030-03-15T09:00", "endsAt": "2030-03-15T15:00"}


@pytest.fixture
async def fair(factory):
    """From 9:00 to 15:00 local time."""
    return await factory.create_fair(
        time_zone="America/Chicago",
        starts_at=datetime(2030, 3, 8, 15, tzinfo=UTC),
        ends_at=datetime(2030, 3, 8, 21, tzinfo=UTC),
    )


@pytest.fixture
def update_fair(admin_client, fair):
    async def patch_fair(**changes):
        return (await admin_client.patch(f"/admin/fairs/{fair.id}", json=changes)).json()

    return patch_fair


async def list_send_times(admin_client, fair):
    response = await admin_client.get(f"/admin/fairs/{fair.id}/notifications")
    return [notification["sendAt"] for notification in response.json()]


async def test_time_without_an_offset_is_local_to_the_fair(update_fair):
    assert (await update_fair(**NEW_DATE))["startsAt"] == "2030-03-15T14:00:00Z"


async def test_time_without_an_offset_is_local_to_a_new_time_zone(update_fair):
    updated_fair = await update_fair(**NEW_DATE, timeZone="Asia/Tokyo")

    assert updated_fair["startsAt"] == "2030-03-15T00:00:00Z"


async def test_default_interview_hours_follow_the_fair(update_fair):
    assert (await update_fair(endsAt="2030-03-08T16:00"))[
        "interviewsEndAt"
    ] == "2030-03-08T22:00:00Z"


async def test_interview_time_set_to_the_fairs_own_follows_it_again(update_fair):
    await update_fair(interviewsEndAt="2030-03-08T17:00")
    await update_fair(interviewsEndAt="2030-03-08T15:00")

    assert (await update_fair(endsAt="2030-03-08T16:00"))[
        "interviewsEndAt"
    ] == "2030-03-08T22:00:00Z"


async def test_own_interview_hours_stay_when_the_fair_opens_earlier(update_fair):
    await update_fair(interviewsStartAt="2030-03-08T13:00")

    updated_fair = await update_fair(startsAt="2030-03-08T08:00")

    assert updated_fair["interviewsStartAt"] == "2030-03-08T19:00:00Z"


async def test_own_interview_hours_move_with_the_date(update_fair):
    await update_fair(interviewsStartAt="2030-03-08T13:00")

    assert (await update_fair(**NEW_DATE))["interviewsStartAt"] == "2030-03-15T18:00:00Z"


async def test_moving_the_date_names_the_scheduled_notifications(admin_client, fair, update_fair):
    await post_notification(admin_client, fair, title="Welcome")
    await post_notification(admin_client, fair, title="Last call", sendAt="2030-03-08T14:30")

    assert (await update_fair(**NEW_DATE))["warnings"] == [
        '"Last call" is still scheduled for 2030-03-08 14:30.'
    ]


async def test_repeated_move_shifts_notifications_once_in_local_time(
    admin_client, fair, update_fair
):
    await post_notification(admin_client, fair, sendAt="2030-03-08T14:30")

    for _ in range(2):
        await update_fair(**NEW_DATE, movesNotifications=True)

    assert await list_send_times(admin_client, fair) == ["2030-03-15T19:30:00Z"]


async def test_move_does_not_make_a_notification_due(admin_client, fair, update_fair):
    await post_notification(admin_client, fair, sendAt="2030-03-08T14:30")

    error = await update_fair(
        startsAt="2020-03-08T09:00", endsAt="2020-03-08T15:00", movesNotifications=True
    )

    assert list(error["fields"]) == ["movesNotifications"]
    assert await list_send_times(admin_client, fair) == ["2030-03-08T20:30:00Z"]
