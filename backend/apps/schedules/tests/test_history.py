from datetime import timedelta

from test.routine_factories import RoutineFactory


def get_history(api):
    results = api.get_json("/schedule/history")["results"]
    return [(result["snapshot"]["title"], result["last_date"], result["use_count"]) for result in results]


def test_identical_repeats_are_grouped_under_the_last_entry_through_today(api, routine, clock):
    api.schedule_routine(routine, start_time="07:00", repeat_days=[1, 2, 3, 4, 5])

    clock.shift(timedelta(days=9))

    page = api.get_json("/schedule/history")
    (last_entry,) = api.list_entries()
    assert page == {
        "results": [
            {
                "entry_id": last_entry["id"],
                "routine_id": str(routine.id),
                "snapshot": last_entry["snapshot"],
                "last_date": "2027-01-20",
                "start_time": "07:00",
                "use_count": 8,
            }
        ],
        "next_cursor": None,
    }


def test_each_version_is_listed_newest_first(api, routine, clock):
    api.schedule_routine(routine, repeat_days=[2, 3])
    api.edit_routine(routine, title="Edited")

    clock.shift(timedelta(days=2))

    assert get_history(api) == [("Edited", "2027-01-13", 2), ("Good morning", "2027-01-11", 1)]


def test_reused_copy_joins_its_group(api, routine):
    api.reuse_entry(api.schedule_routine(routine))

    assert get_history(api) == [("Good morning", "2027-01-11", 2)]


def test_future_entry_is_absent(api, routine):
    api.schedule_routine(routine, date="2027-01-12")

    assert get_history(api) == []


def test_cancelling_today_restores_the_previous_use(api, routine, clock):
    api.schedule_routine(routine, repeat_days=[2])
    clock.shift(timedelta(days=1))

    api.cancel_entry(*api.list_entries())

    assert get_history(api) == [("Good morning", "2027-01-11", 1)]


def test_refresh_moves_today_to_the_new_version(api, routine, clock):
    api.schedule_routine(routine, repeat_days=[2])
    clock.shift(timedelta(days=1))
    api.edit_routine(routine, title="Edited")

    api.refresh_entry(*api.list_entries())

    assert get_history(api) == [("Edited", "2027-01-12", 1), ("Good morning", "2027-01-11", 1)]


def test_pages_of_20_cover_every_routine_once(api, learner, clock):
    for index in range(25):
        clock.shift(timedelta(hours=6))
        api.schedule_routine(RoutineFactory(learner=learner, title=str(index), card_count=1))

    first_page = api.get_json("/schedule/history")
    second_page = api.get_json("/schedule/history", cursor=first_page["next_cursor"])

    assert [int(result["snapshot"]["title"]) for result in first_page["results"]] == list(range(24, 4, -1))
    assert [int(result["snapshot"]["title"]) for result in second_page["results"]] == [4, 3, 2, 1, 0]
    assert second_page["next_cursor"] is None


def test_malformed_cursor_is_a_field_error(owner_client, learner):
    response = owner_client.get("/schedule/history", {"learner_id": learner.id, "cursor": "page-2"})

    assert list(response.json()["fields"]) == ["cursor"]
