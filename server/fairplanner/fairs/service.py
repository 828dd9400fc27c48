from uuid import UUID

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


def _build_fair_public(fair: Fair, floor_plan_id: UUID | None) -> FairPublic:
    return FairPublic(
        **fair.model_dump(exclude={"interviews_start_at", "interviews_end_at"}),
        interviews_start_at=fair.interview_grid.starts_at,
        interviews_end_at=fair.interview_grid.ends_at,
        floor_plan_id=floor_plan_id,
    )


async def find_fairs(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[FairPublic]:
    result = await session.exec(_SELECT_FAIRS.where(*conditions))
    return [_build_fair_public(fair, floor_plan_id) for fair, floor_plan_id in result]


async def find_published_fairs(session: AsyncSession) -> list[FairPublic]:
    return await find_fairs(session, col(Fair.published).is_(True))
