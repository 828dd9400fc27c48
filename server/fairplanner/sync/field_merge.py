"""Last-write-wins per field, for rows whose fields are edited independently."""

from collections.abc import Mapping
from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import Field
from pydantic.alias_generators import to_camel

from fairplanner.core.clock import clamp_to_current_time
from fairplanner.core.fields import Timestamp
from fairplanner.sync.models import FieldTimestamped

ValueT = TypeVar("ValueT")

FieldTimestamps = Annotated[
    dict[str, Timestamp],
    Field(description="The time of each field's last edit, by field name. The later edit wins."),
]


def accept_newer_fields(
    record: FieldTimestamped,
    values: Mapping[str, ValueT],
    timestamps: Mapping[str, datetime],
    default_timestamp: datetime,
) -> dict[str, ValueT]:
    """Return those of `values` that are newer than `record`'s, and record their timestamps.

    `values` has attribute names as keys, and `timestamps` the API's field names.
    """
    newer_values = {}
    for attribute_name, value in values.items():
        field_name = to_camel(attribute_name)
        timestamp = clamp_to_current_time(timestamps.get(field_name, default_timestamp))
        stored_timestamp = record.field_updated_at.get(field_name)
        if stored_timestamp is None or timestamp > datetime.fromisoformat(stored_timestamp):
            newer_values[attribute_name] = value
            record.field_updated_at = record.field_updated_at | {field_name: timestamp.isoformat()}
    return newer_values
