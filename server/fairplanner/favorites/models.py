from datetime import datetime

from sqlmodel import Field

from fairplanner.core.clock import get_current_time
from fairplanner.user_records.models import UserRecord


class Favorite(UserRecord, table=True):
    """An unstarred row is kept, because its `updated_at` must be compared with a queued star's."""

    is_favorite: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
