from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import TokenClaimsDep, require_admin
from fairplanner.catalog.content_deltas import read_fair_cursor
from fairplanner.catalog.dependencies import FairDep
from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.core.database import Database, DatabaseDep, ReadSession, WriteSession
from fairplanner.core.schemas import ErrorResponse
from fairplanner.notifications.broadcaster import FeedBroadcaster
from fairplanner.notifications.feed import get_notification_scope_id, load_feed
from fairplanner.notifications.schemas import (
    NotificationCreate,
    NotificationDelta,
    NotificationDetail,
    NotificationUpdate,
)
from fairplanner.notifications.service import (
    add_notification,
    edit_notification,
    find_notifications,
    remove_notification,
)
from fairplanner.sync.deltas import SinceQuery
from fairplanner.sync.response_cache import ResponseCache
from fairplanner.sync.revisions import Cursor, read_cursor

EVENT_STREAM_TYPE = "text/event-stream"
# Closes the stream of a client that has stopped reading.
SEND_TIMEOUT_SECONDS = 30

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.NOTIFICATIONS], dependencies=[Depends(require_admin)]
)


async def _generate_events(
    broadcaster: FeedBroadcaster, fair_id: UUID, since: str | None
) -> AsyncIterator[ServerSentEvent]:
    with broadcaster.subscribe(fair_id) as subscription:
        while feed := await subscription.wait_for_feed():
            yield ServerSentEvent(feed.serialize_delta(since), event="delta")
            since = feed.cursor.encode()
    error = ErrorResponse.model_validate(FairNotFoundError())
    yield ServerSentEvent(error.model_dump_json(), event=error.error_code)


async def _get_poll_response(
    request: Request, database: Database, fair_cursor: Cursor, since: str | None
) -> Response:
    """Every open app polls, and most polls have the same answer, so it is cached."""
    fair_id = fair_cursor.scope_id
    async with database.create_read_session() as session:
        cursor = await read_cursor(session, get_notification_scope_id(fair_id))
    since_revision = cursor.resolve_since(since)

    async def load_delta() -> NotificationDelta:
        async with database.create_read_session() as session:
            return (await load_feed(session, fair_id)).build_delta(since_revision)

    cache: ResponseCache = request.app.state.response_cache
    return await cache.get_response(request, (cursor, fair_cursor, since_revision), load_delta)


@router.get("/notifications", response_model=NotificationDelta)
async def list_notifications(
    request: Request,
    claims: TokenClaimsDep,
    database: DatabaseDep,
    fair_id: Annotated[UUID, Query(alias="fairId")],
    since: SinceQuery = None,
) -> Response:
    """Return the delta of the fair's sent notifications.

    With `Accept: text/event-stream`, the same JSON is streamed as a `delta` event on connect and
    after every change to the notifications or the fair. If the fair is unpublished, the stream
    ends with a `fair_not_found` event.
    """
    fair_cursor = await read_fair_cursor(database, claims, fair_id)
    if EVENT_STREAM_TYPE in request.headers.get("Accept", ""):
        events = _generate_events(request.app.state.feed_broadcaster, fair_id, since)
        return EventSourceResponse(events, send_timeout=SEND_TIMEOUT_SECONDS)
    return await _get_poll_response(request, database, fair_cursor, since)


@admin_router.post("/fairs/{fair_id}/notifications", status_code=HTTPStatus.CREATED)
async def create_notification(
    body: NotificationCreate, fair: FairDep, session: WriteSession
) -> NotificationDetail:
    """Send a notification now, or at `sendAt`. A tap on it can open an exhibitor or a tip."""
    return NotificationDetail.model_validate(await add_notification(session, fair.id, body))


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
