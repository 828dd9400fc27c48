from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.sync.batches import BatchResponse, parse_items
from fairplanner.sync.deltas import Delta, SinceQuery
from fairplanner.user_records.service import merge_records, read_record_delta
from fairplanner.visits.models import Visit
from fairplanner.visits.schemas import VisitBatch, VisitPublic, VisitWrite

router = APIRouter(prefix="/visits", tags=[ApiTag.APP])


@router.get("")
async def list_visits(
    user: CurrentUser, session: ReadSession, since: SinceQuery = None
) -> Delta[VisitPublic]:
    return await read_record_delta(session, user.id, since, Visit, VisitPublic)


@router.put("")
async def put_visits(
    body: VisitBatch, user: LockedUser, session: WriteSession
) -> BatchResponse[VisitPublic]:
    """Merge per exhibitor: the later `updatedAt` wins. A result's `id` is the exhibitor's."""
    items = parse_items(body.items, VisitWrite, "exhibitorId")
    return await merge_records(session, user.id, items, Visit, VisitPublic)
