from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

# Deterministic constraint names let a migration refer to them.
SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

# SQLAlchemy does not detect in-place changes to an array: assign a new list.
STRING_ARRAY: ARRAY[str] = ARRAY(String)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR column type, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Entity(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
