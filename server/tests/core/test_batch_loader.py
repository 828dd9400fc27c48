import asyncio

import pytest

from fairplanner.core.batch_loader import BatchLoader


class Table:
    """Returns the values that it had when the read started, once `can_finish` is set."""

    def __init__(self):
        self.values = {"a": 1, "b": 2}
        self.read_count = 0
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()

    async def read_values(self, keys):
        self.read_count += 1
        values = {key: self.values[key] for key in keys if key in self.values}
        self.has_started.set()
        await self.can_finish.wait()
        return values


@pytest.fixture
def table():
    return Table()


@pytest.fixture
def loader(table):
    return BatchLoader(table.read_values)


async def test_concurrent_lookups_share_one_read(table, loader):
    table.can_finish.set()

    results = await asyncio.gather(*map(loader.load_keys, [["a"], ["b", "a"], ["missing"]]))

    assert (results, table.read_count) == ([{"a": 1, "b": 2}] * 3, 1)


async def test_lookup_does_not_join_a_read_that_started_before_it(table, loader):
    first_lookup = asyncio.create_task(loader.load_keys(["a"]))
    await table.has_started.wait()
    table.values["a"] = 3

    second_lookup = asyncio.create_task(loader.load_keys(["a"]))
    table.can_finish.set()

    assert (await first_lookup, await second_lookup) == ({"a": 1}, {"a": 3})


async def test_cancelled_lookup_leaves_the_others(table, loader):
    cancelled_lookup, other_lookup = (asyncio.create_task(loader.load_keys([key])) for key in "ab")
    await table.has_started.wait()

    cancelled_lookup.cancel()
    table.can_finish.set()

    assert (await other_lookup)["b"] == 2
