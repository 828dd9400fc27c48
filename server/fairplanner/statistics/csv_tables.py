import csv
import io
import re
from collections.abc import Sequence

from fairplanner.core.schemas import SchemaT

# A spreadsheet whose separator is not the comma ignores this file's quotes, and starts a new cell
# after each semicolon, tab and line break.
_FORMULA_START = re.compile(r'(^|[;\t\r\n])(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])')


def _neutralize_formula(value: str | int) -> str | int:
    return _FORMULA_START.sub(r"\1'", value) if isinstance(value, str) else value


def write_csv(schema: type[SchemaT], rows: Sequence[SchemaT]) -> bytes:
    """Return a table with one column for each field of `schema` that has a `title`."""
    headers = {name: field.title for name, field in schema.model_fields.items() if field.title}
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(headers.values())
    writer.writerows([_neutralize_formula(getattr(row, name)) for name in headers] for row in rows)
    # Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
