"""The part of the feed that every user of a fair shares, read once per change and worker."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Select, bindparam, cast, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Fair
from fairplanner.change_feed.resources import FAIR_RESOURCES
from fairplanner.core.batch_loader import unnest_id_arrays
from fairplanner.core.database import Database
from fairplanner.notifications.models import Notification, get_notification_scope_id
from fairplanner.notifications.service import find_sent_notifications
from fairplanner.sync.loading_cache import LoadingCache
from fairplanner.sync.models import DatabaseEpoch
from fairplanner.sync.revisions import select_scope_revision

MAX_CACHED_STATE_COUNT = 64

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
_SELECT_RESOURCE_REVISIONS: Select[*tuple[int | None, ...]] = select(
    *(resource.select_revision(bindparam("fair_id")) for resource in FAIR_RESOURCES)
)


class FairVersion(NamedTuple):
    """The counters that identify a FairState. `fair_id` is None for a client with no fair."""

    fair_id: UUID | None
    epoch: UUID
    fair_list_revision: int
    is_published: bool
    content_revision: int
    notification_revision: int


@dataclass(frozen=True)
class FairState:
    version: FairVersion
    revisions: dict[str, int] = field(compare=False)
    notifications: list[Notification] = field(compare=False)


def _build_parameters(fair_ids: list[UUID | None]) -> dict[str, list[UUID | None]]:
    scope_ids = [get_notification_scope_id(fair_id) if fair_id else None for fair_id in fair_ids]
    return {"fair_ids": fair_ids, "notification_scope_ids": scope_ids}


async def _load_versions(
    database: Database, fair_ids: list[UUID | None]
) -> dict[UUID | None, FairVersion]:
    result = await database.execute_autocommit(_SELECT_VERSIONS, _build_parameters(fair_ids))
    return {row.fair_id: FairVersion(*row) for row in result}


async def _read_state(session: AsyncSession, fair_id: UUID | None) -> FairState:
    connection = await session.connection()
    result = await connection.execute(_SELECT_VERSIONS, _build_parameters([fair_id]))
    version = FairVersion(*result.one())
    revisions = {"fairs": version.fair_list_revision}
    if fair_id is None:
        return FairState(version, revisions, [])
    row = (await connection.execute(_SELECT_RESOURCE_REVISIONS, {"fair_id": fair_id})).one()
    for resource, revision in zip(FAIR_RESOURCES, row, strict=True):
        revisions[f"{resource.name}:{fair_id}"] = revision or 0
    return FairState(version, revisions, await find_sent_notifications(session, fair_id))


class FairStateReader:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._states: LoadingCache[FairState] = LoadingCache(MAX_CACHED_STATE_COUNT)

    async def load_state(self, fair_id: UUID | None) -> FairState:
        """Return the current state, which is read only if its version has changed."""

        async def read_snapshot() -> FairState:
            async with self._database.create_snapshot_session.begin() as session:
                return await _read_state(session, fair_id)

        version = await self._database.load_batched(_load_versions, fair_id)
        return await self._states.get_value(version, read_snapshot)
