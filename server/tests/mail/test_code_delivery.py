import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlmodel import select

from fairplanner.auth import sign_in_codes
from fairplanner.mail.models import QueuedMail
from tests.faults.polling import TIMEOUT_SECONDS
from tests.support.api_calls import request_code, verify_code
from tests.support.mail_sink import find_free_port
from tests.support.queued_mail import wait_for_empty_queue

EMAIL = "maya@example.org"
NO_SUCH_USER = "550 5.1.1 No such user"


@pytest.fixture
def short_timeout(monkeypatch):
    monkeypatch.setattr(sign_in_codes, "OUTCOME_TIMEOUT_SECONDS", 0.05)


@pytest.fixture
async def delivery(client, sink, short_timeout):
    """A code that is queued, because no worker is running."""
    return (await request_code(client, EMAIL)).json()


@pytest.fixture
def empty_queue(database, run_worker):
    async def run_until_empty():
        async with run_worker():
            await wait_for_empty_queue(database)

    return run_until_empty


async def get_status(client, delivery):
    return (await client.get(f"/auth/code-deliveries/{delivery['id']}")).json()["status"]


async def wait_for_refusal(client):
    """Request codes until the sender has noticed the outage."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            response = await request_code(client, f"{uuid4().hex}@example.org")
            if response.status_code != 202:
                return response


async def test_simultaneous_requests_each_get_one_working_code(client, database, sink, worker):
    sink.behavior.max_connection_count = 3
    emails = [f"seeker{index}@example.org" for index in range(30)]

    await asyncio.gather(*(request_code(client, email) for email in emails))
    await wait_for_empty_queue(database)

    responses = [await verify_code(client, email, sink.get_sign_in_code(email)) for email in emails]
    assert {response.status_code for response in responses} == {200}
    assert len(sink.messages) == len(emails)


async def test_refused_address_gives_422(client, sink, worker):
    sink.behavior.recipient_replies[EMAIL] = [NO_SUCH_USER]

    response = await request_code(client, EMAIL)

    assert (response.status_code, response.json()["errorCode"]) == (422, "address_refused")


async def test_slow_server_gives_202(client, sink, worker, short_timeout):
    sink.behavior.stalled_recipients = {EMAIL}

    response = await request_code(client, EMAIL)

    sink.behavior.stalled_recipients.clear()
    assert (response.status_code, response.json()["status"]) == (202, "queued")


async def test_queued_code_is_later_reported_as_sent(client, delivery, empty_queue):
    await empty_queue()

    assert await get_status(client, delivery) == "sent"


async def test_queued_code_is_later_reported_as_bounced(client, sink, delivery, empty_queue):
    sink.behavior.recipient_replies[EMAIL] = [NO_SUCH_USER]

    await empty_queue()

    assert await get_status(client, delivery) == "bounced"


async def test_code_that_waited_half_an_hour_expires(client, delivery, empty_queue, advance_time):
    advance_time(timedelta(minutes=31))

    await empty_queue()

    assert await get_status(client, delivery) == "expired"


async def test_repeated_request_adds_no_second_code_to_the_queue(client, delivery):
    assert (await request_code(client, EMAIL)).json()["id"] == delivery["id"]


async def test_queue_does_not_hold_the_code(database, sink, delivery, empty_queue):
    row = (await database.execute_autocommit(select(QueuedMail))).one()

    await empty_queue()

    assert sink.get_sign_in_code(EMAIL) not in " ".join(v for v in row if isinstance(v, str))


async def test_code_lifetime_starts_when_it_is_sent(
    client, sink, delivery, empty_queue, advance_time
):
    advance_time(timedelta(minutes=10))
    await empty_queue()

    advance_time(timedelta(minutes=14))

    assert (await verify_code(client, EMAIL, sink.get_sign_in_code(EMAIL))).status_code == 200


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"smtp_port": find_free_port()}, id="closed port"),
        pytest.param({"smtp_password": SecretStr("wrong")}, id="wrong password"),
        pytest.param({"smtp_username": None}, id="no account"),
        pytest.param({"smtp_ca_file": None}, id="untrusted certificate"),
    ],
)
async def test_unusable_server_gives_503(client, settings, run_worker, short_timeout, changes):
    for name, value in changes.items():
        setattr(settings, name, value)

    async with run_worker():
        response = await wait_for_refusal(client)

    assert (response.status_code, response.json()["errorCode"]) == (503, "mail_unavailable")


async def test_code_is_not_sent_in_clear_when_starttls_is_missing(
    client, settings, shared_mail_sink, run_worker, short_timeout
):
    settings.smtp_port = shared_mail_sink.port

    async with run_worker():
        response = await wait_for_refusal(client)

    assert (response.status_code, shared_mail_sink.messages) == (503, [])


@pytest.fixture
async def outage(client, settings, run_worker, short_timeout):
    settings.smtp_port = find_free_port()
    async with run_worker():
        await wait_for_refusal(client)
        yield


async def test_code_refused_during_an_outage_counts_against_no_limit(client, outage):
    statuses = [(await request_code(client, EMAIL)).status_code for _ in range(6)]

    assert statuses == [503] * 6


async def test_code_refused_during_an_outage_is_deleted(client, session, outage):
    await request_code(client, EMAIL)

    assert EMAIL not in (await session.exec(select(QueuedMail.recipient))).all()
