"""Parses an exhibitor list without the database."""

from fairplanner.exhibitors.importing.parsing import parse_exhibitor_list
from tests.support.files import build_csv


def parse_lines(*lines, column_mapping=None):
    return parse_exhibitor_list(build_csv(*lines), column_mapping or {}, "")
