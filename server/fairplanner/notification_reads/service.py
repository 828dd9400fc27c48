from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import NotFoundError
from fairplanner.notification_reads.models import NotificationRead
from fairplanner.notification_reads.schemas import NotificationReadItem
from fairplanner.notifications.models import Notification
from fairplanner.sync.batches import BatchResponse, BatchResult, InvalidItem
from fairplanner.sync.deltas import Delta, read_delta_range
from fairplanner.sync.revisions import increment_revision


async def load_read_delta(
    session: AsyncSession, user_id: UUID, since: str | None
) -> Delta[NotificationReadItem]:
    delta_range = await read_delta_range(session, user_id, since)
    rows = await session.exec(
        select(NotificationRead).where(
            NotificationRead.user_id == user_id,
            delta_range.filter_revision(NotificationRead.revision),
        )
    )
    return delta_range.build_delta(NotificationReadItem.model_validate(row) for row in rows)


def _build_result(
    item: NotificationReadItem | InvalidItem, known_ids: set[UUID]
) -> BatchResult[NotificationReadItem]:
    if isinstance(item, InvalidItem):
        return BatchResult.reject(item.id, item.error)
    if item.notification_id not in known_ids:
        error = NotFoundError("notification_not_found", "This notification does not exist.")
        return BatchResult.reject(item.notification_id, error)
    return BatchResult.accept(item.notification_id, item)


async def store_reads(
    session: AsyncSession, user_id: UUID, items: Sequence[NotificationReadItem | InvalidItem]
) -> BatchResponse[NotificationReadItem]:
    item_ids = [item.notification_id for item in items if not isinstance(item, InvalidItem)]
    known_ids = set(
        await session.exec(select(Notification.id).where(col(Notification.id).in_(item_ids)))
    )
    if known_ids:
        revision = await increment_revision(session, user_id)
        rows = [
            {"user_id": user_id, "notification_id": notification_id, "revision": revision}
            for notification_id in known_ids
        ]
        await session.exec(insert(NotificationRead).values(rows).on_conflict_do_nothing())
    return BatchResponse(results=[_build_result(item, known_ids) for item in items])
