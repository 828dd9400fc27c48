"""Changes that organizers make to a fair."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Fair
from fairplanner.catalog.service import revise_fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import build_field_error
from fairplanner.core.local_time import convert_to_local_time
from fairplanner.core.safe_writes import check_previous_values, insert_if_absent
from fairplanner.fairs.schedule import (
    FairMove,
    FairStart,
    check_times,
    move_interview_times,
    normalize_interview_times,
    resolve_times,
)
from fairplanner.fairs.schemas import FairCreate, FairPublic, FairUpdate, FairUpdateResult
from fairplanner.fairs.service import find_fairs
from fairplanner.interviews.cancellations import check_grid_change
from fairplanner.notifications.service import lock_scheduled_notifications
from fairplanner.tips.default_articles import build_default_articles


async def _get_fair_public(session: AsyncSession, fair_id: UUID) -> FairPublic:
    [fair_public] = await find_fairs(session, col(Fair.id) == fair_id)
    return fair_public


async def add_fair(session: AsyncSession, values: FairCreate) -> FairPublic:
    fair = Fair(**values.model_dump(by_alias=False))
    fair.sqlmodel_update(resolve_times(values, values.time_zone))
    normalize_interview_times(fair)
    check_times(fair)
    if await insert_if_absent(session, fair):
        await revise_fair(session, fair.id)
        session.add_all(build_default_articles(fair.id))
    return await _get_fair_public(session, fair.id)


def _apply_changes(fair: Fair, changes: FairUpdate) -> FairMove:
    time_zone = changes.time_zone or fair.time_zone
    times = resolve_times(changes, time_zone)
    move = FairMove(
        FairStart.from_fair(fair), FairStart(times.get("starts_at", fair.starts_at), time_zone)
    )
    move_interview_times(fair, move)
    fair.sqlmodel_update(changes.model_dump(by_alias=False, exclude_none=True) | times)
    normalize_interview_times(fair)
    check_times(fair)
    return move


async def _move_notifications(session: AsyncSession, fair: Fair, move: FairMove) -> None:
    for notification in await lock_scheduled_notifications(session, fair.id):
        notification.send_at = move.shift_with_start(notification.send_at)
        if notification.send_at <= get_current_time():
            message = f'"{notification.title}" would move into the past. Change its time first.'
            raise build_field_error("movesNotifications", message)


async def _describe_scheduled_notifications(session: AsyncSession, fair: Fair) -> list[str]:
    return [
        f'"{notification.title}" is still scheduled for '
        f"{convert_to_local_time(notification.send_at, fair.time_zone):%Y-%m-%d %H:%M}."
        for notification in await lock_scheduled_notifications(session, fair.id)
    ]


async def edit_fair(session: AsyncSession, fair_id: UUID, changes: FairUpdate) -> FairUpdateResult:
    fair = await revise_fair(session, fair_id)
    before = await _get_fair_public(session, fair_id)
    previous_grid = fair.interview_grid
    move = _apply_changes(fair, changes)
    after = await _get_fair_public(session, fair_id)
    check_previous_values(changes.previous_values, before, after)

    await check_grid_change(
        session, fair, previous_grid, cancels_interviews=changes.cancels_interviews
    )
    warnings = []
    if after.starts_at != before.starts_at:
        if changes.moves_notifications:
            await _move_notifications(session, fair, move)
        else:
            warnings = await _describe_scheduled_notifications(session, fair)
    return FairUpdateResult(**dict(after), warnings=warnings)
