"""Converts grade spans such as "K-8" or "9th to 12th" to grade levels."""

import re

from fairplanner.catalog.categories import GradeLevel
from fairplanner.spreadsheets.cells import normalize_code, reject_date

# Grades are integers: 0 is kindergarten, -1 anything earlier, 13 adult education.
_Span = tuple[int, int]

_SPANS_BY_LEVEL: dict[GradeLevel, _Span] = {
    GradeLevel.EARLY_CHILDHOOD: (-1, -1),
    GradeLevel.ELEMENTARY: (0, 5),
    GradeLevel.MIDDLE: (6, 8),
    GradeLevel.HIGH_SCHOOL: (9, 12),
}
_ORDINALS = [
    *("first", "second", "third", "fourth", "fifth", "sixth"),
    *("seventh", "eighth", "ninth", "tenth", "eleventh", "twelfth"),
]
_SPANS_BY_PATTERN: dict[str, _Span] = {
    r"early (childhood|education|learning)|birth|ece?|ee": (-1, -1),
    r"pre[- ]?(school|kinder(garten)?|k[34]?)|v?pk[34]?|p|tk|[34]k": (-1, -1),
    r"kinder(garten)?|kg|k": (0, 0),
    r"k12": (0, 12),
    r"elementary|elem|primary|es": (0, 5),
    r"(jr\.?|junior) ?/ ?(sr\.?|senior) high": (6, 12),
    r"middle|junior high|jr\.? high|ms": (6, 8),
    r"(senior )?high|hs": (9, 12),
    r"secondary": (6, 12),
    r"adult( education)?|ae": (13, 13),
    r"all": (-1, 12),
    **{
        rf"0?{grade}(st|nd|rd|th|\.0)?|{ordinal}": (grade, grade)
        for grade, ordinal in enumerate(_ORDINALS, start=1)
    },
}
_SPAN_PATTERNS = [
    (re.compile(rf"({pattern})\b"), span) for pattern, span in _SPANS_BY_PATTERN.items()
]
_RANGE_CONNECTOR = re.compile(r"-|(to|through|thru)\b")
_FILLER = re.compile(r'[\s,;/&|().:+•"\[\]]+|(and|gr|grades?|levels?|schools?|education)\b')
_EXPECTED_FORMAT = (
    "Expected grades such as K-5 or 9-12, or Early childhood, Elementary, Middle or High school."
)


def parse_grade_levels(text: str) -> list[GradeLevel]:
    reject_date(text)
    spans = _parse_spans(normalize_code(text).casefold())
    return [
        level
        for level, (first, last) in _SPANS_BY_LEVEL.items()
        if any(start <= last and end >= first for start, end in spans)
    ]


def _parse_spans(text: str) -> list[_Span]:
    spans: list[_Span] = []
    offset = 0
    is_range_open = False
    while offset < len(text):
        if match := _FILLER.match(text, offset):
            offset = match.end()
        elif spans and (match := _RANGE_CONNECTOR.match(text, offset)):
            offset, is_range_open = match.end(), True
        else:
            (start, end), offset = _match_span(text, offset)
            if is_range_open:
                start, is_range_open = spans.pop()[0], False
            spans.append((start, end))
    if not spans or is_range_open or any(start > end for start, end in spans):
        raise ValueError(_EXPECTED_FORMAT)
    return spans


def _match_span(text: str, offset: int) -> tuple[_Span, int]:
    """Return the span named at `offset` and the offset after it."""
    for pattern, span in _SPAN_PATTERNS:
        if match := pattern.match(text, offset):
            return span, match.end()
    raise ValueError(_EXPECTED_FORMAT)
