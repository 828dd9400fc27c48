import asyncio
import random

import psycopg
import pytest

from fairplanner.favorites.models import Favorite
from fairplanner.sync.deltas import read_delta_range
from fairplanner.sync.revisions import (
    CHANGE_CHANNEL,
    increment_revision,
)
from fairplanner.user_records import service
from tests.support.api_calls import build_favorite, get_delta, put_batch
from tests.support.factories import BASE_TIMESTAMP


async def add_uncommitted_favorite(session, seeker, exhibitor):
    session.add(
        Favorite(
            user_id=seeker.id,
            exhibitor_id=exhibitor.id,
            is_favorite=True,
            updated_at=BASE_TIMESTAMP,
            revision=await increment_revision(session, seeker.id),
        )
    )
    await session.flush()


def get_exhibitor_ids(*deltas):
    return {item["exhibitorId"] for delta in deltas for item in delta["items"]}


async def test_pull_does_not_skip_a_row_that_started_first_and_commits_late(
    client, session, factory, seeker, fair, exhibitor
):
    later_exhibitor = await factory.create_exhibitor(fair)
    await add_uncommitted_favorite(session, seeker, exhibitor)
    later_write = asyncio.create_task(
        put_batch(client, seeker, "/favorites", build_favorite(later_exhibitor))
    )
    await asyncio.wait([later_write], timeout=0.3)
    first = await get_delta(client, seeker, "/favorites")

    await session.commit()
    await later_write
    second = await get_delta(client, seeker, "/favorites", first["cursor"])

    assert get_exhibitor_ids(first, second) == {str(exhibitor.id), str(later_exhibitor.id)}


async def test_cursor_does_not_cover_a_row_that_commits_during_the_pull(
    client, session, seeker, exhibitor, monkeypatch
):
    async def read_range_then_commit(*arguments):
        delta_range = await read_delta_range(*arguments)
        await session.commit()
        return delta_range

    await add_uncommitted_favorite(session, seeker, exhibitor)
    monkeypatch.setattr(service, "read_delta_range", read_range_then_commit)
    first = await get_delta(client, seeker, "/favorites")

    second = await get_delta(client, seeker, "/favorites", first["cursor"])

    assert get_exhibitor_ids(second) == {str(exhibitor.id)}


async def test_continuous_pulls_receive_every_row_of_concurrent_writers(
    client, database, factory, seeker, fair
):
    exhibitors = [await factory.create_exhibitor(fair) for _ in range(40)]
    delays = random.Random(1)

    async def write_slowly(assigned_exhibitors):
        for exhibitor in assigned_exhibitors:
            async with database.create_session() as session:
                await add_uncommitted_favorite(session, seeker, exhibitor)
                await asyncio.sleep(delays.uniform(0, 0.01))
                await session.commit()

    deltas = [await get_delta(client, seeker, "/favorites")]
    writers = asyncio.gather(*(write_slowly(exhibitors[index::8]) for index in range(8)))
    while not writers.done():
        deltas.append(await get_delta(client, seeker, "/favorites", deltas[-1]["cursor"]))
    deltas.append(await get_delta(client, seeker, "/favorites", deltas[-1]["cursor"]))

    assert get_exhibitor_ids(*deltas) == {str(exhibitor.id) for exhibitor in exhibitors}


@pytest.mark.parametrize(("ending", "expected_count"), [("commit", 1), ("rollback", 0)])
async def test_increment_notifies_only_on_commit(
    database_url, session, fair, ending, expected_count
):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {CHANGE_CHANNEL}")
        await increment_revision(session, fair.id)

        await getattr(session, ending)()

        notifications = listener.notifies(timeout=5 if expected_count else 0.2, stop_after=1)
        assert [item.payload async for item in notifications] == [str(fair.id)] * expected_count
