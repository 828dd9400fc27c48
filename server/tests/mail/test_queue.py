import asyncio
from datetime import timedelta

import psycopg
import pytest
from sqlalchemy import text
from sqlmodel import select

from fairplanner.mail import pool, transport
from fairplanner.mail.attempts import DEFAULT_RETRY_POLICY, OUTAGE_RETRY_DELAY
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.mail.queue import (
    Attachment,
    enqueue_code_mail,
    enqueue_mail,
    find_outage_cause,
    purge_finished_mail,
)
from fairplanner.mail.sender import APPLICATION_NAME, run_mail_delivery
from fairplanner.migrations.runner import apply_migrations
from tests.faults.polling import TIMEOUT_SECONDS, wait_until
from tests.support.databases import create_temporary_database
from tests.support.mail_sink import find_free_port
from tests.support.queued_mail import wait_for_empty_queue

RECIPIENT = "dana@example.org"
NO_SUCH_USER = "550 5.1.1 No such user"


def build_invite(recipient=RECIPIENT, subject="Invite"):
    return QueuedMail(recipient=recipient, subject=subject, body="Your code")


def build_invites(count):
    return [build_invite(f"recruiter{index:02}@example.org") for index in range(count)]


def list_recipients(sink):
    return [message["To"] for message in sink.messages]


async def get_only_mail(database):
    return (await database.execute_autocommit(select(QueuedMail))).one()


async def test_two_workers_send_each_message_once(factory, database, sink, run_worker):
    invites = build_invites(60)

    async with run_worker(), run_worker():
        await factory.save(*invites)
        await wait_for_empty_queue(database)

    assert sorted(list_recipients(sink)) == [invite.recipient for invite in invites]


async def test_two_workers_share_three_reused_connections(factory, database, sink, run_worker):
    sink.behavior.latency_seconds = 0.01

    async with run_worker(), run_worker():
        await factory.save(*build_invites(20))
        await wait_for_empty_queue(database)

    assert sink.connection_count == 3


@pytest.mark.parametrize("refusal", ["421 4.7.0 Too many connections", "554 Too many connections"])
async def test_server_with_a_lower_connection_limit_gets_all_mail(
    factory, database, sink, worker, refusal
):
    await factory.save(build_invite())
    await wait_for_empty_queue(database)
    sink.behavior.max_connection_count = 1
    sink.behavior.connection_refusal = refusal

    await factory.save(*build_invites(10))
    await wait_for_empty_queue(database)

    assert (len(sink.messages), await find_outage_cause(database)) == (11, None)
    assert sink.refused_connection_count > 0


async def test_code_overtakes_older_mail(factory, database, settings, sink, run_worker):
    settings.smtp_max_connections = 1
    await factory.save(*build_invites(30))
    await enqueue_code_mail(database, "maya@example.org", "Code", "")

    async with run_worker():
        await wait_for_empty_queue(database)

    assert list_recipients(sink)[0] == "maya@example.org"


@pytest.mark.parametrize("reply", ["450 4.2.0 Greylisted", "421 4.3.2 Closing the connection"])
async def test_temporary_refusal_is_retried(factory, database, sink, worker, reply):
    sink.behavior.recipient_replies[RECIPIENT] = [reply]

    await factory.save(build_invite())
    await wait_for_empty_queue(database)

    assert list_recipients(sink) == [RECIPIENT]
    assert (await get_only_mail(database)).attempt_count == 1


async def test_refused_recipient_is_final_and_keeps_the_reply(factory, database, sink, worker):
    sink.behavior.recipient_replies[RECIPIENT] = [NO_SUCH_USER]

    await factory.save(build_invite())
    await wait_for_empty_queue(database)

    mail = await get_only_mail(database)
    assert (mail.status, mail.last_error) == (MailStatus.BOUNCED, NO_SUCH_USER)


async def test_refused_content_is_final(factory, database, sink, worker):
    sink.behavior.data_replies = ["554 5.7.1 Spam"]

    await factory.save(build_invite())
    await wait_for_empty_queue(database)

    assert (await get_only_mail(database)).status == MailStatus.BOUNCED


async def test_line_break_in_the_subject_bounces(factory, database, sink, worker):
    await factory.save(build_invite(subject="Hello\nX-Injected: yes"))
    await wait_for_empty_queue(database)

    assert ((await get_only_mail(database)).status, sink.messages) == (MailStatus.BOUNCED, [])


async def test_failing_messages_delay_no_other(factory, sink, worker):
    sink.behavior.stalled_recipients = {"stalled@example.org"}
    sink.behavior.recipient_replies = {"full@example.org": ["452 Mailbox full"] * 100}
    await factory.save(build_invite("stalled@example.org"), build_invite("full@example.org"))

    await factory.save(*build_invites(10))
    await wait_until(lambda: len(sink.messages) == 10)

    assert list_recipients(sink).count("stalled@example.org") == 0
    sink.behavior.stalled_recipients.clear()


async def test_stalled_quit_causes_no_duplicate(factory, database, sink, run_worker, monkeypatch):
    monkeypatch.setattr(pool, "IDLE_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(transport, "QUIT_TIMEOUT_SECONDS", 0.05)
    sink.behavior.is_quit_stalled = True

    async with run_worker():
        await factory.save(build_invite())
        await wait_until(lambda: sink.quit_count and not sink.open_connections)
        await wait_for_empty_queue(database)

    assert list_recipients(sink) == [RECIPIENT]


async def test_mail_goes_out_after_an_outage(
    factory, database, settings, sink, run_worker, advance_time
):
    settings.smtp_port = find_free_port()
    await factory.save(build_invite())
    async with run_worker(), asyncio.timeout(TIMEOUT_SECONDS):
        while not await find_outage_cause(database):  # noqa: ASYNC110
            await asyncio.sleep(0.02)
    settings.smtp_port = sink.port
    advance_time(OUTAGE_RETRY_DELAY)

    async with run_worker():
        await wait_for_empty_queue(database)

    assert (list_recipients(sink), await find_outage_cause(database)) == ([RECIPIENT], None)


async def test_stopping_worker_finishes_the_message_in_flight(factory, database, sink, run_worker):
    sink.behavior.latency_seconds = 0.03
    await factory.save(build_invite())

    async with run_worker():
        await wait_until(lambda: sink.connection_count)

    assert (await get_only_mail(database)).status == MailStatus.SENT


async def test_sending_resumes_after_the_lock_is_lost(factory, database, sink, worker):
    await factory.save(build_invite("first@example.org"))
    await wait_for_empty_queue(database)
    await database.execute_autocommit(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )
    await wait_until(lambda: not sink.open_connections)

    await factory.save(build_invite())
    await wait_for_empty_queue(database)

    assert list_recipients(sink) == ["first@example.org", RECIPIENT]


async def test_mail_expires_at_the_maximum_age(factory, database, run_worker, advance_time):
    await factory.save(build_invite())
    advance_time(DEFAULT_RETRY_POLICY.max_age + timedelta(seconds=1))

    async with run_worker():
        await wait_for_empty_queue(database)

    assert (await get_only_mail(database)).status == MailStatus.EXPIRED


async def test_content_is_erased_once_sent(session, database, sink, worker):
    attachment = Attachment("interview.ics", "text/calendar", b"BEGIN:VCALENDAR")
    enqueue_mail(session, RECIPIENT, "Interview", "At noon", attachment)
    await session.commit()

    await wait_for_empty_queue(database)

    mail = await get_only_mail(database)
    assert sink.messages[0].is_multipart()
    assert (mail.subject, mail.body, mail.attachment_content) == ("", "", None)


async def test_purge_keeps_only_bounces(factory, database, session, sink, worker, advance_time):
    sink.behavior.recipient_replies[RECIPIENT] = [NO_SUCH_USER]
    await factory.save(build_invite(), build_invite("sam@example.org"))
    await wait_for_empty_queue(database)
    advance_time(timedelta(days=90))

    await purge_finished_mail(session)

    assert (await session.exec(select(QueuedMail.recipient))).all() == [RECIPIENT]


async def test_mail_queued_by_the_first_release_is_sent(app, settings, sink):
    with create_temporary_database() as url:
        apply_migrations(url, "0001")
        with psycopg.connect(url) as connection:
            connection.execute(
                "INSERT INTO queued_mail VALUES "
                "(gen_random_uuid(), %s, 'Invite', 'Your code', 3, now(), now())",
                [RECIPIENT],
            )
        apply_migrations(url)
        settings.database_url = url

        async with run_mail_delivery(settings, app.state.outcome_watcher):
            await wait_until(lambda: sink.messages)

    assert sink.messages[0].get_content().strip() == "Your code"
