from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Query, Response, UploadFile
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
from fairplanner.exhibitors.importing.forms import ExhibitorImportForm
from fairplanner.exhibitors.importing.parsing import parse_exhibitor_list
from fairplanner.exhibitors.importing.schemas import ImportReport
from fairplanner.exhibitors.importing.service import apply_exhibitor_list
from fairplanner.exhibitors.schemas import (
    ExhibitorCreate,
    ExhibitorPublic,
    ExhibitorUpdate,
    ExhibitorWithBooth,
)
from fairplanner.media.uploads import MULTIPART_OVERHEAD_BYTES, read_upload
from fairplanner.media.worker_processes import run_file_parser
from fairplanner.spreadsheets.reader import MAX_SPREADSHEET_BYTES
from fairplanner.sync.deltas import Delta

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.EXHIBITORS], dependencies=[Depends(require_admin)]
)


@router.get("/fairs/{fair_id}/exhibitors", response_model=Delta[ExhibitorPublic])
async def list_exhibitors(reader: FairDeltaReaderDep) -> Response:
    """Return the exhibitors that changed after `since`."""
    return await reader.get_response(Exhibitor, ExhibitorPublic)


@admin_router.post(
    "/fairs/{fair_id}/exhibitors/import",
    max_body_size=MAX_SPREADSHEET_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def import_exhibitors(
    fair: FairDep, form: Annotated[ExhibitorImportForm, File()], session: WriteSession
) -> ImportReport:
    """Import a spreadsheet, or import it again after it changed. Try `dryRun` first.

    Only a name column is required. The fields are `id`, `name`, `type`, `city`, `state`, `booth`,
    `gradeLevels`, `subjects`, `regions`, `openPositions`, `startingSalary`, `incentives`,
    `website`, `applicationUrl`, `contactEmail`, `description` and `status`. Other columns are
    not stored. An error changes nothing.
    """
    content = await read_upload(form.file, MAX_SPREADSHEET_BYTES)
    exhibitor_list = await run_file_parser(
        parse_exhibitor_list, content, form.parse_column_mapping(), form.sheet_name
    )
    return await apply_exhibitor_list(
        session,
        fair.id,
        exhibitor_list,
        is_dry_run=form.dry_run,
        remove_missing=form.remove_missing,
    )


@admin_router.get("/fairs/{fair_id}/exhibitors")
async def find_exhibitors(
    fair: FairDep,
    session: ReadSession,
    name: Annotated[ShortText, Query(description="Any part of the name.")] = "",
) -> list[ExhibitorWithBooth]:
    """Find exhibitors and their ids."""
    return await service.find_exhibitors(
        session,
        col(Exhibitor.fair_id) == fair.id,
        col(Exhibitor.name).icontains(name, autoescape=True),
    )


@admin_router.post("/fairs/{fair_id}/exhibitors", status_code=HTTPStatus.CREATED)
async def create_exhibitor(
    fair: FairDep, body: ExhibitorCreate, session: WriteSession
) -> ExhibitorWithBooth:
    """Add one exhibitor."""
    return await service.add_exhibitor(session, fair.id, body)


@admin_router.patch("/exhibitors/{exhibitor_id}")
async def update_exhibitor(
    exhibitor_id: UUID, body: ExhibitorUpdate, session: WriteSession
) -> ExhibitorWithBooth:
    """Correct an exhibitor or move it to another booth. Send only the fields that change."""
    return await service.edit_exhibitor(session, exhibitor_id, body)


@admin_router.delete("/exhibitors/{exhibitor_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_exhibitor(exhibitor_id: UUID, session: WriteSession) -> None:
    """Withdraw an exhibitor. Notes and assessments stay, and importing it again restores it."""
    await service.withdraw_exhibitor(session, exhibitor_id)


@admin_router.put(
    "/exhibitors/{exhibitor_id}/logo",
    max_body_size=service.MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_logo(
    exhibitor_id: UUID, file: UploadFile, session: WriteSession, settings: SettingsDep
) -> ExhibitorWithBooth:
    """Upload or replace a logo, as PNG or JPEG."""
    content = await read_upload(file, service.MAX_LOGO_BYTES)
    logo_url = await service.store_logo(settings.upload_directory, content)
    return await service.set_logo_url(session, exhibitor_id, logo_url)


@admin_router.delete("/exhibitors/{exhibitor_id}/logo", status_code=HTTPStatus.NO_CONTENT)
async def delete_logo(exhibitor_id: UUID, session: WriteSession) -> None:
    """Remove a logo. The app then shows the exhibitor's initials."""
    await service.set_logo_url(session, exhibitor_id, None)
