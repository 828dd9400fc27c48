"""A fair's slots. They are equal spans of absolute time, whatever daylight saving does."""

from datetime import datetime, timedelta

from fairplanner.catalog.models import Fair, InterviewGrid
from fairplanner.interviews.errors import InterviewsDisabledError, InvalidSlotError


def get_slot_end(fair: Fair, slot_start: datetime) -> datetime:
    return slot_start + timedelta(minutes=fair.interview_slot_minutes)


def require_slot(fair: Fair, slot_start: datetime) -> None:
    if not fair.has_interviews:
        raise InterviewsDisabledError
    grid = fair.interview_grid
    is_aligned = not (slot_start - grid.starts_at) % timedelta(minutes=grid.slot_minutes)
    is_inside = grid.starts_at <= slot_start and get_slot_end(fair, slot_start) <= grid.ends_at
    if not (is_aligned and is_inside):
        raise InvalidSlotError


def keeps_slots(fair: Fair, previous_grid: InterviewGrid) -> bool:
    """Return whether `fair` has every slot of `previous_grid` at its former index."""
    grid = fair.interview_grid
    return (
        fair.has_interviews
        and grid.starts_at == previous_grid.starts_at
        and grid.slot_minutes == previous_grid.slot_minutes
        and grid.ends_at >= previous_grid.ends_at
    )
