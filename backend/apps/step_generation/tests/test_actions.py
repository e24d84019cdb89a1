import pytest

from apps.step_generation.tests.helpers import parse_action_texts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wellies", "Put on your wellies"),
        ("teeth", "Brush your teeth"),
        ("playground", "Go to the playground"),
        ("shoes off", "Take off your shoes"),
        ("lights out", "Turn off the lights"),
        ("bowl in sink", "Put the bowl in the sink"),
    ],
)
def test_noun_item_gets_a_suitable_verb(text, expected):
    assert parse_action_texts(text) == [expected]


def test_command_keeps_the_caregivers_words():
    assert parse_action_texts("clean his teeth") == ["Clean your teeth"]


def test_vague_command_takes_the_catalog_wording():
    assert parse_action_texts("do his teeth") == ["Brush your teeth"]


def test_list_item_keeps_a_word_that_the_summary_lacks():
    assert parse_action_texts("soccer practice, zoo") == ["Go to soccer practice", "Go to the zoo"]


def test_unknown_noun_is_kept_inside_a_list():
    assert parse_action_texts("snack, forest school, lunch") == ["Eat your snack", "Forest school", "Eat lunch"]


def test_description_of_the_learner_is_not_a_list_item():
    assert parse_action_texts("age 6, autistic, wash hands, eat lunch") == ["Wash your hands", "Eat lunch"]


def test_statement_in_a_sequence_is_an_action():
    assert parse_action_texts("get dressed, then there is a story") == ["Get dressed", "Listen to a story"]
