"""Keeps a worker's event streams current, with one read for all that a change concerns."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

from pydantic import PostgresDsn

from fairplanner.auth.sign_ins import filter_signed_in
from fairplanner.auth.tokens import TokenClaims
from fairplanner.catalog.versions import get_notification_scope_id
from fairplanner.change_feed.fair_states import FairState, FairStateReader
from fairplanner.change_feed.subscriptions import ScopeIndex, Subscription, WakeQueue
from fairplanner.change_feed.user_states import load_user_states
from fairplanner.core.batch_loader import BATCH_INTERVAL_SECONDS
from fairplanner.core.database import Database
from fairplanner.sync.listener import RETRY_SECONDS, listen_for_changes
from fairplanner.sync.revisions import GLOBAL_SCOPE_ID

logger = logging.getLogger(__name__)

MAX_STREAMS_PER_USER = 5


def _is_only_an_edit(previous: FairState | None, current: FairState) -> bool:
    """False for a stream's first state and for a notification, which are sent at once."""
    return (
        previous is not None
        and previous != current
        and previous.version.notification_revision == current.version.notification_revision
    )


class FeedBroadcaster:
    def __init__(self, database: Database, fair_state_reader: FairStateReader) -> None:
        self.edit_queue = WakeQueue()
        self._database = database
        self._fair_state_reader = fair_state_reader
        self._subscriptions_by_fair_id: dict[UUID | None, set[Subscription]] = {}
        # Each list is in the order of opening.
        self._subscriptions_by_user_id: dict[UUID, list[Subscription]] = {}
        self._fair_scopes: ScopeIndex[UUID | None] = ScopeIndex()
        self._user_scopes: ScopeIndex[UUID] = ScopeIndex()
        # These subscriptions need a new state of their fair, and these users a new state.
        self._stale_subscriptions: set[Subscription] = set()
        self._stale_user_ids: set[UUID] = set()
        self._has_stale_states = asyncio.Event()

    @contextmanager
    def subscribe(self, claims: TokenClaims, fair_id: UUID | None) -> Iterator[Subscription]:
        """Yield a new subscription, and close the user's oldest beyond MAX_STREAMS_PER_USER."""
        user_id = claims.user_id
        subscription = Subscription(claims, fair_id)
        self._add_subscription(subscription)
        for old_subscription in self._subscriptions_by_user_id[user_id][:-MAX_STREAMS_PER_USER]:
            old_subscription.close()
        try:
            yield subscription
        finally:
            self._remove_subscription(subscription)

    def mark_stale(self, scope_id: UUID) -> None:
        """Schedule a read for the subscriptions that depend on the scope."""
        is_global = scope_id == GLOBAL_SCOPE_ID
        fair_ids = (
            self._subscriptions_by_fair_id if is_global else self._fair_scopes.get_keys(scope_id)
        )
        user_ids = (
            self._subscriptions_by_user_id if is_global else self._user_scopes.get_keys(scope_id)
        )
        for fair_id in fair_ids:
            self._stale_subscriptions |= self._subscriptions_by_fair_id[fair_id]
        self._stale_user_ids.update(user_ids)
        self._has_stale_states.set()

    async def refresh_stale_states(self) -> None:
        """Run until cancelled. Changes that arrive during a read are combined into the next."""
        while True:
            await self._has_stale_states.wait()
            self._has_stale_states.clear()
            try:
                await self._refresh_fair_states()
                await self._refresh_user_states()
                await asyncio.sleep(BATCH_INTERVAL_SECONDS)
            except Exception:
                logger.exception("Reading the feed failed; retrying in %d s", RETRY_SECONDS)
                await asyncio.sleep(RETRY_SECONDS)
                self.mark_stale(GLOBAL_SCOPE_ID)

    def _add_subscription(self, subscription: Subscription) -> None:
        user_id, fair_id = subscription.user_id, subscription.fair_id
        self._subscriptions_by_fair_id.setdefault(fair_id, set()).add(subscription)
        self._subscriptions_by_user_id.setdefault(user_id, []).append(subscription)
        if fair_id:
            self._fair_scopes.set_scope_ids(fair_id, [fair_id, get_notification_scope_id(fair_id)])
        self._user_scopes.set_scope_ids(user_id, [user_id])
        self._stale_subscriptions.add(subscription)
        self._stale_user_ids.add(user_id)
        self._has_stale_states.set()

    def _remove_subscription(self, subscription: Subscription) -> None:
        user_id, fair_id = subscription.user_id, subscription.fair_id
        self._subscriptions_by_fair_id[fair_id].remove(subscription)
        if not self._subscriptions_by_fair_id[fair_id]:
            del self._subscriptions_by_fair_id[fair_id]
            self._fair_scopes.remove_key(fair_id)
        self._subscriptions_by_user_id[user_id].remove(subscription)
        if not self._subscriptions_by_user_id[user_id]:
            del self._subscriptions_by_user_id[user_id]
            self._user_scopes.remove_key(user_id)

    async def _refresh_fair_states(self) -> None:
        subscriptions, self._stale_subscriptions = self._stale_subscriptions, set()
        states = {
            fair_id: await self._fair_state_reader.load_state(fair_id)
            for fair_id in {subscription.fair_id for subscription in subscriptions}
        }
        for subscription in subscriptions:
            state = states[subscription.fair_id]
            if _is_only_an_edit(subscription.fair_state, state):
                self.edit_queue.add_subscription(subscription)
            elif state != subscription.fair_state:
                subscription.wake()
            subscription.fair_state = state

    async def _refresh_user_states(self) -> None:
        user_ids, self._stale_user_ids = self._stale_user_ids, set()
        # A stream that opens during the read waits for the next one, because this one can be
        # older than what its client has polled.
        subscriptions = [
            subscription
            for user_id in user_ids
            for subscription in self._subscriptions_by_user_id.get(user_id, ())
        ]
        if not subscriptions:
            return
        states, signed_in_claims = await asyncio.gather(
            load_user_states(self._database, user_ids),
            filter_signed_in(self._database, [item.claims for item in subscriptions]),
        )
        for subscription in subscriptions:
            state = states.get(subscription.user_id)
            if state is None or subscription.claims not in signed_in_claims:
                subscription.close()
                continue
            if state != subscription.user_state:
                subscription.user_state = state
                subscription.wake()
            self._follow_scopes(subscription.user_id, state.scope_ids)

    def _follow_scopes(self, user_id: UUID, scope_ids: frozenset[UUID]) -> None:
        is_subscribed = user_id in self._subscriptions_by_user_id
        if is_subscribed and scope_ids != self._user_scopes.get_scope_ids(user_id):
            self._user_scopes.set_scope_ids(user_id, scope_ids)
            # A write to a new scope since the read has not marked this user, so read again.
            self.mark_stale(user_id)


@asynccontextmanager
async def run_broadcaster(
    database_url: PostgresDsn, broadcaster: FeedBroadcaster
) -> AsyncIterator[None]:
    """Keep `broadcaster`'s subscriptions up to date for the duration of the block."""
    tasks = [
        asyncio.create_task(listen_for_changes(database_url, broadcaster.mark_stale)),
        asyncio.create_task(broadcaster.refresh_stale_states()),
        asyncio.create_task(broadcaster.edit_queue.wake_subscriptions()),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
