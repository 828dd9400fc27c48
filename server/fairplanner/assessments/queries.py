from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME, Assessment
from fairplanner.assessments.schemas import AssessmentPublic
from fairplanner.users.models import User

_SELECT_ASSESSMENT_AND_RECRUITER = (
    select(Assessment, User)
    .outerjoin(User, col(User.id) == Assessment.recruiter_id)
    .order_by(col(Assessment.created_at))
)


def _build_public(assessment: Assessment, recruiter: User | None) -> AssessmentPublic:
    values = assessment.model_dump() | {"seeker": None, "entered_name": assessment.walk_up_name}
    if seeker := assessment.seeker_details:
        # A name that the seeker entered offline can arrive later than the assessment.
        display_name = seeker["display_name"] or assessment.walk_up_name or ""
        values |= {"walk_up_name": None, "seeker": seeker | {"display_name": display_name}}
    recruiter_name = (
        (recruiter.display_name or recruiter.email) if recruiter else DELETED_ACCOUNT_NAME
    )
    return AssessmentPublic.model_validate(values | {"recruiter_name": recruiter_name})


async def find_assessments(
    session: AsyncSession, exhibitor_id: UUID, condition: ColumnElement[bool]
) -> list[AssessmentPublic]:
    """Return the exhibitor's assessments that meet `condition`, deleted ones included."""
    result = await session.exec(
        _SELECT_ASSESSMENT_AND_RECRUITER.where(Assessment.exhibitor_id == exhibitor_id, condition)
    )
    return [_build_public(*row) for row in result]
