"""Finds the words of a line that are spelled like booth labels."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache

from fairplanner.floor_plans.labels import clean_label, get_label_key
from fairplanner.floor_plans.pdf.text import Line, Phrase, Word, join_words
from fairplanner.spreadsheets.cells import clean_text

# Distances are in line heights.
_MAX_UNIT_GAP = 2
_MAX_NAME_GAP = 25

_LABEL_KEY = re.compile(r"[a-z]|[a-z]{0,8}\d[a-z\d./-]*")
# A unit or an ordinal ending, as in "10ft", "6MTR", "9am" and "4th".
_QUANTITY_KEY = re.compile(r"[\d.]+([a-z]{3,}|ft|[ap]m|st|nd|rd|th)")
# "1 - 150" on a sign spans many booths, whereas "101 - 103" is one large booth.
_NUMBER_RANGE = re.compile(r"(\d{1,5}) - (\d{1,5})")
_MAX_BOOTH_RANGE = 6
_NAME = re.compile(r"[^\W\d]{3}")
# Wide letter spacing makes a word of each character, and "2 0 7" is not booth 7.
_LETTER_SPACED_LABEL = re.compile(r"(\D )*(\d )+\d")
_MONTH = (
    r"jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?"
    r"|oct(ober)?|nov(ember)?|dec(ember)?"
)
_TIMES = r"x|\N{MULTIPLICATION SIGN}|by"
# The words around a number that make it a size, a time, a date or a reference.
_QUANTITY_PREFIX = re.compile(rf"({_TIMES}|{_MONTH}|page|room|of)\W*", re.I)
_QUANTITY_SUFFIX = re.compile(
    rf"({_TIMES}|{_MONTH}|ft|feet|foot|inch(es)?|sq|m|cm|[ap]\.?m|of)\W*", re.I
)


@dataclass(frozen=True, eq=False)
class Candidate:
    key: str
    word: Word
    has_caption: bool
    """Whether text follows in the same phrase, as in "104 Alder Valley" or "8 - 10"."""
    name: Word | None
    """The nearest text on the line that could be an exhibitor's name."""


@lru_cache(maxsize=4096)
def get_text_key(text: str) -> str:
    return get_label_key(clean_label(clean_text(text).strip("()[].,:;")))


def _is_label_key(key: str) -> bool:
    return _LABEL_KEY.fullmatch(key) is not None and not _QUANTITY_KEY.fullmatch(key)


def find_candidates(line: Line) -> Iterator[Candidate]:
    for index, phrase in enumerate(line):
        previous = line[index - 1] if index > 0 else None
        following = line[index + 1] if index + 1 < len(line) else None
        if previous and _is_quantity(previous[-1], phrase[0]):
            continue
        labels, caption = _split_caption(phrase)
        next_words = caption or following
        if not labels or (next_words and _is_quantity(labels[-1], next_words[0])):
            continue
        name = _find_name(join_words(labels), [caption, following, previous])
        has_caption = bool(caption or _NUMBER_RANGE.fullmatch(join_words(phrase).text))
        for word in labels:
            yield Candidate(get_text_key(word.text), word, has_caption, name)


def _split_caption(phrase: Phrase) -> tuple[list[Word], Phrase]:
    """Return the leading labels of `phrase` and the words after them.

    A number that follows a word, as in "Interviews are in room 305", is prose and not a label.
    """
    whole = join_words(phrase)
    if _LETTER_SPACED_LABEL.fullmatch(whole.text):
        return [join_words(phrase, "")], []
    if re.fullmatch(r"[A-Z]{1,3} - \d+", whole.text):
        return [whole], []
    number_range = _NUMBER_RANGE.fullmatch(whole.text)
    if number_range and int(number_range[2]) - int(number_range[1]) > _MAX_BOOTH_RANGE:
        return [], phrase
    labels: list[Word] = []
    words = _join_row_letters(phrase)
    for index, word in enumerate(words):
        key = get_text_key(word.text)
        if _is_label_key(key) and (len(words) == 1 or any(map(str.isdigit, key))):
            labels.append(word)
        # "Table" has an empty key, as it precedes a label. "8 tables" is a count.
        elif key or (labels and word.text.casefold().endswith("s")):
            return labels, words[index:]
    return labels, []


def _join_row_letters(phrase: Phrase) -> Phrase:
    """Make one word of a capital letter and the number after it, as in "D 4"."""
    words: Phrase = []
    for word in phrase:
        if words and re.fullmatch("[A-WYZ]", words[-1].text) and word.text.isdigit():
            words.append(join_words([words.pop(), word], ""))
        else:
            words.append(word)
    return words


def _is_quantity(first: Word, second: Word) -> bool:
    """Whether the number among two consecutive words is not a label because of the other."""
    return first.measure_gap(second) < _MAX_UNIT_GAP and bool(
        _QUANTITY_PREFIX.fullmatch(first.text) or _QUANTITY_SUFFIX.fullmatch(second.text)
    )


def _find_name(label: Word, phrases: list[Phrase | None]) -> Word | None:
    for phrase in filter(None, phrases):
        text = join_words(phrase)
        gap = max(label.measure_gap(text), text.measure_gap(label))
        if gap < _MAX_NAME_GAP and _NAME.search(text.text) and not _split_caption(phrase)[0]:
            return text
    return None
