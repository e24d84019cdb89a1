import pytest

from apps.step_generation.pipeline.segmentation import Position, Relation, Separator, split_clauses


def test_split_clauses_records_the_strongest_separator():
    clauses = split_clauses("sit, eat and drink, and then play")

    assert [(clause.text, clause.separator) for clause in clauses] == [
        ("sit", Separator.SENTENCE),
        ("eat", Separator.COMMA),
        ("drink", Separator.AND),
        ("play", Separator.THEN),
    ]


@pytest.mark.parametrize(
    ("connector", "expected"),
    [("before", Relation.BEFORE), ("once", Relation.AFTER), ("without", Relation.EXCEPT), ("if", Relation.REASON)],
)
def test_split_clauses_records_the_relation(connector, expected):
    assert split_clauses(f"shower {connector} swimming")[1].relation is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("socks first", Position.FIRST), ("socks come last", Position.LAST), ("before that socks", Position.EARLIER)],
)
def test_split_clauses_moves_position_words_out_of_the_text(text, expected):
    assert [(clause.text, clause.position) for clause in split_clauses(text)] == [("socks", expected)]


def test_split_clauses_marks_the_clause_before_a_colon_as_a_heading():
    assert [clause.is_heading for clause in split_clauses("jobs: sweep, mop")] == [True, False, False]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wake up brush teeth get dressed", ["wake up", "brush teeth", "get dressed"]),
        ("shoes coat bag", ["shoes", "coat", "bag"]),
        ("after dinner he clears the table", ["dinner", "he clears the table"]),
    ],
)
def test_split_clauses_finds_unpunctuated_boundaries(text, expected):
    assert [clause.text for clause in split_clauses(text)] == expected


@pytest.mark.parametrize("text", ["let the dentist count your teeth", "wait at the bus stop", "sit next to dad"])
def test_split_clauses_keeps_one_action_whole(text):
    assert [clause.text for clause in split_clauses(text)] == [text]
