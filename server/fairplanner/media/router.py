from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from fairplanner.api_docs.tags import ApiTag
from fairplanner.core.errors import NotFoundError
from fairplanner.core.settings import SettingsDep
from fairplanner.media.storage import FILE_NAME_PATTERN, MEDIA_URL_PREFIX

router = APIRouter(prefix=MEDIA_URL_PREFIX, tags=[ApiTag.APP])


@router.get(
    "/{file_name}",
    response_class=FileResponse,
    responses={200: {"content": {"image/png": {}, "image/jpeg": {}}}},
)
async def get_image(
    file_name: Annotated[str, Path(pattern=FILE_NAME_PATTERN)], settings: SettingsDep
) -> FileResponse:
    """Return a hall image or a logo. The content of a URL never changes."""
    path = settings.upload_directory / file_name
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError:
        raise NotFoundError("image_not_found", "This image does not exist.") from None
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return FileResponse(path, headers=headers, stat_result=stat_result)
