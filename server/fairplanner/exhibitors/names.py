"""Compares organizations' names."""

import re
import unicodedata
from difflib import SequenceMatcher

_DISTRICT_ABBREVIATIONS = {
    "sd": "school district",
    "isd": "independent school district",
    "cisd": "independent school district",
    "usd": "unified school district",
}
_ORGANIZATION_WORDS = {"school", "schools", "district", "public", "unified", "independent"}
# "Alder Schools" and "Alder Public School District" probably name one organization.
_FILLER_WORDS = {
    *("the", "of", "and", "at", "for", "inc", "llc", "no"),
    *_ORGANIZATION_WORDS,
    *_DISTRICT_ABBREVIATIONS,
}
# These tell "Alder High" from "Alder Middle", but say nothing without a proper name.
_GENERIC_WORDS = {
    *("academy", "academies", "charter", "high", "middle", "elementary", "county", "city", "area"),
    *("community", "regional", "consolidated", "education", "preparatory", "prep", "st", "saint"),
}
_MIN_TYPO_RATIO = 0.85
_MIN_SIMILAR_RATIO = 0.8
_MIN_ACRONYM_LENGTH = 3


def split_words(name: str) -> list[str]:
    """Return the words of `name` without case, accents or punctuation."""
    letters = re.sub(r"[\u0300-\u036f'\u2019.]", "", unicodedata.normalize("NFKD", name.casefold()))
    return re.findall(r"[^\W_]+", letters)


def get_significant_words(name: str) -> list[str]:
    words = split_words(name)
    return [word for word in words if word not in _FILLER_WORDS] or words


def get_distinctive_words(name: str) -> list[str]:
    words = get_significant_words(name)
    return [word for word in words if word not in _GENERIC_WORDS] or words


def get_numbers(name: str) -> list[str]:
    return re.findall(r"\d+", name)


def get_acronym(name: str) -> str | None:
    """Return "bca" for "Brightwater Charter Academy", and "fwisd" for "Fort Worth ISD"."""
    words = [word for word in split_words(name) if word not in ("the", "of", "and")]
    acronym = "".join(word if word in _DISTRICT_ABBREVIATIONS else word[0] for word in words)
    return acronym if len(acronym) >= _MIN_ACRONYM_LENGTH else None


def is_same_name(first: str, second: str) -> bool:
    """Whether the names differ only in filler words or by a typo.

    An added word ("West Des Moines") or another initial ("Preston", "Creston") names another place.
    """
    first_words, second_words = (set(get_significant_words(name)) for name in (first, second))
    if get_numbers(first) != get_numbers(second):
        return False
    if len(first_words - second_words) != 1 or len(second_words - first_words) != 1:
        return first_words == second_words
    first_word, second_word = (first_words - second_words).pop(), (second_words - first_words).pop()
    has_same_initial = first_word[0] == second_word[0]
    return has_same_initial and _get_ratio(first_word, second_word) >= _MIN_TYPO_RATIO


def is_same_organization(first: str, second: str) -> bool:
    """Like `is_same_name`, but "Lincoln School" is not "Lincoln Public School District".

    A name with no such words, as "Lincoln", fits either.
    """
    first_words, second_words = _get_organization_words(first), _get_organization_words(second)
    is_same_kind = first_words == second_words or not (first_words and second_words)
    return is_same_kind and is_same_name(first, second)


def _get_organization_words(name: str) -> set[str]:
    expanded_name = " ".join(_DISTRICT_ABBREVIATIONS.get(word, word) for word in split_words(name))
    return _ORGANIZATION_WORDS.intersection(expanded_name.split())


def is_similar_name(first: str, second: str) -> bool:
    """Whether one name may be a shortened, extended or corrected form of the other."""
    first_words, second_words = get_distinctive_words(first), get_distinctive_words(second)
    if set(first_words) <= set(second_words) or set(second_words) <= set(first_words):
        return True
    first_text, second_text = "".join(first_words), "".join(second_words)
    return get_numbers(first) == get_numbers(second) and (
        first_text.startswith(second_text)
        or second_text.startswith(first_text)
        or _get_ratio(first_text, second_text) >= _MIN_SIMILAR_RATIO
    )


def _get_ratio(first: str, second: str) -> float:
    return SequenceMatcher(None, first, second).ratio()
