from collections import Counter

_MAX_COUNT_PER_CAUSE = 25


class WarningLog:
    """Collects warnings, and only counts those past a limit for each cause."""

    def __init__(self) -> None:
        self._messages: dict[tuple[str, object], str] = {}

    def add(self, cause: str, message: str, subject: object = None) -> None:
        """`cause` completes "Not listed: 3 more …". Each `subject` is reported once per cause."""
        self._messages.setdefault((cause, subject or message), message)

    def get_messages(self) -> list[str]:
        counts: Counter[str] = Counter()
        messages = []
        for (cause, _), message in self._messages.items():
            counts[cause] += 1
            if counts[cause] <= _MAX_COUNT_PER_CAUSE:
                messages.append(message)
        return messages + [
            f"Not listed: {count - _MAX_COUNT_PER_CAUSE} more {cause}."
            for cause, count in counts.items()
            if count > _MAX_COUNT_PER_CAUSE
        ]
