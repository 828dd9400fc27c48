import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from fairplanner.core.clock import get_current_time
from fairplanner.mail.models import QueuedMail
from fairplanner.mail.queue import MAX_MAIL_AGE, MAX_RETRY_SECONDS
from tests.support.mail_sink import find_free_port
from tests.support.queued_mail import run_mail_job

RECIPIENT = "dana@example.org"
MAX_RETRY_DELAY = timedelta(seconds=MAX_RETRY_SECONDS)


@pytest.fixture
async def queued_mail(factory):
    await factory.save(QueuedMail(recipient=RECIPIENT, subject="Invite", body="Your code"))


async def test_concurrent_jobs_send_each_message_once(factory, database, settings, mail_sink):
    subjects = [f"Invite {index}" for index in range(10)]
    await factory.save(*(QueuedMail(recipient=RECIPIENT, subject=s, body="") for s in subjects))

    await asyncio.gather(*(run_mail_job(database, settings) for _ in range(4)))

    assert sorted(message["Subject"] for message in mail_sink.messages) == subjects


async def test_mail_goes_out_after_an_outage(
    database, settings, mail_sink, advance_time, queued_mail
):
    unreachable_settings = settings.model_copy(update={"smtp_port": find_free_port()})
    for _ in range(12):
        await run_mail_job(database, unreachable_settings)
        advance_time(MAX_RETRY_DELAY)

    await run_mail_job(database, settings)

    assert len(mail_sink.list_messages(RECIPIENT)) == 1


async def test_refused_mail_waits_without_blocking_the_queue(
    factory, database, settings, mail_sink, time_machine, queued_mail
):
    time_machine.move_to(get_current_time(), tick=False)
    mail_sink.is_refusing = True
    await run_mail_job(database, settings)
    mail_sink.is_refusing = False
    await factory.save(QueuedMail(recipient="sam@example.org", subject="Invite", body=""))

    await run_mail_job(database, settings)

    assert [message["To"] for message in mail_sink.messages] == ["sam@example.org"]


async def test_undeliverable_mail_is_discarded_at_the_maximum_age(
    database, session, settings, mail_sink, advance_time, queued_mail
):
    mail_sink.is_refusing = True
    advance_time(MAX_MAIL_AGE + MAX_RETRY_DELAY)

    await run_mail_job(database, settings)

    assert (await session.exec(select(QueuedMail))).all() == []
