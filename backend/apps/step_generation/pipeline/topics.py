"""Stage 8: tell what a text is about (its headings and passing mentions) from the actions that it lists."""

from collections.abc import Sequence

from apps.step_generation.pipeline.actions import Action
from apps.step_generation.pipeline.activities import (
    Activity,
    find_activities_by_keyword,
    find_activity,
    find_contained_activity,
    find_exact_activity,
    find_mentioned_activities,
    load_activities,
)
from apps.step_generation.pipeline.imperatives import Phrase, PhraseKind
from apps.step_generation.pipeline.segmentation import Relation, Separator
from apps.step_generation.pipeline.vocabulary import PATTERNS, find_action_verb
from apps.step_generation.validation import MIN_STEP_COUNT
from apps.symbols.choice import find_exact_action_symbol

MAX_PARENT_ACTIVITY_COUNT = 3


def remove_headings(actions: Sequence[Action]) -> list[Action]:
    """Remove actions that only introduce the list after them: "Bath time: ...", "Making toast. ..."."""
    return [action for index, action in enumerate(actions) if not is_heading(action, actions[index + 1 :], index)]


def is_heading(action: Action, following: Sequence[Action], index: int) -> bool:
    if not following or following[0].clause.separator is Separator.THEN or is_positioned_item(action):
        return False
    is_title = bool(PATTERNS["title"].search(action.clause.text))
    if len(following) < MIN_STEP_COUNT:
        return action.clause.is_heading and (is_title or bool(action.activity and action.activity.is_composite))
    if action.clause.is_heading:
        return True
    list_sentence_indexes = {item.clause.sentence_index for item in following[:MIN_STEP_COUNT]}
    is_own_sentence = action.clause.sentence_index not in list_sentence_indexes
    is_noun = not find_action_verb(action.clause.text.split()) and not PATTERNS["statement"].search(action.clause.text)
    is_label = is_noun and action.activity is None and len(list_sentence_indexes) == 1
    is_introduction = is_label or bool(PATTERNS["introduction"].search(action.clause.text))
    return index == 0 and action.clause.relation is None and (is_title or (is_own_sentence and is_introduction))


def is_positioned_item(action: Action) -> bool:
    return action.clause.position is not None and not action.clause.is_heading


def find_topics(phrases: Sequence[Phrase], situation: str) -> list[Action]:
    has_need_cue = bool(PATTERNS["need_cue"].search(situation))
    # Activities with the same picture, such as "bus" and "school bus", are one topic.
    topics: dict[str, Action] = {}
    for phrase in phrases:
        for activity in find_phrase_topics(phrase, has_need_cue=has_need_cue):
            topics[activity.summary.symbol_id] = Action(activity.summary, activity, phrase.clause)
    requests = [phrase for phrase in phrases if phrase.kind is not PhraseKind.STATEMENT]
    if not topics and len(requests) < MIN_STEP_COUNT:
        return find_implied_topics(requests)
    specific_topics = [topic for topic in topics.values() if topic.activity and not topic.activity.is_setting]
    main_topics = [topic for topic in specific_topics if topic.clause.relation is not Relation.REASON]
    return main_topics or specific_topics or list(topics.values())[:1]


def find_phrase_topics(phrase: Phrase, *, has_need_cue: bool) -> list[Activity]:
    if PATTERNS["preference"].search(phrase.text):
        return []
    if phrase.clause.is_heading and (
        activity := find_activity(phrase.text, has_verb=phrase.kind is PhraseKind.COMMAND)
    ):
        return [activity]
    is_request = phrase.kind is not PhraseKind.STATEMENT or has_need_cue
    if is_request and (activities := find_activities_by_keyword(phrase.text)):
        return activities
    if phrase.kind is PhraseKind.NOUN and (recipe := find_activity(f"make {phrase.text}", has_verb=True)):
        return [find_exact_activity(phrase.text) or recipe]
    # One word is weak evidence: "scared of the dentist" is about a visit, but "paint the bathroom" is not toileting.
    is_remark = phrase.kind is not PhraseKind.COMMAND or PATTERNS["vague_command"].match(phrase.text)
    text = phrase.clause.text if phrase.kind is PhraseKind.NOUN else phrase.text
    return find_mentioned_activities(text, min_term_count=1 if is_remark and has_need_cue else 2)


def find_implied_topics(phrases: Sequence[Phrase]) -> list[Action]:
    """Use the weakest evidence, for a text that lists too few actions to be a routine."""
    topics = []
    for phrase in phrases:
        activity = find_contained_activity(phrase.text)
        if activity is None and len(phrases) == 1:
            activity = find_parent_activity(phrase)
        if activity:
            topics.append(Action(activity.summary, activity, phrase.clause))
    return topics


def find_parent_activity(phrase: Phrase) -> Activity | None:
    """Return the activity that a lone action belongs to: "buckle seat belt" or "be quiet at the library"."""
    if (match := PATTERNS["occasion"].search(phrase.text)) and (activity := find_exact_activity(match[1])):
        return None if activity.is_setting else activity
    symbol_id = find_exact_action_symbol(phrase.text)
    activities = [item for item in load_activities() if symbol_id in item.symbol_ids]
    is_characteristic_step = 0 < len(activities) <= MAX_PARENT_ACTIVITY_COUNT
    return min(activities, key=lambda item: len(item.steps)) if is_characteristic_step else None
