from functools import partial

import pytest

from fairplanner.sync.revisions import rotate_epoch
from tests.support.api_calls import build_favorite, put_batch, put_note
from tests.support.files import build_image
from tests.support.organizer_calls import import_exhibitors, put_floor_plan
from tests.support.recruiting_calls import (
    build_assessment,
    issue_invite_code,
    push_assessment,
    redeem_invite_code,
    revoke_membership,
)


@pytest.fixture
def poll(client, fair):
    async def poll(account):
        response = await client.get(f"/notifications?fairId={fair.id}", headers=account.headers)
        return response.raise_for_status().json()

    return poll


@pytest.fixture
def find_changed_resources(poll):
    async def find_changed_resources(account, make_change):
        """Return the names of the revisions that `make_change` adds, removes or changes."""
        before = (await poll(account))["revisions"]
        await make_change()
        after = (await poll(account))["revisions"]
        return {key.partition(":")[0] for key, _ in before.items() ^ after.items()}

    return find_changed_resources


async def test_new_seeker_has_no_revision_for_empty_resources(poll, seeker, fair):
    fair_keys = {
        f"{name}:{fair.id}" for name in ("exhibitors", "booths", "floor-plan", "tips", "logos")
    }

    assert set((await poll(seeker))["revisions"]) == {"fairs", "account", *fair_keys}


async def test_poll_without_a_fair_reports_only_the_users_resources(client, recruiter, exhibitor):
    delta = (await client.get("/notifications", headers=recruiter.headers)).json()

    assert (delta["items"], delta["cursor"], delta["fairRevision"]) == ([], "", "")
    assert set(delta["revisions"]) == {"fairs", "account"} | {
        f"{name}:{exhibitor.id}" for name in ("assessments", "interviews", "members")
    }


async def test_rotation_changes_the_epoch(poll, session, seeker):
    previous_epoch = (await poll(seeker))["epoch"]

    await rotate_epoch(session)
    await session.commit()

    delta = await poll(seeker)
    assert previous_epoch != delta["epoch"] == delta["cursor"].split(".")[0]


@pytest.mark.parametrize(
    ("method", "path", "options", "expected"),
    [
        ("PATCH", "exhibitors/{exhibitor}", {"json": {"description": "New"}}, {"exhibitors"}),
        ("DELETE", "exhibitors/{exhibitor}", {}, {"exhibitors"}),
        (
            "PATCH",
            "exhibitors/{exhibitor}",
            {"json": {"boothLabel": "7"}},
            {"exhibitors", "booths"},
        ),
        (
            "PUT",
            "exhibitors/{exhibitor}/logo",
            {"files": {"file": build_image()}},
            {"exhibitors", "logos"},
        ),
        ("PATCH", "fairs/{fair}", {"json": {"venue": "Hall C"}}, {"fairs"}),
        ("POST", "fairs/{fair}/booths", {"json": {"label": "7"}}, {"booths"}),
        (
            "POST",
            "fairs/{fair}/tips",
            {"json": {"category": "attire", "title": "Coats", "bodyMarkdown": "Lobby"}},
            {"tips"},
        ),
        ("POST", "fairs/{fair}/notifications", {"json": {"title": "Hi", "body": "Hi"}}, set()),
    ],
)
async def test_organizer_edit_changes_only_its_resources(
    admin_client, find_changed_resources, seeker, fair, exhibitor, method, path, options, expected
):
    async def send_edit():
        url = f"/admin/{path.format(fair=fair.id, exhibitor=exhibitor.id)}"
        (await admin_client.request(method, url, **options)).raise_for_status()

    assert await find_changed_resources(seeker, send_edit) == expected


async def test_first_plan_changes_the_list_of_fairs(
    admin_client, find_changed_resources, seeker, fair
):
    upload_plan = partial(put_floor_plan, admin_client, fair, build_image())

    assert await find_changed_resources(seeker, upload_plan) == {"floor-plan", "fairs"}


async def test_publishing_another_fair_changes_the_list_of_fairs(
    admin_client, factory, find_changed_resources, seeker
):
    other_fair = await factory.create_fair(published=False)
    publish = partial(admin_client.patch, f"/admin/fairs/{other_fair.id}", json={"published": True})

    assert await find_changed_resources(seeker, publish) == {"fairs"}


async def test_repeated_import_changes_nothing(admin_client, find_changed_resources, seeker, fair):
    import_list = partial(import_exhibitors, admin_client, fair, "Name,Booth", "Lakeview,7")
    await import_list()

    assert await find_changed_resources(seeker, import_list) == set()


async def test_note_leaves_the_favorites(client, find_changed_resources, seeker, exhibitor):
    await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))
    write_note = partial(put_note, client, seeker, exhibitor, "Ask about mentors")

    assert await find_changed_resources(seeker, write_note) == {"notes"}


async def test_another_users_note_changes_nothing(
    client, factory, find_changed_resources, seeker, exhibitor
):
    write_note = partial(put_note, client, await factory.create_seeker(), exhibitor, "Private")

    assert await find_changed_resources(seeker, write_note) == set()


async def test_colleagues_assessment_changes_the_assessments(
    client, factory, find_changed_resources, recruiter, fair, exhibitor
):
    colleague = await factory.create_recruiter(exhibitor)
    assess = partial(push_assessment, client, colleague, fair, build_assessment(exhibitor))

    assert await find_changed_resources(recruiter, assess) == {"assessments"}


async def test_profile_edit_changes_the_account(client, find_changed_resources, seeker):
    body = {"profile": {"certArea": "Math"}}
    edit_profile = partial(client.patch, "/me", json=body, headers=seeker.headers)

    assert await find_changed_resources(seeker, edit_profile) == {"account"}


async def test_renaming_the_exhibitor_changes_its_members_account(
    admin_client, find_changed_resources, recruiter, exhibitor
):
    rename = partial(admin_client.patch, f"/admin/exhibitors/{exhibitor.id}", json={"name": "New"})

    assert await find_changed_resources(recruiter, rename) == {"exhibitors", "account"}


async def test_revocation_removes_the_exhibitors_resources(admin_client, poll, recruiter, fair):
    await revoke_membership(admin_client, fair, recruiter)

    assert not any("assessments" in key for key in (await poll(recruiter))["revisions"])


async def test_account_in_a_response_has_the_polled_revision(
    admin_client, client, poll, factory, exhibitor
):
    account = await factory.create_user()
    invite = await issue_invite_code(admin_client, exhibitor)

    user = (await redeem_invite_code(client, account, invite["inviteCode"])).json()

    assert user["revision"] == (await poll(account))["revisions"]["account"]
