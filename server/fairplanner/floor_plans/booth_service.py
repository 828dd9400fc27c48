from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, NotFoundError
from fairplanner.floor_plans.coordinates import read_booth_coordinates
from fairplanner.floor_plans.editor import FloorPlanEditor, lock_floor_plan
from fairplanner.floor_plans.labels import find_entrance_key
from fairplanner.floor_plans.models import Booth
from fairplanner.floor_plans.positions import build_point
from fairplanner.floor_plans.reports import build_position_report
from fairplanner.floor_plans.schemas import BoothCreate, BoothUpdate, PositionReport
from fairplanner.media.worker_processes import run_file_parser
from fairplanner.spreadsheets.forms import SpreadsheetUpload
from fairplanner.sync.revisions import increment_revision


class BoothNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("booth_not_found", "This booth does not exist.")


async def import_coordinates(
    session: AsyncSession,
    fair_id: UUID,
    content: bytes,
    form: SpreadsheetUpload,
) -> PositionReport:
    """Position the booths that the file lists. A row with no coordinates moves nothing."""
    editor = await lock_floor_plan(session, fair_id)
    image_size = (
        (editor.plan.source_width_px, editor.plan.source_height_px) if editor.plan else None
    )
    coordinates = await run_file_parser(
        read_booth_coordinates,
        content,
        form.parse_column_mapping(),
        form.sheet_name,
        form.encoding,
        image_size,
    )
    warnings = list(coordinates.warnings)
    for label, position in coordinates.positions.items():
        if not find_entrance_key(label):
            booth = editor.get_or_create_booth(label)
            editor.move_booth(booth, position or booth.position)
        elif editor.plan:
            editor.move_entrance(position or editor.plan.entrance_position)
        else:
            warnings.append("The entrance was not set. Import it again after the floor plan.")
    return build_position_report(editor, warnings)


async def add_booth(session: AsyncSession, fair_id: UUID, values: BoothCreate) -> Booth:
    editor = await lock_floor_plan(session, fair_id, [values.label])
    _check_label_is_unused(editor, values.label, owner=None)
    booth = editor.get_or_create_booth(values.label)
    editor.move_booth(booth, build_point(values.x, values.y) or booth.position)
    return booth


async def edit_booth(session: AsyncSession, booth_id: UUID, changes: BoothUpdate) -> Booth:
    editor, booth = await _lock_booth(session, booth_id, changes.label)
    if changes.label:
        _check_label_is_unused(editor, changes.label, owner=booth)
        booth.label, booth.revision = changes.label, editor.revision
        editor.move_booth(booth, booth.position or editor.find_label_position(booth.label))
    if "x" in changes.model_fields_set:
        editor.move_booth(booth, build_point(changes.x, changes.y))
    return booth


async def remove_booth(session: AsyncSession, booth_id: UUID) -> None:
    """Removing a removed booth changes nothing."""
    booth = await session.get(Booth, booth_id)
    if booth is None:
        raise BoothNotFoundError
    revision = await increment_revision(session, booth.fair_id)
    await session.refresh(booth)
    if booth.is_deleted:
        return
    booth.is_deleted, booth.revision = True, revision
    await session.exec(
        update(Exhibitor)
        .where(col(Exhibitor.booth_id) == booth_id)
        .values(booth_id=None, revision=revision, updated_at=get_current_time())
    )


async def _lock_booth(
    session: AsyncSession, booth_id: UUID, new_label: str | None
) -> tuple[FloorPlanEditor, Booth]:
    if booth := await session.get(Booth, booth_id):
        editor = await lock_floor_plan(
            session, booth.fair_id, [booth.label, new_label or booth.label]
        )
        if editor.find_booth(booth.label) is booth:
            return editor, booth
    raise BoothNotFoundError


def _check_label_is_unused(editor: FloorPlanEditor, label: str, owner: Booth | None) -> None:
    booth = editor.find_booth(label)
    if booth is not None and booth is not owner:
        raise ConflictError("booth_exists", f"Booth {booth.label} already exists.")
