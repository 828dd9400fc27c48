from collections.abc import Iterable

from fairplanner.core.errors import InvalidInputError


def build_cell_error(row_number: int, column: str, value: str, problem: str) -> InvalidInputError:
    """Return the error for one cell. `problem` is a sentence that says how to correct it."""
    return InvalidInputError("invalid_cell", describe_cell(row_number, column, value, problem))


def describe_cell(row_number: int, column: str, value: str, message: str) -> str:
    excerpt = value if len(value) <= 80 else f"{value[:80]}…"
    return f'Row {row_number}, column "{column}", value "{excerpt}": {message}'


def quote_names(names: Iterable[str]) -> str:
    return ", ".join(f'"{name}"' for name in names)
