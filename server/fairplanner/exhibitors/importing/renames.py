"""Finds the exhibitors that a row with an unknown name may be."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping

from fairplanner.exhibitors.importing.entries import ListEntry
from fairplanner.exhibitors.importing.schemas import FieldValue
from fairplanner.exhibitors.importing.stored import StoredExhibitor
from fairplanner.exhibitors.names import (
    get_acronym,
    get_distinctive_words,
    get_numbers,
    is_similar_name,
    split_words,
)

_MAX_CANDIDATE_COUNT = 5
_MAX_COMPARISON_COUNT = 20
_AFFIX_LENGTH = 3


class RenameIndex:
    """Indexes exhibitors by fragments, so that a row is not compared with every one of them."""

    def __init__(self, exhibitors: Iterable[StoredExhibitor], is_complete_list: bool) -> None:
        """In a complete list, the same booth, link or description also suggests a rename."""
        self._detail_attributes = (
            ("booth_label", "website", "contact_email", "description") if is_complete_list else ()
        )
        self._exhibitors_by_key: dict[object, list[StoredExhibitor]] = defaultdict(list)
        self._fragment_counts: dict[StoredExhibitor, int] = {}
        for exhibitor in exhibitors:
            self._fragment_counts[exhibitor] = min(
                len(_get_fragment_keys(name)) for name in exhibitor.names
            )
            keys = self._get_detail_keys(exhibitor.values)
            for name in exhibitor.names:
                keys += [*_get_fragment_keys(name), ("acronym", get_acronym(name))]
                keys.append(("letters", "".join(split_words(name))))
            for key in keys:
                self._exhibitors_by_key[key].append(exhibitor)

    def find_candidates(self, entry: ListEntry) -> list[StoredExhibitor]:
        identity = entry.identity
        letters = "".join(split_words(entry.name))
        acronym_keys = [("acronym", letters), ("letters", get_acronym(entry.name))]
        similar_exhibitors = [
            exhibitor
            for exhibitor in self._find_by_fragments(entry.name)
            if any(map(identity.has_compatible_location, exhibitor.identities))
            and any(is_similar_name(entry.name, name) for name in exhibitor.names)
        ]
        candidates = [
            *self._find_exhibitors([("letters", letters)]),
            *similar_exhibitors,
            *self._find_exhibitors([*acronym_keys, *self._get_detail_keys(entry.values)]),
        ]
        return list(dict.fromkeys(candidates))[:_MAX_CANDIDATE_COUNT]

    def _find_by_fragments(self, name: str) -> list[StoredExhibitor]:
        """Return those that share at least half of the shorter name's fragments, most first."""
        keys = _get_fragment_keys(name)
        shared_counts = Counter(
            item for key in keys for item in self._exhibitors_by_key.get(key, [])
        )
        return [
            exhibitor
            for exhibitor, count in shared_counts.most_common(_MAX_COMPARISON_COUNT)
            if count * 2 >= min(len(keys), self._fragment_counts[exhibitor])
        ]

    def _find_exhibitors(self, keys: Iterable[object]) -> list[StoredExhibitor]:
        groups = (self._exhibitors_by_key.get(key, []) for key in keys)
        return list(dict.fromkeys(exhibitor for group in groups for exhibitor in group))

    def _get_detail_keys(self, values: Mapping[str, FieldValue]) -> list[object]:
        return [(name, values[name]) for name in self._detail_attributes if values.get(name)]


def _get_fragment_keys(name: str) -> list[object]:
    """Similar names have the same numbers and, despite a typo, the start or end of a word."""
    numbers = tuple(get_numbers(name))
    return [
        (numbers, fragment)
        for word in get_distinctive_words(name)
        for fragment in (word[:_AFFIX_LENGTH], word[-_AFFIX_LENGTH:])
    ]
