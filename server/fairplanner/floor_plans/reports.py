"""Tells an organizer which booths have a pin, and why the others have none."""

from collections.abc import Iterable

from fairplanner.floor_plans.editor import FloorPlanEditor, sort_booths
from fairplanner.floor_plans.labels import get_label_key
from fairplanner.floor_plans.models import Booth
from fairplanner.floor_plans.schemas import PositionReport


def build_position_report(editor: FloorPlanEditor, warnings: list[str]) -> PositionReport:
    booths = sort_booths(editor.booths)
    return PositionReport(
        positioned_labels=[booth.label for booth in booths if booth.position],
        unpositioned_labels=[booth.label for booth in booths if not booth.position],
        warnings=warnings,
    )


def describe_unpositioned_booths(editor: FloorPlanEditor, booths: Iterable[Booth]) -> list[str]:
    """Return warnings about those of `booths` that the floor plan could not position."""
    labels = [booth.label for booth in sort_booths(booths) if not booth.position]
    if editor.plan is None or not labels:
        return []
    if not editor.plan.label_positions:
        return [
            "The floor plan has no text to find booths by. "
            f"These booths have no pin: {', '.join(labels)}."
        ]
    labels_by_problem: dict[str, list[str]] = {}
    for label in labels:
        occurrence_count = len(editor.plan.label_positions.get(get_label_key(label), []))
        if occurrence_count != 1:
            problem = "printed more than once" if occurrence_count else "not printed"
            labels_by_problem.setdefault(problem, []).append(label)
    return [
        f"These booths have no pin, because they are {problem} on the plan: {', '.join(names)}."
        for problem, names in labels_by_problem.items()
    ]
