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
from fairplanner.invites.messages import (
    enqueue_decline_mail,
    enqueue_pending_request_mail,
    enqueue_request_mail,
)
from fairplanner.invites.models import (
    InviteCode,
    InviteRequest,
    InviteRequestStatus,
    RepeatedInviteRequest,
)
from fairplanner.invites.schemas import (
    InviteRecipient,
    InviteRequestCreate,
    InviteRequestDetail,
    InviteRequestReceipt,
    OwnInviteRequest,
)


class InviteRequestNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("invite_request_not_found", "This request does not exist.")


async def add_request(
    session: AsyncSession, settings: Settings, values: InviteRequestCreate
) -> InviteRequestReceipt:
    """The caller is anonymous, so a repeated request gets the same receipt as a first one."""
    fair = await get_published_fair(session, values.fair_id)
    if not fair.has_recruiter_access:
        detail = "This fair does not take recruiter requests."
        raise InvalidInputError("recruiter_access_unavailable", detail, {"fairId": detail})
    if receipt := await _find_receipt(session, values.id):
        return receipt
    request = InviteRequest(**dict(values))
    if await insert_if_absent(session, request):
        enqueue_request_mail(session, settings, request, fair)
    elif pending_request := await _lock_pending_request(session, values):
        await _add_repetition(session, values.id, pending_request, fair)
    else:
        # The pending request was answered or deleted after it blocked the insert.
        return await add_request(session, settings, values)
    return InviteRequestReceipt(id=values.id, status=InviteRequestStatus.PENDING)


async def _lock_pending_request(
    session: AsyncSession, values: InviteRequestCreate
) -> InviteRequest | None:
    result = await session.exec(
        select(InviteRequest)
        .where(InviteRequest.email == values.email, InviteRequest.fair_id == values.fair_id)
        .where(InviteRequest.status == InviteRequestStatus.PENDING)
        .with_for_update()
    )
    return result.first()


async def _add_repetition(
    session: AsyncSession, request_id: UUID, pending_request: InviteRequest, fair: Fair
) -> None:
    """Only the first repetition is mailed, so that a stranger cannot flood the address."""
    if request_id == pending_request.id:
        return
    repetition = RepeatedInviteRequest(id=request_id, invite_request_id=pending_request.id)
    earlier_ids = await session.exec(
        select(RepeatedInviteRequest.id).filter_by(invite_request_id=pending_request.id).limit(1)
    )
    if await insert_if_absent(session, repetition) and earlier_ids.first() is None:
        enqueue_pending_request_mail(session, pending_request, fair)


async def _find_receipt(session: AsyncSession, request_id: UUID) -> InviteRequestReceipt | None:
    repetition = await session.get(RepeatedInviteRequest, request_id)
    stored_id = repetition.invite_request_id if repetition else request_id
    request = await session.get(InviteRequest, stored_id)
    return InviteRequestReceipt(id=request_id, status=request.status) if request else None


async def get_receipt(session: AsyncSession, request_id: UUID) -> InviteRequestReceipt:
    receipt = await _find_receipt(session, request_id)
    if receipt is None:
        raise InviteRequestNotFoundError
    return receipt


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
    request = await session.get(InviteRequest, request_id, with_for_update=True)
    if request is None:
        raise InviteRequestNotFoundError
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
