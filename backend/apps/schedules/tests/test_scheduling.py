from datetime import timedelta
from uuid import uuid4

import pytest

from apps.schedules.models import RepeatRule
from test.clients import get_error
from test.routine_factories import RoutineFactory
from test.schedule_api import get_values


@pytest.fixture
def daily_limit_of_one(monkeypatch):
    monkeypatch.setattr("apps.schedules.services.scheduling.MAX_ENTRIES_PER_DAY", 1)


def test_entry_holds_a_snapshot_with_the_routines_card_ids(api, learner):
    routine = RoutineFactory(learner=learner, card_count=1, reward_symbol_id="star")

    entry = api.schedule_routine(routine)

    assert entry["snapshot"] == {
        "title": "Good morning",
        "reward": {"text": "Play ball", "symbol_id": "star", "image_id": None},
        "cards": [{"id": str(routine.cards.get().id), "text": "Card 1", "symbol_id": "wash-face", "image_id": None}],
    }


def test_day_lists_timed_entries_by_time_then_untimed_by_creation(api, learner, clock):
    for title, start_time in [("Untimed 1", None), ("Evening", "19:30"), ("Untimed 2", None), ("Morning", "07:00")]:
        api.schedule_routine(RoutineFactory(learner=learner, title=title), start_time=start_time)
        clock.shift(1)

    assert get_values(api.list_entries(), "title") == ["Morning", "Evening", "Untimed 1", "Untimed 2"]


def test_routine_scheduled_twice_on_a_day_has_separate_checks(api, routine):
    first_entry, second_entry = api.schedule_routine(routine), api.schedule_routine(routine)

    api.check_cards(first_entry, [0])

    assert (api.get_progress(first_entry), api.get_progress(second_entry)) == ((1, 5), (0, 5))


def test_retry_after_midnight_returns_the_same_entry_and_rule(api, routine, clock):
    entry = api.schedule_routine(routine, repeat_days=[1])
    clock.shift(timedelta(days=1))

    assert api.schedule_routine(routine, id=entry["id"], date="2027-01-11", repeat_days=[1]) == entry
    assert RepeatRule.objects.count() == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"date": "2027-01-10"}, "date"),
        ({"date": "2029-01-11"}, "date"),
        ({"date": "2027-02-30"}, "date"),
        ({"start_time": "24:00"}, "start_time"),
        ({"repeat_days": [0]}, "repeat_days.0"),
        ({"repeat_days": [1, 8]}, "repeat_days.1"),
    ],
)
def test_create_entry_names_the_invalid_field(api, routine, fields, expected_field):
    assert list(api.post_entry(routine_id=routine.id, **fields).json()["fields"]) == [expected_field]


@pytest.mark.parametrize("fields", [{}, {"routine_id": uuid4(), "source_entry_id": uuid4()}])
def test_create_entry_requires_exactly_one_source(api, fields):
    assert get_error(api.post_entry(**fields)) == (400, "validation_error")


def test_create_entry_returns_404_for_a_non_members_routine(api):
    assert get_error(api.post_entry(routine_id=RoutineFactory().id)) == (404, "not_found")


def test_create_entry_returns_404_for_the_id_of_another_learners_entry(api, routine, owner):
    other_entry = api.schedule_routine(RoutineFactory(learner__owner=owner))

    assert get_error(api.post_entry(id=other_entry["id"], routine_id=routine.id)) == (404, "not_found")


def test_archived_routine_cannot_be_scheduled(api, routine):
    api.archive_routine(routine)

    assert get_error(api.post_entry(routine_id=routine.id)) == (409, "invalid_state")


@pytest.mark.parametrize(
    ("existing_fields", "new_fields"),
    [
        pytest.param({"repeat_days": [3]}, {"date": "2027-03-03"}, id="date-of-unmaterialized-repeats"),
        pytest.param({"date": "2027-03-03"}, {"repeat_days": [3]}, id="repeat-onto-a-full-date"),
        pytest.param(
            {"date": "2027-03-01", "repeat_days": [3]}, {"date": "2027-03-02", "repeat_days": [3]}, id="weekday"
        ),
    ],
)
def test_daily_limit_counts_repeats(api, routine, daily_limit_of_one, existing_fields, new_fields):
    api.schedule_routine(routine, **existing_fields)

    assert get_error(api.post_entry(routine_id=routine.id, **new_fields)) == (400, "limit_exceeded")


def test_daily_limit_ignores_cancelled_entries(api, routine, entry, daily_limit_of_one):
    api.cancel_entry(entry)

    assert api.post_entry(routine_id=routine.id).status_code == 200


def test_day_is_limited_to_50_entries(api, routine):
    for _ in range(50):
        api.schedule_routine(routine)

    response = api.post_entry(routine_id=routine.id)

    assert get_error(response) == (400, "limit_exceeded")
    assert response.json()["message"] == "A day can have up to 50 routines."
