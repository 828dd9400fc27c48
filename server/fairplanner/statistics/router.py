from fastapi import APIRouter, Depends

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import ReadSession
from fairplanner.statistics.schemas import FairStatistics
from fairplanner.statistics.service import compute_statistics

admin_router = APIRouter(tags=[ApiTag.RESULTS], dependencies=[Depends(require_admin)])


@admin_router.get("/admin/fairs/{fair_id}/statistics")
async def get_fair_statistics(fair: FairDep, session: ReadSession) -> FairStatistics:
    """Count seekers, favorites, visits and assessments. Notes and assessments stay private."""
    return await compute_statistics(session, fair.id)
