"""The counters under which a worker caches what all users of a fair share."""

from functools import lru_cache
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import BigInteger, cast, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Fair
from fairplanner.core.batch_loader import unnest_id_arrays
from fairplanner.core.database import Database
from fairplanner.sync.models import DatabaseEpoch
from fairplanner.sync.revisions import select_scope_revision

_requested = unnest_id_arrays("fair_ids", "notification_scope_ids")
_SELECT_VERSIONS = select(
    _requested.c.fair_ids.label("fair_id"),
    select(col(DatabaseEpoch.epoch)).scalar_subquery(),
    # Each fair's revision only grows, so the sum changes with any of them, in any commit order.
    select(cast(func.coalesce(func.sum(Fair.revision), 0), BigInteger)).scalar_subquery(),
    exists().where(col(Fair.id) == _requested.c.fair_ids, col(Fair.published)),
    select_scope_revision(_requested.c.fair_ids),
    select_scope_revision(_requested.c.notification_scope_ids),
)


class FairVersion(NamedTuple):
    """`fair_id` is None for a client with no fair."""

    fair_id: UUID | None
    epoch: UUID
    fair_list_revision: int
    is_published: bool
    content_revision: int
    notification_revision: int


@lru_cache
def get_notification_scope_id(fair_id: UUID) -> UUID:
    """Notifications have their own scope, so that one leaves the cursor of the fair's content."""
    return uuid5(fair_id, "notifications")


def _build_parameters(fair_ids: list[UUID | None]) -> dict[str, list[UUID | None]]:
    scope_ids = [get_notification_scope_id(fair_id) if fair_id else None for fair_id in fair_ids]
    return {"fair_ids": fair_ids, "notification_scope_ids": scope_ids}


async def _load_versions(
    database: Database, fair_ids: list[UUID | None]
) -> dict[UUID | None, FairVersion]:
    result = await database.execute_autocommit(_SELECT_VERSIONS, _build_parameters(fair_ids))
    return {row.fair_id: FairVersion(*row) for row in result}


async def load_fair_version(database: Database, fair_id: UUID | None) -> FairVersion:
    """Return the current version, in one statement with those of concurrent requests."""
    versions = await database.load_batched(_load_versions, [fair_id])
    return versions[fair_id]


async def read_fair_version(session: AsyncSession, fair_id: UUID | None) -> FairVersion:
    """Return the version in `session`'s snapshot."""
    connection = await session.connection()
    result = await connection.execute(_SELECT_VERSIONS, _build_parameters([fair_id]))
    return FairVersion(*result.one())
