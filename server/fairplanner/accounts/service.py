from collections.abc import Sequence

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.accounts.revisions import (
    MembershipVersion,
    compute_account_revision,
    revise_account,
)
from fairplanner.accounts.schemas import MembershipPublic, ProfilePublic, UserPublic
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.catalog.service import has_upcoming_recruiter_access
from fairplanner.core.errors import ConflictError
from fairplanner.memberships.access_window import ACCESS_PERIOD, has_open_access_window
from fairplanner.memberships.models import Membership
from fairplanner.users.models import User, UserRole
from fairplanner.users.profile_codes import create_profile_if_missing, find_profile

# The no-op update makes RETURNING yield an existing row too.
_UPSERT_USER = (
    insert(User)
    .values(email=bindparam("new_email"))
    .on_conflict_do_update(index_elements=[User.email], set_={"role": col(User.role)})
    .returning(User)
    .execution_options(dml_strategy="orm")
)


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    result = await session.exec(_UPSERT_USER, params={"new_email": email})
    user: User = result.scalar_one()
    return user


async def _find_memberships(
    session: AsyncSession, user: User
) -> Sequence[tuple[Membership, Fair, Exhibitor]]:
    # The memberships of a recruiter who has become a seeker are hidden until the next invite.
    if user.role != UserRole.RECRUITER:
        return []
    result = await session.exec(
        select(Membership, Fair, Exhibitor)
        .join(Fair, col(Fair.id) == Membership.fair_id)
        .join(Exhibitor, col(Exhibitor.id) == Membership.exhibitor_id)
        .where(Membership.user_id == user.id)
        .order_by(col(Fair.starts_at))
    )
    return result.all()


def _build_membership_public(
    membership: Membership, fair: Fair, exhibitor: Exhibitor
) -> MembershipPublic:
    return MembershipPublic(
        id=membership.id,
        fair_id=fair.id,
        fair_name=fair.name,
        fair_time_zone=fair.time_zone,
        fair_ends_at=fair.ends_at,
        is_fair_published=fair.published,
        exhibitor_id=exhibitor.id,
        exhibitor_name=exhibitor.name,
    )


async def build_user_public(session: AsyncSession, user: User) -> UserPublic:
    has_role = user.role != UserRole.NONE
    profile = await find_profile(session, user.id) if has_role else None
    memberships = await _find_memberships(session, user)
    membership_versions = [
        MembershipVersion(membership.id, exhibitor.revision, fair.revision)
        for membership, fair, exhibitor in memberships
    ]
    return UserPublic(
        id=user.id,
        auth_subject=str(user.id),
        role=user.role,
        display_name=user.display_name,
        email=user.email,
        created_at=user.created_at,
        profile=ProfilePublic.model_validate(profile) if profile else None,
        memberships=[_build_membership_public(*row) for row in memberships],
        field_updated_at=user.field_updated_at,
        revision=compute_account_revision(user.revision, membership_versions),
    )


async def assign_seeker_role(session: AsyncSession, user: User) -> None:
    if user.role == UserRole.RECRUITER and await has_open_access_window(session, user.id):
        detail = (
            f"You can switch to job seeker {ACCESS_PERIOD.days} days after your last fair, "
            "or once the organizer ends your recruiter access."
        )
        raise ConflictError("membership_exists", detail)
    await create_profile_if_missing(session, user.id)
    user.role = UserRole.SEEKER


async def assign_default_role(session: AsyncSession, user: User) -> None:
    """Make a user with no role a seeker when no fair offers the recruiter role."""
    if user.role == UserRole.NONE and not await has_upcoming_recruiter_access(session):
        await assign_seeker_role(session, user)
        await revise_account(session, user)
