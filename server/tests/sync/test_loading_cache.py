import asyncio
from unittest.mock import AsyncMock

from fairplanner.sync.loading_cache import LoadingCache


async def test_concurrent_misses_share_one_load():
    cache = LoadingCache(max_size=1)
    load_count = 0

    async def load_value():
        nonlocal load_count
        load_count += 1
        await asyncio.sleep(0)
        return "value"

    values = await asyncio.gather(*(cache.get_value("key", load_value) for _ in range(3)))

    assert (values, load_count) == (["value"] * 3, 1)


async def test_value_larger_than_the_cache_is_still_returned():
    cache = LoadingCache(max_size=2, get_size=len)

    assert await cache.get_value("key", AsyncMock(return_value=b"long")) == b"long"
