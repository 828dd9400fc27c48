"""Who is invited to a fair, who has joined, and who is asking."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.invites.models import InviteCode, InviteRequestStatus
from fairplanner.invites.requests import find_requests
from fairplanner.mail.models import MailStatus, QueuedMail
from fairplanner.memberships.models import Membership
from fairplanner.recruiters.directory import has_website_domain, load_directory
from fairplanner.recruiters.schemas import PendingRequest, Recruiter, RecruiterStatus
from fairplanner.users.models import User

# Sent mail is purged, so an invite with no mail has been sent.
_STATUSES_BY_MAIL_STATUS: dict[MailStatus | None, RecruiterStatus] = {
    None: RecruiterStatus.INVITED,
    MailStatus.SENT: RecruiterStatus.INVITED,
    MailStatus.QUEUED: RecruiterStatus.SENDING,
    MailStatus.BOUNCED: RecruiterStatus.BOUNCED,
    MailStatus.EXPIRED: RecruiterStatus.BOUNCED,
}


def _describe_exhibitor(exhibitor: Exhibitor) -> dict[str, object]:
    return {
        "exhibitor_id": exhibitor.id,
        "exhibitor_name": exhibitor.name,
        "is_exhibitor_withdrawn": exhibitor.is_deleted,
    }


async def _find_members(session: AsyncSession, fair_id: UUID) -> list[Recruiter]:
    result = await session.exec(
        select(Membership, User, Exhibitor, InviteCode.email)
        .join(User, col(User.id) == Membership.user_id)
        .join(Exhibitor, col(Exhibitor.id) == Membership.exhibitor_id)
        .outerjoin(InviteCode, col(InviteCode.id) == Membership.invite_code_id)
        .where(Membership.fair_id == fair_id)
    )
    return [
        Recruiter(
            invite_code_id=membership.invite_code_id,
            membership_id=membership.id,
            name=user.display_name,
            email=invited_email or user.email,
            account_email=user.email,
            status=RecruiterStatus.JOINED,
            mail_error=None,
            **_describe_exhibitor(exhibitor),
        )
        for membership, user, exhibitor, invited_email in result
    ]


async def _find_invitees(session: AsyncSession, fair_id: UUID) -> list[Recruiter]:
    """Return the unused and the revoked invites, valid ones first and then the newest."""
    result = await session.exec(
        select(InviteCode, Exhibitor, QueuedMail)
        .join(Exhibitor, col(Exhibitor.id) == InviteCode.exhibitor_id)
        .outerjoin(QueuedMail, col(QueuedMail.id) == InviteCode.mail_id)
        .where(
            Exhibitor.fair_id == fair_id,
            col(InviteCode.redeemed_at).is_(None) | col(InviteCode.revoked_at).is_not(None),
        )
        .order_by(col(InviteCode.revoked_at).is_not(None), col(InviteCode.created_at).desc())
    )
    return [
        Recruiter(
            invite_code_id=code.id,
            membership_id=None,
            name=code.name,
            email=code.email,
            account_email=None,
            status=(
                RecruiterStatus.REVOKED
                if code.revoked_at
                else _STATUSES_BY_MAIL_STATUS[mail.status if mail else None]
            ),
            mail_error=mail.last_error if mail else None,
            **_describe_exhibitor(exhibitor),
        )
        for code, exhibitor, mail in result
    ]


async def find_recruiters(session: AsyncSession, fair_id: UUID) -> list[Recruiter]:
    """Return every member, and one invite for each other address of an exhibitor."""
    recruiters = await _find_members(session, fair_id)
    listed_keys = {
        (member.exhibitor_id, email)
        for member in recruiters
        for email in (member.email, member.account_email)
    }
    for invitee in await _find_invitees(session, fair_id):
        if (key := (invitee.exhibitor_id, invitee.email)) not in listed_keys:
            listed_keys.add(key)
            recruiters.append(invitee)
    return sorted(recruiters, key=lambda item: (item.exhibitor_name.casefold(), item.email))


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
