import pytest

from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR
from tests.support.recruiting_calls import (
    build_assessment,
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
    profile = {"cert_area": "Math 4-8", "grade_prefs": ["Middle"], "phone": "+1 512 555 0100"}
    seeker = await factory.create_seeker(profile)

    response = await get_seeker(client, recruiter, seeker.profile_code.lower())

    assert response.json() == {
        "profileCode": seeker.profile_code,
        "displayName": "Maya Chen",
        "email": seeker.email,
        "certArea": "Math 4-8",
        "gradePrefs": ["Middle"],
        "resumeUrl": None,
        "phone": "+1 512 555 0100",
        "university": "",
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


@pytest.fixture
async def limit_results(client, recruiter, fair, unknown_code_batch):
    """The results of a batch that uses up the recruiter's 30 failed attempts."""
    return (await sync_assessments(client, recruiter, fair, *unknown_code_batch))["results"]


async def test_one_batch_tests_at_most_30_unknown_codes(limit_results):
    error_codes = [result["errorCode"] for result in limit_results]

    assert error_codes == [None] * 30 + ["rate_limit_exceeded"] * 10


async def test_known_code_after_the_limit_is_refused_like_an_unknown_one(
    client, recruiter, seeker, fair, exhibitor, unknown_code_batch
):
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code)

    response = await sync_assessments(client, recruiter, fair, *unknown_code_batch, item)

    assert response["results"][-1]["errorCode"] == "rate_limit_exceeded"


async def test_known_codes_use_no_attempt(
    client, factory, recruiter, fair, exhibitor, unknown_code_batch
):
    seekers = [await factory.create_seeker() for _ in range(3)]
    items = [build_assessment(exhibitor, seekerCode=seeker.profile_code) for seeker in seekers]
    await sync_assessments(client, recruiter, fair, *items)

    response = await sync_assessments(client, recruiter, fair, *unknown_code_batch[:30])

    assert {result["status"] for result in response["results"]} == {"accepted"}


async def test_refused_code_blocks_neither_stored_codes_nor_walk_ups(
    client, recruiter, fair, exhibitor, unknown_code_batch, limit_results
):
    items = [unknown_code_batch[-1], unknown_code_batch[0], build_assessment(exhibitor)]

    response = await sync_assessments(client, recruiter, fair, *items)

    statuses = [result["status"] for result in response["results"]]
    assert statuses == ["rejected", "accepted", "accepted"]


async def test_refused_items_are_accepted_an_hour_later(
    client, recruiter, fair, unknown_code_batch, limit_results, advance_time
):
    advance_time(ONE_HOUR)

    response = await sync_assessments(client, recruiter, fair, *unknown_code_batch)

    assert len(response["items"]) == len(unknown_code_batch)


async def test_deletion_after_the_limit_does_not_reveal_a_seeker(
    client, recruiter, seeker, fair, exhibitor, limit_results
):
    item = build_assessment(exhibitor, seekerCode=seeker.profile_code, deleted=True)

    assert (await push_assessment(client, recruiter, fair, item))["item"] is None


async def test_repeated_unknown_code_is_one_attempt(client, recruiter):
    responses = [await get_seeker(client, recruiter, "ZZZZZZ") for _ in range(35)]

    assert {response.status_code for response in responses} == {404}


async def test_lookup_and_push_of_one_code_are_one_attempt(
    client, recruiter, fair, unknown_code_batch
):
    for code in UNKNOWN_CODES[:20]:
        await get_seeker(client, recruiter, code)

    response = await sync_assessments(client, recruiter, fair, *unknown_code_batch[:30])

    assert len(response["items"]) == 30


async def test_known_code_cannot_be_looked_up_after_the_limit(
    client, recruiter, seeker, limit_results
):
    assert (await get_seeker(client, recruiter, seeker.profile_code)).status_code == 429
