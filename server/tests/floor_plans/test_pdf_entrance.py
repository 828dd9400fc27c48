"""Which text of a PDF marks the entrance."""

import pytest

from fairplanner.floor_plans.labels import ENTRANCE_KEYS
from tests.floor_plans.pdf_drawing import read_pins


@pytest.mark.parametrize("text", ["ENTRY", "Enter here", "Entrance / Exit", "Hall A entrance"])
def test_entrance_is_found_in_other_words(document, text):
    document.text(300, 500, text)

    assert "entrance" in read_pins(document)


@pytest.mark.parametrize("text", ["No entry", "Staff entrance", "Entry is free"])
def test_other_use_of_the_word_is_not_the_entrance(document, text):
    document.text(300, 500, text)

    assert "entrance" not in read_pins(document)


@pytest.mark.parametrize(
    ("upper_text", "lower_text", "is_entrance"),
    [("NO", "ENTRY", False), ("Staff", "Entrance", False), ("Visitor Entrance", "Doors A", True)],
)
def test_entrance_is_read_with_its_second_line(document, upper_text, lower_text, is_entrance):
    document.text(300, 500, upper_text)
    document.text(300, 514, lower_text)

    assert any(key in ENTRANCE_KEYS for key in read_pins(document)) == is_entrance
