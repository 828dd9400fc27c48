"""Redeeming an invite, which is the only way to become a recruiter."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.account_changes import revise_user_assessments
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, InvalidInputError
from fairplanner.http.rate_limits import FAILED_CODE_ATTEMPTS, RateLimiter
from fairplanner.invites.codes import end_membership, format_invite_code
from fairplanner.invites.models import InviteCode
from fairplanner.memberships.access_window import ACCESS_PERIOD
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import add_membership, find_membership
from fairplanner.users.models import User, UserRole

_SELECT_LIVE_INVITES = (
    select(InviteCode, Exhibitor, Fair)
    .join(Exhibitor, col(Exhibitor.id) == InviteCode.exhibitor_id)
    .join(Fair, col(Fair.id) == Exhibitor.fair_id)
    .where(col(InviteCode.revoked_at).is_(None), ~col(Exhibitor.is_deleted))
)
_SELECT_OPEN_INVITES = _SELECT_LIVE_INVITES.where(
    InviteCode.email == bindparam("email"),
    col(InviteCode.redeemed_at).is_(None),
    col(Fair.ends_at) > bindparam("now"),
    ~select(Membership.id)
    .where(Membership.user_id == bindparam("user_id"), Membership.exhibitor_id == Exhibitor.id)
    .exists(),
).order_by(col(Fair.starts_at), col(InviteCode.created_at).desc())
_LOCK_OPEN_INVITES = _SELECT_OPEN_INVITES.with_for_update(of=InviteCode)
_SELECT_INVITE_IDS = select(InviteCode.id).where(InviteCode.email == bindparam("email"))


class Invite(NamedTuple):
    code: InviteCode
    exhibitor: Exhibitor
    fair: Fair


class InvalidInviteError(InvalidInputError):
    def __init__(self) -> None:
        detail = "This invite code is not valid, or someone else has used it."
        super().__init__("invite_code_invalid", detail, {"inviteCode": detail})


async def find_open_invites(
    session: AsyncSession, user: User, should_lock: bool = False
) -> Sequence[Invite]:
    """Return the unused invites of `user`'s address to fairs that have not ended, next first."""
    # Every sign-in asks and few addresses have an invite, which one column shows at half the cost.
    if (await session.exec(_SELECT_INVITE_IDS, params={"email": user.email})).first() is None:
        return []
    result = await session.exec(
        _LOCK_OPEN_INVITES if should_lock else _SELECT_OPEN_INVITES,
        params={"email": user.email, "user_id": user.id, "now": get_current_time()},
    )
    return [Invite(*row) for row in result]


async def _lock_invite(
    session: AsyncSession, user: User, condition: ColumnElement[bool]
) -> Invite | None:
    """Return the invite if it is unused or `user`'s own. A concurrent redemption waits here."""
    is_usable = col(InviteCode.redeemed_at).is_(None) | (InviteCode.redeemed_by_user_id == user.id)
    result = await session.exec(
        _SELECT_LIVE_INVITES.where(condition, is_usable).with_for_update(of=InviteCode)
    )
    row = result.first()
    return Invite(*row) if row else None


async def lock_invite_by_code(
    session: AsyncSession, limiter: RateLimiter, user: User, code_text: str
) -> Invite:
    code = format_invite_code(code_text)
    await limiter.require_remaining_attempt(FAILED_CODE_ATTEMPTS, user.email)
    if invite := await _lock_invite(session, user, col(InviteCode.code) == code):
        return invite
    await limiter.count_distinct_attempt(FAILED_CODE_ATTEMPTS, user.email, code)
    raise InvalidInviteError


async def lock_invite_by_id(session: AsyncSession, user: User, invite_id: UUID) -> Invite:
    """Signing in has proved the address, so its invites need no code."""
    condition = (col(InviteCode.id) == invite_id) & (col(InviteCode.email) == user.email)
    if invite := await _lock_invite(session, user, condition):
        return invite
    raise InvalidInputError("invite_unavailable", "This invite is no longer valid.")


async def require_no_confirmation(session: AsyncSession, user: User, invite: Invite) -> None:
    """Raise if redeeming `invite` would change a seeker's role or replace a membership."""
    membership = await find_membership(session, user.id, invite.fair.id)
    if user.role == UserRole.SEEKER:
        consequence = (
            "The recruiter tabs replace your job seeker tabs, and your notes stay under Me. "
            f"You can switch back {ACCESS_PERIOD.days} days after the fair."
        )
    elif membership and membership.exhibitor_id != invite.exhibitor.id:
        previous_exhibitor = await session.get_one(Exhibitor, membership.exhibitor_id)
        consequence = f"You lose access to {previous_exhibitor.name} and its assessments."
    else:
        return
    detail = f"This invite is for {invite.exhibitor.name} at {invite.fair.name}. {consequence}"
    raise ConflictError("invite_confirmation_required", detail)


async def redeem_invite(session: AsyncSession, user: User, invite: Invite) -> None:
    """Make `user` a member of the invite's exhibitor, replacing a membership at the same fair."""
    user.role = UserRole.RECRUITER
    membership = await find_membership(session, user.id, invite.fair.id)
    if membership and membership.exhibitor_id == invite.exhibitor.id:
        return
    if membership:
        await end_membership(session, membership.id)
    await add_membership(
        session,
        Membership(
            user_id=user.id,
            exhibitor_id=invite.exhibitor.id,
            fair_id=invite.fair.id,
            invite_code_id=invite.code.id,
        ),
    )
    invite.code.redeemed_at = get_current_time()
    invite.code.redeemed_by_user_id = user.id
    if not user.display_name:
        user.display_name = invite.code.name
        await revise_user_assessments(session, user.id)


async def redeem_open_invites(session: AsyncSession, user: User) -> Invite | None:
    """Redeem those of `user`'s invites that need no confirmation. Return the next fair's."""
    if user.role == UserRole.SEEKER:
        return None
    redeemed_invites = []
    for invite in await find_open_invites(session, user, should_lock=True):
        if await find_membership(session, user.id, invite.fair.id) is None:
            await redeem_invite(session, user, invite)
            redeemed_invites.append(invite)
    return redeemed_invites[0] if redeemed_invites else None
