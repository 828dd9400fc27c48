from typing import Annotated

from fastapi import APIRouter, Depends, File, Request

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import DatabaseDep, ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.mail.queue import find_outage_cause
from fairplanner.media.uploads import MULTIPART_OVERHEAD_BYTES, read_upload, run_while_connected
from fairplanner.media.worker_processes import run_file_parser
from fairplanner.recruiters.importing import import_recruiter_list
from fairplanner.recruiters.parsing import RECRUITER_TABLE_FORMAT, parse_recruiter_list
from fairplanner.recruiters.roster import find_pending_requests, find_recruiters
from fairplanner.recruiters.schemas import (
    RecruiterImportForm,
    RecruiterImportReport,
    RecruiterRoster,
)
from fairplanner.spreadsheets.forms import SpreadsheetUpload
from fairplanner.spreadsheets.layout import TableLayout
from fairplanner.spreadsheets.reader import MAX_SPREADSHEET_BYTES

admin_router = APIRouter(
    prefix="/admin/fairs/{fair_id}/recruiters",
    tags=[ApiTag.RECRUITERS],
    dependencies=[Depends(require_admin)],
)

_MAX_BODY_BYTES = MAX_SPREADSHEET_BYTES + MULTIPART_OVERHEAD_BYTES


@admin_router.get("")
async def get_recruiter_roster(
    fair: FairDep, session: ReadSession, database: DatabaseDep
) -> RecruiterRoster:
    """List who is invited, bounced, joined or revoked, and the pending Skip The Line requests."""
    return RecruiterRoster(
        recruiters=await find_recruiters(session, fair.id),
        pending_requests=await find_pending_requests(session, fair.id),
        mail_outage=await find_outage_cause(database),
    )


@admin_router.post("/import", max_body_size=_MAX_BODY_BYTES)
async def import_recruiters(
    fair: FairDep,
    form: Annotated[RecruiterImportForm, File()],
    request: Request,
    session: WriteSession,
    settings: SettingsDep,
) -> RecruiterImportReport:
    """Invite each e-mail address to the exhibitor that its row names. Try `dryRun` first.

    An address that is already invited gets nothing more. The fields are `email` and `exhibitor`,
    and optionally `name`, `firstName`, `lastName`, `id`, `division`, `city`, `state` and `status`.
    """
    assignments = form.parse_assignments()
    recruiter_list = await run_while_connected(
        request,
        run_file_parser(
            parse_recruiter_list,
            await read_upload(form.file, MAX_SPREADSHEET_BYTES),
            form.parse_column_mapping(),
            form.sheet_name,
            form.encoding,
            form.accepted_statuses,
        ),
    )
    return await import_recruiter_list(
        session, settings, fair, recruiter_list, assignments, form.dry_run
    )


@admin_router.post("/import/layout", max_body_size=_MAX_BODY_BYTES)
async def read_recruiter_list_layout(
    fair: FairDep, form: Annotated[SpreadsheetUpload, File()], request: Request
) -> TableLayout:
    """Return a spreadsheet's sheets and columns, and the field that each is recognized as."""
    return await run_while_connected(request, form.read_layout(RECRUITER_TABLE_FORMAT))
