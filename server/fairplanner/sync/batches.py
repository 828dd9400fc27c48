"""Batch writes, in which an invalid item rejects only itself."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, Literal, Self

from pydantic import Field, SkipValidation, ValidationError

from fairplanner.core.errors import ApiError, convert_validation_errors
from fairplanner.core.schemas import ApiSchema, SchemaT

MAX_BATCH_SIZE = 200

# OpenAPI documents the item schema, but the items stay raw JSON until `parse_items`.
BatchItems = Annotated[list[SkipValidation[SchemaT]], Field(max_length=MAX_BATCH_SIZE)]


@dataclass(frozen=True)
class InvalidItem:
    id: str
    error: ApiError


class BatchResult(ApiSchema, Generic[SchemaT]):
    id: str
    status: Literal["accepted", "rejected"]
    item: SchemaT | None = None
    error_code: str | None = None
    detail: str | None = None

    @classmethod
    def accept(cls, item_id: object, item: SchemaT) -> Self:
        return cls(id=str(item_id), status="accepted", item=item)

    @classmethod
    def reject(cls, item_id: object, error: ApiError) -> Self:
        return cls(
            id=str(item_id), status="rejected", error_code=error.error_code, detail=error.detail
        )


class BatchResponse(ApiSchema, Generic[SchemaT]):
    results: list[BatchResult[SchemaT]]


def _parse_item(raw_item: object, schema: type[SchemaT], id_key: str) -> SchemaT | InvalidItem:
    try:
        return schema.model_validate(raw_item, from_attributes=False)
    except ValidationError as error:
        raw_id = raw_item.get(id_key) if isinstance(raw_item, dict) else None
        item_id = raw_id if isinstance(raw_id, str) and raw_id.isprintable() else ""
        return InvalidItem(item_id, convert_validation_errors(error.errors()))


def parse_items(
    raw_items: Sequence[object], schema: type[SchemaT], id_key: str
) -> list[SchemaT | InvalidItem]:
    """Validate each of `raw_items`, in order. `id_key` is the JSON key that identifies an item."""
    return [_parse_item(raw_item, schema, id_key) for raw_item in raw_items]
