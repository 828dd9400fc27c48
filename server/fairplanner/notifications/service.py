"""Scheduling and sending notifications."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, InvalidInputError, NotFoundError
from fairplanner.notifications.models import Notification, TargetType, get_notification_scope_id
from fairplanner.notifications.schemas import NotificationCreate, NotificationUpdate
from fairplanner.sync.models import FairContent
from fairplanner.sync.revisions import increment_revision
from fairplanner.tips.models import TipArticle

_TARGET_TABLES: dict[TargetType, type[FairContent]] = {
    TargetType.EXHIBITOR: Exhibitor,
    TargetType.TIP: TipArticle,
}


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
        detail = f"targetId must be the id of one of this fair's {target_type}s."
    raise InvalidInputError("validation_failed", detail, {"targetId": detail})


async def _publish_change(session: AsyncSession, notification: Notification) -> None:
    scope_id = get_notification_scope_id(notification.fair_id)
    notification.revision = await increment_revision(session, scope_id)


async def _send_if_due(session: AsyncSession, notification: Notification) -> None:
    now = get_current_time()
    if notification.send_at <= now:
        notification.sent_at = now
        await _publish_change(session, notification)


async def add_notification(
    session: AsyncSession, fair_id: UUID, values: NotificationCreate
) -> Notification:
    notification = Notification(
        **values.model_dump(by_alias=False, exclude={"send_at"}),
        fair_id=fair_id,
        send_at=values.send_at or get_current_time(),
    )
    await _check_target(session, notification)
    await _send_if_due(session, notification)
    session.add(notification)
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


async def _lock_notification(session: AsyncSession, notification_id: UUID) -> Notification:
    notification = await session.get(Notification, notification_id, with_for_update=True)
    if notification is None or notification.is_deleted:
        raise NotFoundError("notification_not_found", "This notification does not exist.")
    return notification


async def edit_notification(
    session: AsyncSession, notification_id: UUID, changes: NotificationUpdate
) -> Notification:
    notification = await _lock_notification(session, notification_id)
    if notification.sent_at:
        detail = "This notification has been sent. Delete it and send a new one."
        raise ConflictError("notification_sent", detail)
    if changes.target_type:
        notification.target_id = None
    notification.sqlmodel_update(changes.model_dump(by_alias=False, exclude_none=True))
    await _check_target(session, notification)
    await _send_if_due(session, notification)
    return notification


async def remove_notification(session: AsyncSession, notification_id: UUID) -> None:
    notification = await _lock_notification(session, notification_id)
    notification.is_deleted = True
    if notification.sent_at:
        await _publish_change(session, notification)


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
