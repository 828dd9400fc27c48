import asyncio
import time
from collections.abc import Collection
from typing import Generic, TypeVar
from uuid import UUID

from fairplanner.auth.tokens import TokenClaims
from fairplanner.change_feed.fair_states import FairState
from fairplanner.change_feed.user_states import UserState

KeyT = TypeVar("KeyT")

WAKE_INTERVAL_SECONDS = 0.02
# An event and the request that it causes take a worker about a millisecond.
WAKES_PER_IDLE_SECOND = 1000


class Subscription:
    """One event stream. It holds only the latest states, so a slow client skips some."""

    def __init__(self, claims: TokenClaims, fair_id: UUID | None) -> None:
        self.claims = claims
        self.user_id = claims.user_id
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


async def _measure_idle_seconds(duration_seconds: float) -> float:
    """Sleep for `duration_seconds`, and return the part of it in which this thread used no CPU."""
    start_cpu_seconds = time.thread_time()
    await asyncio.sleep(duration_seconds)
    return max(0, duration_seconds - (time.thread_time() - start_cpu_seconds))


class WakeQueue:
    """Wakes subscriptions in proportion to the worker's idle time.

    Each phone answers its event with a request, and thousands at once would delay sign-ins.
    """

    def __init__(self) -> None:
        self._queue: asyncio.Queue[Subscription] = asyncio.Queue()
        self._queued_subscriptions: set[Subscription] = set()

    def add_subscription(self, subscription: Subscription) -> None:
        if subscription not in self._queued_subscriptions:
            self._queued_subscriptions.add(subscription)
            self._queue.put_nowait(subscription)

    async def wake_subscriptions(self) -> None:
        """Run until cancelled."""
        while True:
            idle_seconds = await _measure_idle_seconds(WAKE_INTERVAL_SECONDS)
            for _ in range(1 + int(idle_seconds * WAKES_PER_IDLE_SECOND)):
                subscription = await self._queue.get()
                self._queued_subscriptions.remove(subscription)
                subscription.wake()


class ScopeIndex(Generic[KeyT]):
    """Finds the fairs or users that depend on a scope."""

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
