"""Pull and push of the rows that a user keeps per exhibitor: favorites, visits and notes."""

from collections.abc import Callable, Collection, Sequence
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.errors import ExhibitorNotFoundError
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.clock import clamp_to_current_time
from fairplanner.core.schemas import SchemaT
from fairplanner.sync.batches import BatchResponse, BatchResult, InvalidItem
from fairplanner.sync.deltas import Delta, read_delta_range
from fairplanner.sync.revisions import increment_revision
from fairplanner.user_records.models import UserRecord
from fairplanner.user_records.schemas import ExhibitorSummary, UserRecordWrite

NEVER_UPDATED = datetime.min.replace(tzinfo=UTC)

RecordT = TypeVar("RecordT", bound=UserRecord)
WriteT = TypeVar("WriteT", bound=UserRecordWrite)


async def load_exhibitor_summaries(
    session: AsyncSession, exhibitor_ids: Collection[UUID]
) -> dict[UUID, ExhibitorSummary]:
    """Return summaries by id, withdrawn exhibitors and unpublished fairs included."""
    if not exhibitor_ids:
        return {}
    result = await session.exec(
        select(Exhibitor, Fair.name, Fair.starts_at)
        .join(Fair)
        .where(col(Exhibitor.id).in_(exhibitor_ids))
    )
    return {
        exhibitor.id: ExhibitorSummary(
            id=exhibitor.id,
            name=exhibitor.name,
            website=exhibitor.website,
            contact_email=exhibitor.contact_email,
            fair_id=exhibitor.fair_id,
            fair_name=fair_name,
            fair_starts_at=fair_starts_at,
        )
        for exhibitor, fair_name, fair_starts_at in result
    }


def serialize_record(
    record: UserRecord, exhibitor: ExhibitorSummary, schema: type[SchemaT]
) -> SchemaT:
    return schema.model_validate({**record.model_dump(), "exhibitor": exhibitor})


async def read_record_delta(
    session: AsyncSession,
    user_id: UUID,
    since: str | None,
    table: type[UserRecord],
    schema: type[SchemaT],
) -> Delta[SchemaT]:
    delta_range = await read_delta_range(session, user_id, since)
    if delta_range.is_empty:
        return delta_range.build_delta([])
    result = await session.exec(
        select(table).where(table.user_id == user_id, delta_range.filter_revision(table.revision))
    )
    records = result.all()
    exhibitors = await load_exhibitor_summaries(session, [row.exhibitor_id for row in records])
    return delta_range.build_delta(
        serialize_record(record, exhibitors[record.exhibitor_id], schema) for record in records
    )


async def merge_records(
    session: AsyncSession,
    user_id: UUID,
    items: Sequence[WriteT | InvalidItem],
    table: type[RecordT],
    schema: type[SchemaT],
    merge_write: Callable[[RecordT, WriteT], bool],
) -> BatchResponse[SchemaT]:
    """Store `items`. `merge_write` applies one to its row, and returns whether any of it won."""
    revision = await increment_revision(session, user_id)
    exhibitor_ids = {item.exhibitor_id for item in items if not isinstance(item, InvalidItem)}
    exhibitors = await load_exhibitor_summaries(session, exhibitor_ids)
    stored_records = await session.exec(
        select(table).where(table.user_id == user_id, col(table.exhibitor_id).in_(exhibitor_ids))
    )
    records = {record.exhibitor_id: record for record in stored_records}

    def merge_item(item: WriteT | InvalidItem) -> BatchResult[SchemaT]:
        if isinstance(item, InvalidItem):
            return BatchResult.reject(item.id, item.error)
        if item.exhibitor_id not in exhibitors:
            return BatchResult.reject(item.exhibitor_id, ExhibitorNotFoundError())
        if item.exhibitor_id not in records:
            records[item.exhibitor_id] = table(
                user_id=user_id, exhibitor_id=item.exhibitor_id, updated_at=NEVER_UPDATED
            )
        record = records[item.exhibitor_id]
        if merge_write(record, item):
            record.updated_at = max(record.updated_at, clamp_to_current_time(item.updated_at))
            record.revision = revision
            session.add(record)
        stored_item = serialize_record(record, exhibitors[item.exhibitor_id], schema)
        return BatchResult.accept(item.exhibitor_id, stored_item)

    results = [merge_item(item) for item in items]
    return BatchResponse(results=results)
