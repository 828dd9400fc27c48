from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, ScalarSelect, func
from sqlmodel import col, select


@dataclass(frozen=True)
class Resource:
    """A table that phones pull. Its revision in a scope is the highest of its rows there.

    `scope_column` and `revision_column` are model attributes, such as `Note.user_id` and
    `Note.revision`. A row that lives in two scopes has a revision column and a Resource for each.
    """

    name: str
    scope_column: UUID | None
    revision_column: int

    def select_revision(self, scope_id: ColumnExpressionArgument[UUID]) -> ScalarSelect[int]:
        """Return a subquery, which is NULL if the scope has no row."""
        return (
            select(func.max(self.revision_column))
            .where(col(self.scope_column) == scope_id)
            .scalar_subquery()
        )
