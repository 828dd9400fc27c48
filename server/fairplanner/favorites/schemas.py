from datetime import datetime
from uuid import UUID

from fairplanner.core.fields import Boolean
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.batches import BatchItems
from fairplanner.user_records.schemas import UserRecordWrite


class FavoritePublic(ApiSchema):
    exhibitor_id: UUID
    is_favorite: bool
    created_at: datetime
    updated_at: datetime


class FavoriteWrite(UserRecordWrite):
    is_favorite: Boolean


class FavoriteBatch(ApiSchema):
    items: BatchItems[FavoriteWrite]
