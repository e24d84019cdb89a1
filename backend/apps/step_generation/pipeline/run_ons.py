"""Finds the clause boundaries that have no punctuation: "wake up brush teeth", "after dinner he clears the table"."""

from collections.abc import Callable
from functools import cache
from itertools import pairwise

from apps.step_generation.pipeline.activities import find_exact_activity, load_activities
from apps.step_generation.pipeline.vocabulary import (
    ACTION_VERBS,
    FUNCTION_WORDS,
    OBJECT_PRONOUNS,
    PARTICLES,
    PATTERNS,
    PREPOSITIONS,
    WORD_CLASSES,
    find_action_verb,
    get_noun_category,
)
from apps.symbols.catalog import load_symbols
from apps.symbols.english import extract_terms, get_lemma, get_lemmas, split_words

ARTICLES_AND_POSSESSIVES = WORD_CLASSES["articles_and_possessives"]
CLAUSE_ENDING_WORDS = PARTICLES | OBJECT_PRONOUNS
ITEM_ENDINGS = frozenset({"", "on", "off", "up", "down", "away"})
MIN_LIST_ITEM_COUNT = 3


@cache
def load_phrase_openings() -> frozenset[tuple[str, ...]]:
    """Return the first two terms of every known action, such as ("brush", "tooth")."""
    texts = [symbol.label for symbol in load_symbols() if symbol.is_action]
    texts += [alias for activity in load_activities() for alias in activity.aliases]
    return frozenset(tuple(terms[:2]) for terms in map(extract_terms, texts) if len(terms) > 1)


@cache
def load_word_pairs() -> frozenset[tuple[str, str]]:
    """Return the adjacent words of every label and keyword, such as ("school", "bag")."""
    texts = [text for symbol in load_symbols() for text in (symbol.label, *symbol.keywords)]
    return frozenset(pair for text in texts for pair in pairwise(split_words(text)))


def split_run_on(text: str, *, is_subordinate: bool, has_following_item: bool) -> list[str]:
    """Split at every possible boundary if that gives a list, and otherwise only at the certain ones."""
    is_introduction = is_subordinate or bool(PATTERNS["setting"].match(text))
    if is_introduction and (match := PATTERNS["inner_subject"].search(text)):
        main_clauses = split_run_on(text[match.end() :], is_subordinate=False, has_following_item=has_following_item)
        return [text[: match.start()], *main_clauses]
    if find_exact_activity(text):
        return [text]
    items = split_at_boundaries(text, is_possible_boundary, is_introduction=False)
    if len(items) + (has_following_item or is_introduction) >= MIN_LIST_ITEM_COUNT:
        return items
    return split_at_boundaries(text, is_certain_boundary, is_introduction=is_introduction)


def split_at_boundaries(
    text: str, is_boundary: Callable[[list[str], list[str]], bool], *, is_introduction: bool
) -> list[str]:
    words = text.split()
    boundaries = [0]
    for index in range(1, len(words)):
        previous_words = words[boundaries[-1] : index]
        if is_boundary(previous_words, words[index:]) and (is_introduction or can_be_clause(previous_words)):
            boundaries.append(index)
    return [" ".join(words[start:end]) for start, end in pairwise([*boundaries, len(words)])]


def is_certain_boundary(previous_words: list[str], words: list[str]) -> bool:
    if words[0] not in ACTION_VERBS or not is_verb_after_clause(previous_words, words):
        return False
    has_object = len(words) > 1 and words[1] in ARTICLES_AND_POSSESSIVES
    is_known_action = tuple(extract_terms(" ".join(words[:2]))) in load_phrase_openings()
    return has_object or is_known_action or words[0] in WORD_CLASSES["unambiguous_verbs"]


def is_possible_boundary(previous_words: list[str], words: list[str]) -> bool:
    if is_certain_boundary(previous_words, words):
        return True
    if words[0] in FUNCTION_WORDS or is_compound_noun(previous_words[-1], words[0]):
        return False
    if count_noun_item_words(words) and is_closed_item(previous_words):
        return True
    return is_verb_after_clause(previous_words, words) and is_used_as_verb(previous_words, words)


def is_verb_after_clause(previous_words: list[str], words: list[str]) -> bool:
    last_word = previous_words[-1].lower()
    is_adjective = get_lemmas(last_word).keys() == {"ADJ"}
    return (
        (last_word in CLAUSE_ENDING_WORDS or not (last_word in FUNCTION_WORDS or is_adjective))
        and find_action_verb(words) is not None
        and not PATTERNS["predicate"].match(" ".join(words))
        and not PATTERNS["incomplete_clause"].search(" ".join(previous_words))
    )


def is_used_as_verb(previous_words: list[str], words: list[str]) -> bool:
    """Return True if words[0] is a verb, as in "checks the time" and "check email", and not in "a power nap"."""
    is_present_tense = words[0].endswith("s") or words[0] == find_action_verb(words)
    if not is_present_tense:
        return False
    if PATTERNS["phrasal_command"].match(" ".join(words)):
        return True
    if len(words) == 1 or words[1] in PREPOSITIONS:
        can_be_noun = "NOUN" in get_lemmas(words[0]) and not ARTICLES_AND_POSSESSIVES.isdisjoint(previous_words[-2:])
        return not can_be_noun and get_lemma(words[0]) in WORD_CLASSES["intransitive_verbs"]
    if words[1] in ARTICLES_AND_POSSESSIVES | OBJECT_PRONOUNS:
        return True
    is_adjective = previous_words[-1] in {"in", "on"} and "ADJ" in get_lemmas(words[0])
    return not (is_adjective or get_noun_category(words[0]) or words[1] in WORD_CLASSES["unambiguous_verbs"])


def is_compound_noun(first_word: str, second_word: str) -> bool:
    is_known_pair = first_word not in FUNCTION_WORDS and (first_word, second_word) in load_word_pairs()
    is_activity_name = second_word.endswith("ing") and find_exact_activity(f"{first_word} {second_word}") is not None
    return is_known_pair or is_activity_name or bool(PATTERNS["noun_phrase"].match(f"{first_word} {second_word}"))


def count_noun_item_words(words: list[str]) -> int:
    """Return the length of the known noun that words start with: 2 for "hearing aids", or 0 if there is none."""
    if len(words) > 1 and get_noun_category(words[1]) and is_compound_noun(words[0], words[1]):
        return 2
    return 1 if get_noun_category(words[0]) or find_exact_activity(words[0]) else 0


def is_closed_item(words: list[str]) -> bool:
    """Return True for a list item that no further noun extends: "brush teeth", "shoes on", "keys"."""
    if len(words) == 1 and words[0] in ACTION_VERBS:
        return words[0] in WORD_CLASSES["objectless_verbs"]
    if PATTERNS["incomplete_clause"].search(" ".join(words)):
        return False
    noun_word_count = count_noun_item_words(words)
    if noun_word_count and not find_action_verb(words) and " ".join(words[noun_word_count:]) in ITEM_ENDINGS:
        return True
    is_open = words[-1] in FUNCTION_WORDS - {"up"} or ARTICLES_AND_POSSESSIVES.intersection(words)
    return not is_open and find_exact_activity(" ".join(words)) is not None


def can_be_clause(words: list[str]) -> bool:
    verbs = WORD_CLASSES["intransitive_verbs"] if len(words) == 1 else ACTION_VERBS
    has_setting = not PREPOSITIONS.isdisjoint(words[:-1]) or get_noun_category(words[-1]) == "event"
    has_verb = not verbs.isdisjoint(map(get_lemma, words)) or (len(words) > 1 and find_action_verb(words))
    return bool(has_verb) or has_setting or is_closed_item(words)
