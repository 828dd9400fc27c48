"""Cancels interviews when one of their parties, or their grid, goes away."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME
from fairplanner.catalog.models import Fair, InterviewGrid
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError
from fairplanner.interviews.grid import keeps_slots
from fairplanner.interviews.models import HOLDS_SLOT, CancelReason, Interview, InterviewStatus
from fairplanner.interviews.queries import Condition, find_interviews
from fairplanner.interviews.storage import save_interview
from fairplanner.memberships.models import Membership
from fairplanner.sync.revisions import increment_revisions
from fairplanner.users.models import SeekerProfile


async def _lock_interviews(
    session: AsyncSession, exhibitor_ids: Collection[UUID], *conditions: Condition
) -> tuple[list[Interview], dict[UUID, int]]:
    """Return the exhibitors' interviews that match `conditions`, and their scopes' revisions."""
    revisions = await increment_revisions(session, exhibitor_ids)
    conditions = (col(Interview.exhibitor_id).in_(exhibitor_ids), *conditions)
    seeker_ids = {
        row.seeker_id for row in await find_interviews(session, *conditions) if row.seeker_id
    }
    revisions |= await increment_revisions(session, seeker_ids)
    # A private entry can change until its seeker's scope is locked.
    is_locked = col(Interview.seeker_id).is_(None) | col(Interview.seeker_id).in_(seeker_ids)
    return await find_interviews(session, is_locked, *conditions), revisions


def _cancel_if_future(interview: Interview, reason: CancelReason) -> Interview:
    """A declined interview is canceled too, because its seeker could still accept it."""
    if interview.status == InterviewStatus.CANCELED or interview.starts_at <= get_current_time():
        return interview
    return interview.copy_with(status=InterviewStatus.CANCELED, cancel_reason=reason)


async def _cancel_future_interviews(
    session: AsyncSession,
    exhibitor_ids: Collection[UUID],
    reason: CancelReason,
    *conditions: Condition,
) -> None:
    interviews, revisions = await _lock_interviews(session, exhibitor_ids, *conditions)
    for interview in interviews:
        await save_interview(
            session,
            _cancel_if_future(interview, reason),
            previous=interview,
            revisions=revisions,
        )


async def cancel_exhibitor_interviews(
    session: AsyncSession, exhibitor_ids: Collection[UUID]
) -> None:
    """Call this in the transaction that withdraws the exhibitors."""
    if exhibitor_ids:
        await _cancel_future_interviews(session, exhibitor_ids, CancelReason.EXHIBITOR_WITHDRAWN)


async def cancel_member_interviews(
    session: AsyncSession, memberships: Collection[Membership]
) -> None:
    """Call this in the transaction that ends `memberships`."""
    if memberships:
        await _cancel_future_interviews(
            session,
            {membership.exhibitor_id for membership in memberships},
            CancelReason.INTERVIEWER_REMOVED,
            tuple_(col(Interview.exhibitor_id), col(Interview.interviewer_id)).in_(
                [(row.exhibitor_id, row.user_id) for row in memberships]
            ),
        )


async def find_interview_scope_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    """Return the exhibitors whose scopes `anonymize_user_interviews` locks."""
    interviews = await session.exec(
        select(Interview.exhibitor_id).where(_match_participant(user_id))
    )
    memberships = await session.exec(
        select(Membership.exhibitor_id).where(Membership.user_id == user_id)
    )
    return {*interviews, *memberships}


def _match_participant(user_id: UUID) -> ColumnElement[bool]:
    """An offer has only the code if it was canceled before it was sent, or preceded a recovery."""
    profile_code = select(SeekerProfile.profile_code).where(SeekerProfile.user_id == user_id)
    return (
        (col(Interview.seeker_id) == user_id)
        | (col(Interview.seeker_code) == profile_code.scalar_subquery())
        | (col(Interview.interviewer_id) == user_id)
    )


def _remove_participant(interview: Interview, user_id: UUID) -> Interview:
    if interview.seeker_id == user_id or interview.interviewer_id != user_id:
        return _cancel_if_future(interview, CancelReason.SEEKER_DELETED).copy_with(
            seeker_id=None, seeker_code=None, candidate_name=DELETED_ACCOUNT_NAME
        )
    return _cancel_if_future(interview, CancelReason.INTERVIEWER_REMOVED).copy_with(
        interviewer_id=None, interviewer_name="", interviewer_email=None
    )


async def anonymize_user_interviews(session: AsyncSession, user_id: UUID) -> None:
    """Call this before deleting the user, in the same transaction."""
    exhibitor_ids = await find_interview_scope_ids(session, user_id)
    interviews, revisions = await _lock_interviews(
        session, exhibitor_ids, _match_participant(user_id)
    )
    await session.exec(
        delete(Interview).where(col(Interview.is_private), col(Interview.seeker_id) == user_id)
    )
    for interview in interviews:
        if not interview.is_private:
            await save_interview(
                session,
                _remove_participant(interview, user_id),
                previous=interview,
                revisions=revisions,
            )


async def check_grid_change(
    session: AsyncSession,
    fair: Fair,
    previous_grid: InterviewGrid,
    *,
    cancels_interviews: bool,
) -> None:
    """Refuse the edited `fair` if it takes slots from under interviews, or else cancel those."""
    if keeps_slots(fair, previous_grid):
        return
    # The update of the fair's row waits for the batches that rely on its grid.
    await session.flush()
    conditions = (col(Interview.fair_id) == fair.id, HOLDS_SLOT)
    exhibitor_ids = [row.exhibitor_id for row in await find_interviews(session, *conditions)]
    if exhibitor_ids and not cancels_interviews:
        raise ConflictError(
            "interviews_exist",
            f"Booked interviews: {len(exhibitor_ids)}. They would not fit the new times. To keep "
            "them, leave the start and the slot length as they are, and only extend the end.",
        )
    interviews, revisions = await _lock_interviews(session, set(exhibitor_ids), *conditions)
    for interview in interviews:
        canceled = interview.copy_with(
            status=InterviewStatus.CANCELED, cancel_reason=CancelReason.SCHEDULE_CHANGED
        )
        await save_interview(session, canceled, previous=interview, revisions=revisions)
