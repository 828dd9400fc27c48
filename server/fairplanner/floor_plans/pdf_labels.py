"""Finds what can be a booth label in a PDF page's text layer."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass

import pypdfium2 as pdfium

from fairplanner.floor_plans.labels import clean_label, get_label_key
from fairplanner.spreadsheets.cells import clean_text

# Gaps between characters, in character heights, that end a word and a phrase.
_WORD_GAP = 0.2
_PHRASE_GAP = 0.8
# A phrase such as "8 ft tables" or "10 x 10" starts with a size, not with a booth.
_MEASUREMENT = re.compile(r"[\d.]+ (x|\N{MULTIPLICATION SIGN}|by|ft|feet|foot|sq|m)(\W|$)", re.I)
# Wide letter spacing makes a word of each character, and "2 0 7" is not booth 7.
_LETTER_SPACED_LABEL = re.compile(r"(\D )*(\d )+\d")

Box = tuple[float, float, float, float]
"""Left, bottom, right and top in page coordinates."""


@dataclass
class _Word:
    content: str
    box: Box


def find_label_boxes(text_page: pdfium.PdfTextPage) -> Iterator[tuple[str, Box]]:
    """Yield the key and the box of each occurrence."""
    for phrase in _read_phrases(text_page):
        yield from _select_labels(phrase).items()


def _read_phrases(text_page: pdfium.PdfTextPage) -> list[list[_Word]]:
    """Group the characters into words, and words that stand close together into phrases."""
    phrases: list[list[_Word]] = []
    previous_box: Box | None = None
    follows_space = False
    for index in range(text_page.count_chars()):
        character = text_page.get_text_range(index, 1)
        if character in ("\r", "\n"):
            previous_box = None
        if not character.strip():
            follows_space = True
            continue
        box = text_page.get_charbox(index, loose=True)
        gap = _measure_gap(previous_box, box) if previous_box else math.inf
        if gap > _PHRASE_GAP:
            phrases.append([_Word(character, box)])
        elif follows_space or gap > _WORD_GAP:
            phrases[-1].append(_Word(character, box))
        else:
            word = phrases[-1][-1]
            word.content += character
            word.box = _unite_boxes([word.box, box])
        previous_box, follows_space = box, False
    return phrases


def _select_labels(phrase: list[_Word]) -> dict[str, Box]:
    """Return the boxes of what can be a label, by key: the phrase and its leading numbers.

    A number that follows a word, as in "Interviews are in room 305", is prose and not a booth.
    """
    text = " ".join(word.content for word in phrase)
    phrase_box = _unite_boxes([word.box for word in phrase])
    if _MEASUREMENT.match(text):
        return {}
    if _LETTER_SPACED_LABEL.fullmatch(text):
        return {_get_text_key(text.replace(" ", "")): phrase_box}
    boxes = {_get_text_key(text.strip("()[].:")): phrase_box}
    for word in _join_row_letters(phrase):
        key = _get_text_key(word.content)
        if any(map(str.isdigit, key)):
            boxes[key] = word.box
        elif key:
            break
    return boxes


def _join_row_letters(phrase: list[_Word]) -> list[_Word]:
    """Make one word of a capital letter and the number after it, as in "D 4"."""
    words: list[_Word] = []
    for word in phrase:
        if words and re.fullmatch("[A-Z]", words[-1].content) and word.content.isdigit():
            letter = words.pop()
            words.append(_Word(letter.content + word.content, _unite_boxes([letter.box, word.box])))
        else:
            words.append(word)
    return words


def _get_text_key(text: str) -> str:
    return get_label_key(clean_label(clean_text(text)))


def _measure_gap(first: Box, second: Box) -> float:
    """Return the distance between two character boxes in character heights, at any rotation."""
    horizontal_gap = max(first[0] - second[2], second[0] - first[2])
    vertical_gap = max(first[1] - second[3], second[1] - first[3])
    height = max(second[2] - second[0], second[3] - second[1])
    return max(horizontal_gap, vertical_gap) / height if height else 0


def _unite_boxes(boxes: list[Box]) -> Box:
    lefts, bottoms, rights, tops = zip(*boxes, strict=True)
    return min(lefts), min(bottoms), max(rights), max(tops)
