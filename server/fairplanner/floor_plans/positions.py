from typing import NamedTuple

# Every occurrence of each label key in a PDF's text, as [x, y].
LabelPositions = dict[str, list[list[float]]]


class Point(NamedTuple):
    """Fractions of the hall image, from its top left corner."""

    x: float
    y: float


def build_point(x: float | None, y: float | None) -> Point | None:
    return None if x is None or y is None else Point(x, y)
