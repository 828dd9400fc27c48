import pytest

from tests.support.queued_mail import wait_for_empty_queue

MESSAGE = "My code never arrives.\nCan you help?"


async def post_feedback(client, headers=None, **overrides):
    return await client.post("/feedback", json={"message": MESSAGE} | overrides, headers=headers)


async def list_feedback(admin_client):
    return (await admin_client.get("/admin/feedback")).json()


async def test_anonymous_feedback_is_listed(client, admin_client):
    await post_feedback(client, replyEmail="maya@example.org")

    [feedback] = await list_feedback(admin_client)

    expected_fields = {"message": MESSAGE, "replyEmail": "maya@example.org", "userId": None}
    assert feedback.items() >= expected_fields.items()


async def test_reply_address_defaults_to_the_users(client, admin_client, seeker):
    await post_feedback(client, seeker.headers)

    [feedback] = await list_feedback(admin_client)

    assert (feedback["userId"], feedback["replyEmail"]) == (str(seeker.id), seeker.email)


async def test_unusable_token_does_not_block_feedback(client):
    response = await post_feedback(client, {"Authorization": "Bearer lapsed"})

    assert response.status_code == 201


@pytest.mark.parametrize("message", ["", " \n ", "x" * 2001], ids=["empty", "blank", "too_long"])
async def test_invalid_message_is_refused(client, message):
    response = await post_feedback(client, message=message)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["message"])


async def test_feedback_is_mailed_to_the_organizer(client, database, settings, mail_sink):
    await post_feedback(client)

    await wait_for_empty_queue(database)

    [message] = mail_sink.list_messages(settings.organizer_email)
    assert "My code never arrives." in message.get_content()


async def test_nothing_is_mailed_without_an_organizer_address(
    client, database, settings, mail_sink
):
    settings.organizer_email = None
    (await post_feedback(client)).raise_for_status()

    await wait_for_empty_queue(database)

    assert mail_sink.messages == []


async def test_account_deletion_removes_its_feedback(client, admin_client, seeker):
    await post_feedback(client, seeker.headers)

    await client.delete("/me", headers=seeker.headers)

    assert await list_feedback(admin_client) == []


async def test_handled_message_stays_in_the_organizers_list(client, admin_client):
    receipt = (await client.post("/feedback", json={"message": "Where do I park?"})).json()

    await admin_client.patch(f"/admin/feedback/{receipt['id']}", json={"isHandled": True})

    [feedback] = (await admin_client.get("/admin/feedback")).json()
    assert feedback["isHandled"] is True


async def test_repeated_id_stores_and_mails_one_message(client, admin_client, database, mail_sink):
    feedback_id = (await post_feedback(client)).json()["id"]

    response = await post_feedback(client, id=feedback_id)
    await wait_for_empty_queue(database)

    assert response.json() == {"id": feedback_id}
    assert (len(await list_feedback(admin_client)), len(mail_sink.messages)) == (1, 1)


async def test_users_open_message_is_not_stored_again(client, admin_client, seeker):
    await post_feedback(client, seeker.headers)

    await post_feedback(client, seeker.headers)

    assert len(await list_feedback(admin_client)) == 1


async def test_handled_message_can_be_sent_again(client, admin_client, seeker):
    feedback_id = (await post_feedback(client, seeker.headers)).json()["id"]
    await admin_client.patch(f"/admin/feedback/{feedback_id}", json={"isHandled": True})

    await post_feedback(client, seeker.headers)

    assert len(await list_feedback(admin_client)) == 2
