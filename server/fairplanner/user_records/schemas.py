from datetime import datetime
from uuid import UUID

from fairplanner.core.fields import Timestamp
from fairplanner.core.schemas import ApiSchema


class ExhibitorSummary(ApiSchema):
    """Enough to list a record whose exhibitor is withdrawn or whose fair is not downloaded."""

    id: UUID
    name: str
    website: str | None
    contact_email: str | None
    fair_id: UUID
    fair_name: str
    fair_starts_at: datetime


class UserRecordWrite(ApiSchema):
    exhibitor_id: UUID
    updated_at: Timestamp
