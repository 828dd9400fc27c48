import asyncio

import pytest
from sqlmodel import SQLModel

from fairplanner.inbox.models import Feedback
from fairplanner.users.models import DeletedAccount
from tests.support.api_calls import (
    build_favorite,
    get_delta,
    put_batch,
    put_note,
    request_code,
    sign_in,
    verify_code,
)


async def find_tables_containing(database, *values):
    table_names = set()
    for table in SQLModel.metadata.sorted_tables:
        rows = (await database.execute_autocommit(table.select())).all()
        if any(str(value) in str(rows) for value in values):
            table_names.add(table.name)
    return table_names


async def test_deletion_leaves_only_the_tombstone(client, database, factory, seeker, exhibitor):
    await put_note(client, seeker, exhibitor, "private")
    await put_batch(client, seeker, "/favorites", build_favorite(exhibitor))
    await request_code(client, seeker.email)
    await factory.save(Feedback(user_id=seeker.id, message="private"))

    await client.delete("/me", headers=seeker.headers)

    table_names = await find_tables_containing(database, seeker.id, seeker.email, "private")
    assert table_names == {"deleted_account"}


async def test_deletion_removes_memberships(client, database, recruiter):
    await client.delete("/me", headers=recruiter.headers)

    assert await find_tables_containing(database, recruiter.id) == {"deleted_account"}


async def test_deletion_retires_the_profile_code(client, session, seeker):
    await client.delete("/me", headers=seeker.headers)

    assert (await session.get(DeletedAccount, seeker.id)).profile_code == seeker.profile_code


async def test_deletion_keeps_other_users_data(client, factory, seeker, exhibitor):
    other_seeker = await factory.create_seeker()
    await put_note(client, other_seeker, exhibitor, "kept")

    await client.delete("/me", headers=seeker.headers)

    assert len((await get_delta(client, other_seeker, "/notes"))["items"]) == 1


@pytest.mark.parametrize("path", ["/me", "/notes", "/fairs/{fair_id}/exhibitors"])
async def test_other_phones_are_told_that_the_account_is_deleted(client, seeker, fair, path):
    await client.delete("/me", headers=seeker.headers)

    response = await client.get(path.format(fair_id=fair.id), headers=seeker.headers)

    assert (response.status_code, response.json()["errorCode"]) == (401, "account_deleted")


async def test_signing_in_after_deletion_creates_a_new_account(client, mail_sink, seeker):
    await client.delete("/me", headers=seeker.headers)

    user = (await sign_in(client, mail_sink, seeker.email))["user"]

    assert user["id"] != str(seeker.id)


async def test_writes_concurrent_with_deletion_leave_no_data(client, database, seeker, exhibitor):
    await asyncio.gather(
        client.delete("/me", headers=seeker.headers),
        *(put_note(client, seeker, exhibitor, f"private {index}") for index in range(20)),
    )

    assert await find_tables_containing(database, seeker.id, "private") == {"deleted_account"}


async def test_deletion_does_not_deadlock_with_a_sign_in(client, factory, mail_sink):
    for _ in range(10):
        seeker = await factory.create_seeker()
        await request_code(client, seeker.email)

        deletion, verification = await asyncio.gather(
            client.delete("/me", headers=seeker.headers),
            verify_code(client, seeker.email, mail_sink.get_sign_in_code(seeker.email)),
        )

        assert deletion.status_code == 204
        assert verification.status_code in (200, 401)


async def test_deletion_removes_a_message_sent_while_signed_out(client, database, seeker):
    await client.post("/feedback", json={"message": "Help", "replyEmail": seeker.email})

    await client.delete("/me", headers=seeker.headers)

    assert "feedback" not in await find_tables_containing(database, seeker.email)
