"""Changes that organizers make to one exhibitor."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any
from uuid import UUID

import sqlalchemy
from sqlalchemy import ColumnElement, CursorResult, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.categories import sort_grade_levels
from fairplanner.catalog.errors import ExhibitorNotFoundError
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError
from fairplanner.core.safe_writes import EditConflictError, check_previous_values
from fairplanner.exhibitors.models import ImportedRow
from fairplanner.exhibitors.schemas import (
    ExhibitorCreate,
    ExhibitorUpdate,
    ExhibitorWithBooth,
    OccupiedBoothAction,
)
from fairplanner.exhibitors.spellings import FILTER_ATTRIBUTES, SpellingIndex
from fairplanner.exhibitors.withdrawal import withdraw_exhibitors
from fairplanner.floor_plans.editor import FloorPlanEditor, lock_floor_plan
from fairplanner.floor_plans.models import Booth
from fairplanner.media.images import reencode_image
from fairplanner.media.storage import store_image
from fairplanner.media.worker_processes import run_file_parser

MAX_LOGO_BYTES = 2 * 2**20
MAX_LOGO_SIDE_PX = 512


async def find_exhibitors(
    session: AsyncSession, *conditions: ColumnElement[bool], include_withdrawn: bool = False
) -> list[ExhibitorWithBooth]:
    # Plain rows are several times faster than model instances for a whole fair.
    connection = await session.connection()
    result: CursorResult[*tuple[Any, ...]] = await connection.execute(
        sqlalchemy.select(
            Exhibitor,
            col(Booth.label).label("booth_label"),
            col(Exhibitor.is_deleted).label("is_withdrawn"),
        )
        .outerjoin(Booth)
        .where(true() if include_withdrawn else ~col(Exhibitor.is_deleted), *conditions)
        .order_by(func.lower(Exhibitor.name), col(Exhibitor.city))
    )
    return [ExhibitorWithBooth.model_validate(dict(row)) for row in result.mappings()]


async def add_exhibitor(
    session: AsyncSession, fair_id: UUID, values: ExhibitorCreate, if_occupied: OccupiedBoothAction
) -> ExhibitorWithBooth:
    editor = await lock_floor_plan(
        session, fair_id, [values.booth_label] if values.booth_label else []
    )
    exhibitor = await session.get(Exhibitor, values.id)
    if exhibitor is None:
        exhibitor = Exhibitor(id=values.id, fair_id=fair_id, name=values.name)
    elif exhibitor.fair_id != fair_id or exhibitor.is_deleted:
        raise ConflictError("id_in_use", "This id belongs to another exhibitor.")
    changes = values.model_dump(by_alias=False, exclude={"id"})
    return await _save_exhibitor(session, editor, exhibitor, changes, if_occupied)


async def edit_exhibitor(
    session: AsyncSession,
    exhibitor_id: UUID,
    changes: ExhibitorUpdate,
    if_occupied: OccupiedBoothAction,
) -> ExhibitorWithBooth:
    editor, exhibitor = await _lock_listed_exhibitor(session, exhibitor_id, changes.booth_label)
    values = changes.model_dump(by_alias=False, exclude_unset=True, exclude={"previous_values"})
    values["name"] = changes.name or exhibitor.name
    [before] = await find_exhibitors(session, col(Exhibitor.id) == exhibitor_id)
    after = await _save_exhibitor(session, editor, exhibitor, values, if_occupied)
    check_previous_values(changes.previous_values, before, after)
    return after


async def withdraw_exhibitor(session: AsyncSession, exhibitor_id: UUID) -> None:
    editor, exhibitor = await _lock_exhibitor(session, exhibitor_id)
    if imported_row := await session.get(ImportedRow, exhibitor_id):
        imported_row.is_removed = False
    if not exhibitor.is_deleted:
        await withdraw_exhibitors(session, [exhibitor_id], editor.revision)


async def restore_exhibitor(session: AsyncSession, exhibitor_id: UUID) -> ExhibitorWithBooth:
    editor, exhibitor = await _lock_exhibitor(session, exhibitor_id)
    return await _save_exhibitor(session, editor, exhibitor, {"is_deleted": False})


async def store_logo(upload_directory: Path, content: bytes) -> str:
    image = await run_file_parser(reencode_image, content, MAX_LOGO_SIDE_PX)
    return await store_image(upload_directory, image)


async def set_logo_url(
    session: AsyncSession, exhibitor_id: UUID, logo_url: str | None, previous_logo_url: str | None
) -> ExhibitorWithBooth:
    """`previous_logo_url` is "" if the caller saw no logo, and None to skip the conflict check."""
    editor, exhibitor = await _lock_listed_exhibitor(session, exhibitor_id)
    is_stale = exhibitor.logo_url not in (previous_logo_url or None, logo_url)
    if previous_logo_url is not None and is_stale:
        raise EditConflictError
    changes = {"logo_url": logo_url, "logo_revision": editor.revision}
    return await _save_exhibitor(session, editor, exhibitor, changes)


async def _lock_exhibitor(
    session: AsyncSession, exhibitor_id: UUID, booth_label: str | None = None
) -> tuple[FloorPlanEditor, Exhibitor]:
    exhibitor = await session.get(Exhibitor, exhibitor_id)
    if exhibitor is None:
        raise ExhibitorNotFoundError
    editor = await lock_floor_plan(session, exhibitor.fair_id, [booth_label] if booth_label else [])
    # Another writer may have changed the row while this one waited for the lock.
    await session.refresh(exhibitor)
    return editor, exhibitor


async def _lock_listed_exhibitor(
    session: AsyncSession, exhibitor_id: UUID, booth_label: str | None = None
) -> tuple[FloorPlanEditor, Exhibitor]:
    editor, exhibitor = await _lock_exhibitor(session, exhibitor_id, booth_label)
    if exhibitor.is_deleted:
        raise ExhibitorNotFoundError
    return editor, exhibitor


async def _save_exhibitor(
    session: AsyncSession,
    editor: FloorPlanEditor,
    exhibitor: Exhibitor,
    changes: Mapping[str, Any],
    if_occupied: OccupiedBoothAction = "share",
) -> ExhibitorWithBooth:
    values = dict(changes)
    previous_booth_id = exhibitor.booth_id
    if "booth_label" in values:
        label = values.pop("booth_label")
        booth = editor.get_or_create_booth(label) if label else None
        values["booth_id"] = booth.id if booth else None
        await session.flush()
        if booth and booth.id != previous_booth_id and if_occupied != "share":
            await _move_occupants(session, editor, booth, previous_booth_id, if_occupied)
    if "grade_levels" in values:
        values["grade_levels"] = sort_grade_levels(values["grade_levels"])
    for attribute in FILTER_ATTRIBUTES:
        if items := values.get(attribute):
            stored_items = await _find_other_values(session, exhibitor, attribute)
            values[attribute] = SpellingIndex(stored_items, items).unify_spellings(items)
    session.add(exhibitor.sqlmodel_update(values))
    if session.is_modified(exhibitor):
        exhibitor.revision, exhibitor.updated_at = editor.revision, get_current_time()
    await session.flush()
    if previous_booth_id != exhibitor.booth_id:
        await editor.delete_unused_booths([previous_booth_id])
    [saved_exhibitor] = await find_exhibitors(session, col(Exhibitor.id) == exhibitor.id)
    return saved_exhibitor


async def _move_occupants(
    session: AsyncSession,
    editor: FloorPlanEditor,
    booth: Booth,
    target_booth_id: UUID | None,
    if_occupied: OccupiedBoothAction,
) -> None:
    result = await session.exec(
        select(Exhibitor)
        .where(Exhibitor.booth_id == booth.id, ~col(Exhibitor.is_deleted))
        .order_by(Exhibitor.name)
    )
    occupants = result.all()
    if occupants and if_occupied == "refuse":
        names = " and ".join(occupant.name for occupant in occupants)
        raise ConflictError("booth_occupied", f"Booth {booth.label} is taken by {names}.")
    for occupant in occupants:
        occupant.booth_id = target_booth_id
        occupant.revision, occupant.updated_at = editor.revision, get_current_time()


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
