"""The output rules and the symbol choice that every StepMaker shares."""

import re
from collections.abc import Sequence

from apps.step_generation.safety import reject_harmful_text
from apps.step_generation.step_maker import FailureReason, Step, StepGenerationError
from apps.symbols.english import extract_terms
from apps.symbols.matcher import choose_symbol

MIN_STEP_COUNT = 3
MAX_STEP_COUNT = 10
MAX_TEXT_LENGTH = 30
MULTIPLE_ACTION_PATTERN = re.compile(r"\b(?:and|then)\b|[,;]|[.!?] \w", re.IGNORECASE)


def create_step(text: str) -> Step:
    return Step(text, choose_symbol(text))


def is_duplicate_text(text: str, existing_texts: Sequence[str]) -> bool:
    """Compare by terms, so that "Put pyjamas on" duplicates "Put on your pajamas"."""
    terms = set(extract_terms(text))
    return any(terms == set(extract_terms(existing_text)) for existing_text in existing_texts)


def validate_step(step: Step) -> Step:
    text = step.text
    if not 1 <= len(text) <= MAX_TEXT_LENGTH or not text.isprintable() or MULTIPLE_ACTION_PATTERN.search(text):
        raise StepGenerationError(FailureReason.UNAVAILABLE)
    reject_harmful_text(text)
    return step


def validate_steps(steps: Sequence[Step]) -> list[Step]:
    if len(steps) < MIN_STEP_COUNT:
        raise StepGenerationError(FailureReason.TOO_FEW_ACTIONS)
    if len(steps) > MAX_STEP_COUNT:
        raise StepGenerationError(FailureReason.TOO_MANY_ACTIONS)
    return [validate_step(step) for step in steps]
