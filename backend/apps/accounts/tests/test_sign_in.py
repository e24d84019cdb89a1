import hashlib
from datetime import timedelta
from unittest.mock import patch

import pytest

from apps.accounts.models import AuthToken, Caregiver
from apps.accounts.services.sessions import WRONG_PASSWORDS_PER_CLIENT
from apps.accounts.tests.helpers import EMAIL, post_sign_in, post_sign_up, sign_in_by_magic_link
from test.clients import TokenClient, create_caregiver_client, get_error
from test.factories import PASSWORD
from test.rate_limits import exhaust_rate_limit

pytestmark = pytest.mark.django_db


@pytest.fixture
def rate_limited_email(owner):
    assert [post_sign_in(owner.email, "wrong").status_code for _ in range(10)] == [401] * 10
    return owner.email


def test_sign_in_returns_a_working_token(owner):
    token = post_sign_in(f" {owner.email.upper()} ").json()["token"]

    assert TokenClient(token).get("/account").json()["id"] == str(owner.id)


def test_token_is_stored_as_a_digest(owner):
    token = post_sign_in(owner.email).json()["token"]

    assert AuthToken.objects.get().digest == hashlib.sha256(token.encode()).hexdigest()


def test_authentication_takes_one_query(owner_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        owner_client.get("/account")


def test_wrong_password_and_unknown_email_get_the_same_401(owner):
    response = post_sign_in(owner.email, "wrong")

    assert get_error(response) == (401, "invalid_credentials")
    assert post_sign_in("unknown@example.com").json() == response.json()


def test_password_matches_in_either_unicode_form():
    post_sign_up(password="caf\u00e9 au lait 42")

    assert post_sign_in(EMAIL, "cafe\u0301 au lait 42").status_code == 200


@pytest.mark.parametrize("stale_token", ["revoked", "device_unlinked"])
def test_sign_in_ignores_a_stale_token(owner, stale_token):
    response = TokenClient(stale_token).post("/auth/login", {"email": owner.email, "password": PASSWORD})

    assert response.status_code == 200


def test_password_revoked_during_sign_in_yields_no_token(owner):
    Caregiver.objects.update(password="!revoked")

    with patch("apps.accounts.services.sessions.authenticate", return_value=owner):
        assert post_sign_in(owner.email).status_code == 401


def test_sign_out_revokes_only_its_own_token(owner, owner_client):
    other_client = create_caregiver_client(owner)

    owner_client.post("/auth/logout")

    assert get_error(owner_client.get("/account")) == (401, "not_authenticated")
    assert other_client.get("/account").status_code == 200


def test_ten_failures_block_even_the_right_password(rate_limited_email):
    response = post_sign_in(rate_limited_email)

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["message"] == "A wrong password was entered 10 times. Try again in 15 minutes."


def test_sign_up_cannot_bypass_the_failure_limit(rate_limited_email):
    assert post_sign_up(email=rate_limited_email).status_code == 429


def test_failure_limit_ends_after_15_minutes(rate_limited_email, advance_clock):
    advance_clock(timedelta(minutes=15))

    assert post_sign_in(rate_limited_email).status_code == 200


def test_magic_link_ends_the_failure_limit(rate_limited_email):
    sign_in_by_magic_link(rate_limited_email)

    assert post_sign_in(rate_limited_email).status_code == 200


def test_forged_forwarded_header_does_not_bypass_the_client_limit(owner):
    exhaust_rate_limit(WRONG_PASSWORDS_PER_CLIENT, "127.0.0.1")

    assert post_sign_in(owner.email, headers={"X-Forwarded-For": "192.0.2.1"}).status_code == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.1", 429), ("192.0.2.2, 192.0.2.1", 429), ("192.0.2.2", 200)]
)
def test_client_limit_uses_the_address_that_the_proxy_appended(owner, settings, forwarded_for, expected_status):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    exhaust_rate_limit(WRONG_PASSWORDS_PER_CLIENT, "192.0.2.1")

    assert post_sign_in(owner.email, headers={"X-Forwarded-For": forwarded_for}).status_code == expected_status
