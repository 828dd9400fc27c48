import io
import logging
from base64 import b64encode
from functools import lru_cache
from pathlib import Path

from PIL import Image

logger = logging.getLogger(__name__)

THUMBNAIL_SIDE_PX = 128
WEBP_QUALITY = 80
MAX_CACHED_THUMBNAIL_COUNT = 4096


# A stored file is named after its content, so an entry cannot become stale.
@lru_cache(MAX_CACHED_THUMBNAIL_COUNT)
def _encode_thumbnail(image_path: Path) -> str:
    output = io.BytesIO()
    with Image.open(image_path) as image:
        image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX), Image.Resampling.LANCZOS)
        image.save(output, "WEBP", quality=WEBP_QUALITY)
    return f"data:image/webp;base64,{b64encode(output.getvalue()).decode()}"


def build_thumbnail_uri(image_path: Path) -> str | None:
    """Return a data URI of the stored image at `image_path`, or None if it cannot be read."""
    try:
        return _encode_thumbnail(image_path)
    except OSError as error:
        logger.warning("No thumbnail for %s: %s", image_path.name, error)
        return None
