from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from test.routine_factories import RoutineFactory
from test.schedule_api import build_completion, get_values, parse_success

AUCKLAND = "Pacific/Auckland"
LOS_ANGELES = "America/Los_Angeles"
EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


def set_time_zone(api, time_zone):
    parse_success(api.client.patch(f"/learners/{api.learner.id}", {"time_zone": time_zone}))
    api.learner.refresh_from_db()


def test_caregiver_in_los_angeles_sees_the_auckland_learners_today(api, routine, clock):
    set_time_zone(api, AUCKLAND)
    clock.move_to(datetime(2027, 1, 11, 10, 0, tzinfo=ZoneInfo(LOS_ANGELES)))

    api.schedule_routine(routine, date="2027-01-12")

    assert api.get_json("/progress")["days"][-1]["date"] == "2027-01-12"
    assert api.get_json("/learners")[0]["total_count"] == 5


def test_today_in_los_angeles_is_a_past_date_for_an_auckland_learner(api, routine, clock):
    set_time_zone(api, AUCKLAND)
    clock.move_to(datetime(2027, 1, 11, 10, 0, tzinfo=ZoneInfo(LOS_ANGELES)))

    response = api.post_entry(routine_id=routine.id, date="2027-01-11")

    assert response.json()["fields"] == {"date": ["Choose today or a later date."]}


def test_learner_list_uses_each_learners_own_date(api, owner, routine, clock):
    set_time_zone(api, LOS_ANGELES)
    auckland_routine = RoutineFactory(learner__owner=owner, learner__time_zone=AUCKLAND)
    api.schedule_routine(routine, date="2027-01-12")
    api.schedule_routine(auckland_routine, date="2027-01-12")

    clock.move_to("2027-01-11T10:00:00-08:00")

    summaries = api.get_json("/learners")
    assert {summary["time_zone"]: summary["total_count"] for summary in summaries} == {LOS_ANGELES: 0, AUCKLAND: 5}


@pytest.mark.parametrize(
    ("time_zone", "day_start", "hour_count", "expected_dates"),
    [
        (LOS_ANGELES, "2027-03-14T08:00:00+00:00", 23, ["2027-03-14", "2027-03-15"]),
        (LOS_ANGELES, "2027-11-07T07:00:00+00:00", 25, ["2027-11-07", "2027-11-08"]),
        (AUCKLAND, "2027-04-03T11:00:00+00:00", 25, ["2027-04-04", "2027-04-05"]),
        (AUCKLAND, "2027-09-25T12:00:00+00:00", 23, ["2027-09-26", "2027-09-27"]),
    ],
)
class TestDaylightSavingChange:
    def test_date_changes_at_local_midnight(self, api, clock, time_zone, day_start, hour_count, expected_dates):
        set_time_zone(api, time_zone)
        clock.move_to(day_start)

        clock.shift(timedelta(hours=hour_count, minutes=-1))
        date_before = api.get_json("/progress")["days"][-1]["date"]
        clock.shift(timedelta(minutes=1))
        date_after = api.get_json("/progress")["days"][-1]["date"]

        assert [date_before, date_after] == expected_dates

    def test_daily_repeat_occurs_once_at_the_same_local_time(
        self, api, routine, clock, time_zone, day_start, hour_count, expected_dates
    ):
        set_time_zone(api, time_zone)
        api.schedule_routine(routine, start_time="02:30", repeat_days=EVERY_DAY)

        clock.move_to(day_start)
        clock.shift(timedelta(hours=hour_count))

        entries = api.get_json("/sync")["entries"]
        assert get_values(entries[:2], "date") == expected_dates
        assert get_values(entries, "start_time") == ["02:30"] * 8


@pytest.mark.parametrize(
    ("time_zone", "offset", "expected_checked_at"),
    [(AUCKLAND, "+13:00", "2027-01-11T10:59:00Z"), (LOS_ANGELES, "-08:00", "2027-01-12T07:59:00Z")],
)
def test_check_at_2359_uploaded_at_0005_belongs_to_the_earlier_day(
    api, device_api, routine, clock, time_zone, offset, expected_checked_at
):
    set_time_zone(api, time_zone)
    entry = api.schedule_routine(routine, date="2027-01-11", repeat_days=EVERY_DAY)
    clock.move_to(f"2027-01-12T00:05:00{offset}")

    device_api.upload_completions(build_completion(entry, checked_at=f"2027-01-11T23:59:00{offset}"))

    assert get_values(api.list_entries("2027-01-11")[0]["completions"], "checked_at") == [expected_checked_at]
    assert api.list_entries("2027-01-12")[0]["completions"] == []


def test_time_zone_change_to_an_earlier_date_removes_the_future_from_history(api, routine, clock):
    set_time_zone(api, AUCKLAND)
    api.schedule_routine(routine, repeat_days=EVERY_DAY)
    clock.move_to("2027-01-12T07:00:00+13:00")
    api.get_json("/sync")

    set_time_zone(api, LOS_ANGELES)

    (result,) = api.get_json("/schedule/history")["results"]
    assert (result["last_date"], result["use_count"]) == ("2027-01-11", 1)


def test_edit_clears_the_skips_of_a_date_that_a_time_zone_change_made_future(api, routine, clock):
    set_time_zone(api, AUCKLAND)
    clock.move_to("2027-01-12T07:00:00+13:00")
    entry = api.schedule_routine(routine)
    api.skip_card(entry, 0)
    api.check_cards(entry, [1])
    set_time_zone(api, LOS_ANGELES)

    api.edit_routine(routine, cards=entry["snapshot"]["cards"][:1])

    assert get_values(api.get_entry(entry)["snapshot"]["cards"], "text") == ["Card 1"]


def test_time_zone_change_to_a_later_date_moves_the_phones_window(api, device_api, routine, clock):
    set_time_zone(api, LOS_ANGELES)
    clock.move_to("2027-01-11T10:00:00-08:00")
    api.schedule_routine(routine, repeat_days=EVERY_DAY)
    cursor = device_api.get_json("/sync")["cursor"]

    set_time_zone(api, AUCKLAND)

    entries = device_api.get_json("/sync", since=cursor)["entries"]
    assert get_values(entries, "date") == [f"2027-01-{day}" for day in range(11, 19)]
