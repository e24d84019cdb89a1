"""The checks that an unlinked phone can still upload."""

from datetime import timedelta

import pytest
from django.utils import timezone

from test.clients import get_error
from test.schedule_api import build_completion


def unlink_phone(api):
    api.delete_resource(f"/learners/{api.learner.id}/device")


def build_skewed_completion(entry, card_index, clock_skew):
    return build_completion(entry, card_index, checked_at=timezone.now() + clock_skew)


@pytest.mark.parametrize("clock_skew", [timedelta(), timedelta(hours=3)], ids=["exact-clock", "fast-clock"])
def test_only_checks_made_before_unlinking_are_accepted(api, device_api, entry, clock, clock_skew):
    device_api.upload_completions(build_skewed_completion(entry, 0, clock_skew))
    earlier_item = build_skewed_completion(entry, 1, clock_skew)
    unlink_phone(api)
    clock.shift(timedelta(minutes=1))
    later_item = build_skewed_completion(entry, 2, clock_skew)
    clock.shift(timedelta(days=1))

    assert device_api.upload_completions(earlier_item, later_item) == ["accepted", "rejected"]


def test_unmeasured_clock_skew_under_a_minute_is_tolerated(api, device_api, entry, clock):
    item = build_skewed_completion(entry, 0, timedelta(seconds=59))
    unlink_phone(api)
    clock.shift(timedelta(days=1))

    assert device_api.upload_completions(item) == ["accepted"]


def test_final_check_in_a_second_request_earns_the_reward(api, device_api, entry, clock):
    *first_items, final_item = (build_completion(entry, card_index) for card_index in range(5))
    unlink_phone(api)

    device_api.upload_completions(*first_items)
    clock.shift(timedelta(seconds=5))
    device_api.upload_completions(final_item)

    assert api.get_entry(entry)["reward_earned_at"] == "2027-01-11T08:00:00Z"


def test_retried_request_is_accepted_again(api, device_api, entry):
    item = build_completion(entry)
    unlink_phone(api)
    device_api.upload_completions(item)

    assert device_api.upload_completions(item) == ["accepted"]


def test_token_expires_five_minutes_after_the_first_request(api, device_api, clock):
    unlink_phone(api)
    device_api.upload_completions()
    clock.shift(timedelta(minutes=4))
    device_api.upload_completions()
    clock.shift(timedelta(minutes=1))

    assert get_error(device_api.post_json("/completions", completions=[])) == (403, "access_revoked")
