"""A PDF page's graphics without its text, which tell a number in a booth from any other."""

import math
from functools import cache

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api

from fairplanner.floor_plans.pdf.text import PHRASE_GAP, Vector, Word

_RENDERED_SIDE_PX = 2400
_MIN_EDGE_CONTRAST = 12
# Distances are in line heights.
_MIN_OUTLINE_SIZE = 0.7
_MAX_OUTLINE_DISTANCE = 12
_GLYPH_WIDTH = 0.4
_LINE_MARGIN = 0.65

Outline = tuple[int, int, int, int]
"""Left, top, right and bottom in pixels."""


class Drawing:
    def __init__(self, page: pdfium.PdfPage) -> None:
        text_objects = list(page.get_objects([pdfium_api.FPDF_PAGEOBJ_TEXT]))
        for text_object in text_objects:
            pdfium_api.FPDFPageObj_SetIsActive(text_object, False)
        self._scale = _RENDERED_SIDE_PX / max(page.get_size())
        bitmap = page.render(scale=self._scale, draw_annots=False, grayscale=True)
        for text_object in text_objects:
            pdfium_api.FPDFPageObj_SetIsActive(text_object, True)
        image = bitmap.to_pil()
        self._converter = bitmap.get_posconv(page)
        self._width, self._height = image.size
        self._pixels: bytes = image.tobytes()
        darkest, lightest = image.getextrema()
        self.is_blank: bool = darkest == lightest

    def find_outline(self, word: Word) -> Outline | None:
        """Return the nearest edges around `word`, if there is one on each side."""
        index = self._get_pixel_index(word.page_center)
        if index is None:
            return None
        y, x = divmod(index, self._width)
        row = self._pixels[index - x : index - x + self._width]
        line_height = word.height * self._scale
        search_radius = math.ceil(line_height * _MAX_OUTLINE_DISTANCE)
        rays = [
            row[x::-1][:search_radius],
            self._pixels[index : max(index - search_radius * self._width, 0) : -self._width],
            row[x : x + search_radius],
            self._pixels[index : index + search_radius * self._width : self._width],
        ]
        edge_table = _build_edge_table(self._pixels[index])
        left, top, right, bottom = distances = [ray.translate(edge_table).find(1) for ray in rays]
        if -1 in distances or min(left + right, top + bottom) < line_height * _MIN_OUTLINE_SIZE:
            return None
        return x - left, y - top, x + right, y + bottom

    def has_adjacent_glyph(self, word: Word) -> bool:
        """Whether `word` continues a line of text that is part of the drawing, as in a scan."""
        return self._has_glyph(word, word.start, -1) or self._has_glyph(word, word.end, 1)

    def _has_glyph(self, word: Word, origin: float, direction: int) -> bool:
        """A glyph stays within the line's height, whereas an outline crosses its margins."""
        step = max(1 / self._scale, word.height / 40)
        step_count = round(word.height * _LINE_MARGIN / step)
        edge_table = _build_edge_table(self._get_gray_level(word.page_center))

        def find_edges(distance: float) -> bytes:
            x = origin + direction * distance
            points = (
                Vector(x, word.middle + index * step).rotate(word.angle)
                for index in range(-step_count, step_count + 1)
            )
            return bytes(map(self._get_gray_level, points)).translate(edge_table)

        distances = [index * step for index in range(round(word.height * PHRASE_GAP / step))]
        first_distance = next((distance for distance in distances if any(find_edges(distance))), -1)
        if first_distance < 0:
            return False
        columns = (
            find_edges(first_distance + distance)
            for distance in distances
            if distance < word.height * _GLYPH_WIDTH
        )
        return not any(column[0] or column[-1] for column in columns)

    def _get_gray_level(self, point: Vector) -> int:
        index = self._get_pixel_index(point)
        return 255 if index is None else self._pixels[index]

    def _get_pixel_index(self, point: Vector) -> int | None:
        x, y = self._converter.to_bitmap(*point)
        return y * self._width + x if 0 <= x < self._width and 0 <= y < self._height else None


@cache
def _build_edge_table(background: int) -> bytes:
    """Return a table for `bytes.translate` that maps the gray levels of an edge to 1."""
    return bytes(abs(level - background) >= _MIN_EDGE_CONTRAST for level in range(256))
