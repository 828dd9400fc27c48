"""Reads the words of a PDF page and arranges them into lines and phrases by their geometry."""

import ctypes
import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api

# Distances are in line heights.
PHRASE_GAP = 0.8
_WORD_GAP = 0.2
_MAX_GLYPH_OVERLAP = 0.15
_MAX_LINE_OFFSET = 0.3
# Text that is drawn twice within this distance, as for a shadow, is one word.
_DUPLICATE_DISTANCE = 0.3
_AUTOCAD_TEXT_TITLE = "AutoCAD SHX Text"


class Vector(NamedTuple):
    x: float
    y: float

    def rotate(self, degrees: float) -> "Vector":
        cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
        return Vector(self.x * cosine - self.y * sine, self.x * sine + self.y * cosine)


class Word(NamedTuple):
    """Coordinates are in the text's own frame: the page rotated until the text is horizontal."""

    text: str
    angle: int
    start: float
    end: float
    middle: float
    """The vertical center."""
    height: float

    @property
    def page_center(self) -> Vector:
        return Vector((self.start + self.end) / 2, self.middle).rotate(self.angle)

    def measure_gap(self, following: "Word") -> float:
        return (following.start - self.end) / self.height

    def shares_line(self, other: "Word") -> bool:
        offset = abs(self.middle - other.middle) / min(self.height, other.height)
        return self.angle == other.angle and offset < _MAX_LINE_OFFSET

    def is_continued_by(self, following: "Word") -> bool:
        gap = self.measure_gap(following)
        return -_MAX_GLYPH_OVERLAP < gap < _WORD_GAP and self.shares_line(following)


Phrase = list[Word]
Line = list[Phrase]


def join_words(words: list[Word], separator: str = " ") -> Word:
    text = separator.join(word.text for word in words)
    return words[0]._replace(text=text, end=words[-1].end)


def read_lines(page: pdfium.PdfPage) -> list[Line]:
    """Return the text inside the page's crop box."""
    left, bottom, right, top = page.get_bbox()
    words = [
        word
        for word in _remove_duplicates([*_read_text_words(page), *_read_annotation_words(page)])
        if left <= word.page_center.x <= right and bottom <= word.page_center.y <= top
    ]
    lines: list[list[Word]] = []
    for word in sorted(words, key=lambda word: (word.angle, word.middle)):
        if lines and lines[-1][-1].shares_line(word):
            lines[-1].append(word)
        else:
            lines.append([word])
    return [_split_phrases(line) for line in lines]


def _split_phrases(words: list[Word]) -> Line:
    phrases: Line = []
    for word in sorted(words, key=lambda word: word.start):
        previous = phrases[-1][-1] if phrases else None
        if (
            not previous
            or not previous.shares_line(word)
            or previous.measure_gap(word) > PHRASE_GAP
        ):
            phrases.append([word])
        # Design tools write the glyphs of one word in any order.
        elif previous.is_continued_by(word):
            phrases[-1][-1] = join_words([previous, word], "")
        else:
            phrases[-1].append(word)
    return phrases


def _read_text_words(page: pdfium.PdfPage) -> Iterator[Word]:
    text_page = page.get_textpage()
    glyphs: list[Word] = []
    for index in range(text_page.count_chars()):
        # PDFium's generated spaces and line breaks follow the text objects, not the layout.
        if pdfium_api.FPDFText_IsGenerated(text_page, index):
            continue
        glyph = _read_glyph(text_page, index)
        if glyphs and not (glyph and glyphs[-1].is_continued_by(glyph)):
            yield join_words(glyphs, "")
            glyphs = []
        if glyph:
            glyphs.append(glyph)
    if glyphs:
        yield join_words(glyphs, "")


def _read_glyph(text_page: pdfium.PdfTextPage, index: int) -> Word | None:
    """Return None for whitespace and for a glyph without an extent."""
    character = chr(pdfium_api.FPDFText_GetUnicode(text_page, index))
    if character.isspace() or not character.isprintable():
        return None
    matrix = pdfium_api.FS_MATRIX()
    pdfium_api.FPDFText_GetMatrix(text_page, index, matrix)
    angle = round(math.degrees(math.atan2(matrix.b, matrix.a))) % 360
    height = pdfium_api.FPDFText_GetFontSize(text_page, index) * math.hypot(matrix.c, matrix.d)
    if height == 0:
        return None
    origin_x, origin_y = ctypes.c_double(), ctypes.c_double()
    pdfium_api.FPDFText_GetCharOrigin(text_page, index, origin_x, origin_y)
    start = Vector(origin_x.value, origin_y.value).rotate(-angle).x
    left, bottom, right, top = text_page.get_charbox(index, loose=True)
    center = Vector((left + right) / 2, (bottom + top) / 2).rotate(-angle)
    return Word(character, angle, start, 2 * center.x - start, center.y, abs(height))


def _read_annotation_words(page: pdfium.PdfPage) -> Iterator[Word]:
    """Read the text boxes that were added in a PDF viewer, and AutoCAD's outlined text."""
    for index in range(pdfium_api.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_api.FPDFPage_GetAnnot(page, index)
        is_text = (
            pdfium_api.FPDFAnnot_GetSubtype(annotation) == pdfium_api.FPDF_ANNOT_FREETEXT
            or _read_annotation_string(annotation, b"T") == _AUTOCAD_TEXT_TITLE
        )
        is_hidden = pdfium_api.FPDFAnnot_GetFlags(annotation) & pdfium_api.FPDF_ANNOT_FLAG_HIDDEN
        texts = _read_annotation_string(annotation, b"Contents").split()
        box = pdfium_api.FS_RECTF()
        pdfium_api.FPDFAnnot_GetRect(annotation, box)
        pdfium_api.FPDFPage_CloseAnnot(annotation)
        left, right = sorted([box.left, box.right])
        height = abs(box.top - box.bottom)
        if is_text and not is_hidden and height > 0 and right > left:
            yield from _spread_words(texts, left, right, (box.top + box.bottom) / 2, height)


def _spread_words(
    texts: list[str], left: float, right: float, middle: float, height: float
) -> Iterator[Word]:
    """An annotation has one box for all its words. Each gets the middle of an equal part."""
    for index, text in enumerate(texts):
        width = (right - left) / len(texts)
        line_height = min(height, width)
        start, end = left + index * width, left + (index + 1) * width
        yield Word(text, 0, start + line_height / 4, end - line_height / 4, middle, line_height)


def _read_annotation_string(annotation: object, key: bytes) -> str:
    byte_count = pdfium_api.FPDFAnnot_GetStringValue(annotation, key, None, 0)
    buffer = (pdfium_api.FPDF_WCHAR * (byte_count // 2))()
    pdfium_api.FPDFAnnot_GetStringValue(annotation, key, buffer, byte_count)
    return bytes(buffer).decode("utf-16-le", errors="replace").rstrip("\0")


def _remove_duplicates(words: Iterable[Word]) -> Iterator[Word]:
    # A grid makes the search for neighbors linear in the number of words.
    words_by_cell: dict[tuple[str, int, int], list[Word]] = defaultdict(list)
    for word in words:
        distance = word.height * _DUPLICATE_DISTANCE
        column, row = int(word.start // distance), int(word.middle // distance)
        if not any(
            math.hypot(other.start - word.start, other.middle - word.middle) < distance
            for column_offset in (-1, 0, 1)
            for row_offset in (-1, 0, 1)
            for other in words_by_cell.get(
                (word.text, column + column_offset, row + row_offset), ()
            )
        ):
            words_by_cell[word.text, column, row].append(word)
            yield word
