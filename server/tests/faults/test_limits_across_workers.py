import asyncio
from collections import Counter

from fairplanner.http.body_limit import MEBIBYTE
from tests.support.api_calls import request_code, verify_code


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_code_limit_holds(client, seeker):
    statuses = await count_statuses(request_code(client, seeker.email) for _ in range(20))

    assert statuses == {204: 5, 429: 15}


async def test_code_limit_per_ip_address_holds(client, settings):
    limit = settings.code_requests_per_ip_per_hour
    headers = {"X-Forwarded-For": "192.0.2.1"}

    statuses = await count_statuses(
        client.post("/auth/request-code", json={"email": f"s{index}@example.org"}, headers=headers)
        for index in range(limit + 10)
    )

    assert statuses == {204: limit, 429: 10}


async def test_failed_sign_in_limit_holds(client, seeker):
    statuses = await count_statuses(verify_code(client, seeker.email, "wrong") for _ in range(25))

    assert statuses == {401: 10, 429: 15}


async def test_failed_profile_code_limit_holds(client, recruiter):
    statuses = await count_statuses(
        client.get(f"/seekers/ZZZZ{index:02}", headers=recruiter.headers) for index in range(40)
    )

    assert statuses == {404: 30, 429: 10}


async def test_failed_invite_code_limit_holds(client, seeker):
    statuses = await count_statuses(
        client.post("/me/memberships", json={"inviteCode": f"AAAA-{index}"}, headers=seeker.headers)
        for index in range(40)
    )

    assert statuses == {422: 30, 429: 10}


async def test_feedback_limit_holds(client, settings):
    statuses = await count_statuses(
        client.post("/feedback", json={"message": "Hello"}) for _ in range(20)
    )

    assert statuses[201] == settings.feedback_per_ip_per_hour
    assert set(statuses) == {201, 429}


async def test_invite_request_limit_holds(client, settings, fair):
    body = {"name": "Dana", "organization": "Cedar Ridge", "fairId": str(fair.id)}

    statuses = await count_statuses(
        client.post("/invite-requests", json=body | {"email": f"dana{index}@example.org"})
        for index in range(20)
    )

    assert statuses[201] == settings.invite_requests_per_ip_per_hour
    assert set(statuses) == {201, 429}


async def test_body_limit_holds(client):
    response = await client.post("/feedback", json={"message": "x" * 2 * MEBIBYTE})

    assert (response.status_code, response.json()["errorCode"]) == (413, "body_too_large")
