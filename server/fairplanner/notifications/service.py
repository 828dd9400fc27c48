"""Scheduling and sending notifications."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.catalog.service import get_fair
from fairplanner.catalog.versions import get_notification_scope_id
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, NotFoundError, build_field_error
from fairplanner.core.local_time import resolve_local_time
from fairplanner.core.safe_writes import check_previous_values, insert_if_absent
from fairplanner.notifications.models import Notification, TargetType
from fairplanner.notifications.schemas import (
    NotificationCreate,
    NotificationDetail,
    NotificationUpdate,
)
from fairplanner.sync.models import FairContent
from fairplanner.sync.revisions import increment_revision
from fairplanner.tips.models import TipArticle

# An earlier `sendAt` is more likely a mistyped date than a wish to send now.
MAX_SEND_AT_AGE = timedelta(hours=1)

_TARGET_TABLES: dict[TargetType, type[FairContent]] = {
    TargetType.EXHIBITOR: Exhibitor,
    TargetType.TIP: TipArticle,
}


class NotificationNotFoundError(NotFoundError):
    def __init__(self) -> None:
        detail = "This notification does not exist. It may have been deleted."
        super().__init__("notification_not_found", detail)


def _check_send_time(send_at: datetime) -> None:
    if send_at < get_current_time() - MAX_SEND_AT_AGE:
        raise build_field_error("sendAt", "This time is more than an hour in the past.")


async def _check_target(session: AsyncSession, notification: Notification) -> None:
    target_type, target_id = notification.target_type, notification.target_id
    if target_type == TargetType.NONE:
        if target_id is None:
            return
        detail = "targetId needs a targetType of exhibitor or tip."
    else:
        target = await session.get(_TARGET_TABLES[target_type], target_id) if target_id else None
        if target and not target.is_deleted and target.fair_id == notification.fair_id:
            return
        detail = f"Choose one of this fair's current {target_type}s."
    raise build_field_error("targetId", detail)


async def _publish_change(session: AsyncSession, notification: Notification) -> None:
    scope_id = get_notification_scope_id(notification.fair_id)
    notification.revision = await increment_revision(session, scope_id)


async def _send_if_due(session: AsyncSession, notification: Notification) -> None:
    now = get_current_time()
    if notification.send_at <= now:
        notification.sent_at = now
        await _publish_change(session, notification)


async def _lock_notification(session: AsyncSession, notification_id: UUID) -> Notification:
    """Return the notification, deleted or not."""
    notification = await session.get(Notification, notification_id, with_for_update=True)
    if notification is None:
        raise NotificationNotFoundError
    return notification


async def add_notification(
    session: AsyncSession, fair: Fair, values: NotificationCreate
) -> Notification:
    notification = Notification(
        **values.model_dump(by_alias=False, exclude={"send_at"}),
        fair_id=fair.id,
        send_at=resolve_local_time(values.send_at or get_current_time(), fair.time_zone, "sendAt"),
    )
    if not await insert_if_absent(session, notification):
        stored_notification = await _lock_notification(session, values.id)
        if stored_notification.fair_id != fair.id:
            raise ConflictError("id_taken", "This id belongs to a notification of another fair.")
        return stored_notification
    _check_send_time(notification.send_at)
    await _check_target(session, notification)
    await _send_if_due(session, notification)
    return notification


async def find_notifications(session: AsyncSession, fair_id: UUID) -> Sequence[Notification]:
    result = await session.exec(
        select(Notification)
        .where(Notification.fair_id == fair_id, ~col(Notification.is_deleted))
        .order_by(col(Notification.send_at))
    )
    return result.all()


async def find_sent_notifications(session: AsyncSession, fair_id: UUID) -> list[Notification]:
    """Return them oldest first, deleted ones included."""
    result = await session.exec(
        select(Notification)
        .where(Notification.fair_id == fair_id, col(Notification.sent_at).is_not(None))
        .order_by(col(Notification.sent_at))
    )
    return list(result)


async def lock_scheduled_notifications(
    session: AsyncSession, fair_id: UUID
) -> Sequence[Notification]:
    result = await session.exec(
        select(Notification)
        .where(Notification.fair_id == fair_id, ~col(Notification.is_deleted))
        .where(col(Notification.sent_at).is_(None))
        .order_by(col(Notification.send_at))
        .with_for_update()
    )
    return result.all()


def _apply_changes(notification: Notification, changes: NotificationUpdate, time_zone: str) -> None:
    if changes.target_type:
        notification.target_id = None
    notification.sqlmodel_update(
        changes.model_dump(by_alias=False, exclude_none=True, exclude={"send_at"})
    )
    if changes.sends_now:
        if not notification.sent_at:
            notification.send_at = get_current_time()
    elif changes.send_at:
        notification.send_at = resolve_local_time(changes.send_at, time_zone, "sendAt")


async def edit_notification(
    session: AsyncSession, notification_id: UUID, changes: NotificationUpdate
) -> Notification:
    notification = await _lock_notification(session, notification_id)
    if notification.is_deleted:
        raise NotificationNotFoundError
    fair = await get_fair(session, notification.fair_id)
    before = NotificationDetail.model_validate(notification)
    _apply_changes(notification, changes, fair.time_zone)
    after = NotificationDetail.model_validate(notification)
    if after == before:
        return notification
    if notification.sent_at:
        detail = "This notification has been sent. Delete it and send a new one."
        raise ConflictError("notification_sent", detail)
    check_previous_values(changes.previous_values, before, after)
    _check_send_time(notification.send_at)
    await _check_target(session, notification)
    await _send_if_due(session, notification)
    return notification


async def remove_notification(session: AsyncSession, notification_id: UUID) -> None:
    notification = await _lock_notification(session, notification_id)
    if notification.sent_at and not notification.is_deleted:
        await _publish_change(session, notification)
    notification.is_deleted = True


async def _claim_due_notification(session: AsyncSession) -> Notification | None:
    result = await session.exec(
        select(Notification)
        .where(col(Notification.sent_at).is_(None), ~col(Notification.is_deleted))
        .where(Notification.send_at <= get_current_time())
        .order_by(col(Notification.send_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return result.first()


async def send_due_notifications(session: AsyncSession) -> None:
    """Send each due notification once, however many workers run this at the same time."""
    while notification := await _claim_due_notification(session):
        await _send_if_due(session, notification)
        await session.commit()
