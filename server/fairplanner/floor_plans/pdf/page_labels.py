"""Decides which numbers on a PDF page are booth labels.

A wrong pin is worse than none, so a number needs evidence: an outline around it, or a series of
numbers in the same style. Directories, dates, titles and page numbers have neither.
"""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import NamedTuple

import pypdfium2 as pdfium

from fairplanner.floor_plans.labels import MAX_LABEL_LENGTH, find_entrance_key
from fairplanner.floor_plans.pdf.candidates import Candidate, find_candidates, get_text_key
from fairplanner.floor_plans.pdf.drawing import Drawing, Outline
from fairplanner.floor_plans.pdf.false_positives import FONT_SIZE_TOLERANCE, find_false_positives
from fairplanner.floor_plans.pdf.stacked_text import StackedText
from fairplanner.floor_plans.pdf.text import Line, Vector, Word, join_words, read_lines

_MIN_SERIES_LENGTH = 3
# A shorter series can be the digits of a date that were typed over a scan.
_MIN_UNCHECKED_SERIES_LENGTH = 7
_MAX_LABELS_PER_OUTLINE = 2
# Distances are in line heights.
_MAX_DIRECTORY_LINE_SPACING = 3
_MAX_NEIGHBOR_DISTANCE = 8
_YEAR = re.compile(r"(19|20)\d\d")
_NAME_KEY = re.compile(r"[^\W\d]{3}|[^\W\d]{2}$")


@dataclass(frozen=True)
class PageLabels:
    booths: dict[str, list[Vector]]
    """Occurrences by label key, in page coordinates."""
    other_texts: dict[str, list[Vector]]
    """The entrance, and phrases that a booth may be named after, such as "Lobby"."""


class _Style(NamedTuple):
    font_size: float
    has_caption: bool
    has_outline: bool


def read_page_labels(page: pdfium.PdfPage) -> PageLabels:
    lines = read_lines(page)
    stacked_text = StackedText(lines)
    candidates = [
        candidate
        for line in lines
        for candidate in find_candidates(line)
        if not stacked_text.has_heading(candidate.word)
    ]
    # Rendering a detailed drawing takes seconds, so a page with no candidates skips it.
    booths = _find_booths(candidates, Drawing(page)) if candidates else {}
    return PageLabels(booths, _find_other_texts(lines, stacked_text))


def _find_booths(candidates: list[Candidate], drawing: Drawing) -> dict[str, list[Vector]]:
    outlines = _find_outlines(candidates, drawing)
    outlined = set(outlines)
    directory_entries = _find_directory_entries(candidates, outlined, drawing)
    candidates = [candidate for candidate in candidates if candidate not in directory_entries]
    false_positives = find_false_positives(candidates, outlines)
    candidates = [candidate for candidate in candidates if candidate not in false_positives]

    labels_by_key: dict[str, list[Candidate]] = defaultdict(list)
    for label in _select_labels(candidates, outlined, drawing):
        labels_by_key[label.key].append(label)
    return {
        key: [label.word.page_center for label in _prefer_outlined(labels, outlined)]
        for key, labels in labels_by_key.items()
    }


def _prefer_outlined(labels: list[Candidate], outlined: set[Candidate]) -> list[Candidate]:
    return [label for label in labels if label in outlined] or labels


def _find_outlines(candidates: list[Candidate], drawing: Drawing) -> dict[Candidate, Outline]:
    """An outline around many numbers is a room or the frame of a list, not a booth."""
    outlines = {candidate: drawing.find_outline(candidate.word) for candidate in candidates}
    label_counts = Counter(outlines.values())
    return {
        candidate: outline
        for candidate, outline in outlines.items()
        if outline and label_counts[outline] <= _MAX_LABELS_PER_OUTLINE
    }


def _find_directory_entries(
    candidates: list[Candidate], outlined: set[Candidate], drawing: Drawing
) -> set[Candidate]:
    """Return the numbers in closely spaced, aligned rows that each have a name."""
    rows = [
        candidate
        for candidate in candidates
        # A name outside any cell, beside an outlined number, is a caption of a drawn table.
        if candidate.name and (candidate not in outlined or drawing.find_outline(candidate.name))
    ]
    alignments: list[Callable[[Word], float]] = [
        lambda word: word.start,
        lambda word: word.end,
        lambda word: (word.start + word.end) / 2,
    ]
    return {
        candidate
        for get_alignment in alignments
        for column in _split_runs(rows, get_alignment, max_gap=0.3)
        for run in _split_runs(column, lambda word: word.middle, _MAX_DIRECTORY_LINE_SPACING)
        if len(run) >= _MIN_SERIES_LENGTH
        for candidate in run
    }


def _split_runs(
    candidates: list[Candidate], get_value: Callable[[Word], float], max_gap: float
) -> list[list[Candidate]]:
    """Sort by `get_value`, and split where it rises by more than `max_gap` line heights."""
    runs: list[list[Candidate]] = []
    previous_value = -math.inf
    for candidate in sorted(candidates, key=lambda candidate: get_value(candidate.word)):
        value = get_value(candidate.word)
        if value - previous_value > max_gap * candidate.word.height:
            runs.append([])
        runs[-1].append(candidate)
        previous_value = value
    return runs


def _group_by_style(
    candidates: list[Candidate], outlined: set[Candidate]
) -> dict[_Style, list[Candidate]]:
    groups: dict[_Style, list[Candidate]] = defaultdict(list)
    font_size = 0.0
    for candidate in sorted(candidates, key=lambda candidate: candidate.word.height):
        if candidate.word.height > font_size * FONT_SIZE_TOLERANCE:
            font_size = candidate.word.height
        groups[_Style(font_size, candidate.has_caption, candidate in outlined)].append(candidate)
    return groups


def _select_labels(
    candidates: list[Candidate], outlined: set[Candidate], drawing: Drawing
) -> Iterator[Candidate]:
    groups = _group_by_style(candidates, outlined)
    if not groups:
        return
    main_style = max(groups, key=lambda style: (len(groups[style]), style.has_outline))
    main_group = groups[main_style]
    has_series = len(main_group) >= _MIN_SERIES_LENGTH

    def is_isolated_label(candidate: Candidate, style: _Style) -> bool:
        if style.has_caption and _YEAR.fullmatch(candidate.key):
            return False
        has_main_size = style.font_size == main_style.font_size
        if style.has_outline:
            return has_main_size or not style.has_caption
        if has_series:
            return has_main_size and _has_neighbor(candidate, main_group)
        return has_main_size and drawing.is_blank

    for style, group in groups.items():
        # Beside outlined booths, bare numbers of another size are a scale, an axis or dimensions.
        has_other_size = style.font_size != main_style.font_size
        if main_style.has_outline and not style.has_outline and has_other_size:
            continue
        is_short_series = len(group) < _MIN_UNCHECKED_SERIES_LENGTH
        for candidate in group:
            if is_short_series and drawing.has_adjacent_glyph(candidate.word):
                continue
            if len(group) >= _MIN_SERIES_LENGTH or is_isolated_label(candidate, style):
                yield candidate


def _has_neighbor(candidate: Candidate, labels: list[Candidate]) -> bool:
    center = candidate.word.page_center
    max_distance = candidate.word.height * _MAX_NEIGHBOR_DISTANCE
    return any(math.dist(center, label.word.page_center) < max_distance for label in labels)


def _find_other_texts(lines: list[Line], stacked_text: StackedText) -> dict[str, list[Vector]]:
    texts: dict[str, list[Vector]] = defaultdict(list)
    for phrase in (join_words(phrase) for line in lines for phrase in line):
        entrance_key = find_entrance_key(phrase.text)
        if entrance_key and stacked_text.is_restricted(phrase):
            continue
        key = entrance_key or get_text_key(phrase.text)
        if _NAME_KEY.match(key) and len(key) <= MAX_LABEL_LENGTH:
            texts[key].append(phrase.page_center)
    return texts
