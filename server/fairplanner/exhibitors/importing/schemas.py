from collections.abc import Sequence
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fairplanner.core.schemas import ApiSchema

FieldValue = str | int | Sequence[str] | None


class SkippedRow(ApiSchema):
    row: int
    name: str
    reason: str


class FieldChange(ApiSchema):
    old: FieldValue
    new: FieldValue


class ExhibitorChange(ApiSchema):
    action: Literal["created", "updated", "restored", "removed"]
    name: str
    row: int | None
    exhibitor_id: Annotated[UUID | None, Field(description="Null for a created exhibitor.")]
    fields: dict[str, FieldChange]


class ImportReport(ApiSchema):
    is_dry_run: bool
    created_count: Annotated[int, Field(description="Includes restored exhibitors.")]
    updated_count: int
    unchanged_count: int
    removed_count: int
    warnings: list[str]
    skipped_rows: list[SkippedRow]
    column_mapping: dict[str, str]
    ignored_columns: list[str]
    changes: list[ExhibitorChange]
