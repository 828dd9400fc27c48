from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairplanner.api_docs.tags import ApiTag
from fairplanner.assessments.schemas import (
    AssessmentSyncRequest,
    AssessmentSyncResponse,
    ProfileCode,
    SeekerPublic,
)
from fairplanner.assessments.seekers import look_up_seeker
from fairplanner.assessments.sync import push_and_pull
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.http.rate_limits import RateLimiterDep
from fairplanner.memberships.access_window import require_access_window

router = APIRouter(tags=[ApiTag.APP])


@router.get("/seekers/{profile_code}")
async def get_seeker(
    profile_code: ProfileCode,
    user: CurrentUser,
    session: ReadSession,
    limiter: RateLimiterDep,
    fair_id: Annotated[UUID | None, Query(alias="fairId")] = None,
) -> SeekerPublic:
    """Return the seeker who showed `profile_code`.

    The caller needs a membership within its access window: at `fairId`, or else at any fair.
    """
    await require_access_window(session, user.id, fair_id)
    return await look_up_seeker(session, limiter, user, profile_code)


@router.post("/assessments/sync")
async def sync_assessments(
    body: AssessmentSyncRequest, user: LockedUser, session: WriteSession, limiter: RateLimiterDep
) -> AssessmentSyncResponse:
    """Store the caller's assessments, and return the delta of their exhibitor at `fairId`."""
    return await push_and_pull(session, limiter, user, body)
