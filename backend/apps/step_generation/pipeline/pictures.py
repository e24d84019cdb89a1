"""Stage 12: choose the picture of a bare verb from its neighbors: "Sit" between "Pants down" and "Flush"."""

from collections.abc import Sequence
from dataclasses import replace

from apps.step_generation.pipeline.activities import find_similar_activity
from apps.step_generation.step_maker import Step


def refine_pictures(steps: Sequence[Step]) -> list[Step]:
    has_bare_verb = any(" " not in step.text for step in steps)
    activity = find_similar_activity(steps) if has_bare_verb else None
    symbol_ids_by_verb = {step.text.split()[0]: step.symbol_id for step in reversed(activity.steps)} if activity else {}
    return [replace(step, symbol_id=symbol_ids_by_verb.get(step.text, step.symbol_id)) for step in steps]
