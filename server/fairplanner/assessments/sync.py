"""Push and pull of an exhibitor's assessments."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME, Assessment
from fairplanner.assessments.queries import find_assessments
from fairplanner.assessments.schemas import (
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
from fairplanner.core.batches import BatchResult, InvalidItem, parse_items
from fairplanner.core.clock import clamp_to_current_time
from fairplanner.core.deltas import read_delta_range
from fairplanner.core.errors import ForbiddenError
from fairplanner.core.rate_limits import RateLimiter
from fairplanner.core.revisions import increment_revision
from fairplanner.invites.memberships import require_membership
from fairplanner.invites.models import Membership
from fairplanner.users.models import User

Item = AssessmentWrite | InvalidItem

_IMMUTABLE_COLUMNS = {"id", "recruiter_id", "exhibitor_id", "fair_id", "created_at"}
_insert = insert(Assessment)
# The condition enforces ownership and "later updatedAt wins" under the row lock.
_UPSERT_OWN_ASSESSMENT = _insert.on_conflict_do_update(
    index_elements=[col(Assessment.id)],
    set_={
        column.name: column for column in _insert.excluded if column.name not in _IMMUTABLE_COLUMNS
    },
    where=(col(Assessment.recruiter_id) == _insert.excluded.recruiter_id)
    & (col(Assessment.exhibitor_id) == _insert.excluded.exhibitor_id)
    & (col(Assessment.updated_at) < _insert.excluded.updated_at),
)


def _select_valid(items: Sequence[Item]) -> list[AssessmentWrite]:
    return [item for item in items if isinstance(item, AssessmentWrite)]


async def _match_item_codes(
    session: AsyncSession, limiter: RateLimiter, user: User, writes: Sequence[AssessmentWrite]
) -> CodeMatches:
    """Look up the codes in `writes`. One that the user has not stored yet is an attempt."""
    codes = {write.seeker_code for write in writes if write.seeker_code}
    stored_codes = await session.exec(
        select(Assessment.seeker_code).where(
            Assessment.recruiter_id == user.id, col(Assessment.seeker_code).in_(codes)
        )
    )
    matches = await match_codes(session, codes)
    await count_code_attempts(limiter, user.email, codes.difference(stored_codes), matches)
    return matches


def _check_item(item: Item, membership: Membership, matches: CodeMatches) -> Item:
    if isinstance(item, InvalidItem):
        return item
    if item.exhibitor_id != membership.exhibitor_id:
        detail = "This assessment belongs to an organization that you no longer recruit for."
        return InvalidItem(str(item.id), ForbiddenError("exhibitor_mismatch", detail))
    is_code_unknown = item.seeker_code and matches.is_unknown(item.seeker_code)
    if is_code_unknown and not item.walk_up_name and not item.deleted:
        return InvalidItem(str(item.id), SeekerNotFoundError())
    return item


def _build_row(write: AssessmentWrite, matches: CodeMatches) -> dict[str, Any]:
    row = write.model_dump(by_alias=False) | {
        "created_at": clamp_to_current_time(write.created_at),
        "updated_at": clamp_to_current_time(write.updated_at),
        "is_code_unknown": write.seeker_code is not None and matches.is_unknown(write.seeker_code),
    }
    if write.seeker_code in matches.retired_codes:
        row |= {"walk_up_name": DELETED_ACCOUNT_NAME, "walk_up_contact": None}
    return row


async def _store_writes(
    session: AsyncSession,
    membership: Membership,
    writes: Sequence[AssessmentWrite],
    matches: CodeMatches,
) -> dict[UUID, AssessmentPublic]:
    """Commit `writes`, and return the stored rows of those that belong to the member."""
    if not writes:
        return {}
    shared_values = {
        "recruiter_id": membership.user_id,
        "fair_id": membership.fair_id,
        "revision": await increment_revision(session, membership.exhibitor_id),
    }
    # One statement cannot update a row twice, so only the latest write of each id is kept.
    latest_writes = {write.id: write for write in sorted(writes, key=lambda item: item.updated_at)}
    rows = [_build_row(write, matches) | shared_values for write in latest_writes.values()]
    connection = await session.connection()
    await connection.execute(_UPSERT_OWN_ASSESSMENT, rows)
    await session.commit()
    stored_assessments = await find_assessments(
        session,
        membership.exhibitor_id,
        col(Assessment.id).in_(latest_writes) & (Assessment.recruiter_id == membership.user_id),
    )
    return {assessment.id: assessment for assessment in stored_assessments}


def _build_result(
    item: Item, stored_by_id: dict[UUID, AssessmentPublic]
) -> BatchResult[AssessmentPublic]:
    if isinstance(item, InvalidItem):
        return BatchResult.reject(item.id, item.error)
    if item.id not in stored_by_id:
        detail = "You can change only your own assessments for your organization."
        return BatchResult.reject(item.id, ForbiddenError("assessment_forbidden", detail))
    return BatchResult.accept(item.id, stored_by_id[item.id])


async def _push_items(
    session: AsyncSession,
    limiter: RateLimiter,
    user: User,
    membership: Membership,
    items: Sequence[Item],
) -> list[BatchResult[AssessmentPublic]]:
    if not items:
        return []
    matches = await _match_item_codes(session, limiter, user, _select_valid(items))
    items = [_check_item(item, membership, matches) for item in items]
    stored_by_id = await _store_writes(session, membership, _select_valid(items), matches)
    return [_build_result(item, stored_by_id) for item in items]


async def push_and_pull(
    session: AsyncSession, limiter: RateLimiter, user: User, request: AssessmentSyncRequest
) -> AssessmentSyncResponse:
    membership = await require_membership(session, user.id, request.fair_id)
    items = parse_items(request.items, AssessmentWrite, "id")
    results = await _push_items(session, limiter, user, membership, items)

    delta_range = await read_delta_range(session, membership.exhibitor_id, request.since)
    assessments = await find_assessments(
        session, membership.exhibitor_id, delta_range.filter_revision(Assessment.revision)
    )
    delta = delta_range.build_delta(
        (assessment for assessment in assessments if not assessment.deleted),
        (assessment.id for assessment in assessments if assessment.deleted),
    )
    return AssessmentSyncResponse(**dict(delta), results=results)
