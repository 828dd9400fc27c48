"""Finds words whose meaning is changed by the line directly above or below them."""

import re

from fairplanner.floor_plans.pdf.text import Line, Word, join_words

# Distances are in line heights.
_MAX_LINE_SPACING = 2.6
_MAX_INDENT = 1
# "Room" above "101" is no booth, and "No" above "entry" is no entrance.
_NUMBER_HEADING = re.compile(
    r"(\w+ )?(room|sheet|page|rev|revision|scale|date|level|floor|capacity)( no)?\W*", re.I
)
_ENTRANCE_RESTRICTION = re.compile(
    r"no|(do )?not( an)?|closed|(staff|employee|service|loading|emergency|vendor|private)( only)?",
    re.I,
)


class StackedText:
    def __init__(self, lines: list[Line]) -> None:
        phrases = [join_words(phrase) for line in lines for phrase in line]
        self._headings = [item for item in phrases if _NUMBER_HEADING.fullmatch(item.text)]
        self._restrictions = [
            item for item in phrases if _ENTRANCE_RESTRICTION.fullmatch(item.text)
        ]

    def has_heading(self, number: Word) -> bool:
        return any(_is_above(heading, number) for heading in self._headings)

    def is_restricted(self, entrance: Word) -> bool:
        return any(
            _is_above(item, entrance) or _is_above(entrance, item) for item in self._restrictions
        )


def _is_above(upper: Word, lower: Word) -> bool:
    line_spacing = (upper.middle - lower.middle) / lower.height
    gap = max(upper.measure_gap(lower), lower.measure_gap(upper))
    return upper.angle == lower.angle and 0 < line_spacing < _MAX_LINE_SPACING and gap < _MAX_INDENT
