from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.catalog.versions import load_fair_version
from fairplanner.core.database import DatabaseDep, ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.fairs.editing import add_fair, edit_fair
from fairplanner.fairs.schemas import (
    FairCreate,
    FairList,
    FairPublic,
    FairUpdate,
    FairUpdateResult,
    Poster,
)
from fairplanner.fairs.service import find_fairs, find_published_fairs
from fairplanner.sync.response_cache import ResponseCache

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(
    prefix="/admin/fairs", tags=[ApiTag.FAIRS], dependencies=[Depends(require_admin)]
)


@router.get("/fairs", response_model=list[FairPublic])
async def list_fairs(request: Request, database: DatabaseDep) -> Response:
    """List the published fairs by start time, past ones included."""

    async def load_body() -> FairList:
        async with database.create_read_session() as session:
            return FairList(await find_published_fairs(session))

    version = await load_fair_version(database, None)
    cache: ResponseCache = request.app.state.response_cache
    return await cache.get_response(request, (FairList, version), load_body)


@admin_router.post("", status_code=HTTPStatus.CREATED)
async def create_fair(body: FairCreate, session: WriteSession) -> FairPublic:
    """Create a fair. Nobody sees it until you publish it. The other calls need its `id`."""
    return await add_fair(session, body)


@admin_router.get("")
async def list_all_fairs(session: ReadSession) -> list[FairPublic]:
    """List every fair, published or not."""
    return await find_fairs(session)


@admin_router.patch("/{fair_id}")
async def update_fair(fair_id: UUID, body: FairUpdate, session: WriteSession) -> FairUpdateResult:
    """Publish, unpublish or correct a fair. Send only the fields that change."""
    return await edit_fair(session, fair_id, body)


@admin_router.get("/{fair_id}/poster")
async def get_fair_poster(fair: FairDep, settings: SettingsDep) -> Poster:
    """Get the link for the QR code on the fair's poster."""
    return Poster.model_validate(settings)
