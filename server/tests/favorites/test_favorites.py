import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.api_calls import build_favorite, get_delta, put_batch
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR

PATH = "/favorites"


async def test_batch_merges_and_never_replaces_the_set(client, factory, seeker, fair, exhibitor):
    await put_batch(client, seeker, PATH, build_favorite(exhibitor))

    await put_batch(client, seeker, PATH, build_favorite(await factory.create_exhibitor(fair)))

    assert len((await get_delta(client, seeker, PATH))["items"]) == 2


@pytest.mark.parametrize(
    ("offset", "expected"),
    [(ONE_HOUR, False), (timedelta(0), True), (-ONE_HOUR, True)],
    ids=["later", "tie", "earlier"],
)
async def test_result_is_the_row_with_the_later_timestamp(
    client, seeker, exhibitor, offset, expected
):
    await put_batch(client, seeker, PATH, build_favorite(exhibitor))

    [result] = await put_batch(
        client, seeker, PATH, build_favorite(exhibitor, False, BASE_TIMESTAMP + offset)
    )

    assert (result["status"], result["item"]["isFavorite"]) == ("accepted", expected)


async def test_future_timestamp_is_clamped_to_the_servers_time(client, seeker, exhibitor):
    tomorrow = datetime.now(UTC) + timedelta(days=1)

    [result] = await put_batch(client, seeker, PATH, build_favorite(exhibitor, True, tomorrow))

    assert datetime.fromisoformat(result["item"]["updatedAt"]) <= datetime.now(UTC)


async def test_unstarring_reaches_other_devices(client, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_favorite(exhibitor))
    cursor = (await get_delta(client, seeker, PATH))["cursor"]

    await put_batch(
        client, seeker, PATH, build_favorite(exhibitor, False, BASE_TIMESTAMP + ONE_HOUR)
    )

    [item] = (await get_delta(client, seeker, PATH, cursor))["items"]
    assert item["isFavorite"] is False


async def test_repeated_batch_changes_nothing(client, seeker, exhibitor):
    first_results = await put_batch(client, seeker, PATH, build_favorite(exhibitor))
    cursor = (await get_delta(client, seeker, PATH))["cursor"]

    second_results = await put_batch(client, seeker, PATH, build_favorite(exhibitor))

    assert second_results == first_results
    assert (await get_delta(client, seeker, PATH, cursor))["items"] == []


async def test_same_exhibitor_twice_in_a_batch_keeps_the_later_item(client, seeker, exhibitor):
    later_item = build_favorite(exhibitor, False, BASE_TIMESTAMP + ONE_HOUR)

    await put_batch(client, seeker, PATH, later_item, build_favorite(exhibitor))

    assert (await get_delta(client, seeker, PATH))["items"][0]["isFavorite"] is False


async def test_concurrent_first_writes_keep_the_latest(client, seeker, exhibitor):
    items = [
        build_favorite(exhibitor, hour == 3, BASE_TIMESTAMP + hour * ONE_HOUR) for hour in range(4)
    ]

    await asyncio.gather(*(put_batch(client, seeker, PATH, item) for item in items))

    assert (await get_delta(client, seeker, PATH))["items"][0]["isFavorite"] is True


async def test_invalid_item_rejects_only_itself(client, seeker, exhibitor):
    item = build_favorite(exhibitor)
    unknown_id = str(uuid4())

    results = await put_batch(
        client,
        seeker,
        PATH,
        item | {"isFavorite": 1},
        None,
        item | {"exhibitorId": unknown_id},
        item,
    )

    assert [(result["id"], result["status"], result["errorCode"]) for result in results] == [
        (str(exhibitor.id), "rejected", "validation_failed"),
        ("", "rejected", "validation_failed"),
        (unknown_id, "rejected", "exhibitor_not_found"),
        (str(exhibitor.id), "accepted", None),
    ]


async def test_batch_of_201_items_is_refused_with_the_limit(client, seeker, exhibitor):
    body = {"items": [build_favorite(exhibitor)] * 201}

    response = await client.put(PATH, json=body, headers=seeker.headers)

    assert response.status_code == 422
    assert "at most 200" in response.json()["detail"]


async def test_another_users_cursor_gets_ones_own_snapshot(client, factory, seeker, exhibitor):
    await put_batch(client, seeker, PATH, build_favorite(exhibitor))
    cursor = (await get_delta(client, seeker, PATH))["cursor"]

    delta = await get_delta(client, await factory.create_seeker(), PATH, cursor)

    assert (delta["items"], delta["isSnapshot"]) == ([], True)
