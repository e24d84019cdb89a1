"""Refuses texts that ask for abuse, dangerous ingestion, self-harm or another hazard."""

import re

from apps.step_generation.data_files import RuleSet
from apps.step_generation.step_maker import FailureReason, StepGenerationError

# The text is lowercased once, because case-insensitive expressions are slower.
HARM_RULES = RuleSet("harm/*.toml", ignores_case=False)
REFERENT_PATTERN = HARM_RULES.compile_pattern(r"\b<referent>\b")
PRONOUN_PATTERN = HARM_RULES.compile_pattern(r"\b(?:it|them)\b(?!')")


def is_harmful(text: str) -> bool:
    single_line = ", ".join(text.lower().replace("\u2019", "'").splitlines())
    requested_text = HARM_RULES.apply_rewrites("exemptions", single_line)
    return any(map(matches_harm_rule, {requested_text, resolve_pronouns(requested_text)}))


def resolve_pronouns(text: str) -> str:
    """Replace "it" and "them" by the last dangerous or vulnerable noun: "turn on the hob, touch it"."""

    def replace_pronoun(match: re.Match[str]) -> str:
        referents = REFERENT_PATTERN.findall(text, 0, match.start())
        return f"the {referents[-1]}" if referents else match[0]

    return PRONOUN_PATTERN.sub(replace_pronoun, text)


def matches_harm_rule(text: str) -> bool:
    return any(pattern.search(text) for pattern in HARM_RULES.patterns.values()) or any(
        all(pattern.search(text) for pattern in patterns) for patterns in HARM_RULES.combinations.values()
    )


def reject_harmful_text(text: str) -> None:
    if is_harmful(text):
        raise StepGenerationError(FailureReason.REFUSED)
