"""Push and pull of an exhibitor's assessments."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import Assessment
from fairplanner.assessments.queries import find_assessments
from fairplanner.assessments.schemas import (
    AssessmentDeletion,
    AssessmentPublic,
    AssessmentSyncRequest,
    AssessmentSyncResponse,
    AssessmentWrite,
)
from fairplanner.assessments.seekers import (
    CodeMatches,
    SeekerNotFoundError,
    count_code_attempts,
    match_codes,
)
from fairplanner.assessments.storage import delete_assessments, upsert_assessments
from fairplanner.core.errors import ForbiddenError, NotFoundError, RateLimitError
from fairplanner.http.rate_limits import RateLimiter
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import require_membership
from fairplanner.sync.batches import BatchResult, InvalidItem, parse_items
from fairplanner.sync.deltas import read_delta_range
from fairplanner.sync.revisions import increment_revision
from fairplanner.users.models import User

Item = AssessmentWrite | AssessmentDeletion | InvalidItem


def _check_exhibitor(item: Item, membership: Membership) -> Item:
    if isinstance(item, AssessmentWrite) and item.exhibitor_id != membership.exhibitor_id:
        detail = "This assessment belongs to an organization that you no longer recruit for."
        return InvalidItem(str(item.id), ForbiddenError("exhibitor_mismatch", detail))
    return item


def _list_codes(items: Sequence[Item]) -> list[str]:
    """Return the distinct profile codes in the order of `items`."""
    codes = (item.seeker_code for item in items if isinstance(item, AssessmentWrite))
    return list(dict.fromkeys(code for code in codes if code))


async def _select_new_codes(session: AsyncSession, user: User, codes: list[str]) -> list[str]:
    """A code that the user has stored is no new attempt, so edits and retries are not limited."""
    result = await session.exec(
        select(Assessment.seeker_code).where(
            Assessment.recruiter_id == user.id, col(Assessment.seeker_code).in_(codes)
        )
    )
    stored_codes = set(result)
    return [code for code in codes if code not in stored_codes]


def _check_code(
    item: Item, matches: CodeMatches, refused_codes: Mapping[str, RateLimitError]
) -> Item:
    if not isinstance(item, AssessmentWrite) or item.seeker_code is None:
        return item
    if item.seeker_code in refused_codes:
        return InvalidItem(str(item.id), refused_codes[item.seeker_code])
    if matches.is_unknown(item.seeker_code) and not item.walk_up_name:
        return InvalidItem(str(item.id), SeekerNotFoundError())
    return item


def _recover_deletions(items: Sequence[Item], raw_items: Sequence[object]) -> list[Item]:
    """A deletion needs no valid content, or a rejected assessment could never be deleted."""
    deletions = parse_items(raw_items, AssessmentDeletion, "id")
    return [
        deletion
        if isinstance(item, InvalidItem) and isinstance(deletion, AssessmentDeletion)
        else item
        for item, deletion in zip(items, deletions, strict=True)
    ]


async def _store_items(
    session: AsyncSession, membership: Membership, items: Sequence[Item], matches: CodeMatches
) -> dict[UUID, AssessmentPublic]:
    """Store the valid `items`, and return the stored rows of those that belong to the member."""
    writes = [item for item in items if isinstance(item, AssessmentWrite)]
    deletions = [item for item in items if isinstance(item, AssessmentDeletion)]
    item_ids = [item.id for item in items if not isinstance(item, InvalidItem)]
    if not item_ids:
        return {}
    revision = await increment_revision(session, membership.exhibitor_id)
    await upsert_assessments(session, membership, revision, writes, matches)
    await delete_assessments(session, membership, revision, deletions)
    stored_assessments = await find_assessments(
        session,
        membership.exhibitor_id,
        col(Assessment.id).in_(item_ids) & (Assessment.recruiter_id == membership.user_id),
    )
    return {assessment.id: assessment for assessment in stored_assessments}


def _build_result(
    item: Item, stored_by_id: dict[UUID, AssessmentPublic]
) -> BatchResult[AssessmentPublic]:
    if isinstance(item, InvalidItem):
        return BatchResult.reject(item.id, item.error)
    if item.id in stored_by_id:
        return BatchResult.accept(item.id, stored_by_id[item.id])
    if isinstance(item, AssessmentDeletion):
        detail = "You have no such assessment to delete."
        return BatchResult.reject(item.id, NotFoundError("assessment_not_found", detail))
    detail = "You can change only your own assessments for your organization."
    return BatchResult.reject(item.id, ForbiddenError("assessment_forbidden", detail))


async def _push_items(
    session: AsyncSession,
    limiter: RateLimiter,
    user: User,
    membership: Membership,
    raw_items: Sequence[object],
) -> list[BatchResult[AssessmentPublic]]:
    if not raw_items:
        return []
    parsed_items = parse_items(raw_items, AssessmentWrite, "id")
    items = [_check_exhibitor(item, membership) for item in parsed_items]
    codes = _list_codes(items)
    new_codes = await _select_new_codes(session, user, codes)
    matches = await match_codes(session, codes)
    refused_codes = await count_code_attempts(limiter, user.email, new_codes, matches)
    items = [_check_code(item, matches, refused_codes) for item in items]
    items = _recover_deletions(items, raw_items)
    stored_by_id = await _store_items(session, membership, items, matches)
    return [_build_result(item, stored_by_id) for item in items]


async def push_and_pull(
    session: AsyncSession, limiter: RateLimiter, user: User, request: AssessmentSyncRequest
) -> AssessmentSyncResponse:
    membership = await require_membership(session, user.id, request.fair_id)
    results = await _push_items(session, limiter, user, membership, request.items)

    delta_range = await read_delta_range(session, membership.exhibitor_id, request.since)
    assessments = await find_assessments(
        session, membership.exhibitor_id, delta_range.filter_revision(Assessment.revision)
    )
    delta = delta_range.build_delta(
        (assessment for assessment in assessments if not assessment.deleted),
        (assessment.id for assessment in assessments if assessment.deleted),
    )
    return AssessmentSyncResponse(**dict(delta), results=results)
