from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from fairplanner.api_docs.tags import ApiTag
from fairplanner.auth.dependencies import require_admin
from fairplanner.catalog.dependencies import FairDep
from fairplanner.catalog.errors import ExhibitorNotFoundError
from fairplanner.catalog.models import Exhibitor
from fairplanner.core.database import ReadSession, WriteSession
from fairplanner.core.settings import SettingsDep
from fairplanner.invites.codes import (
    end_membership,
    find_invite_codes,
    issue_invite_codes,
    lock_invite_code,
    resend_code,
    revoke_code,
)
from fairplanner.invites.models import InviteRequestStatus
from fairplanner.invites.requests import approve_request, decline_request, find_requests
from fairplanner.invites.schemas import (
    InviteCodePublic,
    InviteCodesCreate,
    InviteRequestApproval,
    InviteRequestDetail,
)

router = APIRouter(prefix="/admin", tags=[ApiTag.RECRUITERS], dependencies=[Depends(require_admin)])


@router.get("/invite-requests")
async def list_invite_requests(
    session: ReadSession,
    fair_id: Annotated[UUID | None, Query(alias="fairId")] = None,
    status: InviteRequestStatus | None = None,
) -> list[InviteRequestDetail]:
    """List Skip The Line requests, oldest first."""
    return await find_requests(session, fair_id, status)


@router.post("/invite-requests/{request_id}/approve")
async def approve_invite_request(
    request_id: UUID, body: InviteRequestApproval, session: WriteSession, settings: SettingsDep
) -> InviteRequestDetail:
    """Approve a request and e-mail its invite code. Check that the address is the exhibitor's."""
    return await approve_request(session, settings, request_id, body.exhibitor_id)


@router.post("/invite-requests/{request_id}/decline")
async def decline_invite_request(request_id: UUID, session: WriteSession) -> InviteRequestDetail:
    """Decline a request and tell the recruiter by e-mail."""
    return await decline_request(session, request_id)


@router.post("/exhibitors/{exhibitor_id}/invite-codes", status_code=HTTPStatus.CREATED)
async def create_invite_codes(
    exhibitor_id: UUID, body: InviteCodesCreate, session: WriteSession, settings: SettingsDep
) -> list[InviteCodePublic]:
    """E-mail each of an exhibitor's staff their own invite, unless the address has one."""
    exhibitor = await session.get(Exhibitor, exhibitor_id)
    if exhibitor is None or exhibitor.is_deleted:
        raise ExhibitorNotFoundError
    invite_codes = await issue_invite_codes(session, settings, exhibitor, body.recipients)
    return [InviteCodePublic.model_validate(invite_code) for invite_code in invite_codes]


@router.get("/fairs/{fair_id}/invite-codes")
async def list_invite_codes(fair: FairDep, session: ReadSession) -> list[InviteCodePublic]:
    """List the fair's invite codes, and see which have been used."""
    invite_codes = await find_invite_codes(session, fair.id)
    return [InviteCodePublic.model_validate(invite_code) for invite_code in invite_codes]


@router.post("/invite-codes/{invite_code_id}/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_invite_code(
    invite_code_id: UUID, session: WriteSession, settings: SettingsDep
) -> None:
    """E-mail the same invite again, unless it is queued or was sent within the last minute."""
    await resend_code(session, settings, await lock_invite_code(session, invite_code_id))


@router.delete("/invite-codes/{invite_code_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invite_code(invite_code_id: UUID, session: WriteSession) -> None:
    """Revoke a code. If someone has used it, they lose their recruiter access too."""
    await revoke_code(session, invite_code_id)


@router.delete("/memberships/{membership_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_membership(membership_id: UUID, session: WriteSession) -> None:
    """Take away a recruiter's access. Their assessments stay with the exhibitor."""
    await end_membership(session, membership_id)
