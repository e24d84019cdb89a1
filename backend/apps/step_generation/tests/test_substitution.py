import pytest

from apps.step_generation.tests.helpers import make_texts


@pytest.mark.parametrize("change", ["shower instead of bath", "shower, not a bath", "no bath, just a shower"])
def test_replacement_takes_the_index_of_the_excluded_step(change):
    assert make_texts(f"bedtime routine, {change}")[:2] == ["Take a shower", "Put on pajamas"]


def test_replacement_after_then_stays_last():
    assert make_texts("get dressed, then slippers instead of socks")[-2:] == [
        "Put on your pants",
        "Put on your slippers",
    ]
