from datetime import timedelta

import pytest

from test.schedule_api import get_values, parse_success


def get_cursor(api):
    return api.get_json("/sync")["cursor"]


def test_full_sync_covers_yesterday_through_six_days_ahead(api, routine, clock):
    api.schedule_routine(routine, repeat_days=[1, 2, 3, 4, 5, 6, 7])
    clock.move_to("2027-01-20T08:00:00+00:00")

    sync = api.get_json("/sync")

    assert (sync["is_full"], sync["window_end"]) == (True, "2027-01-26")
    assert get_values(sync["entries"], "date") == [f"2027-01-{day}" for day in range(19, 27)]


def test_sync_entry_matches_the_caregivers_entry_without_its_management_fields(api, device_api, routine, clock):
    clock.shift(timedelta(microseconds=123456))
    entry = api.schedule_routine(routine, start_time="07:00")
    api.start_entry(entry)
    checks = api.check_cards(entry, range(5))
    api.upload_completions({**checks[0], "undone": True})
    caregiver_entry = api.get_entry(entry)

    (sync_entry,) = device_api.get_json("/sync")["entries"]

    names = ["id", "date", "start_time", "started_at", "created_at", "snapshot", "completions", "reward_earned_at"]
    assert sync_entry == {name: caregiver_entry[name] for name in names}


def test_linked_phone_gets_its_settings_without_a_learner_id(device_client, learner):
    sync = parse_success(device_client.get("/sync"))

    assert (sync["learner"]["nickname"], sync["pin_hash"]) == ("Bean", learner.pin_hash)


def test_caregiver_must_send_a_learner_id(owner_client):
    assert list(owner_client.get("/sync").json()["fields"]) == ["learner_id"]


def test_sync_contains_no_situation_text_or_email(device_client, owner, routine, entry):
    body = device_client.get("/sync").text

    assert entry["id"] in body
    assert routine.situation_text not in body
    assert owner.email not in body


def test_unchanged_sync_is_empty(api, entry):
    cursor = get_cursor(api)

    sync = api.get_json("/sync", since=cursor)

    assert (sync["cursor"], sync["is_full"], sync["entries"], sync["removed_entry_ids"]) == (cursor, False, [], [])


@pytest.mark.parametrize(
    ("change_schedule", "expected_days"),
    [
        pytest.param(lambda api, routine, entry: api.check_cards(entry, [0]), [11], id="check"),
        pytest.param(lambda api, routine, entry: api.skip_card(entry, 0), [11], id="skip"),
        pytest.param(lambda api, routine, entry: api.start_entry(entry), [11], id="start"),
        pytest.param(lambda api, routine, entry: api.refresh_entry(entry), [11], id="refresh"),
        pytest.param(lambda api, routine, entry: api.add_card(routine), [12], id="edit"),
        pytest.param(
            lambda api, routine, entry: api.update_entry(entry, start_time="09:00", apply_to_repeats=True),
            [11, 12],
            id="time",
        ),
        pytest.param(lambda api, routine, entry: api.schedule_routine(routine, repeat_days=[7]), [11, 17], id="rule"),
    ],
)
def test_incremental_sync_returns_only_the_changed_entries(api, routine, change_schedule, expected_days):
    entry = api.schedule_routine(routine, repeat_days=[2])
    api.edit_routine(routine, title="Edited")
    cursor = get_cursor(api)

    change_schedule(api, routine, entry)

    entries = api.get_json("/sync", since=cursor)["entries"]
    assert get_values(entries, "date") == [f"2027-01-{day}" for day in expected_days]


@pytest.mark.parametrize(
    "remove_entry",
    [
        pytest.param(lambda api, routine, entry: api.cancel_entry(entry), id="cancel"),
        pytest.param(lambda api, routine, entry: api.stop_repeating(entry), id="stop"),
        pytest.param(lambda api, routine, entry: api.archive_routine(routine), id="archive"),
    ],
)
def test_incremental_sync_reports_a_removed_entry(api, routine, remove_entry):
    entry = api.schedule_routine(routine, date="2027-01-12", repeat_days=[2])
    cursor = get_cursor(api)

    remove_entry(api, routine, entry)

    sync = api.get_json("/sync", since=cursor)
    assert (sync["entries"], sync["removed_entry_ids"]) == ([], [entry["id"]])


def test_cursor_from_another_date_gets_the_whole_window(api, entry, clock):
    cursor = get_cursor(api)
    clock.shift(timedelta(days=1))

    sync = api.get_json("/sync", since=cursor)

    assert (sync["is_full"], len(sync["entries"])) == (True, 1)


@pytest.mark.parametrize("cursor", ["", "corrupt", "2027-01-11_", "2027-01-11_-1", "2027-01-11_999999"])
def test_unusable_cursor_gets_the_whole_window(api, entry, cursor):
    sync = api.get_json("/sync", since=cursor)

    assert (sync["is_full"], len(sync["entries"])) == (True, 1)
