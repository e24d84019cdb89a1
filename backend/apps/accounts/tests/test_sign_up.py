from datetime import timedelta

import pytest

from apps.accounts.models import Caregiver
from apps.accounts.tests.helpers import EMAIL, get_emailed_code, post_redeem, post_sign_up
from test.clients import TokenClient, get_error
from test.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture
def unverified_client():
    return TokenClient(post_sign_up().json()["token"])


def test_new_account_is_usable_before_verification(unverified_client):
    account = unverified_client.get("/account").json()

    assert (account["email"], account["is_email_verified"], account["has_password"]) == (EMAIL, False, True)


def test_sign_up_ignores_case_and_surrounding_spaces_in_email():
    assert post_sign_up(email="  Sam@Example.COM ").json()["account"]["email"] == "sam@example.com"


@pytest.mark.django_db(transaction=True)
def test_concurrent_identical_sign_ups_share_one_account():
    responses = run_concurrently(post_sign_up, post_sign_up)

    assert [response.status_code for response in responses] == [201, 201]
    assert Caregiver.objects.count() == 1


def test_sign_up_with_taken_email_and_other_password_is_a_field_error():
    post_sign_up()

    response = post_sign_up(password="another-password")

    assert response.json()["fields"] == {"email": ["This email already has an account. Sign in instead."]}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "sam"),
        ("email", "sam@example.com\nBcc: other@example.com"),
        ("password", "x7!kq2p"),
        ("password", "password123"),
        ("password", "4815162342108"),
        ("password", EMAIL),
        ("display_name", "  "),
        ("display_name", "x" * 41),
    ],
)
def test_sign_up_names_the_invalid_field(field_name, value):
    response = post_sign_up(**{field_name: value})

    assert get_error(response) == (400, "validation_error")
    assert list(response.json()["fields"]) == [field_name]


def test_sign_up_succeeds_during_smtp_outage(smtp_outage):
    assert post_sign_up().status_code == 201


def test_emailed_code_verifies_the_address(unverified_client):
    response = unverified_client.post("/account/verify-email", {"code": get_emailed_code()})

    assert response.json()["is_email_verified"] is True


def test_wrong_verification_code_returns_410(unverified_client):
    assert get_error(unverified_client.post("/account/verify-email", {"code": "wrong"})) == (410, "code_expired")


def test_verification_code_expires_after_24_hours(unverified_client, advance_clock):
    advance_clock(timedelta(hours=24))

    assert unverified_client.post("/account/verify-email", {"code": get_emailed_code()}).status_code == 410


def test_resent_verification_code_is_accepted(unverified_client, mailoutbox):
    mailoutbox.clear()

    unverified_client.post("/account/verify-email/resend")

    assert unverified_client.post("/account/verify-email", {"code": get_emailed_code()}).status_code == 200


def test_verification_code_cannot_sign_in(unverified_client):
    assert post_redeem(email=EMAIL, code=get_emailed_code()).status_code == 410
