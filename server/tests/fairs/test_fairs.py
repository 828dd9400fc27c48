import asyncio
from uuid import uuid4

import pytest

from fairplanner.floor_plans.models import FloorPlan
from tests.support.api_calls import get_delta
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR

FAIR_BODY = {
    "name": "Spring Fair",
    "startsAt": "2030-04-12T09:00:00-05:00",
    "endsAt": "2030-04-12T15:00:00-05:00",
    "timeZone": "America/Chicago",
    "venue": "Hall B",
    "city": "Austin",
}


async def list_fair_names(client, path="/fairs"):
    return [fair["name"] for fair in (await client.get(path)).json()]


async def test_new_fair_is_unpublished_and_has_recruiter_access(admin_client):
    response = await admin_client.post("/admin/fairs", json=FAIR_BODY)

    assert response.status_code == 201
    assert response.json() == FAIR_BODY | {
        "id": response.json()["id"],
        "startsAt": "2030-04-12T14:00:00Z",
        "endsAt": "2030-04-12T20:00:00Z",
        "floorPlanId": None,
        "published": False,
        "hasRecruiterAccess": True,
        "about": "",
        "hasInterviews": True,
        "interviewsStartAt": "2030-04-12T14:00:00Z",
        "interviewsEndAt": "2030-04-12T20:00:00Z",
        "interviewSlotMinutes": 30,
    }


async def test_new_fair_starts_with_tips(client, admin_client, seeker):
    fair = (await admin_client.post("/admin/fairs", json=FAIR_BODY | {"published": True})).json()

    delta = await get_delta(client, seeker, f"/fairs/{fair['id']}/tips")

    assert len(delta["items"]) >= 8


async def test_unpublished_fair_is_listed_only_for_the_organizer(client, admin_client, factory):
    await factory.create_fair(name="Draft", published=False)

    assert await list_fair_names(client) == []
    assert await list_fair_names(admin_client, "/admin/fairs") == ["Draft"]


async def test_publishing_lists_the_fair(client, admin_client, factory):
    fair = await factory.create_fair(published=False)

    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"published": True})

    assert await list_fair_names(client) == [fair.name]


async def test_edit_replaces_the_cached_fair_list(client, admin_client, fair):
    await client.get("/fairs")

    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"venue": "Hall C"})

    assert [item["venue"] for item in (await client.get("/fairs")).json()] == ["Hall C"]


async def test_fairs_are_listed_by_start_time_past_ones_included(client, factory):
    await factory.create_fair(name="Upcoming")
    await factory.create_fair(
        name="Yesteryear", starts_at=BASE_TIMESTAMP, ends_at=BASE_TIMESTAMP + ONE_HOUR
    )

    assert await list_fair_names(client) == ["Yesteryear", "Upcoming"]


async def test_fair_names_its_floor_plan(client, factory, fair):
    sizes = dict.fromkeys(["width_px", "height_px", "source_width_px", "source_height_px"], 100)
    floor_plan = FloorPlan(fair_id=fair.id, image_url="/media/hall.png", **sizes)
    await factory.save_fair_content(fair, floor_plan)

    assert (await client.get("/fairs")).json()[0]["floorPlanId"] == str(floor_plan.id)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endsAt", "2030-04-12T08:00:00-05:00"),
        ("startsAt", "2030-04-12"),
        ("startsAt", "2030-03-10T02:30"),
        ("interviewsStartAt", "2029-04-12T09:00"),
        ("interviewsEndAt", "2031-04-12T15:00"),
        ("interviewsEndAt", "2030-04-12T09:20"),
        ("interviewSlotMinutes", 0),
        ("timeZone", "Central"),
        ("name", " "),
        ("publshed", True),
    ],
)
async def test_invalid_fair_is_refused_with_the_field(admin_client, field, value):
    response = await admin_client.post("/admin/fairs", json=FAIR_BODY | {field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


async def test_update_cannot_end_a_fair_before_its_start(admin_client, fair):
    body = {"endsAt": BASE_TIMESTAMP.isoformat()}

    assert (await admin_client.patch(f"/admin/fairs/{fair.id}", json=body)).status_code == 422


async def test_update_advances_the_fair_revision(client, admin_client, seeker, fair):
    path = f"/fairs/{fair.id}/exhibitors"
    before = await get_delta(client, seeker, path)

    await admin_client.patch(f"/admin/fairs/{fair.id}", json={"venue": "Hall C"})

    assert (await get_delta(client, seeker, path))["cursor"] != before["cursor"]


async def test_update_of_an_unknown_fair_is_not_found(admin_client):
    response = await admin_client.patch(f"/admin/fairs/{uuid4()}", json={})

    assert (response.status_code, response.json()["errorCode"]) == (404, "fair_not_found")


async def test_concurrent_requests_with_one_id_create_one_fair(admin_client):
    body = FAIR_BODY | {"id": str(uuid4())}

    responses = await asyncio.gather(
        *(admin_client.post("/admin/fairs", json=body) for _ in range(3))
    )

    tips = (await admin_client.get(f"/admin/fairs/{body['id']}/tips")).json()
    assert [response.status_code for response in responses] == [201] * 3
    assert await list_fair_names(admin_client, "/admin/fairs") == ["Spring Fair"]
    assert len(tips) == len({tip["title"] for tip in tips})


async def test_update_from_a_stale_page_keeps_the_newer_text(admin_client, fair):
    path = f"/admin/fairs/{fair.id}"
    await admin_client.patch(path, json={"about": "North garage"})

    response = await admin_client.patch(
        path, json={"about": "Lot C", "previousValues": {"about": ""}}
    )

    assert (response.status_code, list(response.json()["fields"])) == (409, ["about"])
    assert (await admin_client.get("/admin/fairs")).json()[0]["about"] == "North garage"


async def test_repeated_update_is_no_conflict(admin_client, fair):
    body = {"about": "Lot C", "previousValues": {"about": ""}}
    await admin_client.patch(f"/admin/fairs/{fair.id}", json=body)

    assert (await admin_client.patch(f"/admin/fairs/{fair.id}", json=body)).status_code == 200


async def test_poster_has_the_download_link(admin_client, settings, fair):
    settings.app_download_url = "https://fairs.example.org/app"

    response = await admin_client.get(f"/admin/fairs/{fair.id}/poster")

    assert response.json() == {"appDownloadUrl": "https://fairs.example.org/app"}
