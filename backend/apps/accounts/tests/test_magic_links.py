import re
from datetime import timedelta
from functools import partial

import pytest

from apps.accounts.models import Caregiver, EmailCode
from apps.accounts.services.magic_links import MAGIC_LINKS_PER_CLIENT
from apps.accounts.tests.helpers import (
    EMAIL,
    get_emailed_code,
    get_emailed_token,
    post_magic_link,
    post_redeem,
    post_sign_in,
    sign_in_by_magic_link,
)
from test.clients import TokenClient, get_error
from test.concurrency import run_concurrently
from test.rate_limits import exhaust_rate_limit

pytestmark = pytest.mark.django_db


@pytest.fixture(params=["token", "code"])
def redeem_body(request, owner):
    post_magic_link(owner.email)
    if request.param == "token":
        return {"token": get_emailed_token()}
    return {"email": owner.email, "code": get_emailed_code()}


def post_wrong_codes(count):
    assert [post_redeem(email=EMAIL, code="wrong").status_code for _ in range(count)] == [410] * count


def test_magic_link_signs_in(owner, redeem_body):
    token = post_redeem(**redeem_body).json()["token"]

    assert TokenClient(token).get("/account").json()["id"] == str(owner.id)


def test_redemption_uses_up_both_token_and_code(owner, redeem_body):
    post_redeem(**redeem_body)

    assert get_error(post_redeem(token=get_emailed_token())) == (410, "code_expired")
    assert get_error(post_redeem(email=owner.email, code=get_emailed_code())) == (410, "code_expired")


@pytest.mark.django_db(transaction=True)
def test_concurrent_redemptions_have_one_winner(redeem_body):
    redeem = partial(post_redeem, **redeem_body)

    assert sorted(response.status_code for response in run_concurrently(redeem, redeem)) == [200, 410]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 410)])
def test_magic_link_is_valid_for_ten_minutes(redeem_body, advance_clock, minutes, expected_status):
    advance_clock(timedelta(minutes=minutes))

    assert post_redeem(**redeem_body).status_code == expected_status


def test_token_and_code_are_stored_as_digests():
    post_magic_link(EMAIL)

    assert not {get_emailed_token(), get_emailed_code()} & set(EmailCode.objects.values_list().get())


def test_new_request_replaces_the_previous_link():
    post_magic_link(EMAIL)
    first_token = get_emailed_token()

    post_magic_link(EMAIL)

    assert post_redeem(token=first_token).status_code == 410


def test_code_does_not_work_for_another_address(owner):
    post_magic_link(EMAIL)

    assert post_redeem(email=owner.email, code=get_emailed_code()).status_code == 410


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(4, 200), (5, 410)])
def test_code_allows_five_attempts(wrong_code_count, expected_status):
    post_magic_link(EMAIL)
    post_wrong_codes(wrong_code_count)

    assert post_redeem(email=EMAIL, code=get_emailed_code()).status_code == expected_status


def test_twenty_wrong_codes_block_new_codes_but_not_the_link():
    post_wrong_codes(20)

    post_magic_link(EMAIL)

    assert post_redeem(email=EMAIL, code=get_emailed_code()).status_code == 429
    assert post_redeem(token=get_emailed_token()).status_code == 200


@pytest.mark.parametrize("body", [{}, {"email": EMAIL}, {"code": "123456"}, {"token": "a", "code": "123456"}])
def test_redeem_needs_a_token_or_an_email_and_code(body):
    assert get_error(post_redeem(**body)) == (400, "validation_error")


def test_request_for_unknown_address_returns_204_and_creates_no_account():
    assert post_magic_link(EMAIL).status_code == 204
    assert not Caregiver.objects.exists()


def test_redemption_for_unknown_address_creates_a_verified_account():
    account = sign_in_by_magic_link(EMAIL)["account"]

    assert (account["display_name"], account["is_email_verified"], account["has_password"]) == ("sam", True, False)


def test_verified_account_needs_no_security_review(owner):
    assert sign_in_by_magic_link(owner.email)["requires_security_review"] is False


def test_verified_account_keeps_its_credentials(owner, owner_client):
    sign_in_by_magic_link(owner.email)

    assert owner_client.get("/account").status_code == 200
    assert post_sign_in(owner.email).status_code == 200


def test_one_address_gets_at_most_ten_emails_an_hour(mailoutbox):
    responses = [post_magic_link(EMAIL) for _ in range(11)]

    assert len(mailoutbox) == 10
    assert responses[-1].json()["message"] == "We send at most 10 emails an hour to one address. Try again in 1 hour."


def test_requests_are_limited_per_client():
    exhaust_rate_limit(MAGIC_LINKS_PER_CLIENT, "127.0.0.1")

    assert get_error(post_magic_link(EMAIL)) == (429, "rate_limited")


def test_smtp_outage_is_reported(smtp_outage):
    assert get_error(post_magic_link(EMAIL)) == (503, "service_unavailable")


def test_html_part_links_to_the_page_with_the_token_in_the_fragment(mailoutbox):
    post_magic_link(EMAIL)

    assert f'href="http://testserver/magic-link#token={get_emailed_token()}"' in mailoutbox[0].alternatives[0].content


def test_password_reset_link_names_the_new_password_form(anonymous_client, mailoutbox):
    anonymous_client.post("/auth/magic-link", {"email": EMAIL, "is_password_reset": True})

    assert f"#token={get_emailed_token()}&next=new-password\n" in mailoutbox[0].body


def test_forged_host_header_sends_no_email(anonymous_client, mailoutbox):
    response = anonymous_client.post("/auth/magic-link", {"email": EMAIL}, headers={"Host": "other.example"})

    assert (response.status_code, mailoutbox) == (400, [])


def test_page_links_to_the_app(client):
    assert 'href="pictostep://magic-link"' in client.get("/magic-link").text


def test_page_allows_only_its_own_script(client):
    response = client.get("/magic-link")

    nonce = re.search(r'<script nonce="(.+)">', response.text).group(1)
    assert response["Content-Security-Policy"].endswith(f"script-src 'nonce-{nonce}'")
