from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from fairplanner.core.models import FairContent


class FloorPlan(FairContent, table=True):
    __tablename__ = "floor_plan"

    fair_id: UUID = Field(foreign_key="fair.id", unique=True)
    image_url: str
    width_px: int
    height_px: int
    source_width_px: int
    source_height_px: int
    version: int = 1
    entrance_x: float | None = None
    entrance_y: float | None = None
    label_positions: dict[str, list[list[float]]] = Field(default_factory=dict, sa_type=JSONB)


class Booth(FairContent, table=True):
    __table_args__ = (UniqueConstraint("fair_id", "label"),)

    floor_plan_id: UUID | None = Field(default=None, foreign_key="floor_plan.id")
    label: str
    x: float | None = None
    y: float | None = None
