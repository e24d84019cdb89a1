"""The built-in symbols, read from the JSON files that the app also bundles."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

CATALOG_DIRECTORY = Path(__file__).parent / "catalog"
FALLBACK_SYMBOL_ID = "do-next-step"


@dataclass(frozen=True)
class Symbol:
    id: str
    label: str
    keywords: tuple[str, ...]
    is_action: bool


@cache
def load_symbols() -> tuple[Symbol, ...]:
    """Return every symbol, in the picker's order."""
    categories = [json.loads(path.read_text(encoding="utf-8")) for path in CATALOG_DIRECTORY.glob("*.json")]
    return tuple(
        Symbol(
            id=entry["id"],
            label=entry["label"],
            keywords=tuple(entry["keywords"]),
            is_action=category["source"] == "original",
        )
        for category in sorted(categories, key=lambda category: category["order"])
        for entry in category["symbols"]
    )


@cache
def get_symbol_ids() -> frozenset[str]:
    return frozenset(symbol.id for symbol in load_symbols())
