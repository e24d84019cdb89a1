import pytest

from apps.learners.tests.helpers import create_invite_code, create_link_code, post_claim, post_join
from test.clients import create_device_client, get_error
from test.factories import DeviceLinkFactory, LearnerFactory, MembershipFactory


def delete_member(client, learner, user):
    return client.delete(f"/learners/{learner.id}/members/{user.id}")


def test_members_are_listed_in_joining_order(owner, owner_client, co_caregiver, learner):
    DeviceLinkFactory(learner=learner, created_by=co_caregiver)

    members = owner_client.get(f"/learners/{learner.id}/members").json()

    assert [(member["email"], member["role"], member["has_linked_device"]) for member in members] == [
        (owner.email, "owner", False),
        (co_caregiver.email, "co", True),
    ]


@pytest.mark.parametrize("client_name", ["owner_client", "co_caregiver_client"], ids=["removed", "left"])
def test_former_member_gets_access_revoked(request, co_caregiver, co_caregiver_client, learner, client_name):
    delete_member(request.getfixturevalue(client_name), learner, co_caregiver)

    assert get_error(co_caregiver_client.get(f"/learners/{learner.id}")) == (403, "access_revoked")


def test_repeated_removal_succeeds(owner_client, co_caregiver, learner):
    assert [delete_member(owner_client, learner, co_caregiver).status_code for _ in range(2)] == [204, 204]


@pytest.mark.parametrize("client_name", ["owner_client", "co_caregiver_client"])
def test_owner_cannot_be_removed(request, owner, learner, client_name):
    assert get_error(delete_member(request.getfixturevalue(client_name), learner, owner)) == (403, "permission_denied")


def test_co_caregiver_cannot_remove_another(co_caregiver_client, learner):
    other_user = MembershipFactory(learner=learner).user

    assert get_error(delete_member(co_caregiver_client, learner, other_user)) == (403, "permission_denied")


def test_removal_revokes_the_members_invites(owner_client, co_caregiver, co_caregiver_client, learner):
    code = create_invite_code(co_caregiver_client, learner)

    delete_member(owner_client, learner, co_caregiver)

    assert post_join(co_caregiver_client, code).status_code == 410


def test_removal_revokes_the_members_pairing_code(owner_client, co_caregiver, co_caregiver_client, learner):
    code = create_link_code(co_caregiver_client, learner)

    delete_member(owner_client, learner, co_caregiver)

    assert post_claim(code).status_code == 410


def test_removal_unlinks_the_phone_that_the_member_linked(owner_client, co_caregiver, learner):
    device_client = create_device_client(DeviceLinkFactory(learner=learner, created_by=co_caregiver))

    delete_member(owner_client, learner, co_caregiver)

    assert get_error(device_client.get("/sync")) == (403, "access_revoked")


def test_removal_keeps_a_phone_that_someone_else_linked(owner_client, co_caregiver, device_client, learner):
    delete_member(owner_client, learner, co_caregiver)

    assert device_client.get("/sync").status_code == 200


def test_removal_keeps_the_members_codes_for_other_learners(owner_client, co_caregiver, co_caregiver_client, learner):
    code = create_link_code(co_caregiver_client, LearnerFactory(owner=co_caregiver))

    delete_member(owner_client, learner, co_caregiver)

    assert post_claim(code).status_code == 200
