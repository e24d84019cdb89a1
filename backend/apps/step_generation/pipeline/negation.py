"""Stage 3: separate what the caregiver rules out from what they ask for."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from apps.step_generation.data_files import load_data_file, split_list
from apps.step_generation.pipeline.activities import Activity, find_exact_activity, find_mentioned_activities
from apps.step_generation.pipeline.segmentation import Clause, Relation, Separator
from apps.step_generation.pipeline.vocabulary import PARTICLES, PATTERNS, WORD_CLASSES, find_action_verb
from apps.symbols.english import extract_terms

RELATED_TERMS: dict[str, str] = load_data_file("wording.toml")["related_terms"]
IGNORED_TERMS = WORD_CLASSES["generic_words"] | WORD_CLASSES["weak_words"] | PARTICLES
EXCLUDING_RELATIONS = frozenset({Relation.EXCEPT, Relation.INSTEAD_OF})


@dataclass(frozen=True)
class Exclusion:
    terms: frozenset[str]
    activity: Activity | None
    # The clause that takes its place: "shower" in "shower instead of bath".
    replacement: Clause | None = None

    def matches_catalog_step(self, text: str) -> bool:
        step_terms = set(extract_terms(text))
        if self.activity and (text == self.activity.summary.text):
            return True
        return self.terms <= step_terms or any(
            self.terms == set(key.split()) and step_terms.issuperset(phrase.split())
            for key, phrases in RELATED_TERMS.items()
            for phrase in split_list(phrases)
        )

    def matches_action(self, text: str, activity: Activity | None) -> bool:
        is_same_activity = activity is not None and activity is self.activity
        return is_same_activity or self.terms == set(extract_terms(text)) - IGNORED_TERMS


def split_exclusions(clauses: Sequence[Clause]) -> tuple[list[Clause], list[Exclusion]]:
    """Return the clauses that are not negated, and an exclusion for each negated phrase."""
    kept_clauses: list[Clause] = []
    exclusions: list[Exclusion] = []
    negated_clause: Clause | None = None
    for clause in clauses:
        phrase = None if is_request_by_complaint(clause, clauses) else find_negated_phrase(clause)
        if phrase is None and negated_clause and is_negation_continued(clause, negated_clause):
            phrase = clause.text
        if phrase is not None:
            is_replaced = clause.relation is Relation.INSTEAD_OF or clause.text.startswith("not ")
            replacement = kept_clauses[-1] if is_replaced and kept_clauses else None
            exclusions += [create_exclusion(part, replacement) for part in PATTERNS["alternative"].split(phrase)]
        elif negated_clause and is_explanation(clause, exclusions[-1]):
            continue
        elif negated_clause:
            kept_clauses.append(replace(clause, separator=max(clause.separator, negated_clause.separator)))
        else:
            kept_clauses.append(clause)
        negated_clause = None if phrase is None else clause
    return kept_clauses, [exclusion for exclusion in exclusions if exclusion.terms]


def create_exclusion(phrase: str, replacement: Clause | None = None) -> Exclusion:
    return Exclusion(frozenset(extract_terms(phrase)) - IGNORED_TERMS, find_exact_activity(phrase), replacement)


def is_explanation(clause: Clause, exclusion: Exclusion) -> bool:
    """Return True for the second clause of "no breakfast, he has breakfast club"."""
    mentions_exclusion = bool(exclusion.terms) and exclusion.terms <= set(extract_terms(clause.text))
    return (
        mentions_exclusion and clause.separator is not Separator.THEN and bool(PATTERNS["subject"].match(clause.text))
    )


def is_request_by_complaint(clause: Clause, clauses: Sequence[Clause]) -> bool:
    """Return True for "he never brushes his teeth" when no other clause names an activity."""
    if not PATTERNS["complaint"].search(clause.text):
        return False
    other_activities = (
        activity for other in clauses if other is not clause for activity in find_mentioned_activities(other.text)
    )
    return all(activity.is_setting and not activity.is_composite for activity in other_activities)


def find_negated_phrase(clause: Clause) -> str | None:
    if clause.relation in EXCLUDING_RELATIONS:
        return clause.text
    if clause.relation in {Relation.BEFORE, Relation.AFTER}:
        return None
    match = PATTERNS["negated_suffix"].match(clause.text) or PATTERNS["negated_prefix"].match(clause.text)
    return match["phrase"] if match else None


def is_negation_continued(clause: Clause, negated_clause: Clause) -> bool:
    """Return True for "story" in "skip the bath and story", but not for "bed" in "no story and bed"."""
    has_wide_scope = negated_clause.relation in EXCLUDING_RELATIONS or not negated_clause.text.startswith("no ")
    is_noun = not find_action_verb(clause.text.split()) and not PATTERNS["statement"].search(clause.text)
    return clause.separator is Separator.AND and clause.relation is None and has_wide_scope and is_noun
