"""Revision counters and the cursors made of them.

Timestamps and sequences skip rows whose transaction commits late. A counter does not: its row
lock is held until the commit, so a scope's revisions become visible in order.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.sync.models import DatabaseEpoch, RevisionCounter

# The payload of a notification on this channel is the fair's id.
FAIR_REVISION_CHANNEL = "fair_changed"

SELECT_EPOCH_AND_REVISION = select(
    DatabaseEpoch.epoch,
    func.coalesce(
        select(RevisionCounter.revision)
        .where(RevisionCounter.scope_id == bindparam("scope_id"))
        .scalar_subquery(),
        0,
    ),
)


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    scope_id: UUID
    revision: int

    def encode(self) -> str:
        return f"{self.epoch.hex}.{self.scope_id.hex}.{self.revision}"

    def resolve_since(self, since: str | None) -> int | None:
        """Return the revision in `since`, or None unless `since` precedes or equals this cursor."""
        try:
            epoch, scope_id, revision = (since or "").split(".")
            since_revision = int(revision)
        except ValueError:
            return None
        is_same_history = (epoch, scope_id) == (self.epoch.hex, self.scope_id.hex)
        return since_revision if is_same_history and 0 <= since_revision <= self.revision else None


async def read_cursor(session: AsyncSession, scope_id: UUID) -> Cursor:
    result = await session.exec(SELECT_EPOCH_AND_REVISION, params={"scope_id": scope_id})
    epoch, revision = result.one()
    return Cursor(epoch, scope_id, revision)


def _build_increment(values: dict[str, object] | list[dict[str, object]]) -> Insert:
    return (
        insert(RevisionCounter)
        .values(values)
        .on_conflict_do_update(
            index_elements=[col(RevisionCounter.scope_id)],
            set_={"revision": RevisionCounter.revision + 1},
        )
    )


async def increment_revision(session: AsyncSession, scope_id: UUID) -> int:
    """Return the scope's next revision, and lock the scope until `session` ends its transaction.

    Call it before reading the rows to be changed, so that writers of one scope are serialized.
    """
    increment = _build_increment({"scope_id": scope_id, "revision": 1})
    result = await session.exec(increment.returning(col(RevisionCounter.revision)))
    revision: int = result.scalar_one()
    return revision


async def increment_revisions(session: AsyncSession, scope_ids: Iterable[UUID]) -> None:
    """`increment_revision` for one or more distinct scopes, in one statement."""
    # Locking in sorted order prevents a deadlock between two writers of several scopes.
    await session.exec(
        _build_increment([{"scope_id": scope_id, "revision": 1} for scope_id in sorted(scope_ids)])
    )


async def notify_fair_change(session: AsyncSession, fair_id: UUID) -> None:
    """Wake the fair's event streams in every worker when the transaction commits."""
    await session.exec(select(func.pg_notify(FAIR_REVISION_CHANNEL, str(fair_id))))


async def increment_fair_revision(session: AsyncSession, fair_id: UUID) -> int:
    """`increment_revision` that also notifies every worker when the transaction commits."""
    revision = await increment_revision(session, fair_id)
    await notify_fair_change(session, fair_id)
    return revision


async def rotate_epoch(session: AsyncSession) -> None:
    """Invalidate every cursor that clients hold."""
    await session.exec(update(DatabaseEpoch).values(epoch=uuid4()))
