from datetime import UTC, datetime, timedelta

import pytest

from tests.support.recruiting_calls import build_assessment, push_assessment, sync_assessments

SEEKER_COPY = {
    "displayName": "Noor Rahman",
    "email": "noor@example.org",
    "certArea": "Biology",
    "gradePrefs": ["Middle"],
    "resumeUrl": "https://example.org/noor",
    "phone": "020 7946 0018",
    "university": "Leeds",
}


def build_current_assessment(exhibitor, **overrides):
    now = datetime.now(UTC).isoformat()
    return build_assessment(exhibitor, createdAt=now, updatedAt=now, **overrides)


@pytest.fixture
def end_access_period(admin_client, fair):
    async def move_fair_to_the_past():
        ends_at = datetime.now(UTC) - timedelta(days=31)
        times = {
            "startsAt": (ends_at - timedelta(hours=6)).isoformat(),
            "endsAt": ends_at.isoformat(),
        }
        (await admin_client.patch(f"/admin/fairs/{fair.id}", json=times)).raise_for_status()

    return move_fair_to_the_past


@pytest.fixture
async def stored_item(client, recruiter, fair, exhibitor, seeker):
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code)
    await push_assessment(client, recruiter, fair, item)
    return item


async def test_copy_is_frozen_after_the_access_window(
    client, recruiter, seeker, fair, stored_item, end_access_period
):
    await end_access_period()

    await client.patch("/me", json={"profile": {"phone": "555 0100"}}, headers=seeker.headers)

    [row] = (await sync_assessments(client, recruiter, fair))["items"]
    assert (row["seeker"]["email"], row["seeker"]["phone"]) == (seeker.email, "")


async def test_edit_keeps_a_frozen_copy(client, recruiter, fair, stored_item, end_access_period):
    await end_access_period()
    edit = stored_item | {"overall": 2, "updatedAt": datetime.now(UTC).isoformat()}

    row = (await push_assessment(client, recruiter, fair, edit))["item"]

    assert (row["overall"], row["seeker"]["displayName"]) == (2, "Maya Chen")


async def test_frozen_copy_is_erased_with_the_account(
    client, recruiter, seeker, fair, stored_item, end_access_period
):
    await end_access_period()

    await client.delete("/me", headers=seeker.headers)

    [row] = (await sync_assessments(client, recruiter, fair))["items"]
    assert (row["seeker"], row["walkUpName"]) == (None, "Deleted account")


async def test_stale_phone_does_not_bring_back_an_erased_copy(
    client, recruiter, seeker, fair, stored_item
):
    await client.delete("/me", headers=seeker.headers)
    edit = stored_item | {"seeker": SEEKER_COPY, "updatedAt": datetime.now(UTC).isoformat()}

    row = (await push_assessment(client, recruiter, fair, edit))["item"]

    assert (row["seeker"], row["enteredName"]) == (None, "Deleted account")


async def test_new_assessment_by_code_is_rejected_after_the_access_period(
    client, recruiter, seeker, fair, exhibitor, end_access_period
):
    await end_access_period()
    item = build_current_assessment(exhibitor, seekerCode=seeker.profile_code)

    result = await push_assessment(client, recruiter, fair, item)

    assert result["errorCode"] == "access_window_closed"


async def test_queued_assessment_of_a_withdrawn_exhibitor_gets_no_details(
    client, admin_client, recruiter, seeker, fair, exhibitor
):
    (await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")).raise_for_status()
    item = build_current_assessment(exhibitor, seekerCode=seeker.profile_code)

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert (row["walkUpName"], row["seeker"]) == ("Jordan Blake", None)


async def test_walk_up_entered_after_a_deleted_accounts_code_keeps_its_name(
    client, recruiter, seeker, fair, exhibitor
):
    await client.delete("/me", headers=seeker.headers)
    item = build_current_assessment(exhibitor, seekerCode=seeker.profile_code)

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert (row["walkUpName"], row["isCodeUnknown"]) == ("Jordan Blake", True)


async def test_copy_of_a_seeker_whom_the_server_lacks_is_kept(client, recruiter, fair, exhibitor):
    item = build_assessment(exhibitor, seekerCode="ZZ0001", seeker=SEEKER_COPY)

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert (row["seeker"], row["isCodeUnknown"]) == (SEEKER_COPY, False)


async def test_41_resent_assessments_are_no_code_attempts(
    client, recruiter, seeker, fair, exhibitor
):
    items = [
        build_assessment(exhibitor, seekerCode=f"ZZ{index:04}", seeker=SEEKER_COPY)
        for index in range(41)
    ]

    response = await sync_assessments(client, recruiter, fair, *items)

    lookup = await client.get(f"/seekers/{seeker.profile_code}", headers=recruiter.headers)
    assert (len(response["items"]), lookup.status_code) == (41, 200)


async def test_outdated_copy_is_replaced_by_the_profile(client, recruiter, seeker, fair, exhibitor):
    copy = SEEKER_COPY | {"email": seeker.email}
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code, seeker=copy)

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert row["seeker"]["displayName"] == "Maya Chen"


@pytest.mark.parametrize("claim", [{"seeker": SEEKER_COPY}, {"isCodeUnknown": True}])
async def test_uncounted_code_never_reveals_its_seeker(
    client, recruiter, seeker, fair, exhibitor, claim
):
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code)
    await push_assessment(client, recruiter, fair, item | claim)
    await client.patch("/me", json={"displayName": "Maya Park"}, headers=seeker.headers)
    edit = item | {"updatedAt": datetime.now(UTC).isoformat()}

    row = (await push_assessment(client, recruiter, fair, edit))["item"]

    assert row["seeker"] == claim.get("seeker")


async def test_copy_under_an_earlier_code_is_erased_with_the_account(
    client, recruiter, seeker, fair, exhibitor
):
    copy = SEEKER_COPY | {"email": seeker.email}
    item = build_assessment(exhibitor, seekerCode="ZZ0001", seeker=copy)
    await push_assessment(client, recruiter, fair, item)

    await client.delete("/me", headers=seeker.headers)

    [row] = (await sync_assessments(client, recruiter, fair))["items"]
    assert row["seeker"] is None
