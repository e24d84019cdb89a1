import pytest

from apps.step_generation.pipeline.run_ons import split_run_on


@pytest.mark.parametrize(
    "expected",
    [
        ["open laptop", "check email", "start timer"],
        ["glasses", "hearing aids", "shoes"],
        ["eat breakfast", "brush teeth", "shoes on"],
        ["she waters the beans", "checks the pump", "shuts the gate"],
    ],
)
def test_split_run_on_finds_the_items_of_an_unpunctuated_list(expected):
    assert split_run_on(" ".join(expected), is_subordinate=False, has_following_item=False) == expected


@pytest.mark.parametrize(
    "text", ["put the cereal bowl on the kitchen table", "take a power nap", "make microwave popcorn", "school shoes"]
)
def test_split_run_on_keeps_a_compound_noun(text):
    assert split_run_on(text, is_subordinate=False, has_following_item=True) == [text]
