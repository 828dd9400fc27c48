"""Changes that organizers make to a fair."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Fair
from fairplanner.catalog.service import revise_fair
from fairplanner.core.errors import InvalidInputError
from fairplanner.fairs.schemas import FairCreate, FairPublic, FairUpdate
from fairplanner.fairs.service import find_fairs
from fairplanner.tips.default_articles import build_default_articles


def _check_time_order(fair: Fair) -> None:
    if fair.ends_at <= fair.starts_at:
        message = "endsAt must be later than startsAt."
        raise InvalidInputError("validation_failed", message, {"endsAt": message})


async def _build_fair_public(session: AsyncSession, fair: Fair) -> FairPublic:
    [fair_public] = await find_fairs(session, col(Fair.id) == fair.id)
    return fair_public


async def add_fair(session: AsyncSession, values: FairCreate) -> FairPublic:
    fair = Fair(**values.model_dump(by_alias=False))
    _check_time_order(fair)
    session.add(fair)
    await session.flush()
    await revise_fair(session, fair.id)
    session.add_all(build_default_articles(fair.id))
    return await _build_fair_public(session, fair)


async def edit_fair(session: AsyncSession, fair_id: UUID, changes: FairUpdate) -> FairPublic:
    fair = await revise_fair(session, fair_id)
    fair.sqlmodel_update(changes.model_dump(by_alias=False, exclude_none=True))
    _check_time_order(fair)
    return await _build_fair_public(session, fair)
