"""Redeeming an invite code, which is the only way to become a recruiter."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.account_changes import revise_user_assessments
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import InvalidInputError
from fairplanner.http.rate_limits import FAILED_CODE_ATTEMPTS, RateLimiter
from fairplanner.invites.codes import end_membership, format_invite_code
from fairplanner.invites.models import InviteCode
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import add_membership, find_membership
from fairplanner.users.models import User, UserRole


async def _lock_redeemable_code(
    session: AsyncSession, user: User, code_text: str
) -> tuple[InviteCode, Exhibitor]:
    """Return the code if it is unused or `user`'s own. A concurrent redemption waits here."""
    result = await session.exec(
        select(InviteCode, Exhibitor)
        .join(Exhibitor)
        .where(
            InviteCode.code == format_invite_code(code_text),
            col(InviteCode.revoked_at).is_(None),
            col(InviteCode.redeemed_at).is_(None) | (InviteCode.redeemed_by_user_id == user.id),
            ~col(Exhibitor.is_deleted),
        )
        .with_for_update(of=InviteCode)
    )
    row = result.first()
    if row is None:
        detail = "This invite code is not valid, or someone else has used it."
        raise InvalidInputError("invite_code_invalid", detail, {"inviteCode": detail})
    return row


async def redeem_invite_code(
    session: AsyncSession, limiter: RateLimiter, user: User, code_text: str
) -> None:
    """Make `user` a member of the code's exhibitor, replacing a membership at the same fair."""
    async with limiter.count_failure(FAILED_CODE_ATTEMPTS, user.email):
        invite_code, exhibitor = await _lock_redeemable_code(session, user, code_text)
    if invite_code.redeemed_at:
        return

    if previous_membership := await find_membership(session, user.id, exhibitor.fair_id):
        await end_membership(session, previous_membership.id)
    await add_membership(
        session,
        Membership(
            user_id=user.id,
            exhibitor_id=exhibitor.id,
            fair_id=exhibitor.fair_id,
            invite_code_id=invite_code.id,
        ),
    )
    invite_code.redeemed_at = get_current_time()
    invite_code.redeemed_by_user_id = user.id
    user.role = UserRole.RECRUITER
    if not user.display_name:
        user.display_name = invite_code.name
        await revise_user_assessments(session, user.id)
