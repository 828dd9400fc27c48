"""Finds numbers that are styled like the booth labels beside them but label something else."""

import math
import re
from collections import defaultdict
from collections.abc import Mapping, Sequence, Set
from statistics import median

from fairplanner.floor_plans.pdf.candidates import Candidate
from fairplanner.floor_plans.pdf.drawing import Outline

FONT_SIZE_TOLERANCE = 1.2
_MAX_OUTLINE_SIDE_RATIO = 2.5
_MAX_SPACING_RATIO = 3
_SPACING_SAMPLE_SIZE = 20
_PAGE_NUMBER_OR_YEAR = re.compile(r"\d|(19|20)\d\d")


def find_false_positives(
    candidates: Sequence[Candidate], outlines: Mapping[Candidate, Outline]
) -> set[Candidate]:
    unoutlined_candidates = [candidate for candidate in candidates if candidate not in outlines]
    return {
        *_find_legend_entries(candidates, outlines),
        *_find_small_print(candidates, outlines),
        *_find_scale_marks(unoutlined_candidates),
        *(
            _find_grid_numbers(unoutlined_candidates)
            if len(outlines) > len(unoutlined_candidates)
            else []
        ),
        *_find_remote_numbers(candidates, set(unoutlined_candidates)),
    }


def _find_legend_entries(
    candidates: Sequence[Candidate], outlines: Mapping[Candidate, Outline]
) -> list[Candidate]:
    """Where most labels stand alone, "8 chairs" is a booth only in an outline of a booth's size."""
    plain = [candidate for candidate in candidates if not candidate.has_caption]
    captioned = [candidate for candidate in candidates if candidate.has_caption]
    # A directory repeats the plain labels, and can be longer than they are.
    plain_keys = {candidate.key for candidate in plain}
    if len(plain_keys) <= len({candidate.key for candidate in captioned} - plain_keys):
        return []
    booth_sizes = {_get_size(outlines[candidate]) for candidate in plain if candidate in outlines}
    return [
        candidate
        for candidate in captioned
        if candidate not in outlines
        or (booth_sizes and not _is_similar_size(_get_size(outlines[candidate]), booth_sizes))
    ]


def _get_size(outline: Outline) -> tuple[int, int]:
    """Return the shorter side and the longer one."""
    left, top, right, bottom = outline
    return min(right - left, bottom - top), max(right - left, bottom - top)


def _is_similar_size(size: tuple[int, int], other_sizes: Set[tuple[int, int]]) -> bool:
    return any(
        all(
            max(sides) <= min(sides) * _MAX_OUTLINE_SIDE_RATIO
            for sides in zip(size, other_size, strict=True)
        )
        for other_size in other_sizes
    )


def _find_small_print(
    candidates: Sequence[Candidate], outlines: Mapping[Candidate, Outline]
) -> list[Candidate]:
    """Of two numbers in one booth, the smaller one is its area or price."""
    outlined = [candidate for candidate in candidates if candidate in outlines]
    font_sizes: dict[Outline, float] = defaultdict(float)
    for candidate in outlined:
        outline = outlines[candidate]
        font_sizes[outline] = max(font_sizes[outline], candidate.word.height)
    return [
        candidate
        for candidate in outlined
        if candidate.word.height * FONT_SIZE_TOLERANCE < font_sizes[outlines[candidate]]
    ]


def _find_scale_marks(unoutlined_candidates: Sequence[Candidate]) -> list[Candidate]:
    """A scale bar starts at 0, which no row of booths does."""
    origins = [candidate.word for candidate in unoutlined_candidates if candidate.key == "0"]
    return [
        candidate
        for candidate in unoutlined_candidates
        if any(
            origin.shares_line(candidate.word) and origin.start <= candidate.word.start
            for origin in origins
        )
    ]


def _find_grid_numbers(unoutlined_candidates: Sequence[Candidate]) -> list[Candidate]:
    """Beside outlined booths, a bare 1, 2, 3 in one row or column numbers the drawing's grid."""
    grid_numbers = []
    for origin in (candidate.word for candidate in unoutlined_candidates if candidate.key == "1"):
        row = [item for item in unoutlined_candidates if origin.shares_line(item.word)]
        column = [
            item
            for item in unoutlined_candidates
            if abs(item.word.start - origin.start) < origin.height
        ]
        for axis in (row, column):
            if {"1", "2", "3"} <= {candidate.key for candidate in axis}:
                grid_numbers += axis
    return grid_numbers


def _find_remote_numbers(
    candidates: Sequence[Candidate], unoutlined_candidates: Set[Candidate]
) -> list[Candidate]:
    """A page number or a year is much farther from the booths than they are from each other."""
    page_number_candidates = [
        item for item in unoutlined_candidates if _PAGE_NUMBER_OR_YEAR.fullmatch(item.key)
    ]
    if not page_number_candidates or len(candidates) < 3:
        return []
    centers = {candidate: candidate.word.page_center for candidate in candidates}

    def measure_spacing(candidate: Candidate) -> float:
        others = (center for other, center in centers.items() if other is not candidate)
        return min(math.dist(centers[candidate], center) for center in others)

    sample = candidates[:: math.ceil(len(candidates) / _SPACING_SAMPLE_SIZE)]
    max_spacing = median(map(measure_spacing, sample)) * _MAX_SPACING_RATIO
    return [item for item in page_number_candidates if measure_spacing(item) > max_spacing]
