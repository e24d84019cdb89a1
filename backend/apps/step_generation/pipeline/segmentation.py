"""Stage 2: split normalized text into clauses, keeping the words that relate them."""

from dataclasses import dataclass, replace
from enum import IntEnum, StrEnum, auto

from apps.step_generation.pipeline.run_ons import split_run_on
from apps.step_generation.pipeline.vocabulary import PATTERNS


class Separator(IntEnum):
    """What precedes a clause, from the weakest boundary to the strongest."""

    NONE = auto()
    AND = auto()
    COMMA = auto()
    SENTENCE = auto()
    THEN = auto()


class Relation(StrEnum):
    """The subordinating word that introduces a clause."""

    BEFORE = auto()
    AFTER = auto()
    EXCEPT = auto()
    INSTEAD_OF = auto()
    INCLUDING = auto()
    REASON = auto()


class Position(StrEnum):
    FIRST = auto()
    EARLIER = auto()
    LAST = auto()


@dataclass(frozen=True)
class Clause:
    text: str = ""
    sentence_index: int = 0
    separator: Separator = Separator.NONE
    relation: Relation | None = None
    position: Position | None = None
    is_heading: bool = False

    @property
    def is_reference(self) -> bool:
        """Whether another clause happens before or after this one."""
        return self.relation in {Relation.BEFORE, Relation.AFTER}

    @property
    def is_trailing_reference(self) -> bool:
        """True for B in "A before B", and False in "Before B, A"."""
        return self.is_reference and self.separator is Separator.NONE


def split_clauses(text: str) -> list[Clause]:
    parts = PATTERNS["sentence_end"].split(text)
    clauses: list[Clause] = []
    for index, (sentence, terminator) in enumerate(zip(parts[::2], [*parts[1::2], ""], strict=True)):
        sentence_clauses = split_sentence(sentence, index)
        if sentence_clauses and terminator.startswith(":"):
            sentence_clauses[-1] = replace(sentence_clauses[-1], is_heading=True)
        clauses += sentence_clauses
    return clauses


def split_sentence(sentence: str, sentence_index: int) -> list[Clause]:
    clauses: list[Clause] = []
    pending = Clause(sentence_index=sentence_index, separator=Separator.SENTENCE)
    start = 0
    for match in PATTERNS["connector"].finditer(f"{sentence},"):
        pending = extract_position(replace(pending, text=sentence[start : match.start()].strip(" -.")))
        start = match.end()
        if pending.text:
            opening_clause = clauses[-1] if clauses and pending.separator is Separator.AND else pending
            is_subordinate = bool(pending.relation or opening_clause.relation)
            first_text, *other_texts = split_run_on(
                pending.text, is_subordinate=is_subordinate, has_following_item=match.lastgroup in {"and", "then"}
            )
            clauses.append(replace(pending, text=first_text))
            clauses += [extract_position(Clause(text, sentence_index, Separator.COMMA)) for text in other_texts]
            pending = Clause(sentence_index=sentence_index)
        pending = apply_connector(pending, str(match.lastgroup))
    return clauses


def apply_connector(clause: Clause, group_name: str) -> Clause:
    """Record a connector, given as the name of the pattern group that matched it."""
    if group_name.upper() in Separator.__members__:
        return replace(clause, separator=max(clause.separator, Separator[group_name.upper()]), relation=None)
    return replace(clause, relation=Relation(group_name))


def extract_position(clause: Clause) -> Clause:
    """Move words such as "first" and "last" from the clause's text to its position."""
    match = PATTERNS["position"].search(clause.text)
    if not match:
        return clause
    text = (clause.text[: match.start()] + " " + clause.text[match.end() :]).strip()
    return replace(clause, text=" ".join(text.split()), position=Position(match.lastgroup) if match.lastgroup else None)
