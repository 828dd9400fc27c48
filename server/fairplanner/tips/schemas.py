from typing import Annotated
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field

from fairplanner.catalog.audience import Audience
from fairplanner.core.fields import Count, Name, Text
from fairplanner.core.safe_writes import PreviousValues, RepeatableId
from fairplanner.core.schemas import AdminRequest, ApiSchema
from fairplanner.tips.models import TipCategory

ArticleBody = Annotated[Text, Field(min_length=1, max_length=20_000)]


class TipPublic(ApiSchema):
    id: UUID
    fair_id: UUID
    audience: Audience
    category: TipCategory
    title: str
    body_markdown: str
    order: int


class TipCreate(AdminRequest):
    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {
                    "category": "what_to_bring",
                    "title": "Parking and check-in",
                    "bodyMarkdown": "## Parking\n\n- Use the **north garage**.\n- Bring photo ID.",
                    "order": 0,
                }
            ]
        }
    )

    id: RepeatableId = Field(default_factory=uuid4)
    audience: Audience = Audience.ALL
    category: TipCategory
    title: Name
    body_markdown: ArticleBody
    order: Count = Field(default=0, description="Lower numbers come first within a category.")


class TipUpdate(AdminRequest):
    """An omitted or null field keeps its value."""

    model_config = ConfigDict(json_schema_extra={"examples": [{"title": "What to wear in April"}]})

    audience: Audience | None = None
    category: TipCategory | None = None
    title: Name | None = None
    body_markdown: ArticleBody | None = None
    order: Count | None = None
    previous_values: PreviousValues
