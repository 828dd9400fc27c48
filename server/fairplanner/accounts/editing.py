from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.accounts.revisions import revise_account
from fairplanner.accounts.schemas import UserPublic, UserUpdate
from fairplanner.accounts.service import assign_seeker_role, build_user_public
from fairplanner.assessments.account_changes import (
    revise_user_assessments,
)
from fairplanner.core.errors import ConflictError
from fairplanner.users.models import SeekerProfile, User


async def update_account(session: AsyncSession, user: User, changes: UserUpdate) -> UserPublic:
    if changes.role is not None:
        await assign_seeker_role(session, user)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.profile is not None:
        profile = await session.get(SeekerProfile, user.id)
        if profile is None:
            raise ConflictError("profile_not_found", "Only job seekers have a profile.")
        profile.sqlmodel_update(
            changes.profile.model_dump(mode="json", by_alias=False, exclude_unset=True)
        )
    if changes.display_name is not None or changes.profile is not None:
        await revise_user_assessments(session, user.id)
    await revise_account(session, user)
    return await build_user_public(session, user)
