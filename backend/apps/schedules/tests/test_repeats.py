from datetime import timedelta

import pytest

from test.routine_factories import RoutineFactory
from test.schedule_api import get_values

WEEKDAYS = [1, 2, 3, 4, 5]


def get_window_dates(api):
    return get_values(api.get_json("/sync")["entries"], "date")


def get_progress_titles(api):
    return {day["date"]: routine["title"] for day in api.get_json("/progress")["days"] for routine in day["routines"]}


def test_rule_creates_an_entry_on_each_chosen_weekday(api, routine):
    api.schedule_routine(routine, repeat_days=[1, 3, 7])

    assert get_window_dates(api) == ["2027-01-11", "2027-01-13", "2027-01-17"]


def test_rule_starts_on_its_date_even_if_that_weekday_is_not_chosen(api, routine):
    api.schedule_routine(routine, date="2027-01-13", repeat_days=[2, 5])

    assert get_window_dates(api) == ["2027-01-13", "2027-01-15"]


def test_list_repeat_rules_returns_sorted_distinct_weekdays(api, routine):
    entry = api.schedule_routine(routine, repeat_days=[5, 1, 5], start_time="07:00")

    assert api.get_json("/repeat-rules") == [
        {"id": entry["repeat_rule_id"], "routine_id": str(routine.id), "repeat_days": [1, 5], "start_time": "07:00"}
    ]


def test_reading_a_distant_date_twice_creates_one_entry(api, routine):
    api.schedule_routine(routine, repeat_days=WEEKDAYS)
    (entry,) = api.list_entries("2027-06-01")

    assert api.list_entries("2027-06-01") == [entry]


def test_untimed_repeats_keep_their_creation_order(api, learner, clock):
    for title in ["First", "Second", "Third"]:
        api.schedule_routine(RoutineFactory(learner=learner, title=title), repeat_days=WEEKDAYS)
        clock.shift(1)

    assert get_values(api.list_entries("2027-03-01"), "title") == ["First", "Second", "Third"]


@pytest.mark.parametrize("wednesday", ["2027-01-13", "2027-02-10"])
def test_removed_wednesday_does_not_come_back(api, routine, clock, wednesday):
    api.schedule_routine(routine, repeat_days=WEEKDAYS)
    api.cancel_entry(*api.list_entries(wednesday))

    api.add_card(routine)
    clock.move_to(f"{wednesday}T08:00:00+00:00")

    assert api.list_entries(wednesday) == []
    assert wednesday not in get_window_dates(api)
    assert len(api.list_entries("2027-02-17")) == 1


def test_mondays_checks_do_not_appear_on_tuesday(api, routine, clock):
    monday_entry = api.schedule_routine(routine, repeat_days=WEEKDAYS)
    api.check_cards(monday_entry, range(5))

    clock.shift(timedelta(days=1))

    (tuesday_entry,) = api.list_entries("2027-01-12")
    assert (tuesday_entry["completions"], tuesday_entry["reward_earned_at"]) == ([], None)
    assert (api.get_progress(monday_entry), api.get_progress(tuesday_entry)) == ((5, 5), (0, 5))


@pytest.mark.parametrize(
    "change_schedule",
    [
        pytest.param(lambda api, routine, entry: None, id="read"),
        pytest.param(lambda api, routine, entry: api.edit_routine(routine, title="Edited"), id="edit"),
        pytest.param(lambda api, routine, entry: api.stop_repeating(entry), id="stop"),
        pytest.param(lambda api, routine, entry: api.archive_routine(routine), id="archive"),
    ],
)
def test_days_without_requests_appear_in_progress(api, routine, clock, change_schedule):
    entry = api.schedule_routine(routine, repeat_days=[1])
    clock.shift(timedelta(days=15))

    change_schedule(api, routine, entry)

    assert get_progress_titles(api) == dict.fromkeys(["2027-01-11", "2027-01-18", "2027-01-25"], "Good morning")


def test_repeats_have_no_gap_after_months_without_requests(api, routine, clock):
    api.schedule_routine(routine, repeat_days=[1])
    clock.shift(timedelta(weeks=30))

    (past_routine,) = api.get_json("/schedule/history")["results"]

    assert (past_routine["last_date"], past_routine["use_count"]) == ("2027-08-09", 31)


def test_stopping_a_rule_keeps_only_today(api, routine):
    entry = api.schedule_routine(routine, repeat_days=WEEKDAYS)

    api.stop_repeating(entry)

    assert get_window_dates(api) == ["2027-01-11"]
    assert api.list_entries("2027-03-01") == []


def test_stopped_rule_is_no_longer_reported(api, routine):
    entry = api.schedule_routine(routine, repeat_days=WEEKDAYS)

    api.stop_repeating(entry)

    assert (api.get_json("/repeat-rules"), api.get_entry(entry)["repeat_days"]) == ([], [])


def test_archiving_cancels_repeats_and_single_dates_after_today(api, routine):
    api.schedule_routine(routine, repeat_days=WEEKDAYS)
    api.schedule_routine(routine, date="2027-01-16")

    api.archive_routine(routine)

    assert get_window_dates(api) == ["2027-01-11"]
    assert api.get_json("/repeat-rules") == []
