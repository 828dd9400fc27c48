from pathlib import Path

from fairplanner.exhibitors.importing.columns import EXHIBITOR_TABLE_FORMAT
from fairplanner.exhibitors.importing.parsing import parse_exhibitor_list

TEMPLATE_PATH = Path(__file__).parents[3] / "docs" / "exhibitor-template.csv"


def test_template_has_a_valid_column_for_every_stored_field():
    result = parse_exhibitor_list(TEMPLATE_PATH.read_bytes(), {}, "")

    assert set(result.column_mapping) == set(EXHIBITOR_TABLE_FORMAT.header_spellings) - {"status"}
    assert not result.warnings
