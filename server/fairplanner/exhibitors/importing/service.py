"""Applies an exhibitor list to a fair in one transaction."""

import asyncio
from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy import CursorResult, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import Assessment
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.exhibitors.importing.matching import StoredExhibitor
from fairplanner.exhibitors.importing.parsing import ExhibitorList
from fairplanner.exhibitors.importing.planning import (
    EMPTY_VALUES,
    ExhibitorWrite,
    FairState,
    ImportPlan,
    plan_import,
)
from fairplanner.exhibitors.importing.schemas import ImportReport
from fairplanner.floor_plans.editor import FloorPlanEditor, lock_floor_plan
from fairplanner.floor_plans.models import Booth
from fairplanner.floor_plans.reports import describe_unpositioned_booths
from fairplanner.memberships.models import Membership
from fairplanner.notes.models import Note

# Building a statement's parameters blocks the event loop, so rows are written in batches.
_BATCH_SIZE = 200
_COLUMN_ATTRIBUTES = [attribute for attribute in EMPTY_VALUES if attribute != "booth_label"]


async def apply_exhibitor_list(
    session: AsyncSession,
    fair_id: UUID,
    exhibitor_list: ExhibitorList,
    *,
    is_dry_run: bool,
    remove_missing: bool,
) -> ImportReport:
    editor = await lock_floor_plan(session, fair_id)
    state = await _load_state(session, editor)
    plan = await asyncio.to_thread(plan_import, exhibitor_list, state, remove_missing)
    # A dry run writes too and rolls back, so that it reports what the import would.
    booths = await _write_plan(session, editor, plan)
    warnings = [
        *exhibitor_list.warnings.values(),
        *plan.warnings,
        *describe_unpositioned_booths(editor, booths),
    ]
    # Committing advances the fair's revision, which makes every open phone sync.
    if is_dry_run or not (plan.changes or plan.new_external_ids):
        await session.rollback()

    action_counts = Counter(change.action for change in plan.changes)
    return ImportReport(
        is_dry_run=is_dry_run,
        created_count=action_counts["created"] + action_counts["restored"],
        updated_count=action_counts["updated"],
        unchanged_count=plan.unchanged_count,
        removed_count=action_counts["removed"],
        warnings=warnings,
        skipped_rows=exhibitor_list.skipped_rows,
        column_mapping=exhibitor_list.column_mapping,
        ignored_columns=exhibitor_list.ignored_columns,
        changes=plan.changes,
    )


async def _load_state(session: AsyncSession, editor: FloorPlanEditor) -> FairState:
    is_protected = or_(
        exists().where(col(Note.exhibitor_id) == Exhibitor.id, col(Note.text) != ""),
        exists().where(col(Membership.exhibitor_id) == Exhibitor.id),
        exists().where(col(Assessment.exhibitor_id) == Exhibitor.id),
    )
    connection = await session.connection()
    result: CursorResult[*tuple[Any, ...]] = await connection.execute(
        select(Exhibitor, col(Booth.label).label("booth_label"), is_protected.label("is_protected"))
        .outerjoin(Booth)
        .where(col(Exhibitor.fair_id) == editor.fair_id)
        .order_by(col(Exhibitor.name), col(Exhibitor.id))
    )
    rows = result.mappings().all()
    return FairState(
        exhibitors=[
            StoredExhibitor(
                id=row["id"],
                external_id=row["external_id"],
                is_deleted=row["is_deleted"],
                name=row["name"],
                values={attribute: row[attribute] for attribute in EMPTY_VALUES},
            )
            for row in rows
        ],
        booth_labels=[booth.label for booth in editor.booths],
        protected_ids={row["id"] for row in rows if row["is_protected"]},
    )


async def _write_plan(
    session: AsyncSession, editor: FloorPlanEditor, plan: ImportPlan
) -> list[Booth]:
    """Write `plan`, and return the booths of the exhibitors that it creates or changes."""
    stamp = {"revision": editor.revision, "updated_at": get_current_time()}
    booths: dict[UUID, Booth] = {}
    for offset in range(0, len(plan.writes), _BATCH_SIZE):
        rows = []
        for write in plan.writes[offset : offset + _BATCH_SIZE]:
            booth = None
            if isinstance(label := write.values["booth_label"], str):
                booth = editor.get_or_create_booth(label)
                booths[booth.id] = booth
            rows.append(_build_row(editor.fair_id, write, booth) | stamp)
        await session.flush()
        await _upsert_exhibitors(session, rows)
    if plan.new_external_ids:
        await session.exec(
            update(Exhibitor),
            params=[
                {"id": key, "external_id": value} for key, value in plan.new_external_ids.items()
            ],
        )
    await session.exec(
        update(Exhibitor)
        .where(col(Exhibitor.id).in_(plan.removed_ids))
        .values(is_deleted=True, **stamp)
    )
    vacated_booths = filter(None, map(editor.find_booth, plan.vacated_labels))
    await editor.delete_vacated_booths([booth.id for booth in vacated_booths])
    return list(booths.values())


def _build_row(fair_id: UUID, write: ExhibitorWrite, booth: Booth | None) -> dict[str, Any]:
    return {attribute: write.values[attribute] for attribute in _COLUMN_ATTRIBUTES} | {
        "id": write.id,
        "fair_id": fair_id,
        "external_id": write.external_id,
        "booth_id": booth.id if booth else None,
        "is_deleted": False,
    }


async def _upsert_exhibitors(session: AsyncSession, rows: list[dict[str, Any]]) -> None:
    statement = insert(Exhibitor)
    new_values = {column: statement.excluded[column] for column in rows[0] if column != "id"}
    connection = await session.connection()
    await connection.execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=new_values), rows
    )
