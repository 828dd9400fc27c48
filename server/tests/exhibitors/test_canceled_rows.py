"""A listed exhibitor whose row is skipped in a later import, with default options."""

import pytest

from tests.support.organizer_calls import get_exhibitors_by_name, import_exhibitors

CANCELED_LINES = ["Name,Status", "Birch,Canceled"]


@pytest.fixture
def import_lines(admin_client, fair):
    return lambda *lines, **form: import_exhibitors(admin_client, fair, *lines, **form)


@pytest.fixture
def list_names(admin_client, fair):
    async def get_names():
        return list(await get_exhibitors_by_name(admin_client, fair))

    return get_names


@pytest.fixture
async def birch(admin_client, fair, import_lines):
    await import_lines("Name,City", "Birch,Bend")
    return (await get_exhibitors_by_name(admin_client, fair))["Birch"]


@pytest.fixture
async def restored_birch(admin_client, import_lines, birch):
    await import_lines(*CANCELED_LINES)
    await admin_client.post(f"/admin/exhibitors/{birch['id']}/restore")


@pytest.mark.parametrize(
    "lines",
    [
        CANCELED_LINES,
        ["Name,Status", "Birch,Will not attend"],
        ["Name,Withdrawn?", "Birch,x"],
        ["Name,Cancellation Date", "Birch,3/4/2031"],
        ["Name,Attending", "Birch,No"],
        ["Name,Booth", "Birch,CXL"],
        ["Name", "Birch (canceled 3/4)"],
        ["Name", "CANCELED - Birch"],
        ["Name,Booth", "Canceled,", "Birch,104"],
    ],
)
async def test_cancellation_removes_the_exhibitor(import_lines, list_names, birch, lines):
    await import_lines(*lines)

    assert await list_names() == []


@pytest.mark.parametrize(
    "lines",
    [
        ["Name,Status", "Birch,Pending"],
        ["Name,Status", "Birch,Gold"],
        ["Name,Status", "Birch,Cancellation requested"],
        ["Name,Status", "Birch,Canceled", "Birch,Pending"],
        ["Name,Approved", "Birch,no"],
        ["Name,Canceled", "Birch,maybe"],
        ["Name,Hotel", "Birch,Canceled"],
    ],
)
async def test_uncertain_status_keeps_the_exhibitor_with_a_warning(import_lines, birch, lines):
    report = await import_lines(*lines)

    assert report["removedCount"] == 0
    assert report["warnings"][-1].startswith('"Birch" is already listed and stays')


async def test_removal_is_reported_with_its_reason(import_lines, birch):
    report = await import_lines(*CANCELED_LINES, dryRun=True)

    assert (report["removedCount"], report["missingCount"]) == (1, 0)
    assert report["warnings"] == [
        '"Birch" leaves the app, and its upcoming interviews are canceled: Status is "Canceled".'
    ]


async def test_cancellation_in_another_city_keeps_the_exhibitor(import_lines, list_names, birch):
    await import_lines("Name,City,Status", "Birch,Salem,Canceled")

    assert await list_names() == ["Birch"]


async def test_cancellation_that_fits_two_exhibitors_removes_neither(import_lines):
    await import_lines("Name,City", "Birch,Bend", "Birch,Salem")

    assert (await import_lines(*CANCELED_LINES))["removedCount"] == 0


async def test_id_decides_which_of_two_exhibitors_canceled(import_lines, list_names):
    await import_lines("Id,Name", "1,Birch", "2,Birch")

    await import_lines("Id,Name,Status", "2,Birch,Canceled")

    assert await list_names() == ["Birch"]


async def test_cancellation_removes_only_its_division(import_lines, list_names):
    await import_lines("Name,Campus", "Metro,North", "Metro,South")

    await import_lines("Name,Campus,Status", "Metro,North,Approved", "Metro,South,Canceled")

    assert await list_names() == ["Metro \N{EN DASH} North"]


async def test_restored_exhibitor_survives_the_same_file(import_lines, list_names, restored_birch):
    await import_lines(*CANCELED_LINES)

    assert await list_names() == ["Birch"]


async def test_restored_exhibitor_can_cancel_again(import_lines, list_names, restored_birch):
    await import_lines("Name,Status", "Birch,Approved")

    await import_lines(*CANCELED_LINES)

    assert await list_names() == []
