"""Applies the items of one push to a recruiter's own assessments."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import any_, bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fairplanner.assessments.code_resolver import CodeMatch, CodeResolver
from fairplanner.assessments.merging import (
    build_assessment,
    is_code_changed,
    merge_deletion,
    merge_write,
)
from fairplanner.assessments.models import ANONYMOUS_VALUES, Assessment
from fairplanner.assessments.schemas import AssessmentDeletion, AssessmentWrite
from fairplanner.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from fairplanner.memberships.models import Membership
from fairplanner.sync.revisions import increment_revision

MAX_ASSESSMENTS_PER_FAIR = 2000

_SELECT_ASSESSMENTS = select(Assessment).where(col(Assessment.id) == any_(bindparam("ids")))
_COUNT_ASSESSMENTS = select(func.count()).where(
    Assessment.recruiter_id == bindparam("user_id"), Assessment.fair_id == bindparam("fair_id")
)


@dataclass
class AssessmentWriter:
    """`apply_write` and `apply_deletion` change nothing when they raise an ApiError."""

    session: AsyncSession
    membership: Membership
    code_resolver: CodeResolver
    revision: int
    assessments_by_id: dict[UUID, Assessment]
    assessment_count: int

    @classmethod
    async def load(
        cls,
        session: AsyncSession,
        membership: Membership,
        code_resolver: CodeResolver,
        assessment_ids: Sequence[UUID],
    ) -> Self:
        """Lock the exhibitor's scope, and read the stored ones of `assessment_ids`."""
        revision = await increment_revision(session, membership.exhibitor_id)
        assessments = await session.exec(_SELECT_ASSESSMENTS, params={"ids": list(assessment_ids)})
        count_result = await session.exec(
            _COUNT_ASSESSMENTS,
            params={"user_id": membership.user_id, "fair_id": membership.fair_id},
        )
        assessments_by_id = {assessment.id: assessment for assessment in assessments}
        return cls(
            session, membership, code_resolver, revision, assessments_by_id, count_result.one()
        )

    async def apply_write(self, write: AssessmentWrite) -> None:
        if write.exhibitor_id != self.membership.exhibitor_id:
            raise ForbiddenError(
                "exhibitor_mismatch",
                "This assessment belongs to an organization that you no longer recruit for.",
            )
        assessment = self.assessments_by_id.get(write.id)
        if assessment is None:
            await self._insert(write)
        elif self._is_own(assessment):
            await self._update(assessment, write)
        else:
            raise ForbiddenError(
                "assessment_forbidden",
                "You can change only your own assessments for your organization.",
            )

    def apply_deletion(self, deletion: AssessmentDeletion) -> None:
        assessment = self.assessments_by_id.get(deletion.id)
        if assessment is None or not self._is_own(assessment):
            raise NotFoundError("assessment_not_found", "You have no such assessment to delete.")
        merge_deletion(assessment, deletion.updated_at)
        self._revise_if_modified(assessment)

    async def _insert(self, write: AssessmentWrite) -> None:
        if self.assessment_count >= MAX_ASSESSMENTS_PER_FAIR:
            raise InvalidInputError(
                "assessment_limit_exceeded",
                f"You have reached the limit of {MAX_ASSESSMENTS_PER_FAIR:,} assessments per fair.",
            )
        code_match = await self.code_resolver.resolve_code(write, is_new_row=True)
        assessment = build_assessment(write, self.membership)
        assessment.revision = self.revision
        _store_code_match(assessment, code_match)
        self.session.add(assessment)
        self.assessments_by_id[write.id] = assessment
        self.assessment_count += 1

    async def _update(self, assessment: Assessment, write: AssessmentWrite) -> None:
        """Only a changed code is matched again, so an edit or a retry is no code attempt."""
        code_match = None
        if is_code_changed(assessment, write):
            code_match = await self.code_resolver.resolve_code(write, is_new_row=False)
        elif assessment.is_anonymous:
            code_match = CodeMatch(is_account_deleted=True)
        merge_write(assessment, write)
        if code_match:
            _store_code_match(assessment, code_match)
        self._revise_if_modified(assessment)

    def _is_own(self, assessment: Assessment) -> bool:
        return (
            assessment.recruiter_id == self.membership.user_id
            and assessment.exhibitor_id == self.membership.exhibitor_id
        )

    def _revise_if_modified(self, assessment: Assessment) -> None:
        if self.session.is_modified(assessment):
            assessment.revision = self.revision


def _store_code_match(assessment: Assessment, code_match: CodeMatch) -> None:
    assessment.seeker_details = code_match.seeker.dump_copy() if code_match.seeker else None
    assessment.is_code_unknown = code_match.is_code_unknown
    if code_match.is_account_deleted:
        assessment.sqlmodel_update(ANONYMOUS_VALUES)
