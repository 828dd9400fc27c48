from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def clamp_to_current_time(timestamp: datetime) -> datetime:
    """Limit a client's `timestamp`, so that a fast clock cannot win future conflicts."""
    return min(timestamp, get_current_time())
