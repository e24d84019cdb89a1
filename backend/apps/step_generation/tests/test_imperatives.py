import pytest

from apps.step_generation.pipeline.imperatives import PhraseKind, parse_clauses
from apps.step_generation.pipeline.segmentation import split_clauses


def parse_text(text):
    return [(phrase.kind, phrase.text) for phrase in parse_clauses(split_clauses(text))]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("brushes the pony", "brush the pony"),
        ("she puts on her helmet", "put on your helmet"),
        ("Emma feeds the rabbit", "feed the rabbit"),
        ("I need him to tie his belt", "tie your belt"),
        ("my 7 year old son is washing his face", "wash your face"),
        ("could you make cards for folding towels", "fold towels"),
        ("the toys are picked up", "pick up the toys"),
        ("get her dressed", "get dressed"),
        ("repots the cactus", "repot the cactus"),
        ("the nurse checks his ears", "let the nurse check your ears"),
    ],
)
def test_parse_clauses_rewrites_an_action_as_a_command(text, expected):
    assert parse_text(text) == [(PhraseKind.COMMAND, expected)]


@pytest.mark.parametrize("text", ["socks", "water bottle", "shampoo", "coat on hook"])
def test_parse_clauses_recognizes_a_noun_item(text):
    assert parse_text(text) == [(PhraseKind.NOUN, text)]


@pytest.mark.parametrize(
    "text", ["my son is 7", "he has autism", "she loves trains", "we went to the zoo", "he gets upset and hides"]
)
def test_parse_clauses_recognizes_a_statement(text):
    assert {kind for kind, _ in parse_text(text)} == {PhraseKind.STATEMENT}


@pytest.mark.parametrize("text", ["hello", "thanks in advance", "can you make a visual"])
def test_parse_clauses_drops_a_pleasantry(text):
    assert parse_text(text) == []


def test_parse_clauses_terminates_on_repeated_lead_ins():
    assert [kind for kind, _ in parse_text("he must " * 35)] == [PhraseKind.STATEMENT]
