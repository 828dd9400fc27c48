"""The exhibitor list as a spreadsheet."""

from typing import Annotated

from fastapi import APIRouter, Depends, File, Request, Response
from sqlmodel import col, select

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.exhibitors.exporting import write_exhibitor_list
from fairplanner.exhibitors.importing.columns import EXHIBITOR_TABLE_FORMAT
from fairplanner.exhibitors.importing.forms import ExhibitorImportForm
from fairplanner.exhibitors.importing.parsing import parse_exhibitor_list
from fairplanner.exhibitors.importing.schemas import ImportReport
from fairplanner.exhibitors.importing.service import apply_exhibitor_list
from fairplanner.exhibitors.service import find_exhibitors
from fairplanner.media.uploads import MULTIPART_OVERHEAD_BYTES, read_upload, run_while_connected
from fairplanner.media.worker_processes import run_file_parser
from fairplanner.spreadsheets.forms import SpreadsheetUpload
from fairplanner.spreadsheets.layout import TableLayout
from fairplanner.spreadsheets.reader import MAX_SPREADSHEET_BYTES
from fairplanner.spreadsheets.writer import XLSX_MEDIA_TYPE

admin_router = APIRouter(
    prefix="/admin/fairs/{fair_id}/exhibitors",
    tags=[ApiTag.EXHIBITORS],
    dependencies=[Depends(require_admin)],
)

_MAX_BODY_BYTES = MAX_SPREADSHEET_BYTES + MULTIPART_OVERHEAD_BYTES


@admin_router.post("/import", max_body_size=_MAX_BODY_BYTES)
async def import_exhibitors(
    fair: FairDep,
    form: Annotated[ExhibitorImportForm, File()],
    request: Request,
    session: WriteSession,
) -> ImportReport:
    """Import a spreadsheet, or import it again after it changed. Try `dryRun` first.

    Only a name column is required. The fields are `id`, `name`, `type`, `city`, `state`, `booth`,
    `gradeLevels`, `subjects`, `regions`, `openPositions`, `startingSalary`, `incentives`,
    `website`, `applicationUrl`, `contactEmail`, `description` and `status`. Other columns are
    not stored. An error or an unanswered question changes nothing.
    """
    content = await read_upload(form.file, MAX_SPREADSHEET_BYTES)
    exhibitor_list = await run_while_connected(
        request,
        run_file_parser(
            parse_exhibitor_list,
            content,
            form.parse_column_mapping(),
            form.sheet_name,
            form.encoding,
            form.accepted_statuses,
        ),
    )
    return await apply_exhibitor_list(
        session,
        fair.id,
        exhibitor_list,
        answers=form.parse_answers(),
        is_dry_run=form.dry_run,
        remove_missing=form.remove_missing,
    )


@admin_router.post("/import/layout", max_body_size=_MAX_BODY_BYTES)
async def read_exhibitor_list_layout(
    fair: FairDep, form: Annotated[SpreadsheetUpload, File()], request: Request
) -> TableLayout:
    """Return a spreadsheet's sheets and columns, and the field that each is recognized as."""
    return await run_while_connected(request, form.read_layout(EXHIBITOR_TABLE_FORMAT))


@admin_router.get(
    "/export", response_class=Response, responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}}
)
async def export_exhibitors(fair: FairDep, session: ReadSession) -> Response:
    """Download the listed exhibitors as a workbook, which imports unchanged."""
    is_in_fair = col(Exhibitor.fair_id) == fair.id
    exhibitors = await find_exhibitors(session, is_in_fair)
    external_ids = await session.exec(select(Exhibitor.id, Exhibitor.external_id).where(is_in_fair))
    content = await write_exhibitor_list(exhibitors, dict(external_ids.all()))
    headers = {"Content-Disposition": 'attachment; filename="exhibitors.xlsx"'}
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=headers)
