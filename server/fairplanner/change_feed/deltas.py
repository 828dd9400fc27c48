from functools import lru_cache
from uuid import UUID, uuid5

from pydantic import Field

from fairplanner.catalog.audience import AUDIENCES_BY_ROLE
from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.catalog.versions import get_notification_scope_id
from fairplanner.change_feed.fair_states import FairState
from fairplanner.change_feed.user_states import UserState
from fairplanner.notifications.schemas import NotificationPublic
from fairplanner.sync.deltas import Delta
from fairplanner.sync.revisions import Cursor
from fairplanner.users.models import UserRole


class NotificationDelta(Delta[NotificationPublic]):
    fair_revision: str = Field(
        description="The current `cursor` of the fair's content. Empty without a `fairId`."
    )
    epoch: str = Field(description="Changes when the database is restored from a backup.")
    revisions: dict[str, int] = Field(
        description="Pull a resource when its value differs from the one at the last pull. A key "
        "is a resource's name, followed by `:<id>` in a fair's or an exhibitor's scope. The "
        "user's own resources are absent until they have a row."
    )


@lru_cache
def _get_cursor_scope_id(fair_id: UUID, role: UserRole) -> UUID:
    """A cursor is valid for one role, so a user whose role changes gets a snapshot."""
    return uuid5(get_notification_scope_id(fair_id), role)


def build_delta(fair: FairState, user: UserState, since: str | None) -> NotificationDelta:
    """Raises FairNotFoundError if the state is of a fair that is not published."""
    version = fair.version
    delta = NotificationDelta(
        items=[],
        deleted_ids=[],
        cursor="",
        is_snapshot=False,
        fair_revision="",
        epoch=version.epoch.hex,
        revisions=fair.revisions | user.revisions,
    )
    if version.fair_id is None:
        return delta
    if not version.is_published:
        raise FairNotFoundError

    scope_id = _get_cursor_scope_id(version.fair_id, user.role)
    cursor = Cursor(version.epoch, scope_id, version.notification_revision)
    since_revision = cursor.resolve_since(since)
    delta.cursor = cursor.encode()
    delta.is_snapshot = since_revision is None
    delta.fair_revision = Cursor(version.epoch, version.fair_id, version.content_revision).encode()
    if since_revision != cursor.revision:
        rows = [
            row
            for row in fair.notifications
            if row.revision > (since_revision or 0) and row.audience in AUDIENCES_BY_ROLE[user.role]
        ]
        delta.items = [NotificationPublic.model_validate(row) for row in rows if not row.is_deleted]
        delta.deleted_ids = [row.id for row in rows if row.is_deleted and not delta.is_snapshot]
    return delta
