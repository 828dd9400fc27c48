from tests.support.api_calls import get_delta, put_batch
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR

PATH = "/visits"


def build_visit(exhibitor, is_followed_up=False, updated_at=BASE_TIMESTAMP):
    return {
        "exhibitorId": str(exhibitor.id),
        "isVisited": True,
        "isFollowedUp": is_followed_up,
        "updatedAt": updated_at.isoformat(),
    }


async def test_follow_up_reaches_other_devices(client, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_visit(exhibitor))
    cursor = (await get_delta(client, seeker, PATH))["cursor"]

    await put_batch(client, seeker, PATH, build_visit(exhibitor, True, BASE_TIMESTAMP + ONE_HOUR))

    [item] = (await get_delta(client, seeker, PATH, cursor))["items"]
    assert (item["isVisited"], item["isFollowedUp"]) == (True, True)


async def test_older_write_does_not_undo_a_follow_up(client, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_visit(exhibitor, True, BASE_TIMESTAMP + ONE_HOUR))

    [result] = await put_batch(client, seeker, PATH, build_visit(exhibitor))

    assert result["item"]["isFollowedUp"] is True


async def test_visit_of_a_withdrawn_exhibitor_keeps_its_contact_details(
    client, factory, seeker, fair
):
    exhibitor = await factory.create_exhibitor(
        fair, is_deleted=True, website="https://example.org", contact_email="jobs@example.org"
    )

    [result] = await put_batch(client, seeker, PATH, build_visit(exhibitor))

    summary = result["item"]["exhibitor"]
    assert (summary["website"], summary["contactEmail"]) == (
        "https://example.org",
        "jobs@example.org",
    )


async def test_visits_are_private(client, factory, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_visit(exhibitor))

    assert (await get_delta(client, await factory.create_seeker(), PATH))["items"] == []


async def test_omitted_flag_keeps_its_value(client, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_visit(exhibitor, is_followed_up=True))
    later_write = build_visit(exhibitor, updated_at=BASE_TIMESTAMP + ONE_HOUR)
    del later_write["isFollowedUp"]

    [result] = await put_batch(client, seeker, PATH, later_write)

    assert result["item"]["isFollowedUp"] is True


async def test_older_edit_of_one_flag_survives_a_newer_edit_of_the_other(client, seeker, exhibitor):
    key = {"exhibitorId": str(exhibitor.id)}
    later_time = (BASE_TIMESTAMP + ONE_HOUR).isoformat()
    await put_batch(client, seeker, PATH, {**key, "isVisited": True, "updatedAt": later_time})

    [result] = await put_batch(
        client, seeker, PATH, {**key, "isFollowedUp": True, "updatedAt": BASE_TIMESTAMP.isoformat()}
    )

    assert (result["item"]["isVisited"], result["item"]["isFollowedUp"]) == (True, True)


async def test_flag_with_an_older_timestamp_of_its_own_loses(client, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_visit(exhibitor, is_followed_up=True))
    write = build_visit(exhibitor, updated_at=BASE_TIMESTAMP + ONE_HOUR) | {
        "fieldUpdatedAt": {"isFollowedUp": (BASE_TIMESTAMP - ONE_HOUR).isoformat()}
    }

    [result] = await put_batch(client, seeker, PATH, write)

    assert result["item"]["isFollowedUp"] is True


async def test_top_choice_leaves_the_visit_and_its_stop_number(client, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_visit(exhibitor) | {"stopNumber": 4})
    later_time = (BASE_TIMESTAMP + ONE_HOUR).isoformat()
    write = {"exhibitorId": str(exhibitor.id), "isTopChoice": True, "updatedAt": later_time}

    [result] = await put_batch(client, seeker, PATH, write)

    item = result["item"]
    assert (item["isTopChoice"], item["isVisited"], item["stopNumber"]) == (True, True, 4)
