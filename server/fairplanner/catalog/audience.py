from enum import StrEnum


class Audience(StrEnum):
    """Who sees a tip or a notification."""

    ALL = "all"
    SEEKERS = "seekers"
    RECRUITERS = "recruiters"
