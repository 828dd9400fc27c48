"""Applies an exhibitor list to a fair in one transaction."""

import asyncio
from collections import Counter
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import CursorResult, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import Assessment
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import InvalidInputError
from fairplanner.exhibitors.importing.cell_merge import EMPTY_VALUES
from fairplanner.exhibitors.importing.parsing import ExhibitorList
from fairplanner.exhibitors.importing.planning import ExhibitorWrite, ImportPlan, plan_import
from fairplanner.exhibitors.importing.schemas import (
    Answer,
    ImportQuestion,
    ImportReport,
    MergedRows,
)
from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.exhibitors.models import ImportedRow
from fairplanner.exhibitors.withdrawal import withdraw_exhibitors
from fairplanner.floor_plans.editor import FloorPlanEditor, lock_floor_plan
from fairplanner.floor_plans.models import Booth
from fairplanner.floor_plans.reports import describe_unpositioned_booths
from fairplanner.memberships.models import Membership
from fairplanner.notes.models import Note
from fairplanner.spreadsheets.errors import MAX_REPORTED_ERROR_COUNT

# Building a statement's parameters blocks the event loop, so rows are written in batches.
_BATCH_SIZE = 200
_COLUMN_ATTRIBUTES = [attribute for attribute in EMPTY_VALUES if attribute != "booth_label"]


async def apply_exhibitor_list(
    session: AsyncSession,
    fair_id: UUID,
    exhibitor_list: ExhibitorList,
    *,
    answers: Mapping[int, Answer],
    is_dry_run: bool,
    remove_missing: bool,
) -> ImportReport:
    editor = await lock_floor_plan(session, fair_id)
    exhibitors = await _load_exhibitors(session, fair_id)
    booth_labels = [booth.label for booth in editor.booths]
    plan = await asyncio.to_thread(
        plan_import, exhibitor_list, exhibitors, booth_labels, answers, remove_missing
    )
    if not is_dry_run:
        _require_answers(plan.questions)
    # A dry run writes too and rolls back, so that it reports what the import would.
    booths = await _write_plan(session, editor, plan)
    warnings = [
        *exhibitor_list.warnings,
        *plan.warnings,
        *describe_unpositioned_booths(editor, booths),
    ]
    # Committing advances the fair's revision, which wakes every open phone.
    if is_dry_run or not (plan.changes or plan.new_external_ids or plan.new_imported_values):
        await session.rollback()
    return _build_report(exhibitor_list, plan, warnings, is_dry_run)


def _require_answers(questions: list[ImportQuestion]) -> None:
    messages = [question.message for question in questions if question.answer is None]
    if messages:
        raise InvalidInputError(
            "unanswered_questions",
            f"{' '.join(messages[:MAX_REPORTED_ERROR_COUNT])} Say in answers whether it is the "
            "same exhibitor or a new one; a dry run lists the questions.",
        )


def _build_report(
    exhibitor_list: ExhibitorList, plan: ImportPlan, warnings: list[str], is_dry_run: bool
) -> ImportReport:
    action_counts = Counter(change.action for change in plan.changes)
    skipped_rows = [*exhibitor_list.skipped_rows, *plan.skipped_rows]
    return ImportReport(
        is_dry_run=is_dry_run,
        created_count=action_counts["created"] + action_counts["restored"],
        updated_count=action_counts["updated"],
        unchanged_count=plan.unchanged_count,
        removed_count=action_counts["removed"],
        missing_count=plan.missing_count,
        questions=plan.questions,
        warnings=warnings,
        skipped_rows=sorted(skipped_rows, key=lambda skipped_row: skipped_row.row),
        merged_rows=[
            MergedRows(name=entry.name, rows=[entry.row_number, *entry.merged_row_numbers])
            for entry in exhibitor_list.entries
            if entry.merged_row_numbers
        ],
        kept_edits=plan.kept_edits,
        column_mapping=exhibitor_list.column_mapping,
        status_columns=exhibitor_list.status_columns,
        ignored_columns=exhibitor_list.ignored_columns,
        changes=plan.changes,
    )


async def _load_exhibitors(session: AsyncSession, fair_id: UUID) -> list[StoredExhibitor]:
    has_user_data = or_(
        exists().where(col(Note.exhibitor_id) == Exhibitor.id, col(Note.text) != ""),
        exists().where(col(Membership.exhibitor_id) == Exhibitor.id),
        exists().where(col(Assessment.exhibitor_id) == Exhibitor.id),
    )
    connection = await session.connection()
    result: CursorResult[*tuple[Any, ...]] = await connection.execute(
        select(
            Exhibitor,
            ImportedRow,
            col(Booth.label).label("booth_label"),
            has_user_data.label("has_user_data"),
        )
        .select_from(Exhibitor)
        .outerjoin(Booth)
        .outerjoin(ImportedRow)
        .where(col(Exhibitor.fair_id) == fair_id)
        .order_by(col(Exhibitor.name), col(Exhibitor.id))
    )
    return [
        StoredExhibitor(
            id=row["id"],
            external_id=row["external_id"],
            values={attribute: row[attribute] for attribute in EMPTY_VALUES},
            imported_values=row["cells"] or {},
            is_deleted=row["is_deleted"],
            was_removed_by_import=bool(row["is_removed"]),
            has_user_data=row["has_user_data"],
        )
        for row in result.mappings()
    ]


async def _write_plan(
    session: AsyncSession, editor: FloorPlanEditor, plan: ImportPlan
) -> list[Booth]:
    """Write `plan`, and return the booths of the exhibitors that it creates or changes."""
    version = {"revision": editor.revision, "updated_at": get_current_time()}
    booths: dict[UUID, Booth] = {}
    for offset in range(0, len(plan.writes), _BATCH_SIZE):
        rows = []
        for write in plan.writes[offset : offset + _BATCH_SIZE]:
            booth = None
            if isinstance(label := write.values["booth_label"], str):
                booth = editor.get_or_create_booth(label)
                booths[booth.id] = booth
            rows.append(_build_row(editor.fair_id, write, booth) | version)
        await session.flush()
        await _upsert_rows(session, Exhibitor, "id", rows)
    imported_rows = [
        {"exhibitor_id": exhibitor_id, "cells": cells, "is_removed": False}
        for exhibitor_id, cells in plan.new_imported_values.items()
    ]
    await _upsert_rows(session, ImportedRow, "exhibitor_id", imported_rows)
    if plan.new_external_ids:
        await session.exec(
            update(Exhibitor),
            params=[
                {"id": key, "external_id": value} for key, value in plan.new_external_ids.items()
            ],
        )
    if plan.removed_ids:
        await withdraw_exhibitors(session, plan.removed_ids, editor.revision)
        removed_rows = [
            {"exhibitor_id": exhibitor_id, "is_removed": True} for exhibitor_id in plan.removed_ids
        ]
        await _upsert_rows(session, ImportedRow, "exhibitor_id", removed_rows)
    previous_booths = filter(None, map(editor.find_booth, plan.previous_booth_labels))
    await editor.delete_unused_booths([booth.id for booth in previous_booths])
    return list(booths.values())


def _build_row(fair_id: UUID, write: ExhibitorWrite, booth: Booth | None) -> dict[str, Any]:
    return {attribute: write.values[attribute] for attribute in _COLUMN_ATTRIBUTES} | {
        "id": write.id,
        "fair_id": fair_id,
        "external_id": write.external_id,
        "booth_id": booth.id if booth else None,
        "is_deleted": False,
    }


async def _upsert_rows(
    session: AsyncSession, model: type[SQLModel], key: str, rows: list[dict[str, Any]]
) -> None:
    statement = insert(model)
    connection = await session.connection()
    for offset in range(0, len(rows), _BATCH_SIZE):
        new_values = {column: statement.excluded[column] for column in rows[0] if column != key}
        await connection.execute(
            statement.on_conflict_do_update(index_elements=[key], set_=new_values),
            rows[offset : offset + _BATCH_SIZE],
        )
