from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Request, Response

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.content_deltas import FairDeltaReaderDep
from fairplanner.catalog.dependencies import FairDep
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.floor_plans import booth_service, layout_service, plan_service
from fairplanner.floor_plans.editor import find_booths, sort_booths
from fairplanner.floor_plans.forms import FloorPlanFile, FloorPlanUpload
from fairplanner.floor_plans.models import Booth, FloorPlan
from fairplanner.floor_plans.plan_file import MAX_PLAN_BYTES
from fairplanner.floor_plans.schemas import (
    BoothCreate,
    BoothPublic,
    BoothUpdate,
    FloorPlanPublic,
    FloorPlanReport,
    FloorPlanUpdate,
    Layout,
    LayoutUpdate,
    PlanPage,
    PositionReport,
)
from fairplanner.media.uploads import MULTIPART_OVERHEAD_BYTES, read_upload, run_while_connected
from fairplanner.spreadsheets.forms import SpreadsheetUpload
from fairplanner.spreadsheets.reader import MAX_SPREADSHEET_BYTES
from fairplanner.sync.deltas import Delta

router = APIRouter(tags=[ApiTag.APP])
admin_router = APIRouter(
    prefix="/admin", tags=[ApiTag.FLOOR_PLAN], dependencies=[Depends(require_admin)]
)


@router.get("/fairs/{fair_id}/floor-plan", response_model=Delta[FloorPlanPublic])
async def get_floor_plan(reader: FairDeltaReaderDep) -> Response:
    """Return the floor plan as a delta of at most one item."""
    return await reader.get_response(FloorPlan, FloorPlanPublic)


@router.get("/fairs/{fair_id}/booths", response_model=Delta[BoothPublic])
async def list_booths(reader: FairDeltaReaderDep) -> Response:
    """Return the booths that changed after `since`."""
    return await reader.get_response(Booth, BoothPublic)


@admin_router.put(
    "/fairs/{fair_id}/floor-plan", max_body_size=MAX_PLAN_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def upload_floor_plan(
    fair: FairDep,
    form: Annotated[FloorPlanUpload, File()],
    request: Request,
    session: WriteSession,
    settings: SettingsDep,
) -> FloorPlanReport:
    """Upload or replace the plan. In a PDF, each booth gets a pin where its label is printed."""
    content = await read_upload(form.file, MAX_PLAN_BYTES)
    return await run_while_connected(
        request,
        plan_service.replace_floor_plan(
            session,
            settings.upload_directory,
            fair.id,
            content,
            form.parse_page_numbers(),
            form.previous_version,
        ),
    )


@admin_router.post("/floor-plan-pages", max_body_size=MAX_PLAN_BYTES + MULTIPART_OVERHEAD_BYTES)
async def list_floor_plan_pages(
    form: Annotated[FloorPlanFile, File()], request: Request
) -> list[PlanPage]:
    """Show the pages of a PDF to choose from, and store nothing. A single page gives no items."""
    content = await read_upload(form.file, MAX_PLAN_BYTES)
    return await run_while_connected(request, plan_service.list_pages(content))


@admin_router.get("/fairs/{fair_id}/layout")
async def get_layout(fair: FairDep, session: ReadSession) -> Layout:
    """Return the plan and every booth with its pin and its exhibitors."""
    return await layout_service.read_layout(session, fair.id)


@admin_router.patch("/fairs/{fair_id}/layout")
async def save_layout(fair: FairDep, body: LayoutUpdate, session: WriteSession) -> Layout:
    """Move any number of pins and the entrance as one change. An unknown label adds a booth.

    Repeating the call is safe. It is a 409, and nothing is saved, if the plan was replaced or
    someone else moved one of these pins.
    """
    return await layout_service.save_layout(session, fair.id, body)


@admin_router.post(
    "/fairs/{fair_id}/booths/import", max_body_size=MAX_SPREADSHEET_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def import_booths(
    fair: FairDep,
    form: Annotated[SpreadsheetUpload, File()],
    request: Request,
    session: WriteSession,
) -> PositionReport:
    """Set pins from a spreadsheet with the columns `label`, `x` and `y`.

    Coordinates count from the top left corner, in fractions (0 to 1) or in pixels of the
    uploaded image. With `width` and `height`, or `right` and `bottom`, the pin is the center of
    that rectangle. A row labelled `Entrance` sets the entrance.
    """
    content = await read_upload(form.file, MAX_SPREADSHEET_BYTES)
    return await run_while_connected(
        request, booth_service.import_coordinates(session, fair.id, content, form)
    )


@admin_router.get(
    "/fairs/{fair_id}/floor-plan/preview",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
async def preview_floor_plan(
    fair: FairDep, session: ReadSession, settings: SettingsDep
) -> Response:
    """Show the plan with every pin drawn on it."""
    content = await plan_service.render_preview(session, settings.upload_directory, fair.id)
    return Response(content, media_type="image/png")


@admin_router.patch("/fairs/{fair_id}/floor-plan")
async def set_entrance(
    fair: FairDep, body: FloorPlanUpdate, session: WriteSession
) -> FloorPlanPublic:
    """Set where job seekers' walking order starts."""
    return await plan_service.set_entrance(session, fair.id, body.entrance_position)


@admin_router.get("/fairs/{fair_id}/booths")
async def list_all_booths(fair: FairDep, session: ReadSession) -> list[BoothPublic]:
    """List the booths with their ids and positions."""
    booths = sort_booths(await find_booths(session, fair.id))
    return [BoothPublic.model_validate(booth) for booth in booths]


@admin_router.post("/fairs/{fair_id}/booths", status_code=HTTPStatus.CREATED)
async def create_booth(fair: FairDep, body: BoothCreate, session: WriteSession) -> BoothPublic:
    """Add a booth that no exhibitor has yet."""
    return BoothPublic.model_validate(await booth_service.add_booth(session, fair.id, body))


@admin_router.patch("/booths/{booth_id}")
async def update_booth(booth_id: UUID, body: BoothUpdate, session: WriteSession) -> BoothPublic:
    """Move a booth's pin or change its label."""
    return BoothPublic.model_validate(await booth_service.edit_booth(session, booth_id, body))


@admin_router.delete("/booths/{booth_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_booth(booth_id: UUID, session: WriteSession) -> None:
    """Delete a booth. Its exhibitors then show "Booth to be announced"."""
    await booth_service.remove_booth(session, booth_id)
