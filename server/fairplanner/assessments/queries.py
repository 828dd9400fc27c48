from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.models import DELETED_ACCOUNT_NAME, Assessment
from fairplanner.assessments.schemas import AssessmentPublic, SeekerDetails
from fairplanner.users.models import SeekerProfile, User

_Recruiter = aliased(User)
_Seeker = aliased(User)

_SELECT_WITH_PEOPLE = (
    select(Assessment, _Recruiter, _Seeker, SeekerProfile)
    .select_from(Assessment)
    .outerjoin(_Recruiter, col(_Recruiter.id) == Assessment.recruiter_id)
    .outerjoin(
        SeekerProfile,
        (col(SeekerProfile.profile_code) == Assessment.seeker_code)
        & ~col(Assessment.is_code_unknown),
    )
    .outerjoin(_Seeker, col(_Seeker.id) == SeekerProfile.user_id)
    .order_by(col(Assessment.created_at))
)


def _build_public(
    assessment: Assessment,
    recruiter: User | None,
    seeker: User | None,
    profile: SeekerProfile | None,
) -> AssessmentPublic:
    values = assessment.model_dump() | {"seeker": None}
    if seeker and profile:
        # A name that the seeker entered offline can arrive later than the assessment.
        display_name = seeker.display_name or assessment.walk_up_name or ""
        values["walk_up_name"] = None
        values["seeker"] = SeekerDetails(
            **profile.model_dump(), display_name=display_name, email=seeker.email
        )
    recruiter_name = (
        (recruiter.display_name or recruiter.email) if recruiter else DELETED_ACCOUNT_NAME
    )
    return AssessmentPublic.model_validate(values | {"recruiter_name": recruiter_name})


async def find_assessments(
    session: AsyncSession, exhibitor_id: UUID, condition: ColumnElement[bool]
) -> list[AssessmentPublic]:
    """Return the exhibitor's assessments that meet `condition`, deleted ones included."""
    result = await session.exec(
        _SELECT_WITH_PEOPLE.where(Assessment.exhibitor_id == exhibitor_id, condition)
    )
    return [_build_public(*row) for row in result]
