from datetime import timedelta

import pytest

from test.clients import get_error
from test.schedule_api import get_values


@pytest.fixture
def entry(api, routine):
    return api.schedule_routine(routine, start_time="07:00", repeat_days=[1, 2])


def get_start_times(api, *dates):
    return [entry["start_time"] for date in dates for entry in api.list_entries(date)]


@pytest.mark.parametrize("start_time", ["07:45", "00:00", None])
def test_start_time_changes_for_one_date(api, entry, start_time):
    api.update_entry(entry, start_time=start_time)

    assert get_values(api.get_json("/sync")["entries"], "start_time") == [start_time, "07:00"]


def test_update_without_start_time_keeps_it(api, entry):
    assert api.update_entry(entry)["start_time"] == "07:00"


def test_apply_to_repeats_changes_later_dates(api, entry):
    api.update_entry(entry, start_time="07:45", apply_to_repeats=True)

    assert get_start_times(api, "2027-01-11", "2027-01-12", "2027-03-01") == ["07:45", "07:45", "07:45"]


def test_apply_to_repeats_leaves_earlier_unmaterialized_dates(api, entry):
    (march_entry,) = api.list_entries("2027-03-01")

    api.update_entry(march_entry, start_time="07:45", apply_to_repeats=True)

    assert get_start_times(api, "2027-01-11", "2027-02-22", "2027-03-02") == ["07:00", "07:00", "07:45"]


def test_start_records_the_time(api, entry):
    assert api.start_entry(entry)["started_at"] == "2027-01-11T08:00:00Z"


def test_entry_that_waits_for_review_cannot_be_started(api, draft):
    entry = api.schedule_routine(draft)

    assert get_error(api.post_json(f"/schedule/{entry['id']}/start")) == (409, "invalid_state")


@pytest.mark.parametrize("action", ["start", "refresh", "skip"])
def test_action_is_refused_on_another_date(api, entry, clock, action):
    clock.shift(timedelta(days=1))

    response = api.post_json(f"/schedule/{entry['id']}/{action}", card_id=entry["snapshot"]["cards"][0]["id"])

    assert get_error(response) == (409, "invalid_state")


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_past_entry_cannot_be_moved_or_removed(owner_client, entry, clock, method):
    clock.shift(timedelta(days=1))

    response = getattr(owner_client, method)(f"/schedule/{entry['id']}", {"start_time": "09:00"})

    assert get_error(response) == (409, "invalid_state")


def test_cancelled_entry_is_not_found(api, entry):
    api.cancel_entry(entry)

    assert get_error(api.client.get(f"/schedule/{entry['id']}")) == (404, "not_found")


def test_retried_cancellation_succeeds(api, entry):
    api.cancel_entry(entry)

    assert api.client.delete(f"/schedule/{entry['id']}").status_code == 204
