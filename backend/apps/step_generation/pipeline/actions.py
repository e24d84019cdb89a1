"""Stage 6: turn phrases into actions, each with a card of its own and the activity that it names."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace

from apps.step_generation.pipeline.activities import Activity, find_activity, find_exact_activity
from apps.step_generation.pipeline.imperatives import Phrase, PhraseKind
from apps.step_generation.pipeline.negation import Exclusion
from apps.step_generation.pipeline.segmentation import Clause
from apps.step_generation.pipeline.vocabulary import DETERMINERS, NOUN_TEMPLATES, PATTERNS, RULES, get_noun_category
from apps.step_generation.pipeline.wording import adapt_wording, format_card_text
from apps.step_generation.step_maker import Step
from apps.step_generation.validation import create_step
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
    """Drop statements. An unrecognized noun phrase is an action only in a list of recognized ones."""
    resolved = [(phrase, resolve_action(phrase)) for phrase in phrases if phrase.kind is not PhraseKind.STATEMENT]
    recognized_indexes = [index for index, (_, action) in enumerate(resolved) if action]
    action_counts = Counter(phrase.clause.sentence_index for phrase, action in resolved if action)
    actions = []
    for index, (phrase, action) in enumerate(resolved):
        if action:
            actions.append(action)
        elif recognized_indexes and not PATTERNS["aside"].search(phrase.text):
            is_between_actions = recognized_indexes[0] < index < recognized_indexes[-1]
            if is_between_actions or action_counts[phrase.clause.sentence_index] >= MIN_LIST_ACTION_COUNT:
                actions.append(Action(create_step(format_card_text(f"time for {phrase.text}")), None, phrase.clause))
    return actions


def resolve_action(phrase: Phrase) -> Action | None:
    if phrase.kind is PhraseKind.COMMAND:
        return resolve_command(phrase)
    if command := RULES.find_first_rewrite("implied_verbs", phrase.text):
        return resolve_command(replace(phrase, text=command))
    activity = find_activity(phrase.text, has_verb=False)
    if not find_exact_activity(phrase.text) and (command := apply_noun_template(phrase.text)):
        return Action(create_step(format_card_text(command)), activity, phrase.clause)
    return create_summary_action(activity, phrase) if activity else None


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
    if activity and all(step.symbol_id != symbol_id for step in activity.essential_steps):
        symbol_id = activity.summary.symbol_id
    return Action(Step(text, symbol_id), activity, phrase.clause)


def apply_noun_template(noun_phrase: str) -> str | None:
    """Add the verb that suits the noun: "wellies" becomes "put on your wellies"."""
    category = get_noun_category(PATTERNS["noun_detail"].sub("", noun_phrase))
    if category is None:
        return None
    template_words = NOUN_TEMPLATES[category].split()
    first_word = noun_phrase.split()[0]
    has_determiner = first_word in DETERMINERS or first_word.isdigit() or first_word.endswith("'s")
    if has_determiner or ("a" in template_words and PATTERNS["plural"].search(noun_phrase)):
        template_words = [word for word in template_words if word not in DETERMINERS]
    return " ".join(template_words).replace("{}", noun_phrase.removesuffix(" time"))
