"""Ranks the built-in symbols for a card's text."""

from rapidfuzz import fuzz, process, utils

from apps.symbols.catalog import load_symbols


def rank_symbols(text: str, *, limit: int) -> list[str]:
    """Return the IDs of at most limit symbols that match text, best first. The list can be empty."""
    labels = {symbol.id: symbol.label for symbol in load_symbols()}
    matches = process.extract(
        text, labels, scorer=fuzz.token_sort_ratio, processor=utils.default_process, limit=limit, score_cutoff=50
    )
    return [symbol_id for _, _, symbol_id in matches]
