"""The first magic link to an unverified address, which someone else may have registered."""

import pytest

from apps.accounts.tests.helpers import post_magic_link, post_sign_in, sign_in_by_magic_link
from test.clients import TokenClient
from test.factories import CaregiverFactory


@pytest.fixture
def owner(db):
    return CaregiverFactory(is_email_verified=False)


def test_each_redemption_requires_a_security_review_until_it_is_done(owner):
    assert sign_in_by_magic_link(owner.email)["requires_security_review"] is True
    assert sign_in_by_magic_link(owner.email)["requires_security_review"] is True


def test_new_password_ends_the_security_review(owner):
    client = TokenClient(sign_in_by_magic_link(owner.email)["token"])

    client.post("/account/password", {"new_password": "a-new-long-password"})

    assert sign_in_by_magic_link(owner.email)["requires_security_review"] is False


def test_reclaim_revokes_the_password(owner):
    session = sign_in_by_magic_link(owner.email)

    assert session["account"]["has_password"] is False
    assert post_sign_in(owner.email).status_code == 401


def test_reclaim_revokes_earlier_tokens(owner, owner_client):
    sign_in_by_magic_link(owner.email)

    assert owner_client.get("/account").status_code == 401


@pytest.mark.parametrize(("issue_path", "redeem_path"), [("/invites", "/invites/join"), ("/links", "/links/claim")])
def test_reclaim_revokes_open_codes(learner, owner_client, non_member_client, issue_path, redeem_path):
    code = owner_client.post(issue_path, {"learner_id": learner.id}).json()["code"]

    sign_in_by_magic_link(learner.owner.email)

    assert non_member_client.post(redeem_path, {"code": code, "device_id": "device-2"}).status_code == 410


def test_reclaim_keeps_members_and_the_linked_phone_for_review(learner, co_caregiver, device_link):
    client = TokenClient(sign_in_by_magic_link(learner.owner.email)["token"])

    members = client.get(f"/learners/{learner.id}/members").json()

    assert [(member["role"], member["has_linked_device"]) for member in members] == [("owner", True), ("co", False)]


def test_unredeemed_request_revokes_nothing(owner, owner_client):
    post_magic_link(owner.email)

    assert owner_client.get("/account").json()["has_password"] is True
