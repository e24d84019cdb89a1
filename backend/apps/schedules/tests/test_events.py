from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import patch

import pytest


@contextmanager
def capture_event_types():
    event_types = []
    with patch("apps.learners.changes.broadcast_frame", lambda *, group, frame: event_types.append(frame["type"])):
        yield event_types


def test_approval_publishes_routine_approved(api, draft):
    with capture_event_types() as event_types:
        api.approve_routine(draft)

    assert event_types == ["routine:approved"]


def test_edit_publishes_learner_changed(api, routine):
    with capture_event_types() as event_types:
        api.add_card(routine)

    assert event_types == ["learner:changed"]


def test_scheduling_publishes_schedule_changed(api, routine):
    with capture_event_types() as event_types:
        api.schedule_routine(routine, repeat_days=[1, 2])

    assert event_types == ["schedule:changed"]


@pytest.mark.parametrize(
    ("check_count", "expected_types"), [(4, ["completion:added"]), (5, ["completion:added", "reward:earned"])]
)
def test_batch_publishes_one_event_and_its_reward(api, entry, check_count, expected_types):
    with capture_event_types() as event_types:
        api.check_cards(entry, range(check_count))

    assert event_types == expected_types


def test_reads_that_materialize_repeats_publish_nothing(api, routine, clock):
    api.schedule_routine(routine, repeat_days=[1, 2])
    clock.shift(timedelta(days=10))

    with capture_event_types() as event_types:
        api.list_entries("2027-03-01")

    assert event_types == []
