from typing import TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiSchema(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class AdminRequest(ApiSchema):
    """Base of the bodies that organizers type, in which an unknown field is a typing error."""

    model_config = ConfigDict(extra="forbid")


SchemaT = TypeVar("SchemaT", bound=ApiSchema)


class ErrorResponse(ApiSchema):
    error_code: str
    detail: str
    fields: dict[str, str] | None = None
