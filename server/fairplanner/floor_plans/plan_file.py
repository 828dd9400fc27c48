"""Turns an uploaded floor plan into an image and the positions of the labels printed on it."""

import math
from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api

from fairplanner.core.errors import InvalidInputError
from fairplanner.floor_plans.labels import MAX_LABEL_LENGTH
from fairplanner.floor_plans.pdf_labels import find_label_boxes
from fairplanner.floor_plans.positions import LabelPositions, Point
from fairplanner.media.images import EncodedImage, encode_image, reencode_image

MAX_PLAN_BYTES = 25 * 2**20
MAX_PLAN_SIDE_PX = 4096

# Rounding up during rendering must not push a side past MAX_PLAN_SIDE_PX.
_RENDERED_SIDE_PX = 4000
_PDF_SIGNATURE = b"%PDF-"
# Text drawn twice within this fraction of the page, as for a shadow, is one occurrence.
_DUPLICATE_DISTANCE = 0.004


@dataclass(frozen=True)
class PlanFile:
    image: EncodedImage
    label_positions: LabelPositions
    page_count: int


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
    for key, (left, bottom, right, top) in find_label_boxes(page.get_textpage()):
        x_px, y_px = converter.to_bitmap((left + right) / 2, (bottom + top) / 2)
        position = Point(round(x_px / bitmap.width, 4), round(y_px / bitmap.height, 4))
        _add_position(label_positions, key, position)
    image = encode_image(bitmap.to_pil().convert("RGB"), MAX_PLAN_SIDE_PX, is_photograph=False)
    return PlanFile(image, label_positions, len(document))


def _add_position(label_positions: LabelPositions, key: str, position: Point) -> None:
    if not 0 < len(key) <= MAX_LABEL_LENGTH or not all(0 <= value <= 1 for value in position):
        return
    positions = label_positions.setdefault(key, [])
    if all(math.dist(position, other) > _DUPLICATE_DISTANCE for other in positions):
        positions.append(list(position))
