"""Locks and loads everything that a batch of writes depends on."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.code_resolver import CodeAttemptCounter
from fairplanner.assessments.seekers import find_deletion_times, lock_seekers
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.errors import ApiError, RateLimitError
from fairplanner.http.rate_limits import RateLimiter
from fairplanner.interviews.errors import CandidateDeletedError
from fairplanner.interviews.models import Interview, InterviewStatus
from fairplanner.interviews.queries import find_interviews
from fairplanner.interviews.schemas import InterviewWrite
from fairplanner.memberships.access_window import match_open_access_window
from fairplanner.memberships.models import Membership
from fairplanner.sync.revisions import increment_revisions
from fairplanner.users.models import SeekerProfile, User


@dataclass(frozen=True)
class ExhibitorContext:
    exhibitor: Exhibitor
    fair: Fair
    is_access_window_open: bool
    members: dict[UUID, User] = field(default_factory=dict)


@dataclass(frozen=True)
class BatchContext:
    user: User
    profile_code: str | None
    """The user's own code, if they have ever been a seeker."""
    exhibitors: dict[UUID, ExhibitorContext]
    seekers_by_code: dict[str, User]
    errors_by_code: dict[str, ApiError]
    interviews: dict[UUID, Interview]
    """The stored row of each item, updated as the batch is applied."""
    revisions: dict[UUID, int]
    """The revision of each locked scope."""


def is_own_interview(interview: Interview, user: User, profile_code: str | None) -> bool:
    """After a restore, an offer can arrive before its seeker's account, and has only the code."""
    if interview.seeker_id is None:
        return profile_code is not None and interview.seeker_code == profile_code
    return interview.seeker_id == user.id


async def _load_interviews(
    session: AsyncSession, items: Sequence[InterviewWrite]
) -> dict[UUID, Interview]:
    interviews = await find_interviews(session, col(Interview.id).in_([item.id for item in items]))
    return {interview.id: interview for interview in interviews}


async def _find_windows(session: AsyncSession, user: User) -> dict[UUID, bool]:
    """Return whether the access window is open, by the id of each exhibitor of `user`."""
    exhibitor_id = col(Membership.exhibitor_id)
    result = await session.exec(
        select(exhibitor_id, match_open_access_window(exhibitor_id)).where(
            Membership.user_id == user.id
        )
    )
    return dict(result.all())


async def _lock_seekers(
    session: AsyncSession, limiter: RateLimiter, user: User, codes: Sequence[str]
) -> tuple[dict[str, User], dict[str, ApiError]]:
    """Return the seekers of `codes`, and the error of each code that cannot be used."""
    if not codes:
        return {}, {}
    await lock_seekers(session, codes)
    result = await session.exec(
        select(SeekerProfile.profile_code, User)
        .join(User)
        .where(col(SeekerProfile.profile_code).in_(codes))
    )
    seekers_by_code = dict(result.all())
    unknown_codes = [code for code in codes if code not in seekers_by_code]
    retired_codes = await find_deletion_times(session, unknown_codes) if unknown_codes else {}
    attempts = CodeAttemptCounter(limiter, user.email)
    errors_by_code: dict[str, ApiError] = {}
    for code in codes:
        try:
            await attempts.count_attempt(code, is_known=code in seekers_by_code)
        except RateLimitError as error:
            errors_by_code[code] = error
        else:
            if code in retired_codes:
                errors_by_code[code] = CandidateDeletedError()
    return seekers_by_code, errors_by_code


async def _lock_grids(session: AsyncSession, exhibitor_ids: Collection[UUID]) -> None:
    """Make a change of the exhibitors' fairs wait, so that it sees this batch's interviews."""
    fair_ids = select(Exhibitor.fair_id).where(col(Exhibitor.id).in_(exhibitor_ids))
    await session.exec(select(Fair.id).where(col(Fair.id).in_(fair_ids)).with_for_update(read=True))


async def _load_exhibitors(
    session: AsyncSession, exhibitor_ids: Collection[UUID]
) -> dict[UUID, ExhibitorContext]:
    result = await session.exec(
        select(Exhibitor, Fair, match_open_access_window(col(Exhibitor.id)), User)
        .join(Fair, col(Fair.id) == Exhibitor.fair_id)
        .outerjoin(Membership, col(Membership.exhibitor_id) == Exhibitor.id)
        .outerjoin(User, col(User.id) == Membership.user_id)
        .where(col(Exhibitor.id).in_(exhibitor_ids))
    )
    contexts: dict[UUID, ExhibitorContext] = {}
    for exhibitor, fair, is_open, member in result:
        context = contexts.setdefault(exhibitor.id, ExhibitorContext(exhibitor, fair, is_open))
        if member is not None:
            context.members[member.id] = member
    return contexts


async def load_batch_context(
    session: AsyncSession, limiter: RateLimiter, user: User, items: Sequence[InterviewWrite]
) -> BatchContext:
    """Lock profiles, fairs, exhibitors' scopes and seekers' scopes, in that order."""
    profile = await session.get(SeekerProfile, user.id)
    profile_code = profile.profile_code if profile else None
    windows = await _find_windows(session, user)
    interviews = await _load_interviews(session, items)

    offers = [item for item in items if item.is_offer and item.exhibitor_id in windows]
    new_codes = [
        offer.seeker_code
        for offer in offers
        if offer.seeker_code and offer.id not in interviews
        if offer.status != InterviewStatus.CANCELED
        and offer.exhibitor_id
        and windows[offer.exhibitor_id]
    ]
    seekers_by_code, errors_by_code = await _lock_seekers(
        session, limiter, user, list(dict.fromkeys(new_codes))
    )

    own_interviews = [
        row for row in interviews.values() if is_own_interview(row, user, profile_code)
    ]
    exhibitor_ids = {item.exhibitor_id for item in items if item.exhibitor_id}
    exhibitor_ids |= {row.exhibitor_id for row in own_interviews}
    await _lock_grids(session, exhibitor_ids)

    # A private entry does not touch its exhibitor's scope.
    exhibitor_scope_ids = {offer.exhibitor_id for offer in offers if offer.exhibitor_id}
    exhibitor_scope_ids |= {row.exhibitor_id for row in own_interviews if not row.is_private}
    revisions = await increment_revisions(session, exhibitor_scope_ids)
    # Only rows that are read under the exhibitors' locks are certain.
    interviews = await _load_interviews(session, items)

    seeker_scope_ids = {seeker.id for seeker in seekers_by_code.values()}
    seeker_scope_ids |= {
        row.seeker_id
        for row in interviews.values()
        if row.seeker_id and row.exhibitor_id in exhibitor_scope_ids
    }
    if profile:
        seeker_scope_ids.add(user.id)
    revisions |= await increment_revisions(session, seeker_scope_ids)
    if any(row.is_private for row in own_interviews):
        interviews = await _load_interviews(session, items)

    exhibitors = await _load_exhibitors(session, exhibitor_ids)
    return BatchContext(
        user, profile_code, exhibitors, seekers_by_code, errors_by_code, interviews, revisions
    )
