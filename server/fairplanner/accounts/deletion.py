from sqlalchemy import delete
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.account_changes import (
    anonymize_user_assessments,
    find_assessment_scope_ids,
)
from fairplanner.auth.sign_ins import lock_signed_in_user
from fairplanner.auth.tokens import TokenClaims
from fairplanner.inbox.models import Feedback
from fairplanner.interviews.cancellations import anonymize_user_interviews, find_interview_scope_ids
from fairplanner.invites.requests import delete_user_invites
from fairplanner.mail.queue import delete_code_mail, delete_queued_mail
from fairplanner.sync.models import RevisionCounter
from fairplanner.sync.revisions import increment_revisions, notify_change
from fairplanner.users.models import DeletedAccount, SeekerProfile, User


async def delete_account(session: AsyncSession, claims: TokenClaims) -> None:
    """Delete the user. Foreign keys cascade to profile, memberships, notes and the like."""
    # Sign-in locks the mailed codes and then the user. The opposite order would deadlock.
    await delete_code_mail(session, claims.email)
    user = await lock_signed_in_user(session, claims)
    # Revoking and redeeming lock an invite code before any scope.
    await delete_user_invites(session, user.id, user.email)
    profile = await session.get(SeekerProfile, user.id)
    # All exhibitors' scopes are locked in one sorted statement: two steps could deadlock.
    scope_ids = await find_assessment_scope_ids(session, user)
    await increment_revisions(session, scope_ids | await find_interview_scope_ids(session, user.id))
    await anonymize_user_assessments(session, user.id)
    await anonymize_user_interviews(session, user.id)
    await delete_queued_mail(session, user.email)
    await session.exec(delete(Feedback).where(col(Feedback.reply_email) == user.email))
    session.add(
        DeletedAccount(user_id=user.id, profile_code=profile.profile_code if profile else None)
    )
    await session.exec(delete(RevisionCounter).where(col(RevisionCounter.scope_id) == user.id))
    await session.exec(delete(User).where(col(User.id) == user.id))
    await notify_change(session, user.id)
