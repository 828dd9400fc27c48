from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import OptionalUser, require_admin
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.feedback.schemas import (
    FeedbackCreate,
    FeedbackPublic,
    FeedbackReceipt,
    FeedbackUpdate,
)
from fairplanner.feedback.service import add_feedback, find_feedback, mark_feedback
from fairplanner.http.rate_limits import ClientIp, RateLimit, RateLimiterDep

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.RESULTS], dependencies=[Depends(require_admin)]
)


# The empty security requirement marks the token as optional.
@router.post("/feedback", status_code=HTTPStatus.CREATED, openapi_extra={"security": [{}]})
async def create_feedback(
    body: FeedbackCreate,
    user: OptionalUser,
    session: WriteSession,
    settings: SettingsDep,
    limiter: RateLimiterDep,
    client_ip: ClientIp,
) -> FeedbackReceipt:
    """Send the organizer a problem, question or suggestion. The token is optional."""
    limit = RateLimit("messages from this network", settings.feedback_per_ip_per_hour)
    await limiter.count_attempt(limit, client_ip)
    return FeedbackReceipt.model_validate(await add_feedback(session, settings, user, body))


@admin_router.get("/feedback")
async def list_feedback(session: ReadSession) -> list[FeedbackPublic]:
    """Read the Contact Us messages and the bounce notices, newest first."""
    return [FeedbackPublic.model_validate(feedback) for feedback in await find_feedback(session)]


@admin_router.patch("/feedback/{feedback_id}")
async def update_feedback(
    feedback_id: UUID, body: FeedbackUpdate, session: WriteSession
) -> FeedbackPublic:
    """Mark a message as handled, or reopen it."""
    feedback = await mark_feedback(session, feedback_id, is_handled=body.is_handled)
    return FeedbackPublic.model_validate(feedback)
