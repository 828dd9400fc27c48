"""The forms in which a PDF prints its booth labels."""

import pytest

from fairplanner.floor_plans.plan_file import read_plan_file
from tests.floor_plans.pdf_drawing import ROW_Y, read_numbers, read_pins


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


def test_label_repeated_20000_times_is_stored_twice(document):
    document.set_font_size(2)
    for index in range(20_000):
        document.text(10 + index % 125 * 6, 10 + index // 125 * 3.5, "104")

    assert len(read_plan_file(bytes(document.output())).label_positions["104"]) == 2
