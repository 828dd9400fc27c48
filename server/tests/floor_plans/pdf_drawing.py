"""Draws booths in a PDF and reads its pins. Coordinates are points from the top left corner."""

from fairplanner.floor_plans.plan_file import read_plan_file
from tests.support.files import PAGE_HEIGHT

ROW_Y = 100


def draw_booths(document, labels, y=ROW_Y):
    for index, label in enumerate(labels):
        document.rect(50 + index * 60, y - 15, 44, 24)
        document.text(60 + index * 60, y, str(label))


def read_pins(document, page_numbers=()):
    """Return the pins' positions by label key, as fractions."""
    plan = read_plan_file(bytes(document.output()), page_numbers)
    return {key: found[0] for key, found in plan.label_positions.items() if len(found) == 1}


def read_numbers(document):
    return sorted(int(key) for key in read_pins(document) if key.isdigit())


def read_rows(document, *keys):
    pins = read_pins(document)
    return {round(pins[key][1] * PAGE_HEIGHT, -1) for key in keys}
