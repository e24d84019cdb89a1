from datetime import timedelta

import pytest

from test.factories import LearnerFactory
from test.routine_factories import RoutineFactory
from test.schedule_api import get_values


def get_current_card_text(api):
    return api.get_json("/learners")[0]["current_card_text"]


def test_progress_covers_30_days_oldest_first(api):
    dates = get_values(api.get_json("/progress")["days"], "date")

    assert (len(dates), dates[0], dates[-1]) == (30, "2026-12-13", "2027-01-11")


def test_progress_lists_a_days_routines_in_schedule_order(api, learner, entry):
    breakfast = api.schedule_routine(
        RoutineFactory(learner=learner, title="Breakfast", card_count=2), start_time="07:00"
    )
    api.check_cards(breakfast, [0, 1])

    assert api.get_json("/progress")["days"][-1]["routines"] == [
        {
            "entry_id": breakfast["id"],
            "title": "Breakfast",
            "done_count": 2,
            "total_count": 2,
            "is_reward_earned": True,
        },
        {
            "entry_id": entry["id"],
            "title": "Good morning",
            "done_count": 0,
            "total_count": 5,
            "is_reward_earned": False,
        },
    ]


@pytest.mark.parametrize("title", ["123", "null", "true", '"Quoted"', "[]", "歯みがき 🦷"])
def test_progress_returns_any_title_unchanged(api, learner, title):
    api.schedule_routine(RoutineFactory(learner=learner, title=title))

    assert get_values(api.get_json("/progress")["days"][-1]["routines"], "title") == [title]


def test_cancelled_entry_is_not_counted(api, entry):
    api.check_cards(entry, [0])

    api.cancel_entry(entry)

    assert api.get_json("/progress")["days"][-1]["routines"] == []
    assert api.get_json("/learners")[0]["total_count"] == 0


def test_new_learner_is_listed_with_0_of_0(api, learner):
    LearnerFactory(nickname="Not a member")

    assert api.get_json("/learners") == [
        {
            "id": str(learner.id),
            "nickname": "Bean",
            "avatar": learner.avatar,
            "time_zone": "UTC",
            "role": "owner",
            "routine_count": 0,
            "done_count": 0,
            "total_count": 0,
            "current_card_text": None,
        }
    ]


def test_learner_list_reports_the_callers_role(co_caregiver_client):
    assert get_values(co_caregiver_client.get("/learners").json(), "role") == ["co"]


def test_learner_list_sums_only_todays_routines(api, routine, entry):
    api.schedule_routine(routine, repeat_days=[1, 2, 3])
    api.check_cards(entry, [0, 1])

    (summary,) = api.get_json("/learners")

    assert (summary["routine_count"], summary["done_count"], summary["total_count"]) == (2, 2, 10)


@pytest.mark.parametrize(("card_indexes", "expected_text"), [([], None), ([0, 2], "Card 2"), ([0, 1, 2, 3, 4], None)])
def test_current_card_is_the_first_unchecked_card_of_a_routine_in_progress(api, entry, card_indexes, expected_text):
    api.check_cards(entry, card_indexes)

    assert get_current_card_text(api) == expected_text


def test_current_card_follows_the_routine_that_was_active_last(api, routine, entry, clock):
    api.check_cards(entry, [0, 1])
    clock.shift(60)

    api.start_entry(api.schedule_routine(routine))

    assert get_current_card_text(api) == "Card 1"


@pytest.mark.parametrize(("idle_minutes", "expected_text"), [(30, "Card 2"), (31, None)])
def test_current_card_expires_after_30_idle_minutes(api, entry, clock, idle_minutes, expected_text):
    api.check_cards(entry, [0])

    clock.shift(timedelta(minutes=idle_minutes))

    assert get_current_card_text(api) == expected_text
