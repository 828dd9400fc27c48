"""What a recruiter learns from a profile code."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairplanner.api_docs.tags import ApiTag
from fairplanner.assessments.schemas import ProfileCode, SeekerPublic
from fairplanner.assessments.seekers import look_up_seeker
from fairplanner.auth.dependencies import CurrentUser
from fairplanner.core.database import ReadSession
from fairplanner.http.rate_limits import RateLimiterDep
from fairplanner.interviews.queries import find_busy_slots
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
    membership = await require_access_window(session, user.id, fair_id)
    seeker = await look_up_seeker(session, limiter, user, profile_code)
    if fair_id is not None:
        seeker.busy_slots = await find_busy_slots(session, profile_code, membership)
    return seeker
