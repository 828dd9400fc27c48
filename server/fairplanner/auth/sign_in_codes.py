"""A sign-in code exists as long as its mail's row, from whose id it is derived."""

import hmac
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.auth.models import UsedSignInCode
from fairplanner.core.clock import get_current_time
from fairplanner.core.database import Database
from fairplanner.core.errors import (
    InvalidInputError,
    NotFoundError,
    UnauthorizedError,
    UnavailableError,
)
from fairplanner.core.settings import Settings
from fairplanner.mail.attempts import finish_mail
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.mail.one_time_codes import CODE_PLACEHOLDER, derive_code
from fairplanner.mail.outcomes import OutcomeWatcher
from fairplanner.mail.queue import enqueue_code_mail, find_outage_cause

CODE_LIFETIME_MINUTES = 15
OUTCOME_TIMEOUT_SECONDS = 4
MAIL_SUBJECT = "Your Teacher Fair Planner sign-in code"
MAIL_BODY = f"""Your sign-in code is {CODE_PLACEHOLDER}.

It works for {CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.
"""

# A queued code is valid too: its mail can arrive before the sender has recorded that.
_LOCK_VALID_CODES = (
    select(QueuedMail.id, QueuedMail.status)
    .where(
        QueuedMail.recipient == bindparam("email"),
        col(QueuedMail.has_code),
        col(QueuedMail.status).in_([MailStatus.QUEUED, MailStatus.SENT]),
        col(QueuedMail.finished_at).is_(None)
        | (col(QueuedMail.finished_at) > bindparam("sent_after")),
    )
    .order_by(col(QueuedMail.id))
    .with_for_update()
)
# Returns no row if another request has used the code.
_MARK_CODE_USED = (
    insert(UsedSignInCode)
    .values(mail_id=bindparam("code_id"), request_id=bindparam("user_request_id"))
    .on_conflict_do_update(
        index_elements=[col(UsedSignInCode.mail_id)],
        set_={"request_id": col(UsedSignInCode.request_id)},
        where=col(UsedSignInCode.request_id) == bindparam("user_request_id"),
    )
    .returning(col(UsedSignInCode.mail_id))
    .execution_options(dml_strategy="raw")
)


class AddressRefusedError(InvalidInputError):
    def __init__(self) -> None:
        detail = "This address does not accept mail. Check it for typing errors."
        super().__init__("address_refused", detail, {"email": detail})


class InvalidCodeError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("code_invalid", "That code is wrong or has expired.")


async def send_sign_in_code(
    database: Database, watcher: OutcomeWatcher, email: str
) -> tuple[UUID, MailStatus]:
    """Queue a code, and return its mail's id and status after a short wait for the outcome."""
    mail_id = await enqueue_code_mail(database, email, MAIL_SUBJECT, MAIL_BODY)
    status = await watcher.wait_for_outcome(mail_id, OUTCOME_TIMEOUT_SECONDS)
    if status in (MailStatus.SENT, MailStatus.BOUNCED):
        return mail_id, status
    if status == MailStatus.QUEUED and not await find_outage_cause(database):
        return mail_id, status
    # An unsent code counts against no limit, so it must not remain guessable.
    await database.execute_autocommit(delete(QueuedMail).where(col(QueuedMail.id) == mail_id))
    detail = "We cannot send e-mail at the moment. Try again in a minute."
    raise UnavailableError("mail_unavailable", detail)


async def get_code_status(session: AsyncSession, mail_id: UUID) -> MailStatus:
    result = await session.exec(
        select(QueuedMail.status).where(QueuedMail.id == mail_id, col(QueuedMail.has_code))
    )
    if status := result.first():
        return MailStatus(status)
    raise NotFoundError("code_request_not_found", "This code is no longer valid.")


async def lock_sign_in_codes(session: AsyncSession, email: str) -> dict[UUID, str]:
    """Return the mail status of each valid code of `email`, by the code's id."""
    sent_after = get_current_time() - timedelta(minutes=CODE_LIFETIME_MINUTES)
    result = await session.exec(
        _LOCK_VALID_CODES, params={"email": email, "sent_after": sent_after}
    )
    return dict(result.all())


async def redeem_sign_in_code(
    session: AsyncSession,
    settings: Settings,
    statuses: Mapping[UUID, str],
    code: str,
    request_id: UUID,
) -> UUID:
    """Use up the locked codes of `statuses` if `code` is one of them, and return its id.

    Only a call with the same `request_id` can redeem `code` again.
    """
    code_id = _find_matching_id(settings, list(statuses), code)
    parameters = {"code_id": code_id, "user_request_id": request_id}
    if (await session.exec(_MARK_CODE_USED, params=parameters)).first() is None:
        raise InvalidCodeError
    if statuses[code_id] == MailStatus.QUEUED:
        await finish_mail(session, [code_id], MailStatus.SENT)
    if other_ids := statuses.keys() - {code_id}:
        await session.exec(delete(QueuedMail).where(col(QueuedMail.id).in_(other_ids)))
    return code_id


def _find_matching_id(settings: Settings, mail_ids: list[UUID], code: str) -> UUID:
    for mail_id in mail_ids:
        if hmac.compare_digest(derive_code(settings, mail_id).encode(), code.encode()):
            return mail_id
    raise InvalidCodeError
