from uuid import UUID

from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.notes.models import Note
from fairplanner.notes.schemas import NotePublic, NoteWrite
from fairplanner.notes.service import save_note
from fairplanner.sync.deltas import Delta, SinceQuery
from fairplanner.user_records.service import read_record_delta

router = APIRouter(prefix="/notes", tags=[ApiTag.APP])


@router.get("")
async def list_notes(
    user: CurrentUser, session: ReadSession, since: SinceQuery = None
) -> Delta[NotePublic]:
    """A cleared note is an item whose `text` is empty."""
    return await read_record_delta(session, user.id, since, Note, NotePublic)


@router.put("/{exhibitor_id}")
async def put_note(
    exhibitor_id: UUID, body: NoteWrite, user: LockedUser, session: WriteSession
) -> NotePublic:
    """The later `updatedAt` wins. A text lost to a conflict goes to `replacedTexts`."""
    return await save_note(session, user.id, exhibitor_id, body)
