"""Stage 4: rewrite each clause as a command to the learner, or classify it as a noun phrase or a statement."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import dropwhile

from apps.step_generation.pipeline.activities import find_exact_activity
from apps.step_generation.pipeline.segmentation import Clause, Relation, Separator
from apps.step_generation.pipeline.vocabulary import (
    ACTION_VERBS,
    FUNCTION_WORDS,
    PATTERNS,
    RULES,
    WORD_CLASSES,
    find_action_verb,
    get_noun_category,
    is_adverb,
)
from apps.symbols.english import get_lemma, get_lemmas

MAX_NOUN_PHRASE_WORD_COUNT = 7


class PhraseKind(Enum):
    COMMAND = auto()
    NOUN = auto()
    STATEMENT = auto()


@dataclass(frozen=True)
class Phrase:
    text: str
    kind: PhraseKind
    clause: Clause
    # The noun that the phrase's "it" or "them" probably refers to.
    referent: str = ""


def parse_clauses(clauses: Sequence[Clause]) -> list[Phrase]:
    phrases: list[Phrase] = []
    # The past tense is narration, except in a subordinate clause: "after he has washed and dried his hands".
    is_subordinate = False
    for clause in clauses:
        is_subordinate = clause.relation is not None or (is_subordinate and clause.separator is Separator.AND)
        if phrases and is_description_continued(clause, phrases[-1]):
            phrases[-1] = replace(phrases[-1], text=f"{phrases[-1].text} and {clause.text}")
        elif not any(map(PATTERNS["pleasantry"].match, (clause.text, remove_lead_in(clause.text)))):
            phrases.append(parse_clause(clause, allows_past_tense=is_subordinate))
    return phrases


def is_description_continued(clause: Clause, previous: Phrase) -> bool:
    """Return True for "hides" in "he gets upset and hides", and for "trains" in "he loves cars and trains"."""
    is_description = previous.kind is PhraseKind.STATEMENT and bool(PATTERNS["subject"].match(previous.text))
    is_joined = clause.separator <= Separator.COMMA and not clause.relation and not previous.clause.relation
    if not (is_description and is_joined):
        return False
    words = clause.text.split()
    is_short_noun = words[0] not in ACTION_VERBS and (len(words) == 1 or words[0] in {"a", "an"})
    if PATTERNS["enumeration"].search(previous.text) and is_short_noun:
        return True
    is_inflected_verb = find_action_verb(words) not in {None, words[0]}
    is_activity = not words[0].endswith("ing") and find_exact_activity(clause.text)
    is_request = is_activity or remove_lead_in(clause.text) != clause.text
    return is_inflected_verb and not is_request


def parse_clause(clause: Clause, *, allows_past_tense: bool) -> Phrase:
    statement = Phrase(clause.text, PhraseKind.STATEMENT, clause)
    is_remark = (
        clause.relation is None and clause.separator is not Separator.THEN and PATTERNS["remark"].match(clause.text)
    )
    if clause.relation is Relation.REASON or is_remark:
        return statement
    text = RULES.apply_rewrites("result_states", remove_lead_in(clause.text))
    command = rewrite_as_command(text, allows_past_tense=allows_past_tense)
    if command:
        command = RULES.apply_rewrites("learner_perspective", command)
        return statement if PATTERNS["description"].match(command) else Phrase(command, PhraseKind.COMMAND, clause)
    if PATTERNS["statement"].search(text) or not 0 < len(text.split()) <= MAX_NOUN_PHRASE_WORD_COUNT:
        return statement
    return Phrase(RULES.apply_rewrites("learner_perspective", text), PhraseKind.NOUN, clause)


def remove_lead_in(text: str) -> str:
    """Remove openings such as "I need him to" and "could you make cards for"."""
    text = RULES.apply_rewrites("other_subjects", text)
    words = text.split()
    verb = find_action_verb(words)
    if verb and verb not in WORD_CLASSES["request_verbs"]:
        return text
    if len(words) > 1 and is_adverb(words[0]):
        return remove_lead_in(" ".join(words[1:]))
    for match in PATTERNS["lead_in"].finditer(text):
        remainder = text[match.end() :]
        starts_with_verb = find_action_verb(list(dropwhile(is_adverb, remainder.split())))
        if starts_with_verb and not PATTERNS["inanimate_subject"].match(text[: match.start()]):
            return remove_lead_in(remainder)
    request = PATTERNS["request"].match(text)
    # In "bedtime routine for Emma", the opening is the activity itself.
    if request and not find_exact_activity(request[0]):
        return remove_lead_in(text[request.end() :])
    return text


def rewrite_as_command(text: str, *, allows_past_tense: bool) -> str | None:
    if match := PATTERNS["assistant_action"].match(text):
        command = conjugate_imperative(match["action"], has_subject=True, allows_past_tense=False)
        return f"let {match['assistant']} {command}" if command else None
    if " " not in text and is_noun_despite_verb_form(text):
        return None
    predicate = remove_subject(text)
    verb_phrase = PATTERNS["auxiliary"].sub("", predicate or text)
    return rewrite_passive(verb_phrase) or conjugate_imperative(
        verb_phrase, has_subject=predicate is not None, allows_past_tense=allows_past_tense
    )


def is_noun_despite_verb_form(word: str) -> bool:
    """Return True for a single word that is a noun in a list, although it is also a verb: "shampoo", "swimming"."""
    if word.endswith("s") and word[:-1] in WORD_CLASSES["intransitive_verbs"]:
        return False
    is_gerund = word.endswith("ing") and word not in ACTION_VERBS
    is_activity_name = is_gerund and (get_lemma(word) not in ACTION_VERBS or find_exact_activity(word) is not None)
    return get_noun_category(word) is not None or is_activity_name


def remove_subject(text: str) -> str | None:
    """Return the predicate of text, or None if text does not start with a reference to the learner."""
    if match := PATTERNS["subject"].match(text):
        return text[match.end() :]
    match = PATTERNS["named_subject"].match(text)
    if not match or match["name"] in FUNCTION_WORDS or find_action_verb(text.split()):
        return None
    is_common_noun = match["name"].islower() and ("NOUN" in get_lemmas(match["name"]) or find_exact_activity(text))
    return None if is_common_noun and not PATTERNS["learner_reference"].search(text) else text[match.end() :]


def conjugate_imperative(predicate: str, *, has_subject: bool, allows_past_tense: bool) -> str | None:
    words = predicate.split()
    if len(words) > 1 and is_adverb(words[0]):
        words = [*words[1:], words[0]]
    verb = find_action_verb(words, has_subject=has_subject)
    if verb is None:
        return None
    is_past_tense = words[0].lower() != verb and not words[0].lower().endswith(("s", "ing"))
    return None if is_past_tense and not allows_past_tense else " ".join([verb, *words[1:]])


def rewrite_passive(text: str) -> str | None:
    """Rewrite "the toys are picked up" and "teeth brushed" in the active voice."""
    match = PATTERNS["passive"].match(text)
    if not match or PATTERNS["statement"].search(match["object"]) or find_action_verb(match["object"].split()):
        return None
    participle = match["participle"].lower()
    verb = get_lemmas(participle).get("VERB")
    if verb not in ACTION_VERBS or (verb == participle and not match["auxiliary"] and verb != "put"):
        return None
    return f"{verb}{match['particle'] or ''} {match['object']}{match['complement'] or ''}"
