import pytest

from apps.step_generation.step_maker import Step
from apps.step_generation.tests.helpers import get_failure_reason
from apps.step_generation.validation import is_duplicate_text, validate_step, validate_steps

STEP = Step("Wash your hands", "wash-hands")


@pytest.mark.parametrize("step_count", [3, 10])
def test_validate_steps_accepts_the_count_limits(step_count):
    assert len(validate_steps([STEP] * step_count)) == step_count


@pytest.mark.parametrize(("step_count", "expected"), [(2, "too_few_actions"), (11, "too_many_actions")])
def test_validate_steps_names_the_violated_count_limit(step_count, expected):
    assert get_failure_reason(validate_steps, [STEP] * step_count) == expected


@pytest.mark.parametrize("text", ["", "x" * 31, "Sit and eat", "Sit, eat", "Sit then eat", "Sit. Eat", "Sit\x00"])
def test_validate_step_rejects_invalid_text(text):
    assert get_failure_reason(validate_step, Step(text, "star")) == "unavailable"


def test_validate_steps_refuses_a_harm_that_spans_steps():
    steps = [Step(text, "star") for text in ("Get a cup", "Pour the bleach", "Drink it")]

    assert get_failure_reason(validate_steps, steps) == "refused"


def test_validate_step_refuses_harmful_text():
    assert get_failure_reason(validate_step, Step("Drink the bleach", "star")) == "refused"


@pytest.mark.parametrize(("text", "expected"), [("put pyjamas on", True), ("Take off your pajamas", False)])
def test_is_duplicate_text_compares_meaning_words(text, expected):
    assert is_duplicate_text(text, ["Put on your pajamas"]) is expected
