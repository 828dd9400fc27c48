from collections import Counter
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import Assessment
from fairplanner.catalog.models import Exhibitor
from fairplanner.favorites.models import Favorite
from fairplanner.interviews.models import HOLDS_SLOT, Interview
from fairplanner.memberships.models import Membership
from fairplanner.statistics.people import (
    Candidate,
    count_certification_areas,
    find_candidates,
    find_seeker_areas,
)
from fairplanner.statistics.schemas import ExhibitorStatistics, FairStatistics
from fairplanner.visits.models import Visit


async def compute_statistics(session: AsyncSession, fair_id: UUID) -> FairStatistics:
    """The totals include withdrawn exhibitors' rows; `exhibitors` lists current ones only."""
    is_in_fair = col(Exhibitor.fair_id) == fair_id

    async def count_by_exhibitor(
        table: type[Favorite | Visit | Membership | Assessment | Interview],
        *conditions: ColumnElement[bool] | TextClause,
    ) -> Counter[UUID]:
        result = await session.exec(
            select(col(table.exhibitor_id), func.count())
            .join(Exhibitor)
            .where(is_in_fair, *conditions)
            .group_by(col(table.exhibitor_id))
        )
        return Counter(dict(result.all()))

    favorites = await count_by_exhibitor(Favorite, col(Favorite.is_favorite).is_(True))
    visits = await count_by_exhibitor(Visit, col(Visit.is_visited).is_(True))
    recruiters = await count_by_exhibitor(Membership)
    assessments = await count_by_exhibitor(Assessment, col(Assessment.deleted).is_(False))
    interviews = await count_by_exhibitor(Interview, ~col(Interview.is_private), HOLDS_SLOT)
    candidates = await find_candidates(session, fair_id)
    all_candidates: set[Candidate] = set().union(*candidates.values())
    assessed_codes = {candidate for candidate in all_candidates if isinstance(candidate, str)}
    seeker_areas = await find_seeker_areas(session, fair_id, assessed_codes)
    names = await session.exec(
        select(Exhibitor.id, Exhibitor.name).where(is_in_fair, ~col(Exhibitor.is_deleted))
    )
    exhibitors = [
        ExhibitorStatistics(
            exhibitor_id=exhibitor_id,
            name=name,
            favorite_count=favorites[exhibitor_id],
            visit_count=visits[exhibitor_id],
            candidate_count=len(candidates.get(exhibitor_id, ())),
            interview_count=interviews[exhibitor_id],
            recruiter_count=recruiters[exhibitor_id],
            assessment_count=assessments[exhibitor_id],
        )
        for exhibitor_id, name in names
    ]
    return FairStatistics(
        seeker_count=len(seeker_areas),
        walk_up_count=len(all_candidates) - len(assessed_codes),
        exhibitor_count=len(exhibitors),
        favorite_count=favorites.total(),
        visit_count=visits.total(),
        candidate_count=len(all_candidates),
        interview_count=interviews.total(),
        recruiter_count=recruiters.total(),
        assessment_count=assessments.total(),
        exhibitors=sorted(exhibitors, key=lambda item: (-item.favorite_count, item.name)),
        certification_areas=count_certification_areas(seeker_areas),
    )
