import pytest
from PIL import ExifTags, Image

from fairplanner.core.errors import InvalidInputError
from fairplanner.media.images import reencode_image
from fairplanner.media.storage import store_image
from tests.support.files import build_image, open_image

ROTATE_90_CLOCKWISE = 6


def reencode_and_open(content):
    return open_image(reencode_image(content, max_side_px=512).content)


def build_photograph():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Artist] = "Dana Ortiz"
    return build_image((400, 200), "JPEG", exif=exif)


def test_photograph_is_turned_upright():
    assert reencode_and_open(build_photograph()).size == (200, 400)


def test_metadata_is_removed():
    assert b"Dana Ortiz" not in reencode_image(build_photograph(), max_side_px=512).content


def test_transparency_is_kept():
    image = reencode_and_open(build_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert image.getpixel((0, 0))[3] == 0


def test_cmyk_is_converted_to_rgb():
    assert reencode_and_open(build_image(image_format="JPEG", mode="CMYK")).mode == "RGB"


def test_16_bit_gray_keeps_its_level():
    image = reencode_and_open(build_image(mode="I;16", color=128 * 256))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "content",
    [build_image()[:100], build_image(image_format="GIF"), b"<svg></svg>"],
    ids=["truncated", "gif", "svg"],
)
def test_damaged_or_unsupported_image_is_rejected(content):
    with pytest.raises(InvalidInputError, match="damaged or is not"):
        reencode_and_open(content)


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_image_past_the_pixel_limit_is_rejected(size):
    with pytest.raises(InvalidInputError, match="50 megapixels"):
        reencode_and_open(build_image(size, mode="1"))


async def test_stored_image_is_served_as_immutable(client, settings):
    image = reencode_image(build_image(), max_side_px=512)

    response = await client.get(await store_image(settings.upload_directory, image))

    assert response.content == image.content
    assert "immutable" in response.headers["Cache-Control"]


async def test_unknown_image_is_not_found(client):
    assert (await client.get(f"/media/{'0' * 64}.png")).status_code == 404


async def test_other_file_in_the_upload_directory_is_not_served(client, settings):
    (settings.upload_directory / "backup.sql").write_text("private")

    assert (await client.get("/media/backup.sql")).status_code == 422
