from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class ImportedRow(SQLModel, table=True):
    """What the list last said about an exhibitor, which tells a manual edit from a changed cell."""

    __tablename__ = "imported_row"

    exhibitor_id: UUID = Field(primary_key=True, foreign_key="exhibitor.id", ondelete="CASCADE")
    cells: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    """Parsed values by attribute of `ExhibitorCreate`."""
    is_removed: bool = False
    """An import withdrew the exhibitor, so a later import may restore it.

    It stays set when the organizer restores the exhibitor, so that the same row does not undo that.
    """
