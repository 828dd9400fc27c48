"""Gives subjects and regions one spelling per fair, so that each is one filter value."""

import json
from collections import Counter
from collections.abc import Iterable
from importlib.resources import files

FILTER_ATTRIBUTES = ("subjects", "regions")


def _fold_case_and_spacing(value: str) -> str:
    return "".join(value.casefold().split())


def _load_subject_synonyms() -> dict[str, str]:
    """Map each folded synonym in the vocabulary to its subject's folded name."""
    vocabulary = json.loads(files(__package__).joinpath("subjects.json").read_bytes())
    return {
        _fold_case_and_spacing(synonym): _fold_case_and_spacing(subject["name"])
        for subject in vocabulary["subjects"]
        for synonym in subject.get("synonyms", [])
    }


_SUBJECT_KEYS_BY_SYNONYM = _load_subject_synonyms()


def get_spelling_key(value: str) -> str:
    key = _fold_case_and_spacing(value)
    return _SUBJECT_KEYS_BY_SYNONYM.get(key, key)


class SpellingIndex:
    """Gives one spelling to synonyms and to values that differ only in case or spacing."""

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
