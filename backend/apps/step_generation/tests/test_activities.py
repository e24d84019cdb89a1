import pytest

from apps.step_generation.pipeline.activities import find_activity, find_exact_activity, load_activities
from apps.step_generation.validation import validate_step, validate_steps
from apps.symbols.catalog import get_symbol_ids


@pytest.fixture(params=load_activities(), ids=lambda activity: activity.id)
def activity(request):
    return request.param


def test_activity_passes_output_validation(activity):
    other_steps = [activity.summary, *activity.extra_steps]

    assert validate_steps(activity.steps) == list(activity.steps)
    assert list(map(validate_step, other_steps)) == other_steps


def test_activity_uses_only_existing_symbols(activity):
    assert {step.symbol_id for step in (*activity.steps, *activity.extra_steps, activity.summary)} <= get_symbol_ids()


def test_activity_repeats_no_picture(activity):
    assert len({step.symbol_id for step in activity.steps}) == len(activity.steps)


def test_activity_is_found_by_each_of_its_aliases(activity):
    assert [alias for alias in activity.aliases if find_exact_activity(alias) is not activity] == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [("pop to the loo", "use-toilet"), ("ride the city bus to work", "bus-ride"), ("make a tuna sandwich", "sandwich")],
)
def test_find_activity_accepts_synonyms_and_details(text, expected):
    assert find_activity(text, has_verb=True).id == expected


@pytest.mark.parametrize(
    "text", ["brush the pony", "brush the dog's teeth", "take off your shoes", "get ready for the wedding"]
)
def test_find_activity_rejects_a_different_action_with_shared_words(text):
    assert find_activity(text, has_verb=True) is None
