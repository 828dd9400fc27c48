"""Which pages of a PDF make up the plan."""

import pytest

from fairplanner.floor_plans.plan_file import read_page_previews, read_plan_file
from tests.floor_plans.pdf_drawing import draw_booths, read_numbers, read_pins


def test_page_with_a_table_of_sizes_is_left_out(document):
    draw_booths(document, [1, 2, 3])
    document.add_page()
    draw_booths(document, ["3MTR", "6MTR", "10ft"])

    assert read_plan_file(bytes(document.output())).page_numbers == [1]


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
