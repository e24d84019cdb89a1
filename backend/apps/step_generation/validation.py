"""The output rules and the symbol choice that every StepMaker shares."""

import re
from collections.abc import Sequence

from apps.step_generation.safety import reject_harmful_text
from apps.step_generation.step_maker import FailureReason, Step, StepGenerationError
from apps.symbols.choice import choose_symbol
from apps.symbols.english import extract_terms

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


def validate_text_format(text: str) -> None:
    if not 1 <= len(text) <= MAX_TEXT_LENGTH or not text.isprintable() or MULTIPLE_ACTION_PATTERN.search(text):
        raise StepGenerationError(FailureReason.UNAVAILABLE)


def validate_step(step: Step) -> Step:
    validate_text_format(step.text)
    reject_harmful_text(step.text)
    return step


def validate_steps(steps: Sequence[Step]) -> list[Step]:
    if len(steps) < MIN_STEP_COUNT:
        raise StepGenerationError(FailureReason.TOO_FEW_ACTIONS)
    if len(steps) > MAX_STEP_COUNT:
        raise StepGenerationError(FailureReason.TOO_MANY_ACTIONS)
    for step in steps:
        validate_text_format(step.text)
    # A harm can span steps, and one step can show that another is harmless: "Strike a match", "Light the candle".
    reject_harmful_text(", ".join(step.text for step in steps))
    return list(steps)
