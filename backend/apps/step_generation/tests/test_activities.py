import pytest

from apps.step_generation.pipeline.activities import (
    find_activities_by_keyword,
    find_activity,
    find_contained_activity,
    find_exact_activity,
    load_activities,
)
from apps.step_generation.validation import validate_step, validate_steps
from apps.symbols.catalog import get_symbol_ids

ACTIVITIES = load_activities()
SINGLE_STEPS = [step for activity in ACTIVITIES for step in (*activity.steps, *activity.extra_steps, activity.summary)]


def test_every_activity_passes_output_validation():
    step_lists = [list(activity.steps) for activity in ACTIVITIES]

    assert list(map(validate_steps, step_lists)) == step_lists


def test_every_step_is_a_valid_suggestion():
    assert list(map(validate_step, SINGLE_STEPS)) == SINGLE_STEPS


def test_activities_use_only_existing_symbols():
    assert {step.symbol_id for step in SINGLE_STEPS} - get_symbol_ids() == set()


def test_no_activity_repeats_a_picture():
    assert [item.id for item in ACTIVITIES if len({step.symbol_id for step in item.steps}) < len(item.steps)] == []


def test_every_alias_finds_its_own_activity():
    assert [alias for item in ACTIVITIES for alias in item.aliases if find_exact_activity(alias) is not item] == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [("pop to the loo", "use-toilet"), ("ride the city bus to work", "bus-ride"), ("make a tuna sandwich", "sandwich")],
)
def test_find_activity_accepts_synonyms_and_details(text, expected):
    assert find_activity(text, has_verb=True).id == expected


@pytest.mark.parametrize(
    "text", ["brush the pony", "brush the dog's teeth", "take off your socks", "get ready for the wedding"]
)
def test_find_activity_rejects_a_different_action_with_shared_words(text):
    assert find_activity(text, has_verb=True) is None


def test_keyword_finds_its_activity_among_other_words():
    assert [activity.id for activity in find_activities_by_keyword("get twenty from the ATM")] == ["cash-machine"]


def test_find_contained_activity_accepts_scattered_terms():
    assert find_contained_activity("rake all those wet leaves up").id == "rake-leaves"


def test_find_contained_activity_rejects_a_word_that_changes_the_meaning():
    assert find_contained_activity("wash the doll's hair") is None
