"""Seeded random sequences of requests, checked against a recomputation from scratch."""

from collections import Counter
from datetime import timedelta
from random import Random
from types import SimpleNamespace
from uuid import uuid4

import pytest
import time_machine

from test.clients import create_caregiver_client
from test.database import roll_back_on_exit
from test.routine_factories import RoutineFactory
from test.schedule_api import ScheduleApi, build_card, get_values

OPERATION_COUNT = 60

pytestmark = pytest.mark.django_db


def run_random_operation(api, clock, random, routine):
    """Send one request that a caregiver could send. The server may refuse it."""
    date = api.learner.get_today() + timedelta(days=random.choice([0, 0, 0, 1, 9]))
    repeat_days = random.sample(range(1, 8), random.choice([0, 4]))
    operations = [
        lambda: clock.shift(timedelta(days=random.choice([1, 2]))),
        lambda: api.post_entry(routine_id=routine.id, date=date, repeat_days=repeat_days),
        lambda: api.put_routine(
            routine, cards=[*api.get_routine(routine)["cards"][random.randrange(3) :], build_card()]
        ),
        lambda: api.post_json(f"/routines/{routine.id}/steps/suggest", card_id=uuid4(), card_texts=[]),
        lambda: api.approve_routine(routine),
    ]
    if entries := api.list_entries(date):
        entry = random.choice(entries)
        path = f"/schedule/{entry['id']}"
        operations += [
            lambda: api.cancel_entry(entry),
            lambda: api.client.delete(f"/repeat-rules/{entry['repeat_rule_id']}"),
            lambda: api.update_entry(entry, start_time=f"{random.randrange(24):02}:00", apply_to_repeats=True),
            lambda: api.post_entry(source_entry_id=entry["id"], date=date, repeat_days=repeat_days),
            lambda: api.post_json(f"{path}/refresh"),
        ]
        if snapshot := entry["snapshot"]:
            operations += [
                lambda: api.post_json(f"{path}/skip", card_id=random.choice(snapshot["cards"])["id"]),
                lambda: api.check_cards(entry, [random.randrange(len(snapshot["cards"]))]),
            ]
    random.choice(operations)()
    # Distinct creation times keep the entry order, and so the run, reproducible.
    clock.shift(1)


def index_entries(sync):
    return {entry["id"]: entry for entry in sync["entries"]}


def apply_sync(cached_entries, sync):
    entries = index_entries(sync) if sync["is_full"] else cached_entries | index_entries(sync)
    return {entry_id: entry for entry_id, entry in entries.items() if entry_id not in sync["removed_entry_ids"]}


def count_progress(entry):
    card_ids = set(get_values(entry.content["cards"], "id"))
    checked_ids = {str(completion.card_id) for completion in entry.completions.filter(undone=False)}
    return len(card_ids & checked_ids), len(card_ids)


@pytest.fixture(scope="module", params=[1, 2, 3], ids="seed-{}".format)
def simulation(request, django_db_setup, django_db_blocker):
    """Run the operations once for all tests, with an incremental and a full sync after each."""
    with time_machine.travel("2027-01-11T08:00:00+00:00", tick=False) as clock, roll_back_on_exit(django_db_blocker):
        random = Random(request.param)
        routine = RoutineFactory()
        learner = routine.learner
        api = ScheduleApi(create_caregiver_client(learner.owner), learner)
        sync_pairs, cursor = [], ""
        for _ in range(OPERATION_COUNT):
            run_random_operation(api, clock, random, routine)
            incremental_sync = api.get_json("/sync", since=cursor)
            sync_pairs.append((incremental_sync, api.get_json("/sync")))
            cursor = incremental_sync["cursor"]
        entries = list(learner.entries.filter(date__lte=learner.get_today(), snapshot__isnull=False))
        yield SimpleNamespace(learner=learner, entries_through_today=entries, sync_pairs=sync_pairs)


def test_incremental_syncs_always_add_up_to_a_full_sync(simulation):
    cached_entries = {}
    for incremental_sync, full_sync in simulation.sync_pairs:
        cached_entries = apply_sync(cached_entries, incremental_sync)

        assert cached_entries == index_entries(full_sync)


def test_stored_progress_matches_a_recount(simulation):
    entries = simulation.entries_through_today

    assert [(entry.done_count, entry.total_count) for entry in entries] == [count_progress(entry) for entry in entries]


def test_stored_history_matches_a_recount(simulation):
    expected_counts = Counter(entry.snapshot_id for entry in simulation.entries_through_today)

    assert dict(simulation.learner.past_routines.values_list("snapshot_id", "use_count")) == expected_counts
