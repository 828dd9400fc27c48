from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.notifications.schemas import (
    NotificationCreate,
    NotificationDetail,
    NotificationUpdate,
)
from fairplanner.notifications.service import (
    add_notification,
    edit_notification,
    find_notifications,
    remove_notification,
)

admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.NOTIFICATIONS], dependencies=[Depends(require_admin)]
)


@admin_router.post("/fairs/{fair_id}/notifications", status_code=HTTPStatus.CREATED)
async def create_notification(
    body: NotificationCreate, fair: FairDep, session: WriteSession
) -> NotificationDetail:
    """Send a notification now, or at `sendAt`. A tap on it can open an exhibitor or a tip."""
    return NotificationDetail.model_validate(await add_notification(session, fair, body))


@admin_router.get("/fairs/{fair_id}/notifications")
async def list_fair_notifications(fair: FairDep, session: ReadSession) -> list[NotificationDetail]:
    """List sent and scheduled notifications. A scheduled one has no `sentAt` yet."""
    notifications = await find_notifications(session, fair.id)
    return [NotificationDetail.model_validate(notification) for notification in notifications]


@admin_router.patch("/notifications/{notification_id}")
async def update_notification(
    notification_id: UUID, body: NotificationUpdate, session: WriteSession
) -> NotificationDetail:
    """Edit or reschedule a notification that has not been sent yet."""
    notification = await edit_notification(session, notification_id, body)
    return NotificationDetail.model_validate(notification)


@admin_router.delete("/notifications/{notification_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_notification(notification_id: UUID, session: WriteSession) -> None:
    """Cancel a scheduled notification, or remove a sent one from everyone's list."""
    await remove_notification(session, notification_id)
