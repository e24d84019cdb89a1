import pytest

from apps.step_generation.tests.helpers import parse_action_texts


@pytest.mark.parametrize(
    "situation", ["He dumps his things. I want him to sit down and wait", "Tom fidgets a lot. Sit down, wait"]
)
def test_description_before_a_request_is_not_an_action(situation):
    assert parse_action_texts(situation) == ["Sit down", "Wait"]


@pytest.mark.parametrize(
    "situation",
    [
        "He rings the gong. He sits down and waits",
        "He rings the gong. Then I want him to sit down and wait",
        "He has to ring the gong. Sit down, wait",
    ],
)
def test_action_in_an_earlier_sentence_is_kept(situation):
    assert parse_action_texts(situation) == ["Ring the gong", "Sit down", "Wait"]
