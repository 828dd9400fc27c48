from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

from sqlalchemy import Engine, event

_is_recording = ContextVar("is_recording", default=False)


@contextmanager
def record_statements(with_background_tasks: bool = False) -> Iterator[list[str]]:
    """Yield a list that receives the SQL of each statement that the block causes."""
    statements: list[str] = []

    def append_statement(
        connection: object, cursor: object, statement: str, *details: object
    ) -> None:
        if with_background_tasks or _is_recording.get():
            statements.append(statement)

    token = _is_recording.set(True)
    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        _is_recording.reset(token)
        event.remove(Engine, "before_cursor_execute", append_statement)
