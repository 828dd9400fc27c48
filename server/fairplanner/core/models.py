from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, String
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


class Revisioned(SQLModel):
    """A row that deltas deliver. `revision` is its scope's counter at the last write."""

    revision: int = Field(default=0, sa_type=BigInteger)


class FairContent(Entity, Revisioned):
    """A row in a fair's revision scope. A deleted row remains as a tombstone."""

    fair_id: UUID = Field(foreign_key="fair.id", index=True)
    is_deleted: bool = False


class DatabaseEpoch(SQLModel, table=True):
    """A single row whose `epoch` changes when the database is restored from a backup."""

    __tablename__ = "database_epoch"

    epoch: UUID = Field(primary_key=True)


class RevisionCounter(SQLModel, table=True):
    """The revision of a fair, a user or an exhibitor. A missing row means revision 0."""

    __tablename__ = "revision_counter"

    scope_id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_window"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
