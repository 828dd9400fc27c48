"""Skip The Line requests."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.catalog.service import get_fair, get_published_fair
from fairplanner.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    build_field_error,
)
from fairplanner.core.safe_writes import insert_if_absent
from fairplanner.core.settings import Settings
from fairplanner.invites.codes import issue_invite_codes, resend_code
from fairplanner.invites.messages import enqueue_decline_mail, enqueue_request_mail
from fairplanner.invites.models import InviteCode, InviteRequest, InviteRequestStatus
from fairplanner.invites.schemas import (
    InviteRecipient,
    InviteRequestCreate,
    InviteRequestDetail,
    OwnInviteRequest,
)


async def add_request(
    session: AsyncSession, settings: Settings, values: InviteRequestCreate
) -> InviteRequest:
    fair = await get_published_fair(session, values.fair_id)
    if not fair.has_recruiter_access:
        detail = "This fair does not take recruiter requests."
        raise InvalidInputError("recruiter_access_unavailable", detail, {"fairId": detail})
    request = InviteRequest(**dict(values))
    if await insert_if_absent(session, request):
        enqueue_request_mail(session, settings, request, fair)
        return request
    if stored_request := await session.get(InviteRequest, values.id):
        return stored_request
    detail = (
        "This e-mail address already has a request waiting for this fair. "
        "Sign in with it to see the status."
    )
    raise ConflictError("invite_request_pending", detail)


async def find_own_requests(session: AsyncSession, email: str) -> list[OwnInviteRequest]:
    result = await session.exec(
        select(InviteRequest, Fair.name)
        .join(Fair)
        .where(InviteRequest.email == email)
        .order_by(col(InviteRequest.created_at).desc())
    )
    return [
        OwnInviteRequest(**request.model_dump(), fair_name=fair_name)
        for request, fair_name in result
    ]


async def get_request(session: AsyncSession, request_id: UUID) -> InviteRequest:
    request = await session.get(InviteRequest, request_id)
    if request is None:
        raise NotFoundError("invite_request_not_found", "This request does not exist.")
    return request


def _build_detail(request: InviteRequest, invite_code: str | None) -> InviteRequestDetail:
    return InviteRequestDetail(**request.model_dump(), invite_code=invite_code)


async def find_requests(
    session: AsyncSession, fair_id: UUID | None, status: InviteRequestStatus | None
) -> list[InviteRequestDetail]:
    conditions: list[ColumnElement[bool]] = []
    if fair_id:
        conditions.append(col(InviteRequest.fair_id) == fair_id)
    if status:
        conditions.append(col(InviteRequest.status) == status)
    result = await session.exec(
        select(InviteRequest, InviteCode.code)
        .outerjoin(InviteCode)
        .where(*conditions)
        .order_by(col(InviteRequest.created_at))
    )
    return [_build_detail(request, invite_code) for request, invite_code in result]


async def _lock_request(session: AsyncSession, request_id: UUID) -> InviteRequest:
    request = await get_request(session, request_id)
    await session.refresh(request, with_for_update=True)
    return request


def _require_pending(request: InviteRequest) -> None:
    if request.status != InviteRequestStatus.PENDING:
        raise ConflictError("invite_request_answered", f"This request is already {request.status}.")


async def approve_request(
    session: AsyncSession, settings: Settings, request_id: UUID, exhibitor_id: UUID
) -> InviteRequestDetail:
    """Repeating an approval for the same exhibitor changes nothing."""
    request = await _lock_request(session, request_id)
    result = await session.exec(
        select(InviteCode.code).where(
            InviteCode.invite_request_id == request_id, InviteCode.exhibitor_id == exhibitor_id
        )
    )
    if issued_code := result.first():
        return _build_detail(request, issued_code)
    _require_pending(request)
    exhibitor = await session.get(Exhibitor, exhibitor_id)
    if exhibitor is None or exhibitor.is_deleted or exhibitor.fair_id != request.fair_id:
        raise build_field_error("exhibitorId", "Choose an exhibitor of the request's fair.")
    recipient = InviteRecipient.model_validate(request)
    [invite_code] = await issue_invite_codes(session, settings, exhibitor, [recipient])
    # An address that was invited earlier is told of the approval too.
    await resend_code(session, settings, invite_code)
    invite_code.invite_request_id = request.id
    request.status = InviteRequestStatus.APPROVED
    return _build_detail(request, invite_code.code)


async def decline_request(session: AsyncSession, request_id: UUID) -> InviteRequestDetail:
    request = await _lock_request(session, request_id)
    if request.status != InviteRequestStatus.DECLINED:
        _require_pending(request)
        request.status = InviteRequestStatus.DECLINED
        enqueue_decline_mail(session, request, await get_fair(session, request.fair_id))
    return _build_detail(request, None)


async def delete_user_invites(session: AsyncSession, user_id: UUID, email: str) -> None:
    """Delete the requests and codes that hold a user's name or address."""
    await session.exec(
        delete(InviteCode).where(
            (col(InviteCode.email) == email) | (col(InviteCode.redeemed_by_user_id) == user_id)
        )
    )
    await session.exec(delete(InviteRequest).where(col(InviteRequest.email) == email))
