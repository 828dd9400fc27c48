from collections.abc import Sequence
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fairplanner.core.schemas import ApiSchema

FieldValue = str | int | Sequence[str] | None
Answer = UUID | Literal["new"]


class SkippedRow(ApiSchema):
    row: int
    name: str
    reason: str
    status: Annotated[
        str | None, Field(description="Send it in `acceptedStatuses` to import such rows.")
    ] = None


class MergedRows(ApiSchema):
    name: str
    rows: list[int]


class FieldChange(ApiSchema):
    old: FieldValue
    new: FieldValue


class ExhibitorChange(ApiSchema):
    action: Literal["created", "updated", "restored", "removed"]
    name: str
    row: int | None
    exhibitor_id: Annotated[UUID | None, Field(description="Null for a created exhibitor.")]
    fields: dict[str, FieldChange]


class KeptEdit(ApiSchema):
    """A manual edit that stays, because its cell has not changed since the last import."""

    name: str
    row: int
    field: str
    value: FieldValue
    file_value: FieldValue


class MatchCandidate(ApiSchema):
    id: UUID
    name: str
    city: str
    state: str
    booth_label: str | None


class ImportQuestion(ApiSchema):
    """Whether a row is one of `candidates` or a new exhibitor."""

    row: int
    name: str
    message: str
    candidates: list[MatchCandidate]
    answer: Annotated[Answer | None, Field(description="Null until `answers` has a valid one.")]


class ImportReport(ApiSchema):
    is_dry_run: bool
    created_count: Annotated[int, Field(description="Includes restored exhibitors.")]
    updated_count: int
    unchanged_count: int
    removed_count: int
    missing_count: Annotated[
        int, Field(description="Exhibitors that the file lacks, or skips without canceling them.")
    ]
    questions: list[ImportQuestion]
    warnings: list[str]
    skipped_rows: list[SkippedRow]
    merged_rows: list[MergedRows]
    kept_edits: list[KeptEdit]
    column_mapping: dict[str, str]
    status_columns: list[str]
    ignored_columns: list[str]
    changes: list[ExhibitorChange]
