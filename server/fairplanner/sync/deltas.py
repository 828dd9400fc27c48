from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated, Generic
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.schemas import ApiSchema, SchemaT
from fairplanner.sync.revisions import Cursor, read_cursor

SinceQuery = Annotated[
    str | None, Query(description="The `cursor` of the previous response. Omit it for a snapshot.")
]


class Delta(ApiSchema, Generic[SchemaT]):
    items: list[SchemaT]
    deleted_ids: list[UUID]
    cursor: str
    is_snapshot: bool


@dataclass(frozen=True)
class DeltaRange:
    """The revisions that a client lacks. `since_revision` is None for a snapshot.

    `cursor` must be read before the rows: a row that commits in between is then delivered twice
    instead of never.
    """

    cursor: Cursor
    since_revision: int | None

    @property
    def is_snapshot(self) -> bool:
        return self.since_revision is None

    @property
    def is_empty(self) -> bool:
        """True if the scope has not been written since, so that no row needs to be read."""
        return self.cursor.revision == (self.since_revision or 0)

    def filter_revision(self, revision_column: int | None) -> ColumnElement[bool]:
        """Return the WHERE condition for a model's `revision_column`, such as `Note.revision`."""
        if self.since_revision is None:
            return true()
        return col(revision_column) > self.since_revision

    def build_delta(
        self, items: Iterable[SchemaT], deleted_ids: Iterable[UUID] = ()
    ) -> Delta[SchemaT]:
        return Delta(
            items=list(items),
            deleted_ids=[] if self.is_snapshot else list(deleted_ids),
            cursor=self.cursor.encode(),
            is_snapshot=self.is_snapshot,
        )


async def read_delta_range(session: AsyncSession, scope_id: UUID, since: str | None) -> DeltaRange:
    cursor = await read_cursor(session, scope_id)
    return DeltaRange(cursor, cursor.resolve_since(since))
