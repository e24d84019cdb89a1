from apps.schedules.models import RewardEvent
from test.routine_factories import RoutineFactory
from test.schedule_api import build_completion


def get_notifications(client):
    return [(item["title"], item["body"]) for item in client.get("/notifications").json()]


def test_reward_requires_every_card(api, entry):
    api.check_cards(entry, range(4))

    assert api.get_entry(entry)["reward_earned_at"] is None


def test_reward_is_dated_by_the_last_check_instead_of_the_upload(api, entry):
    items = [build_completion(entry, index, checked_at=f"2027-01-11T07:0{index}:00Z") for index in range(5)]

    api.upload_completions(*reversed(items))

    assert api.get_entry(entry)["reward_earned_at"] == "2027-01-11T07:04:00Z"


def test_final_check_undone_in_the_same_batch_earns_no_reward(api, entry):
    api.check_cards(entry, range(4))
    final_check = build_completion(entry, 4)

    api.upload_completions(final_check, {**final_check, "undone": True})

    assert RewardEvent.objects.count() == 0


def test_uncheck_and_recheck_after_the_reward_leave_one_reward_event(api, entry):
    checks = api.check_cards(entry, range(5))

    api.upload_completions({**checks[4], "undone": True})
    api.check_cards(entry, [4])

    assert RewardEvent.objects.count() == 1
    assert len(get_notifications(api.client)) == 1


def test_reward_notifies_each_member(device_api, owner_client, co_caregiver_client, entry):
    device_api.check_cards(entry, range(5))

    expected = [("Bean finished Good morning", "Reward earned: Play ball")]
    assert (get_notifications(owner_client), get_notifications(co_caregiver_client)) == (expected, expected)


def test_notification_for_a_routine_without_a_reward_names_none(api, learner):
    entry = api.schedule_routine(RoutineFactory(learner=learner, reward_text=""))

    api.check_cards(entry, range(5))

    assert get_notifications(api.client) == [("Bean finished Good morning", "Every card is done.")]
