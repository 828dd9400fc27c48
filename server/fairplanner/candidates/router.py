"""Lookup of a seeker by profile code."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairplanner.api_docs.tags import ApiTag
from fairplanner.assessments.schemas import ProfileCode, ProfileCodeList, SeekerPublic
from fairplanner.assessments.seekers import find_deletion_times, look_up_seeker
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


@router.post("/seekers/deleted")
async def list_deleted_seekers(
    body: ProfileCodeList, _user: CurrentUser, session: ReadSession
) -> ProfileCodeList:
    """Return those of `profileCodes` whose account is deleted.

    A former member gets no more deltas, and asks this to erase the details on their phone.
    """
    deletion_times = await find_deletion_times(session, body.profile_codes)
    return ProfileCodeList(
        profile_codes=[code for code in body.profile_codes if code in deletion_times]
    )
