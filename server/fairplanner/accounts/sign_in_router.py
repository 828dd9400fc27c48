from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from fairplanner.accounts.joining import find_invited_fair, join_exhibitor
from fairplanner.accounts.service import assign_default_role, build_user_public, get_or_create_user
from fairplanner.accounts.sign_in_schemas import (
    CodeDelivery,
    CodeRequest,
    CodeVerification,
    SignInResponse,
)
from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import CurrentUser, PossiblyExpiredClaims, TokenClaimsDep
from fairplanner.auth.sign_in_codes import (
    AddressRefusedError,
    get_code_status,
    lock_sign_in_codes,
    redeem_sign_in_code,
    send_sign_in_code,
)
from fairplanner.auth.sign_ins import end_sign_in, reject_deleted_account
from fairplanner.auth.tokens import SignIn, create_token
from fairplanner.core.database import DatabaseDep, ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.http.rate_limits import ONE_DAY, ClientIp, RateLimit, RateLimiterDep
from fairplanner.invites.redemption import lock_invite_by_code, redeem_open_invites
from fairplanner.mail.models import MailStatus
from fairplanner.mail.outcomes import OutcomeWatcherDep
from fairplanner.sync.revisions import notify_change

# These are per e-mail address, because a whole venue shares one IP address.
CODES_PER_HOUR = RateLimit("sign-in codes", 5)
FAILURES_PER_HOUR = RateLimit("failed sign-in attempts", 10)
FAILURES_PER_DAY = RateLimit("failed sign-in attempts", 30, ONE_DAY)

router = APIRouter(prefix="/auth", tags=[ApiTag.APP])


@router.post(
    "/request-code",
    status_code=HTTPStatus.NO_CONTENT,
    response_description="The mail server has accepted the code.",
    responses={202: {"model": CodeDelivery, "description": "The code is queued."}},
)
async def request_code(
    body: CodeRequest,
    database: DatabaseDep,
    settings: SettingsDep,
    watcher: OutcomeWatcherDep,
    limiter: RateLimiterDep,
    client_ip: ClientIp,
) -> Response:
    """E-mail a six-digit code. The answer is the same whether or not the address has an account.

    An address that the mail server refuses gets 422 `address_refused`.
    """
    ip_limit = RateLimit("code requests from this network", settings.code_requests_per_ip_per_hour)
    async with limiter.count_success({CODES_PER_HOUR: body.email, ip_limit: client_ip}):
        mail_id, status = await send_sign_in_code(database, watcher, body.email)
    # Raised outside the block, so that a bounce counts against the limits.
    if status == MailStatus.BOUNCED:
        raise AddressRefusedError
    if status == MailStatus.SENT:
        return Response(status_code=HTTPStatus.NO_CONTENT)
    delivery = CodeDelivery(id=mail_id, status=status)
    return JSONResponse(delivery.model_dump(mode="json"), HTTPStatus.ACCEPTED)


@router.get("/code-deliveries/{delivery_id}")
async def get_code_delivery(delivery_id: UUID, session: ReadSession) -> CodeDelivery:
    """Return what has become of a queued code."""
    return CodeDelivery(id=delivery_id, status=await get_code_status(session, delivery_id))


@router.post("/verify")
async def verify_code(
    body: CodeVerification, session: WriteSession, settings: SettingsDep, limiter: RateLimiterDep
) -> SignInResponse:
    """Exchange a code for a token. An error about the invite code leaves the sign-in code usable.

    Unless the account is a job seeker's, the address's invites are redeemed with no code.
    """
    codes = await lock_sign_in_codes(session, body.email)
    async with limiter.count_failure({FAILURES_PER_DAY: body.email, FAILURES_PER_HOUR: body.email}):
        code_id = await redeem_sign_in_code(session, settings, codes, body.code, body.id)
    user = await get_or_create_user(session, body.email)
    typed_invite = None
    if body.invite_code:
        typed_invite = await lock_invite_by_code(session, limiter, user, body.invite_code)
        await join_exhibitor(session, user, typed_invite, body.is_confirmed)
    addressed_invite = await redeem_open_invites(session, user)
    await assign_default_role(session, user)
    invite = typed_invite or addressed_invite
    return SignInResponse(
        # The code's id names the sign-in, so that a repeated request does not start a second.
        token=create_token(settings, user, SignIn(code_id)),
        user=await build_user_public(session, user),
        invited_fair=await find_invited_fair(session, invite) if invite else None,
    )


@router.post("/refresh")
async def refresh_token(
    claims: TokenClaimsDep, user: CurrentUser, session: ReadSession, settings: SettingsDep
) -> SignInResponse:
    """Exchange a valid token for one that lasts another 30 days. A sign-in ends after 180."""
    return SignInResponse(
        token=create_token(settings, user, claims.sign_in),
        user=await build_user_public(session, user),
    )


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(claims: PossiblyExpiredClaims, session: WriteSession) -> None:
    """End every token of this sign-in. Other phones stay signed in.

    The token may have expired or ended. That of a deleted account gets 401 `account_deleted`.
    """
    await reject_deleted_account(session, claims.user_id)
    await end_sign_in(session, claims.sign_in)
    await notify_change(session, claims.user_id)
