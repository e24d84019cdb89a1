"""Word classes and patterns from the data files, and the word tests that several stages share."""

import re
from collections.abc import Sequence
from functools import lru_cache

from apps.step_generation.data_files import RuleSet, load_data_file
from apps.symbols.english import PHRASE_CACHE_SIZE, STOP_WORDS, extract_terms, get_lemmas

RULES = RuleSet("patterns/*.toml", flags=re.IGNORECASE)
PATTERNS = RULES.patterns

_data = load_data_file("vocabulary.toml")
WORD_CLASSES: dict[str, frozenset[str]] = {name: frozenset(words.split()) for name, words in _data["words"].items()}
ACTION_VERBS = WORD_CLASSES["action_verbs"]
DETERMINERS = WORD_CLASSES["determiners"]
OBJECT_PRONOUNS = WORD_CLASSES["object_pronouns"]
PARTICLES = WORD_CLASSES["particles"]
PREPOSITIONS = WORD_CLASSES["prepositions"]
FUNCTION_WORDS = DETERMINERS | OBJECT_PRONOUNS | PARTICLES | PREPOSITIONS
NON_VERBS = FUNCTION_WORDS.union(
    STOP_WORDS, *(WORD_CLASSES[name] for name in ("additional_words", "generic_words", "grammar_words"))
)

NOUN_TEMPLATES: dict[str, str] = {name: category["template"] for name, category in _data["nouns"].items()}
NOUNS: dict[str, str] = {word: name for name, category in _data["nouns"].items() for word in category["words"].split()}
NOUN_CATEGORIES = {extract_terms(word)[-1]: name for word, name in NOUNS.items()}


@lru_cache(maxsize=PHRASE_CACHE_SIZE)
def get_noun_category(noun_phrase: str) -> str | None:
    terms = extract_terms(noun_phrase)
    return NOUN_CATEGORIES.get(terms[-1]) if terms else None


def is_adverb(word: str) -> bool:
    return word.lower().endswith("ly") and get_lemmas(word).keys() == {"ADV"}


def find_action_verb(words: Sequence[str], *, has_subject: bool = False) -> str | None:
    """Return the base form of words[0] if it starts an action, in any tense."""
    if not words or PATTERNS["noun_phrase"].match(" ".join(words)):
        return None
    word = words[0].lower()
    lemmas = get_lemmas(word)
    verb = word if word in ACTION_VERBS else lemmas.get("VERB")
    next_word = words[1].lower() if len(words) > 1 else ""
    if verb is None:
        return find_unlisted_verb(word) if next_word in {"the", "your", "his", "her", "it", "them"} else None
    if verb in WORD_CLASSES["stative_verbs"]:
        return None
    has_object = next_word in DETERMINERS | OBJECT_PRONOUNS or (
        has_subject and (next_word == "in" or "NOUN" in get_lemmas(next_word))
    )
    has_direction = next_word in {"up", "down"} and verb not in NOUN_CATEGORIES
    is_phrasal_verb = (has_direction and not word.endswith(("ed", "ing"))) or f"{word}-{next_word}" in WORD_CLASSES[
        "phrasal_verbs"
    ]
    return verb if verb in ACTION_VERBS or has_object or is_phrasal_verb or lemmas.keys() == {"VERB"} else None


def find_unlisted_verb(word: str) -> str | None:
    """Return the base form of a word that precedes an object but is no dictionary verb: "mulches the beds"."""
    base_form = get_lemmas(word).get("NOUN", word.removesuffix("s"))
    is_known_word = base_form in NOUN_CATEGORIES or not NON_VERBS.isdisjoint({word, base_form})
    return base_form if word.isalpha() and get_lemmas(word).keys() <= {"NOUN"} and not is_known_word else None


def find_complement_index(words: Sequence[str], *, start: int) -> int:
    """Return the index of the first particle or preposition from start, or len(words) if there is none."""
    for index in range(start, len(words)):
        if words[index] != "of" and (words[index] in PARTICLES or words[index] in PREPOSITIONS):
            return index
    return len(words)
