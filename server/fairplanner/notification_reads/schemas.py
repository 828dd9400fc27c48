from uuid import UUID

from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.batches import BatchItems


class NotificationReadItem(ApiSchema):
    notification_id: UUID


class NotificationReadBatch(ApiSchema):
    items: BatchItems[NotificationReadItem]
