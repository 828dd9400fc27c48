from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import SignedInClaims
from fairplanner.auth.sign_ins import AccountDeletedError
from fairplanner.auth.tokens import TokenClaims
from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.change_feed.broadcaster import FeedBroadcaster
from fairplanner.change_feed.deltas import NotificationDelta, build_delta
from fairplanner.change_feed.fair_states import FairStateReader
from fairplanner.change_feed.user_states import load_user_states
from fairplanner.core.database import get_database
from fairplanner.core.schemas import ErrorResponse
from fairplanner.sync.deltas import SinceQuery

EVENT_STREAM_TYPE = "text/event-stream"
# Closes the stream of a client that has stopped reading.
SEND_TIMEOUT_SECONDS = 30
# Below the 60 s after which most proxies close a silent connection.
PING_INTERVAL_SECONDS = 45

router = APIRouter(tags=[ApiTag.APP])


async def _generate_events(
    broadcaster: FeedBroadcaster, claims: TokenClaims, fair_id: UUID | None, since: str | None
) -> AsyncIterator[ServerSentEvent]:
    try:
        with broadcaster.subscribe(claims, fair_id) as subscription:
            while (states := await subscription.wait_for_states()) and not claims.is_expired:
                delta = build_delta(*states, since)
                yield ServerSentEvent(delta.model_dump_json(), event="delta")
                since = delta.cursor
    except FairNotFoundError as error:
        body = ErrorResponse.model_validate(error)
        yield ServerSentEvent(body.model_dump_json(), event=body.error_code)


@router.get("/notifications", response_model=NotificationDelta)
async def list_notifications(
    request: Request,
    claims: SignedInClaims,
    fair_id: Annotated[UUID | None, Query(alias="fairId")] = None,
    since: SinceQuery = None,
) -> NotificationDelta | Response:
    """Return the delta of the fair's sent notifications, and the revision of every resource.

    With `Accept: text/event-stream`, the same JSON is streamed as a `delta` event on connect and
    after every change. If the fair is unpublished, the stream ends with a `fair_not_found` event.
    It also ends with its token or its account, or when the user opens five newer streams.
    """
    reader: FairStateReader = request.app.state.fair_state_reader
    fair_state = await reader.load_state(fair_id)
    if fair_id and not fair_state.version.is_published:
        raise FairNotFoundError
    if EVENT_STREAM_TYPE in request.headers.get("Accept", ""):
        events = _generate_events(request.app.state.feed_broadcaster, claims, fair_id, since)
        return EventSourceResponse(
            events, ping=PING_INTERVAL_SECONDS, send_timeout=SEND_TIMEOUT_SECONDS
        )
    user_states = await load_user_states(await get_database(request), [claims.user_id])
    if claims.user_id not in user_states:
        raise AccountDeletedError
    return build_delta(fair_state, user_states[claims.user_id], since)
