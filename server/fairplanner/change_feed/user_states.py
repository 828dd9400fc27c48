"""The part of the feed that belongs to one user: their own scope and their exhibitors'."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col

from fairplanner.accounts.revisions import MembershipVersion, compute_account_revision
from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.change_feed.resources import EXHIBITOR_RESOURCES, USER_RESOURCES
from fairplanner.core.database import Database
from fairplanner.memberships.models import Membership
from fairplanner.users.models import User, UserRole

# One row per membership, or one row with a NULL `membership_id` for a user who has none.
_SELECT_USER_STATES: Select[*tuple[Any, ...]] = (
    select(
        col(User.id).label("user_id"),
        col(User.role),
        col(User.revision).label("user_revision"),
        col(Membership.id).label("membership_id"),
        col(Membership.exhibitor_id),
        col(Membership.fair_id),
        col(Exhibitor.revision).label("exhibitor_revision"),
        col(Fair.revision).label("fair_revision"),
        *(
            resource.select_revision(col(User.id)).label(f"user:{resource.name}")
            for resource in USER_RESOURCES
        ),
        *(
            resource.select_revision(col(Exhibitor.id)).label(f"exhibitor:{resource.name}")
            for resource in EXHIBITOR_RESOURCES
        ),
    )
    .select_from(User)
    .outerjoin(Membership, (col(Membership.user_id) == User.id) & (User.role == UserRole.RECRUITER))
    .outerjoin(Exhibitor, col(Exhibitor.id) == Membership.exhibitor_id)
    .outerjoin(Fair, col(Fair.id) == Membership.fair_id)
    .where(col(User.id) == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
)


@dataclass(frozen=True)
class UserState:
    role: UserRole
    revisions: dict[str, int]
    scope_ids: frozenset[UUID]
    """The scopes in which a write can change this state."""


def _build_user_state(rows: Sequence[RowMapping]) -> UserState:
    user_row = rows[0]
    membership_rows = [row for row in rows if row["membership_id"]]
    membership_versions = [
        MembershipVersion(row["membership_id"], row["exhibitor_revision"], row["fair_revision"])
        for row in membership_rows
    ]
    revisions = {
        "account": compute_account_revision(user_row["user_revision"], membership_versions)
    }
    for resource in USER_RESOURCES:
        if (revision := user_row[f"user:{resource.name}"]) is not None:
            revisions[resource.name] = revision

    scope_ids = {user_row["user_id"]}
    for row in membership_rows:
        # The account shows the exhibitor's name, which is edited in the fair's scope.
        scope_ids |= {row["exhibitor_id"], row["fair_id"]}
        for exhibitor_resource in EXHIBITOR_RESOURCES:
            key = f"{exhibitor_resource.name}:{row['exhibitor_id']}"
            revisions[key] = row[f"exhibitor:{exhibitor_resource.name}"] or 0
    return UserState(user_row["role"], revisions, frozenset(scope_ids))


async def _read_user_states(database: Database, user_ids: list[UUID]) -> dict[UUID, UserState]:
    result = await database.execute_autocommit(_SELECT_USER_STATES, {"user_ids": user_ids})
    rows_by_user_id = defaultdict(list)
    for row in result.mappings():
        rows_by_user_id[row["user_id"]].append(row)
    return {user_id: _build_user_state(rows) for user_id, rows in rows_by_user_id.items()}


async def load_user_states(
    database: Database, user_ids: Iterable[UUID]
) -> Mapping[UUID, UserState]:
    """Return the states of at least those `user_ids` that are stored."""
    return await database.load_batched(_read_user_states, user_ids)
