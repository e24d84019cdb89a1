"""Stage 10: move a replacement into the activity that it changes: "bedtime routine, shower instead of bath"."""

from collections.abc import Sequence
from dataclasses import replace

from apps.step_generation.pipeline.actions import Action
from apps.step_generation.pipeline.negation import Exclusion
from apps.step_generation.pipeline.segmentation import Separator
from apps.step_generation.step_maker import Step


def apply_substitutions(actions: list[Action], exclusions: Sequence[Exclusion]) -> list[Action]:
    """Only a text of one activity and one replacement is changed, since a longer list has its own order."""
    match actions:
        case [Action(activity=activity) as main, other] if activity and other.clause.separator is not Separator.THEN:
            for exclusion in exclusions:
                steps = substitute_steps(activity.steps, exclusion, other.step)
                if exclusion.replacement == other.clause and steps != activity.steps:
                    return [replace(main, activity=replace(activity, steps=steps))]
    return actions


def substitute_steps(steps: Sequence[Step], exclusion: Exclusion, replacement: Step) -> tuple[Step, ...]:
    """Put replacement at the index of the first excluded step, and remove the other excluded steps."""
    return tuple(dict.fromkeys(replacement if exclusion.matches_catalog_step(step.text) else step for step in steps))
