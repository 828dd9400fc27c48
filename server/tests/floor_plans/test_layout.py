import pytest

from tests.support.api_calls import get_delta
from tests.support.files import build_image
from tests.support.organizer_calls import get_booth_position, import_exhibitors, put_floor_plan

LEFT = {"x": 0.1, "y": 0.5}
RIGHT = {"x": 0.9, "y": 0.5}


@pytest.fixture(autouse=True)
async def hall(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,101", "Birch,102")
    await put_floor_plan(admin_client, fair, build_image())


def build_move(label, position, previous_position=None):
    return {"label": label, "position": position, "previousPosition": previous_position}


async def save_layout(admin_client, fair, *moves, **fields):
    body = {"planVersion": 1, "booths": moves} | fields
    return await admin_client.patch(f"/admin/fairs/{fair.id}/layout", json=body)


async def test_layout_lists_each_booth_with_its_exhibitors(admin_client, fair):
    response = await admin_client.get(f"/admin/fairs/{fair.id}/layout")

    assert response.json()["booths"] == [
        {"label": "101", "position": None, "exhibitorNames": ["Alder"]},
        {"label": "102", "position": None, "exhibitorNames": ["Birch"]},
    ]


async def test_pins_reach_phones_in_one_delta(admin_client, client, fair, seeker):
    path = f"/fairs/{fair.id}/booths"
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await save_layout(admin_client, fair, build_move("101", LEFT), build_move("102", RIGHT))

    booths = (await get_delta(client, seeker, path, cursor))["items"]
    assert {booth["label"]: booth["x"] for booth in booths} == {"101": 0.1, "102": 0.9}


async def test_entrance_is_saved_with_the_pins(admin_client, fair):
    entrance = {"position": RIGHT, "previousPosition": None}

    response = await save_layout(admin_client, fair, build_move("101", LEFT), entrance=entrance)

    assert response.json()["plan"]["entrancePosition"] == RIGHT


async def test_unknown_label_adds_a_booth(admin_client, fair):
    await save_layout(admin_client, fair, build_move("103", LEFT))

    assert await get_booth_position(admin_client, fair, "103") == (0.1, 0.5)


async def test_retry_after_a_lost_response_gives_the_same_layout(admin_client, fair):
    first = await save_layout(admin_client, fair, build_move("101", LEFT))

    second = await save_layout(admin_client, fair, build_move("101", LEFT))

    assert second.json() == first.json()


async def test_stale_tab_keeps_the_pins_that_it_did_not_move(admin_client, fair):
    await save_layout(admin_client, fair, build_move("101", LEFT))

    response = await save_layout(admin_client, fair, build_move("102", RIGHT))

    assert [booth["position"] for booth in response.json()["booths"]] == [LEFT, RIGHT]


async def test_stale_move_of_one_pin_saves_nothing(admin_client, fair):
    await save_layout(admin_client, fair, build_move("101", LEFT))

    response = await save_layout(
        admin_client, fair, build_move("102", RIGHT), build_move("101", RIGHT)
    )

    assert response.json()["detail"] == "Moved in the meantime: 101."
    assert await get_booth_position(admin_client, fair, "102") == (None, None)


async def test_moves_on_a_replaced_plan_are_refused(admin_client, fair):
    await put_floor_plan(admin_client, fair, build_image(color="gray"))

    response = await save_layout(admin_client, fair, build_move("101", LEFT))

    assert response.json()["errorCode"] == "floor_plan_replaced"
