import io

import pypdfium2 as pdfium
import pytest

from fairplanner.core.errors import InvalidInputError
from fairplanner.floor_plans.plan_file import read_plan_file
from tests.support.files import PAGE_HEIGHT, PAGE_WIDTH, build_pdf, build_pdf_document

# Neighbors in a row and in a column, which PDFium joins differently at each rotation.
BOOTH_GRID = [("104", 0.2, 0.3), ("105", 0.25, 0.3), ("106", 0.2, 0.33), ("107", 0.25, 0.33)]


def read_positions(content):
    return read_plan_file(content).label_positions


def edit_page(content, edit):
    output = io.BytesIO()
    with pdfium.PdfDocument(content) as document:
        edit(document[0])
        document.save(output)
    return output.getvalue()


def approximate_position(x, y):
    return [pytest.approx([x, y], abs=0.005)]


@pytest.mark.parametrize("text_angle", [0, 90, 270])
@pytest.mark.parametrize(
    ("page_rotation", "expected_position"),
    [(0, (0.2, 0.3)), (90, (0.7, 0.2)), (180, (0.8, 0.7)), (270, (0.3, 0.8))],
)
def test_label_is_positioned_at_any_rotation(page_rotation, text_angle, expected_position):
    content = build_pdf(*BOOTH_GRID, text_angle=text_angle)

    positions = read_positions(edit_page(content, lambda page: page.set_rotation(page_rotation)))

    assert positions["104"] == approximate_position(*expected_position)
    assert set(positions) == {"104", "105", "106", "107"}


def test_positions_refer_to_the_crop_box():
    content = build_pdf(("104", 0.75, 0.5), ("105", 0.1, 0.5))

    positions = read_positions(
        edit_page(content, lambda page: page.set_cropbox(400, 0, PAGE_WIDTH, PAGE_HEIGHT))
    )

    assert positions == {"104": approximate_position(0.5, 0.5)}


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("Booth 104", "104"),
        ("104 Alder Valley", "104"),
        ("103 104", "104"),
        ("A - 12", "a12"),
        ("D 4 Alder Valley", "d4"),
        ("G 1 G 2", "g2"),
        ("2 0 7", "207"),
        ("(104)", "104"),
        ("Stand 104", "104"),
        ("007", "7"),
    ],
)
def test_label_is_found_beside_other_text(text, expected_key):
    assert len(read_positions(build_pdf((text, 0.5, 0.5)))[expected_key]) == 1


@pytest.mark.parametrize(
    "text", ["1040", "A-104", "Interviews are in room 104", "104 ft", "104 x 60"]
)
def test_longer_number_or_prose_is_not_the_label(text):
    assert "104" not in read_positions(build_pdf((text, 0.5, 0.5)))


def test_digits_of_a_letter_spaced_label_are_not_labels():
    assert list(read_positions(build_pdf(("2 0 7", 0.5, 0.5)))) == ["207"]


def test_label_drawn_twice_for_a_shadow_is_one_occurrence():
    assert len(read_positions(build_pdf(("104", 0.5, 0.5), ("104", 0.502, 0.502)))["104"]) == 1


def test_page_number_past_the_end_is_rejected():
    with pytest.raises(InvalidInputError, match="ends at 1"):
        read_plan_file(build_pdf(), page_numbers=[2])


def test_password_protected_pdf_is_rejected():
    document = build_pdf_document()
    document.set_encryption(owner_password="owner", user_password="user")

    with pytest.raises(InvalidInputError, match="password-protected"):
        read_positions(bytes(document.output()))


def test_damaged_pdf_is_rejected():
    with pytest.raises(InvalidInputError, match="damaged"):
        read_positions(build_pdf()[:100])


def test_file_of_another_type_is_rejected_with_the_accepted_types():
    with pytest.raises(InvalidInputError, match="PDF, PNG or JPEG"):
        read_positions(b"label,x,y")
