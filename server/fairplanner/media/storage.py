"""Content-addressed image files in the upload directory."""

import hashlib
from pathlib import Path, PurePosixPath
from uuid import uuid4

import aiofiles
import aiofiles.os

from fairplanner.media.images import EncodedImage

MEDIA_URL_PREFIX = "/media"
FILE_NAME_PATTERN = r"^[0-9a-f]{64}\.(png|jpg)$"


async def store_image(upload_directory: Path, image: EncodedImage) -> str:
    """Write `image` and return its server-relative URL."""
    file_name = f"{hashlib.sha256(image.content).hexdigest()}.{image.extension}"
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    # Clients cache a URL forever, so a partly written file must never be visible under it.
    temporary_path = upload_directory / f"{uuid4()}.tmp"
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(image.content)
    await aiofiles.os.replace(temporary_path, upload_directory / file_name)
    return f"{MEDIA_URL_PREFIX}/{file_name}"


def get_image_path(upload_directory: Path, url: str) -> Path:
    return upload_directory / PurePosixPath(url).name
