from uuid import uuid4

import pytest

from apps.learners.models import Learner
from test.clients import get_error
from test.factories import PIN_HASH, LearnerFactory


def post_learner(client, **overrides):
    body = {"id": uuid4(), "nickname": "Bean", "avatar": "star", "time_zone": "Europe/London", **overrides}
    return client.post("/learners", body)


def test_new_learner_has_default_settings(owner_client):
    learner_id = uuid4()

    assert post_learner(owner_client, id=learner_id, nickname=" 콩이 🦊 ").json() == {
        "id": str(learner_id),
        "nickname": "콩이 🦊",
        "avatar": "star",
        "time_zone": "Europe/London",
        "has_pin": False,
        "tts_enabled": True,
        "tts_rate": 1.0,
        "sound_enabled": True,
        "haptics_enabled": True,
        "role": "owner",
        "device": None,
    }


def test_repeated_id_returns_the_existing_learner(owner_client, learner):
    assert post_learner(owner_client, id=learner.id, nickname="Other").json()["nickname"] == "Bean"
    assert Learner.objects.count() == 1


def test_id_of_another_accounts_learner_gives_no_access(non_member_client, learner):
    assert get_error(post_learner(non_member_client, id=learner.id)) == (403, "access_revoked")


@pytest.mark.parametrize("time_zone", ["UTC", "GMT", "Asia/Calcutta", "Asia/Kolkata", "US/Pacific"])
def test_time_zone_aliases_that_phones_report_are_accepted(owner_client, time_zone):
    assert post_learner(owner_client, time_zone=time_zone).json()["time_zone"] == time_zone


def test_account_holds_at_most_100_learners(owner, owner_client):
    LearnerFactory.create_batch(99, owner=owner)
    post_learner(owner_client)

    response = post_learner(owner_client)

    assert get_error(response) == (400, "limit_exceeded")
    assert response.json()["message"] == "An account can have at most 100 learners."
    assert Learner.objects.count() == 100


def test_update_changes_only_the_given_settings(co_caregiver_client, learner):
    co_caregiver_client.patch(f"/learners/{learner.id}", {"tts_rate": 0.5, "sound_enabled": False})

    learner.refresh_from_db()
    assert (learner.tts_rate, learner.sound_enabled) == (0.5, False)
    assert (learner.tts_enabled, learner.pin_hash) == (True, PIN_HASH)


def test_pin_hash_is_stored_but_not_returned(owner, owner_client):
    learner = LearnerFactory(owner=owner, pin_hash=None)

    response = owner_client.patch(f"/learners/{learner.id}", {"pin_hash": PIN_HASH})

    assert response.json()["has_pin"] is True
    assert PIN_HASH not in response.text


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("nickname", " "),
        ("nickname", "x" * 21),
        ("avatar", "not-a-symbol"),
        ("time_zone", "Europe"),
        ("time_zone", "../UTC"),
        ("tts_rate", 0.4),
        ("tts_rate", 1.6),
        ("tts_rate", "NaN"),
        ("pin_hash", "1234"),
        ("pin_hash", None),
    ],
)
def test_update_names_the_invalid_field(owner_client, learner, field_name, value):
    response = owner_client.patch(f"/learners/{learner.id}", {field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


@pytest.mark.parametrize(
    ("time_zone", "expected_date"), [("Pacific/Auckland", "2027-01-10"), ("America/Los_Angeles", "2027-01-09")]
)
def test_today_follows_the_learners_time_zone(time_machine, time_zone, expected_date):
    time_machine.move_to("2027-01-09T12:00:00+00:00")

    assert Learner(time_zone=time_zone).get_today().isoformat() == expected_date


def test_deleted_learner_gives_access_revoked(owner_client, co_caregiver_client, device_client, learner):
    owner_client.delete(f"/learners/{learner.id}")

    assert get_error(co_caregiver_client.get(f"/learners/{learner.id}")) == (403, "access_revoked")
    assert get_error(device_client.get("/sync")) == (403, "access_revoked")
