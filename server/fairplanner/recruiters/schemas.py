from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError

from fairplanner.core.errors import InvalidInputError
from fairplanner.core.schemas import ApiSchema
from fairplanner.exhibitors.importing.schemas import SkippedRow
from fairplanner.spreadsheets.forms import SpreadsheetUpload

_ASSIGNMENTS_ADAPTER = TypeAdapter(dict[str, UUID])


class RecruiterStatus(StrEnum):
    SENDING = "sending"
    INVITED = "invited"
    BOUNCED = "bounced"
    JOINED = "joined"
    REVOKED = "revoked"


class Recruiter(ApiSchema):
    """An invite, a membership, or an invite with the membership that it created."""

    invite_code_id: UUID | None
    membership_id: UUID | None
    name: str
    email: str
    account_email: Annotated[str | None, Field(description="The address that they joined with.")]
    exhibitor_id: UUID
    exhibitor_name: str
    is_exhibitor_withdrawn: bool
    status: RecruiterStatus
    mail_error: Annotated[str | None, Field(description="The mail server's last refusal.")]


class PendingRequest(ApiSchema):
    id: UUID
    name: str
    email: str
    organization: str
    created_at: datetime
    suggested_exhibitor_id: UUID | None
    has_matching_domain: Annotated[
        bool, Field(description="The address is in the domain of that exhibitor's website.")
    ]


class RecruiterRoster(ApiSchema):
    recruiters: list[Recruiter]
    pending_requests: list[PendingRequest]
    mail_outage: Annotated[str | None, Field(description="Why no mail could be sent last time.")]


class RecruiterImportForm(SpreadsheetUpload):
    dry_run: Annotated[bool, Field(description="Show the report and send nothing.")] = False
    accepted_statuses: Annotated[
        list[str],
        Field(default=[], description="The `status` of skipped rows that are to be invited."),
    ]
    assignments: Annotated[
        str,
        Field(description="JSON from the `label` of `unknownExhibitors` to an exhibitor's id."),
    ] = ""

    def parse_assignments(self) -> dict[str, UUID]:
        try:
            return _ASSIGNMENTS_ADAPTER.validate_json(self.assignments.strip() or "{}")
        except ValidationError as error:
            detail = "assignments must be JSON from a label to an exhibitor's id."
            raise InvalidInputError("invalid_assignments", detail) from error


class NewInvite(ApiSchema):
    row: int
    name: str
    email: str
    exhibitor_name: str


class UnknownExhibitor(ApiSchema):
    """An organization in the file that fits no exhibitor, or several."""

    label: str
    address_count: int
    suggested_exhibitor_id: UUID | None


class RecruiterImportReport(ApiSchema):
    is_dry_run: bool
    invited_count: int
    already_invited_count: int
    invites: list[NewInvite]
    unknown_exhibitors: list[UnknownExhibitor]
    skipped_rows: list[SkippedRow]
    warnings: list[str]
    column_mapping: dict[str, str]
    ignored_columns: list[str]
