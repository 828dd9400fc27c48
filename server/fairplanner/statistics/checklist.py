"""What a fair still lacks. Nothing here prevents publishing it."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CursorResult, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.schemas import ApiSchema
from fairplanner.floor_plans.editor import find_floor_plan
from fairplanner.floor_plans.labels import get_label_sort_key
from fairplanner.floor_plans.models import Booth, FloorPlan
from fairplanner.recruiters.roster import RosterEntry, find_roster
from fairplanner.recruiters.schemas import RecruiterStatus
from fairplanner.tips.service import find_tips

MAX_LISTED_NAMES = 3


class ChecklistStep(StrEnum):
    DETAILS = "details"
    EXHIBITORS = "exhibitors"
    LOGOS = "logos"
    FLOOR_PLAN = "floor_plan"
    RECRUITERS = "recruiters"
    TIPS = "tips"


class ChecklistStatus(StrEnum):
    DONE = "done"
    # The fair works without it.
    SUGGESTED = "suggested"
    MISSING = "missing"


class ChecklistItem(ApiSchema):
    step: ChecklistStep
    status: ChecklistStatus
    detail: str


class _ExhibitorRow(NamedTuple):
    id: UUID
    name: str
    logo_url: str | None
    booth_label: str | None
    has_pin: bool


_Result = tuple[ChecklistStatus, str]


def _format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def _format_names(names: list[str]) -> str:
    listed_names = ", ".join(names[:MAX_LISTED_NAMES])
    remaining_count = len(names) - MAX_LISTED_NAMES
    return f"{listed_names} and {remaining_count:,} more" if remaining_count > 0 else listed_names


def _check_details(fair: Fair) -> _Result:
    if not fair.published and fair.ends_at < get_current_time():
        return ChecklistStatus.MISSING, "The fair's date has passed."
    if not fair.about.strip():
        return ChecklistStatus.SUGGESTED, "Tell visitors about parking, check-in and the timetable."
    return ChecklistStatus.DONE, 'The date, the venue and "About this fair" are set.'


def _check_exhibitors(exhibitors: Sequence[_ExhibitorRow]) -> _Result:
    if not exhibitors:
        return ChecklistStatus.MISSING, "The exhibitor list is empty."
    if names := [exhibitor.name for exhibitor in exhibitors if not exhibitor.booth_label]:
        return ChecklistStatus.MISSING, f"No booth for {_format_names(names)}."
    return ChecklistStatus.DONE, f"{_format_count(len(exhibitors), 'exhibitor')} with a booth."


def _check_logos(exhibitors: Sequence[_ExhibitorRow]) -> _Result:
    names = [exhibitor.name for exhibitor in exhibitors if not exhibitor.logo_url]
    if len(names) == len(exhibitors):
        return ChecklistStatus.SUGGESTED, "Without a logo, the app shows an exhibitor's initials."
    if names:
        return ChecklistStatus.SUGGESTED, f"No logo for {_format_names(names)}."
    return ChecklistStatus.DONE, "Every exhibitor has a logo."


def _check_floor_plan(plan: FloorPlan | None, exhibitors: Sequence[_ExhibitorRow]) -> _Result:
    if plan is None:
        return ChecklistStatus.MISSING, "Without a plan, job seekers get a list of booths."
    unpinned_labels = {row.booth_label for row in exhibitors if row.booth_label and not row.has_pin}
    if labels := sorted(unpinned_labels, key=get_label_sort_key):
        return ChecklistStatus.MISSING, f"No pin for booth {_format_names(labels)}."
    if plan.entrance_position is None:
        return ChecklistStatus.SUGGESTED, "Set the entrance, where walking routes start."
    return ChecklistStatus.DONE, "The entrance and every exhibitor's booth have a pin."


def _check_recruiters(
    exhibitors: Sequence[_ExhibitorRow], recruiters: list[RosterEntry]
) -> _Result:
    bounced_emails = [
        recruiter.email
        for recruiter in recruiters
        if recruiter.status == RecruiterStatus.BOUNCED and not recruiter.is_exhibitor_withdrawn
    ]
    if bounced_emails:
        return ChecklistStatus.MISSING, f"No invite reached {_format_names(bounced_emails)}."
    invited_ids = {
        recruiter.exhibitor_id
        for recruiter in recruiters
        if recruiter.status != RecruiterStatus.REVOKED
    }
    if not invited_ids:
        return ChecklistStatus.SUGGESTED, "Recruiters need an invite to assess candidates."
    if names := [exhibitor.name for exhibitor in exhibitors if exhibitor.id not in invited_ids]:
        return ChecklistStatus.SUGGESTED, f"Nobody is invited for {_format_names(names)}."
    return ChecklistStatus.DONE, "Every exhibitor has an invited recruiter."


def _check_tips(tip_count: int) -> _Result:
    if tip_count == 0:
        return ChecklistStatus.SUGGESTED, "The app's Tips tab is empty."
    return ChecklistStatus.DONE, f"{_format_count(tip_count, 'article')} to prepare with."


async def _find_exhibitors(session: AsyncSession, fair_id: UUID) -> list[_ExhibitorRow]:
    connection = await session.connection()
    result: CursorResult[*tuple[Any, ...]] = await connection.execute(
        select(
            col(Exhibitor.id),
            col(Exhibitor.name),
            col(Exhibitor.logo_url),
            col(Booth.label),
            col(Booth.x).is_not(None),
        )
        .outerjoin(Booth, col(Booth.id) == Exhibitor.booth_id)
        .where(col(Exhibitor.fair_id) == fair_id, ~col(Exhibitor.is_deleted))
        .order_by(col(Exhibitor.name))
    )
    return [_ExhibitorRow(*row) for row in result.all()]


async def build_checklist(session: AsyncSession, fair: Fair) -> list[ChecklistItem]:
    exhibitors = await _find_exhibitors(session, fair.id)
    results = {
        ChecklistStep.DETAILS: _check_details(fair),
        ChecklistStep.EXHIBITORS: _check_exhibitors(exhibitors),
        ChecklistStep.LOGOS: _check_logos(exhibitors),
        ChecklistStep.FLOOR_PLAN: _check_floor_plan(
            await find_floor_plan(session, fair.id), exhibitors
        ),
    }
    if fair.has_recruiter_access:
        recruiters = await find_roster(session, fair.id)
        results[ChecklistStep.RECRUITERS] = _check_recruiters(exhibitors, recruiters)
    results[ChecklistStep.TIPS] = _check_tips(len(await find_tips(session, fair.id)))
    return [
        ChecklistItem(step=step, status=status, detail=detail)
        for step, (status, detail) in results.items()
    ]
