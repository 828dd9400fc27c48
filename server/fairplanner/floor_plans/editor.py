"""A fair's floor plan and booths, loaded once so that bulk changes need no query per booth."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import and_, exists, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.core.errors import NotFoundError
from fairplanner.floor_plans.labels import get_label_key, get_label_sort_key
from fairplanner.floor_plans.models import Booth, FloorPlan
from fairplanner.floor_plans.positions import LabelPositions, Point
from fairplanner.sync.revisions import increment_revision


async def find_floor_plan(session: AsyncSession, fair_id: UUID) -> FloorPlan | None:
    result = await session.exec(select(FloorPlan).where(FloorPlan.fair_id == fair_id))
    return result.first()


def require_floor_plan(plan: FloorPlan | None) -> FloorPlan:
    if plan is None:
        raise NotFoundError("floor_plan_not_found", "This fair has no floor plan yet.")
    return plan


async def find_booths(
    session: AsyncSession, fair_id: UUID, labels: Collection[str] | None = None
) -> Sequence[Booth]:
    """Return the fair's booths, or only those that `labels` name in any spelling."""
    condition = and_(col(Booth.fair_id) == fair_id, ~col(Booth.is_deleted))
    if labels is not None:
        if not labels:
            return []
        keys = set(map(get_label_key, labels))
        stored_labels = await session.exec(select(Booth.label).where(condition))
        matches = [label for label in stored_labels if get_label_key(label) in keys]
        condition &= col(Booth.label).in_(matches)
    statement = select(Booth).where(condition).execution_options(populate_existing=True)
    return (await session.exec(statement)).all()


def sort_booths(booths: Iterable[Booth]) -> list[Booth]:
    return sorted(booths, key=lambda booth: get_label_sort_key(booth.label))


def find_printed_position(label_positions: LabelPositions, label: str) -> Point | None:
    """Return where `label` is printed on the plan, unless that is nowhere or in several places."""
    match label_positions.get(get_label_key(label)):
        case [[x, y]]:
            return Point(x, y)
    return None


class FloorPlanEditor:
    """Holds the fair's revision lock, and sets `revision` on every row that it changes."""

    def __init__(
        self,
        session: AsyncSession,
        fair_id: UUID,
        revision: int,
        plan: FloorPlan | None,
        booths: Iterable[Booth],
    ) -> None:
        self.fair_id = fair_id
        self.revision = revision
        self.plan = plan
        self._session = session
        self._booths_by_key = {get_label_key(booth.label): booth for booth in booths}

    @property
    def booths(self) -> list[Booth]:
        return list(self._booths_by_key.values())

    def find_booth(self, label: str) -> Booth | None:
        return self._booths_by_key.get(get_label_key(label))

    def find_label_position(self, label: str) -> Point | None:
        return find_printed_position(self.plan.label_positions, label) if self.plan else None

    def get_or_create_booth(self, label: str) -> Booth:
        """A new booth is positioned where the plan prints its label."""
        if booth := self.find_booth(label):
            return booth
        booth = Booth(fair_id=self.fair_id, label=label, revision=self.revision)
        booth.floor_plan_id = self.plan.id if self.plan else None
        self.move_booth(booth, self.find_label_position(label))
        self._session.add(booth)
        self._booths_by_key[get_label_key(label)] = booth
        return booth

    def move_booth(self, booth: Booth, position: Point | None) -> None:
        if position != booth.position:
            booth.x, booth.y = position or (None, None)
            booth.revision = self.revision

    def move_entrance(self, position: Point | None) -> None:
        plan = require_floor_plan(self.plan)
        if position != plan.entrance_position:
            plan.entrance_x, plan.entrance_y = position or (None, None)
            plan.revision = self.revision

    async def delete_unused_booths(self, booth_ids: Collection[UUID | None]) -> None:
        """Delete those of `booth_ids` that have neither a position nor an exhibitor.

        Such a booth existed only because an exhibitor named it, usually by a typing error.
        """
        await self._session.exec(
            update(Booth)
            .where(col(Booth.id).in_(booth_ids), col(Booth.x).is_(None))
            .where(~exists().where(col(Exhibitor.booth_id) == Booth.id))
            .values(is_deleted=True, revision=self.revision)
            .execution_options(synchronize_session=False)
        )


async def lock_floor_plan(
    session: AsyncSession, fair_id: UUID, labels: Collection[str] | None = None
) -> FloorPlanEditor:
    """`labels` limits the editor to the booths that the caller looks up; None loads all."""
    revision = await increment_revision(session, fair_id)
    plan = await find_floor_plan(session, fair_id)
    return FloorPlanEditor(
        session, fair_id, revision, plan, await find_booths(session, fair_id, labels)
    )
