from datetime import datetime

from fairplanner.core.models import Entity


class Fair(Entity, table=True):
    name: str
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    venue: str
    city: str
    published: bool = False
    has_recruiter_access: bool = True
