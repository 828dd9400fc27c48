from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.interviews.cancellations import cancel_exhibitor_interviews


async def withdraw_exhibitors(
    session: AsyncSession, exhibitor_ids: Collection[UUID], revision: int
) -> None:
    """Take exhibitors out of the app. The caller holds their fair's lock, at `revision`."""
    await session.exec(
        update(Exhibitor)
        .where(col(Exhibitor.id).in_(exhibitor_ids))
        .values(is_deleted=True, revision=revision, updated_at=get_current_time())
    )
    await cancel_exhibitor_interviews(session, exhibitor_ids)
