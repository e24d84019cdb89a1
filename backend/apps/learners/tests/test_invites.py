import re
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from apps.learners.tests.helpers import create_invite_code, post_claim, post_join
from test.clients import create_caregiver_client, get_error
from test.concurrency import run_concurrently
from test.factories import CaregiverFactory, LearnerFactory


@pytest.fixture
def code(owner_client, learner):
    return create_invite_code(owner_client, learner)


def test_invite_code_has_six_characters_without_look_alikes(code):
    assert re.fullmatch(r"[A-Z0-9]{6}", code)
    assert not set(code) & set("0O1IL2Z5S8B")


def test_typed_code_adds_a_co_caregiver(non_member_client, learner, code):
    joined_learner = post_join(non_member_client, f" {code[:3]}-{code[3:]} ".lower()).json()

    assert (joined_learner["id"], joined_learner["role"]) == (str(learner.id), "co")


def test_code_digest_depends_on_the_secret_key(non_member_client, code, settings):
    settings.SECRET_KEY = "another-key"

    assert post_join(non_member_client, code).status_code == 410


def test_used_and_unknown_codes_get_the_same_410(non_member_client, code):
    post_join(create_caregiver_client(CaregiverFactory()), code)

    response = post_join(non_member_client, code)

    assert (response.status_code, response.json()["message"]) == (410, "Code expired")
    assert post_join(non_member_client, "000000").json() == response.json()


@pytest.mark.parametrize(("hours", "expected_status"), [(47, 200), (48, 410)])
def test_invite_is_valid_for_48_hours(non_member_client, code, advance_clock, hours, expected_status):
    advance_clock(timedelta(hours=hours))

    assert post_join(non_member_client, code).status_code == expected_status


def test_existing_member_does_not_use_the_code_up(owner_client, non_member_client, code):
    assert post_join(owner_client, code).json()["role"] == "owner"
    assert post_join(non_member_client, code).json()["role"] == "co"


def test_retried_join_returns_the_same_learner(non_member_client, code):
    joined_learner = post_join(non_member_client, code).json()

    assert post_join(non_member_client, code).json() == joined_learner


def test_removed_member_cannot_rejoin_with_their_used_code(owner_client, learner, code):
    user = CaregiverFactory()
    client = create_caregiver_client(user)
    post_join(client, code)
    owner_client.delete(f"/learners/{learner.id}/members/{user.id}")

    assert get_error(post_join(client, code)) == (410, "code_expired")


def test_new_invite_keeps_earlier_ones_open(owner_client, non_member_client, learner, code):
    create_invite_code(owner_client, learner)

    assert post_join(non_member_client, code).status_code == 200


def test_colliding_code_is_generated_again(owner_client, learner, code):
    with patch("apps.learners.services.access_codes.generate_code", side_effect=[code, "ACD347"]):
        assert create_invite_code(owner_client, learner) == "ACD347"


def test_invite_code_cannot_link_a_phone(code):
    assert post_claim(code).status_code == 410


def test_ten_wrong_codes_block_even_the_right_one(non_member_client, code):
    assert [post_join(non_member_client, "000000").status_code for _ in range(10)] == [410] * 10
    assert get_error(post_join(non_member_client, code)) == (429, "rate_limited")


def test_joining_respects_the_learner_limit(code):
    user = CaregiverFactory()
    LearnerFactory.create_batch(100, owner=user)

    assert get_error(post_join(create_caregiver_client(user), code)) == (400, "limit_exceeded")


@pytest.mark.django_db(transaction=True)
def test_concurrent_joins_have_one_winner(learner, code):
    clients = [create_caregiver_client(user) for user in CaregiverFactory.create_batch(4)]

    responses = run_concurrently(*(partial(post_join, client, code) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]
    assert learner.memberships.count() == 2
