from fastapi import APIRouter, Depends

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import ReadSession
from fairplanner.memberships.schemas import MembershipDetail
from fairplanner.memberships.service import find_fair_memberships

admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.RECRUITERS], dependencies=[Depends(require_admin)]
)


@admin_router.get("/fairs/{fair_id}/memberships")
async def list_memberships(fair: FairDep, session: ReadSession) -> list[MembershipDetail]:
    """List who has recruiter access, by exhibitor."""
    return await find_fair_memberships(session, fair.id)
