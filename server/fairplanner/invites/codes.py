"""Issuing, resending and revoking invite codes."""

import re
import textwrap
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.catalog.service import get_fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, NotFoundError
from fairplanner.core.settings import Settings
from fairplanner.invites.membership_removal import delete_memberships
from fairplanner.invites.messages import enqueue_invite_mail
from fairplanner.invites.models import InviteCode
from fairplanner.invites.schemas import InviteRecipient
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.memberships.models import Membership
from fairplanner.users.models import User
from fairplanner.users.profile_codes import generate_code

INVITE_CODE_LENGTH = 12
GROUP_LENGTH = 4
MIN_RESEND_INTERVAL = timedelta(minutes=1)


def format_invite_code(text: str) -> str:
    """Return `text` in the stored form, ABCD-EFGH-JKMN, whatever its case and separators."""
    return "-".join(textwrap.wrap(re.sub(r"[\W_]", "", text).upper(), GROUP_LENGTH))


async def lock_fair_invites(session: AsyncSession, fair_id: UUID) -> None:
    """Serialize the issuing of a fair's codes, so that no address gets two."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"invites:{fair_id}"))))


async def add_invite_codes(
    session: AsyncSession,
    settings: Settings,
    fair: Fair,
    invitees: Sequence[tuple[Exhibitor, InviteRecipient]],
) -> list[InviteCode]:
    """Add and mail a code for each of `invitees`. The caller holds `lock_fair_invites`."""
    invite_codes = []
    for exhibitor, recipient in invitees:
        invite_code = InviteCode(
            code=format_invite_code(generate_code(INVITE_CODE_LENGTH)),
            exhibitor_id=exhibitor.id,
            email=recipient.email,
            name=recipient.name,
        )
        invite_code.mail_id = enqueue_invite_mail(
            session, settings, invite_code, exhibitor, fair
        ).id
        invite_codes.append(invite_code)
    # The codes refer to the mail.
    await session.flush()
    session.add_all(invite_codes)
    return invite_codes


async def issue_invite_codes(
    session: AsyncSession,
    settings: Settings,
    exhibitor: Exhibitor,
    recipients: Sequence[InviteRecipient],
) -> list[InviteCode]:
    """Return each recipient's code. An address that has a valid one gets no new code or mail."""
    await lock_fair_invites(session, exhibitor.fair_id)
    recipients_by_email = {recipient.email: recipient for recipient in recipients}
    live_codes = await session.exec(
        select(InviteCode).where(
            InviteCode.exhibitor_id == exhibitor.id,
            col(InviteCode.email).in_(recipients_by_email),
            col(InviteCode.revoked_at).is_(None),
        )
    )
    codes_by_email = {invite_code.email: invite_code for invite_code in live_codes}
    invitees = [
        (exhibitor, recipient)
        for email, recipient in recipients_by_email.items()
        if email not in codes_by_email
    ]
    fair = await get_fair(session, exhibitor.fair_id)
    for invite_code in await add_invite_codes(session, settings, fair, invitees):
        codes_by_email[invite_code.email] = invite_code
    return [codes_by_email[recipient.email] for recipient in recipients]


async def find_invite_codes(session: AsyncSession, fair_id: UUID) -> Sequence[InviteCode]:
    result = await session.exec(
        select(InviteCode)
        .join(Exhibitor)
        .where(Exhibitor.fair_id == fair_id)
        .order_by(col(InviteCode.created_at))
    )
    return result.all()


async def lock_invite_code(session: AsyncSession, invite_code_id: UUID) -> InviteCode:
    invite_code = await session.get(InviteCode, invite_code_id, with_for_update=True)
    if invite_code is None:
        raise NotFoundError("invite_code_not_found", "This invite code does not exist.")
    return invite_code


def _is_mail_recent(mail: QueuedMail) -> bool:
    if mail.status == MailStatus.SENT and mail.finished_at:
        return get_current_time() - mail.finished_at < MIN_RESEND_INTERVAL
    return mail.status == MailStatus.QUEUED


async def resend_code(session: AsyncSession, settings: Settings, invite_code: InviteCode) -> None:
    """Mail the code again, unless its last mail is still queued or has just been sent."""
    exhibitor = await session.get_one(Exhibitor, invite_code.exhibitor_id)
    if invite_code.revoked_at or exhibitor.is_deleted:
        detail = "This invite no longer works: it was revoked, or its exhibitor was withdrawn."
        raise ConflictError("invite_code_revoked", detail)
    last_mail = await session.get(QueuedMail, invite_code.mail_id) if invite_code.mail_id else None
    if last_mail and _is_mail_recent(last_mail):
        return
    fair = await get_fair(session, exhibitor.fair_id)
    mail = enqueue_invite_mail(session, settings, invite_code, exhibitor, fair)
    await session.flush()
    invite_code.mail_id = mail.id


async def _revoke_unused_codes(session: AsyncSession, exhibitor_id: UUID, email: str) -> None:
    await session.exec(
        update(InviteCode)
        .where(
            col(InviteCode.exhibitor_id) == exhibitor_id,
            col(InviteCode.email) == email,
            col(InviteCode.redeemed_at).is_(None),
            col(InviteCode.revoked_at).is_(None),
        )
        .values(revoked_at=get_current_time())
    )


async def _delete_membership(session: AsyncSession, membership: Membership) -> None:
    """The member may also hold a code that was sent to their account's own address."""
    member = await session.get_one(User, membership.user_id)
    await _revoke_unused_codes(session, membership.exhibitor_id, member.email)
    await delete_memberships(session, col(Membership.id) == membership.id)


async def revoke_code(session: AsyncSession, invite_code_id: UUID) -> None:
    """Invalidate the code and its address's spare codes, and end the membership that it created."""
    invite_code = await lock_invite_code(session, invite_code_id)
    # A repeated request must not revoke a newer invite of the same address.
    if invite_code.revoked_at:
        return
    invite_code.revoked_at = get_current_time()
    await _revoke_unused_codes(session, invite_code.exhibitor_id, invite_code.email)
    result = await session.exec(
        select(Membership).where(Membership.invite_code_id == invite_code_id)
    )
    if membership := result.first():
        await _delete_membership(session, membership)


async def end_membership(session: AsyncSession, membership_id: UUID) -> None:
    """Delete the membership and revoke every code with which its member could return."""
    membership = await session.get(Membership, membership_id)
    # A membership leaves no tombstone, so a repeated request looks like this too.
    if membership is None:
        return
    if membership.invite_code_id:
        await revoke_code(session, membership.invite_code_id)
    else:
        await _delete_membership(session, membership)
