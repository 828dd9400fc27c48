from functools import partial

from fastapi import APIRouter, Response

from fairplanner.api_docs.tags import ApiTag
from fairplanner.catalog.content_deltas import FairDeltaReaderDep
from fairplanner.core.settings import SettingsDep
from fairplanner.logos.schemas import LogoPublic
from fairplanner.logos.service import load_logo_delta
from fairplanner.sync.deltas import Delta

router = APIRouter(tags=[ApiTag.APP])


@router.get("/fairs/{fair_id}/logos", response_model=Delta[LogoPublic])
async def list_logos(reader: FairDeltaReaderDep, settings: SettingsDep) -> Response:
    """Return thumbnails of the logos that changed after `since`.

    A withdrawn exhibitor keeps its logo, because notes about it stay reachable.
    """
    load_delta = partial(load_logo_delta, settings.upload_directory)
    return await reader.get_cached_response(LogoPublic, load_delta)
