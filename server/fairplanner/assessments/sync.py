"""Push and pull of an exhibitor's assessments."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.code_resolver import CodeAttemptCounter, CodeResolver
from fairplanner.assessments.queries import find_assessments, find_changed_assessments
from fairplanner.assessments.schemas import (
    AssessmentDeletion,
    AssessmentPublic,
    AssessmentSyncRequest,
    AssessmentSyncResponse,
    AssessmentWrite,
)
from fairplanner.assessments.writer import AssessmentWriter
from fairplanner.core.errors import ApiError
from fairplanner.http.rate_limits import RateLimiter
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import require_membership
from fairplanner.sync.batches import BatchResult, InvalidItem, parse_items
from fairplanner.sync.deltas import read_delta_range
from fairplanner.users.models import User


async def _apply_write(
    writer: AssessmentWriter, write: AssessmentWrite | InvalidItem
) -> UUID | InvalidItem:
    if isinstance(write, InvalidItem):
        return write
    try:
        await writer.apply_write(write)
    except ApiError as error:
        return InvalidItem(str(write.id), error)
    return write.id


def _apply_deletion(writer: AssessmentWriter, deletion: AssessmentDeletion) -> UUID | InvalidItem:
    try:
        writer.apply_deletion(deletion)
    except ApiError as error:
        return InvalidItem(str(deletion.id), error)
    return deletion.id


async def _apply_items(
    session: AsyncSession,
    membership: Membership,
    attempt_counter: CodeAttemptCounter,
    raw_items: Sequence[object],
) -> list[UUID | InvalidItem]:
    """Return the id of each accepted item and the error of each rejected one, in order."""
    writes = parse_items(raw_items, AssessmentWrite, "id")
    deletions = parse_items(raw_items, AssessmentDeletion, "id")
    item_ids = [item.id for item in (*writes, *deletions) if not isinstance(item, InvalidItem)]
    codes = {
        write.seeker_code
        for write in writes
        if isinstance(write, AssessmentWrite) and write.seeker_code
    }
    code_resolver = await CodeResolver.load(session, membership, codes, attempt_counter)
    writer = await AssessmentWriter.load(session, membership, code_resolver, item_ids)

    outcomes = []
    for write, deletion in zip(writes, deletions, strict=True):
        outcome = await _apply_write(writer, write)
        # A deletion needs no valid content, or a rejected assessment could never be deleted.
        if isinstance(outcome, InvalidItem) and isinstance(deletion, AssessmentDeletion):
            outcome = _apply_deletion(writer, deletion)
        outcomes.append(outcome)
    return outcomes


async def _push_items(
    session: AsyncSession,
    membership: Membership,
    attempt_counter: CodeAttemptCounter,
    raw_items: Sequence[object],
) -> list[BatchResult[AssessmentPublic]]:
    if not raw_items:
        return []
    outcomes = await _apply_items(session, membership, attempt_counter, raw_items)
    accepted_ids = [outcome for outcome in outcomes if isinstance(outcome, UUID)]
    assessments = await find_assessments(session, membership.exhibitor_id, accepted_ids)
    assessments_by_id = {assessment.id: assessment for assessment in assessments}
    return [
        BatchResult.reject(outcome.id, outcome.error)
        if isinstance(outcome, InvalidItem)
        else BatchResult.accept(outcome, assessments_by_id[outcome])
        for outcome in outcomes
    ]


async def push_and_pull(
    session: AsyncSession, limiter: RateLimiter, user: User, request: AssessmentSyncRequest
) -> AssessmentSyncResponse:
    membership = await require_membership(session, user.id, request.fair_id)
    attempt_counter = CodeAttemptCounter(limiter, user.email)
    results = await _push_items(session, membership, attempt_counter, request.items)

    delta_range = await read_delta_range(session, membership.exhibitor_id, request.since)
    assessments = await find_changed_assessments(session, delta_range)
    delta = delta_range.build_delta(
        (assessment for assessment in assessments if not assessment.deleted),
        (assessment.id for assessment in assessments if assessment.deleted),
    )
    return AssessmentSyncResponse(**dict(delta), results=results)
