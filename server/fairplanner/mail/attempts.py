"""Which mail is due, and what each attempt to send it changes in its row."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.inbox.models import Feedback
from fairplanner.mail.models import IS_QUEUED, MailOutage, MailStatus, QueuedMail
from fairplanner.mail.queue import enqueue_mail


@dataclass(frozen=True)
class RetryPolicy:
    max_delay_seconds: int
    max_age: timedelta


CODE_RETRY_POLICY = RetryPolicy(max_delay_seconds=15, max_age=timedelta(minutes=30))
DEFAULT_RETRY_POLICY = RetryPolicy(max_delay_seconds=600, max_age=timedelta(days=14))
# During an outage only one-time codes cause more frequent connection attempts than this.
OUTAGE_RETRY_DELAY = timedelta(seconds=30)

_SELECT_DUE_MAIL = (
    select(QueuedMail)
    .where(IS_QUEUED, col(QueuedMail.next_attempt_at) <= bindparam("now"))
    .order_by(col(QueuedMail.has_code).desc(), col(QueuedMail.next_attempt_at))
    .limit(bindparam("max_count"))
)
_UPDATE_QUEUED_MAIL = (
    update(QueuedMail).where(IS_QUEUED).execution_options(synchronize_session=False)
)
_FINISH_MAIL = _UPDATE_QUEUED_MAIL.where(col(QueuedMail.id) == any_(bindparam("mail_ids"))).values(
    status=bindparam("final_status"),
    last_error=bindparam("error"),
    finished_at=bindparam("now"),
    subject="",
    body="",
    attachment_content=None,
    bounce_recipient=None,
    bounce_notice=None,
)


@dataclass(frozen=True)
class Attempt:
    mail: QueuedMail
    status: MailStatus
    """`QUEUED` schedules a retry."""
    error: str | None = None


def _get_retry_policy(mail: QueuedMail) -> RetryPolicy:
    return CODE_RETRY_POLICY if mail.has_code else DEFAULT_RETRY_POLICY


def is_expired(mail: QueuedMail) -> bool:
    return get_current_time() - mail.created_at > _get_retry_policy(mail).max_age


async def find_due_mail(session: AsyncSession, max_count: int) -> Sequence[QueuedMail]:
    """Return one-time codes first, and within each kind the mail that has waited longest."""
    parameters = {"now": get_current_time(), "max_count": max_count}
    return (await session.exec(_SELECT_DUE_MAIL, params=parameters)).all()


async def finish_mail(
    session: AsyncSession, mail_ids: list[UUID], status: MailStatus, error: str | None = None
) -> None:
    """Store the outcome of the mail that is still queued, and erase its content."""
    values = {"final_status": status, "error": error, "now": get_current_time()}
    await session.exec(_FINISH_MAIL, params={"mail_ids": mail_ids, **values})


async def _schedule_retry(session: AsyncSession, mail: QueuedMail, error: str | None) -> None:
    delay_seconds = min(2**mail.attempt_count, _get_retry_policy(mail).max_delay_seconds)
    await session.exec(
        _UPDATE_QUEUED_MAIL.where(col(QueuedMail.id) == mail.id).values(
            last_error=error,
            attempt_count=mail.attempt_count + 1,
            next_attempt_at=get_current_time() + timedelta(seconds=delay_seconds),
        )
    )


def _report_bounce(session: AsyncSession, mail: QueuedMail) -> None:
    if mail.bounce_recipient and mail.bounce_notice:
        subject = f"Not delivered: {mail.subject}"
        enqueue_mail(session, mail.bounce_recipient, subject, mail.bounce_notice)
    elif mail.bounce_notice:
        session.add(Feedback(message=mail.bounce_notice, is_bounce_notice=True))


async def record_attempts(session: AsyncSession, attempts: Sequence[Attempt]) -> None:
    if sent_ids := [attempt.mail.id for attempt in attempts if attempt.status == MailStatus.SENT]:
        await finish_mail(session, sent_ids, MailStatus.SENT)
    for attempt in attempts:
        if attempt.status == MailStatus.QUEUED:
            await _schedule_retry(session, attempt.mail, attempt.error)
        elif attempt.status != MailStatus.SENT:
            _report_bounce(session, attempt.mail)
            await finish_mail(session, [attempt.mail.id], attempt.status, attempt.error)


async def record_outage(session: AsyncSession, cause: str | None) -> None:
    """Store why no mail can be sent, and postpone all mail but codes. None ends the outage."""
    await session.exec(delete(MailOutage))
    if cause is None:
        return
    session.add(MailOutage(cause=cause))
    retry_time = get_current_time() + OUTAGE_RETRY_DELAY
    await session.exec(
        _UPDATE_QUEUED_MAIL.where(
            ~col(QueuedMail.has_code), col(QueuedMail.next_attempt_at) < retry_time
        ).values(next_attempt_at=retry_time)
    )
