"""Reads a table of booth coordinates."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from fairplanner.floor_plans.labels import get_label_key, parse_label
from fairplanner.floor_plans.positions import Point
from fairplanner.spreadsheets.cells import normalize_code, parse_number
from fairplanner.spreadsheets.reader import TextEncoding
from fairplanner.spreadsheets.records import Record
from fairplanner.spreadsheets.table import TableFormat, read_table

BOOTH_TABLE_FORMAT = TableFormat(
    required_fields=["label", "x", "y"],
    header_spellings={
        "label": ["Label", "Booth", "Booth Label", "Booth No", "Booth Number", "Table"],
        "x": ["X", "X (px)", "X Position", "X Coordinate", "Left", "X1", "X Min", "Center X"],
        "y": ["Y", "Y (px)", "Y Position", "Y Coordinate", "Top", "Y1", "Y Min", "Center Y"],
        "width": ["Width", "Width (px)", "W"],
        "height": ["Height", "Height (px)", "H"],
        "right": ["Right", "X2", "X Max"],
        "bottom": ["Bottom", "Y2", "Y Max"],
    },
)

# "1,234" is not matched: three digits after a comma are a group of thousands.
_DECIMAL_COMMA = re.compile(r"0,\d+|\d+,(\d{1,2}|\d{4,})")
_PHYSICAL_SIZE = re.compile(r"[\d.,]+ ?(ft\.?|feet|m|['\N{RIGHT SINGLE QUOTATION MARK}])", re.I)
_MAX_PERCENTAGE = 100
_EXTENT_FIELDS = {"x": ("width", "right"), "y": ("height", "bottom")}


@dataclass(frozen=True)
class BoothCoordinates:
    positions: dict[str, Point | None]
    """Fractions of the image by label. None for a row whose coordinates are empty."""
    warnings: list[str]


@dataclass(frozen=True)
class _CoordinateRow:
    record: Record
    label: str
    point: Point | None


def read_booth_coordinates(
    content: bytes,
    column_mapping: Mapping[str, str | None],
    sheet_name: str,
    encoding: TextEncoding,
    image_size: tuple[int, int] | None,
) -> BoothCoordinates:
    """`image_size` is that of the uploaded plan, to which pixel coordinates refer."""
    table = read_table(content, BOOTH_TABLE_FORMAT, column_mapping, sheet_name, encoding)
    rows_by_key: dict[str, _CoordinateRow] = {}
    for record in table.records:
        if record.skip_reason:
            continue
        row = _parse_row(record)
        first_row = rows_by_key.setdefault(get_label_key(row.label), row)
        if first_row.point != row.point:
            problem = f"Row {first_row.record.row_number} gives this booth another position."
            raise record.build_error("label", problem)

    rows = list(rows_by_key.values())
    points = [row.point for row in rows if row.point]
    pixel_count = sum(max(point) > 1 for point in points)
    # The majority decides the unit, so that the error names the row that deviates from it.
    if pixel_count * 2 <= len(points):
        return BoothCoordinates({row.label: _check_fractions(row) for row in rows}, table.warnings)
    positions = {row.label: _convert_pixels(row, image_size) for row in rows}
    if max(map(max, points)) > _MAX_PERCENTAGE:
        return BoothCoordinates(positions, table.warnings)
    warning = "The coordinates were read as pixels. If they are percentages, add % to each."
    return BoothCoordinates(positions, [*table.warnings, warning])


def _parse_row(record: Record) -> _CoordinateRow:
    label = record.parse_cell("label", parse_label)
    if label is None:
        raise record.build_error("label", "Every row needs a booth label.")
    x, y = (record.parse_cell(axis, _parse_coordinate) for axis in "xy")
    if x is not None and y is not None:
        _check_extents(record)
        center = Point(_find_center(record, "x", x), _find_center(record, "y", y))
        return _CoordinateRow(record, label, center)
    if x is None and y is None:
        return _CoordinateRow(record, label, None)
    raise record.build_error("x" if x is None else "y", "Give both coordinates or neither.")


def _check_extents(record: Record) -> None:
    for horizontal_field, vertical_field in zip(*_EXTENT_FIELDS.values(), strict=True):
        fields = [field for field in (horizontal_field, vertical_field) if record.cells.get(field)]
        if len(fields) == 1:
            problem = f"Give both {horizontal_field} and {vertical_field}, or neither."
            raise record.build_error(fields[0], problem)


def _find_center(record: Record, axis: str, start: float) -> float:
    """In a table of rectangles, `start` is the left or top edge."""
    size_field, end_field = _EXTENT_FIELDS[axis]
    if "center" in record.headers[axis].casefold():
        return start
    if (end := record.parse_cell(end_field, _parse_coordinate)) is not None:
        return (start + end) / 2
    size = record.parse_cell(size_field, _parse_size) or 0
    # Beside a fraction, a size above 1 is in feet or meters and says nothing about the image.
    return start if 0 < start < 1 < size else start + size / 2


def _parse_size(text: str) -> float:
    """Return 0 for a physical size such as "10 ft"."""
    return 0 if _PHYSICAL_SIZE.fullmatch(text) else _parse_coordinate(text)


def _parse_coordinate(text: str) -> float:
    code = normalize_code(text).removesuffix("px").strip()
    number = code.removesuffix("%").strip()
    value = parse_number(number.replace(",", ".") if _DECIMAL_COMMA.fullmatch(number) else number)
    if not code.endswith("%"):
        return float(value)
    if value > _MAX_PERCENTAGE:
        raise ValueError("A percentage is at most 100.")
    return float(value / 100)


def _check_fractions(row: _CoordinateRow) -> Point | None:
    for axis, value in zip("xy", row.point or (), strict=False):
        if value > 1:
            raise row.record.build_error(axis, "The other rows hold fractions, from 0 to 1.")
    return row.point


def _convert_pixels(row: _CoordinateRow, image_size: tuple[int, int] | None) -> Point | None:
    if row.point is None:
        return None
    if image_size is None:
        raise row.record.build_error(
            "x", "Upload the floor plan before pixel coordinates, or use fractions from 0 to 1."
        )
    if 0 < max(row.point) < 1:
        raise row.record.build_error("x", "This is a fraction, and the other rows hold pixels.")
    for axis, value, length in zip("xy", row.point, image_size, strict=True):
        if value > length:
            raise row.record.build_error(axis, f"The floor plan ends at {length} pixels.")
    return Point(row.point.x / image_size[0], row.point.y / image_size[1])
