import pytest
from sqlalchemy import delete, select

from fairplanner.users.models import User


@pytest.fixture
async def lost_seeker(database, seeker):
    """A seeker who signed up after the backup that was restored."""
    await database.execute_autocommit(delete(User))
    return seeker


async def recover(client, account, profile_code):
    body = {"profileCode": profile_code}
    return await client.post("/me/recovery", json=body, headers=account.headers)


@pytest.mark.parametrize("path", ["/me", "/fairs/{id}/tips", "/notifications?fairId={id}"])
async def test_authentication_inserts_no_user(client, database, lost_seeker, fair, path):
    response = await client.get(path.format(id=fair.id), headers=lost_seeker.headers)

    assert (response.status_code, response.json()["errorCode"]) == (401, "account_missing")
    assert (await database.execute_autocommit(select(User.id))).all() == []


async def test_recovery_keeps_id_address_and_profile_code(client, lost_seeker):
    await recover(client, lost_seeker, lost_seeker.profile_code)

    user = (await client.get("/me", headers=lost_seeker.headers)).json()

    assert (user["id"], user["email"]) == (str(lost_seeker.id), lost_seeker.email)
    assert (user["role"], user["profile"]["profileCode"]) == ("seeker", lost_seeker.profile_code)


async def test_recovery_without_a_code_assigns_no_role(client, lost_seeker):
    assert (await recover(client, lost_seeker, None)).json()["role"] == "none"


async def test_recovery_does_not_take_another_seekers_code(client, factory, lost_seeker):
    other_seeker = await factory.create_seeker()

    user = (await recover(client, lost_seeker, other_seeker.profile_code)).json()

    assert user["profile"]["profileCode"] != other_seeker.profile_code


async def test_recovery_replaces_a_malformed_code(client, lost_seeker):
    user = (await recover(client, lost_seeker, "0")).json()

    assert len(user["profile"]["profileCode"]) == 6


async def test_recovery_leaves_a_stored_account_unchanged(client, seeker):
    user = (await client.get("/me", headers=seeker.headers)).json()

    assert (await recover(client, seeker, "ZZZZZZ")).json() == user


async def test_recovery_cannot_take_over_an_address(client, factory, lost_seeker):
    await factory.create_user(email=lost_seeker.email)

    response = await recover(client, lost_seeker, None)

    assert (response.status_code, response.json()["errorCode"]) == (401, "token_invalid")


async def test_deleted_account_is_not_recovered(client, seeker):
    await client.delete("/me", headers=seeker.headers)

    response = await recover(client, seeker, seeker.profile_code)

    assert (response.status_code, response.json()["errorCode"]) == (401, "account_deleted")
