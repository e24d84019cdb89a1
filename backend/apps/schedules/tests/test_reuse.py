from datetime import timedelta

import pytest

from test.clients import get_error
from test.schedule_api import ScheduleApi, get_values


@pytest.fixture
def past_entry(api, routine, clock):
    """Monday's finished entry, seen on Tuesday."""
    entry = api.schedule_routine(routine)
    api.check_cards(entry, range(5))
    clock.shift(timedelta(days=1))
    return entry


def test_reuse_clears_the_checks_and_the_reward(api, past_entry):
    entry = api.reuse_entry(past_entry)

    assert (entry["date"], entry["completions"], entry["reward_earned_at"]) == ("2027-01-12", [], None)


def test_reuse_copies_the_past_snapshot_instead_of_the_current_routine(api, routine, past_entry):
    api.add_card(routine)

    entry = api.reuse_entry(past_entry)

    assert (entry["snapshot"], entry["can_update_snapshot"]) == (past_entry["snapshot"], False)


def test_later_edit_leaves_the_reused_copy_unchanged(api, routine, past_entry):
    entry = api.reuse_entry(past_entry, date="2027-01-14", repeat_days=[4, 5])

    api.edit_routine(routine, title="Edited")

    assert api.get_entry(entry)["title"] == "Good morning"


def test_later_edit_refreshes_the_repeats_of_a_reused_copy(api, routine, past_entry):
    api.reuse_entry(past_entry, date="2027-01-14", repeat_days=[4, 5])

    api.edit_routine(routine, title="Edited")

    assert api.list_entries("2027-01-15")[0]["title"] == "Edited"


def test_reuse_includes_a_card_that_was_skipped_that_day(api, routine):
    source_entry = api.schedule_routine(routine)
    api.skip_card(source_entry, 0)

    assert api.get_progress(api.reuse_entry(source_entry)) == (0, 5)


def test_reuse_for_one_date_leaves_the_routine_archived(api, routine, past_entry):
    api.archive_routine(routine)

    entry = api.reuse_entry(past_entry)

    assert (entry["snapshot"], api.get_json("/routines")) == (past_entry["snapshot"], [])


def test_reuse_with_repeats_restores_an_archived_routine(api, routine, past_entry):
    api.archive_routine(routine)

    api.reuse_entry(past_entry, repeat_days=[2])

    assert get_values(api.get_json("/routines"), "id") == [str(routine.id)]


def test_entry_without_a_snapshot_cannot_be_reused(api, draft):
    entry = api.schedule_routine(draft)

    assert get_error(api.post_entry(source_entry_id=entry["id"])) == (409, "invalid_state")


def test_non_member_cannot_reuse_an_entry(non_member_client, learner, past_entry):
    response = ScheduleApi(non_member_client, learner).post_entry(source_entry_id=past_entry["id"])

    assert get_error(response) == (404, "not_found")
