from datetime import timedelta

import pytest

from test.routine_factories import CardFactory
from test.schedule_api import get_values


def test_scheduled_draft_has_a_title_but_no_snapshot(api, draft):
    api.schedule_routine(draft)

    assert [(entry["title"], entry["snapshot"]) for entry in api.list_entries()] == [("Good morning", None)]


def test_scheduled_draft_is_absent_from_full_and_incremental_sync(api, draft):
    cursor = api.get_json("/sync")["cursor"]

    api.schedule_routine(draft, repeat_days=[1, 2])

    assert api.get_json("/sync")["entries"] == []
    assert api.get_json("/sync", since=cursor)["entries"] == []


def test_scheduled_draft_is_absent_from_progress(api, draft):
    api.schedule_routine(draft)

    assert api.get_json("/progress")["days"][-1]["routines"] == []
    assert api.get_json("/learners")[0]["routine_count"] == 0


def test_scheduled_draft_is_absent_from_history(api, draft):
    api.schedule_routine(draft)

    assert api.get_json("/schedule/history")["results"] == []


def test_approval_sends_the_waiting_entries_to_the_linked_phone(api, device_api, draft):
    api.schedule_routine(draft, repeat_days=[1, 2])
    cursor = device_api.get_json("/sync")["cursor"]

    api.approve_routine(draft)

    assert get_values(device_api.get_json("/sync", since=cursor)["entries"], "date") == ["2027-01-11", "2027-01-12"]


def test_approval_adds_todays_entry_to_progress(api, draft):
    entry = api.schedule_routine(draft)

    api.approve_routine(draft)

    assert api.get_progress(entry) == (0, 5)


def test_approval_adds_todays_entry_to_history(api, draft):
    entry = api.schedule_routine(draft)

    api.approve_routine(draft)

    assert get_values(api.get_json("/schedule/history")["results"], "entry_id") == [entry["id"]]


def test_approval_fills_repeats_that_are_materialized_later(api, draft):
    api.schedule_routine(draft, repeat_days=[1])

    api.approve_routine(draft)

    assert len(api.list_entries("2027-03-01")[0]["snapshot"]["cards"]) == 5


def test_approval_cancels_past_entries_without_a_snapshot(api, draft, clock):
    api.schedule_routine(draft)
    clock.shift(timedelta(days=1))

    api.approve_routine(draft)

    assert api.list_entries("2027-01-11") == []


def test_routine_with_a_pending_card_is_newly_scheduled_without_snapshots(api, routine):
    CardFactory(routine=routine)

    entry = api.schedule_routine(routine, repeat_days=[2])

    assert (entry["snapshot"], api.list_entries("2027-01-12")[0]["snapshot"]) == (None, None)


@pytest.mark.parametrize("date", ["2027-01-11", "2027-01-12", "2027-03-02"])
def test_repeats_keep_the_last_approved_version_while_a_card_is_pending(api, routine, date):
    first_entry = api.schedule_routine(routine, repeat_days=[2])
    CardFactory(routine=routine)

    api.edit_routine(routine, title="Not reviewed")

    (entry,) = api.list_entries(date)
    assert (entry["snapshot"], entry["can_update_snapshot"]) == (first_entry["snapshot"], False)


def test_deleting_the_pending_card_fills_the_waiting_entry(api, routine):
    approved_cards = api.get_routine(routine)["cards"]
    CardFactory(routine=routine)
    entry = api.schedule_routine(routine)

    api.edit_routine(routine, cards=approved_cards)

    assert api.get_progress(entry) == (0, 5)
