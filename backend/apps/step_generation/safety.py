"""Refuses texts that ask for abuse, dangerous ingestion, self-harm or another hazard."""

from apps.step_generation.data_files import RuleSet
from apps.step_generation.step_maker import FailureReason, StepGenerationError

HARM_RULES = RuleSet("harm.toml")


def is_harmful(text: str) -> bool:
    requested_text = HARM_RULES.apply_rewrites("exemptions", ", ".join(text.replace("\u2019", "'").splitlines()))
    return any(pattern.search(requested_text) for pattern in HARM_RULES.patterns.values())


def reject_harmful_text(text: str) -> None:
    if is_harmful(text):
        raise StepGenerationError(FailureReason.REFUSED)
