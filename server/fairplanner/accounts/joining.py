from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.accounts.revisions import revise_account
from fairplanner.catalog.models import Fair
from fairplanner.fairs.schemas import FairPublic
from fairplanner.fairs.service import find_fairs
from fairplanner.invites.redemption import Invite, redeem_invite, require_no_confirmation
from fairplanner.users.models import User


async def join_exhibitor(
    session: AsyncSession, user: User, invite: Invite, is_confirmed: bool
) -> None:
    if not is_confirmed:
        await require_no_confirmation(session, user, invite)
    previous_role = user.role
    await redeem_invite(session, user, invite)
    if user.role != previous_role:
        await revise_account(session, user)


async def find_invited_fair(session: AsyncSession, invite: Invite) -> FairPublic | None:
    """Return the invite's fair, or None while it is unpublished."""
    fairs = await find_fairs(session, col(Fair.id) == invite.fair.id, col(Fair.published).is_(True))
    return fairs[0] if fairs else None
