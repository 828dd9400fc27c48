from http import HTTPStatus

from fastapi import APIRouter

from fairplanner.accounts.deletion import delete_account
from fairplanner.accounts.editing import update_account
from fairplanner.accounts.joining import find_invited_fair, join_exhibitor
from fairplanner.accounts.recovery import recover_account
from fairplanner.accounts.schemas import (
    AccountRecovery,
    JoinedUser,
    MembershipCreate,
    OpenInvite,
    UserPublic,
    UserUpdate,
)
from fairplanner.accounts.service import build_user_public
from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser, TokenClaimsDep
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.http.rate_limits import RateLimiterDep
from fairplanner.invites.redemption import find_open_invites, lock_invite_by_code, lock_invite_by_id
from fairplanner.invites.requests import find_own_requests
from fairplanner.invites.schemas import OwnInviteRequest

router = APIRouter(prefix="/me", tags=[ApiTag.APP])


@router.get("")
async def get_me(user: CurrentUser, session: ReadSession) -> UserPublic:
    return await build_user_public(session, user)


@router.patch("")
async def update_me(body: UserUpdate, user: LockedUser, session: WriteSession) -> UserPublic:
    return await update_account(session, user, body)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(claims: TokenClaimsDep, session: WriteSession) -> None:
    """Delete the account. Its tokens then get 401 `account_deleted`."""
    await delete_account(session, claims)


@router.get("/invites")
async def list_my_invites(user: CurrentUser, session: ReadSession) -> list[OpenInvite]:
    """List the unused invites that were sent to the user's address."""
    return [
        OpenInvite(id=code.id, fair_id=fair.id, fair_name=fair.name, exhibitor_name=exhibitor.name)
        for code, exhibitor, fair in await find_open_invites(session, user)
    ]


@router.get("/invite-requests")
async def list_my_invite_requests(
    user: CurrentUser, session: ReadSession
) -> list[OwnInviteRequest]:
    """List the Skip The Line requests of the user's address, newest first."""
    return await find_own_requests(session, user.email)


@router.post("/memberships")
async def create_membership(
    body: MembershipCreate,
    user: LockedUser,
    session: WriteSession,
    limiter: RateLimiterDep,
) -> JoinedUser:
    """Redeem an invite. Its code may be in any letter case and have any separators."""
    if body.invite_id:
        invite = await lock_invite_by_id(session, user, body.invite_id)
    else:
        invite = await lock_invite_by_code(session, limiter, user, body.invite_code)
    await join_exhibitor(session, user, invite, body.is_confirmed)
    return JoinedUser(
        **dict(await build_user_public(session, user)),
        invited_fair=await find_invited_fair(session, invite),
    )


@router.post("/recovery")
async def recover_me(
    body: AccountRecovery, claims: TokenClaimsDep, session: WriteSession
) -> UserPublic:
    """Create the account again after a 401 `account_missing`. It is safe to repeat."""
    user = await recover_account(session, claims, body.profile_code)
    return await build_user_public(session, user)
