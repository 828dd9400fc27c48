from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairplanner.core.schemas import ApiSchema


class ExhibitorStatistics(ApiSchema):
    exhibitor_id: UUID
    name: str
    favorite_count: int
    visit_count: int
    recruiter_count: int
    assessment_count: int


class FairStatistics(ApiSchema):
    seeker_count: Annotated[
        int, Field(description="People who starred, visited or wrote a note on an exhibitor.")
    ]
    exhibitor_count: int
    favorite_count: int
    visit_count: int
    recruiter_count: int
    assessment_count: int
    exhibitors: Annotated[list[ExhibitorStatistics], Field(description="Most starred first.")]
