"""Gives subjects and regions one spelling per fair, so that each is one filter value."""

from collections import Counter
from collections.abc import Iterable

FILTER_ATTRIBUTES = ("subjects", "regions")


def get_spelling_key(value: str) -> str:
    return "".join(value.casefold().split())


class SpellingIndex:
    """Maps values that differ only in case or spacing to one spelling."""

    def __init__(self, stored_values: Iterable[str], new_values: Iterable[str]) -> None:
        """`stored_values` belong to exhibitors that are not being written, and take priority."""
        counts = Counter(new_values)
        # Later entries overwrite earlier ones, so the precedence is "Math", "MATH", "math".
        ranked_values = sorted(
            counts, key=lambda value: (not value.islower(), counts[value], value)
        )
        self._spellings = {
            get_spelling_key(value): value for value in [*ranked_values, *stored_values]
        }

    def unify_spellings(self, values: Iterable[str]) -> list[str]:
        return list(dict.fromkeys(self._spellings[get_spelling_key(value)] for value in values))
