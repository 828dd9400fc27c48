"""The access window, in which a membership gives access to seekers.

It covers code lookups, new assessments by code and interviews. It closes `ACCESS_PERIOD` after the
fair ends or when the exhibitor is withdrawn. Revoking a membership deletes it.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ForbiddenError
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import MembershipRequiredError

ACCESS_PERIOD = timedelta(days=30)


class AccessWindowClosedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(
            "access_window_closed",
            f"Access to candidates' profiles ends {ACCESS_PERIOD.days} days after the fair, "
            "or when your organization is withdrawn.",
        )


def match_open_access_window(exhibitor_id: Mapped[UUID] | UUID) -> ColumnElement[bool]:
    """Return the SQL condition that the window of `exhibitor_id`, a column or a value, is open."""
    return (
        select(Exhibitor.id)
        .join(Fair, col(Fair.id) == Exhibitor.fair_id)
        .where(
            Exhibitor.id == exhibitor_id,
            ~col(Exhibitor.is_deleted),
            Fair.ends_at > get_current_time() - ACCESS_PERIOD,
        )
        .correlate_except(Exhibitor, Fair)
        .exists()
    )


async def is_access_window_open(session: AsyncSession, exhibitor_id: UUID) -> bool:
    return (await session.exec(select(match_open_access_window(exhibitor_id)))).one()


async def has_open_access_window(session: AsyncSession, user_id: UUID) -> bool:
    """Return whether any membership of `user_id` is within its window."""
    return any(is_open for _, is_open in await _list_windows(session, user_id, None))


async def require_access_window(
    session: AsyncSession, user_id: UUID, fair_id: UUID | None
) -> Membership:
    """Return the membership at `fair_id`, or with None at any fair, whose window is open."""
    windows = await _list_windows(session, user_id, fair_id)
    for membership, is_open in windows:
        if is_open:
            return membership
    raise AccessWindowClosedError if windows else MembershipRequiredError


async def _list_windows(
    session: AsyncSession, user_id: UUID, fair_id: UUID | None
) -> list[tuple[Membership, bool]]:
    statement = select(Membership, match_open_access_window(col(Membership.exhibitor_id))).where(
        Membership.user_id == user_id
    )
    if fair_id is not None:
        statement = statement.where(Membership.fair_id == fair_id)
    return list(await session.exec(statement))
