from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar
from sqlmodel import col, select

from fairplanner.mail.attempts import Attempt, record_attempts
from fairplanner.mail.models import MailStatus, QueuedMail


@pytest.fixture
async def fair(factory):
    starts_at = datetime(2099, 4, 14, 18, 0, tzinfo=UTC)
    return await factory.create_fair(starts_at=starts_at, ends_at=starts_at + timedelta(hours=3))


async def list_mail(session):
    return (await session.exec(select(QueuedMail).order_by(col(QueuedMail.created_at)))).all()


def parse_calendar(mail):
    calendar = Calendar.from_ical(mail.attachment_content)
    return calendar["method"], calendar.events[0]


async def test_offer_is_mailed_in_the_fairs_time_zone(session, seeker, offer):
    [mail] = await list_mail(session)

    assert (mail.recipient, mail.subject) == (seeker.email, "Interview offer: Cedar Ridge ISD")
    assert "When: Tuesday, April 14, 1:00 PM CDT" in mail.body


async def test_calendar_entry_has_the_slot_and_the_location(session, fair, offer):
    method, event = parse_calendar((await list_mail(session))[0])

    assert (method, event.start, event.duration) == (
        "REQUEST",
        fair.starts_at,
        timedelta(minutes=30),
    )
    assert event["location"] == "Table 4, Convention Center, Austin"


async def test_move_and_cancellation_revise_the_same_entry(session, calls, recruiter, offer):
    await calls.put_item(recruiter, calls.build_edit(offer, 2))
    await calls.put_item(recruiter, calls.build_edit(offer, status="canceled"))

    calendars = [parse_calendar(mail) for mail in await list_mail(session)]

    assert [(method, event["sequence"]) for method, event in calendars] == [
        ("REQUEST", 0),
        ("REQUEST", 1),
        ("CANCEL", 2),
    ]
    assert len({event["uid"] for _, event in calendars}) == 1


async def test_retry_and_answer_send_nothing(session, calls, recruiter, seeker, offer):
    await calls.put_item(recruiter, offer)
    await calls.put_item(seeker, calls.build_answer(offer, "accepted"))

    assert len(await list_mail(session)) == 1


async def test_rejected_offer_sends_nothing(
    session, calls, other_recruiter, other_exhibitor, seeker, offer
):
    await calls.put_item(other_recruiter, calls.build_offer(other_exhibitor, seeker))

    assert len(await list_mail(session)) == 1


async def test_interviewer_is_told_of_a_bounce_without_the_address(
    session, recruiter, seeker, offer
):
    [offer_mail] = await list_mail(session)

    await record_attempts(session, [Attempt(offer_mail, MailStatus.BOUNCED, "550 No such user")])

    _, notice = await list_mail(session)
    assert notice.recipient == recruiter.email
    assert notice.subject == "Not delivered: Interview offer: Cedar Ridge ISD"
    assert seeker.email not in notice.body
