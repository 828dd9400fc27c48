from typing import Literal

from fastapi import APIRouter, Depends, Response

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import ReadSession
from fairplanner.statistics.checklist import ChecklistItem, build_checklist
from fairplanner.statistics.csv_tables import write_csv
from fairplanner.statistics.schemas import (
    CertificationAreaStatistics,
    ExhibitorStatistics,
    FairStatistics,
)
from fairplanner.statistics.service import compute_statistics

admin_router = APIRouter(tags=[ApiTag.RESULTS], dependencies=[Depends(require_admin)])


@admin_router.get("/admin/fairs/{fair_id}/checklist")
async def get_fair_checklist(fair: FairDep, session: ReadSession) -> list[ChecklistItem]:
    """See what is missing before you publish."""
    return await build_checklist(session, fair)


@admin_router.get("/admin/fairs/{fair_id}/statistics")
async def get_fair_statistics(fair: FairDep, session: ReadSession) -> FairStatistics:
    """Count seekers, favorites, visits and assessments. Notes and assessments stay private."""
    return await compute_statistics(session, fair.id)


@admin_router.get(
    "/admin/fairs/{fair_id}/statistics/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {}}}},
)
async def export_fair_statistics(
    fair: FairDep,
    session: ReadSession,
    table: Literal["exhibitors", "certification-areas"] = "exhibitors",
) -> Response:
    """Download one table of the totals as CSV."""
    statistics = await compute_statistics(session, fair.id)
    content = (
        write_csv(ExhibitorStatistics, statistics.exhibitors)
        if table == "exhibitors"
        else write_csv(CertificationAreaStatistics, statistics.certification_areas)
    )
    headers = {"Content-Disposition": f'attachment; filename="{table}.csv"'}
    return Response(content, media_type="text/csv", headers=headers)
