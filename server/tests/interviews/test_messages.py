from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar
from sqlmodel import col, select

from fairplanner.mail.attempts import Attempt, record_attempts
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.users.models import User


@pytest.fixture
async def fair(factory):
    starts_at = datetime(2099, 4, 14, 18, 0, tzinfo=UTC)
    return await factory.create_fair(starts_at=starts_at, ends_at=starts_at + timedelta(hours=3))


async def list_mail(session):
    return (await session.exec(select(QueuedMail).order_by(col(QueuedMail.created_at)))).all()


def parse_calendar(mail):
    calendar = Calendar.from_ical(mail.attachment_content)
    return calendar["method"], calendar.events[0]


async def bounce_last_mail(session):
    mail = (await list_mail(session))[-1]
    await record_attempts(session, [Attempt(mail, MailStatus.BOUNCED, "550 No such user")])
    await session.commit()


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


async def test_calendar_entry_says_where_to_answer(session, offer):
    _, event = parse_calendar((await list_mail(session))[0])

    assert "Accept or decline it under My Day" in event["description"]


async def test_calendar_entry_names_a_new_interviewer(session, calls, recruiter, colleague, offer):
    await calls.put_item(recruiter, calls.build_edit(offer) | {"interviewerId": str(colleague.id)})

    _, event = parse_calendar((await list_mail(session))[-1])

    assert "With: Priya Nair" in event["description"]


async def test_calendar_entry_escapes_a_backslash(session, calls, recruiter, offer):
    await calls.put_item(recruiter, calls.build_edit(offer) | {"location": r"Hall B\North"})

    mail = (await list_mail(session))[-1]

    assert rb"LOCATION:Hall B\\North\, Convention Center" in mail.attachment_content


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
    await bounce_last_mail(session)

    _, notice = await list_mail(session)
    assert notice.recipient == recruiter.email
    assert notice.subject == "Not delivered: Interview offer: Cedar Ridge ISD"
    assert seeker.email not in notice.body


@pytest.fixture
async def withdrawal_notice(session, admin_client, exhibitor, offer):
    """The organizer's inbox entry after the mail of a withdrawal has bounced."""
    await admin_client.delete(f"/admin/exhibitors/{exhibitor.id}")
    await bounce_last_mail(session)
    [notice] = (await admin_client.get("/admin/feedback")).json()
    return notice


async def test_organizer_is_told_of_a_bounced_cancellation(withdrawal_notice):
    assert withdrawal_notice["isBounceNotice"]
    assert "Cedar Ridge ISD" in withdrawal_notice["message"]
    assert "When: Tuesday, April 14, 1:00 PM CDT" in withdrawal_notice["message"]


async def test_organizers_bounce_notice_does_not_identify_the_seeker(
    session, seeker, withdrawal_notice
):
    user = await session.get_one(User, seeker.id)

    assert user.display_name not in str(withdrawal_notice)
    assert user.email not in str(withdrawal_notice)


async def test_bounce_of_the_booths_cancellation_skips_the_organizer(
    session, admin_client, calls, recruiter, offer
):
    await calls.put_item(recruiter, calls.build_edit(offer, status="canceled"))

    await bounce_last_mail(session)

    assert (await list_mail(session))[-1].recipient == recruiter.email
    assert (await admin_client.get("/admin/feedback")).json() == []
