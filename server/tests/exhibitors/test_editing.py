from uuid import uuid4

import pytest

from tests.support.api_calls import get_delta
from tests.support.files import build_image, open_image
from tests.support.organizer_calls import get_booths_by_label, get_exhibitors_by_name


async def patch_exhibitor(admin_client, exhibitor, **changes):
    return await admin_client.patch(f"/admin/exhibitors/{exhibitor.id}", json=changes)


async def put_logo(admin_client, exhibitor, content):
    return await admin_client.put(f"/admin/exhibitors/{exhibitor.id}/logo", files={"file": content})


@pytest.mark.parametrize(("query", "expected_names"), [("LDE", ["Alder"]), ("%", ["100% Prep"])])
async def test_search_matches_a_literal_part_of_the_name(
    admin_client, factory, fair, query, expected_names
):
    await factory.create_exhibitor(fair, name="Alder")
    await factory.create_exhibitor(fair, name="100% Prep")

    response = await admin_client.get(f"/admin/fairs/{fair.id}/exhibitors", params={"name": query})

    assert [exhibitor["name"] for exhibitor in response.json()] == expected_names


async def test_created_exhibitor_gets_its_booth(admin_client, fair):
    body = {"name": "Alder", "boothLabel": "104"}

    response = await admin_client.post(f"/admin/fairs/{fair.id}/exhibitors", json=body)

    booths = await get_booths_by_label(admin_client, fair)
    assert (response.status_code, response.json()["boothId"]) == (201, booths["104"]["id"])


async def test_moved_exhibitor_reaches_phones(admin_client, client, fair, exhibitor, seeker):
    path = f"/fairs/{fair.id}/exhibitors"
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await patch_exhibitor(admin_client, exhibitor, boothLabel="212")

    [item] = (await get_delta(client, seeker, path, cursor))["items"]
    assert item["boothId"] == (await get_booths_by_label(admin_client, fair))["212"]["id"]


async def test_edit_leaves_omitted_fields(admin_client, exhibitor):
    await patch_exhibitor(admin_client, exhibitor, boothLabel="104", subjects=["Math"])

    saved = (await patch_exhibitor(admin_client, exhibitor, openPositions=3)).json()

    assert (saved["name"], saved["boothLabel"], saved["subjects"]) == (
        exhibitor.name,
        "104",
        ["Math"],
    )


async def test_null_clears_the_booth(admin_client, exhibitor):
    await patch_exhibitor(admin_client, exhibitor, boothLabel="104")

    response = await patch_exhibitor(admin_client, exhibitor, boothLabel=None)

    assert response.json()["boothId"] is None


async def test_edited_subject_takes_the_spelling_of_the_fair(
    admin_client, factory, fair, exhibitor
):
    await factory.create_exhibitor(fair, name="Alder", subjects=["Math"])

    response = await patch_exhibitor(admin_client, exhibitor, subjects=["math", "MATH"])

    assert response.json()["subjects"] == ["Math"]


@pytest.mark.parametrize(
    "changes",
    [
        {"name": " "},
        {"name": "TBD"},
        {"startingSalary": "25/hr"},
        {"website": "javascript:alert(1)"},
        {"booth": "104"},
        {"gradeLevels": ["K"]},
    ],
)
async def test_invalid_edit_is_rejected(admin_client, exhibitor, changes):
    assert (await patch_exhibitor(admin_client, exhibitor, **changes)).status_code == 422


async def test_withdrawn_exhibitor_leaves_phones(admin_client, client, fair, exhibitor, seeker):
    path = f"/fairs/{fair.id}/exhibitors"
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    assert (await get_delta(client, seeker, path, cursor))["deletedIds"] == [str(exhibitor.id)]


async def test_withdrawn_exhibitor_cannot_be_edited(admin_client, exhibitor):
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    assert (await patch_exhibitor(admin_client, exhibitor, city="Bend")).status_code == 404


async def test_logo_is_served_within_512_pixels(admin_client, client, exhibitor):
    response = await put_logo(admin_client, exhibitor, build_image((1024, 256)))

    logo = await client.get(response.json()["logoUrl"])

    assert open_image(logo.content).size == (512, 128)


async def test_logo_past_the_size_limit_is_rejected(admin_client, exhibitor):
    response = await put_logo(admin_client, exhibitor, bytes(2 * 2**20 + 1))

    assert response.status_code == 413
    assert "2 MiB" in response.json()["detail"]


async def test_deleted_logo_is_cleared(admin_client, factory, fair):
    exhibitor = await factory.create_exhibitor(fair, logo_url="/media/a.png")

    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}/logo")

    assert (await get_exhibitors_by_name(admin_client, fair))[exhibitor.name]["logoUrl"] is None


async def test_moved_exhibitor_joins_an_existing_booth_in_any_spelling(
    admin_client, fair, exhibitor
):
    booth = await admin_client.post(f"/admin/fairs/{fair.id}/booths", json={"label": "A-1"})

    response = await patch_exhibitor(admin_client, exhibitor, boothLabel="a1")

    assert response.json()["boothId"] == booth.json()["id"]


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("boothLabel", "TBD", None),
        ("boothLabel", "", None),
        ("boothLabel", "Table #7", "7"),
        ("name", " Alder  Valley ", "Alder Valley"),
        ("city", "N/A", ""),
        ("state", "or.", "OR"),
        ("subjects", ["Math", "n/a"], ["Math"]),
        ("startingSalary", "$54k", 54_000),
        ("openPositions", "12", 12),
        ("website", "example.org", "https://example.org"),
        ("contactEmail", "none", None),
    ],
)
async def test_edit_is_cleaned_like_a_cell(admin_client, exhibitor, field, value, expected_value):
    response = await patch_exhibitor(admin_client, exhibitor, **{field: value})

    assert response.json()[field] == expected_value


async def test_unchanged_edit_sends_phones_nothing(admin_client, client, fair, exhibitor, seeker):
    path = f"/fairs/{fair.id}/exhibitors"
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await patch_exhibitor(admin_client, exhibitor, name=exhibitor.name)

    assert (await get_delta(client, seeker, path, cursor))["items"] == []


async def test_repeated_creation_adds_one_exhibitor(admin_client, fair):
    path = f"/admin/fairs/{fair.id}/exhibitors"
    body = {"id": str(uuid4()), "name": "Alder"}

    for _ in range(2):
        await admin_client.post(path, json=body)

    assert len((await admin_client.get(path)).json()) == 1


async def test_repeated_withdrawal_succeeds(admin_client, exhibitor):
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    assert (await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")).status_code == 204


async def test_withdrawn_exhibitor_is_listed_on_request(admin_client, fair, exhibitor):
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")

    response = await admin_client.get(f"/admin/fairs/{fair.id}/exhibitors?includeWithdrawn=true")

    assert [item["isWithdrawn"] for item in response.json()] == [True]


async def test_restored_exhibitor_returns_to_phones(admin_client, client, fair, exhibitor, seeker):
    path = f"/fairs/{fair.id}/exhibitors"
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await admin_client.post(f"/admin/exhibitors/{exhibitor.id}/restore")

    [item] = (await get_delta(client, seeker, path, cursor))["items"]
    assert item["id"] == str(exhibitor.id)
