import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response, UploadFile
from sqlmodel import col

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.content_deltas import FairDeltaReaderDep
from fairplanner.catalog.dependencies import FairDep
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.core.fields import ShortText
from fairplanner.core.settings import SettingsDep
from fairplanner.exhibitors import service
from fairplanner.exhibitors.logo_matching import match_logo_files
from fairplanner.exhibitors.schemas import (
    ExhibitorCreate,
    ExhibitorPublic,
    ExhibitorUpdate,
    ExhibitorWithBooth,
    LogoMatch,
    LogoMatchRequest,
    OccupiedBoothAction,
)
from fairplanner.media.uploads import MULTIPART_OVERHEAD_BYTES, read_upload, run_while_connected
from fairplanner.sync.deltas import Delta

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.EXHIBITORS], dependencies=[Depends(require_admin)]
)

IfOccupied = Annotated[
    OccupiedBoothAction,
    Query(
        alias="ifOccupied",
        description="When the new booth has an exhibitor: share it, move that exhibitor to this "
        "one's previous booth, or answer 409.",
    ),
]
PreviousLogoUrl = Annotated[
    str | None,
    Query(
        alias="previousLogoUrl",
        description="Optional. The `logoUrl` that you last read, or empty for none. If the request "
        "would replace another logo, the answer is 409 `edit_conflict`.",
    ),
]


@router.get("/fairs/{fair_id}/exhibitors", response_model=Delta[ExhibitorPublic])
async def list_exhibitors(reader: FairDeltaReaderDep) -> Response:
    """Return the exhibitors that changed after `since`."""
    return await reader.get_response(Exhibitor, ExhibitorPublic)


@admin_router.get("/fairs/{fair_id}/exhibitors")
async def find_exhibitors(
    fair: FairDep,
    session: ReadSession,
    name: Annotated[ShortText, Query(description="Any part of the name.")] = "",
    include_withdrawn: Annotated[bool, Query(alias="includeWithdrawn")] = False,
) -> list[ExhibitorWithBooth]:
    """Find exhibitors and their ids."""
    return await service.find_exhibitors(
        session,
        col(Exhibitor.fair_id) == fair.id,
        col(Exhibitor.name).icontains(name, autoescape=True),
        include_withdrawn=include_withdrawn,
    )


@admin_router.post("/fairs/{fair_id}/exhibitors", status_code=HTTPStatus.CREATED)
async def create_exhibitor(
    fair: FairDep, body: ExhibitorCreate, session: WriteSession, if_occupied: IfOccupied = "share"
) -> ExhibitorWithBooth:
    """Add one exhibitor."""
    return await service.add_exhibitor(session, fair.id, body, if_occupied)


@admin_router.patch("/exhibitors/{exhibitor_id}")
async def update_exhibitor(
    exhibitor_id: UUID,
    body: ExhibitorUpdate,
    session: WriteSession,
    if_occupied: IfOccupied = "share",
) -> ExhibitorWithBooth:
    """Correct an exhibitor or move it to another booth. Send only the fields that change."""
    return await service.edit_exhibitor(session, exhibitor_id, body, if_occupied)


@admin_router.delete("/exhibitors/{exhibitor_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_exhibitor(exhibitor_id: UUID, session: WriteSession) -> None:
    """Withdraw an exhibitor, such as a no-show. Notes and assessments stay."""
    await service.withdraw_exhibitor(session, exhibitor_id)


@admin_router.post("/exhibitors/{exhibitor_id}/restore")
async def restore_exhibitor(exhibitor_id: UUID, session: WriteSession) -> ExhibitorWithBooth:
    """List a withdrawn exhibitor again, at its booth and with its stars, notes and recruiters."""
    return await service.restore_exhibitor(session, exhibitor_id)


@admin_router.post("/fairs/{fair_id}/logo-matches")
async def match_logos(
    fair: FairDep, body: LogoMatchRequest, session: ReadSession
) -> list[LogoMatch]:
    """Return the exhibitor that each file name refers to, in order. Nothing is stored."""
    exhibitors = await service.find_exhibitors(session, col(Exhibitor.fair_id) == fair.id)
    exhibitor_ids = await asyncio.to_thread(match_logo_files, body.file_names, exhibitors)
    return [LogoMatch(exhibitor_id=exhibitor_id) for exhibitor_id in exhibitor_ids]


@admin_router.put(
    "/exhibitors/{exhibitor_id}/logo",
    max_body_size=service.MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_logo(
    exhibitor_id: UUID,
    file: UploadFile,
    request: Request,
    session: WriteSession,
    settings: SettingsDep,
    previous_logo_url: PreviousLogoUrl = None,
) -> ExhibitorWithBooth:
    """Upload or replace a logo, as PNG or JPEG."""
    content = await read_upload(file, service.MAX_LOGO_BYTES)
    logo_url = await run_while_connected(
        request, service.store_logo(settings.upload_directory, content)
    )
    return await service.set_logo_url(session, exhibitor_id, logo_url, previous_logo_url)


@admin_router.delete("/exhibitors/{exhibitor_id}/logo", status_code=HTTPStatus.NO_CONTENT)
async def delete_logo(
    exhibitor_id: UUID, session: WriteSession, previous_logo_url: PreviousLogoUrl = None
) -> None:
    """Remove a logo. The app then shows the exhibitor's initials."""
    await service.set_logo_url(session, exhibitor_id, None, previous_logo_url)
