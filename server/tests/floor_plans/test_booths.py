import pytest

from tests.support.api_calls import get_delta
from tests.support.files import build_image
from tests.support.organizer_calls import (
    get_booth_position,
    get_booths_by_label,
    import_exhibitors,
    post_booth_file,
    put_floor_plan,
)


@pytest.fixture
async def floor_plan(admin_client, fair):
    """An image that is stored smaller than it was uploaded."""
    return (await put_floor_plan(admin_client, fair, build_image((8000, 200)))).json()


@pytest.fixture
async def booth(admin_client, fair):
    body = {"label": "104", "x": 0.2, "y": 0.3}
    return (await admin_client.post(f"/admin/fairs/{fair.id}/booths", json=body)).json()


@pytest.mark.parametrize("line", ["104;0.25;0.5", "104;0,25;0,5", "104;25%;50%", "104;2000;100"])
async def test_coordinates_are_read_in_any_unit(admin_client, fair, floor_plan, line):
    await post_booth_file(admin_client, fair, "Booth;X;Y", line)

    assert await get_booth_position(admin_client, fair, "104") == (0.25, 0.5)


@pytest.mark.parametrize(
    ("line", "expected_start"),
    [
        ("105,1.2,0.5", 'Row 4, column "x", value "1.2"'),
        ("105,-0.1,0.5", 'Row 4, column "x", value "-0.1"'),
        ("105,0.5,", 'Row 4, column "y", value ""'),
        ("103,0.9,0.9", 'Row 4, column "label", value "103"'),
    ],
)
async def test_invalid_row_prevents_the_whole_import(admin_client, fair, line, expected_start):
    response = await post_booth_file(
        admin_client, fair, "label,x,y", "103,0.1,0.1", "104,0.2,0.2", line
    )

    assert response.json()["detail"].startswith(expected_start)
    assert await get_booths_by_label(admin_client, fair) == {}


async def test_pixel_outside_the_image_is_rejected(admin_client, fair, floor_plan):
    response = await post_booth_file(admin_client, fair, "label,x,y", "104,500,201")

    assert "ends at 200 pixels" in response.json()["detail"]


async def test_pixels_need_the_plan_first(admin_client, fair):
    response = await post_booth_file(admin_client, fair, "label,x,y", "104,500,100")

    assert "Upload the floor plan before" in response.json()["detail"]


async def test_pixels_that_could_be_percentages_get_a_warning(admin_client, fair, floor_plan):
    response = await post_booth_file(admin_client, fair, "label,x,y", "104,25,50")

    assert "percentages" in response.json()["warnings"][0]


async def test_report_lists_labels_in_natural_order(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,B1")

    response = await post_booth_file(admin_client, fair, "label,x,y", "A10,0,0", "A2,0.2,0.2")

    assert response.json()["positionedLabels"] == ["A2", "A10"]
    assert response.json()["unpositionedLabels"] == ["B1"]


async def test_labels_that_differ_in_a_hyphen_between_digits_are_two_booths(admin_client, fair):
    await post_booth_file(admin_client, fair, "label,x,y", "1-12,0.1,0.1", "11-2,0.2,0.2")

    assert len(await get_booths_by_label(admin_client, fair)) == 2


async def test_entrance_row_sets_the_entrance(admin_client, client, fair, floor_plan, seeker):
    await post_booth_file(admin_client, fair, "label,x,y", "Entrance,0.5,0.9")

    [plan] = (await get_delta(client, seeker, f"/fairs/{fair.id}/floor-plan"))["items"]

    assert plan["entrancePosition"] == {"x": 0.5, "y": 0.9}


async def test_booth_created_before_the_plan_joins_it(admin_client, fair, booth, floor_plan):
    booths = await get_booths_by_label(admin_client, fair)

    assert booths["104"] == booth | {"floorPlanId": floor_plan["id"]}


async def test_moved_booth_reaches_phones(admin_client, client, fair, booth, seeker):
    path = f"/fairs/{fair.id}/booths"
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await admin_client.patch(f"/admin/booths/{booth['id']}", json={"x": 0.6, "y": 0.7})

    delta = await get_delta(client, seeker, path, cursor)
    assert delta["items"] == [booth | {"x": 0.6, "y": 0.7}]


async def test_renamed_booth_keeps_its_position(admin_client, booth):
    response = await admin_client.patch(f"/admin/booths/{booth['id']}", json={"label": "A1"})

    assert response.json() == booth | {"label": "A1"}


@pytest.mark.parametrize("changes", [{"x": 0.5}, {"y": None}, {"x": 0.5, "y": None}])
async def test_single_coordinate_is_rejected(admin_client, booth, changes):
    response = await admin_client.patch(f"/admin/booths/{booth['id']}", json=changes)

    assert response.status_code == 422


async def test_label_in_use_is_rejected(admin_client, fair, booth):
    response = await admin_client.post(f"/admin/fairs/{fair.id}/booths", json={"label": "#104"})

    assert response.status_code == 409


async def test_deleted_booth_leaves_its_exhibitor_without_one(
    admin_client, client, fair, booth, seeker
):
    path = f"/fairs/{fair.id}/exhibitors"
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104")
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await admin_client.delete(f"/admin/booths/{booth['id']}")

    [exhibitor] = (await get_delta(client, seeker, path, cursor))["items"]
    assert exhibitor["boothId"] is None


async def test_label_of_a_deleted_booth_can_be_used_again(admin_client, fair, booth):
    await admin_client.delete(f"/admin/booths/{booth['id']}")

    response = await admin_client.post(f"/admin/fairs/{fair.id}/booths", json={"label": "104"})

    assert response.status_code == 201


async def test_booth_cannot_be_renamed_to_a_label_in_use(admin_client, fair, booth):
    await admin_client.post(f"/admin/fairs/{fair.id}/booths", json={"label": "A-1"})

    response = await admin_client.patch(f"/admin/booths/{booth['id']}", json={"label": "a1"})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("header", "line"),
    [
        ("Booth,X,Y,Width,Height", "A1,1600,60,800,80"),
        ("Booth,X,Y,Width,Height", "A1,0.2,0.25,0.1,0.5"),
        ("Booth,Left,Top,Right,Bottom", "A1,1600,60,2400,140"),
        ("Booth,Center X,Center Y,Width,Height", "A1,2000,100,800,80"),
        ("Booth,X,Y,Width,Height", "A1,0.25,0.5,10,8"),
        ("Booth,X,Y,Width,Height", "A1,2000,100,10 ft,8 ft"),
    ],
)
async def test_rectangle_is_pinned_at_its_center(admin_client, fair, floor_plan, header, line):
    await post_booth_file(admin_client, fair, header, line)

    assert await get_booth_position(admin_client, fair, "A1") == pytest.approx((0.25, 0.5))


async def test_width_without_a_height_is_rejected(admin_client, fair, floor_plan):
    response = await post_booth_file(admin_client, fair, "Booth,X,Y,Width", "A1,1600,60,800")

    assert "Give both width and height" in response.json()["detail"]
