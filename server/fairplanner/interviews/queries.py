from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fairplanner.catalog.models import Exhibitor
from fairplanner.interviews.models import HOLDS_SLOT, Interview
from fairplanner.interviews.schemas import Interviewer, InterviewPublic
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import MembershipRequiredError
from fairplanner.sync.deltas import DeltaRange
from fairplanner.sync.models import DatabaseEpoch
from fairplanner.sync.revisions import Cursor, select_scope_revision
from fairplanner.users.models import SeekerProfile, User

Condition = ColumnElement[bool] | TextClause

_SELECT_WITH_EXHIBITOR_NAME = (
    select(Interview, Exhibitor.name)
    .join(Exhibitor, col(Exhibitor.id) == Interview.exhibitor_id)
    .order_by(col(Interview.starts_at), col(Interview.id))
)
_SELECT_EXHIBITOR_CHANGES = _SELECT_WITH_EXHIBITOR_NAME.where(
    Interview.exhibitor_id == bindparam("scope_id"),
    ~col(Interview.is_private),
    col(Interview.exhibitor_revision) >= bindparam("min_revision"),
)
_SELECT_SEEKER_CHANGES = _SELECT_WITH_EXHIBITOR_NAME.where(
    Interview.seeker_id == bindparam("scope_id"),
    col(Interview.seeker_revision) >= bindparam("min_revision"),
)
_own_exhibitor_id = (
    select(Membership.exhibitor_id)
    .where(Membership.user_id == bindparam("user_id"), Membership.fair_id == bindparam("fair_id"))
    .correlate(None)
    .scalar_subquery()
)
_SELECT_CURSOR_AND_MEMBERS = (
    select(
        select(DatabaseEpoch.epoch).scalar_subquery(),
        Membership.exhibitor_id,
        select_scope_revision(col(Membership.exhibitor_id)),
        User,
    )
    .select_from(Membership)
    .join(User, col(User.id) == Membership.user_id)
    .where(Membership.exhibitor_id == _own_exhibitor_id)
    .order_by(col(User.display_name), col(User.email))
)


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


async def _find_changes(
    session: AsyncSession, statement: Select[Interview, str], delta_range: DeltaRange
) -> list[InterviewPublic]:
    since_revision = delta_range.since_revision
    parameters = {
        "scope_id": delta_range.cursor.scope_id,
        "min_revision": 0 if since_revision is None else since_revision + 1,
    }
    result = await session.exec(statement, params=parameters)
    return [build_interview_public(interview, name) for interview, name in result]


async def find_exhibitor_changes(
    session: AsyncSession, delta_range: DeltaRange
) -> list[InterviewPublic]:
    return await _find_changes(session, _SELECT_EXHIBITOR_CHANGES, delta_range)


async def find_seeker_changes(
    session: AsyncSession, delta_range: DeltaRange
) -> list[InterviewPublic]:
    return await _find_changes(session, _SELECT_SEEKER_CHANGES, delta_range)


async def read_booth_cursor_and_interviewers(
    session: AsyncSession, user_id: UUID, fair_id: UUID
) -> tuple[Cursor, list[Interviewer]]:
    """One statement, because every member pulls after each of the booth's writes."""
    parameters = {"user_id": user_id, "fair_id": fair_id}
    rows = (await session.exec(_SELECT_CURSOR_AND_MEMBERS, params=parameters)).all()
    if not rows:
        raise MembershipRequiredError
    epoch, exhibitor_id, revision, _ = rows[0]
    interviewers = [Interviewer.model_validate(member) for *_, member in rows]
    return Cursor(epoch, exhibitor_id, revision), interviewers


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
