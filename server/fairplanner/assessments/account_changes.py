"""Keeps assessments current when an account that they show changes."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import ANONYMOUS_VALUES, Assessment
from fairplanner.assessments.seekers import build_seeker_details
from fairplanner.memberships.access_window import match_open_access_window
from fairplanner.sync.models import RevisionCounter
from fairplanner.sync.revisions import increment_revisions
from fairplanner.users.models import SeekerProfile, User


def _match_seeker_email(user: User) -> ColumnElement[bool]:
    return col(Assessment.seeker_details).contains({"email": user.email})


async def _lock_profile(session: AsyncSession, user_id: UUID) -> SeekerProfile | None:
    """Wait for syncs that use the user's profile code."""
    result = await session.exec(
        select(SeekerProfile).where(SeekerProfile.user_id == user_id).with_for_update()
    )
    return result.first()


async def _revise_assessments(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Put the assessments that meet `condition` into the next delta, and lock their scopes."""
    result = await session.exec(select(Assessment.exhibitor_id).where(condition).distinct())
    exhibitor_ids = result.all()
    if not exhibitor_ids:
        return
    await increment_revisions(session, exhibitor_ids)
    await session.exec(
        update(Assessment)
        .where(condition, col(Assessment.exhibitor_id).in_(exhibitor_ids))
        .where(col(RevisionCounter.scope_id) == Assessment.exhibitor_id)
        .values(revision=RevisionCounter.revision)
    )


async def revise_user_assessments(session: AsyncSession, user_id: UUID) -> None:
    """Publish a changed name or profile. A copy outside its access window stays frozen."""
    user = await session.get_one(User, user_id)
    is_by_user = col(Assessment.recruiter_id) == user.id
    profile = await _lock_profile(session, user.id)
    if profile is None:
        await _revise_assessments(session, is_by_user)
        return
    follows_profile = (
        (col(Assessment.seeker_code) == profile.profile_code)
        & _match_seeker_email(user)
        & match_open_access_window(col(Assessment.exhibitor_id))
    )
    await _revise_assessments(session, is_by_user | follows_profile)
    seeker_details = build_seeker_details(profile, user).dump_copy()
    await session.exec(
        update(Assessment).where(follows_profile).values(seeker_details=seeker_details)
    )


async def _lock_assessments_about(session: AsyncSession, user: User) -> ColumnElement[bool]:
    """Return the condition for the assessments of `user` as a candidate. No more can be added."""
    profile = await _lock_profile(session, user.id)
    has_code = col(Assessment.seeker_code) == profile.profile_code if profile else false()
    # A copy from before a restore can have the user's address under an earlier code.
    return (has_code & ~col(Assessment.is_code_unknown)) | _match_seeker_email(user)


async def find_assessment_scope_ids(session: AsyncSession, user: User) -> set[UUID]:
    """Lock the profile, and return the scopes that `anonymize_user_assessments` locks."""
    is_about_user = await _lock_assessments_about(session, user)
    is_by_user = col(Assessment.recruiter_id) == user.id
    return set(
        await session.exec(select(Assessment.exhibitor_id).where(is_about_user | is_by_user))
    )


async def anonymize_user_assessments(session: AsyncSession, user_id: UUID) -> None:
    """Call this before deleting the user, in the same transaction."""
    user = await session.get_one(User, user_id)
    is_about_user = await _lock_assessments_about(session, user)
    await _revise_assessments(session, is_about_user | (col(Assessment.recruiter_id) == user.id))
    await session.exec(update(Assessment).where(is_about_user).values(ANONYMOUS_VALUES))
