from enum import StrEnum

from sqlmodel import Field

from fairplanner.catalog.audience import Audience
from fairplanner.core.models import build_enum_type
from fairplanner.sync.models import FairContent


class TipCategory(StrEnum):
    ATTIRE = "attire"
    ELEVATOR_PITCH = "elevator_pitch"
    WHAT_TO_BRING = "what_to_bring"
    SCREENING = "screening"
    FOLLOW_UP = "follow_up"


class TipArticle(FairContent, table=True):
    __tablename__ = "tip_article"

    audience: Audience = Field(default=Audience.ALL, sa_type=build_enum_type(Audience))
    category: TipCategory = Field(sa_type=build_enum_type(TipCategory))
    title: str
    body_markdown: str
    order: int
