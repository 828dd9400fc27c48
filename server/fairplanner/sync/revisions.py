"""Revision counters and the cursors made of them.

Timestamps and sequences skip rows whose transaction commits late. A counter does not: its row
lock is held until the commit, so a scope's revisions become visible in order.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import ConflictError
from fairplanner.sync.models import DatabaseEpoch, RevisionCounter

# The payload of a notification on this channel is the id of the scope that changed.
CHANGE_CHANNEL = "scope_changed"
# A change in this scope, such as to the list of fairs or the epoch, concerns every client.
GLOBAL_SCOPE_ID = UUID(int=0)


def select_scope_revision(scope_id: ColumnExpressionArgument[UUID]) -> ColumnElement[int]:
    counter = select(RevisionCounter.revision).where(RevisionCounter.scope_id == scope_id)
    return func.coalesce(counter.scalar_subquery(), 0)


_SELECT_EPOCH_AND_REVISION = select(
    DatabaseEpoch.epoch, select_scope_revision(bindparam("scope_id"))
)

_SELECT_EPOCH = select(DatabaseEpoch.epoch)

_scope_ids = func.unnest(bindparam("scope_ids", type_=ARRAY(Uuid)))
_INCREMENT_AND_NOTIFY = (
    insert(RevisionCounter)
    .from_select(["scope_id", "revision"], select(_scope_ids, literal(1)))
    .on_conflict_do_update(
        index_elements=[col(RevisionCounter.scope_id)],
        set_={"revision": RevisionCounter.revision + 1},
    )
    .returning(
        col(RevisionCounter.scope_id),
        col(RevisionCounter.revision),
        func.pg_notify(CHANGE_CHANNEL, cast(RevisionCounter.scope_id, Text)),
    )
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
    connection = await session.connection()
    result = await connection.execute(_SELECT_EPOCH_AND_REVISION, {"scope_id": scope_id})
    epoch, revision = result.one()
    return Cursor(epoch, scope_id, revision)


async def increment_revisions(session: AsyncSession, scope_ids: Iterable[UUID]) -> dict[UUID, int]:
    """`increment_revision` for several scopes in one statement. Returns revisions by scope id."""
    connection = await session.connection()
    # Locking in sorted order prevents a deadlock between two writers of several scopes.
    result = await connection.execute(_INCREMENT_AND_NOTIFY, {"scope_ids": sorted(set(scope_ids))})
    return {row.scope_id: row.revision for row in result}


async def increment_revision(session: AsyncSession, scope_id: UUID) -> int:
    """Return the scope's next revision, lock the scope, and wake its streams at the commit.

    Call it before reading the rows to be changed, so that writers of one scope are serialized.
    """
    return (await increment_revisions(session, [scope_id]))[scope_id]


async def notify_change(session: AsyncSession, scope_id: UUID) -> None:
    """Wake the scope's streams at the commit, for a change that takes no revision."""
    await session.exec(select(func.pg_notify(CHANGE_CHANNEL, str(scope_id))))


async def require_epoch(session: AsyncSession, epoch: UUID) -> None:
    """Refuse a write that is based on revisions from before a restore."""
    if (await session.exec(_SELECT_EPOCH)).one() != epoch:
        raise ConflictError("epoch_changed", "Your data is being restored. Try again shortly.")


async def rotate_epoch(session: AsyncSession) -> None:
    """Invalidate every cursor that clients hold."""
    await session.exec(update(DatabaseEpoch).values(epoch=uuid4()))
    await notify_change(session, GLOBAL_SCOPE_ID)
