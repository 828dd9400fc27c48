import asyncio
from collections.abc import Collection
from typing import Generic, TypeVar
from uuid import UUID

from fairplanner.change_feed.fair_states import FairState
from fairplanner.change_feed.user_states import UserState

KeyT = TypeVar("KeyT")


class Subscription:
    """One event stream. It holds only the latest states, so a slow client skips some."""

    def __init__(self, user_id: UUID, fair_id: UUID | None) -> None:
        self.user_id = user_id
        self.fair_id = fair_id
        self.fair_state: FairState | None = None
        self.user_state: UserState | None = None
        self._returned_states: tuple[FairState, UserState] | None = None
        self._is_closed = False
        self._is_awake = asyncio.Event()

    def wake(self) -> None:
        self._is_awake.set()

    def close(self) -> None:
        self._is_closed = True
        self.wake()

    async def wait_for_states(self) -> tuple[FairState, UserState] | None:
        """Return the states at the first `wake` after one has changed, or None once closed."""
        while True:
            await self._is_awake.wait()
            self._is_awake.clear()
            if self._is_closed:
                return None
            if self.fair_state and self.user_state:
                states = (self.fair_state, self.user_state)
                if states != self._returned_states:
                    self._returned_states = states
                    return states


class ScopeIndex(Generic[KeyT]):
    """Finds the fairs or users whose state depends on a scope."""

    def __init__(self) -> None:
        self._scope_ids_by_key: dict[KeyT, set[UUID]] = {}
        self._keys_by_scope_id: dict[UUID, set[KeyT]] = {}

    def get_keys(self, scope_id: UUID) -> set[KeyT]:
        return self._keys_by_scope_id.get(scope_id, set())

    def get_scope_ids(self, key: KeyT) -> set[UUID]:
        return self._scope_ids_by_key.get(key, set())

    def set_scope_ids(self, key: KeyT, scope_ids: Collection[UUID]) -> None:
        self.remove_key(key)
        self._scope_ids_by_key[key] = set(scope_ids)
        for scope_id in scope_ids:
            self._keys_by_scope_id.setdefault(scope_id, set()).add(key)

    def remove_key(self, key: KeyT) -> None:
        for scope_id in self._scope_ids_by_key.pop(key, ()):
            self._keys_by_scope_id[scope_id].remove(key)
            if not self._keys_by_scope_id[scope_id]:
                del self._keys_by_scope_id[scope_id]
