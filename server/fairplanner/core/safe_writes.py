"""Makes organizers' writes safe to repeat, and safe to send from an outdated page."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, JsonValue
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import make_transient_to_detached
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import ConflictError
from fairplanner.core.models import Entity
from fairplanner.core.schemas import ApiSchema

RepeatableId = Annotated[
    UUID, Field(description="Optional. Repeating it returns the stored record and changes nothing.")
]
PreviousValues = Annotated[
    dict[str, JsonValue],
    Field(
        default_factory=dict,
        description="Optional. The values that you last read, by field. If the request would"
        " overwrite a different value, the answer is 409 `edit_conflict`.",
    ),
]


class EditConflictError(ConflictError):
    def __init__(self, fields: dict[str, str] | None = None) -> None:
        detail = "This was changed in another tab, or by someone else, after you opened it."
        super().__init__("edit_conflict", detail, fields)


async def insert_if_absent(session: AsyncSession, row: Entity) -> bool:
    """Insert `row` unless its id is stored, and return whether it was inserted.

    A concurrent insert of the same id is awaited. An inserted `row` joins `session`.
    """
    table = type(row)
    statement = insert(table).values(row.model_dump()).on_conflict_do_nothing()
    result = await session.exec(statement.execution_options(preserve_rowcount=True))
    if result.rowcount == 0:
        return False
    make_transient_to_detached(row)
    session.add(row)
    return True


def check_previous_values(
    previous_values: dict[str, JsonValue], before: ApiSchema, after: ApiSchema
) -> None:
    """Raise if the change from `before` to `after` replaces a value that the client never read."""
    old_values, new_values = before.model_dump(mode="json"), after.model_dump(mode="json")
    conflicts = {
        name: "This was changed elsewhere in the meantime."
        for name, previous_value in previous_values.items()
        if old_values.get(name) not in (previous_value, new_values.get(name))
    }
    if conflicts:
        raise EditConflictError(conflicts)
