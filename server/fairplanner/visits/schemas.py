from datetime import datetime
from uuid import UUID

from pydantic import Field

from fairplanner.core.fields import Boolean
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.batches import BatchItems
from fairplanner.sync.field_merge import FieldTimestamps
from fairplanner.user_records.schemas import ExhibitorSummary, UserRecordWrite


class VisitPublic(ApiSchema):
    exhibitor_id: UUID
    is_visited: bool
    is_followed_up: bool
    updated_at: datetime
    field_updated_at: FieldTimestamps
    exhibitor: ExhibitorSummary


class VisitWrite(UserRecordWrite):
    """An omitted flag keeps its value. One that `fieldUpdatedAt` lacks dates from `updatedAt`."""

    is_visited: Boolean | None = None
    is_followed_up: Boolean | None = None
    field_updated_at: FieldTimestamps = Field(default_factory=dict)


class VisitBatch(ApiSchema):
    items: BatchItems[VisitWrite]
