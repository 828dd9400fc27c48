from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairplanner.core.fields import Boolean
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.batches import BatchItems
from fairplanner.sync.field_merge import FieldTimestamps
from fairplanner.user_records.schemas import ExhibitorSummary, UserRecordWrite

StopNumber = Annotated[
    int,
    Field(
        ge=0,
        le=100_000,
        strict=True,
        description="The booth's number in the walking order when it was visited, or 0.",
    ),
]


class VisitPublic(ApiSchema):
    exhibitor_id: UUID
    is_visited: bool
    is_followed_up: bool
    is_top_choice: bool
    stop_number: StopNumber
    updated_at: datetime
    field_updated_at: FieldTimestamps
    exhibitor: ExhibitorSummary


class VisitWrite(UserRecordWrite):
    """An omitted flag keeps its value. One that `fieldUpdatedAt` lacks dates from `updatedAt`."""

    is_visited: Boolean | None = None
    is_followed_up: Boolean | None = None
    is_top_choice: Boolean | None = None
    stop_number: StopNumber | None = None
    field_updated_at: FieldTimestamps = Field(default_factory=dict)


class VisitBatch(ApiSchema):
    items: BatchItems[VisitWrite]
