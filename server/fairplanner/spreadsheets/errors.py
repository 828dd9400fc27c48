from collections.abc import Iterable, Sequence

from fairplanner.core.errors import InvalidInputError

MAX_REPORTED_ERROR_COUNT = 25


def build_cell_error(row_number: int, column: str, value: str, problem: str) -> InvalidInputError:
    """Return the error for one cell. `problem` is a sentence that says how to correct it."""
    return InvalidInputError("invalid_cell", describe_cell(row_number, column, value, problem))


def combine_cell_errors(errors: Sequence[InvalidInputError]) -> InvalidInputError:
    """Return one error for `errors`, so that a file can be corrected in one pass."""
    details = [error.detail for error in errors[:MAX_REPORTED_ERROR_COUNT]]
    if omitted_count := len(errors) - len(details):
        details.append(f"{omitted_count} more cells need a correction.")
    return InvalidInputError("invalid_cell", " ".join(details))


def describe_cell(row_number: int, column: str, value: str, message: str) -> str:
    excerpt = value if len(value) <= 80 else f"{value[:80]}…"
    return f'Row {row_number}, column "{column}", value "{excerpt}": {message}'


def quote_names(names: Iterable[str]) -> str:
    return ", ".join(f'"{name}"' for name in names)
