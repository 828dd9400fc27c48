from collections import Counter

import pytest

from fairplanner.fairs.schemas import FairCreate
from fairplanner.tips.models import TipCategory
from tests.support.api_calls import get_delta

TIP = {"category": "attire", "title": "Coat check", "bodyMarkdown": "## Where\n\n- Lobby"}


@pytest.fixture
async def default_tips(client, admin_client, seeker):
    [example] = FairCreate.model_json_schema()["examples"]
    fair = (await admin_client.post("/admin/fairs", json=example | {"published": True})).json()
    return (await get_delta(client, seeker, f"/fairs/{fair['id']}/tips"))["items"]


@pytest.fixture
async def tip(admin_client, fair):
    return (await admin_client.post(f"/admin/fairs/{fair.id}/tips", json=TIP)).json()


@pytest.fixture
async def get_tip_changes(client, seeker, fair, tip):
    """Return the delta since `tip` was created."""
    path = f"/fairs/{fair.id}/tips"
    cursor = (await get_delta(client, seeker, path))["cursor"]
    return lambda: get_delta(client, seeker, path, cursor)


async def test_new_fair_has_two_or_more_articles_per_category(default_tips):
    article_counts = Counter(tip["category"] for tip in default_tips)

    assert all(article_counts[category] >= 2 for category in TipCategory)


async def test_screening_articles_are_for_recruiters_and_attire_for_seekers(default_tips):
    kinds = {(tip["category"], tip["audience"]) for tip in default_tips}

    assert {kind for kind in kinds if kind[0] in ("screening", "attire")} == {
        ("screening", "recruiters"),
        ("attire", "seekers"),
    }


async def test_default_articles_have_a_plain_title_and_headings(default_tips):
    assert not any(tip["title"].startswith("#") for tip in default_tips)
    assert all("\n## " in tip["bodyMarkdown"] for tip in default_tips)


async def test_created_tip_reaches_the_delta(admin_client, fair, get_tip_changes):
    await admin_client.post(f"/admin/fairs/{fair.id}/tips", json=TIP | {"title": "Parking"})

    assert [tip["title"] for tip in (await get_tip_changes())["items"]] == ["Parking"]


async def test_edit_changes_only_the_given_fields(admin_client, tip, get_tip_changes):
    await admin_client.patch(f"/admin/tips/{tip['id']}", json={"title": "Bag check"})

    assert (await get_tip_changes())["items"] == [tip | {"title": "Bag check"}]


async def test_deleted_tip_is_a_tombstone(admin_client, tip, get_tip_changes):
    await admin_client.delete(f"/admin/tips/{tip['id']}")

    assert (await get_tip_changes())["deletedIds"] == [tip["id"]]


async def test_deleted_tip_leaves_the_organizers_list(admin_client, fair, tip):
    await admin_client.delete(f"/admin/tips/{tip['id']}")

    assert (await admin_client.get(f"/admin/fairs/{fair.id}/tips")).json() == []


async def test_deleted_tip_cannot_be_edited(admin_client, tip):
    await admin_client.delete(f"/admin/tips/{tip['id']}")

    response = await admin_client.patch(f"/admin/tips/{tip['id']}", json={"title": "Bag check"})

    assert response.status_code == 404


async def test_repeated_id_adds_no_second_tip(admin_client, fair, tip):
    await admin_client.post(f"/admin/fairs/{fair.id}/tips", json=TIP | {"id": tip["id"]})

    assert (await admin_client.get(f"/admin/fairs/{fair.id}/tips")).json() == [tip]


async def test_edit_from_a_stale_page_is_a_conflict(admin_client, tip):
    await admin_client.patch(f"/admin/tips/{tip['id']}", json={"title": "Bag check"})

    changes = {"title": "Cloakroom", "previousValues": {"title": tip["title"]}}
    response = await admin_client.patch(f"/admin/tips/{tip['id']}", json=changes)

    assert (response.status_code, response.json()["errorCode"]) == (409, "edit_conflict")


async def test_deletion_can_be_repeated(admin_client, tip):
    await admin_client.delete(f"/admin/tips/{tip['id']}")

    assert (await admin_client.delete(f"/admin/tips/{tip['id']}")).status_code == 204
