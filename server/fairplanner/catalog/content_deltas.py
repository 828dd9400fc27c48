"""Deltas of a fair's content. They are the same for every user, so their bodies are cached."""

from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.auth.dependencies import SignedInClaims
from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.catalog.versions import load_fair_version
from fairplanner.core.database import Database, get_database
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.deltas import DeltaRange, SinceQuery, read_delta_range
from fairplanner.sync.models import FairContent
from fairplanner.sync.response_cache import ResponseCache
from fairplanner.sync.revisions import Cursor

DeltaLoader = Callable[[AsyncSession, DeltaRange], Awaitable[ApiSchema]]


@dataclass(frozen=True)
class FairDeltaReader:
    request: Request
    database: Database
    cursor: Cursor
    since: str | None

    async def get_response(self, table: type[FairContent], schema: type[ApiSchema]) -> Response:
        """Return the delta of `table`, with `schema` read from each row's attributes."""

        async def load_delta(session: AsyncSession, delta_range: DeltaRange) -> ApiSchema:
            result = await session.exec(
                select(table)
                .where(table.fair_id == self.cursor.scope_id)
                .where(delta_range.filter_revision(table.revision))
            )
            rows = result.all()
            return delta_range.build_delta(
                (schema.model_validate(row) for row in rows if not row.is_deleted),
                (row.id for row in rows if row.is_deleted),
            )

        return await self.get_cached_response(table, load_delta)

    async def get_cached_response(self, resource: Hashable, load_delta: DeltaLoader) -> Response:
        """`load_delta` runs on a cache miss, in the snapshot that its range was read in.

        A body therefore holds the fair exactly as of its cursor, and a phone can tell from equal
        cursors that exhibitors, booths and plan belong together.
        """

        async def load_body() -> ApiSchema:
            async with self.database.create_snapshot_session.begin() as session:
                delta_range = await read_delta_range(session, self.cursor.scope_id, self.since)
                return await load_delta(session, delta_range)

        cache: ResponseCache = self.request.app.state.response_cache
        key = (resource, self.cursor, self.cursor.resolve_since(self.since))
        return await cache.get_response(self.request, key, load_body)


async def get_fair_delta_reader(
    request: Request, _claims: SignedInClaims, fair_id: UUID, since: SinceQuery = None
) -> FairDeltaReader:
    database = await get_database(request)
    version = await load_fair_version(database, fair_id)
    if not version.is_published:
        raise FairNotFoundError
    cursor = Cursor(version.epoch, fair_id, version.content_revision)
    return FairDeltaReader(request, database, cursor, since)


FairDeltaReaderDep = Annotated[FairDeltaReader, Depends(get_fair_delta_reader)]
