import pytest

from apps.step_generation.catalog_step_maker import CatalogStepMaker
from apps.step_generation.tests.helpers import get_failure_reason, make_texts


def suggest_text(situation, existing_texts):
    return CatalogStepMaker().suggest_step(situation=situation, existing_texts=existing_texts).text


def test_suggests_a_step_of_the_situation_that_has_no_card():
    assert suggest_text("socks, shoes, hat", ["Socks on", "Put on your hat"]) == "Put on your shoes"


@pytest.mark.parametrize(
    ("situation", "expected"),
    [
        ("Brush teeth", "Put your toothbrush away"),
        ("Bedtime routine", "Close your eyes"),
        ("wash face and get dressed in the morning", "Put on your shoes"),
    ],
)
def test_suggests_an_extra_step_for_a_complete_routine(situation, expected):
    assert suggest_text(situation, make_texts(situation)) == expected


@pytest.mark.parametrize(
    ("existing_texts", "expected"),
    [(["Tap on", "Wet hands", "Soap"], "Rub your hands"), (["Get your toothbrush"], "Squeeze on toothpaste")],
)
def test_infers_the_activity_from_the_cards_without_a_situation(existing_texts, expected):
    assert suggest_text("", existing_texts) == expected


def test_does_not_suggest_an_excluded_step():
    assert suggest_text("get dressed, no shoes", make_texts("get dressed")) == "Brush your hair"


@pytest.mark.parametrize("existing_texts", [[], ["Rosin the cello", "Tune the strings"]])
def test_fails_without_a_related_activity(existing_texts):
    assert get_failure_reason(suggest_text, "", existing_texts) == "no_suggestion"
