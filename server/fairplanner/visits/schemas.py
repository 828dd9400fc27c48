from datetime import datetime
from uuid import UUID

from fairplanner.core.fields import Boolean
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.batches import BatchItems
from fairplanner.user_records.schemas import ExhibitorSummary, UserRecordWrite


class VisitPublic(ApiSchema):
    exhibitor_id: UUID
    is_visited: bool
    is_followed_up: bool
    updated_at: datetime
    exhibitor: ExhibitorSummary


class VisitWrite(UserRecordWrite):
    is_visited: Boolean
    is_followed_up: Boolean


class VisitBatch(ApiSchema):
    items: BatchItems[VisitWrite]
