"""Reads and saves all pins of a fair at once, for the back office's editor."""

from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.core.errors import ConflictError
from fairplanner.floor_plans.editor import (
    find_booths,
    find_floor_plan,
    lock_floor_plan,
    require_floor_plan,
    sort_booths,
)
from fairplanner.floor_plans.positions import Point
from fairplanner.floor_plans.schemas import Layout, LayoutUpdate, PinMove, Position

_MAX_QUOTED_LABEL_COUNT = 10


async def read_layout(session: AsyncSession, fair_id: UUID) -> Layout:
    exhibitors = await session.exec(
        select(Exhibitor.booth_id, Exhibitor.name)
        .where(Exhibitor.fair_id == fair_id, ~col(Exhibitor.is_deleted))
        .order_by(Exhibitor.name)
    )
    names_by_booth = defaultdict(list)
    for booth_id, name in exhibitors:
        names_by_booth[booth_id].append(name)
    booths = [
        {
            "label": booth.label,
            "position": booth.position,
            "exhibitor_names": names_by_booth[booth.id],
        }
        for booth in sort_booths(await find_booths(session, fair_id))
    ]
    return Layout.model_validate(
        {"plan": await find_floor_plan(session, fair_id), "booths": booths}
    )


async def save_layout(session: AsyncSession, fair_id: UUID, changes: LayoutUpdate) -> Layout:
    """Apply every move under one revision, or none of them."""
    editor = await lock_floor_plan(session, fair_id)
    plan = require_floor_plan(editor.plan)
    if changes.plan_version != plan.version:
        raise ConflictError("floor_plan_replaced", "The floor plan was replaced in the meantime.")

    conflicts = []
    for move in changes.booths:
        booth = editor.find_booth(move.label)
        if _is_stale(move, booth.position if booth else None):
            conflicts.append(move.label)
    if changes.entrance and _is_stale(changes.entrance, plan.entrance_position):
        conflicts.append("Entrance")
    if conflicts:
        labels = ", ".join(conflicts[:_MAX_QUOTED_LABEL_COUNT])
        suffix = " and others" if len(conflicts) > _MAX_QUOTED_LABEL_COUNT else ""
        raise ConflictError("pins_changed", f"Moved in the meantime: {labels}{suffix}.")

    for move in changes.booths:
        if move.position or editor.find_booth(move.label):
            editor.move_booth(
                editor.get_or_create_booth(move.label), _convert_to_point(move.position)
            )
    if changes.entrance:
        editor.move_entrance(_convert_to_point(changes.entrance.position))
    return await read_layout(session, fair_id)


def _is_stale(move: PinMove, stored_position: Point | None) -> bool:
    """A pin that is already at its target is a retry, not a conflict."""
    return stored_position not in (
        _convert_to_point(move.previous_position),
        _convert_to_point(move.position),
    )


def _convert_to_point(position: Position | None) -> Point | None:
    return Point(position.x, position.y) if position else None
