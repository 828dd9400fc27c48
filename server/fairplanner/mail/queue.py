"""Adding mail to the queue and removing it. `sender` delivers it."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.clock import get_current_time
from fairplanner.core.database import Database
from fairplanner.core.settings import Settings
from fairplanner.mail.models import IS_QUEUED_CODE, MailOutage, MailStatus, QueuedMail

MAIL_CHANNEL = "mail_queued"
DEFAULT_RETENTION = timedelta(hours=1)
# An organizer invites recruiters months before a fair, and needs to see who was not reached.
FAILED_MAIL_RETENTION = timedelta(days=365)

_ENQUEUE_CODE_MAIL = (
    insert(QueuedMail)
    .values(has_code=True)
    .on_conflict_do_update(
        index_elements=[QueuedMail.recipient],
        index_where=IS_QUEUED_CODE,
        set_={"next_attempt_at": func.least(QueuedMail.next_attempt_at, bindparam("now"))},
    )
    .returning(col(QueuedMail.id), func.pg_notify(MAIL_CHANNEL, ""))
)


@dataclass(frozen=True)
class Attachment:
    file_name: str
    content_type: str
    """With its parameters, such as `text/calendar; method=REQUEST; charset=utf-8`."""
    content: bytes


def enqueue_mail(
    session: AsyncSession,
    recipient: str,
    subject: str,
    body: str,
    attachment: Attachment | None = None,
) -> QueuedMail:
    """Add a message that is sent once `session` commits. Its row later shows the outcome."""
    mail = QueuedMail(recipient=recipient, subject=subject, body=body)
    if attachment:
        mail.attachment_name = attachment.file_name
        mail.attachment_type = attachment.content_type
        mail.attachment_content = attachment.content
    session.add(mail)
    return mail


def enqueue_organizer_mail(
    session: AsyncSession, settings: Settings, subject: str, body: str
) -> None:
    if settings.organizer_email:
        enqueue_mail(session, settings.organizer_email, subject, body)


async def enqueue_code_mail(database: Database, recipient: str, subject: str, body: str) -> UUID:
    """Queue a one-time code and wake the sender. `body` contains `CODE_PLACEHOLDER`.

    If a code is already queued for `recipient`, return its id, so that repeated requests do not
    lengthen a backlog.
    """
    values = {"recipient": recipient, "subject": subject, "body": body, "now": get_current_time()}
    mail_id: UUID = (await database.execute_autocommit(_ENQUEUE_CODE_MAIL, values)).scalar_one()
    return mail_id


async def delete_code_mail(session: AsyncSession, recipient: str) -> None:
    await session.exec(
        delete(QueuedMail).where(col(QueuedMail.recipient) == recipient, col(QueuedMail.has_code))
    )


async def delete_queued_mail(session: AsyncSession, recipient: str) -> None:
    await session.exec(delete(QueuedMail).where(col(QueuedMail.recipient) == recipient))


async def find_outage_cause(database: Database) -> str | None:
    return (await database.execute_autocommit(select(MailOutage.cause))).scalar()


async def purge_finished_mail(session: AsyncSession) -> None:
    now = get_current_time()
    finished_at = col(QueuedMail.finished_at)
    has_short_retention = col(QueuedMail.has_code) | (QueuedMail.status == MailStatus.SENT)
    await session.exec(
        delete(QueuedMail).where(
            (has_short_retention & (finished_at < now - DEFAULT_RETENTION))
            | (finished_at < now - FAILED_MAIL_RETENTION)
        )
    )
