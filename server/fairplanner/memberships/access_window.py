"""The access window, in which a membership gives access to seekers.

It covers code lookups, new assessments by code and interviews. It closes `ACCESS_PERIOD` after the
fair ends or when the exhibitor is withdrawn. Revoking a membership deletes it.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, bindparam
from sqlmodel import UTCDateTime, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ForbiddenError
from fairplanner.memberships.models import Membership
from fairplanner.memberships.service import MembershipRequiredError

ACCESS_PERIOD = timedelta(days=30)

_MIN_FAIR_END = bindparam(
    "min_fair_end", callable_=lambda: get_current_time() - ACCESS_PERIOD, type_=UTCDateTime()
)


class AccessWindowClosedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(
            "access_window_closed",
            f"Access to candidates' profiles ends {ACCESS_PERIOD.days} days after the fair, "
            "or when your organization is withdrawn.",
        )


def match_open_access_window(exhibitor_id: ColumnExpressionArgument[UUID]) -> ColumnElement[bool]:
    """Return the SQL condition that the window of `exhibitor_id` is open."""
    return (
        select(Exhibitor.id)
        .join(Fair, col(Fair.id) == Exhibitor.fair_id)
        .where(
            Exhibitor.id == exhibitor_id,
            ~col(Exhibitor.is_deleted),
            col(Fair.ends_at) > _MIN_FAIR_END,
        )
        .correlate_except(Exhibitor, Fair)
        .exists()
    )


_SELECT_IS_OPEN = select(match_open_access_window(bindparam("exhibitor_id")))
_SELECT_WINDOWS = select(Membership, match_open_access_window(col(Membership.exhibitor_id))).where(
    Membership.user_id == bindparam("user_id")
)


async def is_access_window_open(session: AsyncSession, exhibitor_id: UUID) -> bool:
    return (await session.exec(_SELECT_IS_OPEN, params={"exhibitor_id": exhibitor_id})).one()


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
    result = await session.exec(_SELECT_WINDOWS, params={"user_id": user_id})
    return [
        (membership, is_open)
        for membership, is_open in result
        if fair_id in (None, membership.fair_id)
    ]
