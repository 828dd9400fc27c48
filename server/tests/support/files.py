"""Builders of the files that organizers upload."""

import io

from fpdf import FPDF
from openpyxl import Workbook
from PIL import Image

PAGE_WIDTH = 800
PAGE_HEIGHT = 600


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def build_xlsx(**rows_by_sheet):
    return save_workbook(build_workbook(**rows_by_sheet))


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_image(size=(400, 200), image_format="PNG", mode="RGB", color="white", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(content):
    return Image.open(io.BytesIO(content))


def build_pdf_document(*texts, text_angle=0):
    """Each of `texts` is (text, x, y), centered on those fractions of the page."""
    document = FPDF(unit="pt", format=(PAGE_WIDTH, PAGE_HEIGHT))
    document.add_page()
    document.set_font("helvetica", size=12)
    for text, x, y in texts:
        center_x, center_y = x * PAGE_WIDTH, y * PAGE_HEIGHT
        with document.rotation(text_angle, center_x, center_y):
            document.text(center_x - document.get_string_width(text) / 2, center_y + 4, text)
    return document


def build_pdf(*texts, text_angle=0):
    return bytes(build_pdf_document(*texts, text_angle=text_angle).output())
