from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from fairplanner.floor_plans.positions import LabelPositions, Point, build_point
from fairplanner.sync.models import FairContent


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
    # Kept for the booths that are created after the upload.
    label_positions: LabelPositions = Field(default_factory=dict, sa_type=JSONB)

    @property
    def entrance_position(self) -> Point | None:
        return build_point(self.entrance_x, self.entrance_y)


class Booth(FairContent, table=True):
    """A booth exists as soon as an exhibitor names it, which may be before there is a plan."""

    __table_args__ = (
        Index(
            "uq_booth_label",
            "fair_id",
            "label",
            unique=True,
            postgresql_where=text("NOT is_deleted"),
        ),
    )

    floor_plan_id: UUID | None = Field(default=None, foreign_key="floor_plan.id")
    label: str
    x: float | None = None
    y: float | None = None

    @property
    def position(self) -> Point | None:
        return build_point(self.x, self.y)
