from base64 import b64decode

import pytest

from tests.support.api_calls import get_delta
from tests.support.files import build_image, open_image


@pytest.fixture
def logo_path(exhibitor):
    return f"/admin/exhibitors/{exhibitor.id}/logo"


@pytest.fixture
async def logo_url(admin_client, logo_path):
    content = build_image((800, 400), mode="RGBA", color=(20, 90, 160, 0))
    return (await admin_client.put(logo_path, files={"file": content})).json()["logoUrl"]


@pytest.fixture
def get_logos(client, seeker, fair):
    return lambda since=None: get_delta(client, seeker, f"/fairs/{fair.id}/logos", since)


def open_thumbnail(logo):
    return open_image(b64decode(logo["dataUri"].removeprefix("data:image/webp;base64,")))


async def test_thumbnail_is_small_and_keeps_transparency(get_logos, logo_url):
    [logo] = (await get_logos())["items"]

    thumbnail = open_thumbnail(logo)

    assert (thumbnail.size, thumbnail.getchannel("A").getextrema()) == ((128, 64), (0, 0))


async def test_delta_omits_a_logo_whose_exhibitor_was_only_edited(
    admin_client, get_logos, exhibitor, logo_url
):
    cursor = (await get_logos())["cursor"]

    await admin_client.patch(f"/admin/exhibitors/{exhibitor.id}", json={"city": "Waco"})

    assert (await get_logos(cursor))["items"] == []


async def test_delta_has_a_replaced_logo(admin_client, get_logos, logo_path, logo_url):
    cursor = (await get_logos())["cursor"]

    await admin_client.put(logo_path, files={"file": build_image((300, 300))})

    [logo] = (await get_logos(cursor))["items"]
    assert open_thumbnail(logo).size == (128, 128)


async def test_removed_logo_is_a_tombstone(admin_client, get_logos, exhibitor, logo_path, logo_url):
    cursor = (await get_logos())["cursor"]

    await admin_client.delete(logo_path)

    assert (await get_logos(cursor))["deletedIds"] == [str(exhibitor.id)]


async def test_missing_file_does_not_hide_the_other_logos(
    factory, get_logos, fair, exhibitor, logo_url
):
    await factory.create_exhibitor(fair, logo_url=f"/media/{'0' * 64}.png")

    assert [logo["id"] for logo in (await get_logos())["items"]] == [str(exhibitor.id)]
