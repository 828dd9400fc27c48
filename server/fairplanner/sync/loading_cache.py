import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

from cachetools import LRUCache

ValueT = TypeVar("ValueT")


class LoadingCache(Generic[ValueT]):
    """A worker's LRU cache, in which concurrent misses of one key share one load.

    Entries are never invalidated: a key includes the revision that its value was built from.
    """

    def __init__(self, max_size: int, get_size: Callable[[ValueT], int] | None = None) -> None:
        self._values: LRUCache[Hashable, ValueT] = LRUCache(max_size, get_size)
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    async def get_value(self, key: Hashable, load_value: Callable[[], Awaitable[ValueT]]) -> ValueT:
        if key not in self._values:
            async with self._locks.setdefault(key, asyncio.Lock()):
                if key not in self._values:
                    value = await load_value()
                    if self._values.getsizeof(value) > self._values.maxsize:
                        return value
                    self._values[key] = value
        return self._values[key]
