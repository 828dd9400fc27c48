"""Deltas of a fair's content. They are the same for every user, so their bodies are cached."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from sqlalchemy import bindparam, exists
from sqlmodel import col, select

from fairplanner.auth.dependencies import TokenClaimsDep
from fairplanner.auth.tokens import TokenClaims
from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.catalog.models import Fair
from fairplanner.core.database import Database, DatabaseDep
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.deltas import Delta, DeltaRange, SinceQuery
from fairplanner.sync.models import FairContent
from fairplanner.sync.response_cache import ResponseCache
from fairplanner.sync.revisions import SELECT_EPOCH_AND_REVISION, Cursor
from fairplanner.users.lookup import get_user
from fairplanner.users.models import User

# A cache hit costs this one statement.
_SELECT_CURSOR_AND_ACCESS = SELECT_EPOCH_AND_REVISION.add_columns(
    exists().where(col(User.id) == bindparam("user_id")),
    exists().where(col(Fair.id) == bindparam("scope_id"), col(Fair.published)),
)


@dataclass(frozen=True)
class FairDeltaReader:
    request: Request
    database: Database
    delta_range: DeltaRange

    async def get_response(self, table: type[FairContent], schema: type[ApiSchema]) -> Response:
        """Return the delta of `table`, with `schema` read from each row's attributes."""
        cache: ResponseCache = self.request.app.state.response_cache
        key = (table, self.delta_range)
        return await cache.get_response(self.request, key, lambda: self._load_delta(table, schema))

    async def _load_delta(
        self, table: type[FairContent], schema: type[ApiSchema]
    ) -> Delta[ApiSchema]:
        async with self.database.create_read_session() as session:
            result = await session.exec(
                select(table)
                .where(table.fair_id == self.delta_range.cursor.scope_id)
                .where(self.delta_range.filter_revision(table.revision))
            )
            rows = result.all()
        return self.delta_range.build_delta(
            (schema.model_validate(row) for row in rows if not row.is_deleted),
            (row.id for row in rows if row.is_deleted),
        )


async def read_fair_cursor(database: Database, claims: TokenClaims, fair_id: UUID) -> Cursor:
    """Authenticate the user, require a published fair and read its cursor."""
    result = await database.execute_autocommit(
        _SELECT_CURSOR_AND_ACCESS, {"scope_id": fair_id, "user_id": claims.user_id}
    )
    epoch, revision, is_user_stored, is_fair_published = result.one()
    if not is_user_stored:
        async with database.create_read_session() as session:
            await get_user(session, claims.user_id)
    if not is_fair_published:
        raise FairNotFoundError
    return Cursor(epoch, fair_id, revision)


async def get_fair_delta_reader(
    request: Request,
    claims: TokenClaimsDep,
    database: DatabaseDep,
    fair_id: UUID,
    since: SinceQuery = None,
) -> FairDeltaReader:
    cursor = await read_fair_cursor(database, claims, fair_id)
    return FairDeltaReader(request, database, DeltaRange(cursor, cursor.resolve_since(since)))


FairDeltaReaderDep = Annotated[FairDeltaReader, Depends(get_fair_delta_reader)]
