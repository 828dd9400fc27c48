"""Mail that is stored in the sender's transaction and retried until the mail server accepts it."""

import logging
from datetime import timedelta

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.core.settings import Settings
from fairplanner.mail.models import QueuedMail
from fairplanner.mail.transport import MailDeliveryError, send_mail

logger = logging.getLogger(__name__)

FIRST_RETRY_SECONDS = 5
MAX_RETRY_SECONDS = 600
# Without it, a message to a nonexistent mailbox would be retried forever.
MAX_MAIL_AGE = timedelta(days=14)


def enqueue_mail(session: AsyncSession, recipient: str, subject: str, body: str) -> None:
    session.add(QueuedMail(recipient=recipient, subject=subject, body=body))


def enqueue_organizer_mail(
    session: AsyncSession, settings: Settings, subject: str, body: str
) -> None:
    if settings.organizer_email:
        enqueue_mail(session, settings.organizer_email, subject, body)


async def delete_queued_mail(session: AsyncSession, recipient: str) -> None:
    await session.exec(delete(QueuedMail).where(col(QueuedMail.recipient) == recipient))


async def _claim_due_mail(session: AsyncSession) -> QueuedMail | None:
    result = await session.exec(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_current_time())
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return result.first()


async def _record_failure(session: AsyncSession, mail: QueuedMail) -> None:
    now = get_current_time()
    if now - mail.created_at > MAX_MAIL_AGE:
        logger.error("Discarded mail %s after %d attempts", mail.id, mail.attempt_count + 1)
        await session.delete(mail)
        return
    retry_seconds = min(FIRST_RETRY_SECONDS * 2**mail.attempt_count, MAX_RETRY_SECONDS)
    mail.attempt_count += 1
    mail.next_attempt_at = now + timedelta(seconds=retry_seconds)


async def deliver_due_mail(session: AsyncSession, settings: Settings) -> None:
    """Send each due message under its row lock, so that a worker that dies releases it."""
    while mail := await _claim_due_mail(session):
        try:
            await send_mail(settings, mail.recipient, mail.subject, mail.body)
        except MailDeliveryError:
            await _record_failure(session, mail)
            await session.commit()
            # The cause is usually an outage, which the next message would wait for as well.
            return
        await session.delete(mail)
        await session.commit()
