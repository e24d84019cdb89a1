"""Loads the vocabulary and the rules in data/."""

import re
import tomllib
from itertools import chain
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"
FRAGMENT_REFERENCE_PATTERN = re.compile(r"(?<!\?P)<(\w+)>")


def load_data_file(path: str | Path) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / path).read_text(encoding="utf-8"))


def split_list(comma_separated_text: str) -> list[str]:
    return [item.strip() for item in comma_separated_text.split(",")]


def collapse_spaces(text: str) -> str:
    return re.sub(" +", " ", text).strip()


class RuleSet:
    """The named regular expressions, expression lists and rewrites of the data files that match path_patterns."""

    def __init__(self, *path_patterns: str, flags: re.RegexFlag = re.NOFLAG) -> None:
        self.flags = flags
        tables: dict[str, dict[str, Any]] = {"fragments": {}, "patterns": {}, "combinations": {}, "rewrites": {}}
        for path in chain.from_iterable(map(DATA_DIRECTORY.glob, path_patterns)):
            data = load_data_file(path)
            for name, table in tables.items():
                table.update(data.get(name, {}))
        self.fragments: dict[str, str] = tables["fragments"]
        self.patterns = {name: self.compile_pattern(source) for name, source in tables["patterns"].items()}
        self.combinations: dict[str, list[re.Pattern[str]]] = {
            name: list(map(self.compile_pattern, sources)) for name, sources in tables["combinations"].items()
        }
        self.rewrites: dict[str, list[tuple[re.Pattern[str], str]]] = {
            name: [(self.compile_pattern(source), replacement) for source, replacement in rules]
            for name, rules in tables["rewrites"].items()
        }

    def compile_pattern(self, source: str) -> re.Pattern[str]:
        while FRAGMENT_REFERENCE_PATTERN.search(source):
            source = FRAGMENT_REFERENCE_PATTERN.sub(lambda match: self.fragments[match[1]], source)
        return re.compile(source.replace("\n", ""), self.flags)

    def apply_rewrites(self, name: str, text: str) -> str:
        text = collapse_spaces(text)
        for pattern, replacement in self.rewrites[name]:
            # sub() prepares its replacement even without a match, which costs more than search().
            if pattern.search(text):
                text = collapse_spaces(pattern.sub(replacement, text))
        return text

    def find_first_rewrite(self, name: str, text: str) -> str | None:
        """Return the result of the first rule that matches text, or None."""
        for pattern, replacement in self.rewrites[name]:
            if match := pattern.match(text):
                return match.expand(replacement)
        return None
