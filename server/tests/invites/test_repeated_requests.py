"""An address has one pending request per fair, and an anonymous caller cannot detect it."""

import asyncio
from uuid import uuid4

import pytest

from tests.support.queued_mail import wait_for_empty_queue
from tests.support.recruiting_calls import post_invite_request


@pytest.fixture
async def first_id(client, fair):
    return (await post_invite_request(client, fair)).json()["id"]


@pytest.fixture
async def second_id(client, fair, first_id):
    return (await post_invite_request(client, fair, email=" Dana@Example.org ")).json()["id"]


async def list_request_ids(admin_client):
    return [request["id"] for request in (await admin_client.get("/admin/invite-requests")).json()]


async def test_second_request_is_answered_as_a_first_one(client, fair, first_id):
    request_id = str(uuid4())

    response = await post_invite_request(client, fair, id=request_id)

    assert (response.status_code, response.json()) == (201, {"id": request_id, "status": "pending"})


async def test_organizer_sees_only_the_first_request(admin_client, first_id, second_id):
    assert await list_request_ids(admin_client) == [first_id]


async def test_simultaneous_requests_store_one(client, admin_client, fair):
    responses = await asyncio.gather(*(post_invite_request(client, fair) for _ in range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    assert len(await list_request_ids(admin_client)) == 1


async def test_second_id_shows_the_answer_to_the_first_request(
    client, admin_client, first_id, second_id
):
    await admin_client.post(f"/admin/invite-requests/{first_id}/decline")

    response = await client.get(f"/invite-requests/{second_id}")

    assert response.json() == {"id": second_id, "status": "declined"}


async def test_retry_after_the_answer_adds_no_request(
    client, admin_client, fair, first_id, second_id
):
    await admin_client.post(f"/admin/invite-requests/{first_id}/decline")

    await post_invite_request(client, fair, id=second_id)

    assert await list_request_ids(admin_client) == [first_id]


async def test_address_is_told_once_of_its_pending_request(
    client, database, mail_sink, fair, first_id
):
    for _ in range(2):
        await post_invite_request(client, fair, organization="Birch Hollow")
    await wait_for_empty_queue(database)

    [message] = mail_sink.list_messages("dana@example.org")
    assert "already has a request to recruit for Cedar Ridge ISD" in message.get_content()


async def test_account_deletion_removes_the_second_id(client, factory, second_id):
    account = await factory.create_user(email="dana@example.org")

    await client.delete("/me", headers=account.headers)

    assert (await client.get(f"/invite-requests/{second_id}")).status_code == 404
