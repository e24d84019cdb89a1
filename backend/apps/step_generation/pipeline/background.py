"""Stage 7: remove the actions that only describe the present: "He dumps his bag. I want him to hang it up"."""

from collections.abc import Sequence

from apps.step_generation.pipeline.actions import Action
from apps.step_generation.pipeline.segmentation import Clause, Separator
from apps.step_generation.pipeline.vocabulary import PATTERNS
from apps.step_generation.validation import MIN_STEP_COUNT


def remove_background(actions: list[Action], clauses: Sequence[Clause]) -> list[Action]:
    """Three or more actions before the request are themselves the routine, so they are kept."""
    for index in range(1, min(len(actions), MIN_STEP_COUNT)):
        clause, earlier_actions = actions[index].clause, actions[:index]
        if not all(is_description(action.clause, clauses) for action in earlier_actions) or is_ordered(clause):
            break
        starts_bare_list = clause.separator is Separator.SENTENCE and not is_in_narrative(clause, clauses)
        has_activity = any(action.activity for action in earlier_actions)
        if PATTERNS["explicit_request"].search(clause.text) or (starts_bare_list and not has_activity):
            return actions[index:]
    return actions


def is_ordered(clause: Clause) -> bool:
    return clause.separator is Separator.THEN or clause.position is not None or clause.is_reference


def is_description(clause: Clause, clauses: Sequence[Clause]) -> bool:
    sentence = get_sentence(clause, clauses)
    is_required = any(PATTERNS["obligation"].search(other.text) for other in sentence[: sentence.index(clause) + 1])
    return is_in_narrative(clause, clauses) and not is_required and not is_ordered(clause)


def is_in_narrative(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """Return True if the sentence of clause starts with a subject, and False for a command or a list."""
    opening_text = get_sentence(clause, clauses)[0].text
    return bool(PATTERNS["subject"].match(opening_text) or PATTERNS["name_with_verb"].match(opening_text))


def get_sentence(clause: Clause, clauses: Sequence[Clause]) -> list[Clause]:
    return [other for other in clauses if other.sentence_index == clause.sentence_index]
