import secrets
from uuid import UUID

from sqlalchemy import String, Uuid, bindparam, exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.users.models import DeletedAccount, SeekerProfile

# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
PROFILE_CODE_LENGTH = 6

_new_code = bindparam("new_code", type_=String)
_INSERT_PROFILE = (
    insert(SeekerProfile)
    .from_select(
        ["user_id", "profile_code"],
        select(bindparam("new_user_id", type_=Uuid), _new_code).where(
            ~exists().where(col(DeletedAccount.profile_code) == _new_code)
        ),
    )
    .on_conflict_do_nothing()
    .returning(col(SeekerProfile.user_id))
    .execution_options(dml_strategy="raw")
)
_SELECT_PROFILE = select(SeekerProfile).where(SeekerProfile.user_id == bindparam("user_id"))


async def find_profile(session: AsyncSession, user_id: UUID) -> SeekerProfile | None:
    return (await session.exec(_SELECT_PROFILE, params={"user_id": user_id})).first()


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def _is_well_formed(code: str) -> bool:
    return len(code) == PROFILE_CODE_LENGTH and set(code) <= set(CODE_ALPHABET)


async def create_profile_if_missing(
    session: AsyncSession, user_id: UUID, preferred_code: str = ""
) -> None:
    """Give the user a profile code that no account has or had, `preferred_code` if possible."""
    code = preferred_code if _is_well_formed(preferred_code) else generate_code(PROFILE_CODE_LENGTH)
    while True:
        parameters = {"new_user_id": user_id, "new_code": code}
        is_inserted = (await session.exec(_INSERT_PROFILE, params=parameters)).first()
        if is_inserted or await find_profile(session, user_id):
            return
        code = generate_code(PROFILE_CODE_LENGTH)
