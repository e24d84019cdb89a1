import pytest

from apps.step_generation.pipeline.negation import create_exclusion, split_exclusions
from apps.step_generation.pipeline.segmentation import split_clauses


@pytest.mark.parametrize(
    "text",
    [
        "bedtime, no bath",
        "bedtime without a bath",
        "bedtime but skip the bath",
        "bedtime. he doesn't need a bath",
        "the bath is cancelled. bedtime",
    ],
)
def test_split_exclusions_separates_the_negated_phrase(text):
    clauses, exclusions = split_exclusions(split_clauses(text))

    assert [clause.text for clause in clauses] == ["bedtime"]
    assert [exclusion.terms for exclusion in exclusions] == [{"bath"}]


@pytest.mark.parametrize("text", ["no bath or story", "skip the bath and story"])
def test_split_exclusions_extends_a_negation_over_a_pair(text):
    _, exclusions = split_exclusions(split_clauses(text))

    assert [exclusion.terms for exclusion in exclusions] == [{"bath"}, {"story"}]


def test_split_exclusions_keeps_a_reminder():
    _, exclusions = split_exclusions(split_clauses("don't forget to flush"))

    assert exclusions == []


@pytest.mark.parametrize(
    ("phrase", "step_text", "expected"),
    [
        ("wash hair", "Rub in shampoo", True),
        ("wash hair", "Wash your body", False),
        ("a jacket", "Zip your coat", True),
        ("swallow the toothpaste", "Squeeze on toothpaste", False),
    ],
)
def test_exclusion_matches_only_the_steps_that_it_rules_out(phrase, step_text, expected):
    assert create_exclusion(phrase).matches_catalog_step(step_text) is expected
