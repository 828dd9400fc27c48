from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.notification_reads.schemas import NotificationReadBatch, NotificationReadItem
from fairplanner.notification_reads.service import load_read_delta, store_reads
from fairplanner.sync.batches import BatchResponse, parse_items
from fairplanner.sync.deltas import Delta, SinceQuery

router = APIRouter(prefix="/notification-reads", tags=[ApiTag.APP])


@router.get("")
async def list_notification_reads(
    user: CurrentUser, session: ReadSession, since: SinceQuery = None
) -> Delta[NotificationReadItem]:
    return await load_read_delta(session, user.id, since)


@router.put("")
async def put_notification_reads(
    body: NotificationReadBatch, user: LockedUser, session: WriteSession
) -> BatchResponse[NotificationReadItem]:
    """Mark notifications as read. A result's `id` is the notification's."""
    items = parse_items(body.items, NotificationReadItem, "notificationId")
    return await store_reads(session, user.id, items)
