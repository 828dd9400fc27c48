from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.assessments.schemas import (
    AssessmentSyncRequest,
    AssessmentSyncResponse,
)
from fairplanner.assessments.sync import push_and_pull
from fairplanner.auth.dependencies import LockedUser
from fairplanner.core.database import WriteSession
from fairplanner.http.rate_limits import RateLimiterDep

router = APIRouter(tags=[ApiTag.APP])


@router.post("/assessments/sync")
async def sync_assessments(
    body: AssessmentSyncRequest, user: LockedUser, session: WriteSession, limiter: RateLimiterDep
) -> AssessmentSyncResponse:
    """Store the caller's assessments, and return the delta of their exhibitor at `fairId`."""
    return await push_and_pull(session, limiter, user, body)
