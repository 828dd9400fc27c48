import pytest

from tests.support.organizer_calls import get_exhibitors_by_name, import_exhibitors

LINES = ["Name,Booth,Subjects,Website", "Alder,104,Math,", "Birch,212,Art,"]


@pytest.fixture
async def alder_path(admin_client, fair):
    await import_exhibitors(admin_client, fair, *LINES)
    exhibitors = await get_exhibitors_by_name(admin_client, fair)
    return f"/admin/exhibitors/{exhibitors['Alder']['id']}"


@pytest.fixture
def get_booth_labels(admin_client, fair):
    async def get_labels_by_name():
        exhibitors = await get_exhibitors_by_name(admin_client, fair)
        return {name: exhibitor["boothLabel"] for name, exhibitor in exhibitors.items()}

    return get_labels_by_name


@pytest.mark.parametrize(
    "changes",
    [
        {"boothLabel": "305"},
        {"boothLabel": None},
        {"name": "Zenith"},
        {"subjects": []},
        {"website": "https://example.org"},
    ],
)
async def test_edit_survives_an_unchanged_file(admin_client, fair, alder_path, changes):
    await admin_client.patch(alder_path, json=changes)

    report = await import_exhibitors(admin_client, fair, *LINES, removeMissing=True)

    assert report["changes"] == []
    assert [edit["field"] for edit in report["keptEdits"]] == list(changes)


async def test_edit_survives_a_change_in_another_cell(
    admin_client, fair, alder_path, get_booth_labels
):
    await admin_client.patch(alder_path, json={"boothLabel": "305"})

    await import_exhibitors(admin_client, fair, "Name,Booth,Subjects", "Alder,104,Music")

    assert (await get_booth_labels())["Alder"] == "305"


async def test_changed_cell_replaces_an_edit(admin_client, fair, alder_path, get_booth_labels):
    await admin_client.patch(alder_path, json={"boothLabel": "305"})

    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,105")

    assert (await get_booth_labels())["Alder"] == "105"


async def test_no_show_survives_an_import(admin_client, fair, alder_path, get_booth_labels):
    await admin_client.delete(alder_path)

    report = await import_exhibitors(admin_client, fair, *LINES)

    assert list(await get_booth_labels()) == ["Birch"]
    assert "no-show" in report["skippedRows"][0]["reason"]


async def test_move_to_an_occupied_booth_can_be_refused(admin_client, alder_path):
    response = await admin_client.patch(
        f"{alder_path}?ifOccupied=refuse", json={"boothLabel": "Table 212"}
    )

    assert (response.status_code, response.json()["detail"]) == (
        409,
        "Booth 212 is taken by Birch.",
    )


async def test_no_show_does_not_occupy_its_booth(admin_client, fair, alder_path):
    await admin_client.delete(alder_path)

    response = await admin_client.post(
        f"/admin/fairs/{fair.id}/exhibitors?ifOccupied=refuse",
        json={"name": "Cedar", "boothLabel": "104"},
    )

    assert response.status_code == 201


@pytest.mark.parametrize("request_count", [1, 2])
async def test_swap_exchanges_the_booths_once(
    admin_client, alder_path, get_booth_labels, request_count
):
    for _ in range(request_count):
        await admin_client.patch(f"{alder_path}?ifOccupied=swap", json={"boothLabel": "212"})

    assert await get_booth_labels() == {"Alder": "212", "Birch": "104"}


async def test_swap_from_an_outdated_page_changes_nothing(
    admin_client, alder_path, get_booth_labels
):
    await admin_client.patch(alder_path, json={"boothLabel": "305"})

    response = await admin_client.patch(
        f"{alder_path}?ifOccupied=swap",
        json={"boothLabel": "212", "previousValues": {"boothLabel": "104"}},
    )

    assert response.json()["errorCode"] == "edit_conflict"
    assert await get_booth_labels() == {"Alder": "305", "Birch": "212"}
