from pydantic import HttpUrl
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.accounts.revisions import revise_account
from fairplanner.accounts.schemas import UserPublic, UserUpdate
from fairplanner.accounts.service import assign_seeker_role, build_user_public
from fairplanner.assessments.account_changes import (
    revise_user_assessments,
)
from fairplanner.core.clock import get_current_time
from fairplanner.core.errors import ConflictError, build_field_error
from fairplanner.sync.field_merge import accept_newer_fields
from fairplanner.users.models import SeekerProfile, User


def _check_resume_url(resume_url: str | None, profile: SeekerProfile) -> None:
    """Refuse an e-mail address, which is a valid URL once it has a scheme.

    A stored link passes, because a phone sends it again with every edit of the profile.
    """
    if resume_url and resume_url != profile.resume_url and HttpUrl(resume_url).username:
        raise build_field_error("profile.resumeUrl", "Enter a web link, not an e-mail address")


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
        _check_resume_url(newer_values.get("resume_url"), profile)
        profile.sqlmodel_update(newer_values)
    return bool(newer_values)


async def update_account(session: AsyncSession, user: User, changes: UserUpdate) -> UserPublic:
    if changes.role is not None:
        await assign_seeker_role(session, user)
    if await _merge_fields(session, user, changes):
        await revise_user_assessments(session, user.id)
    await revise_account(session, user)
    return await build_user_public(session, user)
