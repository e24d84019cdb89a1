from datetime import timedelta

import pytest

from test.clients import get_error
from test.routine_factories import CardFactory
from test.schedule_api import build_completion, get_values


@pytest.mark.parametrize(
    ("date", "expected_title", "expected_can_update"),
    [
        ("2027-01-11", "Good morning", False),
        ("2027-01-12", "Good morning", True),
        ("2027-01-13", "Edited", False),
        ("2027-03-01", "Edited", False),
    ],
)
def test_edit_on_tuesday_changes_only_future_entries(api, routine, clock, date, expected_title, expected_can_update):
    api.schedule_routine(routine, repeat_days=[1, 2, 3])
    clock.shift(timedelta(days=1))

    api.edit_routine(routine, title="Edited")

    (entry,) = api.list_entries(date)
    assert (entry["title"], entry["can_update_snapshot"]) == (expected_title, expected_can_update)


def test_refresh_turns_2_of_5_into_2_of_6_with_the_same_cards_checked(api, routine):
    entry = api.schedule_routine(routine)
    checks = api.check_cards(entry, [0, 1])
    api.add_card(routine)

    refreshed = api.refresh_entry(entry)

    assert api.get_progress(entry) == (2, 6)
    assert set(get_values(refreshed["completions"], "id")) == set(get_values(checks, "id"))
    assert get_values(refreshed["snapshot"]["cards"][:2], "id") == get_values(checks, "card_id")


def test_refresh_is_offered_only_once(api, routine):
    entry = api.schedule_routine(routine)
    api.add_card(routine)

    assert api.refresh_entry(entry)["can_update_snapshot"] is False


def test_retried_refresh_returns_the_same_entry(api, routine):
    entry = api.schedule_routine(routine)
    api.add_card(routine)
    refreshed = api.refresh_entry(entry)

    assert api.refresh_entry(entry) == refreshed


def test_refresh_stops_counting_the_check_of_a_deleted_card(api, routine):
    entry = api.schedule_routine(routine)
    api.check_cards(entry, [0, 1])
    api.edit_routine(routine, cards=entry["snapshot"]["cards"][1:])

    api.refresh_entry(entry)

    assert api.get_progress(entry) == (1, 4)


def test_refresh_that_leaves_only_checked_cards_earns_the_reward(api, routine):
    entry = api.schedule_routine(routine)
    api.check_cards(entry, [0, 1])
    api.edit_routine(routine, cards=entry["snapshot"]["cards"][:2])

    assert api.refresh_entry(entry)["reward_earned_at"] == "2027-01-11T08:00:00Z"


def test_checks_made_offline_before_a_refresh_count_for_the_surviving_cards(api, device_api, routine):
    entry = api.schedule_routine(routine)
    offline_items = [build_completion(entry, 0), build_completion(entry, 1)]
    api.edit_routine(routine, cards=entry["snapshot"]["cards"][1:])
    api.refresh_entry(entry)

    assert device_api.upload_completions(*offline_items) == ["rejected", "accepted"]
    assert api.get_progress(entry) == (1, 4)


def test_refresh_omits_a_card_that_is_still_pending(api, routine):
    entry = api.schedule_routine(routine)
    api.add_card(routine)
    CardFactory(routine=routine)

    api.refresh_entry(entry)

    assert api.get_progress(entry) == (0, 6)


def test_refresh_is_unavailable_after_the_reward(api, routine):
    entry = api.schedule_routine(routine)
    api.check_cards(entry, range(5))

    api.add_card(routine)

    assert api.get_entry(entry)["can_update_snapshot"] is False
    assert get_error(api.post_json(f"/schedule/{entry['id']}/refresh")) == (409, "invalid_state")


def test_reverted_edit_offers_no_refresh(api, routine):
    entry = api.schedule_routine(routine)
    api.edit_routine(routine, title="Edited")

    api.edit_routine(routine, title="Good morning")

    assert api.get_entry(entry)["can_update_snapshot"] is False


def test_past_entry_offers_no_refresh(api, routine, clock):
    entry = api.schedule_routine(routine)
    api.add_card(routine)

    clock.shift(timedelta(days=1))

    assert api.get_entry(entry)["can_update_snapshot"] is False


def test_edit_keeps_early_checks_on_a_future_entry(api, routine, clock):
    entry = api.schedule_routine(routine, date="2027-01-12")
    api.check_cards(entry, [0, 1])

    api.add_card(routine)

    clock.shift(timedelta(days=1))
    assert api.get_progress(entry) == (2, 6)
