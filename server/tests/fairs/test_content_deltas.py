import asyncio

import pytest

from fairplanner.sync.revisions import rotate_epoch
from tests.support.api_calls import get_delta
from tests.support.statements import record_statements


@pytest.fixture
def path(fair):
    return f"/fairs/{fair.id}/exhibitors"


@pytest.fixture
async def cursor(client, seeker, path, exhibitor):
    return (await get_delta(client, seeker, path))["cursor"]


def list_names(delta):
    return [item["name"] for item in delta["items"]]


async def test_snapshot_has_only_this_fairs_current_rows(client, factory, seeker, fair, path):
    await factory.create_exhibitor(fair, name="Current")
    await factory.create_exhibitor(fair, name="Withdrawn", is_deleted=True)
    await factory.create_exhibitor(await factory.create_fair(), name="Other fair")

    delta = await get_delta(client, seeker, path)

    assert (list_names(delta), delta["deletedIds"], delta["isSnapshot"]) == (["Current"], [], True)


async def test_delta_has_only_rows_changed_since_the_cursor(
    client, factory, seeker, fair, path, cursor
):
    await factory.create_exhibitor(fair, name="Added")

    delta = await get_delta(client, seeker, path, cursor)

    assert (list_names(delta), delta["isSnapshot"]) == (["Added"], False)


async def test_delta_names_deleted_rows(client, factory, seeker, fair, exhibitor, path, cursor):
    exhibitor.is_deleted = True
    await factory.save_fair_content(fair, exhibitor)

    delta = await get_delta(client, seeker, path, cursor)

    assert (delta["items"], delta["deletedIds"]) == ([], [str(exhibitor.id)])


async def test_cursor_of_another_fair_gets_a_snapshot(client, factory, seeker, cursor):
    other_fair = await factory.create_fair()
    await factory.create_exhibitor(other_fair)

    delta = await get_delta(client, seeker, f"/fairs/{other_fair.id}/exhibitors", cursor)

    assert delta["isSnapshot"]


async def test_cursor_of_another_epoch_gets_a_snapshot(
    client, session, seeker, exhibitor, path, cursor
):
    await rotate_epoch(session)
    await session.commit()

    delta = await get_delta(client, seeker, path, cursor)

    assert (list_names(delta), delta["isSnapshot"]) == ([exhibitor.name], True)


@pytest.mark.parametrize("template", ["garbage", "", "{cursor}9", "{cursor}.1", "{cursor}\x00"])
async def test_malformed_or_future_cursor_gets_a_snapshot(client, seeker, path, cursor, template):
    assert (await get_delta(client, seeker, path, template.format(cursor=cursor)))["isSnapshot"]


async def test_cached_snapshot_is_replaced_after_a_change(
    client, factory, seeker, fair, path, cursor
):
    await factory.create_exhibitor(fair, name="Added")

    assert "Added" in list_names(await get_delta(client, seeker, path))


async def test_cached_body_is_not_served_for_an_unpublished_fair(
    client, factory, seeker, fair, path, cursor
):
    fair.published = False
    await factory.save(fair)

    response = await client.get(path, headers=seeker.headers)

    assert (response.status_code, response.json()["errorCode"]) == (404, "fair_not_found")


async def test_cached_body_is_not_served_without_a_token(client, path, cursor):
    assert (await client.get(path)).status_code == 401


async def test_concurrent_requests_read_the_rows_once(client, seeker, path, exhibitor):
    with record_statements() as statements:
        await asyncio.gather(*(get_delta(client, seeker, path) for _ in range(10)))

    assert sum("FROM exhibitor" in statement for statement in statements) == 1


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
async def test_body_is_gzipped_only_when_accepted(
    client, seeker, exhibitor, path, accepted, expected
):
    response = await client.get(path, headers=seeker.headers | {"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert list_names(response.json()) == [exhibitor.name]
