"""E-mail that tells a seeker of an interview, with a calendar entry."""

from datetime import UTC
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event, vCalAddress, vText
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.clock import get_current_time
from fairplanner.interviews.models import CancelReason, Interview, InterviewStatus
from fairplanner.mail.messages import SENDER_PLACEHOLDER
from fairplanner.mail.queue import Attachment, enqueue_mail
from fairplanner.users.models import User

CANCEL_EXPLANATIONS = {
    CancelReason.EXHIBITOR_WITHDRAWN: "They are no longer attending the fair.",
    CancelReason.INTERVIEWER_REMOVED: "The interviewer is no longer at their booth.",
    CancelReason.SCHEDULE_CHANGED: "The organizer has changed the fair's interview times.",
}


class _CalendarText(vText):
    """Escapes every backslash. `vText` turns a backslash before "N" into a line break."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


def _format_start(interview: Interview, fair: Fair) -> str:
    """Such as "Tuesday, April 13, 1:30 PM CDT"."""
    start = interview.starts_at.astimezone(ZoneInfo(fair.time_zone))
    return f"{start:%A, %B} {start.day}, {start.hour % 12 or 12}:{start:%M %p %Z}"


def _format_location(interview: Interview, fair: Fair) -> str:
    return ", ".join(part for part in (interview.location, fair.venue, fair.city) if part)


def _build_calendar(
    interview: Interview, exhibitor: Exhibitor, fair: Fair, seeker: User, description: str
) -> Attachment:
    """Calendars update or remove the entry that has the same UID and a lower sequence."""
    is_canceled = interview.status == InterviewStatus.CANCELED
    method = "CANCEL" if is_canceled else "REQUEST"
    event = Event()
    event.add("uid", str(interview.id))
    event.add("sequence", interview.calendar_sequence)
    event.add("dtstamp", get_current_time())
    event.add("dtstart", interview.starts_at.astimezone(UTC))
    event.add("dtend", interview.ends_at.astimezone(UTC))
    event.add("summary", _CalendarText(f"Interview with {exhibitor.name}"))
    event.add("location", _CalendarText(_format_location(interview, fair)))
    event.add("description", _CalendarText(description))
    event.add("status", "CANCELLED" if is_canceled else "CONFIRMED")
    event.add(
        "organizer", vCalAddress(f"mailto:{SENDER_PLACEHOLDER}"), parameters={"CN": "Fair Planner"}
    )
    # The answer is given in the app: no one reads a calendar's reply.
    event.add("attendee", vCalAddress(f"mailto:{seeker.email}"), parameters={"RSVP": "FALSE"})
    calendar = Calendar()
    calendar.add("prodid", "-//Teacher Fair Planner//Interviews//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(event)
    return Attachment(
        "interview.ics", f"text/calendar; method={method}; charset=utf-8", calendar.to_ical()
    )


def _compose_text(interview: Interview, previous: Interview | None, name: str) -> tuple[str, str]:
    """Return the subject and the first paragraph. `name` is the exhibitor's."""
    if interview.status == InterviewStatus.CANCELED:
        explanation = CANCEL_EXPLANATIONS.get(
            interview.cancel_reason or CancelReason.BY_RECRUITER, ""
        )
        return (
            f"Interview canceled: {name}",
            f"Your interview with {name} is canceled. {explanation}".strip(),
        )
    request = "Accept or decline it under My Day in Fair Planner."
    if previous is None:
        return f"Interview offer: {name}", f"{name} would like to interview you. {request}"
    if interview.starts_at != previous.starts_at:
        return (
            f"Interview moved: {name}",
            f"{name} has moved your interview to a new time. {request}",
        )
    return f"Interview updated: {name}", f"Your interview with {name} has new details."


def should_notify_seeker(interview: Interview, previous: Interview | None) -> bool:
    if (
        interview.is_private
        or interview.seeker_id is None
        or interview.ends_at < get_current_time()
    ):
        return False
    if previous is None:
        return interview.status.holds_slot
    if interview.status == InterviewStatus.CANCELED:
        return previous.status.holds_slot
    return interview.status.holds_slot and (
        interview.starts_at != previous.starts_at
        or interview.location != previous.location
        or interview.interviewer_id != previous.interviewer_id
    )


async def enqueue_seeker_mail(
    session: AsyncSession, interview: Interview, previous: Interview | None
) -> None:
    """`previous` is the interview before the change, or None for a new offer."""
    seeker = await session.get_one(User, interview.seeker_id)
    exhibitor = await session.get_one(Exhibitor, interview.exhibitor_id)
    fair = await session.get_one(Fair, interview.fair_id)
    subject, paragraph = _compose_text(interview, previous, exhibitor.name)
    details = {
        "When": _format_start(interview, fair),
        "Where": _format_location(interview, fair),
        "With": interview.interviewer_name,
        "Fair": fair.name,
    }
    lines = "\n".join(f"{label}: {value}" for label, value in details.items() if value)
    body = f"{paragraph}\n\n{lines}\n"
    calendar = _build_calendar(interview, exhibitor, fair, seeker, description=body)
    mail = enqueue_mail(session, seeker.email, subject, body, calendar)
    if interview.cancel_reason in CANCEL_EXPLANATIONS:
        # The booth did not cancel it. The organizer must not learn who interviews whom.
        mail.bounce_notice = (
            f"An interview with {exhibitor.name} at {fair.name} was canceled, and the e-mail to "
            "the job seeker could not be delivered. Unless they open the app, they may still "
            "come, so leave word at the location.\n\n"
            f"When: {details['When']}\nWhere: {details['Where']}"
        )
    elif interview.interviewer_id:
        interviewer = await session.get_one(User, interview.interviewer_id)
        mail.bounce_recipient = interviewer.email
        mail.bounce_notice = (
            f"Our e-mail to {seeker.display_name or 'your candidate'} about this interview could "
            "not be delivered. They will see the news only when they open Fair Planner, so tell "
            f"them yourself if you can.\n\n{lines}\n"
        )
