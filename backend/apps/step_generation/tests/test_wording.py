import pytest

from apps.step_generation.pipeline.wording import adapt_wording, format_card_text
from apps.step_generation.step_maker import Step


@pytest.mark.parametrize(
    ("command", "expected"),
    [
        ("brush teeth", "Brush your teeth"),
        ("put folder in tray", "Put the folder in the tray"),
        ("get help", "Get help"),
        ("shake hands", "Shake hands"),
    ],
)
def test_format_card_text_adds_only_the_articles_that_speech_needs(command, expected):
    assert format_card_text(command) == expected


@pytest.mark.parametrize(
    ("command", "expected"),
    [
        ("let the dentist count your teeth", "Let dentist count your teeth"),
        ("toss everything together with the tongs", "Toss everything together"),
        ("sit still while the big brushes spin", "Sit still"),
        ("place the freshly washed vegetables into the large wooden salad bowl", "Put vegetables into the bowl"),
    ],
)
def test_format_card_text_removes_the_least_meaningful_words(command, expected):
    assert format_card_text(command) == expected


def test_adapt_wording_uses_the_caregivers_word():
    steps = adapt_wording(Step("Tie the trash bag", "tie-trash-bag"), "take the rubbish out")

    assert steps == [Step("Tie the rubbish bag", "tie-trash-bag")]


def test_adapt_wording_makes_one_step_for_each_alternative():
    steps = adapt_wording(Step("Add the filling", "add-filling"), "ham & cheese sandwich")

    assert [step.text for step in steps] == ["Add the ham", "Add the cheese"]
