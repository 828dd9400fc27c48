import asyncio

import pytest

from fairplanner.assessments.models import Assessment
from tests.support.api_calls import get_delta, put_note
from tests.support.factories import BASE_TIMESTAMP
from tests.support.files import build_csv
from tests.support.organizer_calls import (
    get_booths_by_label,
    get_exhibitors_by_name,
    import_exhibitors,
    post_exhibitor_file,
)


@pytest.fixture
def get_id(admin_client, fair):
    async def get_exhibitor_id(name):
        return (await get_exhibitors_by_name(admin_client, fair))[name]["id"]

    return get_exhibitor_id


async def test_unchanged_file_leaves_the_cursor_unchanged(admin_client, client, fair, seeker):
    lines = ["Name,Type,Booth,Grades,Subjects", "Alder,district,104,K-12,math", "Birch,,,,Math"]
    path = f"/fairs/{fair.id}/exhibitors"
    await import_exhibitors(admin_client, fair, *lines)
    cursor = (await get_delta(client, seeker, path))["cursor"]

    report = await import_exhibitors(admin_client, fair, *lines)

    assert report["unchangedCount"] == 2
    assert (await get_delta(client, seeker, path))["cursor"] == cursor


async def test_phones_download_only_the_changed_exhibitor(admin_client, client, fair, seeker):
    path = f"/fairs/{fair.id}/exhibitors"
    await import_exhibitors(admin_client, fair, "Name,Openings", "Alder,4", "Birch,6")
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await import_exhibitors(admin_client, fair, "Name,Openings", "Alder,4", "Birch,7")

    delta = await get_delta(client, seeker, path, cursor)
    assert [item["name"] for item in delta["items"]] == ["Birch"]


@pytest.mark.parametrize(
    ("first_lines", "second_lines"),
    [
        pytest.param(["Id,Name", "1,Aldr"], ["Id,Name", "1,Alder"], id="id"),
        pytest.param(["Id,Name", "1,The Alder Inc."], ["Id,Name", "1,Alder"], id="id, fillers"),
        pytest.param(["Id,Name", "1,Alder Schools"], ["Id,Name", "1,Alder"], id="id, shortened"),
        pytest.param(
            ["Id,Name,City", "1,Alder,Slem"], ["Id,Name,City", "1,Alder,Salem"], id="city"
        ),
        pytest.param(["Name,City", "ALDER,salem"], ["Name,City", "Alder,Salem"], id="name, city"),
        pytest.param(["Name", "Alder"], ["Name,City", "Alder,Salem"], id="city added"),
        pytest.param(["Name,City", "Alder,Salem"], ["Name,Booth", "Alder,1"], id="city omitted"),
        pytest.param(["Id,Name", "1,Alder"], ["Id,Name", "901,Alder"], id="id replaced"),
    ],
)
async def test_exhibitor_keeps_its_id(admin_client, fair, get_id, first_lines, second_lines):
    await import_exhibitors(admin_client, fair, *first_lines)
    [original] = (await get_exhibitors_by_name(admin_client, fair)).values()

    report = await import_exhibitors(admin_client, fair, *second_lines)

    assert report["createdCount"] == 0
    assert await get_id("Alder") == original["id"]


async def test_id_column_added_later_is_remembered(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name", "Aldr")
    await import_exhibitors(admin_client, fair, "Id,Name", "1,Aldr")

    report = await import_exhibitors(admin_client, fair, "Id,Name", "1,Alder")

    assert (report["createdCount"], report["updatedCount"]) == (0, 1)


async def test_renumbered_ids_are_rejected(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Id,Name", "1,Alder", "2,Birch")

    response = await post_exhibitor_file(admin_client, fair, build_csv("Id,Name", "1,Birch"))

    assert 'This id belongs to "Alder"' in response.json()["detail"]


async def test_name_that_fits_two_exhibitors_is_rejected(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,City", "Alder,Salem", "Alder,Bend")

    response = await post_exhibitor_file(admin_client, fair, build_csv("Name,Booth", "Alder,1"))

    assert "Several exhibitors have this name" in response.json()["detail"]


async def test_same_name_at_another_fair_is_not_matched(admin_client, factory, fair):
    await factory.create_exhibitor(await factory.create_fair(), name="Alder")

    report = await import_exhibitors(admin_client, fair, "Name", "Alder", removeMissing=True)

    assert (report["createdCount"], report["removedCount"]) == (1, 0)


async def test_absent_column_leaves_its_field(admin_client, factory, fair):
    await factory.create_exhibitor(fair, name="Alder", subjects=["Math"], logo_url="/media/a.png")

    await import_exhibitors(admin_client, fair, "Name,Openings", "Alder,4")

    exhibitor = (await get_exhibitors_by_name(admin_client, fair))["Alder"]
    assert (exhibitor["subjects"], exhibitor["logoUrl"]) == (["Math"], "/media/a.png")


async def test_empty_cell_clears_its_field(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth,Subjects", "Alder,104,Math")

    await import_exhibitors(admin_client, fair, "Name,Booth,Subjects", "Alder,,")

    exhibitor = (await get_exhibitors_by_name(admin_client, fair))["Alder"]
    assert (exhibitor["boothId"], exhibitor["subjects"]) == (None, [])


async def test_corrected_booth_label_leaves_no_empty_booth(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,1O4")

    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104")

    assert list(await get_booths_by_label(admin_client, fair)) == ["104"]


async def test_missing_exhibitor_stays_and_is_reported(admin_client, fair, exhibitor):
    report = await import_exhibitors(admin_client, fair, "Name", "Alder")

    assert exhibitor.name in await get_exhibitors_by_name(admin_client, fair)
    assert exhibitor.name in report["warnings"][0]


async def test_remove_missing_sends_a_tombstone(admin_client, client, fair, exhibitor, seeker):
    path = f"/fairs/{fair.id}/exhibitors"
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await import_exhibitors(admin_client, fair, "Name", "Alder", removeMissing=True)

    assert (await get_delta(client, seeker, path, cursor))["deletedIds"] == [str(exhibitor.id)]


async def assert_exhibitor_is_protected(admin_client, fair, exhibitor):
    report = await import_exhibitors(admin_client, fair, "Name", "Alder", removeMissing=True)

    assert exhibitor.name in await get_exhibitors_by_name(admin_client, fair)
    assert exhibitor.name in report["warnings"][0]


async def test_remove_missing_keeps_an_exhibitor_with_a_note(
    admin_client, client, fair, exhibitor, seeker
):
    await put_note(client, seeker, exhibitor, "Ask about mentoring")

    await assert_exhibitor_is_protected(admin_client, fair, exhibitor)


async def test_remove_missing_keeps_an_exhibitor_with_a_member(
    admin_client, fair, exhibitor, recruiter
):
    await assert_exhibitor_is_protected(admin_client, fair, exhibitor)


async def test_remove_missing_keeps_an_exhibitor_with_an_assessment(
    admin_client, factory, fair, exhibitor
):
    await factory.save(
        Assessment(
            recruiter_id=None,
            exhibitor_id=exhibitor.id,
            fair_id=fair.id,
            walk_up_name="Sam",
            overall=4,
            created_at=BASE_TIMESTAMP,
            updated_at=BASE_TIMESTAMP,
        )
    )

    await assert_exhibitor_is_protected(admin_client, fair, exhibitor)


async def test_removed_exhibitor_returns_with_its_id(admin_client, fair, exhibitor, get_id):
    await import_exhibitors(admin_client, fair, "Name", "Alder", removeMissing=True)

    await import_exhibitors(admin_client, fair, "Name", exhibitor.name)

    assert await get_id(exhibitor.name) == str(exhibitor.id)


async def test_simultaneous_imports_create_each_exhibitor_once(admin_client, fair):
    imports = [import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104") for _ in range(2)]

    reports = await asyncio.gather(*imports)

    assert sorted(report["createdCount"] for report in reports) == [0, 1]


async def test_remove_missing_removes_a_pending_exhibitor_with_a_member(
    admin_client, fair, exhibitor, recruiter
):
    lines = ["Name,Status", f"{exhibitor.name},Pending", "Alder,Approved"]

    await import_exhibitors(admin_client, fair, *lines, removeMissing=True)

    assert list(await get_exhibitors_by_name(admin_client, fair)) == ["Alder"]


async def test_invalid_cell_leaves_the_stored_value(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104")

    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,#REF!")

    assert (await get_exhibitors_by_name(admin_client, fair))["Alder"]["boothLabel"] == "104"
