from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.content_deltas import FairDeltaReaderDep
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.sync.deltas import Delta
from fairplanner.tips.models import TipArticle
from fairplanner.tips.schemas import TipCreate, TipPublic, TipUpdate
from fairplanner.tips.service import add_tip, edit_tip, find_tips, remove_tip

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(prefix="/admin", tags=[ApiTag.TIPS], dependencies=[Depends(require_admin)])


@router.get("/fairs/{fair_id}/tips", response_model=Delta[TipPublic])
async def list_tips(reader: FairDeltaReaderDep) -> Response:
    return await reader.get_response(TipArticle, TipPublic)


@admin_router.get("/fairs/{fair_id}/tips")
async def list_fair_tips(fair: FairDep, session: ReadSession) -> list[TipPublic]:
    """List the fair's articles, with the `id` that you need to edit or link one."""
    return [TipPublic.model_validate(tip) for tip in await find_tips(session, fair.id)]


@admin_router.post("/fairs/{fair_id}/tips", status_code=HTTPStatus.CREATED)
async def create_tip(body: TipCreate, fair: FairDep, session: WriteSession) -> TipPublic:
    """Add an article, written in Markdown."""
    return TipPublic.model_validate(await add_tip(session, fair.id, body))


@admin_router.patch("/tips/{tip_id}")
async def update_tip(tip_id: UUID, body: TipUpdate, session: WriteSession) -> TipPublic:
    """Edit an article. Send only the fields that change."""
    return TipPublic.model_validate(await edit_tip(session, tip_id, body))


@admin_router.delete("/tips/{tip_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_tip(tip_id: UUID, session: WriteSession) -> None:
    """Remove an article from the fair."""
    await remove_tip(session, tip_id)
