"""Writes a fair's exhibitors as a list that imports unchanged."""

import json
from collections.abc import Callable, Mapping, Sequence
from uuid import UUID

from anyio import to_process

from fairplanner.exhibitors.importing.values import parse_incentives, parse_list
from fairplanner.exhibitors.schemas import ExhibitorWithBooth
from fairplanner.spreadsheets.writer import CellValue, write_workbook

_COLUMN_WIDTHS = {
    "Name": 40,
    "Type": 10,
    "City": 18,
    "State": 8,
    "Booth": 10,
    "Grade Levels": 30,
    "Subjects": 40,
    "Hiring Regions": 24,
    "Open Positions": 15,
    "Starting Salary": 15,
    "Incentives": 30,
    "Website": 32,
    "Application Link": 32,
    "Public Contact Email": 28,
    "Description": 60,
    "Id": 12,
}


async def write_exhibitor_list(
    exhibitors: Sequence[ExhibitorWithBooth], external_ids: Mapping[UUID, str | None]
) -> bytes:
    rows = [_build_row(exhibitor, external_ids.get(exhibitor.id)) for exhibitor in exhibitors]
    return await to_process.run_sync(write_workbook, "Exhibitors", _COLUMN_WIDTHS, rows)


def _build_row(exhibitor: ExhibitorWithBooth, external_id: str | None) -> list[CellValue]:
    return [
        exhibitor.name,
        exhibitor.type.value,
        exhibitor.city,
        exhibitor.state,
        exhibitor.booth_label or "",
        "; ".join(exhibitor.grade_levels),
        _join_items(exhibitor.subjects, parse_list),
        _join_items(exhibitor.regions, parse_list),
        exhibitor.open_positions,
        exhibitor.starting_salary,
        _join_items(exhibitor.incentives, parse_incentives),
        exhibitor.website,
        exhibitor.application_url,
        exhibitor.contact_email,
        exhibitor.description,
        external_id or str(exhibitor.id),
    ]


def _join_items(items: list[str], parse: Callable[[str], list[str]]) -> str:
    """An item that contains a separator survives only in a JSON array."""
    text = "; ".join(items)
    return text if parse(text) == items else json.dumps(items, ensure_ascii=False)
