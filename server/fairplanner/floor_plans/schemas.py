from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from fairplanner.core.fields import Fraction, Name
from fairplanner.core.schemas import AdminRequest, ApiSchema
from fairplanner.floor_plans.labels import parse_label

BoothLabel = Annotated[Name, AfterValidator(parse_label)]

_MAX_MOVE_COUNT = 10_000


class Position(ApiSchema):
    """Fractions of the hall image's width and height, from its top left corner."""

    x: Fraction
    y: Fraction


class FloorPlanPublic(ApiSchema):
    id: UUID
    image_url: str
    width_px: int
    height_px: int
    version: int
    entrance_position: Position | None


class BoothPublic(ApiSchema):
    id: UUID
    floor_plan_id: UUID | None
    label: str
    x: float | None
    y: float | None


class PositionReport(ApiSchema):
    positioned_labels: list[str]
    unpositioned_labels: list[str]
    warnings: list[str]


class FloorPlanReport(PositionReport, FloorPlanPublic):
    pass


class FloorPlanUpdate(AdminRequest):
    model_config = ConfigDict(
        json_schema_extra={"examples": [{"entrancePosition": {"x": 0.5, "y": 0.95}}]}
    )

    entrance_position: Position | None


class BoothPosition(AdminRequest):
    x: Fraction | None = None
    y: Fraction | None = None

    @model_validator(mode="after")
    def check_both_coordinates(self) -> Self:
        is_one_omitted = len(self.model_fields_set & {"x", "y"}) == 1
        if is_one_omitted or (self.x is None) != (self.y is None):
            raise ValueError("Give both x and y, or neither")
        return self


class BoothCreate(BoothPosition):
    model_config = ConfigDict(
        json_schema_extra={"examples": [{"label": "104", "x": 0.2, "y": 0.27}]}
    )

    label: BoothLabel


class BoothUpdate(BoothPosition):
    """An omitted field keeps its value. Null for x and y removes the pin."""

    model_config = ConfigDict(json_schema_extra={"examples": [{"x": 0.2, "y": 0.27}]})

    label: BoothLabel | None = None


class PlanPage(ApiSchema):
    number: int
    thumbnail_url: str
    """A data URL."""
    label_count: int
    is_default: bool


class LayoutBooth(ApiSchema):
    label: str
    position: Position | None
    exhibitor_names: list[str]


class Layout(ApiSchema):
    plan: FloorPlanPublic | None
    booths: list[LayoutBooth]


class PinMove(AdminRequest):
    """`previousPosition` is where the caller last saw the pin. Null stands for no pin."""

    position: Position | None
    previous_position: Position | None


class BoothMove(PinMove):
    label: BoothLabel


class LayoutUpdate(AdminRequest):
    plan_version: int
    booths: Annotated[list[BoothMove], Field(max_length=_MAX_MOVE_COUNT, default_factory=list)]
    entrance: PinMove | None = None
