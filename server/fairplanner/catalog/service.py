from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.errors import FairNotFoundError
from fairplanner.catalog.models import Fair
from fairplanner.core.clock import get_current_time
from fairplanner.sync.revisions import GLOBAL_SCOPE_ID, increment_revision, notify_change

_SELECT_RECRUITING_FAIR = (
    select(Fair.id)
    .where(Fair.published, Fair.has_recruiter_access, col(Fair.ends_at) > bindparam("now"))
    .limit(1)
)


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


async def has_upcoming_recruiter_access(session: AsyncSession) -> bool:
    result = await session.exec(_SELECT_RECRUITING_FAIR, params={"now": get_current_time()})
    return result.first() is not None


async def revise_fair(session: AsyncSession, fair_id: UUID) -> Fair:
    """Return the fair, locked for a change to what `GET /fairs` shows of it."""
    revision = await increment_revision(session, fair_id)
    fair = await get_fair(session, fair_id)
    fair.revision = revision
    await notify_change(session, GLOBAL_SCOPE_ID)
    return fair
