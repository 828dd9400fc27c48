import asyncio
import mimetypes
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from fairplanner.api_docs.tags import ApiTag
from fairplanner.core.errors import NotFoundError
from fairplanner.core.settings import get_settings
from fairplanner.media.storage import FILE_NAME_PATTERN, MEDIA_URL_PREFIX
from fairplanner.sync.loading_cache import LoadingCache

router = APIRouter(prefix=MEDIA_URL_PREFIX, tags=[ApiTag.APP])


@router.get(
    "/{file_name}",
    response_class=Response,
    responses={200: {"content": {"image/png": {}, "image/jpeg": {}}}},
)
async def get_image(
    request: Request, file_name: Annotated[str, Path(pattern=FILE_NAME_PATTERN)]
) -> Response:
    """Return a hall image or a logo. The content of a URL never changes."""
    path = (await get_settings(request)).upload_directory / file_name
    cache: LoadingCache[bytes] = request.app.state.image_cache
    try:
        content = await cache.get_value(path, partial(asyncio.to_thread, path.read_bytes))
    except FileNotFoundError:
        raise NotFoundError("image_not_found", "This image does not exist.") from None
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(content, headers=headers, media_type=mimetypes.guess_type(file_name)[0])
