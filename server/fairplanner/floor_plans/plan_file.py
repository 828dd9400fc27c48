"""Turns an uploaded floor plan into an image and the positions of the labels printed on it.

PDFium is not thread-safe: call the public functions in a worker process.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api
from PIL import Image

from fairplanner.core.errors import InvalidInputError
from fairplanner.floor_plans.pdf.page_labels import PageLabels, read_page_labels
from fairplanner.floor_plans.positions import LabelPositions
from fairplanner.media.images import EncodedImage, encode_image, reencode_image

MAX_PLAN_BYTES = 25 * 2**20
MAX_PLAN_SIDE_PX = 4096
MAX_STACKED_PAGE_COUNT = 6

# Rounding up during rendering must not push a side past MAX_PLAN_SIDE_PX.
_RENDERED_SIDE_PX = 4000
_THUMBNAIL_SIDE_PX = 480
_MAX_SEARCHED_PAGE_COUNT = 24
# One occurrence gives a pin and two are ambiguous, so further ones tell nothing more.
_MAX_OCCURRENCE_COUNT = 2
_PDF_SIGNATURE = b"%PDF-"


@dataclass(frozen=True)
class PlanFile:
    image: EncodedImage
    label_positions: LabelPositions
    page_numbers: Sequence[int] = (1,)
    page_count: int = 1


@dataclass(frozen=True)
class PagePreview:
    number: int
    thumbnail: EncodedImage
    label_count: int
    is_default: bool


def read_plan_file(content: bytes, page_numbers: Sequence[int] = ()) -> PlanFile:
    """Read a PNG, JPEG or PDF file. With no `page_numbers`, the pages with booths are stacked."""
    if not _is_pdf(content):
        image = reencode_image(content, MAX_PLAN_SIDE_PX, accepted_types="PDF, PNG or JPEG")
        return PlanFile(image, label_positions={})
    with _open_pdf(content) as document:
        labels_by_page = _read_labels(document, page_numbers)
        page_numbers = page_numbers or _select_default_pages(labels_by_page)
        pages = [(document[number - 1], labels_by_page[number]) for number in page_numbers]
        return PlanFile(*_stack_pages(pages), page_numbers, len(document))


def read_page_previews(content: bytes) -> list[PagePreview]:
    """Return the leading pages of a PDF, or nothing if the file leaves no choice of pages."""
    if not _is_pdf(content):
        return []
    with _open_pdf(content) as document:
        if len(document) == 1:
            return []
        labels_by_page = _read_labels(document, ())
        default_numbers = _select_default_pages(labels_by_page)
        return [
            PagePreview(
                number,
                _render_thumbnail(document[number - 1]),
                len(labels.booths),
                number in default_numbers,
            )
            for number, labels in labels_by_page.items()
        ]


def _is_pdf(content: bytes) -> bool:
    return _PDF_SIGNATURE in content[:1024]


@contextmanager
def _open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    try:
        with pdfium.PdfDocument(content) as document:
            yield document
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code == pdfium_api.FPDF_ERR_PASSWORD
        raise InvalidInputError(
            "unreadable_file",
            "The PDF is password-protected. Save a copy without a password."
            if is_encrypted
            else "The PDF is damaged.",
        ) from error


def _read_labels(
    document: pdfium.PdfDocument, page_numbers: Sequence[int]
) -> dict[int, PageLabels]:
    if (last_number := max(page_numbers, default=1)) > len(document):
        raise InvalidInputError(
            "page_not_found", f"Page {last_number} is chosen, but the PDF ends at {len(document)}."
        )
    numbers = page_numbers or range(1, min(len(document), _MAX_SEARCHED_PAGE_COUNT) + 1)
    return {number: read_page_labels(document[number - 1]) for number in numbers}


def _select_default_pages(labels_by_page: dict[int, PageLabels]) -> list[int]:
    """Return the pages that add booths. A detail view or a second day repeats those of another."""
    numbers: list[int] = []
    known_keys: set[str] = set()
    for number, labels in sorted(labels_by_page.items(), key=lambda page: -len(page[1].booths)):
        if len(labels.booths.keys() - known_keys) * 2 > len(labels.booths):
            numbers.append(number)
            known_keys.update(labels.booths)
    return sorted(numbers[:MAX_STACKED_PAGE_COUNT]) or [1]


def _stack_pages(
    pages: list[tuple[pdfium.PdfPage, PageLabels]],
) -> tuple[EncodedImage, LabelPositions]:
    widths, heights = zip(*(page.get_size() for page, _ in pages), strict=True)
    scale = _RENDERED_SIDE_PX / max(*widths, sum(heights))
    bitmaps = [page.render(scale=scale) for page, _ in pages]
    size = max(bitmap.width for bitmap in bitmaps), sum(bitmap.height for bitmap in bitmaps)
    image = Image.new("RGB", size, "white")
    label_positions: LabelPositions = {}
    top = 0
    for (page, labels), bitmap in zip(pages, bitmaps, strict=True):
        left = (image.width - bitmap.width) // 2
        image.paste(bitmap.to_pil(), (left, top))
        # The converter applies the page's rotation and crop box.
        converter = bitmap.get_posconv(page)
        for key, centers in (labels.other_texts | labels.booths).items():
            for center in centers[:_MAX_OCCURRENCE_COUNT]:
                x, y = converter.to_bitmap(*center)
                position = [round((left + x) / image.width, 4), round((top + y) / image.height, 4)]
                label_positions.setdefault(key, []).append(position)
        top += bitmap.height
    return encode_image(image, MAX_PLAN_SIDE_PX, is_photograph=False), label_positions


def _render_thumbnail(page: pdfium.PdfPage) -> EncodedImage:
    image = page.render(scale=_THUMBNAIL_SIDE_PX / max(page.get_size())).to_pil()
    return encode_image(image.convert("RGB"), _THUMBNAIL_SIDE_PX, is_photograph=True)
