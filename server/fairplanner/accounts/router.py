from http import HTTPStatus

from fastapi import APIRouter

from fairplanner.accounts.deletion import delete_account
from fairplanner.accounts.editing import update_account
from fairplanner.accounts.recovery import recover_account
from fairplanner.accounts.schemas import AccountRecovery, MembershipCreate, UserPublic, UserUpdate
from fairplanner.accounts.service import build_user_public
from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, LockedUser, TokenClaimsDep
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.http.rate_limits import RateLimiterDep
from fairplanner.invites.redemption import redeem_invite_code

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


@router.post("/memberships")
async def create_membership(
    body: MembershipCreate, user: LockedUser, session: WriteSession, limiter: RateLimiterDep
) -> UserPublic:
    """Redeem an invite code, in any letter case and with any separators."""
    await redeem_invite_code(session, limiter, user, body.invite_code)
    return await build_user_public(session, user)


@router.post("/recovery")
async def recover_me(
    body: AccountRecovery, claims: TokenClaimsDep, session: WriteSession
) -> UserPublic:
    """Create the account again after a 401 `account_missing`. It is safe to repeat."""
    user = await recover_account(session, claims, body.profile_code)
    return await build_user_public(session, user)
