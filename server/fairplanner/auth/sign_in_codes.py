import hmac
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, delete, insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.auth.models import SignInCode
from fairplanner.core.clock import get_current_time
from fairplanner.core.database import Database
from fairplanner.core.errors import UnauthorizedError, UnavailableError
from fairplanner.core.settings import Settings
from fairplanner.mail.transport import MailDeliveryError, send_mail

CODE_LIFETIME_MINUTES = 15
MAIL_SUBJECT = "Your Teacher Fair Planner sign-in code"
MAIL_BODY = """Your sign-in code is {code}.

It works for {minutes} minutes. If you did not ask for it, you can ignore this e-mail.
"""

_DELETE_CODES = (
    delete(SignInCode)
    .where(col(SignInCode.email) == bindparam("email"))
    .returning(SignInCode)
    .execution_options(synchronize_session=False)
)


def _compute_hmac(settings: Settings, email: str, code: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()


async def send_sign_in_code(database: Database, settings: Settings, email: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code = SignInCode(
        email=email,
        code_hmac=_compute_hmac(settings, email, code),
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    # Autocommit, so that no connection is held during the SMTP exchange.
    await database.execute_autocommit(insert(SignInCode), sign_in_code.model_dump())
    try:
        body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
        await send_mail(settings, email, MAIL_SUBJECT, body)
    except MailDeliveryError:
        # An unsent code counts against no limit, so it must not remain guessable.
        await database.execute_autocommit(
            delete(SignInCode).where(col(SignInCode.id) == sign_in_code.id)
        )
        detail = "We could not send the code. Check the address and try again in a moment."
        raise UnavailableError("mail_unavailable", detail) from None


async def delete_sign_in_codes(session: AsyncSession, email: str) -> list[SignInCode]:
    result = await session.exec(_DELETE_CODES, params={"email": email})
    return list(result.scalars())


async def consume_sign_in_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> None:
    """Delete every code of `email` if `code` is one of them. A rollback restores them."""
    code_hmac = _compute_hmac(settings, email, code)
    now = get_current_time()
    if not any(
        hmac.compare_digest(stored.code_hmac, code_hmac) and stored.expires_at > now
        for stored in await delete_sign_in_codes(session, email)
    ):
        await session.rollback()
        raise UnauthorizedError("code_invalid", "That code is wrong or has expired.")


async def purge_expired_sign_in_codes(session: AsyncSession) -> None:
    await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= get_current_time()))
