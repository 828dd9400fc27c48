from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from fairplanner.api_docs.tags import ApiTag
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.http.rate_limits import ClientIp, RateLimit, RateLimiterDep
from fairplanner.invites.requests import add_request, get_receipt
from fairplanner.invites.schemas import InviteRequestCreate, InviteRequestReceipt

router = APIRouter(tags=[ApiTag.APP])


@router.post("/invite-requests", status_code=HTTPStatus.CREATED)
async def create_invite_request(
    body: InviteRequestCreate,
    session: WriteSession,
    settings: SettingsDep,
    limiter: RateLimiterDep,
    client_ip: ClientIp,
) -> InviteRequestReceipt:
    """Ask for a Skip The Line invite. An address has at most one pending request per fair.

    A second request gets the same answer as a first one, and its id shows the status of the pending
    request. Only the address is told of the repetition, by e-mail.
    """
    limit = RateLimit("invite requests from this network", settings.invite_requests_per_ip_per_hour)
    await limiter.count_attempt(limit, client_ip)
    return await add_request(session, settings, body)


@router.get("/invite-requests/{request_id}")
async def get_invite_request(request_id: UUID, session: ReadSession) -> InviteRequestReceipt:
    """Return the status of a request. The invite code travels only by e-mail."""
    return await get_receipt(session, request_id)
