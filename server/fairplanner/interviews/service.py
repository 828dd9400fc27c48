"""Batch writes and deltas of interviews."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import ApiError
from fairplanner.http.rate_limits import RateLimiter
from fairplanner.interviews.context import BatchContext, load_batch_context
from fairplanner.interviews.errors import AlreadyBookedError, SlotTakenError
from fairplanner.interviews.models import Interview
from fairplanner.interviews.offers import apply_offer
from fairplanner.interviews.queries import (
    build_interview_public,
    find_exhibitor_changes,
    find_seeker_changes,
    read_booth_cursor_and_interviewers,
)
from fairplanner.interviews.schemas import InterviewDelta, InterviewPublic, InterviewWrite
from fairplanner.interviews.seeker_writes import apply_answer, apply_private_entry
from fairplanner.interviews.storage import (
    RECRUITER_CONFLICT_MESSAGES,
    SEEKER_CONFLICT_MESSAGES,
    save_interview,
)
from fairplanner.sync.batches import BatchResult, InvalidItem, parse_items
from fairplanner.sync.deltas import DeltaRange, read_delta_range
from fairplanner.users.models import User, UserRole


def _apply_item(item: InterviewWrite, context: BatchContext) -> Interview:
    if item.is_offer:
        return apply_offer(item, context)
    if item.is_answer:
        return apply_answer(item, context)
    return apply_private_entry(item, context)


async def _write_item(
    session: AsyncSession, context: BatchContext, item: InterviewWrite
) -> ApiError | None:
    """Return the error that rejects `item`, if any."""
    try:
        context.interviews[item.id] = await save_interview(
            session,
            _apply_item(item, context),
            previous=context.interviews.get(item.id),
            revisions=context.revisions,
            conflict_messages=RECRUITER_CONFLICT_MESSAGES
            if item.is_offer
            else SEEKER_CONFLICT_MESSAGES,
        )
    except ApiError as error:
        return error
    return None


async def write_interviews(
    session: AsyncSession,
    limiter: RateLimiter,
    user: User,
    raw_items: Sequence[object],
) -> list[BatchResult[InterviewPublic]]:
    """An item that is outdated is accepted, and its result has the stored interview."""
    items = parse_items(raw_items, InterviewWrite, "id")
    writes = {index: item for index, item in enumerate(items) if isinstance(item, InterviewWrite)}
    context = await load_batch_context(session, limiter, user, list(writes.values()))
    errors = {index: await _write_item(session, context, item) for index, item in writes.items()}
    # A later item of the batch may have freed the slot that an earlier one needs.
    if None in errors.values():
        for index, item in writes.items():
            if isinstance(errors[index], SlotTakenError | AlreadyBookedError):
                errors[index] = await _write_item(session, context, item)

    def build_result(
        index: int, item: InterviewWrite | InvalidItem
    ) -> BatchResult[InterviewPublic]:
        if isinstance(item, InvalidItem):
            return BatchResult.reject(item.id, item.error)
        if error := errors[index]:
            return BatchResult.reject(item.id, error)
        interview = context.interviews[item.id]
        exhibitor = context.exhibitors[interview.exhibitor_id].exhibitor
        return BatchResult.accept(item.id, build_interview_public(interview, exhibitor.name))

    return [build_result(index, item) for index, item in enumerate(items)]


async def _read_exhibitor_delta(
    session: AsyncSession, user_id: UUID, fair_id: UUID, since: str | None
) -> InterviewDelta:
    cursor, interviewers = await read_booth_cursor_and_interviewers(session, user_id, fair_id)
    delta_range = DeltaRange(cursor, cursor.resolve_since(since))
    interviews = await find_exhibitor_changes(session, delta_range)
    return InterviewDelta(**dict(delta_range.build_delta(interviews)), interviewers=interviewers)


async def _read_seeker_delta(
    session: AsyncSession, user_id: UUID, fair_id: UUID | None, since: str | None
) -> InterviewDelta:
    delta_range = await read_delta_range(session, user_id, since)
    interviews = [
        interview
        for interview in await find_seeker_changes(session, delta_range)
        if fair_id in (None, interview.fair_id)
    ]
    return InterviewDelta(**dict(delta_range.build_delta(interviews)), interviewers=[])


async def read_interview_delta(
    session: AsyncSession, user: User, fair_id: UUID | None, since: str | None
) -> InterviewDelta:
    if user.role == UserRole.RECRUITER and fair_id is not None:
        return await _read_exhibitor_delta(session, user.id, fair_id, since)
    return await _read_seeker_delta(session, user.id, fair_id, since)
