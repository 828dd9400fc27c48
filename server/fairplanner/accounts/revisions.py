"""The revision of `UserPublic`, whose rows live in several scopes."""

import zlib
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.sync.revisions import increment_revision
from fairplanner.users.models import User


class MembershipVersion(NamedTuple):
    membership_id: UUID
    exhibitor_revision: int
    fair_revision: int


def compute_account_revision(user_revision: int, memberships: Iterable[MembershipVersion]) -> int:
    """Return a checksum, so that editing a fair or an exhibitor need not write its members."""
    return zlib.crc32(repr((user_revision, sorted(memberships))).encode())


async def revise_account(session: AsyncSession, user: User) -> None:
    """Make the user's other phones pull the account. Call it after changing user or profile."""
    user.revision = await increment_revision(session, user.id)
