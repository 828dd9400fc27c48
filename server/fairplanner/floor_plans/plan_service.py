import asyncio
from base64 import b64encode
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.service import revise_fair
from fairplanner.core.safe_writes import EditConflictError
from fairplanner.floor_plans.editor import (
    FloorPlanEditor,
    find_booths,
    find_floor_plan,
    find_printed_position,
    lock_floor_plan,
    require_floor_plan,
    sort_booths,
)
from fairplanner.floor_plans.labels import ENTRANCE_KEYS
from fairplanner.floor_plans.models import FloorPlan
from fairplanner.floor_plans.plan_file import PlanFile, read_page_previews, read_plan_file
from fairplanner.floor_plans.positions import LabelPositions, Point
from fairplanner.floor_plans.preview import draw_preview
from fairplanner.floor_plans.reports import build_position_report, describe_unpositioned_booths
from fairplanner.floor_plans.schemas import FloorPlanPublic, FloorPlanReport, PlanPage, Position
from fairplanner.media.storage import get_image_path, store_image
from fairplanner.media.worker_processes import run_file_parser


async def list_pages(content: bytes) -> list[PlanPage]:
    return [
        PlanPage(
            number=page.number,
            thumbnail_url=f"data:image/jpeg;base64,{b64encode(page.thumbnail.content).decode()}",
            label_count=page.label_count,
            is_default=page.is_default,
        )
        for page in await run_file_parser(read_page_previews, content)
    ]


async def replace_floor_plan(
    session: AsyncSession,
    upload_directory: Path,
    fair_id: UUID,
    content: bytes,
    page_numbers: list[int],
    previous_version: int | None,
) -> FloorPlanReport:
    plan_file = await run_file_parser(read_plan_file, content, page_numbers)
    image_url = await store_image(upload_directory, plan_file.image)
    warnings = []
    if not page_numbers and len(plan_file.page_numbers) < plan_file.page_count:
        warnings.append(
            f"Of {plan_file.page_count} pages, the plan shows "
            f"{', '.join(map(str, plan_file.page_numbers))}. pageNumbers selects others."
        )

    editor = await lock_floor_plan(session, fair_id)
    previous = editor.plan
    # Uploading the same file again must not undo the pins that were moved manually.
    if previous and (previous.image_url, previous.label_positions) == (
        image_url,
        plan_file.label_positions,
    ):
        plan = previous
    elif previous and previous_version not in (None, previous.version):
        raise EditConflictError
    else:
        previous_labels = previous.label_positions if previous else {}
        plan = await _save_plan(session, editor, plan_file, image_url)
        kept_labels = _reposition_pins(editor, plan, previous_labels)
        if previous and kept_labels:
            warnings.append(
                "These pins keep their position from the previous plan, so check them in the "
                f"preview: {', '.join(kept_labels)}."
            )
    warnings += describe_unpositioned_booths(editor, editor.booths)
    if plan.entrance_position is None:
        warnings.append("The entrance is not set, because the plan does not name exactly one.")
    report = build_position_report(editor, warnings)
    return FloorPlanReport(**dict(FloorPlanPublic.model_validate(plan)), **dict(report))


async def _save_plan(
    session: AsyncSession, editor: FloorPlanEditor, plan_file: PlanFile, image_url: str
) -> FloorPlan:
    image = plan_file.image
    values: dict[str, Any] = {
        "image_url": image_url,
        "width_px": image.size[0],
        "height_px": image.size[1],
        "source_width_px": image.source_size[0],
        "source_height_px": image.source_size[1],
        "label_positions": plan_file.label_positions,
        "revision": editor.revision,
    }
    if editor.plan:
        return editor.plan.sqlmodel_update(values | {"version": editor.plan.version + 1})
    editor.plan = FloorPlan(fair_id=editor.fair_id, **values)
    session.add(editor.plan)
    # The list of fairs shows the plan's id.
    await revise_fair(session, editor.fair_id)
    await session.flush()
    for booth in editor.booths:
        booth.floor_plan_id, booth.revision = editor.plan.id, editor.revision
    return editor.plan


def _reposition_pins(
    editor: FloorPlanEditor, plan: FloorPlan, previous_labels: LabelPositions
) -> list[str]:
    """Move each pin to its printed label, and return the labels of pins that stay unconfirmed."""
    kept_labels = []

    def choose_position(name: str, labels: tuple[str, ...], current: Point | None) -> Point | None:
        if printed := _find_first_position(plan.label_positions, labels):
            return printed
        was_printed = current == _find_first_position(previous_labels, labels)
        if current is None or (was_printed and plan.label_positions):
            return None
        kept_labels.append(name)
        return current

    for booth in sort_booths(editor.booths):
        editor.move_booth(booth, choose_position(booth.label, (booth.label,), booth.position))
    editor.move_entrance(choose_position("Entrance", ENTRANCE_KEYS, plan.entrance_position))
    return kept_labels


def _find_first_position(label_positions: LabelPositions, labels: tuple[str, ...]) -> Point | None:
    positions = (find_printed_position(label_positions, label) for label in labels)
    return next(filter(None, positions), None)


async def set_entrance(
    session: AsyncSession, fair_id: UUID, position: Position | None
) -> FloorPlanPublic:
    editor = await lock_floor_plan(session, fair_id, labels=[])
    editor.move_entrance(Point(position.x, position.y) if position else None)
    return FloorPlanPublic.model_validate(editor.plan)


async def render_preview(session: AsyncSession, upload_directory: Path, fair_id: UUID) -> bytes:
    plan = require_floor_plan(await find_floor_plan(session, fair_id))
    booths = await find_booths(session, fair_id)
    positions = {booth.label: booth.position for booth in booths if booth.position}
    image_path = get_image_path(upload_directory, plan.image_url)
    return await asyncio.to_thread(draw_preview, image_path, positions, plan.entrance_position)
