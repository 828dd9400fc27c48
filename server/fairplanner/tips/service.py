from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import ConflictError, NotFoundError
from fairplanner.core.safe_writes import check_previous_values
from fairplanner.sync.revisions import increment_revision
from fairplanner.tips.models import TipArticle
from fairplanner.tips.schemas import TipCreate, TipPublic, TipUpdate


class TipNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("tip_not_found", "This tip does not exist. It may have been deleted.")


async def find_tips(session: AsyncSession, fair_id: UUID) -> Sequence[TipArticle]:
    result = await session.exec(
        select(TipArticle)
        .where(TipArticle.fair_id == fair_id, ~col(TipArticle.is_deleted))
        .order_by(col(TipArticle.order), col(TipArticle.title))
    )
    return result.all()


async def add_tip(session: AsyncSession, fair_id: UUID, values: TipCreate) -> TipArticle:
    revision = await increment_revision(session, fair_id)
    tip = await session.get(TipArticle, values.id)
    if tip is None:
        tip = TipArticle(fair_id=fair_id, revision=revision, **values.model_dump(by_alias=False))
        session.add(tip)
    if tip.fair_id != fair_id:
        raise ConflictError("id_taken", "This id belongs to a tip of another fair.")
    return tip


async def _revise_tip(session: AsyncSession, tip_id: UUID) -> TipArticle:
    """Return the tip, deleted or not, with its fair's next revision assigned."""
    tip = await session.get(TipArticle, tip_id)
    if tip is None:
        raise TipNotFoundError
    revision = await increment_revision(session, tip.fair_id)
    # Another writer may have changed the row before the fair was locked.
    await session.refresh(tip)
    tip.revision = revision
    return tip


async def edit_tip(session: AsyncSession, tip_id: UUID, changes: TipUpdate) -> TipArticle:
    tip = await _revise_tip(session, tip_id)
    if tip.is_deleted:
        raise TipNotFoundError
    before = TipPublic.model_validate(tip)
    tip.sqlmodel_update(changes.model_dump(by_alias=False, exclude_none=True))
    check_previous_values(changes.previous_values, before, TipPublic.model_validate(tip))
    return tip


async def remove_tip(session: AsyncSession, tip_id: UUID) -> None:
    tip = await _revise_tip(session, tip_id)
    tip.is_deleted = True
