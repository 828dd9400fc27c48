from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Yield a list that receives the SQL of each statement that this process executes."""
    statements: list[str] = []

    def append_statement(
        connection: object, cursor: object, statement: str, *details: object
    ) -> None:
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
