"""Re-encodes uploaded images, so that only bounded pixel data is stored and served."""

import io
from dataclasses import dataclass

from PIL import Image, ImageOps

from fairplanner.core.errors import InvalidInputError

MAX_PIXEL_COUNT = 50_000_000

_JPEG_QUALITY = 88


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    extension: str
    size: tuple[int, int]
    source_size: tuple[int, int]
    """Width and height before downscaling."""


def reencode_image(
    content: bytes, max_side_px: int, accepted_types: str = "PNG or JPEG"
) -> EncodedImage:
    """Decode a PNG or JPEG file and encode it upright, without metadata, within `max_side_px`."""
    pixel_limit_error = InvalidInputError(
        "image_too_large", f"The image exceeds {MAX_PIXEL_COUNT // 10**6} megapixels."
    )
    try:
        with Image.open(io.BytesIO(content), formats=["PNG", "JPEG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise pixel_limit_error
            is_photograph = image.format != "PNG"
            pixels = _convert_to_rgb(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    # Pillow reports a damaged PNG chunk as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unreadable_file", f"The file is damaged or is not a {accepted_types} file."
        ) from error
    return encode_image(pixels, max_side_px, is_photograph=is_photograph)


def encode_image(image: Image.Image, max_side_px: int, *, is_photograph: bool) -> EncodedImage:
    source_size = image.size
    image.thumbnail((max_side_px, max_side_px), Image.Resampling.LANCZOS)
    image.info.clear()
    output = io.BytesIO()
    if is_photograph:
        image.save(output, "JPEG", quality=_JPEG_QUALITY, optimize=True)
    else:
        image.save(output, "PNG")
    return EncodedImage(
        output.getvalue(), "jpg" if is_photograph else "png", image.size, source_size
    )


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit gray levels to white instead of scaling them.
        image = image.point(lambda level: level / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")
