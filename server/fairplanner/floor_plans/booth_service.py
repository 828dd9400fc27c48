from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, NotFoundError
from fairplanner.exhibitors.models import Exhibitor
from fairplanner.floor_plans.coordinates import read_booth_coordinates
from fairplanner.floor_plans.hall import Hall, lock_hall
from fairplanner.floor_plans.labels import ENTRANCE_KEYS, get_label_key
from fairplanner.floor_plans.models import Booth
from fairplanner.floor_plans.positions import build_point
from fairplanner.floor_plans.reports import build_position_report
from fairplanner.floor_plans.schemas import BoothCreate, BoothUpdate, PositionReport
from fairplanner.media.worker_processes import run_file_parser


async def import_coordinates(
    session: AsyncSession,
    fair_id: UUID,
    content: bytes,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
) -> PositionReport:
    """Position the booths that the file lists. A row with no coordinates moves nothing."""
    hall = await lock_hall(session, fair_id)
    image_size = (hall.plan.source_width_px, hall.plan.source_height_px) if hall.plan else None
    coordinates = await run_file_parser(
        read_booth_coordinates, content, column_mapping, sheet_name, image_size
    )
    warnings = list(coordinates.warnings)
    for label, position in coordinates.positions.items():
        if get_label_key(label) not in ENTRANCE_KEYS:
            booth = hall.get_or_create_booth(label)
            hall.move_booth(booth, position or booth.position)
        elif hall.plan:
            hall.move_entrance(position or hall.plan.entrance_position)
        else:
            warnings.append("The entrance was not set. Import it again after the floor plan.")
    await session.commit()
    return build_position_report(hall, warnings)


async def add_booth(session: AsyncSession, fair_id: UUID, values: BoothCreate) -> Booth:
    hall = await lock_hall(session, fair_id, [values.label])
    _check_label_is_unused(hall, values.label, owner=None)
    booth = hall.get_or_create_booth(values.label)
    hall.move_booth(booth, build_point(values.x, values.y) or booth.position)
    await session.commit()
    return booth


async def edit_booth(session: AsyncSession, booth_id: UUID, changes: BoothUpdate) -> Booth:
    hall, booth = await _lock_booth(session, booth_id, changes.label)
    if changes.label:
        _check_label_is_unused(hall, changes.label, owner=booth)
        booth.label, booth.revision = changes.label, hall.revision
        hall.move_booth(booth, booth.position or hall.find_label_position(booth.label))
    if "x" in changes.model_fields_set:
        hall.move_booth(booth, build_point(changes.x, changes.y))
    await session.commit()
    return booth


async def remove_booth(session: AsyncSession, booth_id: UUID) -> None:
    hall, booth = await _lock_booth(session, booth_id)
    booth.is_deleted, booth.revision = True, hall.revision
    await session.exec(
        update(Exhibitor)
        .where(col(Exhibitor.booth_id) == booth_id)
        .values(booth_id=None, revision=hall.revision, updated_at=get_current_time())
    )
    await session.commit()


async def _lock_booth(
    session: AsyncSession, booth_id: UUID, new_label: str | None = None
) -> tuple[Hall, Booth]:
    if booth := await session.get(Booth, booth_id):
        hall = await lock_hall(session, booth.fair_id, [booth.label, new_label or booth.label])
        if hall.find_booth(booth.label) is booth:
            return hall, booth
    raise NotFoundError("booth_not_found", "This booth does not exist.")


def _check_label_is_unused(hall: Hall, label: str, owner: Booth | None) -> None:
    booth = hall.find_booth(label)
    if booth is not None and booth is not owner:
        raise ConflictError("booth_exists", f"Booth {booth.label} already exists.")
