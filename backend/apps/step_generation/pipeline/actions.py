"""Stage 6: turn phrases into actions, each with a card of its own and the activity that it names."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace

from apps.step_generation.pipeline.activities import (
    Activity,
    find_activity,
    find_exact_activity,
    find_mentioned_activities,
)
from apps.step_generation.pipeline.imperatives import Phrase, PhraseKind
from apps.step_generation.pipeline.negation import Exclusion
from apps.step_generation.pipeline.segmentation import Clause, Relation, Separator
from apps.step_generation.pipeline.vocabulary import DETERMINERS, NOUN_TEMPLATES, PATTERNS, RULES, get_noun_category
from apps.step_generation.pipeline.wording import adapt_wording, format_card_text
from apps.step_generation.step_maker import Step
from apps.step_generation.validation import create_step
from apps.symbols.english import get_lemmas
from apps.symbols.matcher import choose_symbol

MIN_LIST_ACTION_COUNT = 2


@dataclass(frozen=True)
class Action:
    # The action as a single card.
    step: Step
    activity: Activity | None
    clause: Clause


@dataclass(frozen=True)
class Request:
    text: str
    actions: list[Action]
    # Activities that the text mentions outside its actions.
    topics: list[Action]
    exclusions: list[Exclusion]


def resolve_actions(phrases: Sequence[Phrase]) -> list[Action]:
    """An unrecognized noun phrase is an action only in a list of recognized ones."""
    resolved = [resolve_action(phrase) for phrase in phrases]
    action_counts = Counter(action.clause.sentence_index for action in resolved if action)
    actions = []
    for index, (phrase, action) in enumerate(zip(phrases, resolved, strict=True)):
        if action:
            actions.append(action)
        elif is_possible_list_item(phrase):
            is_in_sequence = any(resolved[:index]) and (
                any(resolved[index:]) or phrase.clause.separator is Separator.THEN
            )
            if is_in_sequence or action_counts[phrase.clause.sentence_index] >= MIN_LIST_ACTION_COUNT:
                actions.append(Action(create_noun_step(phrase.text), None, phrase.clause))
    return actions


def resolve_action(phrase: Phrase) -> Action | None:
    if phrase.kind is PhraseKind.COMMAND:
        return resolve_command(phrase)
    if phrase.kind is PhraseKind.STATEMENT:
        return resolve_statement(phrase)
    if command := RULES.find_first_rewrite("implied_verbs", phrase.text):
        return resolve_command(replace(phrase, text=command))
    if activity := find_exact_activity(phrase.text):
        return create_summary_action(activity, phrase)
    activity = find_activity(phrase.text, has_verb=False)
    is_recognized = activity or apply_noun_template(phrase.text)
    return Action(create_noun_step(phrase.text), activity, phrase.clause) if is_recognized else None


def resolve_statement(phrase: Phrase) -> Action | None:
    """A statement is an action only as part of a sequence: "before the bus comes", "then there is a story"."""
    if phrase.clause.relation is not Relation.BEFORE and phrase.clause.separator is not Separator.THEN:
        return None
    activities = find_mentioned_activities(phrase.text)
    return create_summary_action(activities[0], phrase) if activities else None


def create_noun_step(noun_phrase: str) -> Step:
    is_bare_noun = " " not in noun_phrase and get_lemmas(noun_phrase).get("VERB") != noun_phrase
    default_text = f"time for {noun_phrase}" if is_bare_noun else noun_phrase
    return create_step(format_card_text(apply_noun_template(noun_phrase) or default_text))


def is_possible_list_item(phrase: Phrase) -> bool:
    """Return False for comments ("age 6", "urgent") and for events ("when the siren sounds")."""
    if phrase.kind is not PhraseKind.NOUN or phrase.clause.is_heading or PATTERNS["aside"].search(phrase.text):
        return False
    is_event = phrase.clause.relation is not None and " " in phrase.text and phrase.text.endswith("s")
    return not is_event and "ADJ" not in get_lemmas(phrase.text)


def create_summary_action(activity: Activity, phrase: Phrase) -> Action:
    return Action(adapt_wording(activity.summary, phrase.text)[0], activity, phrase.clause)


def resolve_command(phrase: Phrase) -> Action:
    """Keep the caregiver's words, unless the catalog has a clearer verb than theirs: "do teeth"."""
    command = RULES.apply_rewrites("idioms", phrase.text)
    activity = find_activity(command, has_verb=True)
    if activity and PATTERNS["vague_command"].match(command) and find_exact_activity(command):
        return create_summary_action(activity, phrase)
    text = format_card_text(command)
    symbol_id = choose_symbol(f"{text} {phrase.referent}")
    if activity and all(step.symbol_id != symbol_id for step in activity.steps):
        symbol_id = activity.summary.symbol_id
    return Action(Step(text, symbol_id), activity, phrase.clause)


def apply_noun_template(noun_phrase: str) -> str | None:
    """Add the verb that suits the noun: "wellies" becomes "put on your wellies"."""
    core_phrase = PATTERNS["noun_detail"].sub("", noun_phrase)
    category = get_noun_category(core_phrase)
    if category is None or DETERMINERS.intersection(core_phrase.split()[1:]):
        return None
    template_words = NOUN_TEMPLATES[category].split()
    first_word = noun_phrase.split()[0]
    has_determiner = first_word in DETERMINERS or first_word.isdigit() or first_word.endswith("'s")
    if has_determiner or ("a" in template_words and PATTERNS["plural"].search(noun_phrase)):
        template_words = [word for word in template_words if word not in DETERMINERS]
    return " ".join(template_words).replace("{}", noun_phrase.removesuffix(" time"))
