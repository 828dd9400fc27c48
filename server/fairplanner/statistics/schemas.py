from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairplanner.core.schemas import ApiSchema


class ExhibitorStatistics(ApiSchema):
    """Each `title` is the header of a CSV column."""

    exhibitor_id: UUID
    name: str = Field(title="Exhibitor")
    favorite_count: int = Field(title="Stars")
    visit_count: int = Field(title="Visits")
    candidate_count: int = Field(title="Candidates met", description="Distinct people assessed.")
    interview_count: int = Field(title="Interviews", description="Offered or accepted.")
    recruiter_count: int = Field(title="Recruiters")
    assessment_count: int = Field(title="Assessments")


class CertificationAreaStatistics(ApiSchema):
    name: str = Field(title="Certification area")
    seeker_count: int = Field(title="Job seekers")


class FairStatistics(ApiSchema):
    seeker_count: Annotated[
        int,
        Field(description="Users who starred, visited, wrote a note, were assessed or booked."),
    ]
    walk_up_count: Annotated[int, Field(description="People assessed without a profile code.")]
    exhibitor_count: int
    favorite_count: int
    visit_count: int
    candidate_count: Annotated[
        int, Field(description="Distinct people assessed by any exhibitor, walk-ups included.")
    ]
    interview_count: int
    recruiter_count: int
    assessment_count: int
    exhibitors: Annotated[list[ExhibitorStatistics], Field(description="Most starred first.")]
    certification_areas: Annotated[
        list[CertificationAreaStatistics],
        Field(description="Largest first. A seeker counts in each area of their profile."),
    ]
