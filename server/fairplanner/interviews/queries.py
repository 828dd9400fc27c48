from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.interviews.models import HOLDS_SLOT, Interview
from fairplanner.interviews.schemas import Interviewer, InterviewPublic
from fairplanner.memberships.models import Membership
from fairplanner.users.models import SeekerProfile, User

Condition = ColumnElement[bool] | TextClause


async def find_interviews(session: AsyncSession, *conditions: Condition) -> list[Interview]:
    """Return the current rows as copies that belong to no session."""
    result = await session.exec(
        select(Interview).where(*conditions).execution_options(populate_existing=True)
    )
    return [interview.copy_with() for interview in result]


def build_interview_public(interview: Interview, exhibitor_name: str) -> InterviewPublic:
    return InterviewPublic(
        **interview.model_dump(),
        exhibitor_name=exhibitor_name,
        is_walk_up=interview.seeker_id is None,
        updated_at=max(interview.edited_at, interview.answered_at or interview.edited_at),
    )


async def find_public_interviews(
    session: AsyncSession, *conditions: Condition
) -> list[InterviewPublic]:
    result = await session.exec(
        select(Interview, Exhibitor.name)
        .join(Exhibitor, col(Exhibitor.id) == Interview.exhibitor_id)
        .where(*conditions)
        .order_by(col(Interview.starts_at), col(Interview.id))
    )
    return [build_interview_public(interview, name) for interview, name in result]


async def find_interviewers(session: AsyncSession, exhibitor_id: UUID) -> list[Interviewer]:
    members = await session.exec(
        select(User)
        .join(Membership)
        .where(Membership.exhibitor_id == exhibitor_id)
        .order_by(col(User.display_name), col(User.email))
    )
    return [Interviewer.model_validate(member) for member in members]


_is_replaceable = col(Interview.is_private) & (Interview.exhibitor_id == bindparam("exhibitor_id"))
_SELECT_BUSY_SLOTS = (
    select(Interview.starts_at)
    .join(SeekerProfile, col(SeekerProfile.user_id) == Interview.seeker_id)
    .where(
        SeekerProfile.profile_code == bindparam("profile_code"),
        Interview.fair_id == bindparam("fair_id"),
        HOLDS_SLOT,
        ~_is_replaceable,
    )
    .order_by(col(Interview.starts_at))
)


async def find_busy_slots(
    session: AsyncSession, profile_code: str, membership: Membership
) -> list[datetime]:
    """Return the start times at which the member's exhibitor cannot book the seeker."""
    parameters = {
        "profile_code": profile_code,
        "fair_id": membership.fair_id,
        "exhibitor_id": membership.exhibitor_id,
    }
    result = await session.exec(_SELECT_BUSY_SLOTS, params=parameters)
    return list(result)
