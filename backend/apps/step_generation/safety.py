"""Refuses texts that ask for abuse, dangerous ingestion, self-harm or another hazard."""

import re

from apps.step_generation.data_files import RuleSet
from apps.step_generation.step_maker import FailureReason, StepGenerationError

# The text is lowercased once, because case-insensitive expressions are slower.
HARM_RULES = RuleSet("harm/*.toml")
# A referent, any clauses that continue with a pronoun, and the start of the current clause.
REFERENT_PATTERN = HARM_RULES.compile_pattern(r"\b(<referent>)\b[^,]*(?:,(?=[^,]*\b(?:its?|them)\b)[^,]*)*,[^,]*$")
CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?:[,.;]| and\b| then\b)+")
PRONOUN_PATTERN = re.compile(r"\b(?:it|them)\b(?!')")


def is_harmful(text: str) -> bool:
    single_line = ", ".join(text.lower().replace("\u2019", "'").splitlines())
    requested_text = HARM_RULES.apply_rewrites("exemptions", single_line)
    return any(map(matches_harm_rule, {requested_text, resolve_pronouns(requested_text)}))


def resolve_pronouns(text: str) -> str:
    """Replace "it" and "them" by the preceding dangerous or vulnerable noun: "turn on the hob, touch it"."""
    clauses = CLAUSE_BOUNDARY_PATTERN.sub(",", text)

    def replace_pronoun(match: re.Match[str]) -> str:
        referent = REFERENT_PATTERN.search(clauses, 0, match.start())
        return f"the {referent[1]}" if referent else match[0]

    resolved_text = PRONOUN_PATTERN.sub(replace_pronoun, clauses)
    return text if resolved_text == clauses else resolved_text


def matches_harm_rule(text: str) -> bool:
    return any(pattern.search(text) for pattern in HARM_RULES.patterns.values()) or any(
        all(pattern.search(text) for pattern in patterns) for patterns in HARM_RULES.combinations.values()
    )


def reject_harmful_text(text: str) -> None:
    if is_harmful(text):
        raise StepGenerationError(FailureReason.REFUSED)
