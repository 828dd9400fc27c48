"""A fair's sent notifications, read once and then turned into any client's delta."""

from dataclasses import dataclass, field
from uuid import UUID, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.service import get_published_fair
from fairplanner.notifications.models import Notification
from fairplanner.notifications.schemas import NotificationDelta, NotificationPublic
from fairplanner.sync.deltas import DeltaRange
from fairplanner.sync.revisions import Cursor, read_cursor


def get_notification_scope_id(fair_id: UUID) -> UUID:
    """Notifications have their own scope, so that one does not make every phone sync the fair."""
    return uuid5(fair_id, "notifications")


@dataclass(frozen=True)
class NotificationFeed:
    """Two feeds are equal when their cursors are."""

    cursor: Cursor
    fair_cursor: Cursor
    notifications: list[Notification] = field(compare=False)
    _json_by_revision: dict[int | None, str] = field(default_factory=dict, compare=False)

    def serialize_delta(self, since: str | None) -> str:
        """Return a NotificationDelta as JSON. Streams with the same `since` share the work."""
        since_revision = self.cursor.resolve_since(since)
        if since_revision not in self._json_by_revision:
            delta = self.build_delta(since_revision)
            self._json_by_revision[since_revision] = delta.model_dump_json()
        return self._json_by_revision[since_revision]

    def build_delta(self, since_revision: int | None) -> NotificationDelta:
        rows = [row for row in self.notifications if row.revision > (since_revision or 0)]
        delta = DeltaRange(self.cursor, since_revision).build_delta(
            (NotificationPublic.model_validate(row) for row in rows if not row.is_deleted),
            (row.id for row in rows if row.is_deleted),
        )
        return NotificationDelta(**dict(delta), fair_revision=self.fair_cursor.encode())


async def load_feed(session: AsyncSession, fair_id: UUID) -> NotificationFeed:
    """Raises FairNotFoundError unless the fair is published."""
    await get_published_fair(session, fair_id)
    cursor = await read_cursor(session, get_notification_scope_id(fair_id))
    result = await session.exec(
        select(Notification)
        .where(Notification.fair_id == fair_id, col(Notification.sent_at).is_not(None))
        .order_by(col(Notification.sent_at))
    )
    # Read last, so that it covers every change that a notification announces.
    fair_cursor = await read_cursor(session, fair_id)
    return NotificationFeed(cursor, fair_cursor, list(result))
