from datetime import timedelta

import pytest

from apps.accounts.authentication import authenticate_caregiver_token
from apps.accounts.services.accounts import change_password
from apps.accounts.tests.helpers import EMAIL, post_sign_in, sign_in_by_magic_link
from apps.core.errors import NotAuthenticatedError
from test.clients import TokenClient, create_caregiver_client
from test.factories import PASSWORD

NEW_PASSWORD = "another-long-password"


def post_password(client, **overrides):
    return client.post("/account/password", {"new_password": NEW_PASSWORD, **overrides})


def test_update_account_changes_only_the_display_name(owner, owner_client):
    owner_client.patch("/account", {"display_name": " Ms. Lee ", "email": "other@example.com"})

    account = owner_client.get("/account").json()
    assert (account["display_name"], account["email"]) == ("Ms. Lee", owner.email)


def test_change_password_replaces_the_password(owner, owner_client):
    post_password(owner_client, current_password=PASSWORD)

    assert post_sign_in(owner.email, PASSWORD).status_code == 401
    assert post_sign_in(owner.email, NEW_PASSWORD).status_code == 200


def test_retried_password_change_succeeds(owner_client):
    assert [post_password(owner_client, current_password=PASSWORD).status_code for _ in range(2)] == [200, 200]


def test_change_password_revokes_only_other_sign_ins(owner, owner_client):
    other_client = create_caregiver_client(owner)

    post_password(owner_client, current_password=PASSWORD)

    assert other_client.get("/account").status_code == 401
    assert owner_client.get("/account").status_code == 200


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        ({}, "current_password"),
        ({"current_password": "wrong"}, "current_password"),
        ({"current_password": PASSWORD, "new_password": "short"}, "new_password"),
    ],
)
def test_change_password_names_the_invalid_field(owner_client, body, field_name):
    response = post_password(owner_client, **body)

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_guesses_of_the_current_password_are_limited(owner_client):
    statuses = [post_password(owner_client, current_password="wrong").status_code for _ in range(11)]

    assert statuses == [400] * 10 + [429]


def test_sign_in_revoked_during_the_request_cannot_set_a_password(owner, owner_client):
    auth_token = authenticate_caregiver_token(owner_client.token)
    owner_client.post("/auth/logout")

    with pytest.raises(NotAuthenticatedError):
        change_password(auth_token=auth_token, current_password=PASSWORD, new_password=NEW_PASSWORD)

    assert post_sign_in(owner.email, NEW_PASSWORD).status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
def test_magic_link_sign_in_needs_no_current_password_for_15_minutes(owner, advance_clock, minutes, expected_status):
    client = TokenClient(sign_in_by_magic_link(owner.email)["token"])

    advance_clock(timedelta(minutes=minutes))

    assert post_password(client).status_code == expected_status


def test_magic_link_sign_in_resets_the_password_only_once(owner):
    client = TokenClient(sign_in_by_magic_link(owner.email)["token"])

    post_password(client)

    assert post_password(client, new_password="a-third-long-password").status_code == 400


def test_retried_password_reset_succeeds(owner):
    client = TokenClient(sign_in_by_magic_link(owner.email)["token"])

    assert [post_password(client).status_code for _ in range(2)] == [200, 200]


def test_account_without_a_password_can_set_one_at_any_time(db, advance_clock):
    client = TokenClient(sign_in_by_magic_link(EMAIL)["token"])

    advance_clock(timedelta(days=1))

    assert post_password(client).json()["has_password"] is True
