"""Finds the exhibitor that a logo's file name refers to. A wrong logo is worse than none."""

import re
from collections import defaultdict
from collections.abc import Sequence
from pathlib import PurePosixPath
from urllib.parse import urlsplit
from uuid import UUID

from fairplanner.exhibitors.names import get_acronym, get_significant_words, split_words
from fairplanner.exhibitors.schemas import ExhibitorWithBooth

_WORD_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z])(?=[A-Z][a-z])|\.")
_FILE_DECORATION = re.compile(r"\(\d\)$|@\dx|\d+x\d+|(?<!\d)20\d\d(?!\d)")
_FILE_WORDS = re.compile(
    r"logos?|final|copy|colou?r|rgb|web|hi|res|hires|small|large|square|transparent|icon|v\d"
)


def match_logo_files(
    file_names: Sequence[str], exhibitors: Sequence[ExhibitorWithBooth]
) -> list[UUID | None]:
    """Return an exhibitor's id or None for each file name, and each id at most once."""
    index = _ExhibitorIndex(exhibitors)
    matches = [
        (*match, file_index)
        for file_index, file_name in enumerate(file_names)
        if (match := index.find_match(PurePosixPath(file_name).stem))
    ]
    file_indexes: dict[UUID, int] = {}
    for _, exhibitor_id, file_index in sorted(matches):
        file_indexes.setdefault(exhibitor_id, file_index)
    ids_by_file_index = {value: key for key, value in file_indexes.items()}
    return [ids_by_file_index.get(file_index) for file_index in range(len(file_names))]


def _remove_decoration(stem: str) -> str:
    words = split_words(_WORD_BOUNDARY.sub(" ", _FILE_DECORATION.sub("", stem)))
    return " ".join(word for word in words if not _FILE_WORDS.fullmatch(word))


def _get_aliases(exhibitor: ExhibitorWithBooth) -> list[str]:
    name = "".join(get_significant_words(exhibitor.name))
    city, state = ("".join(split_words(text)) for text in (exhibitor.city, exhibitor.state))
    host = urlsplit(exhibitor.website or "").hostname or ""
    aliases = [
        *(name + suffix for suffix in ("", city, state, city + state)),
        get_acronym(exhibitor.name),
        "".join(split_words(host.removeprefix("www.").partition(".")[0])),
    ]
    return [alias for alias in aliases if alias]


class _ExhibitorIndex:
    def __init__(self, exhibitors: Sequence[ExhibitorWithBooth]) -> None:
        self._ids_by_name: dict[str, set[UUID]] = defaultdict(set)
        self._ids_by_alias: dict[str, set[UUID]] = defaultdict(set)
        self._ids_by_leading_words: dict[str, set[UUID]] = defaultdict(set)
        for exhibitor in exhibitors:
            self._ids_by_name["".join(split_words(exhibitor.name))].add(exhibitor.id)
            for alias in _get_aliases(exhibitor):
                self._ids_by_alias[alias].add(exhibitor.id)
            words = get_significant_words(exhibitor.name)
            for word_count in range(1, len(words)):
                self._ids_by_leading_words["".join(words[:word_count])].add(exhibitor.id)

    def find_match(self, stem: str) -> tuple[int, UUID] | None:
        """Return the rank of the strictest rule that fits, if it fits exactly one exhibitor."""
        name = _remove_decoration(stem)
        short_name = "".join(get_significant_words(name))
        ids_by_rank = [
            self._ids_by_name["".join(split_words(stem))],
            self._ids_by_name[name.replace(" ", "")],
            self._ids_by_alias[short_name] | self._ids_by_leading_words[short_name],
        ]
        for rank, ids in enumerate(ids_by_rank):
            if ids:
                return (rank, min(ids)) if len(ids) == 1 else None
        return None
