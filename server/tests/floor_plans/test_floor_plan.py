import asyncio

import pytest

from tests.support.api_calls import get_delta
from tests.support.files import build_image, build_pdf, build_pdf_document, open_image
from tests.support.organizer_calls import (
    get_booth_position,
    get_booths_by_label,
    import_exhibitors,
    post_booth_file,
    put_floor_plan,
)


def approximate_position(x, y):
    return pytest.approx((x, y), abs=0.005)


@pytest.fixture
async def exhibitor_at_104(admin_client, fair):
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104")


async def test_fair_without_a_plan_has_an_empty_delta(client, fair, seeker):
    assert (await get_delta(client, seeker, f"/fairs/{fair.id}/floor-plan"))["items"] == []


async def test_plan_is_served_within_4096_pixels(admin_client, client, fair, seeker):
    await put_floor_plan(admin_client, fair, build_image((8192, 200)))

    [plan] = (await get_delta(client, seeker, f"/fairs/{fair.id}/floor-plan"))["items"]

    image = open_image((await client.get(plan["imageUrl"])).content)
    assert image.size == (plan["widthPx"], plan["heightPx"]) == (4096, 100)


async def test_pdf_positions_booths_imported_before_it(admin_client, fair, exhibitor_at_104):
    await put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3)))

    assert await get_booth_position(admin_client, fair, "104") == approximate_position(0.2, 0.3)


async def test_pdf_positions_booths_imported_after_it(admin_client, fair):
    await put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3)))

    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,104")

    assert await get_booth_position(admin_client, fair, "104") == approximate_position(0.2, 0.3)


@pytest.mark.parametrize(
    ("texts", "expected_cause"),
    [
        ([("105", 0.2, 0.3)], "not printed"),
        ([("104", 0.2, 0.3), ("104", 0.7, 0.3)], "printed more than once"),
        ([], "no text"),
    ],
)
async def test_booth_without_one_printed_label_is_reported(
    admin_client, fair, exhibitor_at_104, texts, expected_cause
):
    report = (await put_floor_plan(admin_client, fair, build_pdf(*texts))).json()

    assert report["unpositionedLabels"] == ["104"]
    assert expected_cause in report["warnings"][0]


async def test_exhibitor_import_reports_a_booth_that_the_plan_lacks(admin_client, fair):
    await put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3)))

    report = await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,999")

    assert "not printed on the plan: 999" in report["warnings"][0]


async def test_printed_entrance_sets_the_entrance(admin_client, fair):
    response = await put_floor_plan(admin_client, fair, build_pdf(("ENTRANCE", 0.5, 0.9)))

    assert response.json()["entrancePosition"] == pytest.approx({"x": 0.5, "y": 0.9}, abs=0.005)


async def test_page_number_selects_the_page(admin_client, fair, exhibitor_at_104):
    document = build_pdf_document(("Cover", 0.5, 0.5))
    document.add_page()
    document.text(100, 100, "104")

    response = await put_floor_plan(admin_client, fair, bytes(document.output()), pageNumber=2)

    assert response.json()["positionedLabels"] == ["104"]


async def test_replaced_plan_reaches_phones(admin_client, client, fair, seeker):
    path = f"/fairs/{fair.id}/floor-plan"
    await put_floor_plan(admin_client, fair, build_image(color="white"))
    first = await get_delta(client, seeker, path)

    await put_floor_plan(admin_client, fair, build_image(color="gray"))

    [plan] = (await get_delta(client, seeker, path, first["cursor"]))["items"]
    assert plan["version"] == 2
    assert plan["imageUrl"] != first["items"][0]["imageUrl"]


async def test_replaced_pdf_drops_a_pin_whose_label_is_gone(admin_client, fair, exhibitor_at_104):
    await put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3)))

    response = await put_floor_plan(admin_client, fair, build_pdf(("105", 0.2, 0.3)))

    assert response.json()["unpositionedLabels"] == ["104"]


async def test_replaced_plan_keeps_and_reports_a_pin_set_by_hand(admin_client, fair):
    await put_floor_plan(admin_client, fair, build_image())
    await post_booth_file(admin_client, fair, "label,x,y", "104,0.6,0.7")

    response = await put_floor_plan(admin_client, fair, build_pdf(("105", 0.2, 0.3)))

    assert await get_booth_position(admin_client, fair, "104") == (0.6, 0.7)
    assert "check them in the preview: 104" in response.json()["warnings"][0]


async def test_same_pdf_again_keeps_a_corrected_pin(admin_client, fair):
    content = build_pdf(("104", 0.2, 0.3))
    await put_floor_plan(admin_client, fair, content)
    await post_booth_file(admin_client, fair, "label,x,y", "104,0.6,0.7")

    await put_floor_plan(admin_client, fair, content)

    assert await get_booth_position(admin_client, fair, "104") == (0.6, 0.7)


async def test_simultaneous_pdf_uploads_succeed(admin_client, factory):
    fairs = [await factory.create_fair() for _ in range(2)]

    responses = await asyncio.gather(
        *(put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3))) for fair in fairs)
    )

    assert [response.status_code for response in responses] == [200, 200]


async def test_plan_past_the_size_limit_is_rejected(admin_client, fair):
    response = await put_floor_plan(admin_client, fair, bytes(25 * 2**20 + 1))

    assert response.status_code == 413
    assert "25 MiB" in response.json()["detail"]


async def test_entrance_reaches_phones(admin_client, client, fair, seeker):
    path = f"/fairs/{fair.id}/floor-plan"
    await put_floor_plan(admin_client, fair, build_image())
    cursor = (await get_delta(client, seeker, path))["cursor"]

    await admin_client.patch(f"/admin{path}", json={"entrancePosition": {"x": 0, "y": 1}})

    [plan] = (await get_delta(client, seeker, path, cursor))["items"]
    assert plan["entrancePosition"] == {"x": 0, "y": 1}


async def test_preview_draws_a_pin_at_the_booth(admin_client, fair):
    await put_floor_plan(admin_client, fair, build_image(color="white"))
    await post_booth_file(admin_client, fair, "label,x,y", "104,0.25,0.5")

    response = await admin_client.get(f"/admin/fairs/{fair.id}/floor-plan/preview")

    image = open_image(response.content)
    assert image.getpixel((image.width // 4, image.height // 2)) != (255, 255, 255)
    assert image.getpixel((image.width // 2, image.height // 2)) == (255, 255, 255)


async def test_preview_without_a_plan_is_not_found(admin_client, fair):
    response = await admin_client.get(f"/admin/fairs/{fair.id}/floor-plan/preview")

    assert response.json()["errorCode"] == "floor_plan_not_found"


async def test_corrected_label_gets_its_printed_position(admin_client, fair):
    await put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3)))
    await import_exhibitors(admin_client, fair, "Name,Booth", "Alder,1O4")
    booth = (await get_booths_by_label(admin_client, fair))["1O4"]

    await admin_client.patch(f"/admin/booths/{booth['id']}", json={"label": "104"})

    position = await get_booth_position(admin_client, fair, "104")
    assert position == pytest.approx((0.2, 0.3), abs=0.005)


async def test_missing_entrance_is_reported(admin_client, fair):
    response = await put_floor_plan(admin_client, fair, build_pdf(("104", 0.2, 0.3)))

    assert "entrance is not set" in response.json()["warnings"][0]


async def test_page_numbers_stack_the_pages(admin_client, fair):
    document = build_pdf_document()
    document.add_page()

    response = await put_floor_plan(admin_client, fair, bytes(document.output()), pageNumbers="1,2")

    assert response.json()["heightPx"] / response.json()["widthPx"] == pytest.approx(1.5, abs=0.01)
