"""Issuing and revoking invite codes."""

import re
import textwrap
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.catalog.service import get_fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import NotFoundError
from fairplanner.invites.membership_removal import delete_memberships
from fairplanner.invites.messages import enqueue_invite_mail
from fairplanner.invites.models import InviteCode
from fairplanner.invites.schemas import InviteRecipient
from fairplanner.memberships.models import Membership
from fairplanner.users.profile_codes import generate_code

INVITE_CODE_LENGTH = 12
GROUP_LENGTH = 4


def format_invite_code(text: str) -> str:
    """Return `text` in the stored form, ABCD-EFGH-JKMN, whatever its case and separators."""
    return "-".join(textwrap.wrap(re.sub(r"[\W_]", "", text).upper(), GROUP_LENGTH))


async def issue_invite_codes(
    session: AsyncSession, exhibitor: Exhibitor, recipients: Sequence[InviteRecipient]
) -> list[InviteCode]:
    """Add a code and its e-mail for each of `recipients`."""
    fair = await get_fair(session, exhibitor.fair_id)
    invite_codes = [
        InviteCode(
            code=format_invite_code(generate_code(INVITE_CODE_LENGTH)),
            exhibitor_id=exhibitor.id,
            email=recipient.email,
            name=recipient.name,
        )
        for recipient in recipients
    ]
    session.add_all(invite_codes)
    for invite_code in invite_codes:
        enqueue_invite_mail(session, invite_code, exhibitor, fair)
    return invite_codes


async def find_invite_codes(session: AsyncSession, fair_id: UUID) -> Sequence[InviteCode]:
    result = await session.exec(
        select(InviteCode)
        .join(Exhibitor)
        .where(Exhibitor.fair_id == fair_id)
        .order_by(col(InviteCode.created_at))
    )
    return result.all()


async def revoke_code(session: AsyncSession, invite_code_id: UUID) -> None:
    """Invalidate the code and end the membership that it created."""
    invite_code = await session.get(InviteCode, invite_code_id, with_for_update=True)
    if invite_code is None:
        raise NotFoundError("invite_code_not_found", "This invite code does not exist.")
    invite_code.revoked_at = invite_code.revoked_at or get_current_time()
    await delete_memberships(session, col(Membership.invite_code_id) == invite_code_id)


async def end_membership(session: AsyncSession, membership_id: UUID) -> None:
    """Delete the membership and revoke its invite code."""
    membership = await session.get(Membership, membership_id)
    if membership is None:
        raise NotFoundError("membership_not_found", "This membership does not exist.")
    if membership.invite_code_id:
        await revoke_code(session, membership.invite_code_id)
    await delete_memberships(session, col(Membership.id) == membership_id)
