import asyncio

import pytest

from fairplanner.users import profile_codes
from fairplanner.users.models import DeletedAccount
from tests.support.factories import BASE_TIMESTAMP


async def patch_me(client, account, **body):
    return await client.patch("/me", json=body, headers=account.headers)


async def test_choosing_seeker_creates_a_profile_code_without_look_alikes(client, factory):
    user = (await patch_me(client, await factory.create_user(), role="seeker")).json()

    profile_code = user["profile"]["profileCode"]
    assert user["role"] == "seeker"
    assert len(profile_code) == 6
    assert set(profile_code) <= set(profile_codes.CODE_ALPHABET) - set("0O1IL")


async def test_concurrent_role_choices_give_one_profile_code(client, factory):
    account = await factory.create_user()

    responses = await asyncio.gather(*(patch_me(client, account, role="seeker") for _ in range(4)))

    assert len({response.json()["profile"]["profileCode"] for response in responses}) == 1


async def test_profile_code_in_use_or_retired_is_not_issued(client, factory, seeker, monkeypatch):
    account = await factory.create_user()
    await factory.save(DeletedAccount(user_id=seeker.id, profile_code="GNE222"))
    candidates = iter([seeker.profile_code, "GNE222", "NEW333"])
    monkeypatch.setattr(profile_codes, "generate_code", lambda length: next(candidates))

    response = await patch_me(client, account, role="seeker")

    assert response.json()["profile"]["profileCode"] == "NEW333"


async def test_user_cannot_make_themselves_a_recruiter(client, seeker):
    assert (await patch_me(client, seeker, role="recruiter")).status_code == 422


async def test_member_cannot_become_a_seeker(client, recruiter):
    response = await patch_me(client, recruiter, role="seeker")

    assert (response.status_code, response.json()["errorCode"]) == (409, "membership_exists")


async def test_memberships_name_the_fair_and_exhibitor(client, recruiter, fair, exhibitor):
    [membership] = (await client.get("/me", headers=recruiter.headers)).json()["memberships"]

    assert membership == {
        "id": membership["id"],
        "fairId": str(fair.id),
        "fairName": fair.name,
        "fairTimeZone": fair.time_zone,
        "fairEndsAt": fair.ends_at.isoformat().replace("+00:00", "Z"),
        "isFairPublished": True,
        "exhibitorId": str(exhibitor.id),
        "exhibitorName": exhibitor.name,
    }


async def test_display_name_is_trimmed_and_stored(client, seeker):
    await patch_me(client, seeker, displayName=" José Nguyễn ")

    assert (await client.get("/me", headers=seeker.headers)).json()["displayName"] == "José Nguyễn"


async def test_profile_update_keeps_omitted_fields(client, seeker):
    await patch_me(client, seeker, profile={"certArea": "Math", "gradePrefs": ["Middle"]})

    response = await patch_me(client, seeker, profile={"resumeUrl": "https://example.org/cv"})

    assert response.json()["profile"] == {
        "profileCode": seeker.profile_code,
        "certArea": "Math",
        "gradePrefs": ["Middle"],
        "resumeUrl": "https://example.org/cv",
        "phone": "",
        "university": "",
    }


async def test_phone_and_university_are_stored_as_typed(client, seeker):
    profile = {"phone": "020 7946 0018", "university": "Texas State University"}

    response = await patch_me(client, seeker, profile=profile)

    assert response.json()["profile"].items() >= profile.items()


async def test_null_resume_url_removes_the_link(client, factory):
    seeker = await factory.create_seeker(profile={"resume_url": "https://example.org/cv"})

    response = await patch_me(client, seeker, profile={"resumeUrl": None})

    assert response.json()["profile"]["resumeUrl"] is None


@pytest.mark.parametrize(
    "profile",
    [
        {"resumeUrl": "javascript:alert(1)"},
        {"resumeUrl": "https://jo@example.org"},
        {"gradePrefs": ["College"]},
    ],
)
async def test_invalid_profile_changes_nothing(client, seeker, profile):
    before = (await client.get("/me", headers=seeker.headers)).json()

    response = await patch_me(client, seeker, displayName="Changed", profile=profile)

    assert response.status_code == 422
    assert (await client.get("/me", headers=seeker.headers)).json() == before


async def test_resume_url_may_have_an_at_sign_in_its_path(client, seeker):
    response = await patch_me(client, seeker, profile={"resumeUrl": "https://example.org/@jo"})

    assert response.json()["profile"]["resumeUrl"] == "https://example.org/@jo"


async def test_stored_address_as_resume_url_blocks_no_other_edit(client, factory):
    seeker = await factory.create_seeker(profile={"resume_url": "https://jo@example.org"})

    response = await patch_me(
        client, seeker, displayName="Jo", profile={"resumeUrl": "https://jo@example.org"}
    )

    assert response.json()["displayName"] == "Jo"


async def test_user_without_a_profile_cannot_edit_one(client, recruiter):
    response = await patch_me(client, recruiter, profile={"certArea": "Math"})

    assert (response.status_code, response.json()["errorCode"]) == (409, "profile_not_found")


async def test_each_field_merges_by_its_own_timestamp(client, seeker):
    await patch_me(client, seeker, profile={"certArea": "Biology"})

    response = await patch_me(
        client,
        seeker,
        displayName="Maya O.",
        profile={"certArea": "Outdated"},
        fieldUpdatedAt=dict.fromkeys(["displayName", "certArea"], BASE_TIMESTAMP.isoformat()),
    )

    user = response.json()
    assert (user["displayName"], user["profile"]["certArea"]) == ("Maya O.", "Biology")


async def test_future_timestamp_does_not_block_a_later_edit(client, seeker):
    timestamps = {"displayName": "2099-01-01T00:00:00Z"}
    await patch_me(client, seeker, displayName="Fast clock", fieldUpdatedAt=timestamps)

    response = await patch_me(client, seeker, displayName="Later")

    assert response.json()["displayName"] == "Later"
