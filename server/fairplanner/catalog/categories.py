from collections.abc import Container
from enum import StrEnum


class ExhibitorType(StrEnum):
    PUBLIC = "public"
    CHARTER = "charter"
    PRIVATE = "private"
    DISTRICT = "district"
    OTHER = "other"


class GradeLevel(StrEnum):
    EARLY_CHILDHOOD = "Early childhood"
    ELEMENTARY = "Elementary"
    MIDDLE = "Middle"
    HIGH_SCHOOL = "High school"


def sort_grade_levels(levels: Container[str]) -> list[str]:
    """Return `levels` without repetitions, youngest first."""
    return [level.value for level in GradeLevel if level in levels]
