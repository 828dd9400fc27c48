"""Finds the exhibitor that an organization's name refers to.

A wrong match would show one exhibitor's candidates to another, so anything short of the same name
is only a suggestion for the organizer.
"""

from collections import defaultdict
from collections.abc import Iterable
from urllib.parse import urlsplit
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.exhibitors.models import ImportedRow
from fairplanner.exhibitors.names import (
    get_acronym,
    get_distinctive_words,
    is_same_name,
    is_similar_name,
    split_words,
)
from fairplanner.recruiters.parsing import Employer

_PREFIX_LENGTH = 3
_STATE_CODE_LENGTH = 2
# Comparing names is slow, and a prefix that more exhibitors share says little.
_MAX_COMPARED_COUNT = 200

_Index = defaultdict[str, list[Exhibitor]]


def _get_key(name: str) -> str:
    return "".join(word for word in split_words(name) if word not in ("the", "and"))


def _get_prefix(name: str) -> str:
    return "".join(get_distinctive_words(name))[:_PREFIX_LENGTH]


def _get_website_domain(exhibitor: Exhibitor) -> str:
    return (urlsplit(exhibitor.website or "").hostname or "").removeprefix("www.")


def has_website_domain(email: str, exhibitor: Exhibitor) -> bool:
    return email.rpartition("@")[2] == _get_website_domain(exhibitor)


def _has_other_location(employer: Employer, exhibitor: Exhibitor) -> bool:
    """Compare what both have. States compare only as codes: one list may spell them out."""
    cities = {_get_key(employer.city), _get_key(exhibitor.city)} - {""}
    states = {_get_key(employer.state), _get_key(exhibitor.state)}
    return len(cities) > 1 or sum(len(state) == _STATE_CODE_LENGTH for state in states) > 1


class ExhibitorDirectory:
    def __init__(self, rows: Iterable[tuple[Exhibitor, str | None]]) -> None:
        """`rows` pair each exhibitor with its name in the last imported list, if it has one."""
        self.listed_by_id: dict[UUID, Exhibitor] = {}
        self._by_name: _Index = defaultdict(list)
        self._by_prefix: _Index = defaultdict(list)
        self._by_acronym: _Index = defaultdict(list)
        self._by_domain: _Index = defaultdict(list)
        for exhibitor, imported_name in rows:
            keys = {_get_key(exhibitor.name), _get_key(imported_name or exhibitor.name)}
            for key in keys:
                self._by_name[key].append(exhibitor)
            if not exhibitor.is_deleted:
                self.listed_by_id[exhibitor.id] = exhibitor
                self._by_prefix[_get_prefix(exhibitor.name)].append(exhibitor)
                self._by_acronym[get_acronym(exhibitor.name) or ""].append(exhibitor)
                self._by_domain[_get_website_domain(exhibitor)].append(exhibitor)

    def find_exhibitor(self, employer: Employer) -> Exhibitor | None:
        """Return the one exhibitor, possibly withdrawn, that `employer` names."""
        named = self._find_by_name(employer)
        # An id alone proves nothing: in a list of people it may be the person's.
        matches = [item for item in named if item.external_id == employer.external_id] or [
            item for item in named if not _has_other_location(employer, item)
        ]
        if len(matches) > 1:
            matches = [exhibitor for exhibitor in matches if not exhibitor.is_deleted]
        return matches[0] if len(matches) == 1 else None

    def _find_by_name(self, employer: Employer) -> list[Exhibitor]:
        """The exhibitor import appends the division to a name that has several."""
        name, division = _get_key(employer.name), _get_key(employer.division)
        full_name = division if division.startswith(name) else name + division
        return self._by_name.get(full_name) or self._by_name.get(name, [])

    def suggest_exhibitor(self, organization: str, email: str) -> Exhibitor | None:
        """Return the listed exhibitor that fits the strictest rule, if only one does."""
        key = _get_key(organization)
        neighbors = self._by_prefix.get(_get_prefix(organization), [])[:_MAX_COMPARED_COUNT]
        for matches in (
            [exhibitor for exhibitor in self._by_name.get(key, []) if not exhibitor.is_deleted],
            [item for item in neighbors if is_same_name(organization, item.name)],
            self._by_domain.get(email.rpartition("@")[2], []),
            self._by_acronym.get(key, []) if key else [],
            [item for item in neighbors if is_similar_name(organization, item.name)],
        ):
            if matches:
                best = [item for item in matches if has_website_domain(email, item)] or matches
                return best[0] if len(best) == 1 else None
        return None


async def load_directory(session: AsyncSession, fair_id: UUID) -> ExhibitorDirectory:
    result = await session.exec(
        select(Exhibitor, col(ImportedRow.cells)["name"].astext)
        .outerjoin(ImportedRow)
        .where(Exhibitor.fair_id == fair_id)
    )
    return ExhibitorDirectory(result)
