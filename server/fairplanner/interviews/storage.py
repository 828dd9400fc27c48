"""Writes interviews. The unique indexes, not these functions, decide who gets a slot."""

from collections.abc import Mapping
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, insert, update
from sqlalchemy.exc import IntegrityError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.interviews.errors import AlreadyBookedError, InterviewNotFoundError, SlotTakenError
from fairplanner.interviews.messages import enqueue_seeker_mail, should_notify_seeker
from fairplanner.interviews.models import (
    HOLDS_SLOT,
    INTERVIEWER_SLOT_INDEX,
    SEEKER_EXHIBITOR_INDEX,
    SEEKER_SLOT_INDEX,
    CancelReason,
    Interview,
    InterviewStatus,
)

# By index name. No message says with whom the seeker is busy.
RECRUITER_CONFLICT_MESSAGES = {
    SEEKER_SLOT_INDEX: "The candidate is no longer free at that time.",
    INTERVIEWER_SLOT_INDEX: "The interviewer is no longer free at that time.",
    SEEKER_EXHIBITOR_INDEX: "Your team already has an interview with this candidate.",
}
SEEKER_CONFLICT_MESSAGES = {
    SEEKER_SLOT_INDEX: "You have another interview at that time.",
    INTERVIEWER_SLOT_INDEX: "That time is no longer free. Ask at their booth.",
    SEEKER_EXHIBITOR_INDEX: "You already have an interview with this exhibitor.",
}

_INSERT_INTERVIEW = insert(Interview)
_REPLACE_PRIVATE_ENTRY = (
    update(Interview)
    .where(
        col(Interview.is_private),
        HOLDS_SLOT,
        col(Interview.seeker_id) == bindparam("offer_seeker_id"),
        col(Interview.exhibitor_id) == bindparam("offer_exhibitor_id"),
        col(Interview.starts_at) == bindparam("offer_starts_at"),
    )
    .values(
        status=InterviewStatus.CANCELED,
        cancel_reason=CancelReason.REPLACED,
        seeker_revision=bindparam("offer_revision"),
    )
)


def _get_content(interview: Interview) -> dict[str, object]:
    return interview.model_dump(exclude={"edited_at", "exhibitor_revision", "seeker_revision"})


async def _replace_private_entry(session: AsyncSession, offer: Interview) -> None:
    connection = await session.connection()
    await connection.execute(
        _REPLACE_PRIVATE_ENTRY,
        {
            "offer_seeker_id": offer.seeker_id,
            "offer_exhibitor_id": offer.exhibitor_id,
            "offer_starts_at": offer.starts_at,
            "offer_revision": offer.seeker_revision,
        },
    )


async def _write_row(session: AsyncSession, interview: Interview, is_new: bool) -> None:
    if interview.seeker_id and not interview.is_private and interview.status.holds_slot:
        await _replace_private_entry(session, interview)
    if is_new:
        connection = await session.connection()
        await connection.execute(_INSERT_INTERVIEW, interview.model_dump())
    else:
        await session.exec(
            update(Interview)
            .where(col(Interview.id) == interview.id)
            .values(interview.model_dump())
        )


async def _store_row(
    session: AsyncSession, interview: Interview, is_new: bool, conflict_messages: Mapping[str, str]
) -> None:
    """On a slot conflict, raise its error and leave the transaction usable."""
    try:
        async with session.begin_nested():
            await _write_row(session, interview, is_new)
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        index_name = error.orig.diag.constraint_name or ""
        if index_name not in conflict_messages:
            # The primary key: another user has just taken the same id.
            raise InterviewNotFoundError from None
        error_class = AlreadyBookedError if index_name == SEEKER_EXHIBITOR_INDEX else SlotTakenError
        raise error_class(conflict_messages[index_name]) from None


async def save_interview(
    session: AsyncSession,
    interview: Interview,
    *,
    previous: Interview | None,
    revisions: Mapping[UUID, int],
    conflict_messages: Mapping[str, str] = RECRUITER_CONFLICT_MESSAGES,
) -> Interview:
    """Store `interview` if it differs from `previous`, tell its seeker, and return the stored row.

    `revisions` has the new revision of each scope of the interview, which the caller has locked.
    """
    if previous is not None and _get_content(interview) == _get_content(previous):
        return previous
    should_notify = should_notify_seeker(interview, previous)
    interview = interview.copy_with(
        exhibitor_revision=0 if interview.is_private else revisions[interview.exhibitor_id],
        seeker_revision=revisions[interview.seeker_id] if interview.seeker_id else 0,
        calendar_sequence=interview.calendar_sequence + (1 if should_notify and previous else 0),
    )
    await _store_row(session, interview, previous is None, conflict_messages)
    if should_notify:
        await enqueue_seeker_mail(session, interview, previous)
    return interview
