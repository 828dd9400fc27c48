import asyncio
from uuid import uuid4

import pytest
from sqlmodel import select

from fairplanner.mail.models import QueuedMail
from tests.support.queued_mail import wait_for_empty_queue
from tests.support.recruiting_calls import (
    issue_invite_code,
    post_invite_request,
    redeem_invite_code,
)


@pytest.fixture
async def request_id(client, fair):
    return (await post_invite_request(client, fair)).json()["id"]


async def approve_request(admin_client, request_id, exhibitor):
    body = {"exhibitorId": str(exhibitor.id)}
    return await admin_client.post(f"/admin/invite-requests/{request_id}/approve", json=body)


async def decline_request(admin_client, request_id):
    return await admin_client.post(f"/admin/invite-requests/{request_id}/decline")


async def test_new_request_is_pending(client, fair):
    response = await post_invite_request(client, fair)

    assert (response.status_code, response.json()["status"]) == (201, "pending")


async def test_request_rejects_malformed_email(client, fair):
    response = await post_invite_request(client, fair, email="bad@")

    assert response.status_code == 422
    assert response.json()["fields"] == {"email": "Enter a valid e-mail address"}


async def test_request_rejects_line_break_in_organization(client, fair):
    response = await post_invite_request(client, fair, organization="ISD\r\nBcc: x@example.org")

    assert list(response.json()["fields"]) == ["organization"]


async def test_same_address_can_request_another_fair(client, factory, request_id):
    response = await post_invite_request(client, await factory.create_fair())

    assert response.status_code == 201


async def test_declined_address_can_request_again(client, admin_client, fair, request_id):
    await decline_request(admin_client, request_id)

    assert (await post_invite_request(client, fair)).status_code == 201


async def test_unpublished_fair_takes_no_request(client, factory):
    response = await post_invite_request(client, await factory.create_fair(published=False))

    assert (response.status_code, response.json()["errorCode"]) == (404, "fair_not_found")


async def test_fair_without_recruiter_access_takes_no_request(client, factory):
    fair = await factory.create_fair(has_recruiter_access=False)

    response = await post_invite_request(client, fair)

    assert response.json()["errorCode"] == "recruiter_access_unavailable"


async def test_organizer_is_told_of_a_request(database, settings, mail_sink, request_id):
    await wait_for_empty_queue(database)

    [message] = mail_sink.list_messages(settings.organizer_email)
    assert "Dana Ortiz (dana@example.org) of Cedar Ridge ISD" in message.get_content()


async def test_unknown_request_is_not_found(client):
    assert (await client.get(f"/invite-requests/{uuid4()}")).status_code == 404


async def test_public_status_omits_the_invite_code(client, admin_client, exhibitor, request_id):
    await approve_request(admin_client, request_id, exhibitor)

    response = await client.get(f"/invite-requests/{request_id}")

    assert response.json() == {"id": request_id, "status": "approved"}


async def test_approval_mails_the_invite_code(
    admin_client, database, settings, mail_sink, exhibitor, request_id
):
    approval = (await approve_request(admin_client, request_id, exhibitor)).json()
    await wait_for_empty_queue(database)

    [message] = mail_sink.list_messages("dana@example.org")
    assert approval["inviteCode"] in message.get_content()


async def test_approved_recruiter_gets_the_name_from_the_request(
    client, admin_client, factory, exhibitor, request_id
):
    approval = (await approve_request(admin_client, request_id, exhibitor)).json()

    response = await redeem_invite_code(client, await factory.create_user(), approval["inviteCode"])

    assert response.json()["displayName"] == "Dana Ortiz"


async def test_decline_is_mailed(admin_client, database, settings, mail_sink, request_id):
    await decline_request(admin_client, request_id)
    await wait_for_empty_queue(database)

    [message] = mail_sink.list_messages("dana@example.org")
    assert "declined" in message.get_content()


async def test_bounced_decline_is_in_the_inbox(admin_client, database, mail_sink, request_id):
    mail_sink.behavior.recipient_replies["dana@example.org"] = ["550 No such user"]

    await decline_request(admin_client, request_id)
    await wait_for_empty_queue(database)

    [notice] = (await admin_client.get("/admin/feedback")).json()
    assert notice["message"].startswith("You declined a request to recruit for")


async def test_approval_rejects_exhibitor_of_another_fair(admin_client, factory, request_id):
    exhibitor = await factory.create_exhibitor(await factory.create_fair())

    response = await approve_request(admin_client, request_id, exhibitor)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["exhibitorId"])


async def test_simultaneous_approvals_issue_one_code(admin_client, fair, exhibitor, request_id):
    await asyncio.gather(*(approve_request(admin_client, request_id, exhibitor) for _ in range(4)))

    assert len((await admin_client.get(f"/admin/fairs/{fair.id}/invite-codes")).json()) == 1


async def test_approved_request_cannot_be_declined(admin_client, exhibitor, request_id):
    await approve_request(admin_client, request_id, exhibitor)

    assert (await decline_request(admin_client, request_id)).status_code == 409


async def test_request_list_filters_by_fair_and_status(
    client, admin_client, factory, fair, request_id
):
    declined_request = (await post_invite_request(client, fair, email="sam@example.org")).json()
    await decline_request(admin_client, declined_request["id"])
    await post_invite_request(client, await factory.create_fair())

    response = await admin_client.get(f"/admin/invite-requests?fairId={fair.id}&status=pending")

    assert [request["id"] for request in response.json()] == [request_id]


async def test_account_deletion_removes_requests_codes_and_queued_mail(
    client, admin_client, factory, session, fair, exhibitor, request_id
):
    await approve_request(admin_client, request_id, exhibitor)
    account = await factory.create_user(email="dana@example.org")

    await client.delete("/me", headers=account.headers)

    assert (await admin_client.get("/admin/invite-requests")).json() == []
    assert (await admin_client.get(f"/admin/fairs/{fair.id}/invite-codes")).json() == []
    assert account.email not in (await session.exec(select(QueuedMail.recipient))).all()


async def test_request_with_a_lost_response_can_be_repeated(
    client, database, settings, mail_sink, fair, request_id
):
    response = await post_invite_request(client, fair, id=request_id)
    await wait_for_empty_queue(database)

    assert response.json() == {"id": request_id, "status": "pending"}
    assert len(mail_sink.list_messages(settings.organizer_email)) == 1


async def test_repeated_approval_gives_the_same_answer(admin_client, exhibitor, request_id):
    first = await approve_request(admin_client, request_id, exhibitor)

    second = await approve_request(admin_client, request_id, exhibitor)

    assert (second.status_code, second.json()) == (200, first.json())


async def test_repeated_decline_is_mailed_once(admin_client, database, mail_sink, request_id):
    responses = [await decline_request(admin_client, request_id) for _ in range(2)]
    await wait_for_empty_queue(database)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(mail_sink.list_messages("dana@example.org")) == 1


async def test_approval_reuses_the_code_of_an_invited_address(admin_client, exhibitor, request_id):
    issued_code = await issue_invite_code(admin_client, exhibitor)

    approval = (await approve_request(admin_client, request_id, exhibitor)).json()

    assert approval["inviteCode"] == issued_code["inviteCode"]


async def test_owner_of_the_address_sees_each_of_its_requests(
    client, admin_client, factory, fair, request_id
):
    await decline_request(admin_client, request_id)
    await post_invite_request(client, await factory.create_fair(name="Fall Fair"))
    await post_invite_request(client, fair, email="sam@example.org")
    account = await factory.create_user(email="dana@example.org")

    requests = (await client.get("/me/invite-requests", headers=account.headers)).json()

    assert [(request["fairName"], request["status"]) for request in requests] == [
        ("Fall Fair", "pending"),
        (fair.name, "declined"),
    ]
