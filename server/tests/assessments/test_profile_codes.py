import pytest

from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR
from tests.support.recruiting_calls import (
    build_assessment,
    post_sync,
    push_assessment,
    revoke_membership,
    sync_assessments,
)

# Generated codes contain no 0.
UNKNOWN_CODES = [f"ZZ{index:04}" for index in range(40)]


async def get_seeker(client, account, profile_code):
    return await client.get(f"/seekers/{profile_code}", headers=account.headers)


@pytest.fixture
def unknown_code_batch(exhibitor):
    return [build_assessment(exhibitor, seekerCode=code) for code in UNKNOWN_CODES]


async def test_lookup_returns_the_profile_for_a_lower_case_code(client, factory, recruiter):
    profile = {"cert_area": "Math 4-8", "grade_prefs": ["Middle"]}
    seeker = await factory.create_seeker(profile)

    response = await get_seeker(client, recruiter, seeker.profile_code.lower())

    assert response.json() == {
        "profileCode": seeker.profile_code,
        "displayName": "Maya Chen",
        "email": seeker.email,
        "certArea": "Math 4-8",
        "gradePrefs": ["Middle"],
        "resumeUrl": None,
    }


async def test_lookup_of_an_unknown_code_is_not_found(client, recruiter):
    response = await get_seeker(client, recruiter, "ZZZZZZ")

    assert (response.status_code, response.json()["errorCode"]) == (404, "seeker_not_found")


async def test_revoked_recruiter_cannot_look_up(client, admin_client, fair, recruiter, seeker):
    await revoke_membership(admin_client, fair, recruiter)

    assert (await get_seeker(client, recruiter, seeker.profile_code)).status_code == 403


async def test_successful_lookups_are_not_limited(client, recruiter, seeker):
    responses = [await get_seeker(client, recruiter, seeker.profile_code) for _ in range(35)]

    assert {response.status_code for response in responses} == {200}


async def test_matching_code_replaces_the_typed_name(client, recruiter, seeker, fair, exhibitor):
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code.lower(), walkUpName="Mya")

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert (row["seeker"]["displayName"], row["walkUpName"]) == ("Maya Chen", None)


async def test_typed_name_is_the_fallback_for_a_nameless_seeker(
    client, factory, recruiter, fair, exhibitor
):
    seeker = await factory.create_seeker(display_name="")
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code, walkUpName="Maya")

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert row["seeker"]["displayName"] == "Maya"


async def test_unknown_code_with_a_name_is_a_marked_walk_up(client, recruiter, fair, exhibitor):
    item = build_assessment(exhibitor, seekerCode="ZZZZZZ", walkUpName="Mya")

    row = (await push_assessment(client, recruiter, fair, item))["item"]

    assert (row["isCodeUnknown"], row["walkUpName"], row["seeker"]) == (True, "Mya", None)


async def test_unknown_code_without_a_name_is_rejected(client, recruiter, fair, exhibitor):
    item = build_assessment(exhibitor, seekerCode="ZZZZZZ", walkUpName=None)

    result = await push_assessment(client, recruiter, fair, item)

    assert result["errorCode"] == "seeker_not_found"


async def test_corrected_code_attaches_the_seeker(client, recruiter, seeker, fair, exhibitor):
    item = build_assessment(exhibitor, seekerCode="ZZZZZZ")
    await push_assessment(client, recruiter, fair, item)
    updated_at = (BASE_TIMESTAMP + ONE_HOUR).isoformat()
    correction = item | {"seekerCode": seeker.profile_code, "updatedAt": updated_at}

    row = (await push_assessment(client, recruiter, fair, correction))["item"]

    assert (row["isCodeUnknown"], row["seeker"]["email"]) == (False, seeker.email)


async def test_batch_that_reaches_the_attempt_limit_is_stored(
    client, recruiter, fair, unknown_code_batch
):
    response = await sync_assessments(client, recruiter, fair, *unknown_code_batch)

    assert len(response["items"]) == len(unknown_code_batch)


async def test_new_code_is_refused_at_the_attempt_limit(
    client, recruiter, seeker, fair, exhibitor, unknown_code_batch
):
    await sync_assessments(client, recruiter, fair, *unknown_code_batch)
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code)

    assert (await post_sync(client, recruiter, fair, item)).status_code == 429


async def test_stored_codes_and_walk_ups_sync_at_the_attempt_limit(
    client, recruiter, fair, exhibitor, unknown_code_batch
):
    await sync_assessments(client, recruiter, fair, *unknown_code_batch)
    items = [*unknown_code_batch, build_assessment(exhibitor)]

    response = await sync_assessments(client, recruiter, fair, *items)

    assert {result["status"] for result in response["results"]} == {"accepted"}
