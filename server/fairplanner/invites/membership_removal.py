from sqlalchemy import ColumnElement, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.interviews.cancellations import cancel_member_interviews
from fairplanner.memberships.models import Membership
from fairplanner.sync.revisions import notify_change


async def delete_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """End the memberships, and with them their members' future interviews."""
    result = await session.exec(delete(Membership).where(condition).returning(Membership))
    memberships = list(result.scalars())
    await cancel_member_interviews(session, memberships)
    for membership in memberships:
        await notify_change(session, membership.user_id)
