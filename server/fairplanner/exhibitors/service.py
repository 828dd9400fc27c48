"""Changes that organizers make to one exhibitor."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.categories import sort_grade_levels
from fairplanner.catalog.errors import ExhibitorNotFoundError
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.exhibitors.schemas import ExhibitorCreate, ExhibitorUpdate, ExhibitorWithBooth
from fairplanner.exhibitors.spellings import FILTER_ATTRIBUTES, SpellingIndex
from fairplanner.floor_plans.editor import FloorPlanEditor, lock_floor_plan
from fairplanner.floor_plans.models import Booth
from fairplanner.media.images import reencode_image
from fairplanner.media.storage import store_image
from fairplanner.media.worker_processes import run_file_parser

MAX_LOGO_BYTES = 2 * 2**20
MAX_LOGO_SIDE_PX = 512


async def find_exhibitors(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ExhibitorWithBooth]:
    result = await session.exec(
        select(Exhibitor, Booth.label)
        .outerjoin(Booth)
        .where(~col(Exhibitor.is_deleted), *conditions)
        .order_by(func.lower(Exhibitor.name), col(Exhibitor.city))
    )
    return [
        ExhibitorWithBooth.model_validate(exhibitor).model_copy(update={"booth_label": label})
        for exhibitor, label in result
    ]


async def add_exhibitor(
    session: AsyncSession, fair_id: UUID, values: ExhibitorCreate
) -> ExhibitorWithBooth:
    editor = await lock_floor_plan(
        session, fair_id, [values.booth_label] if values.booth_label else []
    )
    exhibitor = Exhibitor(fair_id=fair_id, name=values.name)
    return await _save_exhibitor(session, editor, exhibitor, values.model_dump(by_alias=False))


async def edit_exhibitor(
    session: AsyncSession, exhibitor_id: UUID, changes: ExhibitorUpdate
) -> ExhibitorWithBooth:
    editor, exhibitor = await _lock_exhibitor(session, exhibitor_id, changes.booth_label)
    values = changes.model_dump(by_alias=False, exclude_unset=True)
    values["name"] = changes.name or exhibitor.name
    return await _save_exhibitor(session, editor, exhibitor, values)


async def withdraw_exhibitor(session: AsyncSession, exhibitor_id: UUID) -> None:
    editor, exhibitor = await _lock_exhibitor(session, exhibitor_id)
    exhibitor.is_deleted = True
    exhibitor.revision, exhibitor.updated_at = editor.revision, get_current_time()


async def store_logo(upload_directory: Path, content: bytes) -> str:
    image = await run_file_parser(reencode_image, content, MAX_LOGO_SIDE_PX)
    return await store_image(upload_directory, image)


async def set_logo_url(
    session: AsyncSession, exhibitor_id: UUID, logo_url: str | None
) -> ExhibitorWithBooth:
    editor, exhibitor = await _lock_exhibitor(session, exhibitor_id)
    changes = {"logo_url": logo_url, "logo_revision": editor.revision}
    return await _save_exhibitor(session, editor, exhibitor, changes)


async def _lock_exhibitor(
    session: AsyncSession, exhibitor_id: UUID, booth_label: str | None = None
) -> tuple[FloorPlanEditor, Exhibitor]:
    if exhibitor := await session.get(Exhibitor, exhibitor_id):
        editor = await lock_floor_plan(
            session, exhibitor.fair_id, [booth_label] if booth_label else []
        )
        # Another writer may have changed the row while this one waited for the lock.
        await session.refresh(exhibitor)
        if not exhibitor.is_deleted:
            return editor, exhibitor
    raise ExhibitorNotFoundError


async def _save_exhibitor(
    session: AsyncSession, editor: FloorPlanEditor, exhibitor: Exhibitor, changes: Mapping[str, Any]
) -> ExhibitorWithBooth:
    values = {**changes, "revision": editor.revision, "updated_at": get_current_time()}
    previous_booth_id = exhibitor.booth_id
    if "booth_label" in values:
        label = values.pop("booth_label")
        values["booth_id"] = editor.get_or_create_booth(label).id if label else None
        await session.flush()
    if "grade_levels" in values:
        values["grade_levels"] = sort_grade_levels(values["grade_levels"])
    for attribute in FILTER_ATTRIBUTES:
        if items := values.get(attribute):
            stored_items = await _find_other_values(session, exhibitor, attribute)
            values[attribute] = SpellingIndex(stored_items, items).unify_spellings(items)
    session.add(exhibitor.sqlmodel_update(values))
    await session.flush()
    if previous_booth_id != exhibitor.booth_id:
        await editor.delete_vacated_booths([previous_booth_id])
    [saved_exhibitor] = await find_exhibitors(session, col(Exhibitor.id) == exhibitor.id)
    return saved_exhibitor


async def _find_other_values(
    session: AsyncSession, exhibitor: Exhibitor, attribute: str
) -> list[str]:
    """Return the items that the fair's other exhibitors have in the list `attribute`."""
    result = await session.exec(
        select(func.unnest(getattr(Exhibitor, attribute)))
        .where(Exhibitor.fair_id == exhibitor.fair_id, Exhibitor.id != exhibitor.id)
        .where(~col(Exhibitor.is_deleted))
        .distinct()
    )
    return list(result)
