"""Decides which column holds which field."""

import re
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence, Set
from itertools import takewhile

from fairplanner.core.errors import InvalidInputError
from fairplanner.spreadsheets.cells import normalize_keyword
from fairplanner.spreadsheets.errors import quote_names

# Exports put the name of a form or of a record type before a header: "Signup: Spring Fair: City".
_PREFIXED_HEADER = re.compile(
    r"(.*)(?::|\]|\s[-\u2013\u2014>|/]\s|(?<=\w{4})\.(?=\w))\s*(\S.*)", re.DOTALL
)
# One word, as in "Item Name" and "Item Cost", is part of each header's meaning.
_COMMON_PREFIX = re.compile(r".*\w\W+\w.*[\W_]|.*\w[.:]", re.DOTALL)
_PERSON_PREFIX = re.compile(
    r"\b(contact|registrant|billing|rep|representative|recruiter)s?"
    r"( (info(rmation)?|details|address|#?\d))?\W*(:|$)",
    re.I,
)
_FORM_INSTRUCTION = re.compile(
    r"\s*\((required|optional|select|check|choose|please|if|as|e\.g)\b[^()]*\)\W*$", re.I
)


def split_headers(headers: Sequence[str]) -> list[tuple[str, str]]:
    """Return each header's prefix, which may be empty, and its title without an instruction."""
    texts = [_FORM_INSTRUCTION.sub("", header) for header in headers]
    common_prefix = _find_common_prefix(set(filter(None, texts)))
    return [
        (match[1], match[2])
        if (match := _PREFIXED_HEADER.fullmatch(text))
        else (common_prefix, text.removeprefix(common_prefix))
        for text in texts
    ]


def _find_common_prefix(texts: Set[str]) -> str:
    equal_characters = takewhile(lambda items: len(set(items)) == 1, zip(*texts, strict=False))
    match = _COMMON_PREFIX.match("".join(items[0] for items in equal_characters))
    return match[0] if match and len(texts) > 1 else ""


def _get_header_key(header: str) -> str:
    # A header of punctuation alone, such as "#", must not equal an empty one.
    return normalize_keyword(header) or header


def _get_titles(headers: Sequence[str]) -> list[str]:
    """Return each header without its prefix, or "" where the prefix may change its meaning.

    "Name" is the exhibitor's under the prefix that most headers share, but not in "Event: Name".
    """
    parts = split_headers(headers)
    prefix_counts = Counter(prefix for prefix, _ in parts if prefix)
    shared_count = max([2, *prefix_counts.values()])

    def is_removable(prefix: str, title: str) -> bool:
        is_self_explanatory = len(title.split()) > 1
        is_shared = prefix_counts[prefix] == shared_count
        return not prefix or (
            (is_shared or is_self_explanatory) and not _PERSON_PREFIX.search(prefix)
        )

    return [title if is_removable(prefix, title) else "" for prefix, title in parts]


class HeaderMatcher:
    def __init__(
        self, spellings: Mapping[str, Sequence[str]], column_mapping: Mapping[str, str | None]
    ) -> None:
        """`column_mapping` overrides `spellings` with headers by field; None unmaps a field."""
        if unknown_fields := [field for field in column_mapping if field not in spellings]:
            raise InvalidInputError(
                "invalid_column_mapping",
                f"columnMapping has unknown fields: {quote_names(unknown_fields)}. "
                f"The fields are {quote_names(spellings)}.",
            )
        self._column_mapping = column_mapping
        mapped_fields: dict[str, list[str]] = defaultdict(list)
        for field, header in column_mapping.items():
            if header:
                mapped_fields[_get_header_key(header)].append(field)
        known_fields = {
            _get_header_key(spelling): [field]
            for field, field_spellings in spellings.items()
            if field not in column_mapping
            for spelling in field_spellings
        }
        self._fields_by_key = known_fields | mapped_fields

    def find_columns(self, headers: Sequence[str]) -> dict[str, list[int]]:
        """Return the indexes of the columns that fit each field best."""
        complete_matches = self._match_keys(headers)
        matched_indexes = {index for indexes in complete_matches.values() for index in indexes}
        titles = [
            "" if index in matched_indexes else title
            for index, title in enumerate(_get_titles(headers))
        ]
        # "Booth" and "Booth #" have one key, so only the exact text can choose between them.
        exact_matches = {
            field: [index for index, header in enumerate(headers) if header == mapped_header]
            for field, mapped_header in self._column_mapping.items()
            if mapped_header and mapped_header in headers
        }
        return self._match_keys(titles) | complete_matches | exact_matches

    def _match_keys(self, headers: Sequence[str]) -> dict[str, list[int]]:
        indexes_by_field: dict[str, list[int]] = {}
        for index, header in enumerate(headers):
            for field in self._fields_by_key.get(_get_header_key(header), []):
                indexes_by_field.setdefault(field, []).append(index)
        return indexes_by_field
