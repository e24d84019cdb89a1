"""Chooses one more step for a routine that already has cards."""

from collections.abc import Iterator, Sequence

from apps.step_generation.pipeline.actions import Request
from apps.step_generation.pipeline.activities import (
    Activity,
    find_exact_activity,
    find_similar_activity,
    load_activities,
)
from apps.step_generation.pipeline.planning import plan_steps, remove_excluded_actions, select_steps
from apps.step_generation.step_maker import FailureReason, Step, StepGenerationError
from apps.step_generation.validation import MIN_STEP_COUNT, create_step, is_duplicate_text
from apps.symbols.catalog import FALLBACK_SYMBOL_ID


class ExistingCards:
    def __init__(self, texts: Sequence[str]) -> None:
        self.texts = texts
        self.steps = list(map(create_step, texts))
        symbol_ids = {step.symbol_id for step in self.steps} - {FALLBACK_SYMBOL_ID}
        self.activities = [activity for activity in map(find_exact_activity, texts) if activity]
        # Cards for every essential step of tooth brushing also cover "Brush your teeth".
        detailed_activities = [
            activity
            for activity in load_activities()
            if not activity.is_composite and all(step.symbol_id in symbol_ids for step in activity.essential_steps)
        ]
        self.covered_symbol_ids = symbol_ids.union(
            *(activity.covered_symbol_ids for activity in (*self.activities, *detailed_activities))
        )

    def has_step(self, step: Step) -> bool:
        return step.symbol_id in self.covered_symbol_ids or is_duplicate_text(step.text, self.texts)


def find_next_step(request: Request, existing_texts: Sequence[str]) -> Step:
    cards = ExistingCards(existing_texts)
    for step in generate_candidates(request, cards):
        if not cards.has_step(step):
            return step
    raise StepGenerationError(FailureReason.NO_SUGGESTION)


def generate_candidates(request: Request, cards: ExistingCards) -> Iterator[Step]:
    """Yield the situation's own steps, then the steps and the extra steps of the related activities."""
    yield from plan_steps(request)
    activities = find_related_activities(request, cards)
    earlier_steps: list[Step] = []
    # A new card is appended, so the steps that follow the existing cards come first.
    for activity in activities:
        steps = select_steps(activity.steps, request)
        start = max((index for index, step in enumerate(steps) if cards.has_step(step)), default=0)
        yield from (*steps[start:], *select_steps(activity.extra_steps, request))
        earlier_steps += steps[:start]
    yield from earlier_steps


def find_related_activities(request: Request, cards: ExistingCards) -> list[Activity]:
    """Return the activities that the situation names or the cards resemble, the most relevant first."""
    actions = remove_excluded_actions([*request.topics, *request.actions], request)
    activities = [action.activity for action in reversed(actions) if action.activity]
    # A caregiver's own list is continued at its level of detail: "wake up, get dressed" is a morning routine.
    is_own_list = not activities or len(request.actions) >= MIN_STEP_COUNT
    if is_own_list and (similar_activity := find_similar_activity(cards.steps)):
        return [similar_activity, *activities]
    started_activities = [activity for activity in load_activities() if activity.steps[0] in cards.steps[-1:]]
    return activities or cards.activities[-1:] or started_activities[:1]
