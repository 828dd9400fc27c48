from datetime import datetime
from uuid import UUID

from fairplanner.core.schemas import ApiSchema


class MembershipDetail(ApiSchema):
    id: UUID
    exhibitor_id: UUID
    exhibitor_name: str
    display_name: str
    email: str
    created_at: datetime
