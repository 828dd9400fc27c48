import asyncio
from collections.abc import Awaitable, Callable, Iterable, Mapping
from typing import Generic, TypeVar

from sqlalchemy import ARRAY, TableValuedAlias, Uuid, bindparam, func

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")

BATCH_INTERVAL_SECONDS = 0.05


class BatchLoader(Generic[KeyT, ValueT]):
    """Combines lookups into one call of `load_values` per BATCH_INTERVAL_SECONDS.

    Nothing is cached: a lookup is answered by a call that starts after it, so it sees every
    earlier commit. Lookups wait for the interval only while they overlap.
    """

    def __init__(
        self, load_values: Callable[[list[KeyT]], Awaitable[Mapping[KeyT, ValueT]]]
    ) -> None:
        self._load_values = load_values
        self._next_keys: list[KeyT] = []
        self._next_batch: asyncio.Task[Mapping[KeyT, ValueT]] | None = None
        self._next_start_time = 0.0

    async def load_keys(self, keys: Iterable[KeyT]) -> Mapping[KeyT, ValueT]:
        """Return the values of the whole batch that `keys` are added to."""
        self._next_keys.extend(keys)
        self._next_batch = self._next_batch or asyncio.create_task(self._load_batch())
        # Cancelling one request must not cancel the batch of the others.
        return await asyncio.shield(self._next_batch)

    async def _load_batch(self) -> Mapping[KeyT, ValueT]:
        loop = asyncio.get_running_loop()
        await asyncio.sleep(self._next_start_time - loop.time())
        keys, self._next_keys, self._next_batch = self._next_keys, [], None
        if len(keys) > 1:
            self._next_start_time = loop.time() + BATCH_INTERVAL_SECONDS
        return await self._load_values(list(set(keys)))


def unnest_id_arrays(*parameter_names: str) -> TableValuedAlias:
    """Return a table whose columns are the UUID lists bound to, and named as, `parameter_names`."""
    arrays = (bindparam(name, type_=ARRAY(Uuid)) for name in parameter_names)
    return func.unnest(*arrays).table_valued(*parameter_names).render_derived()
