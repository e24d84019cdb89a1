import json
from datetime import timedelta
from itertools import permutations
from uuid import uuid4

import pytest

from apps.schedules.models import Completion
from test.clients import get_error
from test.routine_factories import RoutineFactory
from test.schedule_api import ScheduleApi, build_completion, get_values


def test_check_from_the_linked_phone_reaches_the_caregiver(api, device_api, entry):
    item = build_completion(entry, checked_at="2027-01-11T08:08:00+01:00")

    response = device_api.post_json("/completions", completions=[item])

    assert response.json() == {"results": [{"id": item["id"], "status": "accepted"}]}
    assert api.get_entry(entry)["completions"] == [
        {"id": item["id"], "card_id": item["card_id"], "checked_at": "2027-01-11T07:08:00Z", "undone": False}
    ]


def test_repeated_batch_is_accepted_and_changes_nothing(api, entry):
    items = api.check_cards(entry, [0, 1])
    sync_before = api.get_json("/sync")

    assert api.upload_completions(*items) == ["accepted", "accepted"]
    assert api.get_json("/sync") == sync_before


@pytest.mark.parametrize("batch_size", [1, 3])
@pytest.mark.parametrize("order", list(permutations(["check", "undo", "other"])), ids="-".join)
def test_upload_order_does_not_affect_the_result(api, entry, order, batch_size):
    check = build_completion(entry, 0)
    items = {"check": check, "undo": {**check, "undone": True}, "other": build_completion(entry, 1)}

    for offset in range(0, 3, batch_size):
        api.upload_completions(*(items[name] for name in order[offset : offset + batch_size]))

    assert api.get_progress(entry) == (1, 5)
    assert Completion.objects.get(id=check["id"]).undone is True


def test_two_checks_of_one_card_count_once(api, entry):
    api.check_cards(entry, [0, 0])

    assert api.get_progress(entry) == (1, 5)


def test_card_stays_done_while_one_of_its_checks_is_not_undone(api, entry):
    first_check, _ = api.check_cards(entry, [0, 0])

    api.upload_completions({**first_check, "undone": True})

    assert api.get_progress(entry) == (1, 5)


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "not-a-uuid"},
        {"scheduled_id": str(uuid4())},
        {"card_id": str(uuid4())},
        {"card_id": None},
        {"checked_at": "yesterday"},
        {"checked_at": "0001-01-01T00:00:00+14:00"},
        {"undone": "maybe"},
    ],
)
def test_invalid_item_is_rejected_without_blocking_the_rest(api, entry, overrides):
    invalid_item, valid_item = build_completion(entry, 0, **overrides), build_completion(entry, 1)

    response = api.post_json("/completions", completions=[invalid_item, valid_item])

    assert response.json()["results"] == [
        {"id": invalid_item["id"], "status": "rejected"},
        {"id": valid_item["id"], "status": "accepted"},
    ]
    assert api.get_progress(entry) == (1, 5)


@pytest.mark.parametrize("item", [None, 7, "text", [], {}, {"id": {}}, {"id": "\ud800"}], ids=ascii)
def test_item_without_a_usable_id_is_rejected_alone(owner_client, entry, item):
    valid_item = build_completion(entry)
    body = json.dumps({"completions": [item, valid_item]})

    response = owner_client.post("/completions", body, content_type="application/json")

    assert response.json()["results"] == [
        {"id": "", "status": "rejected"},
        {"id": valid_item["id"], "status": "accepted"},
    ]


def test_completion_cannot_be_undone_through_another_entry(api, routine, entry):
    (check,) = api.check_cards(entry, [0])
    other_entry = api.schedule_routine(routine)

    assert api.upload_completions({**check, "scheduled_id": other_entry["id"], "undone": True}) == ["rejected"]
    assert Completion.objects.get().undone is False


def test_check_of_a_cancelled_entry_is_rejected(api, entry):
    api.cancel_entry(entry)

    assert api.upload_completions(build_completion(entry)) == ["rejected"]


def test_check_from_a_non_member_is_rejected(non_member_client, learner, entry):
    assert ScheduleApi(non_member_client, learner).upload_completions(build_completion(entry)) == ["rejected"]


def test_caregivers_batch_can_span_learners(api, owner, entry):
    other_entry = api.schedule_routine(RoutineFactory(learner__owner=owner))

    assert api.upload_completions(build_completion(other_entry), build_completion(entry)) == ["accepted", "accepted"]


def test_linked_phone_cannot_check_another_learners_card(api, device_api, owner, entry):
    other_entry = api.schedule_routine(RoutineFactory(learner__owner=owner))

    statuses = device_api.upload_completions(build_completion(other_entry), build_completion(entry))

    assert statuses == ["rejected", "accepted"]


def test_batch_of_500_is_accepted(api, entry):
    assert api.upload_completions(*(build_completion(entry) for _ in range(500))) == ["accepted"] * 500


def test_batch_of_501_names_the_limit(api):
    response = api.post_json("/completions", completions=[{}] * 501)

    assert get_error(response) == (400, "limit_exceeded")
    assert response.json()["message"] == "Send up to 500 checks at a time."


@pytest.mark.parametrize(
    "checked_at", ["1970-01-01T00:00:00Z", "2027-01-10T23:59:00Z", "2027-01-11T09:00:00Z", "9999-12-31T00:00:00Z"]
)
def test_impossible_check_time_is_replaced_by_the_upload_time(api, device_api, entry, checked_at):
    device_api.upload_completions(build_completion(entry, checked_at=checked_at))

    assert get_values(api.get_entry(entry)["completions"], "checked_at") == ["2027-01-11T08:00:00Z"]


def test_check_uploaded_weeks_later_belongs_to_its_entry(api, device_api, entry, clock):
    item = build_completion(entry)
    clock.shift(timedelta(days=20))

    device_api.upload_completions(item)

    assert api.get_progress(entry) == (1, 5)
