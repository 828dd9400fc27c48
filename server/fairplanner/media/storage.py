"""Content-addressed image files in the upload directory."""

import asyncio
import errno
import hashlib
import logging
from pathlib import Path, PurePosixPath
from uuid import uuid4

from fairplanner.core.errors import UnavailableError
from fairplanner.media.images import EncodedImage

logger = logging.getLogger(__name__)

MEDIA_URL_PREFIX = "/media"
FILE_NAME_PATTERN = r"^[0-9a-f]{64}\.(png|jpg)$"


async def store_image(upload_directory: Path, image: EncodedImage) -> str:
    """Write `image` and return its server-relative URL."""
    file_name = f"{hashlib.sha256(image.content).hexdigest()}.{image.extension}"
    try:
        await asyncio.to_thread(_write_atomically, upload_directory / file_name, image.content)
    except OSError as error:
        logger.error("Cannot write to UPLOAD_DIRECTORY: %s", error)
        is_full = error.errno in (errno.ENOSPC, errno.EDQUOT)
        raise UnavailableError(
            "storage_full" if is_full else "storage_unavailable",
            "The image was not saved, because the server's upload directory "
            f"{'is full' if is_full else 'cannot be written'}. Tell whoever runs the server.",
        ) from error
    return f"{MEDIA_URL_PREFIX}/{file_name}"


def _write_atomically(path: Path, content: bytes) -> None:
    """Clients cache a URL forever, so a partly written file must never be visible under it."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def get_image_path(upload_directory: Path, url: str) -> Path:
    return upload_directory / PurePosixPath(url).name
