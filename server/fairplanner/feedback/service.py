from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.core.errors import NotFoundError
from fairplanner.core.safe_writes import insert_if_absent
from fairplanner.core.settings import Settings
from fairplanner.feedback.schemas import FeedbackCreate
from fairplanner.inbox.models import Feedback
from fairplanner.mail.queue import enqueue_organizer_mail
from fairplanner.users.models import User


async def _find_open_duplicate(session: AsyncSession, feedback: Feedback) -> Feedback | None:
    """The app restores a user's unconfirmed message after a restart, and sends it with a new id."""
    result = await session.exec(
        select(Feedback).where(
            Feedback.user_id == feedback.user_id,
            Feedback.message == feedback.message,
            Feedback.reply_email == feedback.reply_email,
            ~col(Feedback.is_handled),
        )
    )
    return result.first()


async def add_feedback(
    session: AsyncSession, settings: Settings, user: User | None, values: FeedbackCreate
) -> Feedback:
    feedback = Feedback(id=values.id, message=values.message, reply_email=values.reply_email)
    if user:
        feedback.user_id = user.id
        feedback.reply_email = values.reply_email or user.email
        if duplicate := await _find_open_duplicate(session, feedback):
            return duplicate
    if not await insert_if_absent(session, feedback):
        return feedback
    enqueue_organizer_mail(
        session,
        settings,
        "New message from Teacher Fair Planner",
        f"Reply to: {feedback.reply_email or 'no address given'}\n\n{feedback.message}\n",
    )
    return feedback


async def find_feedback(session: AsyncSession) -> Sequence[Feedback]:
    result = await session.exec(select(Feedback).order_by(col(Feedback.created_at).desc()))
    return result.all()


async def mark_feedback(session: AsyncSession, feedback_id: UUID, *, is_handled: bool) -> Feedback:
    feedback = await session.get(Feedback, feedback_id, with_for_update=True)
    if feedback is None:
        raise NotFoundError("feedback_not_found", "This message no longer exists.")
    feedback.is_handled = is_handled
    return feedback
