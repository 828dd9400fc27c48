"""Times that organizers give as wall-clock times at the venue."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from fairplanner.core.errors import build_field_error


def resolve_local_time(timestamp: datetime, time_zone: str, field_name: str) -> datetime:
    """Return `timestamp` in UTC. A naive one is local to `time_zone`.

    A local time that occurs twice means its first occurrence. One that never occurs is an error
    of the request field `field_name`.
    """
    if timestamp.tzinfo:
        return timestamp.astimezone(UTC)
    resolved = timestamp.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)
    if convert_to_local_time(resolved, time_zone) != timestamp:
        message = f"The clocks skip {timestamp:%H:%M} on that day in {time_zone}."
        raise build_field_error(field_name, message)
    return resolved


def convert_to_local_time(timestamp: datetime, time_zone: str) -> datetime:
    """Return the naive wall-clock time."""
    return timestamp.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def shift_local_time(
    timestamp: datetime, offset: timedelta, old_time_zone: str, new_time_zone: str
) -> datetime:
    """Add `offset` on the wall clock, so that 14:30 stays 14:30 across a clock change."""
    local_time = convert_to_local_time(timestamp, old_time_zone) + offset
    return local_time.replace(tzinfo=ZoneInfo(new_time_zone)).astimezone(UTC)
