"""Reads an exhibitor's type from a description such as "Public School District"."""

from fairplanner.catalog.categories import ExhibitorType
from fairplanner.exhibitors.names import split_words

# "Independent" decides nothing: it means a private school in some states and a district in Texas.
_KEYWORDS = {
    ExhibitorType.CHARTER: {"charter", "charters", "cmo"},
    ExhibitorType.PRIVATE: {
        *("private", "nonpublic", "parochial", "catholic", "christian", "religious", "diocesan"),
    },
    ExhibitorType.DISTRICT: {"district", "districts", "isd", "usd"},
    ExhibitorType.PUBLIC: {"public"},
    ExhibitorType.OTHER: {"other"},
}
_NEUTRAL_WORDS = {
    *("school", "schools", "academy", "network", "system", "management", "organization"),
    *("independent", "unified", "consolidated", "traditional", "regular", "local", "county"),
    *("open", "enrollment", "magnet", "online", "virtual", "boarding", "day", "or"),
    *("elementary", "middle", "high", "secondary", "pre", "prek", "pk", "k", "k12", "8", "12"),
}
_KNOWN_WORDS = _NEUTRAL_WORDS.union(*_KEYWORDS.values())
# Charter schools and districts are public too, and a charter district is a charter.
_IMPLIED_TYPES = {
    ExhibitorType.CHARTER: {ExhibitorType.DISTRICT, ExhibitorType.PUBLIC},
    ExhibitorType.DISTRICT: {ExhibitorType.PUBLIC},
}


def find_exhibitor_type(text: str) -> ExhibitorType | None:
    """Return None for text that names no type, several types or, say, a public university."""
    words = set(" ".join(split_words(text)).replace("non public", "nonpublic").split())
    if not words <= _KNOWN_WORDS:
        return None
    types = {exhibitor_type for exhibitor_type, keywords in _KEYWORDS.items() if words & keywords}
    types = types.difference(*(_IMPLIED_TYPES.get(item, ()) for item in types))
    return types.pop() if len(types) == 1 else None
