"""Locks and loads everything that a batch of writes depends on."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.code_resolver import CodeAttemptCounter
from fairplanner.assessments.seekers import find_deletion_times, lock_profiles
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.errors import ApiError, RateLimitError
from fairplanner.http.rate_limits import ONE_DAY, RateLimit, RateLimiter
from fairplanner.interviews.errors import CandidateDeletedError
from fairplanner.interviews.models import Interview, InterviewStatus
from fairplanner.interviews.schemas import InterviewWrite
from fairplanner.memberships.access_window import match_open_access_window
from fairplanner.memberships.models import Membership
from fairplanner.sync.revisions import increment_revisions
from fairplanner.users.models import SeekerProfile, User

_ids = any_(bindparam("ids", type_=ARRAY(Uuid)))
_SELECT_INTERVIEWS = (
    select(Interview).where(col(Interview.id) == _ids).execution_options(populate_existing=True)
)
_SELECT_SEEKERS = (
    select(SeekerProfile.profile_code, User)
    .join(User)
    .where(col(SeekerProfile.profile_code) == any_(bindparam("codes")))
)
_LOCK_FAIRS = (
    select(Fair.id)
    .where(col(Fair.id).in_(select(Exhibitor.fair_id).where(col(Exhibitor.id) == _ids)))
    .with_for_update(read=True)
)
_SELECT_CODE_AND_WINDOWS = (
    select(
        SeekerProfile.profile_code,
        Membership.exhibitor_id,
        match_open_access_window(col(Membership.exhibitor_id)),
    )
    .select_from(User)
    .outerjoin(SeekerProfile, col(SeekerProfile.user_id) == User.id)
    .outerjoin(Membership, col(Membership.user_id) == User.id)
    .where(User.id == bindparam("user_id"))
)
_SELECT_EXHIBITORS_AND_MEMBERS = (
    select(Exhibitor, Fair, match_open_access_window(col(Exhibitor.id)), User)
    .join(Fair, col(Fair.id) == Exhibitor.fair_id)
    .outerjoin(Membership, col(Membership.exhibitor_id) == Exhibitor.id)
    .outerjoin(User, col(User.id) == Membership.user_id)
    .where(col(Exhibitor.id) == _ids)
)

# After a restore, a whole booth's seekers can be missing. That must not block the user's lookups.
RESENT_CODE_ATTEMPTS = RateLimit("unknown profile codes in resent interviews", 200, ONE_DAY)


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
    canceled_retired_codes: Collection[str | None]
    """The codes of canceled offers whose seekers have deleted their accounts."""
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
    result = await session.exec(_SELECT_INTERVIEWS, params={"ids": [item.id for item in items]})
    return {interview.id: interview.copy_with() for interview in result}


async def _find_code_and_windows(
    session: AsyncSession, user: User
) -> tuple[str | None, dict[UUID, bool]]:
    """Return the user's profile code, and by exhibitor id whether the access window is open."""
    rows = (await session.exec(_SELECT_CODE_AND_WINDOWS, params={"user_id": user.id})).all()
    return rows[0][0], {exhibitor_id: is_open for _, exhibitor_id, is_open in rows if exhibitor_id}


async def _lock_seekers(
    session: AsyncSession,
    limiter: RateLimiter,
    user: User,
    codes: Sequence[str],
    resent_codes: Collection[str | None],
) -> tuple[dict[str, User], dict[str, ApiError]]:
    """Return the seekers of `codes`, and the error of each code that cannot be used."""
    if not codes:
        return {}, {}
    await lock_profiles(session, codes)
    result = await session.exec(_SELECT_SEEKERS, params={"codes": list(codes)})
    seekers_by_code = dict(result.all())
    unknown_codes = [code for code in codes if code not in seekers_by_code]
    retired_codes = await find_deletion_times(session, unknown_codes) if unknown_codes else {}
    new_attempts = CodeAttemptCounter(limiter, user.email)
    resent_attempts = CodeAttemptCounter(limiter, user.email, RESENT_CODE_ATTEMPTS)
    errors_by_code: dict[str, ApiError] = {}
    for code in codes:
        attempts = resent_attempts if code in resent_codes else new_attempts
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
    await session.exec(_LOCK_FAIRS, params={"ids": list(exhibitor_ids)})


async def _load_exhibitors(
    session: AsyncSession, exhibitor_ids: Collection[UUID]
) -> dict[UUID, ExhibitorContext]:
    result = await session.exec(_SELECT_EXHIBITORS_AND_MEMBERS, params={"ids": list(exhibitor_ids)})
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
    profile_code, windows = await _find_code_and_windows(session, user)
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
    resent_codes = {offer.seeker_code for offer in offers if offer.is_resent}
    seekers_by_code, errors_by_code = await _lock_seekers(
        session, limiter, user, list(dict.fromkeys(new_codes)), resent_codes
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
    # Only rows that are read under the exhibitors' locks are certain. One that has appeared in an
    # unlocked scope since the first read counts as not yet stored.
    known_ids = set(interviews)

    async def reload_interviews() -> dict[UUID, Interview]:
        return {
            row.id: row
            for row in (await _load_interviews(session, items)).values()
            if row.id in known_ids or row.exhibitor_id in exhibitor_scope_ids
        }

    interviews = await reload_interviews()

    seeker_scope_ids = {seeker.id for seeker in seekers_by_code.values()}
    seeker_scope_ids |= {
        row.seeker_id
        for row in interviews.values()
        if row.seeker_id and row.exhibitor_id in exhibitor_scope_ids
    }
    if profile_code:
        seeker_scope_ids.add(user.id)
    revisions |= await increment_revisions(session, seeker_scope_ids)
    if any(row.is_private for row in own_interviews):
        interviews = await reload_interviews()

    exhibitors = await _load_exhibitors(session, exhibitor_ids)
    canceled_codes = [
        offer.seeker_code
        for offer in offers
        if offer.seeker_code and offer.status == InterviewStatus.CANCELED
    ]
    retired_codes = await find_deletion_times(session, canceled_codes) if canceled_codes else {}
    return BatchContext(
        user,
        profile_code,
        exhibitors,
        seekers_by_code,
        errors_by_code,
        retired_codes,
        interviews,
        revisions,
    )
