from datetime import timedelta
from functools import partial

import pytest

from apps.learners.services.access_codes import WRONG_CODES_PER_CLIENT
from apps.learners.tests.helpers import create_link_code, post_claim
from test.clients import TokenClient, get_error
from test.concurrency import run_concurrently
from test.factories import LearnerFactory
from test.rate_limits import exhaust_rate_limit


@pytest.fixture
def code(owner_client, learner):
    return create_link_code(owner_client, learner)


def get_device(client, learner):
    return client.get(f"/learners/{learner.id}").json()["device"]


def test_pairing_code_has_eight_characters_and_a_countdown(owner_client, learner):
    issued_code = owner_client.post("/links", {"learner_id": learner.id}).json()

    assert (len(issued_code["code"]), issued_code["expires_in_seconds"]) == (8, 600)


def test_pairing_requires_a_pin(owner, owner_client):
    learner = LearnerFactory(owner=owner, pin_hash=None)

    assert get_error(owner_client.post("/links", {"learner_id": learner.id})) == (409, "invalid_state")


def test_typed_code_gives_a_token_for_the_learner(learner, code):
    token = post_claim(f"{code[:4]} {code[4:]}".lower()).json()["token"]

    assert TokenClient(token).get("/sync").json()["learner"]["id"] == str(learner.id)


def test_device_token_cannot_read_the_owners_other_learner(owner, device_client):
    response = device_client.get("/sync", {"learner_id": LearnerFactory(owner=owner).id})

    assert get_error(response) == (403, "access_revoked")


def test_device_authentication_takes_one_query(device_client, django_assert_num_queries):
    device_client.put("/device/status", {"has_voice": True})

    with django_assert_num_queries(1):
        device_client.put("/device/status", {"has_voice": True})


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 410)])
def test_pairing_code_is_valid_for_ten_minutes(code, advance_clock, minutes, expected_status):
    advance_clock(timedelta(minutes=minutes))

    assert post_claim(code).status_code == expected_status


def test_used_code_returns_410_to_another_phone(code):
    post_claim(code)

    assert get_error(post_claim(code, device_id="device-3")) == (410, "code_expired")


def test_retried_claim_returns_the_same_working_token(code):
    token = post_claim(code).json()["token"]

    assert post_claim(code).json()["token"] == token
    assert TokenClient(token).get("/sync").status_code == 200


def test_unlinked_phone_cannot_claim_its_code_again(owner_client, learner, code):
    post_claim(code)
    owner_client.delete(f"/learners/{learner.id}/device")

    assert get_error(post_claim(code)) == (410, "code_expired")


def test_new_code_keeps_a_phone_whose_own_code_has_expired(owner_client, learner, code, advance_clock):
    token = post_claim(code).json()["token"]
    advance_clock(timedelta(minutes=10))

    create_link_code(owner_client, learner)

    assert TokenClient(token).get("/sync").status_code == 200


def test_new_code_replaces_the_open_one(owner_client, learner, code):
    create_link_code(owner_client, learner)

    assert post_claim(code).status_code == 410


def test_claims_are_limited_per_client(code):
    exhaust_rate_limit(WRONG_CODES_PER_CLIENT, "127.0.0.1")

    assert get_error(post_claim(code)) == (429, "rate_limited")


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_have_one_winner(code):
    responses = run_concurrently(*(partial(post_claim, code, device_id=f"device-{index}") for index in range(4)))

    winner, *losers = sorted(responses, key=lambda response: response.status_code)
    assert [response.status_code for response in losers] == [410, 410, 410]
    assert TokenClient(winner.json()["token"]).get("/sync").status_code == 200


def test_old_phone_stays_linked_until_the_new_claim_succeeds(device_client, code):
    assert device_client.get("/sync").status_code == 200

    post_claim(code)

    assert get_error(device_client.get("/sync")) == (403, "access_revoked")


def test_unlinking_removes_the_device_from_the_learner(owner_client, learner, device_link):
    owner_client.delete(f"/learners/{learner.id}/device")

    assert get_device(owner_client, learner) is None


def test_caregivers_see_that_the_phone_has_no_voice(owner_client, learner, device_client):
    device_client.put("/device/status", {"has_voice": False})

    assert get_device(owner_client, learner)["has_voice"] is False


@pytest.mark.parametrize(("seconds", "expected_time"), [(59, "2027-01-09T12:00:00Z"), (60, "2027-01-09T12:01:00Z")])
def test_sync_time_is_recorded_once_a_minute(
    owner_client, learner, device_client, time_machine, seconds, expected_time
):
    time_machine.move_to("2027-01-09T12:00:00+00:00", tick=False)
    device_client.get("/sync")
    time_machine.shift(seconds)

    device_client.get("/sync")

    assert get_device(owner_client, learner)["last_synced_at"] == expected_time
