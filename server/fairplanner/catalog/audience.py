from enum import StrEnum

from fairplanner.users.models import UserRole


class Audience(StrEnum):
    """Who sees a tip or a notification."""

    ALL = "all"
    SEEKERS = "seekers"
    RECRUITERS = "recruiters"


AUDIENCES_BY_ROLE = {
    UserRole.SEEKER: {Audience.ALL, Audience.SEEKERS},
    UserRole.RECRUITER: {Audience.ALL, Audience.RECRUITERS},
    UserRole.NONE: {Audience.ALL},
}
