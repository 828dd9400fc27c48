from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Fair
from fairplanner.fairs.schemas import FairPublic
from fairplanner.floor_plans.models import FloorPlan

_SELECT_FAIRS = (
    select(Fair, FloorPlan.id)
    .outerjoin(FloorPlan, (col(FloorPlan.fair_id) == Fair.id) & ~col(FloorPlan.is_deleted))
    .order_by(col(Fair.starts_at), col(Fair.name))
)


async def find_fairs(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[FairPublic]:
    result = await session.exec(_SELECT_FAIRS.where(*conditions))
    return [
        FairPublic(**fair.model_dump(), floor_plan_id=floor_plan_id)
        for fair, floor_plan_id in result
    ]
