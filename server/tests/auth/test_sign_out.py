from datetime import timedelta

import jwt
import pytest
from sqlmodel import select

from fairplanner.auth.models import EndedSignIn
from fairplanner.auth.sign_ins import purge_expired_sign_ins
from fairplanner.auth.tokens import ALGORITHM, SIGN_IN_LIFETIME, TOKEN_LIFETIME
from fairplanner.core.clock import get_current_time
from tests.support.api_calls import sign_in
from tests.support.factories import build_headers


async def sign_out(client, headers):
    return await client.post("/auth/sign-out", headers=headers)


async def refresh_headers(client, headers):
    return build_headers((await client.post("/auth/refresh", headers=headers)).json()["token"])


async def get_error_code(client, headers):
    return (await client.get("/me", headers=headers)).json().get("errorCode")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/me", None),
        ("PATCH", "/me", {}),
        ("DELETE", "/me", None),
        ("POST", "/me/recovery", {}),
        ("POST", "/auth/refresh", None),
        ("GET", "/notifications", None),
        ("GET", "/fairs/{fair_id}/exhibitors", None),
    ],
)
async def test_token_is_refused_after_sign_out(client, seeker, fair, method, path, body):
    await sign_out(client, seeker.headers)

    response = await client.request(
        method, path.format(fair_id=fair.id), json=body, headers=seeker.headers
    )

    assert (response.status_code, response.json()["errorCode"]) == (401, "token_invalid")


async def test_sign_out_ends_the_tokens_before_a_refresh(client, seeker):
    await sign_out(client, await refresh_headers(client, seeker.headers))

    assert await get_error_code(client, seeker.headers) == "token_invalid"


async def test_expired_token_ends_its_refreshed_tokens(client, seeker, advance_time):
    advance_time(timedelta(days=20))
    refreshed_headers = await refresh_headers(client, seeker.headers)
    advance_time(timedelta(days=20))

    await sign_out(client, seeker.headers)

    assert await get_error_code(client, refreshed_headers) == "token_invalid"


async def test_other_phones_stay_signed_in(client, mail_sink, seeker):
    other_phone = await sign_in(client, mail_sink, seeker.email)

    await sign_out(client, seeker.headers)

    assert await get_error_code(client, build_headers(other_phone["token"])) is None


async def test_sign_out_can_be_repeated(client, seeker):
    await sign_out(client, seeker.headers)

    assert (await sign_out(client, seeker.headers)).status_code == 204


async def test_refreshing_cannot_extend_a_sign_in_beyond_180_days(client, seeker, advance_time):
    headers = seeker.headers
    for _ in range(6):
        advance_time(timedelta(days=29))
        headers = await refresh_headers(client, headers)

    advance_time(timedelta(days=6))

    assert await get_error_code(client, headers) == "token_expired"


async def test_token_of_the_first_release_has_expired(client, settings, seeker):
    expires_at = get_current_time() + TOKEN_LIFETIME
    payload = {"sub": str(seeker.id), "email": seeker.email, "exp": expires_at}
    key = jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)

    assert await get_error_code(client, build_headers(jwt.encode(payload, key))) == "token_expired"


async def test_expired_token_learns_that_its_account_is_deleted(client, seeker, advance_time):
    await client.delete("/me", headers=seeker.headers)

    advance_time(TOKEN_LIFETIME)

    assert await get_error_code(client, seeker.headers) == "account_deleted"


async def test_sign_out_reports_a_deleted_account(client, seeker):
    await client.delete("/me", headers=seeker.headers)

    assert (await sign_out(client, seeker.headers)).json()["errorCode"] == "account_deleted"


@pytest.mark.parametrize(
    ("age", "expected_count"), [(SIGN_IN_LIFETIME - timedelta(hours=1), 1), (SIGN_IN_LIFETIME, 0)]
)
async def test_ended_sign_in_is_stored_until_it_expires(
    client, session, seeker, advance_time, age, expected_count
):
    await sign_out(client, seeker.headers)
    advance_time(age)

    await purge_expired_sign_ins(session)

    assert len((await session.exec(select(EndedSignIn))).all()) == expected_count
