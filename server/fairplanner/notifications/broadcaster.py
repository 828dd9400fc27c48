"""Fans a fair's feed out to a worker's event streams, with one read for all of them."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.core.database import Database
from fairplanner.notifications.feed import NotificationFeed, load_feed

logger = logging.getLogger(__name__)

RETRY_SECONDS = 1


class Subscription:
    """Holds only the latest feed, so a slow client skips states instead of buffering them."""

    def __init__(self) -> None:
        self._feed: NotificationFeed | None = None
        self._has_changed = asyncio.Event()

    def publish_feed(self, feed: NotificationFeed | None) -> None:
        if feed is None or feed != self._feed:
            self._feed = feed
            self._has_changed.set()

    async def wait_for_feed(self) -> NotificationFeed | None:
        """Return the next changed feed, or None if the fair is no longer published."""
        await self._has_changed.wait()
        self._has_changed.clear()
        return self._feed


class FeedBroadcaster:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._stale_fair_ids: set[UUID] = set()
        self._has_stale_fairs = asyncio.Event()

    @contextmanager
    def subscribe(self, fair_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions.setdefault(fair_id, set())
        subscriptions.add(subscription)
        self.mark_stale(fair_id)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[fair_id]

    def mark_stale(self, fair_id: UUID) -> None:
        if fair_id in self._subscriptions:
            self._stale_fair_ids.add(fair_id)
            self._has_stale_fairs.set()

    def mark_all_stale(self) -> None:
        for fair_id in self._subscriptions:
            self.mark_stale(fair_id)

    async def refresh_stale_feeds(self) -> None:
        """Run until cancelled. Changes that arrive during a read are combined into the next."""
        while True:
            await self._has_stale_fairs.wait()
            self._has_stale_fairs.clear()
            fair_ids, self._stale_fair_ids = self._stale_fair_ids, set()
            try:
                for fair_id in fair_ids:
                    await self._refresh_feed(fair_id)
            except Exception:
                logger.exception("Reading a feed failed; retrying in %d s", RETRY_SECONDS)
                await asyncio.sleep(RETRY_SECONDS)
                self.mark_all_stale()

    async def _refresh_feed(self, fair_id: UUID) -> None:
        # A stream that opens during the read waits for the next one, because this one can be
        # older than its client's cursor.
        subscriptions = list(self._subscriptions.get(fair_id, ()))
        async with self._database.create_read_session() as session:
            try:
                feed = await load_feed(session, fair_id)
            except FairNotFoundError:
                feed = None
        for subscription in subscriptions:
            subscription.publish_feed(feed)
