"""Turns an uploaded floor plan into an image and the positions of the labels printed on it."""

import math
from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api

from fairplanner.core.errors import InvalidInputError
from fairplanner.floor_plans.labels import MAX_LABEL_LENGTH, clean_label, get_label_key
from fairplanner.floor_plans.models import LabelPositions, Point
from fairplanner.media.images import EncodedImage, encode_image, reencode_image
from fairplanner.spreadsheets.cells import clean_text

MAX_PLAN_BYTES = 25 * 2**20
MAX_PLAN_SIDE_PX = 4096

# Rounding up during rendering must not push a side past MAX_PLAN_SIDE_PX.
_RENDERED_SIDE_PX = 4000
_PDF_SIGNATURE = b"%PDF-"
# Gaps between characters, in character heights, that end a word and a phrase.
_WORD_GAP = 0.2
_PHRASE_GAP = 0.8
# Text drawn twice within this fraction of the page, as for a shadow, is one occurrence.
_DUPLICATE_DISTANCE = 0.004

_Box = tuple[float, float, float, float]


@dataclass(frozen=True)
class PlanFile:
    image: EncodedImage
    label_positions: LabelPositions
    page_count: int


@dataclass
class _Text:
    content: str
    box: _Box


def read_plan_file(content: bytes, page_number: int) -> PlanFile:
    """Read a PNG, JPEG or PDF file. PDFium is not thread-safe: call this in a worker process."""
    if _PDF_SIGNATURE not in content[:1024]:
        image = reencode_image(content, MAX_PLAN_SIDE_PX, accepted_types="PDF, PNG or JPEG")
        return PlanFile(image, label_positions={}, page_count=1)
    try:
        with pdfium.PdfDocument(content) as document:
            return _read_page(document, page_number)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code == pdfium_api.FPDF_ERR_PASSWORD
        raise InvalidInputError(
            "unreadable_file",
            "The PDF is password-protected. Save a copy without a password."
            if is_encrypted
            else "The PDF is damaged.",
        ) from error


def _read_page(document: pdfium.PdfDocument, page_number: int) -> PlanFile:
    if page_number > len(document):
        raise InvalidInputError(
            "page_not_found", f"pageNumber is {page_number}, but the PDF ends at {len(document)}."
        )
    page = document[page_number - 1]
    bitmap = page.render(scale=_RENDERED_SIDE_PX / max(page.get_size()))
    # The converter applies the page's rotation and crop box.
    converter = bitmap.get_posconv(page)
    label_positions: LabelPositions = {}
    for phrase in _read_phrases(page.get_textpage()):
        for key, (left, bottom, right, top) in _select_labels(phrase).items():
            x_px, y_px = converter.to_bitmap((left + right) / 2, (bottom + top) / 2)
            position = Point(round(x_px / bitmap.width, 4), round(y_px / bitmap.height, 4))
            _add_position(label_positions, key, position)
    image = encode_image(bitmap.to_pil().convert("RGB"), MAX_PLAN_SIDE_PX, is_photograph=False)
    return PlanFile(image, label_positions, len(document))


def _read_phrases(text_page: pdfium.PdfTextPage) -> list[list[_Text]]:
    """Group the characters into words, and words that stand close together into phrases."""
    phrases: list[list[_Text]] = []
    previous_box: _Box | None = None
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
            phrases.append([_Text(character, box)])
        elif follows_space or gap > _WORD_GAP:
            phrases[-1].append(_Text(character, box))
        else:
            word = phrases[-1][-1]
            word.content += character
            word.box = _unite_boxes([word.box, box])
        previous_box, follows_space = box, False
    return phrases


def _select_labels(phrase: list[_Text]) -> dict[str, _Box]:
    """Return the boxes of what can be a label, by key: the phrase and its leading numbers.

    A number that follows a word, as in "Interviews are in room 305", is prose and not a booth.
    """
    phrase_key = _get_text_key(" ".join(word.content for word in phrase))
    boxes = {phrase_key: _unite_boxes([word.box for word in phrase])}
    for word in phrase:
        key = _get_text_key(word.content)
        if any(map(str.isdigit, key)):
            boxes[key] = word.box
        elif key:
            break
    return boxes


def _get_text_key(text: str) -> str:
    return get_label_key(clean_label(clean_text(text)))


def _add_position(label_positions: LabelPositions, key: str, position: Point) -> None:
    if not 0 < len(key) <= MAX_LABEL_LENGTH or not all(0 <= value <= 1 for value in position):
        return
    positions = label_positions.setdefault(key, [])
    if all(math.dist(position, other) > _DUPLICATE_DISTANCE for other in positions):
        positions.append(list(position))


def _measure_gap(first: _Box, second: _Box) -> float:
    """Return the distance between two character boxes in character heights, at any rotation."""
    horizontal_gap = max(first[0] - second[2], second[0] - first[2])
    vertical_gap = max(first[1] - second[3], second[1] - first[3])
    height = max(second[2] - second[0], second[3] - second[1])
    return max(horizontal_gap, vertical_gap) / height if height else 0


def _unite_boxes(boxes: list[_Box]) -> _Box:
    lefts, bottoms, rights, tops = zip(*boxes, strict=True)
    return min(lefts), min(bottoms), max(rights), max(tops)
