from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import update

from fairplanner.users.models import User, UserRole
from tests.support.factories import build_headers


@pytest.mark.parametrize("headers", [{}, build_headers("garbage"), {"Authorization": "Basic YQ=="}])
async def test_missing_or_malformed_token_is_refused(client, headers):
    response = await client.get("/me", headers=headers)

    assert (response.status_code, response.json()["errorCode"]) == (401, "token_invalid")


async def test_token_signed_with_another_secret_is_refused(client, settings, seeker):
    settings.jwt_secret = SecretStr("k" * 32)

    assert (await client.get("/me", headers=seeker.headers)).status_code == 401


async def test_token_expires_after_30_days(client, seeker, advance_time):
    advance_time(timedelta(days=30))

    response = await client.get("/me", headers=seeker.headers)

    assert (response.status_code, response.json()["errorCode"]) == (401, "token_expired")


async def test_refreshed_token_lasts_another_30_days(client, seeker, advance_time):
    advance_time(timedelta(days=29))
    token = (await client.post("/auth/refresh", headers=seeker.headers)).json()["token"]

    advance_time(timedelta(days=29))

    assert (await client.get("/me", headers=build_headers(token))).status_code == 200


async def test_role_is_read_from_the_database(client, database, recruiter):
    await database.execute_autocommit(update(User).values(role=UserRole.NONE))

    assert (await client.get("/me", headers=recruiter.headers)).json()["role"] == "none"


async def test_user_token_is_not_an_admin_token(client, seeker):
    assert (await client.get("/admin/fairs", headers=seeker.headers)).status_code == 401


async def test_non_ascii_admin_token_is_refused(client):
    response = await client.get("/admin/fairs", headers={b"Authorization": b"Bearer \xe9"})

    assert response.status_code == 401
