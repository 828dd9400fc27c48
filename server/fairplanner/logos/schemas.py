from uuid import UUID

from pydantic import Field

from fairplanner.core.schemas import ApiSchema


class LogoPublic(ApiSchema):
    id: UUID = Field(description="The exhibitor's id.")
    data_uri: str = Field(description="A WebP image of at most 128 x 128 px.")
