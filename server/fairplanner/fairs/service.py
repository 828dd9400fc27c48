from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import NotFoundError
from fairplanner.fairs.models import Fair
from fairplanner.fairs.schemas import FairPublic
from fairplanner.floor_plans.models import FloorPlan

_SELECT_FAIRS = (
    select(Fair, FloorPlan.id)
    .outerjoin(FloorPlan, (col(FloorPlan.fair_id) == Fair.id) & ~col(FloorPlan.is_deleted))
    .order_by(col(Fair.starts_at), col(Fair.name))
)
_SELECT_RECRUITING_FAIR = (
    select(Fair.id)
    .where(Fair.published, Fair.has_recruiter_access, col(Fair.ends_at) > bindparam("now"))
    .limit(1)
)


class FairNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("fair_not_found", "This fair is not available.")


async def get_fair(session: AsyncSession, fair_id: UUID) -> Fair:
    fair = await session.get(Fair, fair_id)
    if fair is None:
        raise FairNotFoundError
    return fair


async def get_published_fair(session: AsyncSession, fair_id: UUID) -> Fair:
    fair = await get_fair(session, fair_id)
    if not fair.published:
        raise FairNotFoundError
    return fair


async def find_fairs(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[FairPublic]:
    result = await session.exec(_SELECT_FAIRS.where(*conditions))
    return [
        FairPublic(**fair.model_dump(), floor_plan_id=floor_plan_id)
        for fair, floor_plan_id in result
    ]


async def has_upcoming_recruiter_access(session: AsyncSession) -> bool:
    result = await session.exec(_SELECT_RECRUITING_FAIR, params={"now": get_current_time()})
    return result.first() is not None
