"""The e-mails about invite requests and invite codes."""

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.settings import Settings
from fairplanner.invites.models import InviteCode, InviteRequest
from fairplanner.mail.queue import enqueue_mail, enqueue_organizer_mail


def enqueue_request_mail(
    session: AsyncSession, settings: Settings, request: InviteRequest, fair: Fair
) -> None:
    enqueue_organizer_mail(
        session,
        settings,
        f"Skip The Line request from {request.organization}",
        f"{request.name} ({request.email}) of {request.organization} asks for a recruiter "
        f"invite to {fair.name}.\n\n"
        f"Approve or decline it under Recruiters on the API page.\n"
        f"Request id: {request.id}\n",
    )


def enqueue_invite_mail(
    session: AsyncSession, invite_code: InviteCode, exhibitor: Exhibitor, fair: Fair
) -> None:
    greeting = f"Hello {invite_code.name}," if invite_code.name else "Hello,"
    enqueue_mail(
        session,
        invite_code.email,
        f"Your Skip The Line invite for {fair.name}",
        f"{greeting}\n\n"
        f"You are approved to recruit for {exhibitor.name} at {fair.name}. Your invite code:\n\n"
        f"    {invite_code.code}\n\n"
        "Open Teacher Fair Planner and enter it when you sign in. If you are already signed in, "
        "enter it under Me.\n\n"
        "The code works for one person, so each colleague needs their own.\n",
    )


def enqueue_decline_mail(session: AsyncSession, request: InviteRequest, fair: Fair) -> None:
    enqueue_mail(
        session,
        request.email,
        f"Your Skip The Line request for {fair.name}",
        f"Hello {request.name},\n\n"
        f"The organizer declined your request to recruit for {request.organization} at "
        f"{fair.name}.\n\n"
        "If you think this is a mistake, write to the organizer through Contact Us in Teacher "
        "Fair Planner.\n",
    )
