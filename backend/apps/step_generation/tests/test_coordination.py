import pytest

from apps.step_generation.pipeline.coordination import complete_phrases
from apps.step_generation.pipeline.imperatives import parse_clauses
from apps.step_generation.pipeline.segmentation import split_clauses


def complete_text(text):
    return complete_phrases(parse_clauses(split_clauses(text)))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wash hands and face", ["wash hands", "wash face"]),
        ("wash and dry the cups", ["wash the cups", "dry the cups"]),
        ("put shoes and coat on", ["put shoes on", "put coat on"]),
        ("hang up your coat and bag", ["hang up your coat", "hang up your bag"]),
        ("pack towel, hat, lunch", ["pack towel", "pack hat", "pack lunch"]),
        ("make toast with butter and jam", ["make toast with butter & jam"]),
    ],
)
def test_complete_phrases_restores_shared_words(text, expected):
    assert [phrase.text for phrase in complete_text(text)] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("brush teeth and pajamas", "pajamas"), ("get dressed and breakfast", "breakfast"), ("wash face, teeth", "teeth")],
)
def test_complete_phrases_leaves_a_separate_activity_without_the_verb(text, expected):
    assert complete_text(text)[1].text == expected


def test_complete_phrases_records_a_referent_without_changing_the_text():
    phrase = complete_text("wash the dishes and dry them")[1]

    assert (phrase.text, phrase.referent) == ("dry them", "the dishes")
