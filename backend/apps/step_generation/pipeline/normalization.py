"""Stage 1: turn text as people type it into plain words and punctuation."""

import re
import unicodedata
from functools import cache

from apps.step_generation.data_files import RuleSet, load_data_file, split_list
from apps.step_generation.pipeline.activities import load_activities
from apps.step_generation.pipeline.vocabulary import ACTION_VERBS, NOUNS, WORD_CLASSES
from apps.symbols.catalog import load_symbols
from apps.symbols.english import split_words
from apps.symbols.spelling import SpellingCorrector, is_real_word

RULES = RuleSet("patterns/fragments.toml", "normalization/*.toml", flags=re.IGNORECASE | re.MULTILINE)
PATTERNS = RULES.patterns
REWRITES_BEFORE_CORRECTION = ("shorthand", "ambiguous_typos", "regional_forms", "remarks", "replacements")
REWRITES_AFTER_CORRECTION = (
    "separators",
    "fixed_pairs",
    "noise",
    "requests",
    "headings",
    "word_senses",
    "ordering",
    "negations",
    "clause_boundaries",
)
WORDS_BY_VARIANT: dict[str, str] = {
    variant: word
    for word, variants in load_data_file("normalization/spelling.toml")["variants"].items()
    for variant in split_list(variants)
}
PUNCTUATION_REPLACEMENTS = str.maketrans({"\u2018": "'", "\u2019": "'", "\u2013": " - ", "\u2014": " - ", "\r": "\n"})
WORD_PATTERN = re.compile(r"[^\W\d_]+(?:'\w+)?")
BULLETS = "\u2022\u00b7\u2023"
MIN_KNOWN_WORD_RATIO = 0.5
MIN_JOINED_WORD_LENGTH = 3


@cache
def get_spelling_corrector() -> SpellingCorrector:
    texts = [*NOUNS, *(word for words in WORD_CLASSES.values() for word in words)]
    texts += [text for symbol in load_symbols() for text in (symbol.label, *symbol.keywords)]
    for activity in load_activities():
        texts += [*activity.aliases, *(step.text for step in activity.steps)]
    return SpellingCorrector(texts)


def normalize_text(situation: str) -> str:
    text = replace_symbols(situation)
    text = replace_variants(text.lower() if text.isupper() or text.istitle() else text)
    for name in REWRITES_BEFORE_CORRECTION:
        text = RULES.apply_rewrites(name, text)
    text = WORD_PATTERN.sub(normalize_word, replace_list_markers(text))
    for name in REWRITES_AFTER_CORRECTION:
        text = RULES.apply_rewrites(name, text)
    return resolve_dependent_pronouns(text)


def replace_symbols(text: str) -> str:
    """Replace typographic punctuation by ASCII, and arrows, bullets and emoji by commas."""
    text = unicodedata.normalize("NFKC", text).translate(PUNCTUATION_REPLACEMENTS)
    return "".join(", " if is_separator_symbol(character) else character for character in text)


def replace_variants(text: str) -> str:
    return re.sub(r"\w+", lambda match: WORDS_BY_VARIANT.get(match[0].lower(), match[0]), text)


def is_separator_symbol(character: str) -> bool:
    return character in BULLETS or (character > "\u2000" and unicodedata.category(character) in {"So", "Sm"})


def replace_list_markers(text: str) -> str:
    """Put each list item on its own line, and end the text before the first marker with a colon."""
    markers = list(PATTERNS["list_marker"].finditer(text))
    number_markers: list[re.Match[str]] = []
    for match in PATTERNS["number_marker"].finditer(text):
        # A quantity ("wait 2 minutes") is told from a marker by its value and its punctuation.
        if int(match[1]) == len(number_markers) + 1 and all(match[2] == marker[2] for marker in number_markers):
            number_markers.append(match)
    if len(number_markers) > max(len(markers), 1):
        markers = number_markers
    for marker in reversed(markers):
        separator = ": " if marker is markers[0] else "\n"
        text = text[: marker.start()].rstrip(" \n.,:") + separator + text[marker.end() :]
    return text.lstrip(": ")


def normalize_word(match: re.Match[str]) -> str:
    """Correct typos and lowercase vocabulary words. Other words keep their case; names and acronyms, their spelling."""
    corrector = get_spelling_corrector()
    word = match[0].lower()
    is_name = match[0][0].isupper() and match.string[: match.start()].rstrip(" ")[-1:].islower()
    if not is_name:
        word = corrector.correct_word(word)
    if word in corrector.word_counts and (not is_name or is_real_word(word)):
        return word
    return match[0] if is_name or corrector.is_known_word(word) else split_joined_words(match[0])


def split_joined_words(word: str) -> str:
    """Restore the space after a verb: "washhands"."""
    for index in range(MIN_JOINED_WORD_LENGTH, len(word) - 1):
        verb, remainder = word[:index].lower(), word[index:].lower()
        if verb in ACTION_VERBS and remainder in get_spelling_corrector().word_counts:
            return f"{verb} {remainder}"
    return word


def resolve_dependent_pronouns(text: str) -> str:
    """Make pronouns that refer to a pet explicit, since later stages read "his" and "him" as the learner."""
    match = PATTERNS["dependent"].search(text)
    if not match:
        return text
    remainder = PATTERNS["dependent_object"].sub(f"the {match[1]}", text[match.end() :])
    return text[: match.end()] + PATTERNS["dependent_possessive"].sub(f"the {match[1]}'s", remainder)


def is_gibberish(text: str) -> bool:
    words = [word for word in split_words(text) if word.isalpha()]
    known_word_count = sum(map(get_spelling_corrector().is_known_word, words))
    return not words or known_word_count < MIN_KNOWN_WORD_RATIO * len(words)
