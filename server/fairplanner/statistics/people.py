"""Counts people once, however many rows they appear in."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import union
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import Assessment
from fairplanner.catalog.models import Exhibitor
from fairplanner.exhibitors.spellings import SpellingIndex, get_spelling_key
from fairplanner.favorites.models import Favorite
from fairplanner.notes.models import Note
from fairplanner.statistics.schemas import CertificationAreaStatistics
from fairplanner.users.models import SeekerProfile
from fairplanner.visits.models import Visit

NO_AREA_NAME = "Not given"


@dataclass(frozen=True)
class WalkUp:
    name: str
    contact: str


# A profile code, or what the recruiter typed.
Candidate = str | WalkUp


async def find_candidates(session: AsyncSession, fair_id: UUID) -> dict[UUID, set[Candidate]]:
    """Return the people whom each exhibitor assessed, by exhibitor id."""
    result = await session.exec(
        select(Assessment).where(Assessment.fair_id == fair_id, ~col(Assessment.deleted))
    )
    candidates: dict[UUID, set[Candidate]] = defaultdict(set)
    for assessment in result:
        candidates[assessment.exhibitor_id].add(_identify_candidate(assessment))
    return candidates


def _identify_candidate(assessment: Assessment) -> Candidate:
    if assessment.seeker_code and not assessment.is_code_unknown:
        return assessment.seeker_code
    return WalkUp(
        get_spelling_key(assessment.walk_up_name or assessment.seeker_code or ""),
        get_spelling_key(assessment.walk_up_contact or ""),
    )


async def find_seeker_areas(
    session: AsyncSession, fair_id: UUID, assessed_codes: set[str]
) -> list[str]:
    """Return each seeker's `cert_area`. It is empty for a deleted account."""
    active_user_ids = union(
        *(
            select(table.user_id).join(Exhibitor).where(Exhibitor.fair_id == fair_id)
            for table in (Favorite, Note, Visit)
        )
    )
    fair_codes = select(Assessment.seeker_code).where(
        Assessment.fair_id == fair_id, ~col(Assessment.deleted), ~col(Assessment.is_code_unknown)
    )
    result = await session.exec(
        select(SeekerProfile.profile_code, SeekerProfile.cert_area).where(
            col(SeekerProfile.user_id).in_(active_user_ids)
            | col(SeekerProfile.profile_code).in_(fair_codes)
        )
    )
    return list((dict.fromkeys(assessed_codes, "") | dict(result.all())).values())


def _split_areas(cert_area: str) -> list[str]:
    return [area.strip() for area in re.split("[,;]", cert_area) if area.strip()]


def count_certification_areas(cert_areas: list[str]) -> list[CertificationAreaStatistics]:
    areas_by_seeker = [_split_areas(cert_area) for cert_area in cert_areas]
    spellings = SpellingIndex([], [area for areas in areas_by_seeker for area in areas])
    counts = Counter(
        area
        for areas in areas_by_seeker
        for area in spellings.unify_spellings(areas) or [NO_AREA_NAME]
    )
    return [
        CertificationAreaStatistics(name=name, seeker_count=counts[name])
        for name in sorted(counts, key=lambda name: (name == NO_AREA_NAME, -counts[name], name))
    ]
