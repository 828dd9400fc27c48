from http import HTTPStatus

from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser
from fairplanner.core.database import SessionDep
from fairplanner.users.account import delete_account, update_account
from fairplanner.users.schemas import UserPublic, UserUpdate
from fairplanner.users.service import build_user_public

router = APIRouter(prefix="/me", tags=[ApiTag.APP])


@router.get("")
async def get_me(user: CurrentUser, session: SessionDep) -> UserPublic:
    return await build_user_public(session, user)


@router.patch("")
async def update_me(body: UserUpdate, user: CurrentUser, session: SessionDep) -> UserPublic:
    return await update_account(session, user, body)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(user: CurrentUser, session: SessionDep) -> None:
    """Delete the account. Its tokens then get 401 `account_deleted`."""
    await delete_account(session, user)
