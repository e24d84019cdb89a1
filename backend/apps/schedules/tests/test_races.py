from datetime import timedelta
from uuid import uuid4

import pytest

from apps.schedules.models import RepeatRule, RewardEvent
from test.clients import create_caregiver_client
from test.concurrency import run_concurrently
from test.schedule_api import ScheduleApi, get_values

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(
    ("first_indexes", "second_indexes"), [([3, 4], [3, 4]), ([3], [4])], ids=["same-cards", "one-card-each"]
)
def test_two_phones_finishing_one_routine_write_one_reward_event(api, device_api, entry, first_indexes, second_indexes):
    api.check_cards(entry, range(3))

    run_concurrently(
        lambda: api.check_cards(entry, first_indexes), lambda: device_api.check_cards(entry, second_indexes)
    )

    assert api.get_progress(entry) == (5, 5)
    assert RewardEvent.objects.count() == 1
    assert len(api.get_json("/notifications")) == 1


def test_two_first_reads_of_a_date_get_the_same_entry(api, device_api, routine, clock):
    api.schedule_routine(routine, repeat_days=[1])
    clock.shift(timedelta(days=14))

    first_sync, second_sync = run_concurrently(lambda: api.get_json("/sync"), lambda: device_api.get_json("/sync"))

    assert get_values(first_sync["entries"], "date") == ["2027-01-25"]
    assert first_sync == second_sync


def test_double_submit_creates_one_entry_and_rule(api, owner, learner, routine):
    second_api = ScheduleApi(create_caregiver_client(owner), learner)
    fields = {"id": uuid4(), "repeat_days": [1]}

    run_concurrently(
        lambda: api.schedule_routine(routine, **fields), lambda: second_api.schedule_routine(routine, **fields)
    )

    assert (len(api.list_entries()), RepeatRule.objects.count()) == (1, 1)
