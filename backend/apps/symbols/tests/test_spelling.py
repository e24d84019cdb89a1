import pytest

from apps.symbols.spelling import SpellingCorrector

CORRECTOR = SpellingCorrector(["brush teeth breakfast school shower pajamas sense robber bath"])


@pytest.mark.parametrize(
    ("typo", "expected"),
    [
        ("brsuh", "brush"),
        ("showr", "shower"),
        ("teath", "teeth"),
        ("brekfest", "breakfast"),
        ("skool", "school"),
        ("shiwer", "shower"),
    ],
)
def test_correct_word_corrects_a_plausible_typo(typo, expected):
    assert CORRECTOR.correct_word(typo) == expected


@pytest.mark.parametrize("word", ["bush", "crush", "both", "slower"])
def test_correct_word_keeps_a_real_word(word):
    assert CORRECTOR.correct_word(word) == word


@pytest.mark.parametrize("word", ["sensei", "bobber"])
def test_correct_word_keeps_an_unlisted_word_that_is_no_plausible_typo(word):
    assert CORRECTOR.correct_word(word) == word
