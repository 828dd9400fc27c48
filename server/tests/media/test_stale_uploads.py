"""An outdated page cannot replace an image that it has not seen."""

import pytest

from tests.support.files import build_image
from tests.support.organizer_calls import get_exhibitors_by_name, put_floor_plan

RED_IMAGE = build_image(color="red")
BLUE_IMAGE = build_image(color="blue")


@pytest.fixture
def logo_path(exhibitor):
    return f"/admin/exhibitors/{exhibitor.id}/logo"


@pytest.fixture
async def red_logo_url(admin_client, logo_path):
    return (await admin_client.put(logo_path, files={"file": RED_IMAGE})).json()["logoUrl"]


@pytest.fixture
async def red_plan(admin_client, fair):
    return (await put_floor_plan(admin_client, fair, RED_IMAGE)).json()


async def put_logo(admin_client, logo_path, content, **params):
    return await admin_client.put(logo_path, files={"file": content}, params=params)


@pytest.mark.parametrize("previous_url", ["", "/media/older.png"])
async def test_stale_upload_keeps_the_logo(
    admin_client, fair, exhibitor, logo_path, red_logo_url, previous_url
):
    response = await put_logo(admin_client, logo_path, BLUE_IMAGE, previousLogoUrl=previous_url)

    assert (response.status_code, response.json()["errorCode"]) == (409, "edit_conflict")
    exhibitors = await get_exhibitors_by_name(admin_client, fair)
    assert exhibitors[exhibitor.name]["logoUrl"] == red_logo_url


async def test_stale_logo_removal_conflicts(admin_client, logo_path, red_logo_url):
    response = await admin_client.delete(logo_path, params={"previousLogoUrl": "/media/older.png"})

    assert response.status_code == 409


async def test_logo_that_was_read_is_replaced(admin_client, logo_path, red_logo_url):
    response = await put_logo(admin_client, logo_path, BLUE_IMAGE, previousLogoUrl=red_logo_url)

    assert response.json()["logoUrl"] != red_logo_url


async def test_logo_is_replaced_without_previous_url(admin_client, logo_path, red_logo_url):
    response = await put_logo(admin_client, logo_path, BLUE_IMAGE)

    assert response.json()["logoUrl"] != red_logo_url


async def test_retried_logo_upload_succeeds(admin_client, logo_path, red_logo_url):
    response = await put_logo(admin_client, logo_path, RED_IMAGE, previousLogoUrl="")

    assert response.json()["logoUrl"] == red_logo_url


async def test_stale_upload_keeps_the_plan(admin_client, fair, red_plan):
    response = await put_floor_plan(admin_client, fair, BLUE_IMAGE, previousVersion=0)

    assert (response.status_code, response.json()["errorCode"]) == (409, "edit_conflict")
    layout = (await admin_client.get(f"/admin/fairs/{fair.id}/layout")).json()
    assert layout["plan"]["imageUrl"] == red_plan["imageUrl"]


async def test_plan_that_was_read_is_replaced(admin_client, fair, red_plan):
    version = red_plan["version"]

    response = await put_floor_plan(admin_client, fair, BLUE_IMAGE, previousVersion=version)

    assert response.json()["version"] == version + 1


async def test_retried_plan_upload_succeeds(admin_client, fair, red_plan):
    response = await put_floor_plan(admin_client, fair, RED_IMAGE, previousVersion=0)

    assert response.json()["version"] == red_plan["version"]
