"""Writes a recruiter's own assessments. The later `updated_at` wins."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME, Assessment
from fairplanner.assessments.schemas import AssessmentDeletion, AssessmentWrite
from fairplanner.assessments.seekers import CodeMatches
from fairplanner.core.clock import clamp_to_current_time
from fairplanner.memberships.models import Membership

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


def _build_row(write: AssessmentWrite, matches: CodeMatches) -> dict[str, Any]:
    row = write.model_dump(by_alias=False) | {
        "created_at": clamp_to_current_time(write.created_at),
        "updated_at": clamp_to_current_time(write.updated_at),
        "is_code_unknown": write.seeker_code is not None and matches.is_unknown(write.seeker_code),
    }
    if write.seeker_code in matches.retired_codes:
        row |= {"walk_up_name": DELETED_ACCOUNT_NAME, "walk_up_contact": None}
    return row


async def upsert_assessments(
    session: AsyncSession,
    membership: Membership,
    revision: int,
    writes: Sequence[AssessmentWrite],
    matches: CodeMatches,
) -> None:
    if not writes:
        return
    shared_values = {
        "recruiter_id": membership.user_id,
        "fair_id": membership.fair_id,
        "revision": revision,
    }
    # One statement cannot update a row twice, so only the latest write of each id is kept.
    latest_writes = {write.id: write for write in sorted(writes, key=lambda item: item.updated_at)}
    rows = [_build_row(write, matches) | shared_values for write in latest_writes.values()]
    connection = await session.connection()
    await connection.execute(_UPSERT_OWN_ASSESSMENT, rows)


async def delete_assessments(
    session: AsyncSession,
    membership: Membership,
    revision: int,
    deletions: Sequence[AssessmentDeletion],
) -> None:
    """Soft-delete stored rows and leave their content as it is."""
    if not deletions:
        return
    statement = (
        update(Assessment)
        .where(
            col(Assessment.id) == bindparam("assessment_id"),
            col(Assessment.recruiter_id) == membership.user_id,
            col(Assessment.exhibitor_id) == membership.exhibitor_id,
            col(Assessment.updated_at) < bindparam("deleted_at"),
        )
        .values(deleted=True, updated_at=bindparam("deleted_at"), revision=revision)
    )
    parameters = [
        {"assessment_id": deletion.id, "deleted_at": clamp_to_current_time(deletion.updated_at)}
        for deletion in deletions
    ]
    connection = await session.connection()
    await connection.execute(statement, parameters)
