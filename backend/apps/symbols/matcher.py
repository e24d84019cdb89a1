"""Ranks the built-in symbols for a card's text."""

import math
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from functools import cache

from apps.symbols.catalog import Symbol, load_symbols
from apps.symbols.english import STOP_WORDS, extract_terms, get_lemmas, split_words
from apps.symbols.spelling import SpellingCorrector

OPPOSITE_TERMS = {"on": "off", "off": "on", "up": "down", "down": "up", "open": "close", "close": "open"}
# These refine a match but are too general to make one.
GENERAL_TERMS = frozenset(
    {"on", "off", "up", "down", "out", "away", "back", "over", "under", "around", "time", "one", "two", "no"}
    | {"get", "put", "take", "go", "do", "have", "make", "use", "let", "give", "turn", "pick", "add"}
    | {"new", "old", "again", "half", "together", "something", "everything"}
)
GENERAL_TERM_WEIGHT = 1.0
VERB_FACTOR = 0.7
KEYWORD_FACTOR = 0.9
OPPOSITE_FACTOR = 0.4
ACTION_FACTOR = 1.15
INCIDENTAL_FACTOR = 0.3
MIN_PREFIX_LENGTH = 2
MAX_COMPLETION_COUNT = 8
COMPLETION_FACTOR = 0.8


@dataclass(frozen=True, eq=False)
class IndexedSymbol:
    id: str
    is_action: bool
    label_terms: frozenset[str]
    keyword_terms: tuple[frozenset[str], ...]
    all_terms: frozenset[str]


def index_symbol(symbol: Symbol) -> IndexedSymbol:
    label_terms = frozenset(extract_terms(symbol.label))
    keyword_terms = tuple(frozenset(extract_terms(keyword)) for keyword in symbol.keywords)
    return IndexedSymbol(symbol.id, symbol.is_action, label_terms, keyword_terms, label_terms.union(*keyword_terms))


def has_opposite_term(symbol: IndexedSymbol, terms: Collection[str]) -> bool:
    return any(OPPOSITE_TERMS.get(term) in terms and term not in terms for term in symbol.label_terms)


def calculate_depiction_factor(symbol: IndexedSymbol, terms: list[str], *, has_verb: bool) -> float:
    """Favor a picture of the whole action. Penalize one that shares only an incidental word: "bait the hook"."""
    if symbol.all_terms.issuperset(terms):
        return ACTION_FACTOR if symbol.is_action else 1
    specific_terms = set(terms) - GENERAL_TERMS
    shared_terms = specific_terms & symbol.all_terms
    has_keyword_phrase = any(len(keyword) > 1 and keyword.issubset(terms) for keyword in symbol.keyword_terms)
    if len(shared_terms) > 1 or shared_terms == specific_terms or has_keyword_phrase:
        return 1
    if has_verb and terms[0] in shared_terms:
        # A symbol stands for a verb with any object only if the bare verb is one of its keywords.
        return 1 if shared_terms in symbol.keyword_terms else INCIDENTAL_FACTOR
    return INCIDENTAL_FACTOR if symbol.is_action and shared_terms.isdisjoint(symbol.label_terms) else 1


class SymbolIndex:
    def __init__(self, symbols: tuple[Symbol, ...]) -> None:
        self.corrector = SpellingCorrector(text for symbol in symbols for text in (symbol.label, *symbol.keywords))
        # Never read as the start of a longer word: "off" is not "officer".
        self.complete_words = STOP_WORDS.union(GENERAL_TERMS, *(split_words(symbol.label) for symbol in symbols))
        self.symbols_by_id = {symbol.id: index_symbol(symbol) for symbol in symbols}
        symbols_by_term = defaultdict(list)
        for symbol in self.symbols_by_id.values():
            for term in symbol.all_terms:
                symbols_by_term[term].append(symbol)
        self.symbols_by_term = dict(symbols_by_term)
        # Inverse document frequency: a term that few symbols have says more.
        self.weights = {
            term: GENERAL_TERM_WEIGHT if term in GENERAL_TERMS else math.log(len(symbols) / len(matches))
            for term, matches in symbols_by_term.items()
        }

    def find_completions(self, word: str) -> list[str]:
        """Return the most frequent catalog words that start with word."""
        if len(word) < MIN_PREFIX_LENGTH or word in self.complete_words:
            return []
        completions = [candidate for candidate in self.corrector.words if candidate.startswith(word)]
        return sorted(completions, key=lambda candidate: -self.corrector.word_counts[candidate])[:MAX_COMPLETION_COUNT]

    def find_candidates(self, terms: list[str]) -> list[IndexedSymbol]:
        """Return the symbols that share a specific term with terms, or any term if none is specific."""
        lookup_terms = [term for term in terms if term not in GENERAL_TERMS] or terms
        return list(dict.fromkeys(symbol for term in lookup_terms for symbol in self.symbols_by_term.get(term, [])))

    def score_text(self, text: str) -> dict[str, float]:
        terms = extract_terms(text)
        return self.score_symbols(self.find_candidates(terms), terms)

    def score_symbols(self, symbols: list[IndexedSymbol], terms: list[str]) -> dict[str, float]:
        query = {term: self.weights[term] for term in terms if term in self.weights}
        has_verb = len(terms) > 1 and "VERB" in get_lemmas(terms[0])
        # "Brush the pony" is better shown by a pony than by brushing something else.
        if has_verb and terms[0] in query:
            query[terms[0]] *= VERB_FACTOR
        return {
            symbol.id: self.score_symbol(symbol, query) * calculate_depiction_factor(symbol, terms, has_verb=has_verb)
            for symbol in symbols
        }

    def score_symbol(self, symbol: IndexedSymbol, query: dict[str, float]) -> float:
        """Add the best phrase's score to a part of the query weight that any of the symbol's phrases cover."""
        keyword_scores = [KEYWORD_FACTOR * self.score_phrase(terms, query) for terms in symbol.keyword_terms]
        phrase_score = max([self.score_phrase(symbol.label_terms, query), *keyword_scores])
        score = phrase_score + sum(query[term] for term in query if term in symbol.all_terms) / 2
        if has_opposite_term(symbol, query):
            score *= OPPOSITE_FACTOR
        return score

    def score_phrase(self, terms: frozenset[str], query: dict[str, float]) -> float:
        """Return the query weight that the phrase covers, reduced by the part of the phrase that the query lacks."""
        shared_terms = [term for term in query if term in terms]
        if not shared_terms:
            return 0
        precision = math.fsum(self.weights[term] for term in shared_terms) / math.fsum(
            map(self.weights.__getitem__, terms)
        )
        return sum(query[term] for term in shared_terms) * precision


@cache
def get_symbol_index() -> SymbolIndex:
    return SymbolIndex(load_symbols())


def score_typed_text(text: str) -> dict[str, float]:
    index = get_symbol_index()
    typed_words = split_words(text)
    words = [index.corrector.correct_word(word) for word in typed_words]
    scores = index.score_text(" ".join(words))
    for completion in index.find_completions(typed_words[-1]) if words else []:
        for symbol_id, score in index.score_text(" ".join([*words[:-1], completion])).items():
            scores[symbol_id] = max(scores.get(symbol_id, 0), score * COMPLETION_FACTOR)
    return scores


def rank_symbols(text: str, *, limit: int) -> list[str]:
    """Return the IDs of at most limit symbols that match text, best first. The list can be empty.

    text can contain typos and end in a partial word.
    """
    scores = score_typed_text(text)
    return sorted(scores, key=lambda symbol_id: -scores[symbol_id])[:limit]
