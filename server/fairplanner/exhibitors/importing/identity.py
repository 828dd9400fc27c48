from collections.abc import Mapping
from typing import NamedTuple

from fairplanner.exhibitors.importing.schemas import FieldValue
from fairplanner.spreadsheets.cells import normalize_keyword


class Identity(NamedTuple):
    """The normalized values by which an exhibitor with no id is recognized."""

    name: str
    city: str
    state: str

    def has_compatible_state(self, other: "Identity") -> bool:
        return self.state == other.state or not (self.state and other.state)

    def has_compatible_location(self, other: "Identity") -> bool:
        """Whether city and state are equal wherever both identities have them."""
        has_compatible_city = self.city == other.city or not (self.city and other.city)
        return has_compatible_city and self.has_compatible_state(other)

    def is_compatible(self, other: "Identity") -> bool:
        return self.name == other.name and self.has_compatible_location(other)


def get_identity(values: Mapping[str, FieldValue]) -> Identity:
    return Identity(*(normalize_keyword(str(values.get(key) or "")) for key in Identity._fields))
