"""The e-mails about invite requests and invite codes."""

from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.catalog.models import Exhibitor, Fair
from fairplanner.core.settings import Settings
from fairplanner.invites.models import InviteCode, InviteRequest
from fairplanner.mail.models import QueuedMail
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
        "Approve or decline it on that fair's Recruiters page in the back office.\n",
    )


def enqueue_pending_request_mail(session: AsyncSession, request: InviteRequest, fair: Fair) -> None:
    enqueue_mail(
        session,
        request.email,
        f"Your Skip The Line request for {fair.name} is waiting",
        "Hello,\n\n"
        f"This address already has a request to recruit for {request.organization} at "
        f"{fair.name}, so the new one was not added. You will get the organizer's answer by "
        "e-mail.\n\n"
        "To correct the request, write to the organizer through Contact Us in Teacher Fair "
        "Planner. If you sent no request, you can ignore this message.\n",
    )


def enqueue_invite_mail(
    session: AsyncSession,
    settings: Settings,
    invite_code: InviteCode,
    exhibitor: Exhibitor,
    fair: Fair,
) -> QueuedMail:
    greeting = f"Hello {invite_code.name}," if invite_code.name else "Hello,"
    download_url = settings.app_download_url
    first_step = (
        f"Install Teacher Fair Planner: {download_url}"
        if download_url
        else "Open the Teacher Fair Planner app."
    )
    return enqueue_mail(
        session,
        invite_code.email,
        f"Your Skip The Line invite for {fair.name}",
        f"{greeting}\n\n"
        f"You are approved to recruit for {exhibitor.name} at {fair.name}.\n\n"
        f"1. {first_step}\n"
        f"2. Sign in with {invite_code.email}. If you already use the app, accept the invite "
        "under Me.\n\n"
        "To use another e-mail address, enter this invite code when you sign in:\n\n"
        f"    {invite_code.code}\n\n"
        "The invite works for one person, so each colleague needs their own.\n",
    )


def enqueue_decline_mail(session: AsyncSession, request: InviteRequest, fair: Fair) -> None:
    mail = enqueue_mail(
        session,
        request.email,
        f"Your Skip The Line request for {fair.name}",
        f"Hello {request.name},\n\n"
        f"The organizer declined your request to recruit for {request.organization} at "
        f"{fair.name}.\n\n"
        "If you think this is a mistake, write to the organizer through Contact Us in Teacher "
        "Fair Planner.\n",
    )
    mail.bounce_notice = (
        f"You declined a request to recruit for {request.organization} at {fair.name}. The e-mail "
        "that says so could not be delivered, so they may still be waiting for an answer."
    )
