"""Chooses the picture of a generated card. It is stricter than the picker's ranking: a wrong picture misleads."""

import tomllib
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

from apps.symbols.catalog import FALLBACK_SYMBOL_ID
from apps.symbols.english import extract_terms, get_lemmas, split_words
from apps.symbols.matcher import GENERAL_TERMS, IndexedSymbol, get_symbol_index, has_opposite_term

_data = tomllib.loads((Path(__file__).parent / "choice.toml").read_text(encoding="utf-8"))
PREPOSITIONS = frozenset(_data["prepositions"].split())
HANDLING_VERBS = GENERAL_TERMS.union(_data["handling_verbs"].split())
OBJECT_NAMES = frozenset(term for word in _data["object_names"].split() for term in extract_terms(word))
AMBIGUOUS_NOUNS = frozenset(_data["ambiguous_nouns"].split())
SYMBOL_IDS_BY_VERB: dict[str, str] = {
    verb.strip(): symbol_id for symbol_id, verbs in _data["verbs"].items() for verb in verbs.split(",")
}


@dataclass(frozen=True)
class ParsedCardText:
    terms: frozenset[str]
    # Empty if the text has none.
    verb: str
    main_noun: str


def parse_card_text(text: str) -> ParsedCardText:
    """The main noun is the last noun before the first prepositional phrase, or else that phrase's noun."""
    words = split_words(text)
    preposition_indexes = [index for index in range(2, len(words) - 1) if words[index] in PREPOSITIONS]
    segments = [
        extract_terms(" ".join(words[start + 1 : end]))
        for start, end in pairwise([-1, *preposition_indexes, len(words)])
    ]
    terms = frozenset(term for segment in segments for term in segment)
    verb = segments[0].pop(0) if segments[0] and "VERB" in get_lemmas(words[0]) else ""
    main_nouns = (term for segment in segments for term in reversed(segment) if is_specific_noun(term))
    return ParsedCardText(terms, verb, next(main_nouns, ""))


def is_specific_noun(term: str) -> bool:
    return term not in GENERAL_TERMS and term.isalpha() and ("NOUN" in get_lemmas(term) or not get_lemmas(term))


def find_matching_phrases(symbol: IndexedSymbol, card: ParsedCardText) -> list[frozenset[str]]:
    """Return the label and the keywords of symbol whose terms are all in card."""
    return [terms for terms in (symbol.label_terms, *symbol.keyword_terms) if terms and terms <= card.terms]


def depicts_action(symbol: IndexedSymbol, card: ParsedCardText) -> bool:
    """Return True if symbol has both the verb and a noun of card, or the verb of a card without a noun."""
    if not symbol.is_action:
        return False
    phrases = find_matching_phrases(symbol, card)
    specific_terms = card.terms - GENERAL_TERMS
    if not card.main_noun:
        return card.terms in phrases or any(card.verb in terms and terms & specific_terms for terms in phrases)
    has_whole_phrase = any(card.verb in terms and terms & (specific_terms - {card.verb}) for terms in phrases)
    core_terms = specific_terms if card.verb in GENERAL_TERMS else {card.verb, card.main_noun}
    return card.terms in phrases or has_whole_phrase or (len(core_terms) > 1 and core_terms <= symbol.all_terms)


def find_noun_phrases(symbol: IndexedSymbol, card: ParsedCardText) -> list[frozenset[str]]:
    """Return the matching phrases that contain the main noun, and a second term if that noun is ambiguous."""
    phrases = [terms for terms in find_matching_phrases(symbol, card) if card.main_noun in terms]
    return [terms for terms in phrases if len(terms) > 1 or card.main_noun not in AMBIGUOUS_NOUNS]


def depicts_object(symbol: IndexedSymbol, card: ParsedCardText) -> bool:
    """Return True for the horse of "Brush the pony", but not for the cake whose keywords include "candles"."""
    return not symbol.is_action and any(
        terms == symbol.label_terms or len(terms) > 1 or terms <= OBJECT_NAMES
        for terms in find_noun_phrases(symbol, card)
    )


def depicts_object_in_use(symbol: IndexedSymbol, card: ParsedCardText) -> bool:
    """Return True for "Dry with a towel" as the picture of "Get your towel", but not of "Fold the towel"."""
    return symbol.is_action and (not card.verb or card.verb in HANDLING_VERBS) and bool(find_noun_phrases(symbol, card))


def choose_symbol(text: str) -> str:
    """Return a picture of the whole action, else of its object, else of its verb, else the neutral symbol."""
    index, card, terms = get_symbol_index(), parse_card_text(text), extract_terms(text)
    candidates = [
        symbol
        for symbol in index.find_candidates(terms)
        if find_matching_phrases(symbol, card) and not has_opposite_term(symbol, card.terms)
    ]
    for is_depicted in (depicts_action, depicts_object, depicts_object_in_use):
        if scores := index.score_symbols([symbol for symbol in candidates if is_depicted(symbol, card)], terms):
            return max(scores, key=scores.__getitem__)
    words = split_words(text)
    openings = (" ".join(words[:2]), " ".join(words[:1]))
    return next((SYMBOL_IDS_BY_VERB[verb] for verb in openings if verb in SYMBOL_IDS_BY_VERB), FALLBACK_SYMBOL_ID)


def find_exact_action_symbol(text: str) -> str | None:
    """Return the best symbol for text if it is an action symbol that accounts for every specific word."""
    symbol_id = choose_symbol(text)
    specific_terms = set(extract_terms(text)) - GENERAL_TERMS
    symbol = get_symbol_index().symbols_by_id[symbol_id]
    return symbol_id if symbol.is_action and specific_terms and specific_terms <= symbol.all_terms else None
