"""Stage 7: tell what a text is about (its headings and passing mentions) from the actions that it lists."""

from collections.abc import Sequence

from apps.step_generation.pipeline.actions import Action
from apps.step_generation.pipeline.activities import Activity, find_activity, load_alias_index
from apps.step_generation.pipeline.imperatives import Phrase, PhraseKind
from apps.step_generation.pipeline.segmentation import Separator
from apps.step_generation.pipeline.vocabulary import PATTERNS
from apps.step_generation.validation import MIN_STEP_COUNT
from apps.symbols.english import extract_terms

MAX_ALIAS_TERM_COUNT = 4


def remove_headings(actions: Sequence[Action]) -> list[Action]:
    """Remove actions that only introduce the list after them: "Bath time: ...", "Making toast. ..."."""
    return [action for index, action in enumerate(actions) if not is_heading(action, actions[index + 1 :], index)]


def is_heading(action: Action, following: Sequence[Action], index: int) -> bool:
    if not following or following[0].clause.separator is Separator.THEN:
        return False
    is_title = bool(PATTERNS["title"].search(action.clause.text))
    if len(following) < MIN_STEP_COUNT:
        return action.clause.is_heading and (is_title or bool(action.activity and action.activity.is_composite))
    if action.clause.is_heading:
        return True
    list_sentence_indexes = {item.clause.sentence_index for item in following[:MIN_STEP_COUNT]}
    is_own_sentence = action.clause.sentence_index not in list_sentence_indexes
    is_introduction = is_own_sentence and bool(PATTERNS["introduction"].search(action.clause.text))
    return index == 0 and action.clause.relation is None and (is_title or is_introduction)


def find_topics(phrases: Sequence[Phrase], situation: str) -> list[Action]:
    """Return the activities of headings, and those of statements if the situation expresses a need."""
    has_need_cue = bool(PATTERNS["need_cue"].search(situation))
    topics: dict[Activity, Action] = {}
    for phrase in phrases:
        activities: list[Activity | None] = []
        if phrase.clause.is_heading:
            activities.append(find_activity(phrase.text, has_verb=phrase.kind is PhraseKind.COMMAND))
        is_remark = phrase.kind is not PhraseKind.COMMAND or PATTERNS["vague_command"].match(phrase.text)
        if is_remark and has_need_cue and not PATTERNS["preference"].search(phrase.text):
            activities += find_mentioned_activities(phrase.text)
        for activity in filter(None, activities):
            topics.setdefault(activity, Action(activity.summary, activity, phrase.clause))
    specific_topics = [topic for activity, topic in topics.items() if not activity.is_setting]
    return specific_topics or list(topics.values())[:1]


def find_mentioned_activities(text: str) -> list[Activity]:
    """Scan text for aliases, taking the longest one at each index."""
    terms = extract_terms(text)
    activities = []
    start = 0
    while start < len(terms):
        for length in range(MAX_ALIAS_TERM_COUNT, 0, -1):
            if activity := load_alias_index().get(frozenset(terms[start : start + length])):
                activities.append(activity)
                break
        start += length
    return activities
