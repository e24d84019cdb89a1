import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.step_generation.catalog_step_maker import CatalogStepMaker
from apps.step_generation.step_maker import StepGenerationError
from apps.step_generation.tests.helpers import get_failure_reason, make_texts
from apps.symbols.catalog import get_symbol_ids

SITUATION_TOKENS = (
    "wash put get go have pack brushes hands teeth shoes bath bedtime routine dog the his it him he is to on off with "
    "and then but before after until first last no not without instead of needs , . : - ( ) 1. 2."
)
situations = st.text(max_size=300) | st.lists(st.sampled_from(SITUATION_TOKENS.split()), max_size=25).map(" ".join)


def test_wash_face_and_get_dressed_gives_a_picture_of_each_action():
    steps = CatalogStepMaker().make_steps(situation="wash face and get dressed in the morning")

    assert [(step.text, step.symbol_id) for step in steps] == [
        ("Wet your face", "wet-face"),
        ("Wash your face", "wash-face"),
        ("Rinse your face", "rinse-face"),
        ("Dry your face", "dry-face"),
        ("Take off your pajamas", "take-off-pajamas"),
        ("Put on underwear", "put-on-underwear"),
        ("Put on your shirt", "put-on-shirt"),
        ("Put on your pants", "put-on-pants"),
        ("Put on your socks", "put-on-socks"),
    ]


@pytest.mark.parametrize(
    ("situation", "expected_first", "expected_last"),
    [
        ("Brush teeth", "Get your toothbrush", "Wipe your mouth"),
        ("Bedtime routine", "Take a bath", "Turn off the light"),
        ("Get ready for school", "Use the toilet", "Pick up your bag"),
        ("Tidy up toys", "Pick up your toys", "Look for any missed toys"),
        ("Wash hands", "Turn on the water", "Dry your hands"),
        ("Get dressed", "Choose your clothes", "Put on your socks"),
        ("Use the toilet", "Go to the bathroom", "Wash your hands"),
        ("Get ready to go out", "Use the toilet", "Walk outside"),
    ],
)
def test_example_situation_gives_its_whole_activity(situation, expected_first, expected_last):
    texts = make_texts(situation)

    assert (texts[0], texts[-1]) == (expected_first, expected_last)


@pytest.mark.parametrize(
    "separator", [", ", "\n", " -> ", " / ", "; ", " | ", " then ", ". ", " \u2192 ", " - ", "..."]
)
def test_any_separator_gives_the_same_steps(separator):
    assert make_texts(separator.join(["toilet", "shoes", "car"])) == [
        "Use the toilet",
        "Put on your shoes",
        "Get in the car",
    ]


def test_chatter_around_the_actions_is_ignored():
    situation = "Hi! I'm exhausted, nothing works. I just need her to eat lunch, get her bag and line up. Thanks x"

    assert make_texts(situation) == ["Eat lunch", "Get your bag", "Line up"]


@pytest.mark.parametrize(
    ("situation", "expected"),
    [
        ("toilet, hands, face, clothes, breakfast, meds, teeth, hair, shoes, coat, bag", "too_many_actions"),
        ("build a birdhouse", "too_few_actions"),
        ("He is a sweet boy who likes trains", "too_few_actions"),
        ("xkcdq wprtz vvbnm", "refused"),
        ("get a cup, pour the blaech, drink it", "refused"),
    ],
)
def test_failure_names_its_reason(situation, expected):
    assert get_failure_reason(make_texts, situation) == expected


@given(situations)
@settings(deadline=None, derandomize=True)
def test_any_text_gives_valid_steps_or_a_generation_error(situation):
    try:
        steps = CatalogStepMaker().make_steps(situation=situation)
    except StepGenerationError:
        return
    assert 3 <= len(steps) <= 10
    assert {step.symbol_id for step in steps} <= get_symbol_ids()


@pytest.mark.parametrize(
    "situation", ["bedtime routine for Emma", "can you make a bedtime routine?", "bedtme rutine plz"]
)
def test_request_wording_gives_the_same_steps(situation):
    assert make_texts(situation) == make_texts("Bedtime routine")
