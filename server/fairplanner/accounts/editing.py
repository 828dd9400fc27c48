from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.accounts.revisions import revise_account
from fairplanner.accounts.schemas import UserPublic, UserUpdate
from fairplanner.accounts.service import assign_seeker_role, build_user_public
from fairplanner.assessments.account_changes import (
    revise_user_assessments,
)
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError
from fairplanner.sync.field_merge import accept_newer_fields
from fairplanner.users.models import SeekerProfile, User


async def _merge_fields(session: AsyncSession, user: User, changes: UserUpdate) -> bool:
    """Store the fields of `changes` that are newer, and return whether there were any."""
    values = changes.model_dump(by_alias=False, include={"display_name"}, exclude_none=True)
    profile = None
    if changes.profile is not None:
        profile = await session.get(SeekerProfile, user.id)
        if profile is None:
            raise ConflictError("profile_not_found", "Only job seekers have a profile.")
        values |= changes.profile.model_dump(mode="json", by_alias=False, exclude_unset=True)
    newer_values = accept_newer_fields(user, values, changes.field_updated_at, get_current_time())
    # `sqlmodel_update` ignores the keys that are not fields of its table.
    user.sqlmodel_update(newer_values)
    if profile is not None:
        profile.sqlmodel_update(newer_values)
    return bool(newer_values)


async def update_account(session: AsyncSession, user: User, changes: UserUpdate) -> UserPublic:
    if changes.role is not None:
        await assign_seeker_role(session, user)
    if await _merge_fields(session, user, changes):
        await revise_user_assessments(session, user.id)
    await revise_account(session, user)
    return await build_user_public(session, user)
