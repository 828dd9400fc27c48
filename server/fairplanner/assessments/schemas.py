from datetime import datetime
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, model_validator

from fairplanner.assessments.models import FollowUp
from fairplanner.catalog.categories import GradeLevel
from fairplanner.core.fields import Boolean, Email, ShortText, Text, Timestamp, WebUrl
from fairplanner.core.schemas import ApiSchema
from fairplanner.sync.batches import MAX_BATCH_SIZE, BatchItems, BatchResult
from fairplanner.sync.deltas import Delta
from fairplanner.users.profile_codes import PROFILE_CODE_LENGTH

MIN_RATING = 1
MAX_RATING = 5


def _validate_rating(value: object) -> int:
    """Give every invalid rating one message that a recruiter can act on."""
    if type(value) is not int or not MIN_RATING <= value <= MAX_RATING:
        raise ValueError(f"Rating must be a whole number from {MIN_RATING} to {MAX_RATING}")
    return value


Rating = Annotated[int, Field(ge=MIN_RATING, le=MAX_RATING), BeforeValidator(_validate_rating)]
ProfileCode = Annotated[
    str, StringConstraints(to_upper=True, pattern=rf"^[A-Za-z0-9]{{{PROFILE_CODE_LENGTH}}}$")
]
OptionalText = Annotated[ShortText | None, AfterValidator(lambda text: text or None)]
AssessmentField = Literal[
    "seekerCode",
    "walkUpName",
    "walkUpContact",
    "communication",
    "knowledge",
    "professionalism",
    "overall",
    "comment",
    "followUp",
]
FIELD_TIMES_DESCRIPTION = (
    "When each field was last edited; an omitted one counts as edited at `updatedAt`. "
    "Per field, the later edit wins."
)


class SeekerDetails(ApiSchema):
    display_name: str
    email: str
    cert_area: str
    grade_prefs: list[GradeLevel]
    resume_url: str | None
    phone: str
    university: str

    def dump_copy(self) -> dict[str, Any]:
        """Return the value of `Assessment.seeker_details`."""
        return self.model_dump(mode="json", by_alias=False)


class SeekerCopy(SeekerDetails):
    """Details that a phone got from the server earlier, and sends back with an assessment."""

    display_name: ShortText
    email: Email
    cert_area: ShortText
    grade_prefs: list[GradeLevel] = Field(max_length=len(GradeLevel))
    resume_url: WebUrl | None
    phone: ShortText = ""
    university: ShortText = ""


class SeekerPublic(SeekerDetails):
    profile_code: str
    busy_slots: list[datetime] | None = Field(
        default=None,
        exclude_if=lambda slots: slots is None,
        description="With `fairId`, the start times of the seeker's interviews there.",
    )


class AssessmentWrite(ApiSchema):
    id: UUID
    exhibitor_id: UUID
    seeker_code: ProfileCode | None = None
    seeker: SeekerCopy | None = Field(
        default=None, description="Stored if the server lacks the seeker, as after a restore."
    )
    is_code_unknown: Boolean = Field(
        default=False, description="The server has already reported `seekerCode` as unknown."
    )
    walk_up_name: OptionalText = Field(
        default=None,
        description="Beside a `seekerCode`, the fallback for an unknown code or a nameless seeker.",
    )
    walk_up_contact: OptionalText = None
    communication: Rating | None = None
    knowledge: Rating | None = None
    professionalism: Rating | None = None
    overall: Rating
    comment: Annotated[Text, Field(max_length=2000)] = ""
    follow_up: FollowUp = FollowUp.NONE
    created_at: Timestamp
    updated_at: Timestamp
    field_updated_at: dict[AssessmentField, Timestamp] = Field(
        default_factory=dict, description=FIELD_TIMES_DESCRIPTION
    )
    deleted: Boolean = False

    @model_validator(mode="after")
    def check_candidate(self) -> Self:
        if not (self.seeker_code or self.walk_up_name):
            raise ValueError("Enter a profile code or the candidate's name")
        return self


class AssessmentDeletion(ApiSchema):
    """The fields of an item that suffice to delete the stored assessment."""

    id: UUID
    updated_at: Timestamp
    deleted: Literal[True]


class AssessmentPublic(ApiSchema):
    id: UUID
    exhibitor_id: UUID
    fair_id: UUID
    recruiter_id: UUID | None = Field(description="Null after the recruiter's account is deleted.")
    recruiter_name: str
    seeker_code: str | None
    is_code_unknown: bool
    seeker: SeekerDetails | None
    walk_up_name: str | None = Field(description="Null while there is a `seeker`.")
    entered_name: str | None = Field(description="The `walkUpName` that was last written.")
    walk_up_contact: str | None
    communication: int | None
    knowledge: int | None
    professionalism: int | None
    overall: int
    comment: str
    follow_up: FollowUp
    created_at: datetime
    updated_at: datetime
    field_updated_at: dict[AssessmentField, datetime] = Field(description=FIELD_TIMES_DESCRIPTION)
    deleted: bool


class ProfileCodeList(ApiSchema):
    profile_codes: list[ProfileCode] = Field(max_length=MAX_BATCH_SIZE)


class AssessmentSyncRequest(ApiSchema):
    fair_id: UUID
    since: str | None = None
    items: BatchItems[AssessmentWrite]


class AssessmentSyncResponse(Delta[AssessmentPublic]):
    results: list[BatchResult[AssessmentPublic]]
