"""Which numbers of a PDF are booths. Coordinates are points from the page's top left corner."""

import pytest
from PIL import Image, ImageDraw, ImageFont

from fairplanner.floor_plans.labels import ENTRANCE_KEYS
from fairplanner.floor_plans.plan_file import read_page_previews, read_plan_file
from tests.support.files import PAGE_HEIGHT, PAGE_WIDTH, build_pdf_document

ROW_Y = 100


@pytest.fixture
def document():
    return build_pdf_document()


def draw_booths(document, labels, y=ROW_Y):
    for index, label in enumerate(labels):
        document.rect(50 + index * 60, y - 15, 44, 24)
        document.text(60 + index * 60, y, str(label))


def draw_scan(document, *texts):
    image = Image.new("L", (PAGE_WIDTH * 2, PAGE_HEIGHT * 2), "white")
    draw = ImageDraw.Draw(image)
    draw.rectangle((100, 100, 300, 200), outline="black", width=2)
    for x, y, text in texts:
        draw.text((x * 2, y * 2), text, "black", ImageFont.load_default(24), "ls")
    document.image(image, 0, 0, PAGE_WIDTH, PAGE_HEIGHT)


def read_pins(document, page_numbers=()):
    """Return the pins' positions by label key, as fractions."""
    plan = read_plan_file(bytes(document.output()), page_numbers)
    return {key: found[0] for key, found in plan.label_positions.items() if len(found) == 1}


def read_numbers(document):
    return sorted(int(key) for key in read_pins(document) if key.isdigit())


def read_rows(document, *keys):
    pins = read_pins(document)
    return {round(pins[key][1] * PAGE_HEIGHT, -1) for key in keys}


@pytest.mark.parametrize("order", [list, reversed], ids=["forward", "backward"])
def test_labels_written_glyph_by_glyph_are_whole(document, order):
    glyphs = [
        (100 + index * 6.7, number * 24, digit)
        for number in range(1, 24)
        for index, digit in enumerate(str(number))
    ]
    for x, y, digit in order(glyphs):
        document.text(x, y, digit)

    assert read_numbers(document) == list(range(1, 24))


def test_slanted_labels_are_read(document):
    for index in range(3):
        with document.rotation(45, 100 + index * 40, ROW_Y):
            document.text(100 + index * 40, ROW_Y, str(101 + index))

    assert read_numbers(document) == [101, 102, 103]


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


def test_page_with_a_table_of_sizes_is_left_out(document):
    draw_booths(document, [1, 2, 3])
    document.add_page()
    draw_booths(document, ["3MTR", "6MTR", "10ft"])

    assert read_plan_file(bytes(document.output())).page_numbers == [1]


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


def test_tables_with_a_name_beside_each_are_booths(document):
    for number in range(1, 5):
        document.rect(50, number * 26 - 15, 30, 22)
        document.text(60, number * 26, str(number))
        document.text(95, number * 26, "Alder Valley")

    assert read_numbers(document) == [1, 2, 3, 4]


def test_numbers_in_round_tables_are_booths(document):
    for number in range(1, 4):
        document.circle(number * 60 + 3, ROW_Y - 4, 10)
        document.text(number * 60, ROW_Y, str(number))

    assert read_numbers(document) == [1, 2, 3]


@pytest.mark.parametrize("text", ["104", "104 Alder Valley"])
def test_label_in_a_text_annotation_is_a_booth(document, text):
    document.rect(380, 280, 120, 40)
    document.free_text_annotation(text, x=400, y=290, w=80, h=20)

    assert read_pins(document)["104"] == pytest.approx([0.55, 0.5], abs=0.04)


@pytest.mark.parametrize("text", ["ENTRY", "Enter here", "Entrance / Exit", "Hall A entrance"])
def test_entrance_is_found_in_other_words(document, text):
    document.text(300, 500, text)

    assert "entrance" in read_pins(document)


@pytest.mark.parametrize("text", ["No entry", "Staff entrance", "Entry is free"])
def test_other_use_of_the_word_is_not_the_entrance(document, text):
    document.text(300, 500, text)

    assert "entrance" not in read_pins(document)


def test_label_repeated_20000_times_is_stored_twice(document):
    document.set_font_size(2)
    for index in range(20_000):
        document.text(10 + index % 125 * 6, 10 + index // 125 * 3.5, "104")

    assert len(read_plan_file(bytes(document.output())).label_positions["104"]) == 2


@pytest.fixture
def cover_and_two_rooms(document):
    document.text(300, 300, "Spring Fair")
    for labels in [(1, 2, 3), (4, 5, 6)]:
        document.add_page()
        draw_booths(document, labels)
    return document


def test_pages_with_booths_are_stacked_by_default(cover_and_two_rooms):
    pins = read_pins(cover_and_two_rooms)

    assert [pins["1"][1], pins["4"][1]] == pytest.approx([0.08, 0.58], abs=0.005)


def test_chosen_pages_replace_the_default(cover_and_two_rooms):
    assert set(read_pins(cover_and_two_rooms, page_numbers=[3])) == {"4", "5", "6"}


def test_page_that_repeats_the_booths_is_left_out(document):
    draw_booths(document, [1, 2, 3])
    document.add_page()
    draw_booths(document, [1, 2, 3])

    assert read_numbers(document) == [1, 2, 3]


def test_page_previews_mark_the_default_pages(cover_and_two_rooms):
    previews = read_page_previews(bytes(cover_and_two_rooms.output()))

    assert [(page.label_count, page.is_default) for page in previews] == [
        (0, False),
        (3, True),
        (3, True),
    ]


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


@pytest.mark.parametrize(
    ("upper_text", "lower_text", "is_entrance"),
    [("NO", "ENTRY", False), ("Staff", "Entrance", False), ("Visitor Entrance", "Doors A", True)],
)
def test_entrance_is_read_with_its_second_line(document, upper_text, lower_text, is_entrance):
    document.text(300, 500, upper_text)
    document.text(300, 514, lower_text)

    assert any(key in ENTRANCE_KEYS for key in read_pins(document)) == is_entrance
