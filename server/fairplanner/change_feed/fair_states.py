"""The part of the feed that every user of a fair shares, read once per change and worker."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.versions import FairVersion, load_fair_version, read_fair_version
from fairplanner.change_feed.resources import FAIR_RESOURCES
from fairplanner.core.database import Database
from fairplanner.notifications.models import Notification
from fairplanner.notifications.service import find_sent_notifications
from fairplanner.sync.loading_cache import LoadingCache

MAX_CACHED_STATE_COUNT = 64

_SELECT_RESOURCE_REVISIONS: Select[*tuple[int | None, ...]] = select(
    *(resource.select_revision(bindparam("fair_id")) for resource in FAIR_RESOURCES)
)


@dataclass(frozen=True)
class FairState:
    version: FairVersion
    revisions: dict[str, int] = field(compare=False)
    notifications: list[Notification] = field(compare=False)


async def _read_state(session: AsyncSession, fair_id: UUID | None) -> FairState:
    version = await read_fair_version(session, fair_id)
    revisions = {"fairs": version.fair_list_revision}
    if fair_id is None:
        return FairState(version, revisions, [])
    connection = await session.connection()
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

        version = await load_fair_version(self._database, fair_id)
        return await self._states.get_value(version, read_snapshot)
