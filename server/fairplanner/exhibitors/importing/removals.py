"""Decides what happens to the listed exhibitors for which a list imports no row."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.spreadsheets.errors import quote_names
from fairplanner.spreadsheets.statuses import Exclusion

_MAX_QUOTED_NAME_COUNT = 25
_STAY_CONDITION = "in the app unless you remove missing exhibitors"


@dataclass
class Removals:
    exhibitors: list[StoredExhibitor] = field(default_factory=list)
    missing_count: int = 0
    """How many exhibitors `remove_missing` applies to."""
    warnings: list[str] = field(default_factory=list)


def plan_removals(
    exhibitors: Sequence[StoredExhibitor],
    exclusions: Mapping[StoredExhibitor, Exclusion],
    remove_missing: bool,
) -> Removals:
    """A cancellation removes its exhibitor. A missing row never removes one with user data."""
    removals = Removals(missing_count=len(exhibitors))
    absent_exhibitors = []
    for exhibitor in exhibitors:
        exclusion = exclusions.get(exhibitor)
        if exclusion and exclusion.is_cancellation and not exhibitor.was_removed_by_import:
            removals.missing_count -= 1
            removals.exhibitors.append(exhibitor)
            removals.warnings.append(
                f'"{exhibitor.name}" leaves the app, and its upcoming interviews are canceled: '
                f"{exclusion.reason}"
            )
        elif remove_missing and (exclusion or not exhibitor.has_user_data):
            removals.exhibitors.append(exhibitor)
        elif exclusion:
            removals.warnings.append(
                f'"{exhibitor.name}" is already listed and stays {_STAY_CONDITION}, although '
                f"{exclusion.reason}"
            )
        else:
            absent_exhibitors.append(exhibitor)
    if absent_exhibitors:
        removals.warnings.append(_describe_absent_exhibitors(absent_exhibitors, remove_missing))
    return removals


def _describe_absent_exhibitors(exhibitors: list[StoredExhibitor], remove_missing: bool) -> str:
    names = quote_names(exhibitor.name for exhibitor in exhibitors[:_MAX_QUOTED_NAME_COUNT])
    if (omitted_count := len(exhibitors) - _MAX_QUOTED_NAME_COUNT) > 0:
        names += f" and {omitted_count} more"
    if remove_missing:
        return (
            "These exhibitors are not in the file, but stay because they have notes, recruiters "
            f"or assessments: {names}. If one is not coming, mark it as a no-show."
        )
    return f"These are not in the file, and stay {_STAY_CONDITION}: {names}."
