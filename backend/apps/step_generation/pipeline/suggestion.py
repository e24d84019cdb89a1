"""Chooses one more step for a routine that already has cards."""

from collections.abc import Iterator, Sequence

from apps.step_generation.pipeline.actions import Request
from apps.step_generation.pipeline.activities import Activity, find_exact_activity, load_activities
from apps.step_generation.pipeline.planning import plan_steps, remove_excluded_actions, select_steps
from apps.step_generation.step_maker import FailureReason, Step, StepGenerationError
from apps.step_generation.validation import create_step, is_duplicate_text
from apps.symbols.catalog import FALLBACK_SYMBOL_ID

MIN_SHARED_STEP_COUNT = 2


class ExistingCards:
    def __init__(self, texts: Sequence[str]) -> None:
        self.texts = texts
        self.symbol_ids = {create_step(text).symbol_id for text in texts} - {FALLBACK_SYMBOL_ID}
        self.activities = [activity for activity in map(find_exact_activity, texts) if activity]
        self.symbol_ids |= {activity.summary.symbol_id for activity in self.activities}
        # Cards for the essential steps of tooth brushing also cover "Brush your teeth".
        self.symbol_ids |= {
            activity.summary.symbol_id
            for activity in load_activities()
            if not activity.is_composite and all(step.symbol_id in self.symbol_ids for step in activity.essential_steps)
        }

    def has_step(self, step: Step) -> bool:
        return step.symbol_id in self.symbol_ids or is_duplicate_text(step.text, self.texts)

    def count_shared_steps(self, activity: Activity) -> int:
        return sum(step.symbol_id in self.symbol_ids or step.text in self.texts for step in activity.steps)


def find_next_step(request: Request, existing_texts: Sequence[str]) -> Step:
    cards = ExistingCards(existing_texts)
    for step in generate_candidates(request, cards):
        if not cards.has_step(step):
            return step
    raise StepGenerationError(FailureReason.NO_SUGGESTION)


def generate_candidates(request: Request, cards: ExistingCards) -> Iterator[Step]:
    """Yield the situation's own steps, then those of the activities that the cards resemble or the text names."""
    yield from plan_steps(request)
    actions = remove_excluded_actions([*request.topics, *request.actions], request)
    requested_activities = [action.activity for action in actions if action.activity]
    for activity in (*find_similar_activities(cards), *requested_activities, *reversed(cards.activities)):
        steps = select_steps(activity.steps, request)
        # A new card is appended, so the steps after the last existing one come first.
        start = max((index for index, step in enumerate(steps) if cards.has_step(step)), default=0)
        yield from (*steps[start:], *steps[:start])


def find_similar_activities(cards: ExistingCards) -> list[Activity]:
    """Return the activities that share the most steps with the cards, if that is at least half of the cards."""
    shared_counts = {activity: cards.count_shared_steps(activity) for activity in load_activities()}
    required_count = max(MIN_SHARED_STEP_COUNT, len(cards.texts) / 2, *shared_counts.values())
    activities = [activity for activity, count in shared_counts.items() if count >= required_count]
    return sorted(activities, key=lambda activity: len(activity.steps))[:1]
