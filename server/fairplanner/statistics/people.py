"""Counts people once, however many rows they appear in."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import CompoundSelect, union
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import Assessment
from fairplanner.catalog.models import Exhibitor
from fairplanner.exhibitors.spellings import SpellingIndex
from fairplanner.favorites.models import Favorite
from fairplanner.interviews.models import HOLDS_SLOT, Interview
from fairplanner.notes.models import Note
from fairplanner.statistics.schemas import CertificationAreaStatistics
from fairplanner.users.models import SeekerProfile
from fairplanner.visits.models import Visit

NO_AREA_NAME = "Not given"

_EMAIL_PATTERN = re.compile(r"[\w.+'-]+@[\w.-]+\w")


@dataclass(frozen=True)
class WalkUp:
    name: str
    contact: str


# A profile code, or what the recruiter typed.
Candidate = str | WalkUp


def _identify_candidate(assessment: Assessment, codes_by_email: dict[str, str]) -> Candidate:
    """As in the recruiter's list, a name alone does not make two walk-ups one person."""
    if assessment.seeker_code and not assessment.is_code_unknown:
        return assessment.seeker_code
    typed_contact = (assessment.walk_up_contact or "").lower()
    email_match = _EMAIL_PATTERN.search(typed_contact)
    contact = email_match[0] if email_match else re.sub(r"\D", "", typed_contact)
    name = " ".join((assessment.walk_up_name or "").casefold().split())
    return codes_by_email.get(contact) or WalkUp(name, contact or str(assessment.id))


async def find_candidates(session: AsyncSession, fair_id: UUID) -> dict[UUID, set[Candidate]]:
    """Return the people whom each exhibitor assessed, by exhibitor id."""
    result = await session.exec(
        select(Assessment).where(Assessment.fair_id == fair_id, ~col(Assessment.deleted))
    )
    assessments = result.all()
    codes_by_email = {
        assessment.seeker_details["email"]: assessment.seeker_code
        for assessment in assessments
        if assessment.seeker_code and assessment.seeker_details
    }
    candidates: dict[UUID, set[Candidate]] = defaultdict(set)
    for assessment in assessments:
        candidates[assessment.exhibitor_id].add(_identify_candidate(assessment, codes_by_email))
    return candidates


async def find_seeker_areas(
    session: AsyncSession, fair_id: UUID, assessed_codes: set[str]
) -> list[str]:
    """Return each seeker's `cert_area`. It is empty for a deleted account."""
    active_user_ids: CompoundSelect[tuple[UUID | None]] = union(
        *(
            select(table.user_id).join(Exhibitor).where(Exhibitor.fair_id == fair_id)
            for table in (Favorite, Note, Visit)
        ),
        select(Interview.seeker_id).where(Interview.fair_id == fair_id, HOLDS_SLOT),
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
