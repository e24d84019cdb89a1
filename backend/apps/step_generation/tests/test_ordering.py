import pytest

from apps.step_generation.tests.helpers import parse_action_texts


@pytest.mark.parametrize(
    "situation",
    [
        "lunch, homework, tv",
        "lunch, then tv after homework",
        "tv after lunch and homework",
        "tv after homework after lunch",
        "lunch and homework before tv",
        "Before tv, lunch and homework",
        "After lunch he does his homework, then tv",
        "homework after lunch and before tv",
        "homework before tv, and lunch before homework",
        "homework and tv, but lunch first",
        "tv comes last. lunch, then homework",
        "tv. before that homework, and before that lunch",
        "lunch, then tv. Oh and homework before tv",
        "lunch. no tv until homework is done",
        "lunch. if he does his homework he can watch tv",
        "The last step is to watch tv. Lunch, then homework",
        "before tv but after lunch, homework",
        "lunch. no tv until homework is done, then he can watch tv",
    ],
)
def test_actions_are_in_the_order_in_which_they_happen(situation):
    assert parse_action_texts(situation) == ["Eat lunch", "Do your homework", "Watch TV"]


def test_action_can_repeat():
    assert parse_action_texts("wash hands before and after lunch") == [
        "Wash your hands",
        "Eat lunch",
        "Wash your hands",
    ]
