"""Merges edits from a recruiter's phones. For each field, the later edit wins."""

from datetime import datetime
from typing import get_args

from pydantic.alias_generators import to_snake

from fairplanner.assessments.models import Assessment
from fairplanner.assessments.schemas import AssessmentField, AssessmentWrite
from fairplanner.core.clock import clamp_to_current_time

FIELDS: tuple[AssessmentField, ...] = get_args(AssessmentField)
ATTRIBUTE_NAMES = {field: to_snake(field) for field in FIELDS}


def get_field_time(write: AssessmentWrite, field: AssessmentField) -> datetime:
    return min(write.field_updated_at.get(field, write.updated_at), write.updated_at)


def _get_stored_times(assessment: Assessment) -> dict[AssessmentField, datetime]:
    return {
        field: datetime.fromisoformat(assessment.field_updated_at[field])
        if field in assessment.field_updated_at
        else assessment.updated_at
        for field in FIELDS
    }


def set_timestamps(
    assessment: Assessment, updated_at: datetime, field_times: dict[AssessmentField, datetime]
) -> None:
    assessment.updated_at = clamp_to_current_time(updated_at)
    assessment.field_updated_at = {
        field: time.isoformat()
        for field, time in field_times.items()
        if time < assessment.updated_at
    }


def list_later_fields(assessment: Assessment, write: AssessmentWrite) -> list[AssessmentField]:
    """Return the fields that `write` edited later than the stored `assessment`."""
    stored_times = _get_stored_times(assessment)
    return [field for field in FIELDS if get_field_time(write, field) > stored_times[field]]


def merge_write(assessment: Assessment, write: AssessmentWrite) -> None:
    field_times = _get_stored_times(assessment)
    for field in list_later_fields(assessment, write):
        setattr(assessment, ATTRIBUTE_NAMES[field], getattr(write, ATTRIBUTE_NAMES[field]))
        field_times[field] = get_field_time(write, field)
    if not (assessment.seeker_code or assessment.walk_up_name):
        # One phone removed the code and another the name.
        assessment.walk_up_name = write.walk_up_name or write.seeker_code
    if write.updated_at > assessment.updated_at:
        assessment.deleted = write.deleted
    set_timestamps(assessment, max(assessment.updated_at, write.updated_at), field_times)


def merge_deletion(assessment: Assessment, deleted_at: datetime) -> None:
    """Soft-delete `assessment` and leave its content as it is."""
    if deleted_at > assessment.updated_at:
        assessment.deleted = True
        set_timestamps(assessment, deleted_at, _get_stored_times(assessment))
