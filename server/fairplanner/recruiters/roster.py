"""Who is invited to a fair, who has joined, and who is asking."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CursorResult, case, func, literal, null, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.invites.models import InviteCode, InviteRequestStatus
from fairplanner.invites.requests import find_requests
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.memberships.models import Membership
from fairplanner.recruiters.directory import has_website_domain, load_directory
from fairplanner.recruiters.schemas import PendingRequest, Recruiter, RecruiterStatus
from fairplanner.users.models import User

_STATUSES_BY_MAIL_STATUS = {
    MailStatus.QUEUED.value: RecruiterStatus.SENDING.value,
    MailStatus.BOUNCED.value: RecruiterStatus.BOUNCED.value,
    MailStatus.EXPIRED.value: RecruiterStatus.BOUNCED.value,
}
_EXHIBITOR_COLUMNS = (col(Exhibitor.id), col(Exhibitor.name), col(Exhibitor.is_deleted))


class RosterEntry(NamedTuple):
    """The fields of `Recruiter`, in the order in which the queries select them.

    Rows of columns load several times faster than model instances.
    """

    exhibitor_id: UUID
    exhibitor_name: str
    is_exhibitor_withdrawn: bool
    invite_code_id: UUID | None
    name: str
    email: str
    status: str
    mail_error: str | None
    membership_id: UUID | None = None
    account_email: str | None = None


async def _find_members(session: AsyncSession, fair_id: UUID) -> list[RosterEntry]:
    connection = await session.connection()
    result: CursorResult[*tuple[Any, ...]] = await connection.execute(
        select(
            *_EXHIBITOR_COLUMNS,
            col(Membership.invite_code_id),
            col(User.display_name),
            func.coalesce(InviteCode.email, User.email),
            literal(RecruiterStatus.JOINED.value),
            null(),
            col(Membership.id),
            col(User.email),
        )
        .select_from(Membership)
        .join(User, col(User.id) == Membership.user_id)
        .join(Exhibitor, col(Exhibitor.id) == Membership.exhibitor_id)
        .outerjoin(InviteCode, col(InviteCode.id) == Membership.invite_code_id)
        .where(col(Membership.fair_id) == fair_id)
    )
    return [RosterEntry(*row) for row in result.all()]


async def _find_invitees(session: AsyncSession, fair_id: UUID) -> list[RosterEntry]:
    """Return the unused and the revoked invites, valid ones first and then the newest."""
    is_revoked = col(InviteCode.revoked_at).is_not(None)
    # Sent mail is purged, so an invite with no mail has been sent.
    delivery_status = case(
        _STATUSES_BY_MAIL_STATUS, value=QueuedMail.status, else_=RecruiterStatus.INVITED.value
    )
    connection = await session.connection()
    result: CursorResult[*tuple[Any, ...]] = await connection.execute(
        select(
            *_EXHIBITOR_COLUMNS,
            col(InviteCode.id),
            col(InviteCode.name),
            col(InviteCode.email),
            case((is_revoked, RecruiterStatus.REVOKED.value), else_=delivery_status),
            col(QueuedMail.last_error),
        )
        .select_from(InviteCode)
        .join(Exhibitor, col(Exhibitor.id) == InviteCode.exhibitor_id)
        .outerjoin(QueuedMail, col(QueuedMail.id) == InviteCode.mail_id)
        .where(
            col(Exhibitor.fair_id) == fair_id, col(InviteCode.redeemed_at).is_(None) | is_revoked
        )
        .order_by(is_revoked, col(InviteCode.created_at).desc())
    )
    return [RosterEntry(*row) for row in result.all()]


async def find_roster(session: AsyncSession, fair_id: UUID) -> list[RosterEntry]:
    """Return every member, and one invite for each other address of an exhibitor."""
    entries = await _find_members(session, fair_id)
    listed_keys = {
        (member.exhibitor_id, email)
        for member in entries
        for email in (member.email, member.account_email)
    }
    for invitee in await _find_invitees(session, fair_id):
        if (key := (invitee.exhibitor_id, invitee.email)) not in listed_keys:
            listed_keys.add(key)
            entries.append(invitee)
    return sorted(entries, key=lambda item: (item.exhibitor_name.casefold(), item.email))


async def find_recruiters(session: AsyncSession, fair_id: UUID) -> list[Recruiter]:
    return [Recruiter(**entry._asdict()) for entry in await find_roster(session, fair_id)]


async def find_pending_requests(session: AsyncSession, fair_id: UUID) -> list[PendingRequest]:
    requests = await find_requests(session, fair_id, InviteRequestStatus.PENDING)
    if not requests:
        return []
    directory = await load_directory(session, fair_id)
    suggestions = [directory.suggest_exhibitor(item.organization, item.email) for item in requests]
    return [
        PendingRequest(
            **dict(request),
            suggested_exhibitor_id=exhibitor.id if exhibitor else None,
            has_matching_domain=bool(exhibitor and has_website_domain(request.email, exhibitor)),
        )
        for request, exhibitor in zip(requests, suggestions, strict=True)
    ]
