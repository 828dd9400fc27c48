import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from fairplanner.invites.models import InviteCode
from tests.support.api_calls import request_code, sign_in, verify_code
from tests.support.factories import BASE_TIMESTAMP, ONE_HOUR

EMAIL = "maya@example.org"


@pytest.fixture
async def code(client, mail_sink):
    await request_code(client, EMAIL)
    return mail_sink.get_sign_in_code(EMAIL)


async def test_mailed_code_signs_in(client, code):
    token = (await verify_code(client, EMAIL, code)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_second_sign_in_returns_the_same_user(client, mail_sink):
    first = await sign_in(client, mail_sink, EMAIL)

    second = await sign_in(client, mail_sink, EMAIL)

    assert second["user"] == first["user"]


async def test_address_is_trimmed_and_lower_cased(client, code):
    response = await verify_code(client, "  Maya@Example.ORG ", code)

    assert response.json()["user"]["email"] == EMAIL


async def test_request_code_answers_the_same_for_known_and_unknown_addresses(
    client, mail_sink, seeker
):
    known = await request_code(client, seeker.email)
    unknown = await request_code(client, EMAIL)

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


@pytest.mark.parametrize(
    "email", ["bad@", "", "a@example.org\r\nBcc: b@example.org", "é@example.org"]
)
async def test_invalid_address_is_refused_and_nothing_is_sent(client, mail_sink, email):
    response = await request_code(client, email)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["email"]
    assert mail_sink.messages == []


async def test_mail_has_date_and_message_id(mail_sink, code):
    [message] = mail_sink.messages

    assert message["Date"]
    assert message["Message-ID"].endswith("@example.org>")


async def test_wrong_code_is_refused(client, code):
    response = await verify_code(client, EMAIL, f"{(int(code) + 1) % 1_000_000:06d}")

    assert (response.status_code, response.json()["errorCode"]) == (401, "code_invalid")


async def test_wrong_code_leaves_the_right_one_usable(client, code):
    await verify_code(client, EMAIL, "wrong")

    assert (await verify_code(client, EMAIL, code)).status_code == 200


async def test_code_of_another_address_is_refused(client, code):
    assert (await verify_code(client, "other@example.org", code)).status_code == 401


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_code_expires_after_15_minutes(
    client, code, advance_time, age_minutes, expected_status
):
    advance_time(timedelta(minutes=age_minutes))

    assert (await verify_code(client, EMAIL, code)).status_code == expected_status


async def test_earlier_code_stays_valid_after_a_resend(client, code):
    await request_code(client, EMAIL)

    assert (await verify_code(client, EMAIL, code)).status_code == 200


async def test_one_success_invalidates_every_code(client, mail_sink, code):
    await sign_in(client, mail_sink, EMAIL)

    assert (await verify_code(client, EMAIL, code)).status_code == 401


async def test_concurrent_uses_of_a_code_give_one_token(client, code):
    responses = await asyncio.gather(*(verify_code(client, EMAIL, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_request_with_a_lost_response_can_be_repeated(client, code):
    request_id = str(uuid4())
    first = await verify_code(client, EMAIL, code, id=request_id)

    second = await verify_code(client, EMAIL, code, id=request_id)

    assert second.json()["user"] == first.json()["user"]


async def test_repeated_request_still_needs_the_code(client, code):
    request_id = str(uuid4())
    await verify_code(client, EMAIL, code, id=request_id)

    assert (await verify_code(client, EMAIL, "wrong", id=request_id)).status_code == 401


async def test_invalid_invite_code_leaves_the_sign_in_code_valid(client, code):
    refusal = await verify_code(client, EMAIL, code, inviteCode="AAAA-BBBB-CCCC")

    retry = await verify_code(client, EMAIL, code)

    assert (refusal.status_code, refusal.json()["errorCode"]) == (422, "invite_code_invalid")
    assert retry.status_code == 200


async def test_invite_code_at_sign_in_makes_a_recruiter(client, factory, exhibitor, code):
    await factory.save(InviteCode(code="AAAA-BBBB-CCCC", exhibitor_id=exhibitor.id, email=EMAIL))

    response = await verify_code(client, EMAIL, code, inviteCode="aaaa-bbbb-cccc")

    assert response.json()["user"]["role"] == "recruiter"


async def test_new_user_has_no_role_when_a_fair_has_recruiter_access(client, mail_sink, fair):
    user = (await sign_in(client, mail_sink, EMAIL))["user"]

    assert (user["role"], user["profile"]) == ("none", None)


@pytest.mark.parametrize(
    "fair_values",
    [
        {"has_recruiter_access": False},
        {"published": False},
        {"starts_at": BASE_TIMESTAMP, "ends_at": BASE_TIMESTAMP + ONE_HOUR},
    ],
)
async def test_new_user_is_a_seeker_when_no_upcoming_fair_has_recruiter_access(
    client, mail_sink, factory, fair_values
):
    await factory.create_fair(**fair_values)

    user = (await sign_in(client, mail_sink, EMAIL))["user"]

    assert user["role"] == "seeker"
    assert user["profile"]["profileCode"]
