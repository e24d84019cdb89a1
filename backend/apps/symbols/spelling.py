"""Typo correction toward a domain vocabulary. Real words are never changed."""

import re
from collections import Counter
from collections.abc import Iterable
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA, LCSseq
from spellchecker import SpellChecker

from apps.symbols.english import STOP_WORDS, SYNONYMS, get_lemmas, split_words

# pyspellchecker assigns this count to words that its corpus lacks, such as "shool" and "bruch".
UNATTESTED_WORD_COUNT = 50
MIN_CORRECTED_LENGTH = 3
MIN_LENGTH_FOR_KEY_ERROR = 5
MIN_LENGTH_FOR_TWO_EDITS = 6
MIN_LENGTH_FOR_ANY_EDIT = 7
KEYBOARD_ROWS = "qwertyuiop asdfghjkl zxcvbnm"


@cache
def load_dictionary() -> frozenset[str]:
    word_counts = SpellChecker().word_frequency.items()
    return frozenset(word for word, count in word_counts if count > UNATTESTED_WORD_COUNT)


def is_real_word(word: str) -> bool:
    return word in load_dictionary() or bool(get_lemmas(word))


def get_phonetic_key(word: str) -> str:
    """Return word without inner vowels and repeated letters, with similar consonants merged."""
    consonants = re.sub(r"(?<!^)[aeiouy]+(?=.)|e$|(?<=sc)h", "", word).translate(str.maketrans("ckz", "sss"))
    return re.sub(r"(.)\1+", r"\1", consonants)


def is_adjacent_key_error(typo: str, word: str) -> bool:
    if len(typo) != len(word) or len(word) < MIN_LENGTH_FOR_KEY_ERROR:
        return False
    pairs = [typed + intended for typed, intended in zip(typo, word, strict=True) if typed != intended]
    return all(pair in KEYBOARD_ROWS or pair[::-1] in KEYBOARD_ROWS for pair in pairs)


def calculate_typo_cost(typo: str, word: str) -> int | None:
    """Return how unlikely it is that typo was meant as word (0 is likeliest), or None if it is implausible."""
    is_homophone = get_phonetic_key(typo) == get_phonetic_key(word)
    is_anagram = sorted(typo) == sorted(word)
    is_long = len(word) >= MIN_LENGTH_FOR_ANY_EDIT
    if OSA.distance(typo, word) > 1:
        is_abbreviation = LCSseq.similarity(typo, word) == len(typo) >= MIN_LENGTH_FOR_ANY_EDIT
        return 4 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS and (is_homophone or is_anagram or is_abbreviation) else None
    if is_anagram:
        return 0
    if len(typo) < len(word) and typo[0] == word[0]:
        return 1
    if is_homophone:
        return 2
    return 3 if is_long or is_adjacent_key_error(typo, word) else None


class SpellingCorrector:
    def __init__(self, texts: Iterable[str]) -> None:
        """The words of texts are the only corrections. The more frequent word wins a tie."""
        self.word_counts = Counter(split_words(" ".join([*texts, *SYNONYMS, *STOP_WORDS])))
        self.words = sorted(self.word_counts)

    def is_known_word(self, word: str) -> bool:
        return word in self.word_counts or is_real_word(word)

    def correct_word(self, word: str) -> str:
        """Return the likeliest correction of a lowercase word, or the word itself."""
        if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or self.is_known_word(word):
            return word
        matches = process.extract(word, self.words, scorer=OSA.distance, score_cutoff=2, limit=None)
        candidates = [
            (cost, -self.word_counts[candidate], candidate)
            for candidate, _, _ in matches
            if (cost := calculate_typo_cost(word, candidate)) is not None
        ]
        if candidates:
            return min(candidates)[2]
        # The vocabulary has few plurals.
        is_plural = word.endswith("s") and len(word) >= MIN_LENGTH_FOR_ANY_EDIT and not word.endswith("ss")
        return f"{self.correct_word(word[:-1])}s" if is_plural else word
