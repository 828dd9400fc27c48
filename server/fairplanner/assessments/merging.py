"""Merges edits from a recruiter's phones. For each field, the later edit wins.

`Assessment.field_updated_at` lists only the fields that are older than `updated_at`, so an
assessment that was never edited carries no field times.
"""

from datetime import datetime
from typing import Any, get_args

from pydantic.alias_generators import to_snake

from fairplanner.assessments.models import Assessment
from fairplanner.assessments.schemas import AssessmentField, AssessmentWrite
from fairplanner.core.clock import clamp_to_current_time
from fairplanner.memberships.models import Membership
from fairplanner.sync.field_merge import accept_newer_fields

FIELDS: tuple[AssessmentField, ...] = get_args(AssessmentField)
_ATTRIBUTE_NAMES = [to_snake(field) for field in FIELDS]


def get_code_time(write: AssessmentWrite) -> datetime:
    """Return when the recruiter entered or removed the profile code."""
    return write.field_updated_at.get("seekerCode", write.updated_at)


def is_code_changed(assessment: Assessment, write: AssessmentWrite) -> bool:
    """Return whether merging `write` would replace the code of `assessment`."""
    stored_time = datetime.fromisoformat(_get_field_times(assessment)["seekerCode"])
    return write.seeker_code != assessment.seeker_code and get_code_time(write) > stored_time


def build_assessment(write: AssessmentWrite, membership: Membership) -> Assessment:
    assessment = Assessment(
        **_get_field_values(write),
        id=write.id,
        recruiter_id=membership.user_id,
        exhibitor_id=membership.exhibitor_id,
        fair_id=membership.fair_id,
        created_at=clamp_to_current_time(write.created_at),
        updated_at=clamp_to_current_time(write.updated_at),
        field_updated_at={
            field: time.isoformat() for field, time in write.field_updated_at.items()
        },
        deleted=write.deleted,
    )
    _drop_current_field_times(assessment)
    return assessment


def merge_write(assessment: Assessment, write: AssessmentWrite) -> None:
    assessment.field_updated_at = _get_field_times(assessment)
    _copy_newer_fields(assessment, write)
    if not (assessment.seeker_code or assessment.walk_up_name):
        # One phone removed the code and another the name.
        assessment.walk_up_name = write.walk_up_name or write.seeker_code
    if write.updated_at > assessment.updated_at:
        assessment.deleted = write.deleted
        assessment.updated_at = clamp_to_current_time(write.updated_at)
    _drop_current_field_times(assessment)


def merge_deletion(assessment: Assessment, deleted_at: datetime) -> None:
    """Soft-delete `assessment` and leave its content as it is."""
    if deleted_at > assessment.updated_at:
        assessment.field_updated_at = _get_field_times(assessment)
        assessment.deleted = True
        assessment.updated_at = clamp_to_current_time(deleted_at)


def _get_field_values(write: AssessmentWrite) -> dict[str, Any]:
    return {name: getattr(write, name) for name in _ATTRIBUTE_NAMES}


def _copy_newer_fields(assessment: Assessment, write: AssessmentWrite) -> None:
    timestamps = {str(field): time for field, time in write.field_updated_at.items()}
    assessment.sqlmodel_update(
        accept_newer_fields(assessment, _get_field_values(write), timestamps, write.updated_at)
    )


def _get_field_times(assessment: Assessment) -> dict[str, str]:
    return dict.fromkeys(FIELDS, assessment.updated_at.isoformat()) | assessment.field_updated_at


def _drop_current_field_times(assessment: Assessment) -> None:
    assessment.field_updated_at = {
        field: time
        for field, time in assessment.field_updated_at.items()
        if datetime.fromisoformat(time) < assessment.updated_at
    }
