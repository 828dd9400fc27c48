"""A fair's exhibitors as an import sees them."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from fairplanner.exhibitors.importing.identity import Identity, get_identity
from fairplanner.exhibitors.importing.schemas import FieldValue, MatchCandidate


@dataclass(frozen=True, eq=False)
class StoredExhibitor:
    id: UUID
    external_id: str | None
    values: dict[str, FieldValue]
    imported_values: Mapping[str, FieldValue]
    """What earlier imports read. Empty for an exhibitor that was added by hand."""
    is_deleted: bool
    was_removed_by_import: bool
    """Stays set after the organizer lists it again, until its row is imported."""
    has_user_data: bool
    """It has notes, members or assessments."""

    @property
    def name(self) -> str:
        return str(self.values["name"])

    @property
    def is_removed_by_import(self) -> bool:
        return self.is_deleted and self.was_removed_by_import

    @property
    def is_withdrawn_by_hand(self) -> bool:
        return self.is_deleted and not self.was_removed_by_import

    @cached_property
    def names(self) -> set[str]:
        """The current name and, after a manual edit, the one that the file still has."""
        return {self.name, str(self.imported_values.get("name", self.name))}

    @cached_property
    def identities(self) -> set[Identity]:
        return {get_identity(self.values), get_identity({**self.values, **self.imported_values})}

    def is_compatible(self, identity: Identity) -> bool:
        return any(map(identity.is_compatible, self.identities))

    def summarize(self) -> MatchCandidate:
        return MatchCandidate.model_validate({"id": self.id, **self.values})
