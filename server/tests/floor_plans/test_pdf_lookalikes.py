"""The numbers of a PDF that are not booths."""

import pytest
from PIL import Image, ImageDraw, ImageFont

from tests.floor_plans.pdf_drawing import ROW_Y, draw_booths, read_numbers, read_rows
from tests.support.files import PAGE_HEIGHT, PAGE_WIDTH


def draw_scan(document, *texts):
    image = Image.new("L", (PAGE_WIDTH * 2, PAGE_HEIGHT * 2), "white")
    draw = ImageDraw.Draw(image)
    draw.rectangle((100, 100, 300, 200), outline="black", width=2)
    for x, y, text in texts:
        draw.text((x * 2, y * 2), text, "black", ImageFont.load_default(24), "ls")
    document.image(image, 0, 0, PAGE_WIDTH, PAGE_HEIGHT)


def test_digits_typed_into_a_scanned_date_are_not_booths(document):
    draw_scan(document, (460, 550, "March"), (514, 550, "to"), (545, 550, "or"), (576, 550, "2031"))
    for x, digit in [(500, "4"), (531, "5"), (562, "6")]:
        document.text(x, 550, digit)

    assert read_numbers(document) == []


def test_page_number_on_a_scan_is_not_a_booth(document):
    draw_scan(document)
    document.text(400, 580, "1")

    assert read_numbers(document) == []


@pytest.mark.parametrize(
    "text",
    [
        "Premium(3) 8 x 10",
        "8 X 10",
        "8     x     10",
        "8 March",
        "March     8",
        "8 am",
        "8 Main Street",
        "Page 8",
        "8",
    ],
)
def test_number_in_a_legend_is_not_a_booth(document, text):
    draw_booths(document, [11, 12, 13])
    document.text(60, 500, text)

    assert read_numbers(document) == [11, 12, 13]


def test_range_on_a_sign_leaves_the_booths_at_its_ends(document):
    draw_booths(document, [1, 2, 150])
    draw_booths(document, ["1 - 150"], y=400)

    assert read_rows(document, "1", "150") == {ROW_Y}


def test_scale_bar_is_not_a_row_of_booths(document):
    draw_booths(document, range(1, 7))
    document.set_font_size(7)
    for distance in [10, 20, 30]:
        document.text(400 + distance * 4, 550, str(distance))

    assert read_numbers(document) == [1, 2, 3, 4, 5, 6]


@pytest.mark.parametrize("font_size", [12, 24])
def test_year_in_a_title_is_not_a_booth(document, font_size):
    draw_booths(document, [2024, 2025, 2026])
    document.set_font_size(font_size)
    document.text(50, 50, "2027 Spring Fair")

    assert read_numbers(document) == [2024, 2025, 2026]


def test_year_in_a_title_leaves_the_booth_with_that_number(document):
    draw_booths(document, [2027])
    document.text(50, 50, "2027 Spring Fair")

    assert read_rows(document, "2027") == {ROW_Y}


def write_list_row(document, y, number):
    document.text(500, y, f"{number}  Alder Valley")


def write_name_first_row(document, y, number):
    document.text(500, y, "Alder Valley")
    document.text(700, y, str(number))


def write_table_row(document, y, number):
    for x, width, text in [(500, 50, str(number)), (550, 150, "Alder Valley")]:
        document.rect(x, y - 14, width, 20)
        document.text(x + 5, y, text)


@pytest.fixture(params=[write_list_row, write_name_first_row, write_table_row])
def directory(request, document):
    for index in range(4):
        request.param(document, 300 + index * 20, 101 + index)


def test_directory_beside_the_hall_leaves_the_pins_on_the_booths(document, directory):
    draw_booths(document, range(101, 105))

    assert read_rows(document, "101", "102", "103", "104") == {ROW_Y}


def test_directory_alone_gives_no_pins(document, directory):
    assert read_numbers(document) == []


@pytest.mark.parametrize("has_frame", [False, True])
@pytest.mark.parametrize("text", ["8 chairs", "8. Check in first", "(8) tables", "8 - 10"])
def test_legend_in_the_font_of_the_labels_is_no_booth(document, text, has_frame):
    draw_booths(document, range(11, 17))
    document.text(60, ROW_Y + 50, text)
    if has_frame:
        document.rect(50, ROW_Y + 35, 170, 24)

    assert read_numbers(document) == list(range(11, 17))


def test_widely_spaced_directory_is_no_row_of_booths(document):
    draw_booths(document, range(11, 15))
    for number in range(11, 16):
        document.text(500, (number - 8) * 50, f"{number} Alder Valley")

    assert read_numbers(document) == list(range(11, 15))


def test_scale_bar_is_no_row_of_booths(document):
    draw_booths(document, range(11, 17))
    for index in range(4):
        document.text(400 + index * 50, 500, str(index * 10))

    assert read_numbers(document) == list(range(11, 17))


def test_grid_numbers_are_no_row_of_booths(document):
    draw_booths(document, range(11, 17))
    for number in range(1, 5):
        document.text(number * 60, ROW_Y - 50, str(number))

    assert read_numbers(document) == list(range(11, 17))


def test_area_printed_in_a_booth_is_no_booth(document):
    draw_booths(document, range(11, 17))
    document.set_font_size(6)
    document.text(62, ROW_Y + 7, "100")

    assert read_numbers(document) == list(range(11, 17))


@pytest.mark.parametrize("text", ["2", "2027"])
def test_page_number_or_year_far_from_bare_labels_is_no_booth(document, text):
    for number in range(11, 19):
        document.text((number - 10) * 50, ROW_Y, str(number))
    document.text(400, 570, text)

    assert read_numbers(document) == list(range(11, 19))


@pytest.mark.parametrize("heading", ["Room", "SHEET"])
def test_number_below_a_heading_is_no_booth(document, heading):
    draw_booths(document, range(11, 17))
    document.rect(400, 400, 80, 60)
    document.text(420, 425, heading)
    document.text(430, 440, "2")

    assert read_numbers(document) == list(range(11, 17))
