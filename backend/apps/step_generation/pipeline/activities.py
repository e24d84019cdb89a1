"""The activity catalog, and the lookup of the activity that a phrase names."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property, lru_cache
from itertools import product
from typing import Any

from apps.step_generation.data_files import DATA_DIRECTORY, load_data_file, split_list
from apps.step_generation.pipeline.vocabulary import PARTICLES, PATTERNS, PREPOSITIONS, WORD_CLASSES, is_adverb
from apps.step_generation.step_maker import Step
from apps.symbols.catalog import FALLBACK_SYMBOL_ID, load_symbols
from apps.symbols.english import PHRASE_CACHE_SIZE, extract_terms

ESSENTIAL_STEP_PREFIX = "*"
MAX_ALIAS_TERM_COUNT = 5
MAX_MODIFIER_COUNT = 3
MIN_SHARED_STEP_COUNT = 2
GENERIC_TERMS = frozenset(extract_terms(" ".join(sorted(WORD_CLASSES["generic_words"]))))


@dataclass(frozen=True, eq=False)
class Activity:
    id: str
    aliases: tuple[str, ...]
    # The aliases that identify the activity whatever words surround them: "atm".
    keywords: tuple[str, ...]
    # A composite activity, such as the morning routine, consists of other activities.
    is_composite: bool
    # A setting, such as school, is often mentioned only as the time or location of another activity.
    is_setting: bool
    steps: tuple[Step, ...]
    essential_steps: tuple[Step, ...]
    # Offered only as suggestions.
    extra_steps: tuple[Step, ...]
    summary: Step
    # Steps that other activities of the same routine omit: nobody takes off pajamas after a shower.
    covered_symbol_ids: frozenset[str]

    @cached_property
    def symbol_ids(self) -> frozenset[str]:
        """The pictures of the steps, without the neutral one."""
        return frozenset(step.symbol_id for step in self.steps) - {FALLBACK_SYMBOL_ID}

    @cached_property
    def verbs(self) -> frozenset[str]:
        return frozenset(step.text.split()[0] for step in self.steps)


def parse_step(entry: str, labels: dict[str, str]) -> Step:
    """Parse "symbol-id" or "symbol-id: Text". The text defaults to the symbol's label."""
    symbol_id, _, text = entry.removeprefix(ESSENTIAL_STEP_PREFIX).partition(": ")
    return Step(text or labels[symbol_id], symbol_id)


def expand_aliases(comma_separated_text: str) -> tuple[str, ...]:
    """Expand "set/lay table" to "set table" and "lay table"."""
    aliases = filter(None, split_list(comma_separated_text))
    return tuple(
        " ".join(words) for alias in aliases for words in product(*(word.split("/") for word in alias.split()))
    )


def parse_activity(activity_id: str, entry: dict[str, Any], labels: dict[str, str]) -> Activity:
    summary = parse_step(entry["summary"], labels)
    essential_entries = [step for step in entry["steps"] if step.startswith(ESSENTIAL_STEP_PREFIX)]
    keywords = expand_aliases(entry.get("keywords", ""))
    return Activity(
        id=activity_id,
        aliases=expand_aliases(entry.get("aliases", "")) + keywords,
        keywords=keywords,
        is_composite=entry.get("is_composite", False),
        is_setting=entry.get("is_setting", False),
        steps=tuple(parse_step(step, labels) for step in entry["steps"]),
        essential_steps=tuple(parse_step(step, labels) for step in essential_entries) or (summary,),
        extra_steps=tuple(parse_step(step, labels) for step in entry.get("extra_steps", [])),
        summary=summary,
        covered_symbol_ids=frozenset([summary.symbol_id, *entry.get("covers", [])]),
    )


@cache
def load_activities() -> tuple[Activity, ...]:
    labels = {symbol.id: symbol.label for symbol in load_symbols()}
    return tuple(
        parse_activity(activity_id, entry, labels)
        for path in sorted(DATA_DIRECTORY.glob("activities/*.toml"))
        for activity_id, entry in load_data_file(path).items()
    )


@cache
def load_alias_index() -> dict[frozenset[str], Activity]:
    """Map the terms of each alias to its activity, the most specific alias first."""
    index = {frozenset(extract_terms(alias)): activity for activity in load_activities() for alias in activity.aliases}
    return dict(sorted(index.items(), key=lambda item: (-len(item[0] - GENERIC_TERMS), -len(item[0]))))


@cache
def load_aliases_by_specific_terms() -> dict[frozenset[str], list[frozenset[str]]]:
    aliases: dict[frozenset[str], list[frozenset[str]]] = {}
    for alias in load_alias_index():
        aliases.setdefault(alias - GENERIC_TERMS, []).append(alias)
    return aliases


def find_activity_by_terms(terms: set[str]) -> Activity | None:
    aliases = load_aliases_by_specific_terms().get(frozenset(terms) - GENERIC_TERMS, [])
    return next((load_alias_index()[alias] for alias in aliases if alias <= terms), None)


@lru_cache(maxsize=PHRASE_CACHE_SIZE)
def find_exact_activity(text: str) -> Activity | None:
    """Return the activity whose alias accounts for every specific word of text."""
    return find_activity_by_terms(set(extract_terms(text)))


def find_activity(text: str, *, has_verb: bool) -> Activity | None:
    """Also accept modifiers and trailing details: "ride the city bus to work", but not "give the dog a bath"."""
    words = [word for word in text.split() if not is_adverb(word)]
    if has_verb and not WORD_CLASSES["noun_aliases"].isdisjoint(words[:1]):
        return find_exact_activity(text) if len(extract_terms(text)) > 1 else None
    # What follows "ready" or "put" decides the activity, so it is not a detail.
    ends = [index for index in range(1, len(words)) if words[index] in PREPOSITIONS]
    ends = [index for index in ends if words[index - 1] not in {"ready", "put"}]
    ends.append(len(words))
    for end in reversed(ends):
        if activity := find_exact_activity(" ".join(words[:end])):
            return activity
    terms = extract_terms(" ".join(words[: ends[0]]))
    # Without a verb, only the last noun supports the match, so a single modifier is accepted.
    modifier_indexes = range(has_verb, len(terms) - 1)[-(MAX_MODIFIER_COUNT if has_verb else 1) :]
    for index in reversed(modifier_indexes):
        if not PARTICLES.isdisjoint(terms[index:]) or PATTERNS["meaning_modifier"].fullmatch(terms[index]):
            return None
        remaining_terms = {*terms[:index], terms[-1]}
        if remaining_terms - GENERIC_TERMS and (activity := find_activity_by_terms(remaining_terms)):
            return activity
    return None


def find_mentioned_activities(text: str, *, min_term_count: int = 1) -> list[Activity]:
    """Scan text for aliases of at least min_term_count specific terms, taking the longest one at each index."""
    terms = extract_terms(text)
    activities = []
    start = 0
    while start < len(terms):
        windows = [frozenset(terms[start : start + length]) for length in range(MAX_ALIAS_TERM_COUNT, 0, -1)]
        alias = next((window for window in windows if window in load_alias_index()), frozenset())
        if alias and max(len(alias - GENERIC_TERMS), 1) >= min_term_count:
            activities.append(load_alias_index()[alias])
        start += max(len(alias), 1)
    return activities


def find_contained_activity(text: str) -> Activity | None:
    """Return the activity with the most specific alias whose terms, at least two, are anywhere in text."""
    terms = set(extract_terms(text))
    alias = next((alias for alias in load_alias_index() if alias <= terms and len(alias - GENERIC_TERMS) > 1), None)
    if alias is None or any(map(PATTERNS["meaning_modifier"].fullmatch, terms - alias)):
        return None
    return load_alias_index()[alias]


def join_terms(text: str) -> str:
    """The outer spaces make a substring test match whole terms."""
    return f" {' '.join(extract_terms(text))} "


@cache
def load_keyword_index() -> dict[str, Activity]:
    return {join_terms(keyword): activity for activity in load_activities() for keyword in activity.keywords}


def find_activities_by_keyword(text: str) -> list[Activity]:
    joined_terms = join_terms(text)
    return [activity for keyword, activity in load_keyword_index().items() if keyword in joined_terms]


def find_similar_activity(steps: Sequence[Step]) -> Activity | None:
    """Return the shortest of the activities that contain the most of steps, if it contains at least half of them."""
    shared_counts = {activity: count_shared_steps(activity, steps) for activity in load_activities()}
    activity = max(shared_counts, key=lambda activity: (shared_counts[activity], -len(activity.steps)))
    return activity if shared_counts[activity] >= max(MIN_SHARED_STEP_COUNT, len(steps) / 2) else None


def count_shared_steps(activity: Activity, steps: Sequence[Step]) -> int:
    """Count the steps that have one of the activity's pictures or consist of one of its verbs."""
    return sum(step.symbol_id in activity.symbol_ids or step.text in activity.verbs for step in steps)
