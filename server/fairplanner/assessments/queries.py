from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME, Assessment
from fairplanner.assessments.schemas import AssessmentPublic
from fairplanner.sync.deltas import DeltaRange
from fairplanner.users.models import User

_SELECT_ASSESSMENT_AND_RECRUITER = (
    select(Assessment, User)
    .outerjoin(User, col(User.id) == Assessment.recruiter_id)
    .where(Assessment.exhibitor_id == bindparam("exhibitor_id"))
    .order_by(col(Assessment.created_at))
)
_SELECT_BY_IDS = _SELECT_ASSESSMENT_AND_RECRUITER.where(
    col(Assessment.id) == any_(bindparam("ids"))
)
_SELECT_FROM_REVISION = _SELECT_ASSESSMENT_AND_RECRUITER.where(
    col(Assessment.revision) >= bindparam("min_revision")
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
    session: AsyncSession, exhibitor_id: UUID, assessment_ids: list[UUID]
) -> list[AssessmentPublic]:
    """Return the exhibitor's rows of `assessment_ids`, deleted ones included."""
    parameters = {"exhibitor_id": exhibitor_id, "ids": assessment_ids}
    return [_build_public(*row) for row in await session.exec(_SELECT_BY_IDS, params=parameters)]


async def find_changed_assessments(
    session: AsyncSession, delta_range: DeltaRange
) -> list[AssessmentPublic]:
    """Return the rows in `delta_range`, which is of an exhibitor's scope, deleted ones included."""
    since_revision = delta_range.since_revision
    parameters = {
        "exhibitor_id": delta_range.cursor.scope_id,
        "min_revision": 0 if since_revision is None else since_revision + 1,
    }
    result = await session.exec(_SELECT_FROM_REVISION, params=parameters)
    return [_build_public(*row) for row in result]
