"""Memberships, which tie a recruiter to one exhibitor per fair."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor
from fairplanner.core.errors import ForbiddenError
from fairplanner.memberships.models import Membership
from fairplanner.memberships.schemas import MembershipDetail
from fairplanner.sync.revisions import notify_change
from fairplanner.users.models import User

_SELECT_MEMBERSHIP = select(Membership).where(
    Membership.user_id == bindparam("user_id"), Membership.fair_id == bindparam("fair_id")
)


class MembershipRequiredError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(
            "membership_required",
            "You do not have recruiter access to this fair. Ask the organizer for an invite code.",
        )


async def find_membership(session: AsyncSession, user_id: UUID, fair_id: UUID) -> Membership | None:
    result = await session.exec(_SELECT_MEMBERSHIP, params={"user_id": user_id, "fair_id": fair_id})
    return result.first()


async def require_membership(session: AsyncSession, user_id: UUID, fair_id: UUID) -> Membership:
    membership = await find_membership(session, user_id, fair_id)
    if membership is None:
        raise MembershipRequiredError
    return membership


async def find_fair_memberships(session: AsyncSession, fair_id: UUID) -> list[MembershipDetail]:
    result = await session.exec(
        select(Membership, Exhibitor.name, User.display_name, User.email)
        .join(Exhibitor, col(Exhibitor.id) == Membership.exhibitor_id)
        .join(User, col(User.id) == Membership.user_id)
        .where(Membership.fair_id == fair_id)
        .order_by(col(Exhibitor.name), col(User.email))
    )
    return [
        MembershipDetail(
            **membership.model_dump(),
            exhibitor_name=exhibitor_name,
            display_name=display_name,
            email=email,
        )
        for membership, exhibitor_name, display_name, email in result
    ]


async def add_membership(session: AsyncSession, membership: Membership) -> None:
    session.add(membership)
    await notify_change(session, membership.user_id)
    await notify_change(session, membership.exhibitor_id)
