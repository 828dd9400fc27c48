"""Looks up a token's user and checks that its sign-in has not ended, in one statement."""

from collections.abc import Iterable
from typing import NoReturn
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.auth.models import EndedSignIn
from fairplanner.auth.tokens import InvalidTokenError, SignIn, TokenClaims
from fairplanner.core.batch_loader import unnest_id_arrays
from fairplanner.core.clock import get_current_time
from fairplanner.core.database import Database
from fairplanner.core.errors import UnauthorizedError
from fairplanner.users.models import DeletedAccount, User


def _match_signed_in_user(
    user_id: ColumnElement[UUID], sign_in_id: ColumnElement[UUID]
) -> ColumnElement[bool]:
    return (col(User.id) == user_id) & ~exists().where(col(EndedSignIn.id) == sign_in_id)


_requested = unnest_id_arrays("user_ids", "sign_in_ids")
_SELECT_VALID_SIGN_INS = select(User.id, _requested.c.sign_in_ids).where(
    _match_signed_in_user(_requested.c.user_ids, _requested.c.sign_in_ids)
)
_SELECT_USER = select(User).where(
    _match_signed_in_user(bindparam("user_id"), bindparam("sign_in_id"))
)
_LOCK_USER = _SELECT_USER.with_for_update(key_share=True).execution_options(populate_existing=True)


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "This account has been deleted.")


class AccountMissingError(UnauthorizedError):
    """The account is newer than a restored backup. `POST /me/recovery` creates it again."""

    def __init__(self) -> None:
        super().__init__("account_missing", "Your account is being restored. Try again shortly.")


def _build_parameters(claims: TokenClaims) -> dict[str, UUID]:
    return {"user_id": claims.user_id, "sign_in_id": claims.sign_in.id}


async def reject_deleted_account(session: AsyncSession, user_id: UUID) -> None:
    if await session.get(DeletedAccount, user_id):
        raise AccountDeletedError


async def raise_token_error(session: AsyncSession, claims: TokenClaims) -> NoReturn:
    """Name why `claims` give no access. Deletion comes first, so that phones erase their data."""
    await reject_deleted_account(session, claims.user_id)
    if claims.is_expired:
        raise UnauthorizedError("token_expired", "Your sign-in has expired. Please sign in again.")
    if await session.get(EndedSignIn, claims.sign_in.id):
        raise InvalidTokenError
    raise AccountMissingError


async def _load_valid_sign_ins(
    database: Database, id_pairs: list[tuple[UUID, UUID]]
) -> dict[tuple[UUID, UUID], bool]:
    user_ids, sign_in_ids = map(list, zip(*id_pairs, strict=True))
    parameters = {"user_ids": user_ids, "sign_in_ids": sign_in_ids}
    result = await database.execute_autocommit(_SELECT_VALID_SIGN_INS, parameters)
    return dict.fromkeys(map(tuple, result), True)


async def filter_signed_in(
    database: Database, claims_list: Iterable[TokenClaims]
) -> set[TokenClaims]:
    """Return those of `claims_list` whose user exists and whose sign-in has not ended."""
    id_pairs = {claims: (claims.user_id, claims.sign_in.id) for claims in claims_list}
    valid_id_pairs = await database.load_batched(_load_valid_sign_ins, id_pairs.values())
    return {claims for claims, id_pair in id_pairs.items() if id_pair in valid_id_pairs}


async def get_signed_in_user(session: AsyncSession, claims: TokenClaims) -> User:
    result = await session.exec(_SELECT_USER, params=_build_parameters(claims))
    return result.first() or await raise_token_error(session, claims)


async def lock_signed_in_user(session: AsyncSession, claims: TokenClaims) -> User:
    """Return the user, serialized with their other writes and the deletion of their account."""
    result = await session.exec(_LOCK_USER, params=_build_parameters(claims))
    return result.first() or await raise_token_error(session, claims)


async def end_sign_in(session: AsyncSession, sign_in: SignIn) -> None:
    statement = insert(EndedSignIn).values(id=sign_in.id, expires_at=sign_in.expires_at)
    await session.exec(statement.on_conflict_do_nothing())


async def purge_expired_sign_ins(session: AsyncSession) -> None:
    await session.exec(delete(EndedSignIn).where(col(EndedSignIn.expires_at) <= get_current_time()))
