from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairplanner.core.fields import Count, Text, Timestamp
from fairplanner.core.schemas import ApiSchema
from fairplanner.user_records.schemas import ExhibitorSummary

MAX_NOTE_LENGTH = 4000
MAX_REPLACED_TEXT_COUNT = 20

NoteText = Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)]


class NotePublic(ApiSchema):
    id: UUID
    exhibitor_id: UUID
    text: str
    updated_at: datetime
    revision: int
    replaced_texts: list[str] = Field(
        description=f"The last {MAX_REPLACED_TEXT_COUNT} texts that lost a conflict, oldest first."
    )
    exhibitor: ExhibitorSummary


class NoteWrite(ApiSchema):
    text: NoteText
    updated_at: Timestamp
    base_revision: Count | None = Field(
        default=None, description="The `revision` that the editor loaded, if it loaded a note."
    )
    epoch: UUID | None = Field(
        default=None,
        description="The `epoch` of the last poll. After a restore the answer is 409 "
        "`epoch_changed`, because `baseRevision` then names another text.",
    )
    replaced_texts: list[NoteText] = Field(
        default=[],
        max_length=MAX_REPLACED_TEXT_COUNT,
        description="Texts to add to `replacedTexts`, which a restored backup may lack.",
    )
    discarded_texts: list[NoteText] = Field(
        default=[],
        max_length=MAX_REPLACED_TEXT_COUNT,
        description="Texts to remove from `replacedTexts`.",
    )
    is_text_unchanged: bool = Field(
        default=False, description="If true, a stored note ignores `text` and `updatedAt`."
    )
