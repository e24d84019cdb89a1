from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from test.routine_factories import RoutineFactory


@pytest.fixture(params=[1, 5], ids="{}-routines".format)
def daily_routines(request, api, learner, clock):
    for routine in RoutineFactory.create_batch(request.param, learner=learner):
        api.schedule_routine(routine, repeat_days=[1, 2, 3, 4, 5, 6, 7])
    clock.shift(timedelta(days=30))
    for entry in api.list_entries():
        api.check_cards(entry, range(3))


def count_queries(api, path, **query):
    """The count includes the authentication query."""
    with CaptureQueriesContext(connection) as queries:
        api.get_json(path, **query)
    return len(queries)


def test_read_query_counts_are_constant(api, daily_routines):
    expected_counts = {
        "/sync": 4,
        "/progress": 3,
        "/schedule": 4,
        "/schedule/history": 3,
        "/routines": 4,
        "/repeat-rules": 3,
    }

    assert {path: count_queries(api, path, date="2027-02-10") for path in expected_counts} == expected_counts


@pytest.mark.parametrize(("api_name", "expected_count"), [("api", 2), ("device_api", 1)])
def test_unchanged_sync_reads_no_entries(request, entry, api_name, expected_count):
    caller_api = request.getfixturevalue(api_name)
    cursor = caller_api.get_json("/sync")["cursor"]

    assert count_queries(caller_api, "/sync", since=cursor) == expected_count


@pytest.mark.parametrize("learner_count", [1, 30])
@pytest.mark.parametrize(
    ("elapsed_days", "expected_count"), [(0, 3), (10, 16)], ids=["same-date", "first-read-of-date"]
)
def test_learner_list_query_count_is_constant(
    api, owner, clock, django_assert_num_queries, learner_count, elapsed_days, expected_count
):
    for routine in RoutineFactory.create_batch(learner_count, learner__owner=owner, card_count=1):
        api.schedule_routine(routine, repeat_days=[1, 2, 3, 4, 5])
    api.get_json("/learners")
    clock.shift(timedelta(days=elapsed_days))

    with django_assert_num_queries(expected_count):
        api.get_json("/learners")


@pytest.mark.parametrize("item_count", [1, 100])
def test_upload_query_count_does_not_depend_on_the_batch_size(device_api, entry, django_assert_num_queries, item_count):
    with django_assert_num_queries(11):
        device_api.check_cards(entry, [0] * item_count)
