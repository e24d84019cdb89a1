"""Finds the clause boundaries that have no punctuation: "wake up brush teeth", "after dinner he clears the table"."""

from functools import cache
from itertools import pairwise

from apps.step_generation.pipeline.activities import find_exact_activity, load_activities
from apps.step_generation.pipeline.vocabulary import (
    ACTION_VERBS,
    DETERMINERS,
    OBJECT_PRONOUNS,
    PARTICLES,
    PATTERNS,
    WORD_CLASSES,
    find_action_verb,
    get_noun_category,
)
from apps.symbols.catalog import load_symbols
from apps.symbols.english import extract_terms, get_lemmas

MIN_UNPUNCTUATED_NOUN_COUNT = 3


@cache
def load_phrase_openings() -> frozenset[tuple[str, ...]]:
    """Return the first two terms of every known action, such as ("brush", "tooth")."""
    texts = [symbol.label for symbol in load_symbols() if symbol.is_action]
    texts += [alias for activity in load_activities() for alias in activity.aliases]
    return frozenset(tuple(terms[:2]) for terms in map(extract_terms, texts) if len(terms) > 1)


def split_run_on(text: str, *, is_subordinate: bool) -> list[str]:
    if noun_items := split_noun_list(text):
        return noun_items
    is_introduction = is_subordinate or bool(PATTERNS["setting"].match(text))
    if is_introduction and (match := PATTERNS["inner_subject"].search(text)):
        return [text[: match.start()], *split_run_on(text[match.end() :], is_subordinate=False)]
    words = text.split()
    boundaries = [0]
    for index in range(1, len(words)):
        previous_words = words[boundaries[-1] : index]
        if is_complete_clause(previous_words, is_introduction=is_introduction) and is_action_start(words[index:]):
            boundaries.append(index)
    return [" ".join(words[start:end]) for start, end in pairwise([*boundaries, len(words)])]


def split_noun_list(text: str) -> list[str]:
    """Return the items of "shoes coat bag", or [] unless every word is an item."""
    words = text.split()
    if len(words) < MIN_UNPUNCTUATED_NOUN_COUNT or find_action_verb(words) or find_exact_activity(text):
        return []
    if PATTERNS["noun_phrase"].match(text):
        return []
    return words if all(get_noun_category(word) or find_exact_activity(word) for word in words) else []


def is_complete_clause(words: list[str], *, is_introduction: bool) -> bool:
    last_word = words[-1].lower()
    if PATTERNS["incomplete_clause"].search(" ".join(words)):
        return False
    if len(words) == 1 and last_word in ACTION_VERBS:
        return last_word in WORD_CLASSES["intransitive_verbs"]
    has_content = is_introduction or find_exact_activity(" ".join(words)) or ACTION_VERBS.intersection(words)
    can_end_clause = last_word in PARTICLES | OBJECT_PRONOUNS or last_word.endswith(("ed", "ing")) or is_noun(last_word)
    return bool(has_content) and can_end_clause


def is_noun(word: str) -> bool:
    return word not in DETERMINERS and ("NOUN" in get_lemmas(word) or get_noun_category(word) is not None)


def is_action_start(words: list[str]) -> bool:
    if words[0] not in ACTION_VERBS or not find_action_verb(words):
        return False
    if words[0] in WORD_CLASSES["unambiguous_verbs"]:
        return not PATTERNS["predicate"].match(" ".join(words))
    has_object = len(words) > 1 and words[1] in WORD_CLASSES["articles_and_possessives"]
    return has_object or tuple(extract_terms(" ".join(words[:2]))) in load_phrase_openings()
