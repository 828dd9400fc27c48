from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.sync.batches import BatchResponse, parse_items
from fairplanner.sync.deltas import Delta, SinceQuery
from fairplanner.sync.field_merge import accept_newer_fields
from fairplanner.user_records.service import merge_records, read_record_delta
from fairplanner.visits.models import Visit
from fairplanner.visits.schemas import VisitBatch, VisitPublic, VisitWrite

router = APIRouter(prefix="/visits", tags=[ApiTag.APP])


@router.get("")
async def list_visits(
    user: CurrentUser, session: ReadSession, since: SinceQuery = None
) -> Delta[VisitPublic]:
    return await read_record_delta(session, user.id, since, Visit, VisitPublic)


def _merge_visit(visit: Visit, write: VisitWrite) -> bool:
    flags = write.model_dump(
        by_alias=False,
        exclude={"exhibitor_id", "updated_at", "field_updated_at"},
        exclude_none=True,
    )
    newer_flags = accept_newer_fields(visit, flags, write.field_updated_at, write.updated_at)
    visit.sqlmodel_update(newer_flags)
    return bool(newer_flags)


@router.put("")
async def put_visits(
    body: VisitBatch, user: LockedUser, session: WriteSession
) -> BatchResponse[VisitPublic]:
    """Merge per flag: the later `updatedAt` wins. A result's `id` is the exhibitor's."""
    items = parse_items(body.items, VisitWrite, "exhibitorId")
    return await merge_records(session, user.id, items, Visit, VisitPublic, _merge_visit)
