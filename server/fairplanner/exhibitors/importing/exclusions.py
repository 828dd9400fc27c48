"""Finds the stored exhibitors whose rows are skipped for their status."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from fairplanner.exhibitors.importing.identity import Identity
from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.spreadsheets.statuses import Exclusion


@dataclass(frozen=True)
class SkippedEntry:
    external_id: str | None
    identity: Identity
    exclusion: Exclusion | None
    """None for a row that is not data, such as a hidden one."""


def match_exclusions(
    entries: Sequence[SkippedEntry], exhibitors: Sequence[StoredExhibitor]
) -> dict[StoredExhibitor, Exclusion]:
    """Return each exhibitor's exclusion, which is a cancellation only if all of its rows are.

    One registrant may have canceled while a colleague is still pending. A row that fits several
    exhibitors matches none.
    """
    exhibitors_by_name = defaultdict(list)
    for exhibitor in exhibitors:
        if not exhibitor.is_deleted:
            for name in {identity.name for identity in exhibitor.identities}:
                exhibitors_by_name[name].append(exhibitor)
    exclusions: dict[StoredExhibitor, Exclusion] = {}
    for entry in entries:
        match = _find_exhibitor(entry, exhibitors_by_name[entry.identity.name])
        if match is None or entry.exclusion is None:
            continue
        if match not in exclusions or not entry.exclusion.is_cancellation:
            exclusions[match] = entry.exclusion
    return exclusions


def _find_exhibitor(
    entry: SkippedEntry, same_name_exhibitors: list[StoredExhibitor]
) -> StoredExhibitor | None:
    matches = [item for item in same_name_exhibitors if item.is_compatible(entry.identity)]
    if len(matches) > 1 and entry.external_id:
        matches = [
            item for item in matches if entry.external_id in (item.external_id, str(item.id))
        ]
    return matches[0] if len(matches) == 1 else None
