"""Draws the pins on the hall image, so that an organizer can check them."""

import io
from collections.abc import Mapping
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from fairplanner.floor_plans.positions import Point

_PREVIEW_SIDE_PX = 2400
_PIN_RADIUS_PX = 9
_FONT_SIZE_PX = 24
_BOOTH_COLOR = "#0f766e"
_ENTRANCE_COLOR = "#be123c"


def draw_preview(image_path: Path, positions: Mapping[str, Point], entrance: Point | None) -> bytes:
    """Return a PNG with a labelled pin at each of `positions` and at `entrance`."""
    with Image.open(image_path) as plan:
        scale = _PREVIEW_SIDE_PX / max(plan.size)
        size = (max(1, round(plan.width * scale)), max(1, round(plan.height * scale)))
        overlay = plan.convert("RGBA").resize(size)
    canvas = Image.new("RGB", size, "white")
    canvas.paste(overlay, mask=overlay)

    pins = [(label, position, _BOOTH_COLOR) for label, position in positions.items()]
    if entrance:
        pins.append(("Entrance", entrance, _ENTRANCE_COLOR))
    draw = ImageDraw.Draw(canvas)
    font = ImageFont.load_default(_FONT_SIZE_PX)
    for label, (x, y), color in pins:
        center = (x * canvas.width, y * canvas.height)
        draw.circle(center, _PIN_RADIUS_PX, fill=color, outline="white", width=2)
        # The label goes below the pin, to leave the plan's own label readable for comparison.
        label_origin = (center[0], center[1] + _FONT_SIZE_PX)
        draw.text(label_origin, label, color, font, "mt", stroke_width=3, stroke_fill="white")

    output = io.BytesIO()
    canvas.save(output, "PNG")
    return output.getvalue()
