"""Stage 6: turn phrases into actions, each with a card of its own and the activity that it names."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from apps.step_generation.pipeline.activities import (
    GENERIC_TERMS,
    Activity,
    find_activity,
    find_exact_activity,
    find_mentioned_activities,
)
from apps.step_generation.pipeline.imperatives import Phrase, PhraseKind
from apps.step_generation.pipeline.negation import Exclusion
from apps.step_generation.pipeline.segmentation import Clause, Relation, Separator
from apps.step_generation.pipeline.vocabulary import (
    ACTION_VERBS,
    DETERMINERS,
    NOUN_TEMPLATES,
    PATTERNS,
    RULES,
    WORD_CLASSES,
    get_noun_category,
)
from apps.step_generation.pipeline.wording import adapt_wording, format_card_text
from apps.step_generation.step_maker import Step
from apps.step_generation.validation import MIN_STEP_COUNT, create_step
from apps.symbols.choice import choose_symbol, find_exact_action_symbol
from apps.symbols.english import extract_terms, get_lemmas

MAX_UNKNOWN_FIRST_ITEM_WORD_COUNT = 2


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
    recognized = [resolve_action(phrase) for phrase in phrases]
    actions = []
    for index, phrase in enumerate(phrases):
        if action := recognized[index]:
            actions.append(action)
        elif is_possible_list_item(phrase) and (
            is_in_list(index, phrases, recognized) or precedes_reference(index, recognized)
        ):
            actions.append(Action(create_noun_step(phrase.text), None, phrase.clause))
        elif is_in_sequence(phrase) and (activities := find_mentioned_activities(phrase.text)):
            actions.append(create_summary_action(activities[0], phrase))
    return actions


def is_in_list(index: int, phrases: Sequence[Phrase], recognized: Sequence[Action | None]) -> bool:
    """Return True if phrases[index] is between actions, follows one with "then", or is in a list with one."""
    clause = phrases[index].clause
    if any(recognized[:index]) and (any(recognized[index:]) or clause.separator is Separator.THEN):
        return True
    list_items = [
        action
        for phrase, action in zip(phrases, recognized, strict=True)
        if phrase.clause.sentence_index == clause.sentence_index and phrase.kind is not PhraseKind.STATEMENT
    ]
    text = phrases[index].text
    is_opening_remark = not any(recognized[:index]) and len(text.split()) > MAX_UNKNOWN_FIRST_ITEM_WORD_COUNT
    return len(list_items) >= MIN_STEP_COUNT and any(list_items) and not (text.istitle() or is_opening_remark)


def precedes_reference(index: int, recognized: Sequence[Action | None]) -> bool:
    """Return True for the index of "slime" in "slime after homework"."""
    following = recognized[index + 1] if index + 1 < len(recognized) else None
    return following is not None and following.clause.is_trailing_reference


def is_in_sequence(phrase: Phrase) -> bool:
    """Return True if an ordering word applies to phrase: "before the bus comes", "then there is a story"."""
    clause = phrase.clause
    is_joined_noun = phrase.kind is PhraseKind.NOUN and (clause.separator is Separator.AND or clause.relation)
    return bool(
        clause.position or clause.relation is Relation.BEFORE or clause.separator is Separator.THEN or is_joined_noun
    )


def resolve_action(phrase: Phrase) -> Action | None:
    if phrase.kind is PhraseKind.COMMAND:
        return resolve_command(phrase)
    if phrase.kind is PhraseKind.STATEMENT:
        return None
    if command := RULES.find_first_rewrite("implied_verbs", phrase.text):
        return resolve_command(replace(phrase, text=command))
    if (activity := find_exact_activity(phrase.text)) and is_expressed_by_summary(phrase.text, activity):
        return create_summary_action(activity, phrase)
    activity = find_activity(phrase.text, has_verb=False)
    is_recognized = activity or apply_noun_template(phrase.text)
    return Action(create_noun_step(phrase.text), activity, phrase.clause) if is_recognized else None


def is_expressed_by_summary(text: str, activity: Activity) -> bool:
    """Return False for "soccer practice", since the summary "Go to practice" would lose a word that matters."""
    specific_terms = set(extract_terms(text)) - GENERIC_TERMS - WORD_CLASSES["paraphrased_words"]
    return specific_terms.issubset(extract_terms(adapt_wording(activity.summary, text)[0].text))


def create_noun_step(noun_phrase: str) -> Step:
    is_bare_noun = " " not in noun_phrase and get_lemmas(noun_phrase).get("VERB") != noun_phrase
    default_text = f"time for {noun_phrase}" if is_bare_noun else noun_phrase
    return create_step(format_card_text(apply_noun_template(noun_phrase) or default_text))


def is_possible_list_item(phrase: Phrase) -> bool:
    """Return False for comments ("age 6", "urgent") and for events ("when the siren sounds")."""
    if phrase.kind is not PhraseKind.NOUN or phrase.clause.is_heading or PATTERNS["aside"].search(phrase.text):
        return False
    is_event = phrase.clause.relation is not None and " " in phrase.text and phrase.text.endswith("s")
    last_word = phrase.text.split()[-1]
    lemmas = get_lemmas(last_word)
    return not is_event and ("ADJ" not in lemmas or "NOUN" in lemmas or last_word in ACTION_VERBS)


def create_summary_action(activity: Activity, phrase: Phrase) -> Action:
    return Action(adapt_wording(activity.summary, phrase.text)[0], activity, phrase.clause)


def resolve_command(phrase: Phrase) -> Action:
    """Keep the caregiver's words, unless the catalog has a clearer verb than theirs: "do teeth"."""
    command = RULES.apply_rewrites("idioms", phrase.text)
    activity = find_activity(command, has_verb=True)
    is_vague = PATTERNS["vague_command"].match(command) and find_exact_activity(command)
    if activity and is_vague and is_expressed_by_summary(command, activity):
        return create_summary_action(activity, phrase)
    text = format_card_text(command)
    referent_symbol_id = phrase.referent and find_exact_action_symbol(f"{text} {phrase.referent}")
    symbol_id = referent_symbol_id or choose_symbol(text)
    if activity and symbol_id not in activity.symbol_ids:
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
