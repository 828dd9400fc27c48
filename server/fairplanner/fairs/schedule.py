"""The rules for a fair's hours and interview hours."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Self

from pydantic.alias_generators import to_camel

from fairplanner.catalog.models import Fair
from fairplanner.core.errors import build_field_error
from fairplanner.core.local_time import convert_to_local_time, resolve_local_time, shift_local_time
from fairplanner.fairs.schemas import FairCreate, FairUpdate

MAX_INTERVIEW_DISTANCE = timedelta(days=7)

_TIME_FIELDS = ("starts_at", "ends_at", "interviews_start_at", "interviews_end_at")


@dataclass(frozen=True)
class FairStart:
    starts_at: datetime
    time_zone: str

    @classmethod
    def from_fair(cls, fair: Fair) -> Self:
        return cls(fair.starts_at, fair.time_zone)

    @property
    def local_time(self) -> datetime:
        return convert_to_local_time(self.starts_at, self.time_zone)


@dataclass(frozen=True)
class FairMove:
    """A change of a fair's start, which other times can follow on the wall clock."""

    old: FairStart
    new: FairStart

    def shift_by_days(self, timestamp: datetime) -> datetime:
        return self._shift_timestamp(
            timestamp, self.new.local_time.date() - self.old.local_time.date()
        )

    def shift_with_start(self, timestamp: datetime) -> datetime:
        return self._shift_timestamp(timestamp, self.new.local_time - self.old.local_time)

    def _shift_timestamp(self, timestamp: datetime, offset: timedelta) -> datetime:
        if self.new.starts_at == self.old.starts_at:
            return timestamp
        return shift_local_time(timestamp, offset, self.old.time_zone, self.new.time_zone)


def resolve_times(values: FairCreate | FairUpdate, time_zone: str) -> dict[str, datetime]:
    """Return the times that `values` sets, in UTC, by field name."""
    return {
        name: resolve_local_time(timestamp, time_zone, to_camel(name))
        for name in _TIME_FIELDS
        if (timestamp := getattr(values, name))
    }


def move_interview_times(fair: Fair, move: FairMove) -> None:
    if fair.interviews_start_at:
        fair.interviews_start_at = move.shift_by_days(fair.interviews_start_at)
    if fair.interviews_end_at:
        fair.interviews_end_at = move.shift_by_days(fair.interviews_end_at)


def normalize_interview_times(fair: Fair) -> None:
    """Store an interview time that equals the fair's own as null, so that it follows the fair."""
    if fair.interviews_start_at == fair.starts_at:
        fair.interviews_start_at = None
    if fair.interviews_end_at == fair.ends_at:
        fair.interviews_end_at = None


def check_times(fair: Fair) -> None:
    if fair.ends_at <= fair.starts_at:
        raise build_field_error("endsAt", "The fair must end after it starts.")
    if not fair.has_interviews or not (fair.interviews_start_at or fair.interviews_end_at):
        return
    grid = fair.interview_grid
    distance_message = f"Interviews must be within {MAX_INTERVIEW_DISTANCE.days} days of the fair."
    if grid.starts_at < fair.starts_at - MAX_INTERVIEW_DISTANCE:
        raise build_field_error("interviewsStartAt", distance_message)
    if grid.ends_at > fair.ends_at + MAX_INTERVIEW_DISTANCE:
        raise build_field_error("interviewsEndAt", distance_message)
    if grid.ends_at - grid.starts_at < timedelta(minutes=grid.slot_minutes):
        message = f"Interviews must end at least {grid.slot_minutes} minutes after they start."
        raise build_field_error("interviewsEndAt", message)
