"""Keeps recruiters' copies of assessments current when an account that they show changes."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME, Assessment
from fairplanner.sync.models import RevisionCounter
from fairplanner.sync.revisions import increment_revisions
from fairplanner.users.models import SeekerProfile


async def _lock_seeker(session: AsyncSession, user_id: UUID) -> ColumnElement[bool]:
    """Wait for syncs that use the user's profile code, and return a filter for that code."""
    result = await session.exec(
        select(SeekerProfile.profile_code).where(SeekerProfile.user_id == user_id).with_for_update()
    )
    profile_code = result.first()
    return col(Assessment.seeker_code) == profile_code if profile_code else false()


async def revise_user_assessments(session: AsyncSession, user_id: UUID) -> None:
    """Put the assessments by or about the user into the next delta."""
    shows_user = await _lock_seeker(session, user_id) | (col(Assessment.recruiter_id) == user_id)
    result = await session.exec(select(Assessment.exhibitor_id).where(shows_user).distinct())
    exhibitor_ids = result.all()
    if not exhibitor_ids:
        return
    await increment_revisions(session, exhibitor_ids)
    await session.exec(
        update(Assessment)
        .where(shows_user, col(Assessment.exhibitor_id).in_(exhibitor_ids))
        .where(col(RevisionCounter.scope_id) == Assessment.exhibitor_id)
        .values(revision=RevisionCounter.revision)
    )


async def anonymize_user_assessments(session: AsyncSession, user_id: UUID) -> None:
    """Call this before deleting the user, in the same transaction."""
    await revise_user_assessments(session, user_id)
    await session.exec(
        update(Assessment)
        .where(await _lock_seeker(session, user_id))
        .values(walk_up_name=DELETED_ACCOUNT_NAME, walk_up_contact=None)
    )
