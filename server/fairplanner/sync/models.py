from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from fairplanner.core.models import Entity


class Revisioned(SQLModel):
    """A row that deltas deliver. `revision` is its scope's counter at the last write."""

    revision: int = Field(default=0, sa_type=BigInteger)


class FieldTimestamped(SQLModel):
    """`field_updated_at` maps an API field name to the ISO 8601 time of its last edit."""

    field_updated_at: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)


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
