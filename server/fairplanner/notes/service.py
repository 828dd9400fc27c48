from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.errors import ExhibitorNotFoundError
from fairplanner.core.clock import clamp_to_current_time
from fairplanner.notes.models import Note
from fairplanner.notes.schemas import MAX_REPLACED_TEXT_COUNT, NotePublic, NoteWrite
from fairplanner.sync.revisions import increment_revision, require_epoch
from fairplanner.user_records.service import load_exhibitor_summaries, serialize_record


def _store_overwritten_text(note: Note, overwritten_text: str, revision: int) -> None:
    if overwritten_text not in note.text and overwritten_text not in note.replaced_texts:
        note.replaced_texts = [*note.replaced_texts, overwritten_text][-MAX_REPLACED_TEXT_COUNT:]
        note.revision = revision


def _discard_texts(note: Note, discarded_texts: list[str], revision: int) -> None:
    newest_texts = note.replaced_texts[-MAX_REPLACED_TEXT_COUNT:]
    kept_texts = [text for text in newest_texts if text not in discarded_texts]
    if kept_texts != note.replaced_texts:
        note.replaced_texts = kept_texts
        note.revision = revision


def _merge_write(note: Note, write: NoteWrite, revision: int) -> None:
    updated_at = clamp_to_current_time(write.updated_at)
    if updated_at <= note.updated_at:
        _store_overwritten_text(note, write.text, revision)
        return

    # A base revision above the stored one dates from before a restore.
    has_seen_stored_text = (
        write.base_revision is not None
        and note.text_revision <= write.base_revision <= note.revision
    )
    stored_text = note.text
    note.text = write.text
    note.updated_at = updated_at
    note.revision = note.text_revision = revision
    if not has_seen_stored_text:
        _store_overwritten_text(note, stored_text, revision)


async def save_note(
    session: AsyncSession, user_id: UUID, exhibitor_id: UUID, write: NoteWrite
) -> NotePublic:
    if write.epoch:
        await require_epoch(session, write.epoch)
    exhibitors = await load_exhibitor_summaries(session, [exhibitor_id])
    if exhibitor_id not in exhibitors:
        raise ExhibitorNotFoundError
    revision = await increment_revision(session, user_id)
    note = await session.get(Note, {"user_id": user_id, "exhibitor_id": exhibitor_id})
    if note is None:
        note = Note(
            user_id=user_id,
            exhibitor_id=exhibitor_id,
            text=write.text,
            updated_at=clamp_to_current_time(write.updated_at),
            revision=revision,
            text_revision=revision,
        )
        session.add(note)
    else:
        # Discarding comes first, so that it cannot remove a text that this write replaces.
        _discard_texts(note, write.discarded_texts, revision)
        if not write.is_text_unchanged:
            _merge_write(note, write, revision)
    for replaced_text in write.replaced_texts:
        _store_overwritten_text(note, replaced_text, revision)
    return serialize_record(note, exhibitors[exhibitor_id], NotePublic)
