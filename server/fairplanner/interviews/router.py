from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.http.rate_limits import RateLimiterDep
from fairplanner.interviews.schemas import InterviewBatch, InterviewDelta, InterviewPublic
from fairplanner.interviews.service import read_interview_delta, write_interviews
from fairplanner.sync.batches import BatchResponse
from fairplanner.sync.deltas import SinceQuery

router = APIRouter(prefix="/interviews", tags=[ApiTag.APP])


@router.put("")
async def put_interviews(
    body: InterviewBatch,
    user: LockedUser,
    session: WriteSession,
    limiter: RateLimiterDep,
) -> BatchResponse[InterviewPublic]:
    """Offer, move, cancel or answer interviews. A clash is rejected as `slot_taken`.

    An outdated item, such as an answer to a time that has since moved, changes nothing; its result
    has the stored interview.
    """
    return BatchResponse(results=await write_interviews(session, limiter, user, body.items))


@router.get("")
async def list_interviews(
    user: CurrentUser,
    session: ReadSession,
    fair_id: Annotated[UUID | None, Query(alias="fairId")] = None,
    since: SinceQuery = None,
) -> InterviewDelta:
    """A recruiter's exhibitor's interviews at `fairId`, or a seeker's own at that or every fair."""
    return await read_interview_delta(session, user, fair_id, since)
