"""The default StepMaker: English rules and an activity catalog, with no language model."""

from collections.abc import Sequence

from apps.step_generation.pipeline.actions import Request, resolve_actions
from apps.step_generation.pipeline.background import remove_background
from apps.step_generation.pipeline.coordination import complete_phrases
from apps.step_generation.pipeline.imperatives import parse_clauses
from apps.step_generation.pipeline.negation import split_exclusions
from apps.step_generation.pipeline.normalization import is_gibberish, normalize_text
from apps.step_generation.pipeline.ordering import order_actions
from apps.step_generation.pipeline.pictures import refine_pictures
from apps.step_generation.pipeline.planning import plan_steps
from apps.step_generation.pipeline.segmentation import split_clauses
from apps.step_generation.pipeline.substitution import apply_substitutions
from apps.step_generation.pipeline.suggestion import find_next_step
from apps.step_generation.pipeline.topics import find_topics, remove_headings
from apps.step_generation.safety import reject_harmful_text
from apps.step_generation.step_maker import FailureReason, Step, StepGenerationError
from apps.step_generation.validation import validate_step, validate_steps


def parse_situation(situation: str) -> Request:
    # A harm that a typo hides here is found when the corrected steps are validated.
    reject_harmful_text(situation)
    text = normalize_text(situation)
    clauses, exclusions = split_exclusions(split_clauses(text))
    phrases = complete_phrases(parse_clauses(clauses))
    actions = remove_headings(remove_background(resolve_actions(phrases), clauses))
    actions = apply_substitutions(order_actions(actions), exclusions)
    return Request(text=text, actions=actions, topics=find_topics(phrases, situation), exclusions=exclusions)


class CatalogStepMaker:
    uses_language_model = False

    def make_steps(self, *, situation: str) -> list[Step]:
        request = parse_situation(situation)
        if is_gibberish(request.text):
            raise StepGenerationError(FailureReason.REFUSED)
        return refine_pictures(validate_steps(plan_steps(request)))

    def suggest_step(self, *, situation: str, existing_texts: Sequence[str]) -> Step:
        return validate_step(find_next_step(parse_situation(situation), existing_texts))
