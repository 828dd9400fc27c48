import asyncio
from unittest.mock import patch

import pytest

from fairplanner.auth import sign_in_codes
from tests.support.api_calls import request_code, sign_in, verify_code
from tests.support.factories import ONE_HOUR

pytestmark = pytest.mark.usefixtures("mail_sink")

EMAIL = "maya@example.org"


async def request_codes(client, count):
    return [(await request_code(client, EMAIL)).status_code for _ in range(count)]


async def fail_sign_ins(client, count):
    return [(await verify_code(client, EMAIL, "wrong")).status_code for _ in range(count)]


async def test_sixth_code_in_an_hour_is_refused_with_the_limit(client):
    await request_codes(client, 5)

    response = await request_code(client, EMAIL)

    assert response.status_code == 429
    assert "5 sign-in codes per hour" in response.json()["detail"]
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_code_limit_resets_after_an_hour(client, advance_time):
    await request_codes(client, 6)

    advance_time(ONE_HOUR)

    assert await request_codes(client, 6) == [204] * 5 + [429]


async def test_code_limit_of_one_address_does_not_affect_another(client):
    await request_codes(client, 6)

    assert (await request_code(client, "other@example.org")).status_code == 204


async def test_code_requests_are_limited_per_ip_address(client, settings):
    settings.code_requests_per_ip_per_hour = 2

    responses = [await request_code(client, f"user{index}@example.org") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_ten_failures_in_an_hour_block_the_right_code(client, mail_sink):
    await request_code(client, EMAIL)
    await fail_sign_ins(client, 10)

    response = await verify_code(client, EMAIL, mail_sink.get_sign_in_code(EMAIL))

    assert response.status_code == 429
    assert "10 failed sign-in attempts per hour" in response.json()["detail"]


async def test_thirty_failures_in_a_day_block_the_next_hour(client, advance_time):
    for _ in range(3):
        assert await fail_sign_ins(client, 11) == [401] * 10 + [429]
        advance_time(ONE_HOUR)

    response = await verify_code(client, EMAIL, "wrong")

    assert "30 failed sign-in attempts per day" in response.json()["detail"]


async def test_successful_sign_in_is_not_counted_as_a_failure(client, mail_sink):
    await sign_in(client, mail_sink, EMAIL)

    assert await fail_sign_ins(client, 11) == [401] * 10 + [429]


async def test_concurrent_guesses_cannot_exceed_the_limit(client):
    responses = await asyncio.gather(*(verify_code(client, EMAIL, "wrong") for _ in range(25)))

    assert [response.status_code for response in responses].count(401) == 10


async def test_concurrent_guesses_past_the_limit_are_not_compared(client):
    await request_code(client, EMAIL)

    with patch.object(sign_in_codes, "derive_code", wraps=sign_in_codes.derive_code) as spy:
        await asyncio.gather(*(verify_code(client, EMAIL, "wrong") for _ in range(25)))

    assert spy.call_count == 10


async def test_bounced_code_counts_against_the_limit(client, mail_sink):
    mail_sink.behavior.recipient_replies[EMAIL] = ["550 5.1.1 No such user"] * 6

    assert await request_codes(client, 6) == [422] * 5 + [429]
