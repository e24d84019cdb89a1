"""English word forms, shared by the symbol matcher and step generation."""

import re
import tomllib
from functools import lru_cache
from pathlib import Path

from lemminflect import getAllLemmas

WORD_CACHE_SIZE = 8192
# The stages of one request look up the same phrases many times.
PHRASE_CACHE_SIZE = 256
WORD_PATTERN = re.compile(r"([^\W_]+)(?:['\u2019]s\b)?")

_data = tomllib.loads((Path(__file__).parent / "english.toml").read_text(encoding="utf-8"))
STOP_WORDS = frozenset(_data["stop_words"].split())
INVARIANT_WORDS = frozenset(_data["invariant_words"].split())
SYNONYMS: dict[str, str] = {
    variant.strip(): canonical for canonical, variants in _data["synonyms"].items() for variant in variants.split(",")
}
SYNONYM_LAST_WORDS = frozenset(variant.split()[-1] for variant in SYNONYMS)
SYNONYM_PATTERN = re.compile(rf"\b(?:{'|'.join(sorted(SYNONYMS, key=len, reverse=True))})\b")


def split_words(text: str) -> list[str]:
    """Return the lowercase words of text, without punctuation or possessive endings."""
    return WORD_PATTERN.findall(text.lower())


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_lemmas(word: str) -> dict[str, str]:
    """Map each part of speech that word can be (NOUN, VERB, ADJ, ADV, AUX) to its lemma."""
    return {part_of_speech: lemmas[0] for part_of_speech, lemmas in getAllLemmas(word.lower()).items()}


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_lemma(word: str) -> str:
    if word in INVARIANT_WORDS:
        return word
    lemmas = get_lemmas(word)
    if not lemmas:
        return re.sub(r"(?<=\w\w[^su])s$", "", word)
    parts_of_speech = ("NOUN", "VERB") if word.endswith("s") else ("VERB", "NOUN")
    return next((lemmas[name] for name in parts_of_speech if name in lemmas), word)


def extract_terms(text: str) -> list[str]:
    """Return the content words of text as canonical lemmas: "his wellies are on" gives ["boot", "on"]."""
    words = split_words(text)
    if not SYNONYM_LAST_WORDS.isdisjoint(words):
        words = SYNONYM_PATTERN.sub(lambda match: SYNONYMS[match[0]], " ".join(words)).split()
    return [get_lemma(word) for word in words if word not in STOP_WORDS]
